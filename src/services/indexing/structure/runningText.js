// Finds what is printed on page after page: running headers and footers, page numbers, tabs and watermarks.
import { classifyCode } from '../errorCodes/codeSyntax.js';
import { getLast, isOnSameLevel, overlapsHorizontally } from './geometry.js';
import { isLabelLine } from './paragraphs.js';
import {
  isColumnHeaderText,
  LONE_BULLET_PATTERN,
  LONE_STEP_NUMBER_PATTERN,
  SENTENCE_END_PATTERN,
} from './vocabulary.js';

// Positions are in page fractions.
const MARGIN_SIZE = 0.115;
const POSITION_STEP = 0.012;
const MIN_SIDEWAYS_LINE_HEIGHT = 0.03;

const MIN_MARGIN_REPEAT_COUNT = 3;
const MIN_BODY_REPEAT_COUNT = 5;
const MIN_BODY_REPEAT_SHARE = 0.4;
const MIN_TITLE_SIZE_RATIO = 1.25;
const MAX_BODY_LEADING = 1.5;
const MIN_PAGE_NUMBER_GAP = 0.6;
const TITLE_LOOKBACK_PAGE_COUNT = 2;
const NUMBER_PATTERN = /\b\d+\b/g;
const BARE_NUMBER_PATTERN = /^\d{1,3}$/;
const PAGE_NUMBER_PATTERN =
  /^(?:[-–] ?|(?:page|seite|p\.|EN|GB|DE|FR)[ -]*)?\d{1,3}(?: ?[-–]| ?(?:\/|of|von|sur) ?\d{1,3})?$/i;

function isInMargin({ box }) {
  const isTall = box.height > box.width && box.height > MIN_SIDEWAYS_LINE_HEIGHT;
  const center = isTall ? box.x + box.width / 2 : box.y + box.height / 2;
  return center < MARGIN_SIZE || center > 1 - MARGIN_SIZE;
}

/** Numbers in a margin are masked. A page number is keyed by its distance from pageIndex, which is constant. */
function computeRepeatText(line, pageIndex) {
  if (!isInMargin(line)) return line.text;
  if (BARE_NUMBER_PATTERN.test(line.text)) return `#${Number(line.text) - pageIndex}`;
  return line.text.replace(NUMBER_PATTERN, '#');
}

function computePositionKey(line, pageIndex, offset = 0) {
  return `${Math.round(line.box.y / POSITION_STEP) + offset}|${computeRepeatText(line, pageIndex)}`;
}

function countPagesByKey(pageLines) {
  const pageCounts = new Map();
  for (const [pageIndex, lines] of pageLines.entries()) {
    for (const key of new Set(lines.map((line) => computePositionKey(line, pageIndex)))) {
      pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1);
    }
  }
  return pageCounts;
}

/** Table headers, codes and warning labels may well stand at the same position on several pages. */
function canBeRunningText(line, lines) {
  if (isLabelLine(line) || LONE_BULLET_PATTERN.test(line.text) || LONE_STEP_NUMBER_PATTERN.test(line.text))
    return false;
  const levelLines = lines.filter((other) => isOnSameLevel(line, other));
  if (levelLines.filter((other) => isColumnHeaderText(other.text)).length > 1) return false;
  return classifyCode(line.text) !== 'mixed';
}

/** Pages may happen to start or end with the same sentence. Unlike a header, it touches other text. */
function isSentenceInBody(line, lines) {
  const touchesLine = (other) =>
    other !== line &&
    other.size === line.size &&
    overlapsHorizontally(other, line) &&
    Math.abs(other.top - line.top) <= MAX_BODY_LEADING * line.size;
  return SENTENCE_END_PATTERN.test(line.text) && lines.some(touchesLine);
}

/** Removes a number that stands alone above or below all other text. */
export function removePageNumbers(lines) {
  const textLines = lines.filter((line) => !PAGE_NUMBER_PATTERN.test(line.text));
  if (textLines.length === 0 || textLines.length === lines.length) return lines;
  return lines.filter((line) => {
    const minGap = MIN_PAGE_NUMBER_GAP * line.size;
    const isOutside =
      line.bottom + minGap < textLines[0].top || line.top - minGap > getLast(textLines).bottom;
    return !(isOutside && PAGE_NUMBER_PATTERN.test(line.text));
  });
}

/**
 * Returns a function that splits pageLines[pageIndex] into { lines, runningText }.
 * A repeated chapter title stays on the first page of its chapter.
 */
export function createRunningTextFilter(pageLines) {
  const pageCounts = countPagesByKey(pageLines);
  const minBodyRepeatCount = Math.max(MIN_BODY_REPEAT_COUNT, MIN_BODY_REPEAT_SHARE * pageLines.length);

  function isRepeated(line, pageIndex) {
    if (!isInMargin(line)) return pageCounts.get(computePositionKey(line, pageIndex)) >= minBodyRepeatCount;
    const counts = [-1, 0, 1].map(
      (offset) => pageCounts.get(computePositionKey(line, pageIndex, offset)) ?? 0,
    );
    return counts[1] + Math.max(counts[0], counts[2]) >= MIN_MARGIN_REPEAT_COUNT;
  }

  function opensChapter(line, pageIndex, bodySize) {
    const earlierLines = pageLines
      .slice(Math.max(0, pageIndex - TITLE_LOOKBACK_PAGE_COUNT), pageIndex)
      .flat();
    const isSameTitle = (other) => other.text === line.text && other.size >= MIN_TITLE_SIZE_RATIO * bodySize;
    return line.size >= MIN_TITLE_SIZE_RATIO * bodySize && !earlierLines.some(isSameTitle);
  }

  return (pageIndex, bodySize) => {
    const lines = pageLines[pageIndex];
    const runningLines = lines.filter(
      (line) =>
        isRepeated(line, pageIndex) &&
        canBeRunningText(line, lines) &&
        !isSentenceInBody(line, lines) &&
        !opensChapter(line, pageIndex, bodySize),
    );
    return {
      lines: removePageNumbers(lines.filter((line) => !runningLines.includes(line))),
      runningText: runningLines.map((line) => line.text).join(' '),
    };
  };
}
