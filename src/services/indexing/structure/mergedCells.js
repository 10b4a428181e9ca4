// A row is one array of lines for every column. A merged cell is repeated in each row that it spans.
import { isCodeLine, isNumberLine } from '../errorCodes/codeSyntax.js';
import { getCenterY, getLast, measureBounds, splitIntoGroups } from './geometry.js';
import { continuesSentence, groupIntoParagraphs, measureExtraGap } from './paragraphs.js';
import { LOWER_CASE_START_PATTERN } from './vocabulary.js';

// Distances are in font sizes.
const MAX_WRAP_GAP = 0.15;
const ALIGNMENT_TOLERANCE = 0.35;

const MIN_SPLIT_COLUMN_COUNT = 3;

function isAligned(cellLines, keyLine) {
  const bounds = measureBounds(cellLines);
  const offset = Math.min(
    Math.abs(bounds.top - keyLine.top),
    Math.abs(getCenterY(bounds) - getCenterY(keyLine)),
  );
  return offset <= ALIGNMENT_TOLERANCE * keyLine.size;
}

/** Returns the lines that are drawn after keyLines[keyIndex], or all if one key precedes them all: a merged cell. */
function selectOwnLines(lines, keyLines, keyIndex, style) {
  const owners = lines.map((line) => keyLines.filter(({ order }) => order < line.order).length - 1);
  const isMerged = style.isRecognized || new Set(owners).size <= 1;
  return isMerged ? lines : lines.filter((_, index) => Math.max(0, owners[index]) === keyIndex);
}

/** Splits a row of several codes that each have their own description, and share the remaining cells. */
function splitSharedRow(row, keyIndex, style) {
  const keyLines = row[keyIndex];
  const hasCodes =
    keyLines.length > 1 && keyLines.every(({ text }) => isCodeLine(text) || isNumberLine(text));
  if (!hasCodes || row.length < MIN_SPLIT_COLUMN_COUNT) return [row];
  const descriptionIndex = keyIndex === row.length - 1 ? keyIndex - 1 : keyIndex + 1;
  const descriptions = groupIntoParagraphs(row[descriptionIndex], style, Infinity);
  const isParallel =
    descriptions.length === keyLines.length &&
    descriptions.every((lines, index) => isAligned(lines, keyLines[index]));
  if (!isParallel) return [row];
  return keyLines.map((keyLine, index) =>
    row.map((lines, columnIndex) => {
      if (columnIndex === keyIndex) return [keyLine];
      return columnIndex === descriptionIndex
        ? descriptions[index]
        : selectOwnLines(lines, keyLines, index, style);
    }),
  );
}

/** A sentence that runs on into the next row shows a cell that spans both. */
function shareRunOnCells(rows, columnIndex, style) {
  const spans = splitIntoGroups(rows, (row, span) => {
    const [above, below] = [getLast(getLast(span)[columnIndex]), row[columnIndex][0]];
    return (
      !above ||
      !below ||
      measureExtraGap(above, below, style) > MAX_WRAP_GAP ||
      !continuesSentence(above, below) ||
      !LOWER_CASE_START_PATTERN.test(below.text)
    );
  });
  for (const span of spans) {
    const lines = span.flatMap((row) => row[columnIndex]);
    for (const row of span) row[columnIndex] = lines;
  }
}

export function resolveMergedCells(rows, keyIndex, style) {
  for (let columnIndex = keyIndex + 1; columnIndex < rows[0].length; columnIndex += 1) {
    shareRunOnCells(rows, columnIndex, style);
  }
  return rows.flatMap((row) => splitSharedRow(row, keyIndex, style));
}
