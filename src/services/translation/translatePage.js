import { selectManualPage } from '../../database/manualPages.js';
import { selectManual } from '../../database/manuals.js';
import { insertPageTranslation, selectPageTranslation } from '../../database/translations.js';
import { analyzePageStructure } from '../indexing/structure/analyzePageStructure.js';
import { getTargetLanguage } from './languages.js';
import { mapInSequence, resolveSourceLanguage, runTranslation } from './runTranslation.js';

async function translateBlock(block, translateManualText) {
  if (block.type !== 'tableRow') return { ...block, text: await translateManualText(block.text) };
  const cells = await mapInSequence(block.cells, translateManualText);
  const columnHeaders =
    block.columnHeaders && (await mapInSequence(block.columnHeaders, translateManualText));
  return { ...block, text: cells.join(' '), cells, columnHeaders };
}

/** Translates each distinct text once: every row of a table repeats the column headers. */
function translateBlocks(blocks, translateManualText) {
  const translations = new Map();
  async function translateOnce(text) {
    if (!translations.has(text)) translations.set(text, await translateManualText(text));
    return translations.get(text);
  }
  return mapInSequence(blocks, (block) => translateBlock(block, translateOnce));
}

/**
 * Returns { status, blocks, sourceLanguage, targetLanguage, missingPacks? } for one page. The status is one of
 * runTranslation's, 'unread' or 'noText'. The blocks are the original ones unless it is 'translated'.
 */
export async function translatePage(context, { manualId, pageNumber }) {
  const { database } = context;
  const manual = await selectManual(database, manualId);
  const page = await selectManualPage(database, manualId, pageNumber);
  if (!page?.layout) return { status: 'unread', blocks: [] };

  const sourceLanguage = resolveSourceLanguage(page.language, manual);
  const targetLanguage = await getTargetLanguage(context);
  const languages = { sourceLanguage, targetLanguage };
  const cachedBlocks = await selectPageTranslation(database, page.id, targetLanguage);
  if (cachedBlocks) return { status: 'translated', blocks: cachedBlocks, ...languages };

  const blocks = analyzePageStructure(page.layout);
  if (blocks.length === 0) return { status: 'noText', blocks };

  const { translation, ...result } = await runTranslation(
    context,
    { productId: manual.productId, ...languages },
    (translateManualText) => translateBlocks(blocks, translateManualText),
  );
  if (translation) await insertPageTranslation(database, page, targetLanguage, translation);
  return { ...result, blocks: translation ?? blocks, ...languages };
}
