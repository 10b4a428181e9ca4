import { createYieldControl } from '../../yieldControl.js';
import { isNavigationPage } from './navigationPages.js';
import { readPageBlocks } from './pageBlocks.js';
import { createPageLines, isRecognizedLayout, measureBodySize } from './pageLines.js';
import { collectCompounds } from './paragraphs.js';
import { createRunningTextFilter } from './runningText.js';

/**
 * Converts [{ pageNumber, language, layout }] to
 * [{ pageNumber, language, isNavigationPage, isRecognized, runningText, blocks }].
 * A block is { type: 'heading' | 'paragraph' | 'listItem' | 'tableRow', text, box, isWarning }, with `level` for
 * a heading, `marker` for a list item, and `cells` and perhaps `columnHeaders` for a table row.
 */
export async function analyzeManualStructure(pages) {
  const yieldControl = createYieldControl();
  const pageLines = [];
  for (const { layout } of pages) {
    pageLines.push(layout ? createPageLines(layout) : []);
    await yieldControl();
  }
  const allLines = pageLines.flat();
  const compounds = collectCompounds(allLines);
  const textLayerBodySize = measureBodySize(allLines.filter((line) => line.font !== null));
  await yieldControl();
  const separateRunningText = createRunningTextFilter(pageLines);

  const structuredPages = [];
  let previousTable;
  for (const [pageIndex, { pageNumber, language, layout }] of pages.entries()) {
    await yieldControl();
    // The scale of a photograph changes from page to page.
    const isRecognized = Boolean(layout) && isRecognizedLayout(layout);
    const manualBodySize = isRecognized ? measureBodySize(pageLines[pageIndex]) : textLayerBodySize;
    const { lines, runningText } = separateRunningText(pageIndex, manualBodySize);
    const { blocks, lastTable } = readPageBlocks(lines, { compounds, manualBodySize, previousTable });
    previousTable = lastTable;
    structuredPages.push({
      pageNumber,
      language,
      isNavigationPage: isNavigationPage(lines),
      isRecognized,
      runningText,
      blocks,
    });
  }
  return structuredPages;
}
