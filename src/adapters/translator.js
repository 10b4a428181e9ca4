import FastTranslator from 'fast-mlkit-translate-text';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { BUILT_IN_LANGUAGE } from '../services/translation/languages.js';
import { createDownloadTimeoutError, requireLanguagePacks } from '../services/translation/packErrors.js';

// A failed download never settles on iOS, and Android waits for a connection without a limit.
export const DOWNLOAD_TIMEOUT_MILLISECONDS = 180_000;

const getLanguageName = (language) => FastTranslator.languageFromTag(language);

/** ML Kit's on-device translation. Languages are the codes of SUPPORTED_LANGUAGES. */
export function createTranslator() {
  // The library holds one native translator, which prepare() replaces.
  const queue = new PQueue({ concurrency: 1 });
  let preparedPair = null;
  // deleteLanguageModel() resolves before the model is removed, so the native list lags behind.
  const deletedLanguages = new Set();

  async function listLanguagePacks() {
    const languages = new Set([BUILT_IN_LANGUAGE, ...(await FastTranslator.getDownloadedLanguageModels())]);
    return [...languages].filter((language) => !deletedLanguages.has(language));
  }

  async function prepareLanguagePair(sourceLanguage, targetLanguage) {
    const pair = `${sourceLanguage}-${targetLanguage}`;
    if (pair === preparedPair) return;
    // The library has no error code for a missing model.
    requireLanguagePacks(await listLanguagePacks(), [sourceLanguage, targetLanguage]);
    await FastTranslator.prepare({
      source: getLanguageName(sourceLanguage),
      target: getLanguageName(targetLanguage),
      downloadIfNeeded: false,
    });
    preparedPair = pair;
  }

  return {
    listLanguagePacks,

    translateText: (text, sourceLanguage, targetLanguage) =>
      queue.add(async () => {
        await prepareLanguagePair(sourceLanguage, targetLanguage);
        return FastTranslator.translate(text);
      }),

    async downloadLanguagePack(language) {
      deletedLanguages.delete(language);
      await pTimeout(FastTranslator.downloadLanguageModel(getLanguageName(language)), {
        milliseconds: DOWNLOAD_TIMEOUT_MILLISECONDS,
        message: createDownloadTimeoutError(language),
      });
    },

    deleteLanguagePack: (language) =>
      queue.add(async () => {
        await FastTranslator.deleteLanguageModel(getLanguageName(language));
        deletedLanguages.add(language);
        preparedPair = null;
      }),
  };
}
