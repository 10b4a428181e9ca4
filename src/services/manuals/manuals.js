import { resetUnreadablePages, selectPageSummaries } from '../../database/manualPages.js';
import {
  deleteManualRow,
  selectManual,
  selectProductManuals,
  selectUnreadyManuals,
  updateManualRow,
  updateReadPageCount,
} from '../../database/manuals.js';
import { selectManualFiles } from '../../database/referencedFiles.js';
import { AppError } from '../errors.js';
import { eraseDeletedContent } from '../library/eraseDeletedContent.js';
import { NO_ERROR, requireManual, runWithJobsStopped, updateManual } from './manualRows.js';
import { normalizeTitle } from './manualTitle.js';

export { shareManual } from './shareManual.js';

/** Adds `isWaitingForConnection`, which is true for a download while the phone is offline. */
async function addConnectionState({ connectivity }, manuals) {
  const hasDownload = manuals.some((manual) => manual.status === 'downloading');
  const isOffline = hasDownload && !(await connectivity.isConnected());
  return manuals.map((manual) => ({
    ...manual,
    isWaitingForConnection: isOffline && manual.status === 'downloading',
  }));
}

export async function listProductManuals(context, productId) {
  return addConnectionState(context, await selectProductManuals(context.database, productId));
}

export async function listUnreadyManuals(context) {
  return addConnectionState(context, await selectUnreadyManuals(context.database));
}

/** Returns the manual, or null if it was deleted. */
export async function getManual(context, manualId) {
  const manual = await selectManual(context.database, manualId);
  return manual && (await addConnectionState(context, [manual]))[0];
}

export async function listHardToReadPageNumbers({ database }, manualId) {
  const pages = await selectPageSummaries(database, manualId);
  return pages.filter((page) => page.isRead && page.isHardToRead).map((page) => page.pageNumber);
}

export async function renameManual(context, manualId, title) {
  const normalizedTitle = normalizeTitle(title);
  if (!normalizedTitle) throw new AppError('MANUAL_TITLE_EMPTY', 'title is empty');
  await requireManual(context.database, manualId);
  await updateManual(context, manualId, { title: normalizedTitle });
}

export function saveLastViewedPage(context, manualId, pageNumber) {
  return updateManual(context, manualId, { lastViewedPage: pageNumber });
}

/** Deletes a manual with its pages, search index and files. Deleting it again does nothing. */
export async function deleteManual(context, manualId) {
  const files = await runWithJobsStopped(context, [manualId], () =>
    context.database.runTransaction(async (transaction) => {
      const manualFiles = await selectManualFiles(transaction, manualId);
      await deleteManualRow(transaction, manualId);
      return manualFiles;
    }),
  );
  context.changes.publishChange('manuals', 'index', 'capture', 'questions', 'reminders');
  await eraseDeletedContent(context, { files, manualIds: [manualId] });
}

/**
 * Repeats the stage that failed: the download if there is no file, otherwise the reading of unread and
 * unreadable pages. Does nothing while the manual is still in the queue.
 */
export async function rescanManual(context, manualId) {
  await context.database.runTransaction(async (transaction) => {
    const manual = await requireManual(transaction, manualId);
    if (manual.status !== 'failed' && manual.status !== 'ready') return;
    const status = manual.fileType === null ? 'downloading' : 'indexing';
    await resetUnreadablePages(transaction, manualId);
    await updateReadPageCount(transaction, manualId);
    await updateManualRow(transaction, manualId, {
      ...NO_ERROR,
      status,
      downloadedBytes: 0,
      totalBytes: null,
    });
  });
  context.changes.publishChange('manuals');
  context.manualQueue.enqueueManual(manualId);
}
