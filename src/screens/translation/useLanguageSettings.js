import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listLanguagePacks } from '../../services/translation/languagePacks.js';
import { getTargetLanguage } from '../../services/translation/languages.js';

export const TRANSLATION_TOPICS = ['translation', 'settings'];

async function getLanguageSettings(context) {
  return {
    targetLanguage: await getTargetLanguage(context),
    installedLanguages: await listLanguagePacks(context),
  };
}

/** Returns the query of { targetLanguage, installedLanguages }. */
export function useLanguageSettings() {
  return useServiceQuery(getLanguageSettings, [], { topics: TRANSLATION_TOPICS });
}
