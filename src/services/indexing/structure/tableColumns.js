// Decides which neighbouring columns form a table, and which are independent columns of text.
import { isCodeLine, isLikelyNonCode, isNumberLine } from '../errorCodes/codeSyntax.js';
import {
  computeQuantile,
  computeShare,
  getCenterY,
  getLast,
  measureBounds,
  splitIntoGroups,
} from './geometry.js';
import { continuesSentence, groupIntoParagraphs, isLabelLine } from './paragraphs.js';
import { CODE_HEADER_PATTERN, isColumnHeaderText, REMEDY_HEADER_PATTERN } from './vocabulary.js';

const ALIGNMENT_TOLERANCE = 0.35;
const MIN_LABEL_SHARE = 0.2;
const MIN_CODE_SHARE = 0.5;

const MIN_PROSE_LINE_LENGTH = 28;
const PROSE_LENGTH_QUANTILE = 0.7;
const MIN_PROSE_WIDTH_RATIO = 0.7;

const MAX_CELL_PARAGRAPH_COUNT = 14;
const MAX_ENCLOSED_LINE_SHARE = 0.4;
const MAX_LINE_COUNT_RATIO = 5;
const MAX_GUTTER_WIDTH = 3;
const MAX_HEADER_OFFSET = 3;
const MIN_LIST_ITEM_COUNT = 2;
const MIN_TWIN_WIDTH_RATIO = 0.85;
const MIN_TEXT_COLUMN_WIDTH = 16;
const MIN_ROW_COUNT = 2;
const MIN_PROSE_ROW_COUNT = 4;
const MIN_ALTERNATION_COUNT = 3;
const MIN_ALIGNED_SHARES = {
  besideCodes: 0.4,
  drawnByRow: 0.5,
  unknownOrder: 0.65,
  drawnByColumn: 0.8,
  prose: 0.85,
};

/** Returns the lines that are codes if they make up most of a column, or else []. Numbers need a header. */
export function listCodeLines(lines) {
  const hasCodeHeader = lines.some(({ text }) => isColumnHeaderText(text) && CODE_HEADER_PATTERN.test(text));
  const bodyLines = lines.filter(({ text }) => !isColumnHeaderText(text));
  const codeLines = bodyLines.filter(
    ({ text }) => (isCodeLine(text) && !isLikelyNonCode(text)) || (hasCodeHeader && isNumberLine(text)),
  );
  return codeLines.length >= MIN_CODE_SHARE * bodyLines.length ? codeLines : [];
}

function describeColumn(lines, style, nextLines = []) {
  const bounds = measureBounds(lines);
  const codeLines = listCodeLines(lines);
  const rightMargin =
    nextLines.length > 0 ? measureBounds(nextLines).left - MAX_GUTTER_WIDTH * style.bodySize : bounds.right;
  return {
    lines,
    ...bounds,
    width: bounds.right - bounds.left,
    paragraphs: groupIntoParagraphs(lines, style, rightMargin).map(measureBounds),
    headerLines: lines.filter((line) => line.marker === null && isColumnHeaderText(line.text)),
    codeLines,
    hasCodes: codeLines.length > 0,
    hasList: lines.filter(({ marker }) => marker !== null).length >= MIN_LIST_ITEM_COUNT,
    hasLabels: computeShare(lines, isLabelLine) >= MIN_LABEL_SHARE,
    isProse:
      computeQuantile(
        lines.map((line) => line.text.length),
        PROSE_LENGTH_QUANTILE,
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

/** Counts the `cells` (bounds) that are beside the column `other`, and those of them that line up with it. */
function countAlignedCells(cells, other, size, starts = other.paragraphs) {
  const tolerance = ALIGNMENT_TOLERANCE * size;
  let besideCount = 0;
  let alignedCount = 0;
  cells.forEach((cell, index) => {
    if (cell.bottom <= other.top || cell.top >= other.bottom) return;
    besideCount += 1;
    const limits = {
      minTop: cells[index - 1]?.bottom ?? -Infinity,
      maxBottom: cells[index + 1]?.top ?? Infinity,
    };
    const isTopAligned = starts.some(({ top }) => Math.abs(top - cell.top) <= tolerance);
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

function areRowsAligned(left, right, style, isFirstPair = false) {
  const order = classifyDrawingOrder(left, right, style);
  const widthRatio = Math.min(left.width / right.width, right.width / left.width);
  // Two procedures side by side can match line for line.
  const isIndependent =
    order === 'drawnByColumn'
      ? widthRatio >= MIN_TWIN_WIDTH_RATIO
      : order === 'unknownOrder' && left.hasList && widthRatio >= MIN_PROSE_WIDTH_RATIO;
  if (isFirstPair && isIndependent && left.width >= MIN_TEXT_COLUMN_WIDTH * style.bodySize) return false;
  const isProsePair =
    left.isProse && right.isProse && widthRatio >= MIN_PROSE_WIDTH_RATIO && order !== 'drawnByRow';
  const minShare = MIN_ALIGNED_SHARES[isProsePair ? 'prose' : order];
  const minCount = isProsePair || order === 'drawnByColumn' ? MIN_PROSE_ROW_COUNT : MIN_ROW_COUNT;
  const { alignedCount, alignedShare } = countAlignedCells(left.paragraphs, right, style.bodySize);
  return alignedCount >= minCount && alignedShare >= minShare;
}

/** One-line cells of equal length look like one paragraph, so a code may face any line that starts a sentence. */
function countAlignedCodes(codeColumn, other, style) {
  const starts = other.lines.filter(
    (line, index) => index === 0 || !continuesSentence(other.lines[index - 1], line),
  );
  return countAlignedCells(codeColumn.codeLines, other, style.bodySize, starts);
}

/** A code next to text is seldom chance, so less evidence is needed than between two columns of text. */
function areCodesAligned(table, column, style) {
  const previous = getLast(table);
  if (column.hasCodes && column.codeLines.length >= MIN_ROW_COUNT && column.width < previous.width) {
    return countAlignedCodes(column, previous, style).alignedShare >= MIN_ALIGNED_SHARES.drawnByColumn;
  }
  const codeColumn = table.find(({ hasCodes }) => hasCodes);
  if (!codeColumn || column.hasCodes || column.width < codeColumn.width / 2) return false;
  const { alignedCount, alignedShare } = countAlignedCodes(codeColumn, column, style);
  if (codeColumn === previous && table.length === 1) return alignedShare >= MIN_ALIGNED_SHARES.besideCodes;
  const isWithinTable =
    column.lines.length <= MAX_LINE_COUNT_RATIO * previous.lines.length &&
    column.top > measureBounds(table).top - MAX_HEADER_OFFSET * style.bodySize;
  return isWithinTable && alignedCount >= MIN_ROW_COUNT && alignedShare >= MIN_ALIGNED_SHARES.drawnByColumn;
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
  // Signal words in the margin line up with the text beside them, but make no table of it.
  if (startsSecondTable(table, column) || (table.length === 1 && column.hasLabels)) return false;
  if (table.some((other) => findSharedHeader(other, column))) return true;
  if (areCodesAligned(table, column, style) || areRowsAligned(table[0], column, style, table.length === 1))
    return true;
  if (table.length === 1) return false;
  // A sparse column of a table that is already established needs only its own cells to line up.
  const isSparse = !column.isProse && column.lines.every((line) => line.top < measureBounds(table).bottom);
  const isBesideCells =
    computeShare(column.lines, (line) =>
      table.some((other) => other.lines.some((cell) => cell.top < line.bottom && line.top < cell.bottom)),
    ) >= MIN_ALIGNED_SHARES.drawnByColumn;
  return (isSparse && isBesideCells) || areRowsAligned(getLast(table), column, style);
}

/** A column belongs to the table on its left if it is nearly empty, or the codes of both follow it. */
function isEnclosedColumn(table, column, nextColumn, style) {
  return (
    nextColumn !== undefined &&
    (nextColumn.hasCodes
      ? areCodesAligned(table, nextColumn, style) && areCodesAligned([column], nextColumn, style)
      : column.lines.length <= MAX_ENCLOSED_LINE_SHARE * nextColumn.lines.length &&
        !nextColumn.isProse &&
        extendsTable(table, nextColumn, style))
  );
}

/** Tells whether `columnLines` are two wide columns of one width, with no column headers. */
export function areTwinTextColumns(columnLines, style) {
  const widths = columnLines.map(measureBounds).map(({ left, right }) => right - left);
  return (
    columnLines.length === 2 &&
    Math.min(...widths) >=
      Math.max(MIN_TWIN_WIDTH_RATIO * Math.max(...widths), MIN_TEXT_COLUMN_WIDTH * style.bodySize) &&
    !columnLines.flat().some(({ text }) => isColumnHeaderText(text))
  );
}

/** Groups columns (arrays of lines), from left to right. A group of several columns is a table. */
export function groupColumns(columnLines, style) {
  const columns = columnLines.map((lines, index) => describeColumn(lines, style, columnLines[index + 1]));
  let index = 0;
  const groups = splitIntoGroups(columns, (column, table) => {
    index += 1;
    return !extendsTable(table, column, style) && !isEnclosedColumn(table, column, columns[index + 1], style);
  });
  return groups.map((group) => group.map((column) => column.lines));
}
