import { compareByCenterY, getLast, overlapsHorizontally, measureBounds, uniteBoxes } from './geometry.js';
import { assembleLines } from './lineFragments.js';
import { separateOverlays } from './overlays.js';
import { measurePageStyle } from './pageLines.js';
import { appendWrappedText } from './paragraphs.js';
import { isTitleLine, splitIntoRegions } from './regions.js';
import { readTable } from './tableBlocks.js';
import { readTextBlocks } from './textBlocks.js';
import { LOWER_CASE_START_PATTERN, SENTENCE_END_PATTERN } from './vocabulary.js';

// Finding columns is quadratic. A page with more lines is a drawing, and is read from top to bottom.
const MAX_ANALYZED_LINE_COUNT = 1200;
const MAX_TABLE_INTERRUPTION = 3;
const MIN_BROKEN_SENTENCE_LENGTH = 30;

/** Joins regions of text that follow each other down one column, so that no paragraph is cut between them. */
function mergeTextRegions(items) {
  const mergedItems = [];
  for (const item of items) {
    const previous = getLast(mergedItems);
    const continuesColumn =
      item.lines &&
      previous?.lines &&
      item.lines[0].top > getLast(previous.lines).top &&
      overlapsHorizontally(measureBounds(item.lines), getLast(previous.lines));
    if (continuesColumn) previous.lines.push(...item.lines);
    else mergedItems.push(item.lines ? { lines: [...item.lines].sort(compareByCenterY) } : item);
  }
  return mergedItems;
}

function isBrokenSentence(block, nextBlock) {
  return (
    (block.type === 'paragraph' || block.type === 'listItem') &&
    nextBlock.type === 'paragraph' &&
    block.text.length >= MIN_BROKEN_SENTENCE_LENGTH &&
    nextBlock.text.includes(' ') &&
    !SENTENCE_END_PATTERN.test(block.text) &&
    LOWER_CASE_START_PATTERN.test(nextBlock.text)
  );
}

function appendColumnBlocks(blocks, columnBlocks, compounds) {
  const previous = getLast(blocks);
  if (previous && isBrokenSentence(previous, columnBlocks[0])) {
    const { text, box } = columnBlocks.shift();
    previous.text = appendWrappedText(previous.text, text, compounds);
    previous.box = uniteBoxes([previous.box, box]);
  }
  blocks.push(...columnBlocks);
}

/**
 * Returns { blocks, lastTable } for the lines of one page. `compounds` and `manualBodySize` describe the whole
 * manual, and `previousTable` is the `lastTable` of the page before.
 */
export function readPageBlocks(pageLines, { compounds, manualBodySize, previousTable }) {
  const [lines, ...overlays] = separateOverlays(pageLines).map(assembleLines);
  if (lines.length === 0) return { blocks: [], lastTable: undefined };
  const style = { ...measurePageStyle(lines), compounds, manualBodySize };

  let lastTable;
  let openTable = previousTable;
  const regions = lines.length > MAX_ANALYZED_LINE_COUNT ? [{ lines }] : splitIntoRegions(lines, style);
  const items = regions.flatMap((region) => {
    if (region.lines) {
      const endsTable =
        region.lines.length > MAX_TABLE_INTERRUPTION || region.lines.some((line) => isTitleLine(line, style));
      if (endsTable) openTable = undefined;
      return [region];
    }
    const { items: tableItems, table } = readTable(region, style, openTable);
    lastTable = table;
    openTable = table;
    return tableItems;
  });

  const blocks = [];
  mergeTextRegions(items).forEach((item, index, mergedItems) => {
    const precedesTable = mergedItems[index + 1]?.type === 'tableRow';
    if (item.lines) appendColumnBlocks(blocks, readTextBlocks(item.lines, style, precedesTable), compounds);
    else blocks.push(item);
  });
  // An overlay is a note, so no size makes it a heading.
  for (const overlay of overlays)
    blocks.push(...readTextBlocks(overlay, { ...style, bodySize: Infinity }, false));
  return { blocks, lastTable };
}
