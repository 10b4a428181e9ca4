import {
  deleteCapturePageRow,
  selectCapturePage,
  selectCapturePages,
  updateCapturePageImage,
  updateCapturePageOrder,
} from '../../database/capturePages.js';
import { AppError } from '../errors.js';
import { deleteLibraryFiles, getLibraryFileUri } from '../library/libraryFiles.js';
import { storeImage } from '../manuals/images.js';
import { replaceManualPage } from '../manuals/photoManual.js';
import { commitImage, storePhoto } from './captureImages.js';

const QUARTER_TURN_DEGREES = 90;

async function requireCapturePage(database, pageId) {
  const page = await selectCapturePage(database, pageId);
  if (!page) throw new AppError('PAGE_NOT_FOUND', `capture pageId ${pageId} does not exist`);
  return page;
}

async function replaceImage(context, pageId, imagePath) {
  const previousPage = await commitImage(context, imagePath, async (transaction) => {
    const page = await requireCapturePage(transaction, pageId);
    await updateCapturePageImage(transaction, pageId, imagePath);
    return page;
  });
  context.changes.publishChange('capture');
  await deleteLibraryFiles(context, [previousPage.imagePath]);
}

export async function retakeCapturePage(context, pageId, uri) {
  await replaceImage(context, pageId, await storePhoto(context, uri));
}

/** Turns the page a quarter turn clockwise. */
export async function rotateCapturePage(context, pageId) {
  const page = await requireCapturePage(context.database, pageId);
  const uri = await getLibraryFileUri(context, page.imagePath);
  await replaceImage(context, pageId, await storeImage(context, uri, { rotation: QUARTER_TURN_DEGREES }));
}

/** Moves the page by `offset` positions, stopping at either end of its draft. */
export async function moveCapturePage(context, pageId, offset) {
  await context.database.runTransaction(async (transaction) => {
    const page = await requireCapturePage(transaction, pageId);
    const pageIds = (await selectCapturePages(transaction, page)).map(({ id }) => id);
    const index = pageIds.indexOf(pageId);
    pageIds.splice(index, 1);
    pageIds.splice(Math.max(index + offset, 0), 0, pageId);
    await updateCapturePageOrder(transaction, pageIds);
  });
  context.changes.publishChange('capture');
}

/** Deletes the page and its file. Deleting it again does nothing. */
export async function deleteCapturePage(context, pageId) {
  const page = await selectCapturePage(context.database, pageId);
  if (!page) return;
  await deleteCapturePageRow(context.database, pageId);
  context.changes.publishChange('capture');
  await deleteLibraryFiles(context, [page.imagePath]);
}

/** Replaces a page of a saved photo manual with the photo at `uri`, and queues the page for reading. */
export async function retakeManualPage(context, { manualId, pageNumber, uri }) {
  // replaceManualPage can reject after its commit, so start-up clean-up decides whether the file is unused.
  const imagePath = await storePhoto(context, uri);
  await replaceManualPage(context, { manualId, pageNumber, imagePath });
}
