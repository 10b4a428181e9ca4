// How manuals print error codes, and the key under which all spellings of one code meet.

const SEPARATOR = String.raw`(?:\s?[-–:._]\s?|\s)?`;
// E5, E:15, F.28, i20, Err 3, dE1, 4C2, E0A, and two-part codes such as E:61-03 and F8 E1.
const LETTER_FIRST_CODE = String.raw`(?:[A-Za-z]{1,3}(?:\s?[-–:._]\s?)?|(?:[A-Z]{1,2}|[Ee][Rr]{1,2}) )\d{1,4}(?:[A-Z]{1,2}\d{0,2}|[a-f]|-\d[A-F]|[-.]\d{1,3}|[ -][A-Z]\d{1,2})?`;
const DIGIT_FIRST_CODE = String.raw`\d{1,3}-?(?:[A-Z]{1,2}|[cb])(?:\d|-\d\d)?|[A-Z]-[A-Fa-f]\d`;
const PREFIXED_LETTER_CODE = String.raw`(?:E[Rr]{1,2}${SEPARATOR}|[EF][-:.])[A-Za-z]{1,2}`;

/** The source of a pattern for codes that hold both letters and digits. It has no capturing group. */
export const MIXED_CODE_SOURCE = `(?:${LETTER_FIRST_CODE}|${DIGIT_FIRST_CODE})`;

const MIXED_CODE_PATTERN = new RegExp(`^${MIXED_CODE_SOURCE}$`);
const NUMBER_CODE_PATTERN = /^(?:\d{1,5}(?:[-.]\d{1,3})?|\d \d\d)$/;
// Capitals, or the mixed case of a seven-segment display: OE, dE, dOOr.
const DISPLAY_LETTERS_PATTERN = new RegExp(
  `^(?:[A-Z]{1,4}|(?=.{2,8}$)[A-Za-z]*[a-z][A-Z][A-Za-z]*|[A-Z]{2}[a-z]{1,2}|[A-Z]{1,2}[-.][A-Z]{1,2}|${PREFIXED_LETTER_CODE})$`,
);
const SHORT_WORD_PATTERN = /^[A-Za-z]{1,5}$/;

const MAX_LABEL_LENGTH = 120;
const LONG_WORD_PATTERN = /[a-zà-ÿ]{6}|[a-z]{3} [a-z]{4}/;
const MAX_RANGE_SIZE = 100;
const DECORATION_PATTERN = /["“”„«»‘’'`*[\]<>]|^[-–\s]+|[-–:.\s]+$/g;
const LABEL_PREFIX_PATTERN =
  /^(?:(?:error|fault|alarm|fehler|st[öo]rung|erreur|d[ée]faut)[ -]?(?:code|no\.?|nr\.?)?|code(?: d.erreur| erreur)?)\s*:?\s*(?=\S)/i;
const LIST_SEPARATOR_PATTERN =
  /\s*(?:[,;/&|\n()[\]{}【】〔〕「」『』〈〉《》、]|\b(?:or|and|oder|und|bzw\.?|ou|et)\s|(?<=[ /])(?:or|and|oder|und|ou|et)(?=\/|$)|(?<=[A-Z\d])(?:ou|or)(?=[A-Z ]))\s*/;
const RANGE_PATTERN =
  /^([A-Za-z]{0,3}[-:. ]?)(\d{1,4})\s*(?:[-–~…]|\.{2,3}|to|bis|à)\s*([A-Za-z]{0,3}[-:. ]?)(\d{1,4})$/;
const SPACED_CODE_PATTERN = /^\d{1,2} [CE]$/;
const SECOND_PART_PATTERN = /(?<=\d) ?\/ ?-(?=\d)/g;
const LETTER_PREFIX_PATTERN = /^[A-Za-z]+[-:. ]?(?=\d{1,2}$)/;
const CODE_PART_PATTERN = /[A-Z]+|\d+/g;
const LEADING_ZERO_PATTERN = /^0+(?=\d)/;
const DIGIT_PATTERN = /\d/;

const MAX_CODE_LINE_LENGTH = 24;

const LEADING_CODE_PATTERN = new RegExp(
  String.raw`^(?:(?:Error|Fault|Code|Fehler|Erreur)(?: code)? (?:${MIXED_CODE_SOURCE}|\d{1,4})|["“„«]?\s?(?:${MIXED_CODE_SOURCE}|[A-Za-z][A-Z](?=\s?[:=–]| - ))["”“»]?)(?:\s?[:=–-]\s|\s[A-ZÀ-Þ])`,
);

const HOMOGLYPH_DIGITS = { O: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8' };
const HOMOGLYPH_PATTERN = /[OILZSGB]/g;

const ERROR_PREFIX_PATTERN = /^(?:E|F|ERR?)\d/;
// Quantities, ordinals, and names that have a code's shape: refrigerants, batteries, standards and ports.
const NON_CODE_KEY_PATTERN =
  /^(?:\d+(?:[AGHKLMSVWX]|[CKM]M|[CDM]L|[KM][GW]|[KMG]?HZ|[GMT]B|DB|LBS?|OZ|IN|FT|MIN|SEC|HRS?|RPM|BAR|PSI|KWH|[AP]M|ST|ND|RD|TH|D|M[23])|\d{2,}[CFP]|(?:CO|MP|USB|HDMI|IPX?|CR|LR|EN|ISO|IEC|DIN|NO|NR|FIG|ABB|TEL|PH|WPA|PM)\d.*|H2O|R(?:22|32|290|134A|410A|600A?))$/;

// Drawing numbers, models and postal codes.
const REFERENCE_NUMBER_PATTERN = /^[A-DG-Z][A-Z]{0,2}[- ]?\d{4}/;

/** Returns one key for all spellings of a code: "e5", "E-05" and "E: 5" give "E5"; "E:61-03" gives "E61-3". */
export function normalizeCode(code) {
  const parts = code.toUpperCase().match(CODE_PART_PATTERN) ?? [];
  return parts
    .map((part, index) => {
      const followsNumber = index > 0 && DIGIT_PATTERN.test(parts[index - 1]) && DIGIT_PATTERN.test(part);
      return (followsNumber ? '-' : '') + part.replace(LEADING_ZERO_PATTERN, '');
    })
    .join('');
}

/** Writes a code whose parts the display shows in turn as one word: "E:12 / -40" gives "E:12-40". */
export function joinCodeParts(text) {
  return text.replace(SECOND_PART_PATTERN, '-');
}

export function sharesCode(codes, otherCodes) {
  return otherCodes.some((otherCode) =>
    codes.some((code) => normalizeCode(code) === normalizeCode(otherCode)),
  );
}

/** Returns 'mixed' (E5), 'number' (161), 'letters' (dE), 'word' (Unb, or any short word) or null. */
export function classifyCode(text) {
  if (MIXED_CODE_PATTERN.test(text) || SPACED_CODE_PATTERN.test(text)) return 'mixed';
  if (NUMBER_CODE_PATTERN.test(text)) return 'number';
  if (DISPLAY_LETTERS_PATTERN.test(text)) return 'letters';
  return SHORT_WORD_PATTERN.test(text) ? 'word' : null;
}

function expandRange(text) {
  const match = RANGE_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix, first, lastPrefix, last] = match;
  const size = Number(last) - Number(first) + 1;
  // "E:21-30" has no second prefix, and is one two-part code.
  if (normalizeCode(prefix) !== normalizeCode(lastPrefix) || size < 2 || size > MAX_RANGE_SIZE) return null;
  return Array.from(
    { length: size },
    (_, offset) => prefix + String(Number(first) + offset).padStart(first.length, '0'),
  );
}

function parseListItem(item) {
  const text = item.replace(DECORATION_PATTERN, '').trim();
  if (text === '') return [];
  const rangeCodes = expandRange(text);
  if (rangeCodes) return rangeCodes;
  const words = text.split(' ');
  const isSeries = words.length > 1 && words.every((word) => classifyCode(word) === 'mixed');
  // "F8 E1" is one code, and "E1 E2" is two.
  if (isSeries && (words.length > 2 || words[0][0] === words[1][0] || !classifyCode(text))) return words;
  if (classifyCode(text)) return [text];
  return words.length > 1 && words.every((word) => classifyCode(word) === 'number') ? words : null;
}

/** Returns the codes of a text that holds nothing else ("E5", "dC, dC1", "Error 12", "F1 to F4"), or []. */
export function parseCodeLabel(text) {
  if (text.length > MAX_LABEL_LENGTH || (LONG_WORD_PATTERN.test(text) && !LABEL_PREFIX_PATTERN.test(text)))
    return [];
  const codes = [];
  for (const item of joinCodeParts(text.normalize('NFKC')).split(LIST_SEPARATOR_PATTERN)) {
    const itemCodes = parseListItem(item.replace(LABEL_PREFIX_PATTERN, ''));
    if (!itemCodes) return [];
    // "E21/22" prints the prefix once.
    const prefix = LETTER_PREFIX_PATTERN.exec(codes[codes.length - 1] ?? '')?.[0] ?? '';
    codes.push(...itemCodes.map((code) => (classifyCode(code) === 'number' ? prefix + code : code)));
  }
  return codes;
}

export function isNumberLine(text) {
  const codes = text.length > MAX_CODE_LINE_LENGTH ? [] : parseCodeLabel(text);
  return codes.length > 0 && codes.every((code) => classifyCode(code) === 'number');
}

/** Tells whether a line holds only codes that no word or plain number could be mistaken for. */
export function isCodeLine(text) {
  if (text.length > MAX_CODE_LINE_LENGTH) return false;
  const kinds = parseCodeLabel(text).map(classifyCode);
  return kinds.length > 0 && kinds.every((kind) => kind === 'mixed' || kind === 'letters');
}

/** Tells whether a line opens with a code and goes on to explain it. */
export function startsWithCode(text) {
  return LEADING_CODE_PATTERN.test(text);
}

export function replaceHomoglyphs(text) {
  return text.toUpperCase().replace(HOMOGLYPH_PATTERN, (letter) => HOMOGLYPH_DIGITS[letter]);
}

/** Returns one key for codes that look alike on a seven-segment display: "SE" and "5E", "EO1" and "E01". */
export function computeHomoglyphKey(code) {
  return normalizeCode(replaceHomoglyphs(normalizeCode(code)));
}

/** Tells whether a code starts as only error codes do: E5, F21, Err 3. */
export function hasErrorPrefix(code) {
  return ERROR_PREFIX_PATTERN.test(normalizeCode(code));
}

/** Tells whether text with a code's shape is more likely something else, such as 230V, 40C or R600a. */
export function isLikelyNonCode(code) {
  return NON_CODE_KEY_PATTERN.test(normalizeCode(code)) || REFERENCE_NUMBER_PATTERN.test(code);
}
