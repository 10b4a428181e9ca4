import { BUILT_IN_LANGUAGE } from '../../src/services/translation/languages.js';
import {
  createDownloadTimeoutError,
  requireLanguagePacks,
} from '../../src/services/translation/packErrors.js';

const INSTALLED_PACKS_KEY = 'fakeLanguagePacks';

function waitWhileDelayed(controls) {
  return new Promise((resolve) => {
    const unsubscribe = controls.subscribe(({ packDownload }) => {
      if (packDownload === 'delay') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * A translator that prefixes the text with the target language. It starts with only the English pack.
 * A download obeys the `network` and `packDownload` controls; 'delay' lasts until that control changes.
 */
export function createFakeTranslator(controls, keyValueStore) {
  const savePacks = (languages) => keyValueStore.setItem(INSTALLED_PACKS_KEY, JSON.stringify(languages));

  async function listLanguagePacks() {
    return JSON.parse(await keyValueStore.getItem(INSTALLED_PACKS_KEY)) ?? [BUILT_IN_LANGUAGE];
  }

  return {
    listLanguagePacks,

    async translateText(text, sourceLanguage, targetLanguage) {
      requireLanguagePacks(await listLanguagePacks(), [sourceLanguage, targetLanguage]);
      return `[${targetLanguage}] ${text}`;
    },

    async downloadLanguagePack(language) {
      if (controls.getState().packDownload === 'delay') await waitWhileDelayed(controls);
      const { network, packDownload } = controls.getState();
      if (packDownload === 'timeout') throw createDownloadTimeoutError(language);
      if (network === 'offline' || packDownload === 'fail') {
        throw new Error(`download of ${language} failed: network ${network}, packDownload ${packDownload}`);
      }
      await savePacks([...new Set([...(await listLanguagePacks()), language])]);
    },

    async deleteLanguagePack(language) {
      await savePacks((await listLanguagePacks()).filter((installed) => installed !== language));
    },
  };
}
