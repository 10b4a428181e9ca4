import { countLetters, detectLanguage, UNDETERMINED_LANGUAGE } from '../detectLanguage.js';
import { rotateBox } from './boxes.js';
import { repairEncoding } from './repairEncoding.js';
import {
  countGarbledCharacters,
  countLineCharacters,
  isGarbledText,
  joinLineTexts,
  removeUnmappedGlyphs,
} from './textQuality.js';

// Less garbled text than this is a printer's mark or a row of icons, and not worth OCR.
const MIN_GARBLED_LENGTH = 20;
const MIN_GARBLED_SHARE = 0.1;
const GARBLED_FONT_SHARE = 0.5;
// Text of this length that is in no language may have a font map that swaps letters for other letters.
const MIN_SCRAMBLED_LETTER_COUNT = 150;
// A page with little text, or with a tall area free of text, may show more than its text layer holds.
const MAX_SPARSE_LETTER_COUNT = 400;
const MIN_TEXTLESS_HEIGHT = 0.4;
// A scanned table or a picture of text leaves at least this share of the page free of text.
const MIN_PICTURE_AREA = 0.15;
const MAX_EMPTY_LETTER_COUNT = 20;
const WORD_CHARACTER_PATTERN = /[\dA-Za-z\u00c0-\ud7af]/;

/** Returns the garbled lines, with all lines of a font that is mostly garbled. */
function findGarbledLines(lines) {
  const garbledLines = new Set(lines.filter((line) => isGarbledText(line.text)));
  const fonts = new Set([...garbledLines].map((line) => line.font));
  const garbledFonts = [...fonts].filter((font) => {
    const fontLines = lines.filter((line) => line.font === font);
    const garbledLength = countLineCharacters(fontLines.filter((line) => garbledLines.has(line)));
    return garbledLength > GARBLED_FONT_SHARE * countLineCharacters(fontLines);
  });
  return lines.filter((line) => garbledLines.has(line) || garbledFonts.includes(line.font));
}

function cleanLines(lines) {
  return lines.flatMap((line) => {
    const text = removeUnmappedGlyphs(line.text);
    if (text === line.text) return [line];
    return WORD_CHARACTER_PATTERN.test(text) ? [{ ...line, text: text.replace(/\s+/g, ' ').trim() }] : [];
  });
}

function separateGarbledLines(lines) {
  const text = joinLineTexts(lines);
  const garbledCount = countGarbledCharacters(text);
  if (garbledCount === 0) return { readableLines: lines, garbledLines: [] };

  const garbledLines = garbledCount < MIN_GARBLED_LENGTH ? [] : findGarbledLines(lines);
  if (countLineCharacters(garbledLines) < Math.max(MIN_GARBLED_LENGTH, MIN_GARBLED_SHARE * text.length)) {
    return { readableLines: cleanLines(lines), garbledLines: [] };
  }
  return { readableLines: cleanLines(lines.filter((line) => !garbledLines.includes(line))), garbledLines };
}

/** Returns the height of the tallest band that none of `boxes`, which are sorted by y, crosses. */
function measureTextlessHeight(boxes) {
  let bottom = 0;
  let tallestHeight = 0;
  for (const box of boxes) {
    tallestHeight = Math.max(tallestHeight, box.y - bottom);
    bottom = Math.max(bottom, box.y + box.height);
  }
  return Math.max(tallestHeight, 1 - bottom);
}

/** Returns the largest share of the page that is free of text, across its width or in one of two columns. */
function measureTextlessArea(boxes) {
  const columns = [boxes.filter((box) => box.x < 0.5), boxes.filter((box) => box.x + box.width > 0.5)];
  return Math.max(
    measureTextlessHeight(boxes),
    ...columns.map((column) => measureTextlessHeight(column) / 2),
  );
}

/** Sorts a PDF page's text layer into readable and garbled lines, and says whether it can be trusted. */
export function assessTextLayer(layout) {
  const { readableLines, garbledLines } = separateGarbledLines(repairEncoding(layout.lines));
  const text = joinLineTexts(readableLines);
  const language = detectLanguage(text);
  const letterCount = countLetters(text);
  const boxes = readableLines
    .map((line) => rotateBox(line, layout.rotation ?? 0))
    .sort((first, second) => first.y - second.y);
  return {
    layout: { ...layout, lines: readableLines },
    garbledLines,
    language,
    letterCount,
    isEmpty: letterCount <= MAX_EMPTY_LETTER_COUNT,
    mayBeScrambled: language === UNDETERMINED_LANGUAGE && letterCount >= MIN_SCRAMBLED_LETTER_COUNT,
    mayBePartial:
      letterCount <= MAX_SPARSE_LETTER_COUNT || measureTextlessHeight(boxes) >= MIN_TEXTLESS_HEIGHT,
    hasSpaceForPicture: measureTextlessArea(boxes) >= MIN_PICTURE_AREA,
  };
}
