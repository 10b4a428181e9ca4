const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u064b-\u065f]/g;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const LETTER_EXPANSIONS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const EXPANDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_EXPANSIONS).join('')}]`, 'g');
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Replaces Arabic-Indic and Persian digits, whose code points end in the digit's value, with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns text for comparison: lower case, with no accents or ligatures. The length may change. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(EXPANDED_LETTER_PATTERN, (letter) => LETTER_EXPANSIONS[letter]);
}
