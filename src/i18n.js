import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AR_MESSAGES } from './locales/ar/index.js';
import { EN_MESSAGES } from './locales/en/index.js';

const RESOURCES = { en: EN_MESSAGES, ar: AR_MESSAGES };

export const NAMESPACES = Object.keys(EN_MESSAGES);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** Shows the app in `languageCode` if it is translated into it, and in English otherwise. */
export function setAppLanguage(languageCode) {
  i18n.changeLanguage(languageCode in RESOURCES ? languageCode : 'en');
}
