// Control characters and U+FFFD come from a font without a Unicode map.
const UNMAPPED_GLYPH_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ufffd]/g;
const PRIVATE_USE_WORD_PATTERN = /[\ue000-\uf8ff]{4,}/g;
const LATIN_WORD_PATTERN = /[A-Za-z\u00c0-\u024f][\dA-Za-z\u00c0-\u024f]{3,}/g;
const MODEL_NUMBER_PATTERN = /^[A-Z]+\d[\dA-Z]*$/;
// No vowel; more consonants in a row than "Durchschnitt" has; letter pairs that a shifted font map produces.
const IMPOSSIBLE_SPELLING_PATTERN =
  /^[b-df-hj-kmnp-qstv-xz]{5,}$|[b-df-hj-np-tv-xz]{9}|q[b-df-hj-np-tv-z]|[jkvwxz]q|[jqvw]x|x[jkz]|[\u00c0-\u00ff]{5}/i;
// A capital that starts no second word (as it does in "EcoWash"), or a digit inside a lower-case word.
const IMPOSSIBLE_CASE_PATTERN = /[a-z][A-Z](?![a-z])|[A-Z]{3}[a-z]{2}|[a-z]\d+[A-Za-z]|[A-Z]\d+[a-z]{2}/;
// The letters around an unmapped glyph are wrong too, even where they look like a word.
const UNMAPPED_GLYPH_WEIGHT = 3;
const MAX_GARBLED_SHARE = 0.3;

function sumLengths(texts) {
  return texts.reduce((sum, text) => sum + text.length, 0);
}

function isImpossibleWord(word) {
  if (!IMPOSSIBLE_SPELLING_PATTERN.test(word) && !IMPOSSIBLE_CASE_PATTERN.test(word)) return false;
  return !MODEL_NUMBER_PATTERN.test(word);
}

/** Estimates how many characters come from a broken font map, or from a script that OCR took for Latin. */
export function countGarbledCharacters(text) {
  const unmappedGlyphCount = text.match(UNMAPPED_GLYPH_PATTERN)?.length ?? 0;
  const impossibleWords = (text.match(LATIN_WORD_PATTERN) ?? []).filter(isImpossibleWord);
  const privateUseWords = text.match(PRIVATE_USE_WORD_PATTERN) ?? [];
  return (
    unmappedGlyphCount * UNMAPPED_GLYPH_WEIGHT + sumLengths(impossibleWords) + sumLengths(privateUseWords)
  );
}

export function isGarbledText(text) {
  return countGarbledCharacters(text) > MAX_GARBLED_SHARE * text.length;
}

export function removeUnmappedGlyphs(text) {
  return text.replace(UNMAPPED_GLYPH_PATTERN, ' ');
}

export function countLineCharacters(lines) {
  return sumLengths(lines.map((line) => line.text));
}

export function joinLineTexts(lines) {
  return lines.map((line) => line.text).join('\n');
}
