import { rotateBox, unrotateBox } from '../indexing/reading/boxes.js';
import { collapseWhitespace, createQueryPattern, createSearchText, foldSearchText } from './searchText.js';

// A layout has one box a line, so positions inside a line are estimated from sans-serif widths, in ems.
const CHARACTER_WIDTHS = [
  [/[ijl'’|]/, 0.22],
  [/[ ftI.,:;!/]/, 0.28],
  [/[r()-]/, 0.33],
  [/[cksvxyzJ]/, 0.5],
  [/[mMW%]/, 0.86],
  [/[wA-ZÀ-Þ]/, 0.69],
  [/[\u0300-\u036f\u00ad]/, 0],
  [/[\u3000-\ud7ff\uff00-\uff60]/, 1],
];
const DEFAULT_CHARACTER_WIDTH = 0.56;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u06ff]/;

function estimateWidth(character) {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** Converts a range of offsets in the folded line to fractions of the line's length, in reading direction. */
function measureRange(lineText, startOffset, endOffset) {
  let offset = 0;
  let widthBefore = 0;
  let widthThroughEnd = 0;
  let totalWidth = 0;
  for (const character of collapseWhitespace(lineText)) {
    const nextOffset = offset + foldSearchText(character).length;
    totalWidth += estimateWidth(character);
    if (nextOffset <= startOffset) widthBefore = totalWidth;
    if (offset < endOffset) widthThroughEnd = totalWidth;
    offset = nextOffset;
  }
  return { start: widthBefore / totalWidth, end: widthThroughEnd / totalWidth };
}

function sliceLineBox(line, { start, end }, rotation) {
  const { x, y, width, height } = rotateBox(line, rotation);
  const left = RIGHT_TO_LEFT_PATTERN.test(line.text) ? 1 - end : start;
  const length = end - start;
  // The line's box is level with its middle, so the words of a tilted line lie above or below it.
  const offsetY = (line.skew ?? 0) * (left + length / 2 - 0.5);
  return unrotateBox({ x: x + left * width, y: y + offsetY, width: length * width, height }, rotation);
}

/** Returns, for each hit on the page in the order of searchManual, its boxes: one for each line it touches. */
export function findHitBoxes({ lines, rotation = 0 }, query) {
  const pattern = createQueryPattern(query);
  if (!pattern) return [];
  const { text, lineOffsets } = createSearchText(lines);
  return [...text.matchAll(pattern)].map((match) => {
    const hitStart = match.index;
    const hitEnd = hitStart + match[0].length;
    return lines.flatMap((line, index) => {
      const lineStart = lineOffsets[index];
      const lineEnd = lineOffsets[index + 1] ?? text.length;
      if (hitEnd <= lineStart || hitStart >= lineEnd) return [];
      const range = measureRange(line.text, hitStart - lineStart, hitEnd - lineStart);
      return range.end > range.start ? [sliceLineBox(line, range, rotation)] : [];
    });
  });
}
