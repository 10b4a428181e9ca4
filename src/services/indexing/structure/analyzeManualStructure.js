import { analyzePageStructure } from './analyzePageStructure.js';

export async function analyzeManualStructure(pages) {
  return pages.map(({ pageNumber, language, layout }) => ({
    pageNumber,
    language,
    isNavigationPage: false,
    blocks: layout ? analyzePageStructure(layout) : [],
  }));
}
