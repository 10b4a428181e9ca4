// A draft, { productId, manualId? }, names the pages photographed for a new manual or for the end of manualId.
// Each page is stored as it is taken, so an interrupted capture loses nothing.
import {
  appendCapturePage,
  deleteCaptureDraftRows,
  selectCaptureDrafts,
  selectCapturePages,
} from '../../database/capturePages.js';
import { AppError } from '../errors.js';
import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { MAX_PHOTO_PAGE_COUNT } from '../manuals/limits.js';
import { requireManual } from '../manuals/manualRows.js';
import { savePhotoPages } from '../manuals/photoManual.js';
import { requireProduct } from '../products/products.js';
import { commitImage, storePhoto } from './captureImages.js';

async function countSavedPages(database, { productId, manualId }) {
  await requireProduct(database, productId);
  return manualId ? (await requireManual(database, manualId)).pageCount : 0;
}

export function listCaptureDrafts({ database }, productId = null) {
  return selectCaptureDrafts(database, productId);
}

/** Returns the draft's pages, each with the number that it will have, and how many more the manual can take. */
export async function getCaptureDraft(context, draft) {
  const savedPageCount = await countSavedPages(context.database, draft);
  const rows = await selectCapturePages(context.database, draft);
  const pages = rows.map(({ id, imagePath }, index) => ({
    id,
    imagePath,
    pageNumber: savedPageCount + index + 1,
  }));
  return { pages, remainingPageCount: MAX_PHOTO_PAGE_COUNT - savedPageCount - pages.length };
}

/** Stores the photo at `uri` as the draft's last page. */
export async function addCapturePage(context, draft, uri) {
  const imagePath = await storePhoto(context, uri);
  await commitImage(context, imagePath, async (transaction) => {
    const draftPages = await selectCapturePages(transaction, draft);
    const pageCount = (await countSavedPages(transaction, draft)) + draftPages.length;
    if (pageCount >= MAX_PHOTO_PAGE_COUNT) {
      throw new AppError('PHOTO_PAGE_LIMIT', `pageCount ${pageCount} has reached MAX_PHOTO_PAGE_COUNT`);
    }
    await appendCapturePage(transaction, { ...draft, id: context.idGenerator.createId(), imagePath });
  });
  context.changes.publishChange('capture');
}

export async function discardCaptureDraft(context, draft) {
  const pages = await context.database.runTransaction(async (transaction) => {
    const draftPages = await selectCapturePages(transaction, draft);
    await deleteCaptureDraftRows(transaction, draft);
    return draftPages;
  });
  context.changes.publishChange('capture');
  await deleteLibraryFiles(
    context,
    pages.map((page) => page.imagePath),
  );
}

/** Moves the draft's pages into their manual, which is created with `title` if it is new, and returns it. */
export async function finishCaptureDraft(context, draft, title) {
  const imagePaths = (await selectCapturePages(context.database, draft)).map((page) => page.imagePath);
  const manual = await savePhotoPages(context, { ...draft, title, imagePaths }, async (transaction) => {
    const { changeCount } = await deleteCaptureDraftRows(transaction, draft);
    if (changeCount !== imagePaths.length) {
      throw new AppError(
        'CAPTURE_DRAFT_CHANGED',
        `draft has ${changeCount} pages, expected ${imagePaths.length}`,
      );
    }
  });
  context.changes.publishChange('capture');
  return manual;
}
