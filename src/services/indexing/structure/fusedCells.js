// Where cells nearly touch, pdf.js and OCR deliver two of them as one line. The rows around show where to split.
import { getCenterY } from './geometry.js';
import { LIST_ITEM_PATTERN } from './vocabulary.js';

// Distances are in font sizes.
const EDGE_TOLERANCE = 0.5;
const MAX_ESTIMATE_ERROR = 1.3;
const MAX_ROW_DISTANCE = 9;
const SPLIT_GAP = 0.5;

const MIN_CELL_COUNT = 3;
const MAX_CROSSING_SHARE = 0.5;
const CELL_START_PATTERN = / [|[]?(?=[•+*–-] ?[A-ZÀ-Þ]|[A-ZÀ-Þ0-9])| [|[]/g;
const NARROW_CHARACTER_PATTERN = /[ijlftrI .,:;'’|()-]/g;
const NARROW_WIDTH_SAVING = 0.45;

function estimateWidth(text) {
  return text.length - NARROW_WIDTH_SAVING * (text.match(NARROW_CHARACTER_PATTERN)?.length ?? 0);
}

/** Returns the lines that have another line to their left on the same level. `lines` go level by level. */
function listInnerCells(lines) {
  return lines.filter(
    (line, index) =>
      index > 0 && lines[index - 1].right < line.left && line.top < getCenterY(lines[index - 1]),
  );
}

function isColumnEdge(edge, line, lines) {
  const tolerance = EDGE_TOLERANCE * line.size;
  const nearbyLines = lines.filter((other) => Math.abs(other.top - line.top) <= MAX_ROW_DISTANCE * line.size);
  const cells = nearbyLines.filter((other) => Math.abs(other.left - edge) <= tolerance);
  if (cells.length < MIN_CELL_COUNT || cells[0].top > line.top) return false;
  const crossingLines = nearbyLines.filter(
    (other) => other.top > cells[0].top && other.left < edge - tolerance && other.right > edge,
  );
  return (
    cells.some((cell) => cell.top > line.top) && crossingLines.length <= MAX_CROSSING_SHARE * cells.length
  );
}

function findCellStart(line, edge) {
  const scale = (line.right - line.left) / estimateWidth(line.text);
  const measureError = (match) =>
    Math.abs(line.left + scale * estimateWidth(line.text.slice(0, match.index + 1)) - edge);
  const [closest] = [...line.text.matchAll(CELL_START_PATTERN)].sort(
    (first, second) => measureError(first) - measureError(second),
  );
  return closest && measureError(closest) <= MAX_ESTIMATE_ERROR * line.size ? closest : null;
}

function splitLine(line, innerCells, lines) {
  const edgeCell = innerCells.find(
    (cell) =>
      cell.left > line.left + line.size &&
      cell.left < line.right - line.size &&
      cell.top < line.top &&
      line.top - cell.top <= MAX_ROW_DISTANCE * line.size,
  );
  const start = edgeCell && isColumnEdge(edgeCell.left, line, lines) && findCellStart(line, edgeCell.left);
  if (!start || LIST_ITEM_PATTERN.exec(line.text)?.[0].length >= start.index) return [line];
  const rightPart = { ...line, text: line.text.slice(start.index + start[0].length), left: edgeCell.left };
  return [
    { ...line, text: line.text.slice(0, start.index), right: edgeCell.left - SPLIT_GAP * line.size },
    ...splitLine(rightPart, innerCells, lines),
  ];
}

export function splitFusedCells(lines) {
  const innerCells = listInnerCells(lines);
  return innerCells.length === 0 ? lines : lines.flatMap((line) => splitLine(line, innerCells, lines));
}
