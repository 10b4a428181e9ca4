import { insertManualPages } from '../../database/manualPages.js';
import { AppError } from '../errors.js';
import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { createLibraryFilePath, resolveLibraryPath } from '../library/paths.js';
import { detectFileType } from './fileType.js';
import { storeImage } from './images.js';
import { MAX_PDF_PAGE_COUNT } from './limits.js';

export function insertPhotoPages({ idGenerator }, transaction, { manualId, firstPageNumber, imagePaths }) {
  const pages = imagePaths.map((imagePath, index) => ({
    id: idGenerator.createId(),
    manualId,
    pageNumber: firstPageNumber + index,
    imagePath,
  }));
  return insertManualPages(transaction, pages);
}

async function countPdfPages({ pdfReader }, path) {
  const { pageCount } = await pdfReader.openDocument(path);
  if (pageCount <= MAX_PDF_PAGE_COUNT) return pageCount;
  throw new AppError(
    'PDF_TOO_MANY_PAGES',
    `pageCount ${pageCount} exceeds MAX_PDF_PAGE_COUNT ${MAX_PDF_PAGE_COUNT}`,
  );
}

async function storePdf(context, sourcePath, saveManual) {
  const filePath = createLibraryFilePath(context, 'pdf');
  const path = resolveLibraryPath(context, filePath);
  try {
    await context.fileStore.moveFile(sourcePath, path);
    const values = { fileType: 'pdf', filePath, pageCount: await countPdfPages(context, path) };
    return await context.database.runTransaction((transaction) => saveManual(transaction, values));
  } catch (error) {
    await deleteLibraryFiles(context, [filePath]);
    throw error;
  }
}

async function storePhoto(context, sourcePath, saveManual) {
  const imagePaths = [await storeImage(context, await context.fileStore.getFileUri(sourcePath))];
  try {
    return await context.database.runTransaction(async (transaction) => {
      const manual = await saveManual(transaction, { fileType: 'images', pageCount: 1 });
      await insertPhotoPages(context, transaction, { manualId: manual.id, firstPageNumber: 1, imagePaths });
      return manual;
    });
  } catch (error) {
    await deleteLibraryFiles(context, imagePaths);
    throw error;
  }
}

/**
 * Validates the file at `sourcePath` and stores it in the library. `saveManual(transaction, values)` writes
 * the manual's row with the file's columns, and returns the manual. A failure leaves no file in the library.
 */
export async function storeManualFile(context, sourcePath, saveManual) {
  const storeFile = (await detectFileType(context, sourcePath)) === 'pdf' ? storePdf : storePhoto;
  return storeFile(context, sourcePath, saveManual);
}
