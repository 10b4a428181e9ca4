import { selectManualPage } from '../../database/manualPages.js';
import { normalizeDigits } from '../foldText.js';
import { analyzePageStructure } from '../indexing/structure/analyzePageStructure.js';

const WHOLE_NUMBER_PATTERN = /^\d+$/;

/** Returns the page's layout, or null if the page has not been read yet. */
export async function getPageLayout({ database }, manualId, pageNumber) {
  const page = await selectManualPage(database, manualId, pageNumber);
  return page?.layout ?? null;
}

/** Returns the page's language and its blocks in reading order, or null if the page has not been read yet. */
export async function getPageText({ database }, manualId, pageNumber) {
  const page = await selectManualPage(database, manualId, pageNumber);
  return page?.layout ? { language: page.language, blocks: analyzePageStructure(page.layout) } : null;
}

export function clampPageNumber(pageNumber, pageCount) {
  return Math.max(1, Math.min(pageNumber, pageCount));
}

/** Returns the typed page number, or null if `text` is not a whole number from 1 to `pageCount`. */
export function parsePageNumber(text, pageCount) {
  const digits = normalizeDigits(text).trim();
  const pageNumber = Number(digits);
  return WHOLE_NUMBER_PATTERN.test(digits) && pageNumber >= 1 && pageNumber <= pageCount ? pageNumber : null;
}

export function listPageNumbers(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => index + 1);
}
