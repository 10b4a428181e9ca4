// Reunites what one printed line was split into: list markers, and words spread by justification or icons.
import { startsWithCode } from '../errorCodes/codeSyntax.js';
import { splitFusedCells } from './fusedCells.js';
import {
  compareByCenterY,
  getCenterY,
  getLast,
  groupIntoLevels,
  joinLines,
  overlapsHorizontally,
  uniteBoxes,
} from './geometry.js';
import {
  CODE_HEADER_PATTERN,
  isColumnHeaderText,
  LIST_ITEM_PATTERN,
  LONE_BULLET_PATTERN,
  LONE_STEP_NUMBER_PATTERN,
  SECTION_NUMBER_PATTERN,
  WORD_PATTERN,
} from './vocabulary.js';

// Distances are in font sizes.
const MAX_MARKER_GAP = 3.5;
const MAX_WORD_GAP = 0.35;
const MAX_STRETCHED_GAP = 6;
const MAX_NEIGHBOR_DISTANCE = 1.7;
const MAX_OVERLAP = 0.5;
const EDGE_TOLERANCE = 0.25;
const MAX_STEP_INDENT = 1;

const COLUMN_SEARCH_LEVEL_COUNT = 8;
const MAX_MARKER_LENGTH = 9;
const MARKER_SEARCH_LINE_COUNT = 12;
const BARE_NUMBER_PATTERN = /^[1-9]\d?$/;
const BARE_STEP_PATTERN = /^([1-9]\d?) (?=[A-ZÀ-Þ][a-zà-ÿ ’'])/;
const CLOSING_PUNCTUATION_PATTERN = /^[.,)”](?: |$)/;
const MID_SENTENCE_PATTERN = /^[a-zà-ÿ]{2}/;
const FIGURE_REFERENCE_PATTERN = /^\(\d+\) [a-zà-ÿ]/;
const SECTION_LETTER_PATTERN = /^[A-H]\.$/;
const ICON_PATTERN = /\s*[\ue000-\uf8ff]+\s*/g;

/** A number with no dot is a step only in a sequence, and not below the header of a code column. */
function isBareStep(line, lines, pattern) {
  const number = parseInt(line.text, 10);
  const hasNeighbor = lines.some(
    (other) =>
      Math.abs(other.left - line.left) <= MAX_STEP_INDENT * line.size &&
      pattern.test(other.text) &&
      parseInt(other.text, 10) === number + Math.sign(other.top - line.top) &&
      other !== line,
  );
  const isBelowCodeHeader = (other) =>
    other.top < line.top &&
    overlapsHorizontally(other, line) &&
    isColumnHeaderText(other.text) &&
    CODE_HEADER_PATTERN.test(other.text);
  return hasNeighbor && !lines.some(isBelowCodeHeader);
}

function readLoneMarker(line, lines) {
  if (line.text.length > MAX_MARKER_LENGTH) return null;
  if (LONE_BULLET_PATTERN.test(line.text)) return '•';
  const isSectionNumber =
    SECTION_LETTER_PATTERN.test(line.text) || SECTION_NUMBER_PATTERN.exec(line.text)?.[0] === line.text;
  if (isSectionNumber || LONE_STEP_NUMBER_PATTERN.test(line.text)) {
    return line.text;
  }
  return BARE_NUMBER_PATTERN.test(line.text) && isBareStep(line, lines, BARE_NUMBER_PATTERN)
    ? `${line.text}.`
    : null;
}

function findMarkedLineIndex(lines, markerIndex) {
  const marker = lines[markerIndex];
  const endIndex = Math.min(lines.length, markerIndex + MARKER_SEARCH_LINE_COUNT);
  for (let index = Math.max(0, markerIndex - MARKER_SEARCH_LINE_COUNT); index < endIndex; index += 1) {
    const line = lines[index];
    const gap = (line.left - marker.right) / line.size;
    const isBeside =
      getCenterY(line) > marker.top - EDGE_TOLERANCE * line.size && line.top < getCenterY(marker);
    if (isBeside && line.left > marker.left && gap <= MAX_MARKER_GAP && WORD_PATTERN.test(line.text))
      return index;
  }
  return -1;
}

function attachLoneMarkers(lines) {
  const markedLines = [...lines];
  const attachedIndexes = new Set();
  lines.forEach((line, markerIndex) => {
    const marker = readLoneMarker(line, lines);
    const index = marker === null ? -1 : findMarkedLineIndex(lines, markerIndex);
    if (index === -1) return;
    const { text, box } = markedLines[index];
    markedLines[index] = {
      ...markedLines[index],
      text: `${marker} ${text}`,
      left: line.left,
      box: uniteBoxes([line.box, box]),
    };
    attachedIndexes.add(markerIndex);
  });
  return markedLines.filter(({ text }, index) => !attachedIndexes.has(index) && text !== '•');
}

/** A gap is within a line if the text above or below runs across it, and no column starts after it. */
function isGapWithinLine(first, second, nearbyLines) {
  const size = Math.min(first.size, second.size);
  const gap = (second.left - first.right) / size;
  if (gap < -MAX_OVERLAP || gap > MAX_STRETCHED_GAP || LIST_ITEM_PATTERN.test(second.text)) return false;
  const alignedLines = nearbyLines.filter(
    (line) => line !== second && Math.abs(line.left - second.left) <= EDGE_TOLERANCE * size,
  );
  if (CLOSING_PUNCTUATION_PATTERN.test(second.text)) return true;
  if (alignedLines.length > 1) return false;
  const surroundsIcon =
    alignedLines.length === 0 && second.order === first.order + 1 && MID_SENTENCE_PATTERN.test(second.text);
  if (gap <= MAX_WORD_GAP || surroundsIcon) return true;
  if (isColumnHeaderText(second.text) && isColumnHeaderText(first.text)) return false;
  return nearbyLines.some(
    (line) =>
      line.left < first.right &&
      line.right > second.left &&
      Math.abs(getCenterY(line) - getCenterY(second)) <= MAX_NEIGHBOR_DISTANCE * size,
  );
}

function joinStretchedLines(lines) {
  const levels = groupIntoLevels(lines);
  return levels.flatMap((level, index) => {
    if (level.length === 1) return level;
    const nearbyLines = levels
      .slice(Math.max(0, index - COLUMN_SEARCH_LEVEL_COUNT), index + COLUMN_SEARCH_LEVEL_COUNT + 1)
      .flat();
    const joinedLines = [level[0]];
    for (const line of level.slice(1)) {
      const previous = getLast(joinedLines);
      // Some PDFs draw a line again, whole or in part, above a watermark.
      if (line.right <= previous.right + EDGE_TOLERANCE * line.size && previous.text.includes(line.text))
        continue;
      if (isGapWithinLine(previous, line, nearbyLines)) joinedLines.push(joinLines(joinedLines.pop(), line));
      else joinedLines.push(line);
    }
    return joinedLines;
  });
}

function separateMarker(line, lines) {
  let match = FIGURE_REFERENCE_PATTERN.test(line.text) ? null : LIST_ITEM_PATTERN.exec(line.text);
  let marker = match && (match[1] ?? '•');
  if (
    !match &&
    BARE_STEP_PATTERN.test(line.text) &&
    !startsWithCode(line.text) &&
    isBareStep(line, lines, BARE_STEP_PATTERN)
  ) {
    match = BARE_STEP_PATTERN.exec(line.text);
    marker = `${match[1]}.`;
  }
  const text = line.text
    .slice(match ? match[0].length : 0)
    .replace(ICON_PATTERN, ' ')
    .trim();
  return text === line.text ? line : { ...line, text, marker };
}

/** Returns whole lines from top to bottom, each with its list marker in `marker` and not in `text`. */
export function assembleLines(fragments) {
  const lines = splitFusedCells(joinStretchedLines(attachLoneMarkers(fragments)));
  return lines
    .map((line) => separateMarker(line, lines))
    .filter((line) => line.text !== '')
    .sort(compareByCenterY);
}
