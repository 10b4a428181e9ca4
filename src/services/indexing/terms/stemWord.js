import snowball from 'snowball-stemmers';

const ALGORITHM_NAMES = new Map([
  ['en', 'english'],
  ['de', 'german'],
  ['fr', 'french'],
  ['es', 'spanish'],
  ['it', 'italian'],
  ['nl', 'dutch'],
  ['pt', 'portuguese'],
]);
const MIN_STEMMED_LENGTH = 4;

// Words are stemmed without accents, because people often type none. These rules cover what the French and German
// algorithms recognize only by an accent ("réglée" as "régler"), and umlauts typed as "ae", "oe" and "ue".
const FRENCH_PARTICIPLE_PATTERN = /ee(s?)$/;
const GERMAN_UMLAUT_DIGRAPH_PATTERN = /([aou])e/g;

const stemmers = new Map();

function normalizeSpelling(word, language) {
  if (language === 'fr') return word.replace(FRENCH_PARTICIPLE_PATTERN, 'e$1');
  if (language === 'de') return word.replace(GERMAN_UMLAUT_DIGRAPH_PATTERN, '$1');
  return word;
}

/** Returns the stem of a folded word, or the word itself in a language without a stemmer. */
export function stemWord(word, language) {
  if (word.length < MIN_STEMMED_LENGTH || !ALGORITHM_NAMES.has(language)) return word;
  if (!stemmers.has(language)) stemmers.set(language, snowball.newStemmer(ALGORITHM_NAMES.get(language)));
  return stemmers.get(language).stem(normalizeSpelling(word, language));
}
