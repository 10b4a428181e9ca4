import { rgb } from 'pdf-lib/cjs/index.js';
import { CONTENT_WIDTH, LINE_HEIGHT, MARGIN, TEXT_COLOR } from './pageWriter.js';

const BLOCK_GAP = 9;
const LIST_INDENT = 17;
const LIST_ITEM_GAP = 3;
const CELL_PADDING = 7;
const HEADER_FILL = rgb(0.93, 0.93, 0.93);
const WARNING_FILL = rgb(1, 0.96, 0.88);
const WARNING_BAR = rgb(0.9, 0.55, 0.1);

// Each function draws at `top` and returns the height that it used.

function drawHeading(writer, heading, top) {
  writer.drawText(heading, { top: top + 5, size: 13, weight: 'bold' });
  return 16;
}

function drawParagraph(writer, text, top) {
  return writer.drawLines(writer.wrapText(text, CONTENT_WIDTH), { top });
}

function drawList(writer, items, top, formatMarker) {
  let height = 0;
  items.forEach((item, index) => {
    writer.drawText(formatMarker(index), { top: top + height });
    const lines = writer.wrapText(item, CONTENT_WIDTH - LIST_INDENT);
    height += writer.drawLines(lines, { x: MARGIN + LIST_INDENT, top: top + height }) + LIST_ITEM_GAP;
  });
  return height;
}

function drawWarning(writer, text, top) {
  const lines = writer.wrapText(text, CONTENT_WIDTH - 3 * CELL_PADDING);
  const height = lines.length * LINE_HEIGHT + 2 * CELL_PADDING;
  writer.drawRectangle({ x: MARGIN, top, width: CONTENT_WIDTH, height, color: WARNING_FILL });
  writer.drawRectangle({ x: MARGIN, top, width: 3, height, color: WARNING_BAR });
  writer.drawLines(lines, { x: MARGIN + 2 * CELL_PADDING, top: top + CELL_PADDING });
  return height;
}

function drawTableRow(writer, cells, { top, columnWidths, isHeader }) {
  const cellLines = cells.map((cell, index) => writer.wrapText(cell, columnWidths[index] - 2 * CELL_PADDING));
  const height = Math.max(...cellLines.map((lines) => lines.length)) * LINE_HEIGHT + 2 * CELL_PADDING;
  let x = MARGIN;
  cellLines.forEach((lines, index) => {
    const width = columnWidths[index];
    const color = isHeader ? HEADER_FILL : undefined;
    writer.drawRectangle({ x, top, width, height, color, borderColor: TEXT_COLOR, borderWidth: 0.7 });
    writer.drawLines(lines, {
      x: x + CELL_PADDING,
      top: top + (height - lines.length * LINE_HEIGHT) / 2,
      weight: isHeader ? 'bold' : 'regular',
    });
    x += width;
  });
  return height;
}

function drawTable(writer, { columnWidths, rows }, top) {
  let height = 0;
  rows.forEach((cells, index) => {
    height += drawTableRow(writer, cells, { top: top + height, columnWidths, isHeader: index === 0 });
  });
  return height;
}

const BLOCK_DRAWERS = {
  heading: drawHeading,
  text: drawParagraph,
  steps: (writer, steps, top) => drawList(writer, steps, top, (index) => `${index + 1}.`),
  bullets: (writer, bullets, top) => drawList(writer, bullets, top, () => '•'),
  warning: drawWarning,
  table: drawTable,
};

/** Draws a block, an object with one key of BLOCK_DRAWERS, and returns the `top` of the next block. */
export function drawBlock(writer, block, top) {
  const [[type, content]] = Object.entries(block);
  return top + BLOCK_DRAWERS[type](writer, content, top) + BLOCK_GAP;
}
