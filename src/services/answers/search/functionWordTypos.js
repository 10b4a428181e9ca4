import { foldText } from '../../foldText.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { isUnknown } from './concepts.js';
import { findCorrections } from './typos.js';

// The words that decide a question's intent. Short ones are left out, as too many real words are one edit away.
const FUNCTION_WORDS = new Map([
  ['en', splitWords('cannot could does doesnt didnt isnt wont often should what when where which would')],
  ['de', splitWords('keine nicht warum welche welcher welches wieso')],
  ['fr', splitWords('combien comment pourquoi quand quelle')],
]);
const LATIN_WORD_PATTERN = /[a-z]+/g;

/** Returns `text` with each unknown word that is a typo for a negation or question word replaced by that word. */
export function correctFunctionWords(text, concepts, language) {
  const functionWords = FUNCTION_WORDS.get(language) ?? [];
  const corrections = new Map(
    concepts
      .filter((concept) => concept.role === 'subject' && isUnknown(concept))
      .map(({ word }) => [word, findCorrections(word, functionWords)[0]])
      .filter(([, correction]) => correction !== undefined),
  );
  if (corrections.size === 0) return text;
  return foldText(text).replace(LATIN_WORD_PATTERN, (word) => corrections.get(word) ?? word);
}
