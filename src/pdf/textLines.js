import { repairLineText } from './decodeGlyphs.js';

// Distances are in multiples of the font size.
const MAX_WORD_GAP = 0.9;
const MIN_CELL_GAP = 0.4;
const MIN_SPACE_GAP = 0.14;
const MAX_OVERLAP = 0.6;
const MAX_BASELINE_SHIFT = 0.45;

const MIN_COLUMN_LINE_COUNT = 3;
const LIST_MARKER_PATTERN = /^(?:[^A-Z0-9]|\(?\d{1,2}[.)]?)$/;
// Dingbat fonts without a mapping yield their bullets as these characters.
const DINGBAT_BULLET_PATTERN = /^[g-z§¨Øü\u0080-\u009f]$/;
const CAPITALIZED_WORD_PATTERN = /^[A-Z][a-z]{3}/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufefc]/;
const WHITESPACE_PATTERN = /\s+/g;

function measureGap(previous, run) {
  return (run.left - previous.right) / Math.max(previous.size, run.size);
}

function continuesLine(previous, run) {
  const gap = measureGap(previous, run);
  const baselineShift = Math.abs(run.baseline - previous.baseline) / Math.max(previous.size, run.size);
  return baselineShift <= MAX_BASELINE_SHIFT && gap <= MAX_WORD_GAP && gap >= -MAX_OVERLAP;
}

function groupRuns(runs, isContinuation) {
  const lines = [];
  for (const run of runs) {
    const line = lines[lines.length - 1];
    if (line && isContinuation(line, run)) line.push(run);
    else lines.push([run]);
  }
  return lines;
}

/** Some PDFs draw the letters of a line from the last to the first. */
function reverseBackwardRuns(runs) {
  const precedesPrevious = (group, run) => {
    const previous = group[group.length - 1];
    return run.left < previous.left && continuesLine(run, previous) && !RIGHT_TO_LEFT_PATTERN.test(run.text);
  };
  return groupRuns(runs, precedesPrevious).flatMap((group) => group.reverse());
}

/** Groups runs into lines. A narrow gap still ends a line where other lines show that a column starts. */
export function groupRunsIntoLines(runs) {
  const lines = groupRuns(reverseBackwardRuns(runs), (line, run) =>
    continuesLine(line[line.length - 1], run),
  );
  const lineCountsByLeft = new Map();
  for (const [{ left }] of lines) {
    lineCountsByLeft.set(Math.round(left), (lineCountsByLeft.get(Math.round(left)) ?? 0) + 1);
  }
  const startsCell = (line, run) =>
    measureGap(line[line.length - 1], run) >= MIN_CELL_GAP &&
    lineCountsByLeft.get(Math.round(run.left)) >= MIN_COLUMN_LINE_COUNT &&
    !(line.length === 1 && LIST_MARKER_PATTERN.test(line[0].text.trim()));
  return lines.flatMap((lineRuns) => groupRuns(lineRuns, (line, run) => !startsCell(line, run)));
}

function startsWithDingbatBullet([first, second]) {
  return (
    second !== undefined &&
    first.fontName !== second.fontName &&
    DINGBAT_BULLET_PATTERN.test(first.text.trim()) &&
    (measureGap(first, second) > MIN_SPACE_GAP || CAPITALIZED_WORD_PATTERN.test(second.text))
  );
}

export function joinRunTexts(runs) {
  let text = startsWithDingbatBullet(runs) ? '• ' : runs[0].text;
  for (let index = 1; index < runs.length; index += 1) {
    text += (measureGap(runs[index - 1], runs[index]) > MIN_SPACE_GAP ? ' ' : '') + runs[index].text;
  }
  return repairLineText(text.replace(WHITESPACE_PATTERN, ' ').trim());
}
