// Builds troubleshooting pages, and extracts their error codes.
import { extractErrorCodes } from '../../src/services/indexing/errorCodes/extractErrorCodes.js';
import { analyzeManualStructure } from '../../src/services/indexing/structure/analyzeManualStructure.js';
import { createLayout, createPages, placeLines, placeTable, placeTitle } from './pageLayouts.js';

export const FAULT_TITLE = placeTitle('Troubleshooting');
export const TWO_COLUMNS = [130, 330];
export const THREE_COLUMNS = [110, 170, 210];

export async function extractCodes(...layouts) {
  return extractErrorCodes(await analyzeManualStructure(createPages(layouts)));
}

/** Returns { code: 'meaning | block | block' }. */
export async function extractTexts(...layouts) {
  const errorCodes = await extractCodes(...layouts);
  return Object.fromEntries(
    errorCodes.map(({ code, meaning, blocks }) => [
      code,
      [meaning, ...blocks.map(({ text }) => text)].filter(Boolean).join(' | '),
    ]),
  );
}

export function createTablePage(rows, options) {
  const widths = rows[0].length === 2 ? TWO_COLUMNS : THREE_COLUMNS;
  return createLayout(FAULT_TITLE, placeTable(rows, { widths, ...options }));
}

export function createTextPage(texts, title = FAULT_TITLE) {
  return createLayout(title, placeLines(texts, 50, 130));
}
