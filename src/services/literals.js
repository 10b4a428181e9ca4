// A literal is an error code, a model number, or a number with its unit: text that a machine must not reword.

const UNIT_SYMBOLS =
  '°[CF]?|%|kWh|kW|kg|kPa|MPa|mAh|min|rpm|bar|psi|lbs?|oz|dB|Hz|mm|cm|ml|mL|ft|[glLmshVWA]'.split('|');
const LATIN_LETTER = 'A-Za-z\\u00c0-\\u024f';
const WORD_START = `(?<![${LATIN_LETTER}\\d])`;
const WORD_END = `(?![${LATIN_LETTER}\\d])`;
const NUMBER = '\\d+(?:[.,/]\\d+)*';
// The apostrophe excludes French elisions, as in "2 l'eau".
const MEASUREMENT = `${NUMBER}\\s?(?:${UNIT_SYMBOLS.join('|')})(?![${LATIN_LETTER}\\d'’])`;
const LETTER_FIRST_CODE = `${WORD_START}(?:[A-Z]{1,3}[-:]|[A-Za-z]{1,3})\\d[A-Za-z\\d]*${WORD_END}`;
const DIGIT_FIRST_CODE = `${WORD_START}\\d+[A-Z][A-Z\\d]{0,2}${WORD_END}`;

const REGEX_SYNTAX_PATTERN = /[.*+?^${}()|[\]\\]/g;
const SEPARATOR_PATTERN = /[\s:-]/g;
const LETTERS_ONLY_PATTERN = /^\D{2,}$/;

/**
 * Returns a global pattern whose one group matches a literal.
 * A code without a digit ("dE") looks like a word, so it matches only if it is among knownCodes.
 */
export function createLiteralPattern(knownCodes = []) {
  const letterCodes = knownCodes
    .filter((code) => LETTERS_ONLY_PATTERN.test(code))
    .map((code) => `${WORD_START}${code.replace(REGEX_SYNTAX_PATTERN, '\\$&')}${WORD_END}`);
  const alternatives = [LETTER_FIRST_CODE, MEASUREMENT, DIGIT_FIRST_CODE, NUMBER, ...letterCodes];
  return new RegExp(`(${alternatives.join('|')})`, 'g');
}

/** Returns a key that is equal for spellings of one literal, such as "1,5 l" and "1.5L". */
export function getLiteralKey(literal) {
  return literal.toLowerCase().replace(SEPARATOR_PATTERN, '').replaceAll(',', '.');
}
