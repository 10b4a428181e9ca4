import { isNegation, isStopWord } from '../../indexing/terms/stopWords.js';

/**
 * Returns those of `languages` whose function words are most frequent in `words`; all of them if there are none.
 * A question is too short for statistical language detection.
 */
export function detectQuestionLanguages(words, languages) {
  const counts = languages.map(
    (language) => words.filter((word) => isStopWord(word, language) || isNegation(word, language)).length,
  );
  const maxCount = Math.max(...counts);
  return languages.filter((_, index) => counts[index] === maxCount);
}
