import { useTranslation } from 'react-i18next';

/** Returns a function that names a language code in the app's language. */
export function useLanguageName() {
  const { t } = useTranslation('translation');
  return (language) => t(`languages.${language}`, { defaultValue: language.toUpperCase() });
}
