import { foldText } from '../../foldText.js';

// Explicit ranges replace \p{L}, which is several times slower on Hermes. They cover Latin, Greek, Cyrillic,
// Armenian, Hebrew, Arabic and the Indic scripts after folding.
const LETTERS =
  'a-z\\u00df-\\u00f6\\u00f8-\\u02af\\u0370-\\u05ea\\u0621-\\u06d3\\u0900-\\u0963\\u0966-\\u0dff';
// Thai, Lao, Hangul (decomposed by folding), kana and Han. Word boundaries are not marked or not reliable.
const UNSPACED_LETTERS = '\\u0e01-\\u0eff\\u1100-\\u11ff\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7af';
const WORD_PATTERN = new RegExp(`[${LETTERS}]+|[0-9]+|°|[${UNSPACED_LETTERS}]+`, 'g');
const UNSPACED_WORD_PATTERN = new RegExp(`^[${UNSPACED_LETTERS}]`);
const FIRST_UNSPACED_CHARACTER = '\u0e01';
const NEGATIVE_CONTRACTION_PATTERN = /n['’]t\b/g;

export function isUnspacedWord(word) {
  return word >= FIRST_UNSPACED_CHARACTER && UNSPACED_WORD_PATTERN.test(word);
}

function splitBigrams(run) {
  const characters = [...run.normalize('NFC')];
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, index) => characters[index] + character);
}

/**
 * Returns the folded words and numbers of `text`. Letters and digits are separate words, so "40W" equals "40 W".
 * The degree sign is a word, so that a question about temperature finds "40 °C".
 * Text in a script without word spacing becomes overlapping character pairs.
 */
export function splitWords(text) {
  const words = foldText(text).replace(NEGATIVE_CONTRACTION_PATTERN, 'nt').match(WORD_PATTERN) ?? [];
  if (!words.some(isUnspacedWord)) return words;
  return words.flatMap((word) => (isUnspacedWord(word) ? splitBigrams(word) : word));
}
