import { splitWords } from './splitWords.js';
import { stemWord } from './stemWord.js';
import { isNegation, isStopWord } from './stopWords.js';

/** The one term for "not", "won't", "nicht", "pas" and other negations. */
export const NEGATION_TERM = 'not';

/** Returns the index term of a folded word, or null for a stop word. */
export function getTerm(word, language) {
  if (isStopWord(word, language)) return null;
  return isNegation(word, language) ? NEGATION_TERM : stemWord(word, language);
}

/** Returns the index terms of `text`, in order. */
export function extractTerms(text, language) {
  return splitWords(text)
    .map((word) => getTerm(word, language))
    .filter((term) => term !== null);
}
