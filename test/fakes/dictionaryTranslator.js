const WORD_PATTERN = /\p{L}+/gu;

const GERMAN_WORDS = {
  how: 'wie',
  do: 'kann',
  i: 'ich',
  the: 'den',
  descale: 'entkalken',
  appliance: 'gerät',
  coffee: 'kaffee',
  machine: 'maschine',
  fill: 'füllen',
  descaler: 'entkalker',
};

const DICTIONARIES = {
  de: new Map(Object.entries(GERMAN_WORDS)),
  en: new Map(Object.entries(GERMAN_WORDS).map(([english, german]) => [german, english])),
};

/** Returns `translator` with word-by-word translation between English and German. Its packs still apply. */
export function createDictionaryTranslator(translator) {
  return {
    ...translator,
    async translateText(text, sourceLanguage, targetLanguage) {
      await translator.translateText(text, sourceLanguage, targetLanguage);
      return text.replace(
        WORD_PATTERN,
        (word) => DICTIONARIES[targetLanguage].get(word.toLowerCase()) ?? word,
      );
    },
  };
}
