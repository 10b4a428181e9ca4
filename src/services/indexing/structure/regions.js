// Divides a page into regions in reading order: { lines } for one column of text, or { rows } for a table.
import { isCodeLine } from '../errorCodes/codeSyntax.js';
import {
  compareByCenterY,
  getCenterY,
  getLast,
  groupIntoLevels,
  isOnSameLevel,
  measureBounds,
} from './geometry.js';
import { findGutterRun, splitAtCrossedGutters, splitAtGutters } from './gutters.js';
import { areTwinTextColumns, groupColumns } from './tableColumns.js';
import { splitIntoRows } from './tableRows.js';

import { LOWER_CASE_START_PATTERN, SECTION_NUMBER_PATTERN, WORD_PATTERN } from './vocabulary.js';

const MIN_TITLE_SIZE_RATIO = 1.18;
const MIN_TITLE_LENGTH = 6;
const MIN_SECTION_COLUMN_LINE_COUNT = 2;
const MAX_JUSTIFIED_LEVEL_COUNT = 6;
// Distances are in font sizes.
const MAX_WRAP_DISTANCE = 1.3;
const MAX_BESIDE_DISTANCE = 0.6;
const MIN_SECTION_GAP = 1;

/** A header that is centred above its column can leave a gutter of its own; this joins the two again. */
function mergeHeaderColumns(columns) {
  const mergedColumns = [];
  for (const lines of columns) {
    const previous = getLast(mergedColumns);
    const [header, body] = previous && previous.length < lines.length ? [previous, lines] : [lines, previous];
    const isHeaderOnly =
      previous &&
      header.length === 1 &&
      body.length > 1 &&
      header[0].bottom <= body[0].top &&
      columns.some((other) => other !== header && other.some((line) => isOnSameLevel(line, header[0])));
    if (isHeaderOnly) mergedColumns.push([...mergedColumns.pop(), ...lines].sort(compareByCenterY));
    else mergedColumns.push(lines);
  }
  return mergedColumns;
}

export function isTitleLine(line, style) {
  if (line.text.length < MIN_TITLE_LENGTH || isCodeLine(line.text)) return false;
  const isLarge = line.size >= MIN_TITLE_SIZE_RATIO * style.bodySize && WORD_PATTERN.test(line.text);
  return isLarge || SECTION_NUMBER_PATTERN.test(line.text);
}

/** A large line that has text beside it, or that wraps, is a cell and not a title. */
function standsAlone(title, lines) {
  return lines.every((line) => {
    const distance = Math.abs(getCenterY(line) - getCenterY(title)) / title.size;
    return line === title || distance > (line.size === title.size ? MAX_WRAP_DISTANCE : MAX_BESIDE_DISTANCE);
  });
}

function splitTable(columns, style) {
  const lines = columns.flat().sort(compareByCenterY);

  const title = lines.find((line) => isTitleLine(line, style) && standsAlone(line, lines));
  if (title) {
    const index = lines.indexOf(title);
    return [
      ...splitIntoRegions(lines.slice(0, index), style),
      { lines: [title] },
      ...splitIntoRegions(lines.slice(index + 1), style),
    ];
  }
  const allColumns = columns.flatMap((columnLines) => splitAtCrossedGutters(columnLines, style.bodySize));
  return [{ rows: splitIntoRows(allColumns, style), columnBounds: allColumns.map(measureBounds) }];
}

/** The word gaps of justified text can line up over a few lines. Its words are still drawn from left to right. */
function isReadAcross(lines) {
  const levels = groupIntoLevels(lines);
  const isInOrder = (level) =>
    level.every((line, index) => index === 0 || line.order > level[index - 1].order);
  const isConsecutive = (level, index) => index === 0 || level[0].order > getLast(levels[index - 1]).order;
  return (
    levels.length === 1 ||
    (levels.length <= MAX_JUSTIFIED_LEVEL_COUNT && levels.every(isInOrder) && levels.every(isConsecutive))
  );
}

/** Icons that are missing from the text leave gaps, which can line up in consecutive steps. */
function isMidSentenceGap([firstColumn, ...otherColumns]) {
  return (
    firstColumn.some(({ marker }) => marker !== null) &&
    otherColumns.flat().every(({ text }) => LOWER_CASE_START_PATTERN.test(text))
  );
}

function isSectionHeading(line, style) {
  const isEmphasized = line.text.length >= MIN_TITLE_LENGTH && !style.bodyFonts.includes(line.font);
  return isEmphasized || isTitleLine(line, style);
}

/**
 * Sections with the same columns can follow each other down a page, each below a heading in its first column.
 * Such a heading has a gap across the page above it, and is drawn after all the columns above.
 * Returns its index, or -1.
 */
function findStackedSectionStart(lines, secondColumnLeft, style) {
  if (style.isRecognized) return -1;
  const isInLaterColumn = (line) => line.left >= secondColumnLeft;
  const hasLaterColumn = (part) => part.filter(isInLaterColumn).length >= MIN_SECTION_COLUMN_LINE_COUNT;
  return lines.findIndex((heading, index) => {
    if (isInLaterColumn(heading) || !isSectionHeading(heading, style)) return false;
    const [linesAbove, sectionLines] = [lines.slice(0, index), lines.slice(index)];
    const isLastLine = sectionLines.length === 1;
    return (
      hasLaterColumn(linesAbove) &&
      heading.top - getLast(linesAbove).bottom >= MIN_SECTION_GAP * style.bodySize &&
      (isLastLine || (hasLaterColumn(sectionLines) && !isOnSameLevel(heading, sectionLines[1]))) &&
      Math.max(...linesAbove.map(({ order }) => order)) < Math.min(...sectionLines.map(({ order }) => order))
    );
  });
}

function splitColumns(lines, style) {
  const columns = mergeHeaderColumns(splitAtGutters(lines, style.bodySize));
  if (columns.length === 1 || (isMidSentenceGap(columns) && isReadAcross(lines))) return [{ lines }];
  const groups = groupColumns(columns, style);
  const isTable = groups.length === 1;
  if (isTable && !areTwinTextColumns(columns, style)) return splitTable(groups[0], style);
  if (groups.length === columns.length && isReadAcross(lines)) return [{ lines }];
  // The paragraphs of stacked sections line up as the rows of a table do.
  const secondColumn = isTable ? columns[1] : groups[1][0];
  const sectionStart = findStackedSectionStart(lines, measureBounds(secondColumn).left, style);
  if (sectionStart !== -1) {
    const sections = [lines.slice(0, sectionStart), lines.slice(sectionStart)];
    return sections.flatMap((sectionLines) => splitIntoRegions(sectionLines, style));
  }
  if (isTable) return splitTable(groups[0], style);
  return groups.flatMap((group) => splitIntoRegions(group.flat().sort(compareByCenterY), style));
}

/** A short line above or below a table hides its first gutter but not the others. This leaves that line out. */
function narrowRun(lines, run, size) {
  const [firstColumn, ...otherColumns] = splitAtGutters(lines.slice(run.start, run.end), size);
  const innerRun = findGutterRun(firstColumn, size);
  if (!innerRun) return run;
  const above = firstColumn[innerRun.start - 1];
  const below = firstColumn[innerRun.end];
  const start = above ? lines.indexOf(above) + 1 : run.start;
  const end = below ? lines.indexOf(below) : run.end;
  const { top, bottom } = measureBounds(otherColumns.flat());
  return (!above || getCenterY(above) < top) && (!below || getCenterY(below) > bottom) ? { start, end } : run;
}

/** Splits `lines`, sorted from top to bottom, at the main gutter, and then each part in the same way. */
export function splitIntoRegions(lines, style) {
  if (lines.length === 0) return [];
  const gutterRun = findGutterRun(lines, style.bodySize);
  if (!gutterRun) return [{ lines }];
  const run = narrowRun(lines, gutterRun, style.bodySize);
  return [
    ...splitIntoRegions(lines.slice(0, run.start), style),
    ...splitColumns(lines.slice(run.start, run.end), style),
    ...splitIntoRegions(lines.slice(run.end), style),
  ];
}
