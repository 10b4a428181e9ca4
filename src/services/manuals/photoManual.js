import { deleteManualPageRow, selectManualPage } from '../../database/manualPages.js';
import { updateManualRow, updateReadPageCount } from '../../database/manuals.js';
import { AppError } from '../errors.js';
import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { requireProduct } from '../products/products.js';
import { MAX_PHOTO_PAGE_COUNT } from './limits.js';
import { createManualRow, NO_ERROR, requireManual, runWithJobsStopped } from './manualRows.js';
import { normalizeTitle } from './manualTitle.js';
import { deleteThumbnail } from './pageImages.js';
import { insertPhotoPages } from './storeManualFile.js';

const QUEUED_VALUES = { ...NO_ERROR, status: 'pending' };

async function requirePhotoManual(transaction, manualId) {
  const manual = await requireManual(transaction, manualId);
  if (manual.fileType === 'images') return manual;
  throw new AppError('MANUAL_NOT_PHOTOS', `manualId ${manualId} has fileType ${manual.fileType}, not images`);
}

async function createPhotoManual(context, transaction, { productId, title }) {
  const product = await requireProduct(transaction, productId);
  return createManualRow(context, transaction, {
    productId,
    title: normalizeTitle(title ?? '') || product.name,
    source: 'photos',
    fileType: 'images',
    status: 'pending',
  });
}

async function appendPages(context, transaction, manual, imagePaths) {
  const pageCount = manual.pageCount + imagePaths.length;
  if (pageCount > MAX_PHOTO_PAGE_COUNT) {
    throw new AppError(
      'PHOTO_PAGE_LIMIT',
      `pageCount ${pageCount} exceeds MAX_PHOTO_PAGE_COUNT ${MAX_PHOTO_PAGE_COUNT}`,
    );
  }
  const firstPageNumber = manual.pageCount + 1;
  await insertPhotoPages(context, transaction, { manualId: manual.id, firstPageNumber, imagePaths });
  await updateManualRow(transaction, manual.id, { ...QUEUED_VALUES, pageCount });
  return { ...manual, ...QUEUED_VALUES, pageCount };
}

/**
 * Makes a manual from stored images, or appends them to `manualId`, and returns the manual.
 * `onTransaction(transaction)` runs in the same transaction.
 */
export async function savePhotoPages(context, { productId, manualId, title, imagePaths }, onTransaction) {
  if (imagePaths.length === 0) throw new AppError('PHOTO_PAGES_MISSING', 'imagePaths is empty');
  const savePages = () =>
    context.database.runTransaction(async (transaction) => {
      const manual = manualId
        ? await requirePhotoManual(transaction, manualId)
        : await createPhotoManual(context, transaction, { productId, title });
      await onTransaction?.(transaction);
      return appendPages(context, transaction, manual, imagePaths);
    });
  const manual = await (manualId ? runWithJobsStopped(context, [manualId], savePages) : savePages());
  context.changes.publishChange('manuals');
  context.manualQueue.enqueueManual(manual.id);
  return manual;
}

/** Replaces one page's photo and queues that page for reading. `onTransaction` is as in savePhotoPages. */
export async function replaceManualPage(context, { manualId, pageNumber, imagePath }, onTransaction) {
  const previousPage = await runWithJobsStopped(context, [manualId], () =>
    context.database.runTransaction(async (transaction) => {
      await requirePhotoManual(transaction, manualId);
      const page = await selectManualPage(transaction, manualId, pageNumber);
      if (!page) throw new AppError('PAGE_NOT_FOUND', `manualId ${manualId} has no pageNumber ${pageNumber}`);
      await deleteManualPageRow(transaction, manualId, pageNumber);
      await insertPhotoPages(context, transaction, {
        manualId,
        firstPageNumber: pageNumber,
        imagePaths: [imagePath],
      });
      await updateReadPageCount(transaction, manualId);
      await updateManualRow(transaction, manualId, QUEUED_VALUES);
      await onTransaction?.(transaction);
      return page;
    }),
  );
  context.changes.publishChange('manuals', 'index');
  if (previousPage.imagePath === imagePath) return;
  await deleteLibraryFiles(context, [previousPage.imagePath]);
  await deleteThumbnail(context, manualId, previousPage.imagePath);
}
