import { extractTerms } from '../../indexing/terms/extractTerms.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { ENGLISH_PRODUCT_SYNONYMS } from './englishProductSynonyms.js';
import { ENGLISH_SYNONYMS } from './englishSynonyms.js';
import { FRENCH_SYNONYMS } from './frenchSynonyms.js';
import { GERMAN_SYNONYMS } from './germanSynonyms.js';

// Each line of a map reads "a, b > c, d". The phrases before ">" are equivalent to each other.
// The optional phrases after it are related: "a" also finds "c", more weakly, but "c" does not find "a".
const SYNONYM_TEXTS = new Map([
  ['en', ENGLISH_SYNONYMS + ENGLISH_PRODUCT_SYNONYMS],
  ['de', GERMAN_SYNONYMS],
  ['fr', FRENCH_SYNONYMS],
]);

const synonymMaps = new Map();

function parseSynonyms(text, language) {
  const synonymMap = new Map();
  const parsePhrases = (list) =>
    list
      .split(',')
      .map((phrase) => extractTerms(phrase, language).join(' '))
      .filter(Boolean);
  for (const line of text.split('\n')) {
    const [equivalents, related = []] = line.split('>').map(parsePhrases);
    for (const phrase of equivalents) {
      const entry = synonymMap.get(phrase) ?? { equivalents: [], related: [] };
      entry.equivalents.push(...equivalents.filter((other) => other !== phrase));
      entry.related.push(...related);
      synonymMap.set(phrase, entry);
    }
  }
  return synonymMap;
}

/** Returns a Map from a phrase to { equivalents, related }. A phrase is index terms joined by spaces. */
export function getSynonymMap(language) {
  if (!synonymMaps.has(language))
    synonymMaps.set(language, parseSynonyms(SYNONYM_TEXTS.get(language) ?? '', language));
  return synonymMaps.get(language);
}

/** Returns the folded words of a language's map, for typo correction. */
export function listSynonymWords(language) {
  return splitWords(SYNONYM_TEXTS.get(language) ?? '');
}
