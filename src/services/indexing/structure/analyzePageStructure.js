import { readPageBlocks } from './pageBlocks.js';
import { createPageLines } from './pageLines.js';
import { collectCompounds } from './paragraphs.js';
import { removePageNumbers } from './runningText.js';

/** Returns the blocks of one page alone, in reading order. Running headers stay, since only a manual shows them. */
export function analyzePageStructure(layout) {
  const lines = removePageNumbers(createPageLines(layout));
  return readPageBlocks(lines, { compounds: collectCompounds(lines) }).blocks;
}
