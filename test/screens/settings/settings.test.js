import { screen, waitFor } from '@testing-library/react-native';
import { addProduct } from '../../../src/services/products/products.js';
import { getSettings } from '../../../src/services/settings/settings.js';
import { PALETTES } from '../../../src/styles/palettes.js';
import { addProductPhoto } from '../../support/extraFixtures.js';
import { pressControl, pressTab, renderApp } from '../../support/renderApp.js';
import { findFilesContaining } from '../../support/storedText.js';
import { createPickedFile } from '../../support/testManuals.js';

async function addProductWithPhoto(context) {
  const product = await addProduct(context, { name: 'Zorblat oven' });
  await addProductPhoto(
    context,
    product.id,
    createPickedFile('photo.jpg', new Uint8Array(300 * 1024).fill(0xff)),
  );
}

async function openSettings() {
  const app = await renderApp({ seed: addProductWithPhoto });
  await pressTab('Settings');
  return app;
}

describe('appearance', () => {
  test('follows the system by default', async () => {
    await openSettings();
    expect(await screen.findByRole('radio', { name: 'System', checked: true })).toBeVisible();
  });

  test('applies and saves the dark appearance', async () => {
    const { adapters } = await openSettings();
    await pressControl('Dark', 'radio');
    await waitFor(() =>
      expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
        color: PALETTES.dark.textPrimary,
      }),
    );
    expect((await getSettings(adapters)).appearance).toBe('dark');
  });
});

describe('storage', () => {
  test('is summarized by kind', async () => {
    await openSettings();
    expect(await screen.findByText(/Photos\s300\sKB · Search/)).toBeVisible();
  });

  test('is listed by product', async () => {
    await openSettings();
    await pressControl(/^Storage used/);
    await screen.findByRole('heading', { name: 'By product' });
    expect(screen.getByRole('button', { name: /Zorblat oven/ })).toHaveTextContent(/300\sKB/);
  });

  test('says when it cannot be measured', async () => {
    const { adapters } = await renderApp();
    jest.spyOn(adapters.fileStore, 'getAvailableBytes').mockRejectedValue(new Error('statfs failed'));
    await pressTab('Settings');
    expect(await screen.findByText('Couldn’t be measured. Tap to try again.')).toBeVisible();
  });
});

test('the privacy page lists each use of the network', async () => {
  await openSettings();
  await pressControl(/^Privacy/);
  for (const title of ['Fetching a manual', 'Language packs', 'Extras', 'Google’s usage counts']) {
    expect(await screen.findByText(title)).toBeVisible();
  }
});

test("About shows a package's licence", async () => {
  await openSettings();
  await pressControl(/^About/);
  await pressControl(/tajawal/);
  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('deletes nothing on cancel', async () => {
    const { selectRows } = await openSettings();
    await pressControl('Delete all data');
    await pressControl('Cancel');
    expect(await selectRows('SELECT name FROM products')).toEqual([{ name: 'Zorblat oven' }]);
  });

  test('confirms the deletion', async () => {
    await openSettings();
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
  });

  test('returns to Home with nothing left on disk', async () => {
    const { adapters } = await openSettings();
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    await screen.findByRole('tab', { name: /^Home/, selected: true });
    expect(findFilesContaining(adapters.rootDirectory, 'zorblat')).toEqual([]);
  });
});
