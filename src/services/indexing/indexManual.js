import { selectPageSummaries, upsertReadPages } from '../../database/manualPages.js';
import { updateReadPageCount } from '../../database/manuals.js';
import { AppError } from '../errors.js';
import { NO_ERROR, updateManual } from '../manuals/manualRows.js';
import { createProgressThrottle } from '../manuals/progressThrottle.js';
import { createYieldControl } from '../yieldControl.js';
import { buildManualIndex } from './buildManualIndex.js';
import { UNDETERMINED_LANGUAGE } from './detectLanguage.js';
import { createPageReader } from './reading/pageReader.js';

async function saveReadPages(context, manualId, pages) {
  if (pages.length === 0) return;
  await context.database.runTransaction(async (transaction) => {
    await upsertReadPages(transaction, manualId, pages);
    await updateReadPageCount(transaction, manualId);
  });
  context.changes.publishChange('manuals');
}

async function listUnreadPages({ database }, manual) {
  const summaries = await selectPageSummaries(database, manual.id);
  const storedPages = new Map(summaries.map((page) => [page.pageNumber, page]));
  const pageNumbers = Array.from({ length: manual.pageCount }, (_, index) => index + 1);
  return pageNumbers
    .map((pageNumber) => storedPages.get(pageNumber) ?? { pageNumber })
    .filter((page) => !page.isRead);
}

/** A recognized page is saved at once. Pages of a text layer take milliseconds, and share a transaction. */
async function readUnreadPages(context, manual, signal) {
  const readPage = createPageReader(context, manual, signal);
  const isReportDue = createProgressThrottle();
  const yieldControl = createYieldControl();
  const unsavedPages = [];
  try {
    for (const page of await listUnreadPages(context, manual)) {
      const content = await readPage(page);
      // An abort cuts the recognition attempts short, so this result may not be the best one.
      if (signal.aborted) break;
      unsavedPages.push({ id: context.idGenerator.createId(), pageNumber: page.pageNumber, ...content });
      if (content.isRecognized || isReportDue())
        await saveReadPages(context, manual.id, unsavedPages.splice(0));
      await yieldControl();
    }
  } finally {
    await saveReadPages(context, manual.id, unsavedPages);
  }
}

function assertReadableText(pages) {
  if (pages.some((page) => page.textLength > 0)) return;
  const errorCode = pages.some((page) => page.hasUnreadWriting) ? 'SCRIPT_UNSUPPORTED' : 'NO_READABLE_TEXT';
  throw new AppError(errorCode, `none of ${pages.length} pages has readable text`);
}

function findMainLanguage(pages) {
  const textLengths = new Map([[UNDETERMINED_LANGUAGE, 0]]);
  for (const { language, textLength } of pages.filter((page) => page.language !== UNDETERMINED_LANGUAGE)) {
    textLengths.set(language, (textLengths.get(language) ?? 0) + textLength);
  }
  return [...textLengths].sort((first, second) => second[1] - first[1])[0][0];
}

/** Reads a manual's unread pages, builds its index and marks it ready. A ready manual is only re-indexed. */
export async function indexManual(context, manual, signal) {
  if (manual.status === 'ready') return buildManualIndex(context, manual.id);

  await updateManual(context, manual.id, { status: 'indexing' });
  await readUnreadPages(context, manual, signal);
  if (signal.aborted) return;

  const pages = await selectPageSummaries(context.database, manual.id);
  assertReadableText(pages);
  await updateManual(context, manual.id, { language: findMainLanguage(pages) });
  await buildManualIndex(context, manual.id);
  await updateManual(context, manual.id, { ...NO_ERROR, status: 'ready' });
  context.changes.publishChange('index');
}
