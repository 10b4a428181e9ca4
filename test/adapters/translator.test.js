import FastTranslator from 'fast-mlkit-translate-text';
import { NativeModules } from 'react-native';
import { createTranslator, DOWNLOAD_TIMEOUT_MILLISECONDS } from '../../src/adapters/translator.js';
import { SUPPORTED_LANGUAGES } from '../../src/services/translation/languages.js';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('fast-mlkit-translate-text', () => {
  require('react-native').NativeModules.FastMlkitTranslateText = {};
  return jest.requireActual('fast-mlkit-translate-text');
});

function mockNativeTranslator(downloadedLanguages) {
  let preparedOptions;
  return Object.assign(NativeModules.FastMlkitTranslateText, {
    getDownloadedLanguageModels: jest.fn(async () => downloadedLanguages),
    prepare: jest.fn(async (options) => void (preparedOptions = options)),
    translate: jest.fn(async (text) => `${preparedOptions.source}>${preparedOptions.target} ${text}`),
    downloadLanguageModel: jest.fn(async () => true),
    deleteLanguageModel: jest.fn(async () => true),
  });
}

afterEach(() => jest.useRealTimers());

test('offers exactly the languages that the library supports', () => {
  expect(SUPPORTED_LANGUAGES).toEqual(FastTranslator.languageTags);
});

test('prepares a language pair with downloading switched off', async () => {
  const native = mockNativeTranslator(['de']);
  await createTranslator().translateText('Hallo', 'de', 'en');

  expect(native.prepare.mock.calls).toEqual([[{ source: 'de', target: 'en', downloadIfNeeded: false }]]);
});

test('prepares a language pair once for consecutive texts', async () => {
  const native = mockNativeTranslator(['de']);
  const translator = createTranslator();
  await translator.translateText('eins', 'de', 'en');
  await translator.translateText('zwei', 'de', 'en');

  expect(native.prepare).toHaveBeenCalledTimes(1);
});

test('translates concurrent texts each with its own language pair', async () => {
  mockNativeTranslator(['de', 'fr']);
  const translator = createTranslator();
  const translations = await Promise.all([
    translator.translateText('eins', 'de', 'en'),
    translator.translateText('deux', 'fr', 'en'),
  ]);

  expect(translations).toEqual(['de>en eins', 'fr>en deux']);
});

test('rejects with PackMissing instead of downloading', async () => {
  const native = mockNativeTranslator([]);

  await expect(createTranslator().translateText('Hallo', 'de', 'fr')).rejects.toMatchObject({
    code: 'PackMissing',
    details: { languages: ['de', 'fr'] },
  });
  expect(native.downloadLanguageModel).not.toHaveBeenCalled();
});

test('treats a deleted pack as missing while the native list still has it', async () => {
  mockNativeTranslator(['en', 'de']);
  const translator = createTranslator();
  await translator.translateText('Hallo', 'de', 'en');
  await translator.deleteLanguagePack('de');

  await expect(translator.translateText('Hallo', 'de', 'en')).rejects.toMatchObject({ code: 'PackMissing' });
});

test('lists a deleted pack again after its download', async () => {
  mockNativeTranslator(['en', 'de']);
  const translator = createTranslator();
  await translator.deleteLanguagePack('de');
  await translator.downloadLanguagePack('de');

  expect(await translator.listLanguagePacks()).toEqual(['en', 'de']);
});

test('times out a download that never settles', async () => {
  jest.useFakeTimers();
  mockNativeTranslator([]).downloadLanguageModel.mockReturnValue(new Promise(() => {}));
  const outcome = createTranslator()
    .downloadLanguagePack('de')
    .catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MILLISECONDS);

  expect(await outcome).toBe('PACK_DOWNLOAD_TIMED_OUT');
});
