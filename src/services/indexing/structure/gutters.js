// A gutter is a vertical strip of white space with text on both sides.
import { getCenterY, getLast, isOnSameLevel, measureBounds } from './geometry.js';

// Distances are in font sizes.
const MIN_GUTTER_WIDTH = 0.25;
const MAX_VERTICAL_OFFSET = 1;
const MIN_VERTICAL_OVERLAP = 0.25;

const MAX_CROSSING_SHARE = 0.25;
const MIN_INNER_COLUMN_LINE_COUNT = 2;

function listCandidateEdges(lines, size) {
  const minRight = lines.reduce((minimum, line) => Math.min(minimum, line.right), Infinity);
  const edges = [];
  for (const left of lines.map((line) => line.left).sort((first, second) => first - second)) {
    if (left > minRight && (edges.length === 0 || left - getLast(edges) > MIN_GUTTER_WIDTH * size))
      edges.push(left);
  }
  return edges;
}

function hasTextOnBothSides(lines, edge, size) {
  const left = measureBounds(lines.filter((line) => line.left < edge));
  const right = measureBounds(lines.filter((line) => line.left >= edge));
  return Math.min(left.bottom, right.bottom) - Math.max(left.top, right.top) > -MAX_VERTICAL_OFFSET * size;
}

function hasSideBySideLines(lines) {
  return lines.some(
    (line, index) =>
      index > 0 &&
      (line.top < lines[index - 1].bottom - MIN_VERTICAL_OVERLAP * line.size ||
        line.left > lines[index - 1].right),
  );
}

/** Returns the runs of consecutive `lines` that do not cross `edge`, as { start, end }. */
function listClearRuns(lines, edge, size) {
  const runs = [];
  let runStart = 0;
  for (let index = 0; index <= lines.length; index += 1) {
    const line = lines[index];
    if (line && !(line.left < edge && line.right > edge - MIN_GUTTER_WIDTH * size)) continue;
    let start = runStart;
    let end = index;
    // What stands beside a crossing line stays with it.
    while (line && end > start && isOnSameLevel(lines[end - 1], line)) end -= 1;
    while (runStart > 0 && start < end && isOnSameLevel(lines[start], lines[runStart - 1])) start += 1;
    if (end - start > 1) runs.push({ start, end });
    runStart = index + 1;
  }
  return runs;
}

/** Returns the run of `lines` (sorted from top to bottom) with most text on both sides of a gutter, or null. */
export function findGutterRun(lines, size) {
  if (!hasSideBySideLines(lines)) return null;
  let best = null;
  for (const edge of listCandidateEdges(lines, size)) {
    for (const { start, end } of listClearRuns(lines, edge, size)) {
      let leftCount = 0;
      for (let index = start; index < end; index += 1) leftCount += lines[index].left < edge ? 1 : 0;
      const score = leftCount * (end - start - leftCount);
      if (score > (best?.score ?? 0) && hasTextOnBothSides(lines.slice(start, end), edge, size))
        best = { start, end, score };
    }
  }
  return best;
}

/** Splits lines at every gutter that none of them crosses. Each column keeps the order of `lines`. */
export function splitAtGutters(lines, size) {
  const edges = [];
  let right = -Infinity;
  for (const line of [...lines].sort((first, second) => first.left - second.left)) {
    if (line.left - right >= MIN_GUTTER_WIDTH * size) edges.push(line.left);
    right = Math.max(right, line.right);
  }
  return edges.map((edge, index) =>
    lines.filter((line) => line.left >= edge && !(line.left >= edges[index + 1])),
  );
}

/** Splits a table column again where a gutter is crossed by only a few lines, such as merged cells. */
export function splitAtCrossedGutters(lines, size) {
  let best = null;
  for (const edge of listCandidateEdges(lines, size)) {
    const rightLines = lines.filter((line) => line.left >= edge);
    const leftLines = lines.filter((line) => line.right <= edge - MIN_GUTTER_WIDTH * size);
    const crossingCount = lines.length - rightLines.length - leftLines.length;
    if (crossingCount > MAX_CROSSING_SHARE * (leftLines.length + rightLines.length)) continue;
    const besideCount = rightLines.filter((line) =>
      leftLines.some((other) => Math.abs(getCenterY(other) - getCenterY(line)) < size),
    ).length;
    const score = besideCount - crossingCount;
    if (besideCount >= MIN_INNER_COLUMN_LINE_COUNT && score > (best?.score ?? 0)) best = { edge, score };
  }
  if (!best) return [lines];
  return [
    lines.filter((line) => line.left < best.edge),
    lines.filter((line) => line.left >= best.edge),
  ].flatMap((columnLines) => splitAtCrossedGutters(columnLines, size));
}
