import { isCodeLine } from '../errorCodes/codeSyntax.js';
import { computeShare, getLast, overlapsHorizontally, uniteBoxes } from './geometry.js';
import { groupIntoParagraphs, joinParagraphText } from './paragraphs.js';
import { isColumnHeaderText } from './vocabulary.js';

const CELL_PADDING = 1.5;
const MAX_HEADER_CELL_LENGTH = 45;
const MIN_HEADER_WORD_COUNT = 2;
const MIN_HEADER_WORD_SHARE = 0.5;
const MIN_HEADED_ROW_COUNT = 3;
const MIN_NUMERIC_SHARE = 0.6;
const VALUE_START_PATTERN = /^\d[\d ,.]*[^.)\d].{0,20}$/;
const DIGIT_PATTERN = /\d/;
const SENTENCE_PATTERN = /[a-z]{5}\.$/;

function readCellText(lines, rightMargin, style) {
  return groupIntoParagraphs(lines, style, rightMargin)
    .map((paragraph) => {
      const { marker } = paragraph[0];
      const text = joinParagraphText(paragraph, style.compounds);
      return marker === null || marker === '•' ? text : `${marker} ${text}`;
    })
    .join('\n');
}

function hasHeaderWords({ cells }) {
  const texts = cells.filter(Boolean).map((text) => text.replaceAll('\n', ' '));
  const headerCount = texts.filter(isColumnHeaderText).length;
  return (
    headerCount >= Math.max(MIN_HEADER_WORD_COUNT, MIN_HEADER_WORD_SHARE * texts.length) &&
    !texts.some((text) => isCodeLine(text) || text.length > MAX_HEADER_CELL_LENGTH)
  );
}

/** A first row without header words is a header if its font, or its lack of numbers, sets it apart. */
function isSetApart(row, bodyRows) {
  if (bodyRows.length + 1 < MIN_HEADED_ROW_COUNT || row.cells.some(isCodeLine)) return false;
  if (row.cells.some((text) => text.length > MAX_HEADER_CELL_LENGTH || SENTENCE_PATTERN.test(text)))
    return false;
  const columnIndexes = row.cells
    .map((_, index) => index)
    .filter((index) => index > 0 && row.cells[index] !== '');
  const hasOwnFont = (index) =>
    bodyRows.every(({ cellLines }) => cellLines[index][0]?.font !== row.cellLines[index][0].font);
  const headsNumbers = (index) =>
    !DIGIT_PATTERN.test(row.cells[index]) &&
    computeShare(bodyRows, ({ cells }) => DIGIT_PATTERN.test(cells[index])) >= MIN_NUMERIC_SHARE;
  return columnIndexes.every(hasOwnFont) || (row.cells.length > 2 && columnIndexes.some(headsNumbers));
}

/** Splits "Power | Oven, Grill | 900 W, 1200 W" into a row for each value, which all repeat the first cell. */
function splitValueRows(cells) {
  const [key, ...itemLists] = cells.map((text) => text.split('\n'));
  const values = getLast(itemLists);
  const isParallel =
    itemLists.length > 1 &&
    values.length > 1 &&
    values.every((text) => VALUE_START_PATTERN.test(text)) &&
    itemLists.every((items) => items.length === values.length);
  return isParallel
    ? values.map((_, index) => [key.join('\n'), ...itemLists.map((items) => items[index])])
    : [cells];
}

function createRowBlock(cells, lines, columnHeaders) {
  return {
    type: 'tableRow',
    text: cells.filter(Boolean).join(' ').replaceAll('\n', ' '),
    box: uniteBoxes(lines.map((line) => line.box)),
    cells,
    ...(columnHeaders && { columnHeaders }),
    isWarning: false,
  };
}

/** Returns the headers of an earlier table that has the same columns, which this table then continues. */
function inheritHeaders(previousTable, columnBounds) {
  if (previousTable?.columnBounds.length !== columnBounds.length) return undefined;
  const isSameGrid = columnBounds.every((bounds, index) =>
    overlapsHorizontally(bounds, previousTable.columnBounds[index]),
  );
  return isSameGrid ? previousTable.columnHeaders : undefined;
}

/**
 * Converts a table region to { items, table }. An item is a tableRow block, or { lines } for a row with one
 * cell, which is ordinary text. `table` is the `previousTable` of the next call.
 */
export function readTable({ rows: lineRows, columnBounds }, style, previousTable) {
  const rightMargins = columnBounds.map((bounds, index) =>
    Math.max(bounds.right, (columnBounds[index + 1]?.left ?? 0) - CELL_PADDING * style.bodySize),
  );
  const rows = lineRows.map((cellLines) => ({
    cellLines,
    cells: cellLines.map((lines, index) => readCellText(lines, rightMargins[index], style)),
  }));
  const fullRows = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);

  let columnHeaders = inheritHeaders(previousTable, columnBounds);
  const items = [];
  for (const row of rows) {
    const lines = row.cellLines.flat();
    const continuesRow = columnHeaders !== undefined && row.cells[0] === '';
    if (!fullRows.includes(row) && !continuesRow) {
      items.push({ lines });
    } else if (hasHeaderWords(row) || (row === fullRows[0] && isSetApart(row, fullRows.slice(1)))) {
      columnHeaders = row.cells.map((text) => text.replaceAll('\n', ' '));
      // With no rows below, the words would be lost.
      if (fullRows.length === 1) items.push({ lines });
    } else {
      items.push(...splitValueRows(row.cells).map((cells) => createRowBlock(cells, lines, columnHeaders)));
    }
  }
  return { items, table: { columnBounds, columnHeaders } };
}
