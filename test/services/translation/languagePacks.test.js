import {
  declineLanguagePacks,
  deleteLanguagePack,
  downloadLanguagePacks,
  getPackStatus,
  listLanguagePacks,
} from '../../../src/services/translation/languagePacks.js';
import { getTargetLanguage, setTargetLanguage } from '../../../src/services/translation/languages.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';

test('offers only the packs that are missing', async () => {
  const context = await openTestLibrary();

  expect(await getPackStatus(context, ['de', 'en'])).toEqual({ state: 'offered', missingLanguages: ['de'] });
});

test.each([
  [{ packDownload: 'succeed' }, 'installed'],
  [{ packDownload: 'fail' }, 'failed'],
  [{ packDownload: 'timeout' }, 'timedOut'],
  [{ network: 'offline' }, 'offline'],
])('ends a download with controls %j in the state %s', async (controls, state) => {
  const context = await openTestLibrary(createTestAdapters({ controls }));
  await downloadLanguagePacks(context, ['de']);

  expect(await getPackStatus(context, ['de'])).toMatchObject({ state });
});

test('ignores a second request for a pack that is downloading', async () => {
  const context = await openTestLibrary();
  const requests = [downloadLanguagePacks(context, ['de']), downloadLanguagePacks(context, ['de'])];

  expect(await Promise.all(requests)).toEqual([true, false]);
});

test('remembers a declined offer across a restart', async () => {
  const context = await openTestLibrary();
  await declineLanguagePacks(context, ['de']);

  expect(await getPackStatus(await restartTestLibrary(context), ['de'])).toMatchObject({ state: 'declined' });
});

test('deletes an installed pack', async () => {
  const context = await openTestLibrary();
  await downloadLanguagePacks(context, ['de', 'fr']);
  await deleteLanguagePack(context, 'de');

  expect(await listLanguagePacks(context)).toEqual(['en', 'fr']);
});

test.each([
  ['fr', 'fr'],
  ['nb', 'no'],
  ['yo', 'en'],
])('defaults the target language of a phone in %s to %s', async (languageCode, expectedLanguage) => {
  const context = createTestAdapters({ deviceLocale: { getLanguageCode: () => languageCode } });

  expect(await getTargetLanguage(context)).toBe(expectedLanguage);
});

test("prefers the chosen target language to the phone's", async () => {
  const context = await openTestLibrary();
  await setTargetLanguage(context, 'ar');

  expect(await getTargetLanguage(context)).toBe('ar');
});
