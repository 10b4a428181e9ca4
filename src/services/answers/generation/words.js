import { foldText } from '../../foldText.js';

const WORD_SEPARATOR_PATTERN = /[\s\d!-/:-@[-`{-~\u2000-\u206f\u3000-\u303f]+/;
// Words are compared by their first letters, which ignores most inflection and short function words.
const WORD_PREFIX_LENGTH = 4;

export function listWords(text) {
  return foldText(text).split(WORD_SEPARATOR_PATTERN);
}

export function listWordPrefixes(text) {
  return listWords(text)
    .filter((word) => word.length >= WORD_PREFIX_LENGTH)
    .map((word) => word.slice(0, WORD_PREFIX_LENGTH));
}
