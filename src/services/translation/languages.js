import { foldText } from '../foldText.js';
import { getSettings, updateSettings } from '../settings/settings.js';

/** The languages that ML Kit translates, each with its name in that language. Hermes has no Intl.DisplayNames. */
export const NATIVE_LANGUAGE_NAMES = {
  af: 'Afrikaans',
  ar: 'العربية',
  be: 'Беларуская',
  bg: 'Български',
  bn: 'বাংলা',
  ca: 'Català',
  cs: 'Čeština',
  cy: 'Cymraeg',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  eo: 'Esperanto',
  es: 'Español',
  et: 'Eesti',
  fa: 'فارسی',
  fi: 'Suomi',
  fr: 'Français',
  ga: 'Gaeilge',
  gl: 'Galego',
  gu: 'ગુજરાતી',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  ht: 'Kreyòl ayisyen',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  is: 'Íslenska',
  it: 'Italiano',
  ja: '日本語',
  ka: 'ქართული',
  kn: 'ಕನ್ನಡ',
  ko: '한국어',
  lt: 'Lietuvių',
  lv: 'Latviešu',
  mk: 'Македонски',
  mr: 'मराठी',
  ms: 'Bahasa Melayu',
  mt: 'Malti',
  nl: 'Nederlands',
  no: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  sq: 'Shqip',
  sv: 'Svenska',
  sw: 'Kiswahili',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  th: 'ไทย',
  tl: 'Filipino',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  zh: '中文',
};

export const SUPPORTED_LANGUAGES = Object.keys(NATIVE_LANGUAGE_NAMES);

/** ML Kit translates through English, whose pack is part of the app. */
export const BUILT_IN_LANGUAGE = 'en';

// Codes that phones report for languages that ML Kit names differently.
const LANGUAGE_ALIASES = { nb: 'no', nn: 'no', iw: 'he', in: 'id', fil: 'tl' };

export function isSupportedLanguage(language) {
  return SUPPORTED_LANGUAGES.includes(language);
}

/** Returns the phone's language, or English if that cannot be translated into. */
export function getDefaultTargetLanguage({ deviceLocale }) {
  const languageCode = deviceLocale.getLanguageCode();
  const language = LANGUAGE_ALIASES[languageCode] ?? languageCode;
  return isSupportedLanguage(language) ? language : BUILT_IN_LANGUAGE;
}

export async function getTargetLanguage(context) {
  const { targetLanguage } = await getSettings(context);
  return targetLanguage ?? getDefaultTargetLanguage(context);
}

/** Choosing the phone's language makes the setting follow the phone again. */
export function setTargetLanguage(context, language) {
  const targetLanguage = language === getDefaultTargetLanguage(context) ? null : language;
  return updateSettings(context, { targetLanguage });
}

/** Returns the supported languages whose name or native name contains searchText, ordered by name. */
export function searchLanguages(searchText, getLanguageName) {
  const foldedText = foldText(searchText.trim());
  const containsText = (name) => foldText(name).includes(foldedText);
  return SUPPORTED_LANGUAGES.filter(
    (language) => containsText(getLanguageName(language)) || containsText(NATIVE_LANGUAGE_NAMES[language]),
  ).sort((first, second) => getLanguageName(first).localeCompare(getLanguageName(second)));
}
