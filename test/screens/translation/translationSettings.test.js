import { screen } from '@testing-library/react-native';
import { fillField, pressControl, pressTab, renderApp } from '../../support/renderApp.js';

async function openTranslationSettings(options) {
  const app = await renderApp(options);
  await pressTab('Settings');
  await pressControl(/Translate into/);
  await screen.findByRole('heading', { name: 'Language packs' });
  return app;
}

async function searchLanguages(searchText) {
  await openTranslationSettings();
  await pressControl(/Translate into/);
  await fillField('Search languages', searchText);
}

const addGermanPack = (context) => context.translator.downloadLanguagePack('de');

test('summarizes the target language and the packs in Settings', async () => {
  await renderApp({ seed: addGermanPack });
  await pressTab('Settings');

  expect(await screen.findByText('English · 2 language packs')).toBeOnTheScreen();
});

test.each(['fren', 'FRANCAIS '])('finds French by "%s"', async (searchText) => {
  await searchLanguages(searchText);

  expect(screen.getByRole('radio')).toHaveTextContent(/French/);
});

test('says that no language matches', async () => {
  await searchLanguages('Klingon');

  expect(screen.getByText('No language matches')).toBeOnTheScreen();
});

test('offers the pack of a newly chosen target language', async () => {
  await searchLanguages('French');
  await pressControl(/French/, 'radio');

  expect(await screen.findByText('Download French?')).toBeOnTheScreen();
});

test('deletes a pack after confirmation', async () => {
  const { adapters } = await openTranslationSettings({ seed: addGermanPack });
  await pressControl('Delete German pack');
  await pressControl('Delete');

  expect(await screen.findByText('German pack deleted')).toBeOnTheScreen();
  expect(await adapters.translator.listLanguagePacks()).toEqual(['en']);
});

test('does not offer to delete the built-in English pack', async () => {
  await openTranslationSettings();

  expect(screen.queryByRole('button', { name: 'Delete English pack' })).not.toBeOnTheScreen();
});
