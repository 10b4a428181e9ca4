import { groupRunsIntoLines, joinRunTexts } from './textLines.js';
import { createTextRuns } from './textRuns.js';

const ASCENT = 0.8;
const FRACTION_PRECISION = 1e4;

function roundFraction(value) {
  return Math.round(value * FRACTION_PRECISION) / FRACTION_PRECISION;
}

function findMostFrequent(runs, getKey) {
  const characterCounts = new Map();
  let bestKey;
  for (const run of runs) {
    const key = getKey(run);
    characterCounts.set(key, (characterCounts.get(key) ?? 0) + run.text.length);
    if (characterCounts.get(key) > (characterCounts.get(bestKey) ?? 0)) bestKey = key;
  }
  return bestKey;
}

function createFractionBox(x, y, width, height, viewport) {
  return {
    x: roundFraction(x / viewport.width),
    y: roundFraction(y / viewport.height),
    width: roundFraction(width / viewport.width),
    height: roundFraction(height / viewport.height),
  };
}

/** Converts an upright rectangle in points to fractions of the displayed page. */
function createDisplayedBox({ left, top, right, bottom }, rotation, viewport) {
  const length = right - left;
  const size = bottom - top;
  if (rotation === 90) return createFractionBox(top, viewport.height - right, size, length, viewport);
  if (rotation === 180)
    return createFractionBox(viewport.width - right, viewport.height - bottom, length, size, viewport);
  if (rotation === 270) return createFractionBox(viewport.width - bottom, left, size, length, viewport);
  return createFractionBox(left, top, length, size, viewport);
}

function createLine(runs, viewport, fontIndexes) {
  const mainRun = runs.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
  const top = mainRun.baseline - ASCENT * mainRun.size;
  const rectangle = {
    left: runs[0].left,
    right: runs[runs.length - 1].right,
    top,
    bottom: top + mainRun.size,
  };
  const fontName = runs.length === 1 ? mainRun.fontName : findMostFrequent(runs, (run) => run.fontName);
  if (!fontIndexes.has(fontName)) fontIndexes.set(fontName, fontIndexes.size);
  return {
    text: joinRunTexts(runs),
    ...createDisplayedBox(rectangle, mainRun.rotation, viewport),
    font: fontIndexes.get(fontName),
  };
}

/**
 * Returns the text layer of a pdf.js page as { width, height, lines, rotation? }. A line's box is one font size
 * high, and `font` numbers its font within the page. Text that runs against the page's main direction
 * (side tabs, watermarks, printer's marks) is left out.
 */
export async function extractPageLayout(pdfjsPage) {
  const viewport = pdfjsPage.getViewport({ scale: 1 });
  const { items } = await pdfjsPage.getTextContent();
  const runs = createTextRuns(items, viewport);
  const rotation = findMostFrequent(runs, (run) => run.rotation) ?? 0;
  const fontIndexes = new Map();
  const lines = groupRunsIntoLines(runs.filter((run) => run.rotation === rotation))
    .map((lineRuns) => createLine(lineRuns, viewport, fontIndexes))
    .filter((line) => line.text !== '');
  return {
    width: Math.round(viewport.width),
    height: Math.round(viewport.height),
    lines,
    ...(rotation === 0 ? {} : { rotation }),
  };
}
