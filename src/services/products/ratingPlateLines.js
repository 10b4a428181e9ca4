import { rotateBox } from '../indexing/reading/boxes.js';

const MAX_LINE_HEIGHTS_BELOW = 1.5;

function getCenterY(line) {
  return line.y + line.height / 2;
}

/** Only a line of several words shows its skew. */
function estimateSlope(lines) {
  const measuredLines = lines.filter((line) => line.text.includes(' '));
  const totalWidth = measuredLines.reduce((sum, line) => sum + line.width, 0);
  const totalSkew = measuredLines.reduce((sum, line) => sum + (line.skew ?? 0), 0);
  return totalWidth > 0 ? totalSkew / totalWidth : 0;
}

/** Returns the lines as they would lie in an upright, level photo. */
export function levelLines({ lines, rotation = 0 }) {
  const uprightLines = lines.map((line) => ({ ...line, ...rotateBox(line, rotation) }));
  const slope = estimateSlope(uprightLines);
  return uprightLines.map((line) => ({ ...line, y: line.y - slope * (line.x + line.width / 2) }));
}

export function findLineBeside(line, lines) {
  const isOnSameRow = (other) =>
    Math.abs(getCenterY(other) - getCenterY(line)) <= Math.max(line.height, other.height) / 2;
  return lines
    .filter((other) => other.x > line.x && isOnSameRow(other))
    .sort((first, second) => first.x - second.x)[0];
}

export function findLineBelow(line, lines) {
  const bottom = line.y + line.height;
  return lines
    .filter((other) => getCenterY(other) > bottom && other.y - bottom <= MAX_LINE_HEIGHTS_BELOW * line.height)
    .filter((other) => other.x < line.x + line.width && line.x < other.x + other.width)
    .sort((first, second) => first.y - second.y)[0];
}
