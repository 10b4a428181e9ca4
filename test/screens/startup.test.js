import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoveryBoundary } from '../../src/screens/startup/RecoveryBoundary.js';
import { closeLibrary } from '../../src/services/library/openLibrary.js';
import { pressControl, renderApp } from '../support/renderApp.js';

async function corruptDatabase(context) {
  await closeLibrary(context);
  const path = join(context.rootDirectory, 'libraries', context.libraryId, 'library.db');
  writeFileSync(path, 'not a database');
  return path;
}

test('shows an error screen if the database cannot be opened', async () => {
  await renderApp({ seed: corruptDatabase });

  expect(await screen.findByText('Dogear couldn’t open your library')).toBeOnTheScreen();
});

test('leaves a database that cannot be opened unchanged', async () => {
  const { seeded: databasePath } = await renderApp({ seed: corruptDatabase });

  expect(readFileSync(databasePath, 'utf8')).toBe('not a database');
});

test('follows the phone’s language', async () => {
  await renderApp({ deviceLocale: { getLanguageCode: () => 'ar' } });

  expect(await screen.findByText('لا توجد أجهزة بعد')).toBeOnTheScreen();
});

test('falls back to English for a language with no translation', async () => {
  await renderApp({ deviceLocale: { getLanguageCode: () => 'sv' } });

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <RecoveryBoundary>
      <Content />
    </RecoveryBoundary>,
    { wrapper: SafeAreaProvider },
  );
  isBroken = false;

  await pressControl('Back to your home');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
