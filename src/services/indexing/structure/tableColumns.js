// Decides which neighbouring columns form a table, and which are independent columns of text.
import { isCodeLine } from '../errorCodes/codeSyntax.js';
import { computeQuantile, computeShare, getCenterY, getLast, measureBounds } from './geometry.js';
import { groupIntoParagraphs } from './paragraphs.js';
import { isColumnHeaderText, REMEDY_HEADER_PATTERN } from './vocabulary.js';

const ALIGNMENT_TOLERANCE = 0.35;
const MIN_CODE_SHARE = 0.5;
const MIN_PROSE_LINE_LENGTH = 28;
const MIN_PROSE_WIDTH_RATIO = 0.7;
const MIN_LABEL_WIDTH_RATIO = 0.75;
const MAX_CELL_PARAGRAPH_COUNT = 14;
const MIN_ROW_COUNT = 2;
const MIN_PROSE_ROW_COUNT = 4;
const MIN_ALTERNATION_COUNT = 3;
const MIN_ALIGNED_SHARES = { drawnByRow: 0.5, unknownOrder: 0.65, drawnByColumn: 0.8, prose: 0.85 };

export function isCodeColumn(lines) {
  return (
    computeShare(lines, (line) => isCodeLine(line.text) || isColumnHeaderText(line.text)) > MIN_CODE_SHARE &&
    lines.some((line) => isCodeLine(line.text))
  );
}

function describeColumn(lines, style) {
  const bounds = measureBounds(lines);
  return {
    lines,
    ...bounds,
    width: bounds.right - bounds.left,
    paragraphs: groupIntoParagraphs(lines, style).map(measureBounds),
    headerLines: lines.filter((line) => line.marker === null && isColumnHeaderText(line.text)),
    hasCodes: isCodeColumn(lines),
    isProse:
      computeQuantile(
        lines.map((line) => line.text.length),
        0.7,
      ) >= MIN_PROSE_LINE_LENGTH,
  };
}

/** Tells whether some consecutive `paragraphs` between `minTop` and `maxBottom` are centred on `cell`. */
function hasCenteredPartner(cell, paragraphs, { minTop, maxBottom }, tolerance) {
  const candidates = paragraphs.filter(
    ({ top, bottom }) => top >= minTop - tolerance && bottom <= maxBottom + tolerance,
  );
  return candidates.some((first, index) =>
    candidates
      .slice(index, index + MAX_CELL_PARAGRAPH_COUNT)
      .some((last) => Math.abs((first.top + last.bottom) / 2 - getCenterY(cell)) <= tolerance),
  );
}

/** Counts the paragraphs of `column` that are beside `other`, and those of them that line up with it as cells do. */
function countAlignedParagraphs(column, other, size) {
  const tolerance = ALIGNMENT_TOLERANCE * size;
  let [besideCount, alignedCount] = [0, 0];
  column.paragraphs.forEach((cell, index) => {
    if (cell.bottom <= other.top || cell.top >= other.bottom) return;
    besideCount += 1;
    const limits = {
      minTop: column.paragraphs[index - 1]?.bottom ?? -Infinity,
      maxBottom: column.paragraphs[index + 1]?.top ?? Infinity,
    };
    const isTopAligned = other.paragraphs.some(({ top }) => Math.abs(top - cell.top) <= tolerance);
    if (isTopAligned || hasCenteredPartner(cell, other.paragraphs, limits, tolerance)) alignedCount += 1;
  });
  return { alignedCount, alignedShare: alignedCount / Math.max(1, besideCount) };
}

/** A PDF draws a table row by row and text column by column, with exceptions. OCR order tells nothing. */
function classifyDrawingOrder(left, right, style) {
  if (style.isRecognized) return 'unknownOrder';
  const lines = [...left.lines, ...right.lines].sort((first, second) => first.order - second.order);
  const isRight = (line) => line.left >= right.left;
  const alternationCount = lines.filter(
    (line, index) => index > 0 && isRight(line) !== isRight(lines[index - 1]),
  ).length;
  const rowCount = Math.min(left.paragraphs.length, right.paragraphs.length);
  return alternationCount >= Math.max(MIN_ALTERNATION_COUNT, rowCount / 2) ? 'drawnByRow' : 'drawnByColumn';
}

function findSharedHeader(left, right) {
  for (const leftLine of left.headerLines) {
    const rightLine = right.headerLines.find(
      (line) => Math.abs(getCenterY(line) - getCenterY(leftLine)) < line.size,
    );
    if (rightLine) return { leftLine, rightLine };
  }
  return null;
}

function areRowsAligned(left, right, style) {
  const order = classifyDrawingOrder(left, right, style);
  const widthRatio = Math.min(left.width / right.width, right.width / left.width);
  const isProsePair =
    left.isProse && right.isProse && widthRatio >= MIN_PROSE_WIDTH_RATIO && order !== 'drawnByRow';
  const minShare = MIN_ALIGNED_SHARES[isProsePair ? 'prose' : order];
  const minCount = isProsePair || order === 'drawnByColumn' ? MIN_PROSE_ROW_COUNT : MIN_ROW_COUNT;
  const { alignedCount, alignedShare } = countAlignedParagraphs(left, right, style.bodySize);
  if (left.hasCodes && !right.hasCodes && right.width > left.width)
    return alignedShare >= MIN_ALIGNED_SHARES.drawnByRow;
  if (
    right.hasCodes &&
    right.lines.length >= MIN_ROW_COUNT &&
    left.width > right.width / MIN_LABEL_WIDTH_RATIO
  ) {
    if (alignedShare >= MIN_ALIGNED_SHARES.drawnByRow) return true;
  }
  return alignedCount >= minCount && alignedShare >= minShare;
}

function startsSecondTable(table, column) {
  if (table.length === 1) return false;
  const header = findSharedHeader(table[0], column);
  if (header)
    return (
      header.leftLine.text === header.rightLine.text && !REMEDY_HEADER_PATTERN.test(header.leftLine.text)
    );
  return table[0].hasCodes && column.hasCodes && getLast(table).isProse;
}

function extendsTable(table, column, style) {
  if (startsSecondTable(table, column)) return false;
  if (table.some((other) => findSharedHeader(other, column))) return true;
  if (areRowsAligned(table[0], column, style)) return true;
  if (table.length === 1) return false;
  // A sparse column of a table that is already established needs only its own cells to line up.
  const isSparse = !column.isProse && column.lines.every((line) => line.top < measureBounds(table).bottom);
  const isBesideCells =
    computeShare(column.lines, (line) =>
      table.some((other) => other.lines.some((cell) => cell.top < line.bottom && line.top < cell.bottom)),
    ) >= MIN_ALIGNED_SHARES.drawnByColumn;
  return (isSparse && isBesideCells) || areRowsAligned(getLast(table), column, style);
}

/** Groups columns (arrays of lines), from left to right. A group of several columns is a table. */
export function groupColumns(columns, style) {
  const groups = [];
  for (const column of columns.map((lines) => describeColumn(lines, style))) {
    if (groups.length > 0 && extendsTable(getLast(groups), column, style)) getLast(groups).push(column);
    else groups.push([column]);
  }
  return groups.map((group) => group.map((column) => column.lines));
}
