import { selectManual } from '../../database/manuals.js';
import { selectPageLayoutBatch } from '../../database/pageLayouts.js';
import { createYieldControl } from '../yieldControl.js';
import { createQueryPattern, createSearchText } from './searchText.js';

const PAGE_BATCH_SIZE = 50;

// Holds the folded pages of the manual last searched in each context, so that a keystroke reads no layout.
const pageTextCaches = new WeakMap();

async function loadPageTexts(database, manualId) {
  const yieldControl = createYieldControl();
  const pageTexts = [];
  let batch;
  do {
    const afterPageNumber = pageTexts.at(-1)?.pageNumber ?? 0;
    batch = await selectPageLayoutBatch(database, { manualId, afterPageNumber, limit: PAGE_BATCH_SIZE });
    for (const { pageNumber, layout } of batch) {
      pageTexts.push({ pageNumber, text: createSearchText(layout.lines).text });
    }
    await yieldControl();
  } while (batch.length === PAGE_BATCH_SIZE);
  return pageTexts;
}

function getPageTextCache(context) {
  if (!pageTextCaches.has(context)) {
    const cache = new Map();
    context.changes.addChangeListener((topics) => {
      if (topics.includes('index')) cache.clear();
    });
    pageTextCaches.set(context, cache);
  }
  return pageTextCaches.get(context);
}

function getPageTexts(context, manual) {
  const cache = getPageTextCache(context);
  const key = `${manual.id}/${manual.readPageCount}`;
  if (!cache.has(key)) {
    cache.clear();
    const pageTexts = loadPageTexts(context.database, manual.id);
    pageTexts.catch(() => cache.delete(key));
    cache.set(key, pageTexts);
  }
  return cache.get(key);
}

/**
 * Returns each occurrence of `query` in the pages read so far, as { pageNumber, indexOnPage }, ignoring case,
 * accents, ligatures, hyphens and line breaks.
 */
export async function searchManual(context, manualId, query) {
  const pattern = createQueryPattern(query);
  const manual = await selectManual(context.database, manualId);
  if (!manual || !pattern) return [];
  const pageTexts = await getPageTexts(context, manual);
  return pageTexts.flatMap(({ pageNumber, text }) =>
    (text.match(pattern) ?? []).map((_, indexOnPage) => ({ pageNumber, indexOnPage })),
  );
}

/** Returns the index of the first hit on or after `pageNumber`, wrapping to the first hit. */
export function findNearestHitIndex(hits, pageNumber) {
  return Math.max(
    hits.findIndex((hit) => hit.pageNumber >= pageNumber),
    0,
  );
}
