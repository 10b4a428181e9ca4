import { insertChunks } from '../../database/chunks.js';
import { replaceManualIndex } from '../../database/manualIndexes.js';
import { selectManualPages } from '../../database/manualPages.js';
import { selectManual } from '../../database/manuals.js';
import { updateRowById } from '../../database/rows.js';
import { insertVocabulary } from '../../database/vocabularies.js';
import { saveUpkeepSuggestions } from '../reminders/upkeep/upkeepSuggestions.js';
import { createChunks } from './createChunks.js';
import { saveErrorCodes } from './errorCodes/saveErrorCodes.js';
import { analyzeManualStructure } from './structure/analyzeManualStructure.js';
import { indexChunkTerms } from './terms/indexChunkTerms.js';

/** Increment after a change to structure, chunks, terms or codes: older indexes are rebuilt from the layouts. */
export const INDEX_VERSION = 1;

// The term rules for a manual with too little text to detect any language.
const FALLBACK_LANGUAGE = 'en';

/** Returns the pages' determined languages, most frequent first. */
function listLanguages(pages) {
  const pageCounts = new Map();
  for (const { language } of pages) pageCounts.set(language, (pageCounts.get(language) ?? 0) + 1);
  pageCounts.delete('und');
  return [...pageCounts.keys()].sort((first, second) => pageCounts.get(second) - pageCounts.get(first));
}

/** A page with too little text to detect its language takes that of the page before it. */
function fillLanguages(pages, defaultLanguage) {
  let language = defaultLanguage;
  return pages.map(({ pageNumber, layout, language: pageLanguage }) => {
    if (pageLanguage !== 'und') language = pageLanguage;
    return { pageNumber, language, layout };
  });
}

/**
 * Replaces a manual's chunks, vocabulary, error codes and upkeep suggestions from its stored page layouts,
 * in one transaction. It does not change the manual's status, and does nothing if the manual was deleted.
 */
export async function buildManualIndex(context, manualId) {
  const storedPages = (await selectManualPages(context.database, manualId)).filter(
    (page) => page.layout !== null,
  );
  const detectedLanguages = listLanguages(storedPages);
  const languages = detectedLanguages.length > 0 ? detectedLanguages : [FALLBACK_LANGUAGE];
  const structuredPages = await analyzeManualStructure(fillLanguages(storedPages, languages[0]));
  const { chunks, vocabulary } = await indexChunkTerms(createChunks(structuredPages));

  await context.database.runTransaction(async (transaction) => {
    const manual = await selectManual(transaction, manualId);
    if (!manual) return;
    const manualIndex = await replaceManualIndex(transaction, {
      manualId,
      chunkCount: chunks.length,
      languages,
    });
    await insertChunks(transaction, manualIndex, chunks);
    await insertVocabulary(transaction, manualId, vocabulary);
    await saveErrorCodes(transaction, manual, structuredPages);
    await saveUpkeepSuggestions(transaction, manual, structuredPages);
    await updateRowById(transaction, 'manuals', manualId, { indexVersion: INDEX_VERSION });
  });
  context.changes.publishChange('index', 'reminders');
}
