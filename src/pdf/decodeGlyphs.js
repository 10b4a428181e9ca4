// Repairs the text of fonts whose PDF has no usable Unicode mapping.

// A TrueType font without a mapping yields glyph indexes. Most such fonts use the standard Macintosh glyph
// order, in which index 3 is the space, 3..97 are ASCII and the accented letters follow.
const SPACE_GLYPH = '\u0003';
const ASCII_GLYPH_OFFSET = 29;
const FIRST_GLYPH_INDEX = 3;
const FIRST_EXTENDED_GLYPH_INDEX = 98;
const EXTENDED_GLYPHS =
  'ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªºΩæø¿¡¬√ƒ≈∆«»…ÀÃÕŒœ–—“”‘’÷◊ÿŸ⁄€‹›ﬁﬂ';
// The square and the disc of Arial and Times New Roman.
const BULLET_GLYPH_INDEXES = [374, 404];
const VOWEL_PATTERN = /[aeiou]/gi;
const LETTER_PATTERN = /[a-z]/gi;
const MIN_LETTER_SHARE = 0.5;
const MIN_VOWEL_SHARE = 0.25;

// Symbol fonts, seven-segment fonts among them, map ASCII to U+F020..U+F07E.
const SYMBOL_FONT_OFFSET = 0xf000;
const SYMBOL_GLYPH_PATTERN = /[\uf020-\uf07e]/g;
const SYMBOL_WORD_PATTERN = /[\uf030-\uf039\uf041-\uf05a\uf061-\uf07a][\uf020-\uf07e]+/g;
const SYMBOL_CODE_CHARACTER_PATTERN =
  /[\uf030-\uf039\uf041-\uf05a](?=[:.-]?\d)|(?<=\b[A-Z]{1,3}[ :.-]?)[\uf030-\uf039]/g;

// pdf.js often takes the advance of a ligature for a space. Few real words end in "fi" or "fl".
const SPLIT_LIGATURE_PATTERN =
  /((?<!ei|ie|ro)fl|(?<![wWhH]i-?|[dD]é|Pro)fi|(?<=\b(?:[Dd]i|[EeAa]|[Ss]u)|hau|[Ss]ou)ff) (?=[a-zà-ÿ])/g;

const ICON_LETTER_PATTERN = /^ ?[a-z] ?$/;
const TICK_GLYPH = 'a';
const TEXT_RUN_PATTERN = /\S\S|b/;
const SENTENCE_START_PATTERN = /^[A-ZÀ-Þ]\S* \S/;
// Gaps are in font sizes.
const MIN_ICON_GAP = 0.1;
const MAX_ICON_GAP = 0.9;

const SUSPECT_TEXT_PATTERN = /f[fil] |[\uf020-\uf07e]/;

function decodeGlyphIndex(character) {
  // pdf.js has already normalized the micro sign, which is glyph 181.
  const index = character.replace('\u03bc', '\u00b5').charCodeAt(0);
  if (BULLET_GLYPH_INDEXES.includes(index)) return '•';
  if (character === ' ' || index < FIRST_GLYPH_INDEX) return character;
  if (index < FIRST_EXTENDED_GLYPH_INDEX) return String.fromCharCode(index + ASCII_GLYPH_OFFSET);
  return (
    EXTENDED_GLYPHS[index - FIRST_EXTENDED_GLYPH_INDEX]?.replace('ﬁ', 'fi').replace('ﬂ', 'fl') ?? character
  );
}

function decodeGlyphIndexes(text) {
  return Array.from(text, decodeGlyphIndex).join('');
}

function isReadable(text) {
  const letterCount = text.match(LETTER_PATTERN)?.length ?? 0;
  const vowelCount = text.match(VOWEL_PATTERN)?.length ?? 0;
  return letterCount >= MIN_LETTER_SHARE * text.length && vowelCount >= MIN_VOWEL_SHARE * letterCount;
}

/** Decodes the runs of each font that yields glyph indexes, provided that the result reads as words. */
export function decodeGlyphIndexFonts(runs) {
  const suspectFonts = new Set(
    runs.filter((run) => run.text.includes(SPACE_GLYPH)).map((run) => run.fontName),
  );
  const decodableFonts = [...suspectFonts].filter((fontName) => {
    const fontRuns = runs.filter((run) => run.fontName === fontName);
    return isReadable(decodeGlyphIndexes(fontRuns.map((run) => run.text).join('')));
  });
  return runs.map((run) =>
    decodableFonts.includes(run.fontName) ? { ...run, text: decodeGlyphIndexes(run.text) } : run,
  );
}

/**
 * An icon font without a mapping yields plain letters. A lone letter between words of another font, in a font
 * that sets no word on the page, is such an icon.
 */
export function removeInlineIcons(runs) {
  const wordFonts = new Set(runs.filter((run) => run.text.trim().length > 1).map((run) => run.fontName));
  return runs.map((run, index) => {
    if (wordFonts.has(run.fontName) || !ICON_LETTER_PATTERN.test(run.text)) return run;
    const [previous, next] = [runs[index - 1], runs[index + 1]];
    if (!wordFonts.has(previous?.fontName) || !wordFonts.has(next?.fontName)) return run;
    const gap = (run.left - previous.right) / run.size;
    // The run keeps its width, so that the line is not split at the icon.
    return gap > MIN_ICON_GAP && gap < MAX_ICON_GAP ? { ...run, text: ' ' } : run;
  });
}

/** Some icon fonts map their tick to "a". Unlike a list letter, it is in a font that sets no word and no "b". */
export function replaceTickGlyphs(runs) {
  const textFonts = new Set(runs.filter((run) => TEXT_RUN_PATTERN.test(run.text)).map((run) => run.fontName));
  return runs.map((run, index) => {
    const isTick =
      run.text.trim() === TICK_GLYPH &&
      !textFonts.has(run.fontName) &&
      SENTENCE_START_PATTERN.test(runs[index + 1]?.text);
    return isTick ? { ...run, text: '•' } : run;
  });
}

function decodeSymbolGlyphs(glyphs) {
  return glyphs.replace(SYMBOL_GLYPH_PATTERN, (glyph) =>
    String.fromCharCode(glyph.charCodeAt(0) - SYMBOL_FONT_OFFSET),
  );
}

/** Restores symbol-font words and split ligatures. A lone symbol is a bullet or an icon, and stays. */
export function repairLineText(text) {
  if (!SUSPECT_TEXT_PATTERN.test(text)) return text;
  return text
    .replace(SYMBOL_WORD_PATTERN, decodeSymbolGlyphs)
    .replace(SYMBOL_CODE_CHARACTER_PATTERN, decodeSymbolGlyphs)
    .replace(SPLIT_LIGATURE_PATTERN, '$1');
}
