// Divides a table into rows. Rules are not in the text layer, so every gap between two levels is a candidate:
// dynamic programming picks the cuts that fall in wide gaps, split no sentence and leave cells aligned.
import { isCodeLine } from '../errorCodes/codeSyntax.js';
import { compareByCenterY, computeQuantile, getCenterY, getLast, splitIntoGroups } from './geometry.js';
import { resolveMergedCells } from './mergedCells.js';
import { areSeparateValues, continuesSentence, measureExtraGap } from './paragraphs.js';
import { listCodeLines } from './tableColumns.js';
import { isColumnHeaderText, LOWER_CASE_START_PATTERN, SENTENCE_END_PATTERN } from './vocabulary.js';

// Distances are in font sizes.
const LEVEL_TOLERANCE = 0.3;
const ALIGNMENT_TOLERANCE = 0.25;
const MAX_MISALIGNMENT = 1.2;
const MIN_PADDING = 0.15;
const MAX_COUNTED_GAP = 0.8;
const MIN_KEY_GAP = 0.4;
const MIN_WIDE_KEY_GAP = 1.8;
const MAX_WRAP_GAP = 0.5;

const MAX_ROW_LEVEL_COUNT = 60;
const MIN_PADDED_SHARE = 0.25;
const MIN_DRAWN_ROW_COUNT = 2;
const SCORES = {
  gap: 1.5,
  keyGap: 2,
  wideKeyGap: 5,
  drawnRowStart: 3,
  drawnAcross: -1,
  newKey: 0.8,
  headerEnd: 5,
  newValue: 2.5,
  unpaddedCut: -1.6,
  splitKeySentence: -4,
  splitSentence: -2,
  misalignedKey: -5,
  misalignedCell: -1,
  missingKey: -9,
  missingLeadingKey: -2,
  keyAlone: -1,
};

/** The key column has one cell in every row: the codes if there are any, and otherwise the first full column. */
function findKeyColumnIndex(columns) {
  const codeIndex = columns.findIndex((lines) => lines.length > 1 && listCodeLines(lines).length > 0);
  return codeIndex !== -1
    ? codeIndex
    : Math.max(
        0,
        columns.findIndex((lines) => lines.filter(({ text }) => !isColumnHeaderText(text)).length > 1),
      );
}

function createLevels(columns, size) {
  const entries = columns
    .flatMap((lines, columnIndex) => lines.map((line) => ({ line, columnIndex })))
    .sort((first, second) => compareByCenterY(first.line, second.line));
  return splitIntoGroups(
    entries,
    ({ line }, [first]) => getCenterY(line) - getCenterY(first.line) > LEVEL_TOLERANCE * size,
  );
}

function scoreKeyBreak(above, below, style) {
  // A display font in a key is often smaller than the body text, yet keeps its line spacing.
  const pitch = (getCenterY(below) - getCenterY(above)) / Math.max(above.size, style.bodySize);
  const extraGap = pitch - style.leading;
  if (extraGap > MIN_WIDE_KEY_GAP) return SCORES.wideKeyGap;
  if (extraGap > MAX_WRAP_GAP) return SCORES.keyGap;
  if (continuesSentence(above, below)) return SCORES.splitKeySentence;
  if (extraGap > MIN_KEY_GAP) return SCORES.keyGap;
  const isNewKey = isCodeLine(below.text) || below.marker !== null || SENTENCE_END_PATTERN.test(above.text);
  return isNewKey ? SCORES.newKey : SCORES.newKey / 2;
}

/** A cell that opens with an icon also starts in lower case, but unlike a header it ends a sentence. */
function isWrappedHeader({ text }) {
  return LOWER_CASE_START_PATTERN.test(text) && !isCodeLine(text) && !text.endsWith('.');
}

/** Favours a cut below the column headers, which may stand on slightly different levels. */
function scoreHeaderEnds(levels) {
  const countHeaders = (level = []) =>
    level.filter(({ line }) => line.marker === null && isColumnHeaderText(line.text)).length;
  return levels.map((level, index) => {
    const above = levels[index - 1];
    const followsHeaders =
      above && countHeaders(above) === above.length && above.length + countHeaders(levels[index - 2]) > 1;
    const continuesHeaders =
      countHeaders(level) === level.length || level.some(({ line }) => isWrappedHeader(line));
    return followsHeaders && !continuesHeaders ? SCORES.headerEnd : 0;
  });
}

function scoreCellBreak(above, below, style) {
  const isWrap = measureExtraGap(above, below, style) <= MAX_WRAP_GAP && continuesSentence(above, below);
  return isWrap ? SCORES.splitSentence : 0;
}

/**
 * Where a PDF draws cell after cell, a row starts when the drawing returns to an earlier column and all that
 * is above has been drawn. Returns a score for each level, or zeros if the table is drawn in another order.
 */
function scoreDrawingOrder(levels, keyIndex, style) {
  const scores = levels.map(() => 0);
  if (style.isRecognized) return scores;
  const entries = levels
    .flatMap((level, levelIndex) =>
      level.map(({ line, columnIndex }) => ({ order: line.order, columnIndex, levelIndex })),
    )
    .sort((first, second) => first.order - second.order);
  let drawnLevelCount = 0;
  let isDrawnByCell = false;
  const rowStarts = [];
  entries.forEach((entry, index) => {
    const previous = entries[index - 1];
    if (previous && entry.columnIndex > previous.columnIndex && entry.levelIndex < previous.levelIndex)
      isDrawnByCell = true;
    const returnsLeft = previous && entry.columnIndex < previous.columnIndex && entry.columnIndex <= keyIndex;
    if (returnsLeft && entries.slice(index).every(({ levelIndex }) => levelIndex >= drawnLevelCount)) {
      rowStarts.push(drawnLevelCount);
    }
    drawnLevelCount = Math.max(drawnLevelCount, entry.levelIndex + 1);
  });
  if (!isDrawnByCell || rowStarts.length < MIN_DRAWN_ROW_COUNT) return scores;
  return scores.map((_, index) => (rowStarts.includes(index) ? SCORES.drawnRowStart : SCORES.drawnAcross));
}

/** Returns, for each level, what the text of the columns says about starting a row there. */
function scoreTextBreaks(levels, keyIndex, style) {
  const scores = levels.map(() => 0);
  const valueScores = levels.map(() => 0);
  const lastEntries = [];
  levels.forEach((level, levelIndex) => {
    for (const { line, columnIndex } of level) {
      const last = lastEntries[columnIndex];
      lastEntries[columnIndex] = { line, levelIndex };
      if (!last || last.levelIndex === levelIndex) continue;
      const isKey = columnIndex === keyIndex;
      const score = (isKey ? scoreKeyBreak : scoreCellBreak)(last.line, line, style);

      const startsValue = !isKey && score === 0 && areSeparateValues(last.line, line);
      for (let cut = last.levelIndex + 1; cut <= levelIndex; cut += 1) {
        scores[cut] += score;
        // Counted once, or a table with many value columns would be cut inside its keys.
        if (startsValue) valueScores[cut] = SCORES.newValue;
      }
    }
  });
  return scores.map((score, index) => score + valueScores[index]);
}

/** Wide gaps favour a cut. In a table whose rows are padded, a gap with no padding is inside a row. */
function scoreGaps(levels, keyIndex, style) {
  const gaps = levels.map((level, index) =>
    index === 0 ? 0 : measureExtraGap(getLast(levels[index - 1]).line, level[0].line, style),
  );
  const keyCount = levels.filter((level) => level.some(({ columnIndex }) => columnIndex === keyIndex)).length;
  const paddings = gaps.filter((gap) => gap > MIN_PADDING);
  const isPadded = paddings.length > 1 && paddings.length >= MIN_PADDED_SHARE * keyCount;
  const minPadding = isPadded ? Math.min(MIN_PADDING, computeQuantile(paddings, 0.5) / 2) : -Infinity;
  return gaps.map((gap) => {
    const countedGap = Math.max(-MAX_COUNTED_GAP, Math.min(gap, MAX_COUNTED_GAP));
    return SCORES.gap * countedGap + (gap < minPadding ? SCORES.unpaddedCut : 0);
  });
}

function scoreCuts(levels, keyIndex, style) {
  return [scoreDrawingOrder, scoreHeaderEnds, scoreTextBreaks, scoreGaps]
    .map((scoreLevels) => scoreLevels(levels, keyIndex, style))
    .reduce((sums, scores) => sums.map((sum, index) => sum + scores[index]));
}

const measureTopOffset = (cell, row) => cell.top - row.top;
const measureCenterOffset = (cell, row) => Math.abs(getCenterY(cell) - getCenterY(row));

function computeMisalignment(offset, size) {
  return Math.min(MAX_MISALIGNMENT, Math.max(0, offset / size - ALIGNMENT_TOLERANCE));
}

function scoreRow(cells, row, { keyIndex, measureKeyOffset, size }) {
  if (!cells[keyIndex]) return row.isFirst ? SCORES.missingLeadingKey : SCORES.missingKey;
  let score = SCORES.misalignedKey * computeMisalignment(measureKeyOffset(cells[keyIndex], row), size);
  let otherCellCount = 0;
  cells.forEach((cell, columnIndex) => {
    if (columnIndex === keyIndex) return;
    otherCellCount += 1;
    const offset = Math.min(measureTopOffset(cell, row), measureCenterOffset(cell, row));
    score += SCORES.misalignedCell * computeMisalignment(offset, size);
  });
  return otherCellCount === 0 ? SCORES.keyAlone : score;
}

/** Returns the best division of `levels`, as { score, starts }. */
function chooseRowStarts(levels, cutScores, rowOptions) {
  const best = [{ score: 0, start: 0 }];
  for (let start = 0; start < levels.length; start += 1) {
    const cells = [];
    const row = { top: levels[start][0].line.top, bottom: -Infinity, isFirst: start === 0 };
    const startScore = best[start].score + (start === 0 ? 0 : cutScores[start]);
    for (let end = start + 1; end <= Math.min(levels.length, start + MAX_ROW_LEVEL_COUNT); end += 1) {
      for (const { line, columnIndex } of levels[end - 1]) {
        cells[columnIndex] ??= { top: line.top, bottom: line.bottom };
        cells[columnIndex].bottom = line.bottom;
        row.bottom = Math.max(row.bottom, line.bottom);
      }
      const score = startScore + scoreRow(cells, row, rowOptions);
      if (!best[end] || score > best[end].score) best[end] = { score, start };
    }
  }
  const starts = [];
  for (let end = levels.length; end > 0; end = best[end].start) starts.unshift(best[end].start);
  return { score: getLast(best).score, starts };
}

/** A table aligns all its keys in one way, so both ways are tried and the better one is kept. */
function findRowStarts(levels, keyIndex, style) {
  const cutScores = scoreCuts(levels, keyIndex, style);
  const [topAligned, centered] = [measureTopOffset, measureCenterOffset].map((measureKeyOffset) =>
    chooseRowStarts(levels, cutScores, { keyIndex, measureKeyOffset, size: style.bodySize }),
  );
  return centered.score > topAligned.score ? centered.starts : topAligned.starts;
}

/** Returns the rows of a table, each as one array of lines for every column. */
export function splitIntoRows(columns, style) {
  const keyIndex = findKeyColumnIndex(columns);
  const levels = createLevels(columns, style.bodySize);
  const starts = findRowStarts(levels, keyIndex, style);
  const rows = starts.map((start, rowIndex) => {
    const cells = columns.map(() => []);
    for (const { line, columnIndex } of levels.slice(start, starts[rowIndex + 1]).flat())
      cells[columnIndex].push(line);
    return cells;
  });
  return resolveMergedCells(rows, keyIndex, style);
}
