import { compareByCenterY, computeQuantile, computeShare, overlapsHorizontally } from './geometry.js';
import { normalizeRecognizedLines } from './recognizedLines.js';
import { LOWER_CASE_START_PATTERN, SENTENCE_END_PATTERN } from './vocabulary.js';

const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f\ufffd]+/g;
const CELL_BORDER_PATTERN = /^[|_\s]+|[|_\s]+$/g;
const MIN_RECOGNIZED_SHARE = 0.5;
const DEFAULT_LEADING = 1.25;
const MIN_LEADING = 0.85;
const MAX_LEADING = 2.6;
const MAX_LINE_LOOKBACK = 8;
const MIN_BODY_FONT_SHARE = 0.25;
const SIZE_STEPS_PER_UNIT = 10;

function computeUprightEdges({ x, y, width, height }, { width: pageWidth, height: pageHeight, rotation }) {
  const [left, right] = [x * pageWidth, (x + width) * pageWidth];
  const [top, bottom] = [y * pageHeight, (y + height) * pageHeight];
  if (rotation === 90) return [pageHeight - bottom, pageHeight - top, left, right];
  if (rotation === 180) return [pageWidth - right, pageWidth - left, pageHeight - bottom, pageHeight - top];
  if (rotation === 270) return [top, bottom, pageWidth - right, pageWidth - left];
  return [left, right, top, bottom];
}

/** Tells whether a layout comes from OCR, which gives no font hints. */
export function isRecognizedLayout(layout) {
  return computeShare(layout.lines, (line) => line.font === undefined) > MIN_RECOGNIZED_SHARE;
}

/** Returns a layout's lines in upright page units, from top to bottom. */
export function createPageLines(layout) {
  const lines = layout.lines
    .map((layoutLine, order) => {
      const { x, y, width, height, font = null } = layoutLine;
      const [left, right, top, bottom] = computeUprightEdges(layoutLine, layout);
      const text = layoutLine.text.replace(CONTROL_CHARACTER_PATTERN, ' ').replace(CELL_BORDER_PATTERN, '');
      const box = { x, y, width, height };
      const size = Math.round((bottom - top) * SIZE_STEPS_PER_UNIT) / SIZE_STEPS_PER_UNIT;
      return { text, marker: null, left, right, top, bottom, size, font, order, box };
    })
    .filter((line) => line.text !== '' && line.size > 0);
  if (lines.length === 0) return [];
  return (isRecognizedLayout(layout) ? normalizeRecognizedLines(lines) : lines).sort(compareByCenterY);
}

/** Returns [key, share of the characters] pairs, the most frequent first. */
function rankByCharacterShare(lines, getKey) {
  const counts = new Map();
  let totalCount = 0;
  for (const line of lines) {
    const key = getKey(line);
    counts.set(key, (counts.get(key) ?? 0) + line.text.length);
    totalCount += line.text.length;
  }
  return [...counts]
    .map(([key, count]) => [key, count / totalCount])
    .sort((first, second) => second[1] - first[1]);
}

export function measureBodySize(lines) {
  const sizes = rankByCharacterShare(lines, (line) => Math.round(line.size * SIZE_STEPS_PER_UNIT));
  return sizes.length === 0 ? 0 : sizes[0][0] / SIZE_STEPS_PER_UNIT;
}

/** Returns the distance between the lines of a paragraph, in font sizes, measured where a sentence wraps. */
function measureLeading(lines) {
  const leadings = [];
  lines.forEach((line, index) => {
    if (!LOWER_CASE_START_PATTERN.test(line.text)) return;
    for (let above = index - 1; above >= Math.max(0, index - MAX_LINE_LOOKBACK); above -= 1) {
      if (!overlapsHorizontally(lines[above], line)) continue;
      const leading = (line.bottom - lines[above].bottom) / line.size;
      const isWrap =
        leading >= MIN_LEADING && leading <= MAX_LEADING && !SENTENCE_END_PATTERN.test(lines[above].text);
      if (isWrap) leadings.push(leading);
      break;
    }
  });
  return leadings.length === 0 ? DEFAULT_LEADING : computeQuantile(leadings, 0.5);
}

/** Returns what is ordinary on a page: { bodySize, bodyFonts, leading, isRecognized }. */
export function measurePageStyle(lines) {
  const fonts = rankByCharacterShare(lines, (line) => line.font);
  return {
    bodySize: measureBodySize(lines),
    bodyFonts: fonts
      .filter(([, share], rank) => rank === 0 || share >= MIN_BODY_FONT_SHARE)
      .map(([font]) => font),
    leading: measureLeading(lines),
    isRecognized: fonts[0][0] === null,
  };
}
