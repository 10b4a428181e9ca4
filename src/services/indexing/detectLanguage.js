import { eld } from 'eld/extrasmall';

export const UNDETERMINED_LANGUAGE = 'und';

// eld reads about the first 350 bytes of its input.
const SAMPLE_LENGTH = 400;
const MIN_LETTER_COUNT = 20;
// Codes, model numbers and addresses make eld confidently wrong.
const NON_WORD_PATTERN = /[\d@]|www\.|:\/\//;
const NON_LETTER_PATTERN = /[^A-Za-z\u00c0-\u1fff\u3040-\ud7af]+/g;
const CJK_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/g;

/** Counts letters. A Chinese, Japanese or Korean character counts twice, since it carries a syllable. */
export function countLetters(text) {
  return text.replace(NON_LETTER_PATTERN, '').length + (text.match(CJK_PATTERN)?.length ?? 0);
}

/** Returns the middle of a long text, because the start of a page is often a header in another language. */
function selectSample(text) {
  const start = Math.max(0, Math.floor((text.length - SAMPLE_LENGTH) / 2));
  return text.slice(start, start + SAMPLE_LENGTH);
}

function removeNonWords(text) {
  return text
    .split(/\s+/)
    .filter((token) => !NON_WORD_PATTERN.test(token) || token.match(CJK_PATTERN))
    .join(' ')
    .replace(NON_LETTER_PATTERN, ' ');
}

function detectSampleLanguage(words) {
  if (countLetters(words) < MIN_LETTER_COUNT) return null;
  const result = eld.detect(words);
  return result.isReliable() ? result.language : null;
}

/** Returns the ISO 639-1 code of the text's language, or 'und' if there are too few words to tell. */
export function detectLanguage(text) {
  const language = detectSampleLanguage(removeNonWords(selectSample(text)));
  if (language || text.length <= SAMPLE_LENGTH) return language ?? UNDETERMINED_LANGUAGE;
  // The middle was a table of numbers or a row of dots, so sample the words of the whole text.
  return detectSampleLanguage(selectSample(removeNonWords(text))) ?? UNDETERMINED_LANGUAGE;
}
