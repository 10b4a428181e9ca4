import { insertManualPages } from '../../database/manualPages.js';
import { AppError } from '../errors.js';
import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { createLibraryFilePath, resolveLibraryPath } from '../library/paths.js';
import { detectFileType, findPdfHeaderOffset } from './fileType.js';
import { storeImportedImage } from './images.js';
import { MAX_PDF_PAGE_COUNT } from './limits.js';

// The phones' native PDF viewers look for the header only in the first kilobyte.
const MAX_PDF_HEADER_OFFSET = 1000;
const COPY_CHUNK_BYTES = 1024 * 1024;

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

/** Moves a PDF, or copies it from its header on if too many bytes precede that. */
async function transferPdf(context, sourcePath, path) {
  const { fileStore } = context;
  const headerOffset = await findPdfHeaderOffset(context, sourcePath);
  if (headerOffset <= MAX_PDF_HEADER_OFFSET) return fileStore.moveFile(sourcePath, path);
  const byteLength = await fileStore.getFileSize(sourcePath);
  for (let offset = headerOffset; offset < byteLength; offset += COPY_CHUNK_BYTES) {
    await fileStore.appendBytes(path, await fileStore.readRange(sourcePath, offset, COPY_CHUNK_BYTES));
  }
}

async function storePdf(context, sourcePath) {
  const libraryPath = createLibraryFilePath(context, 'pdf');
  const path = resolveLibraryPath(context, libraryPath);
  try {
    await transferPdf(context, sourcePath, path);
    return { fileType: 'pdf', libraryPath, pageCount: await countPdfPages(context, path) };
  } catch (error) {
    await deleteLibraryFiles(context, [libraryPath]);
    throw error;
  }
}

/** Validates the file at `sourcePath`, stores it, and returns { fileType, libraryPath, pageCount }. */
export async function storeManualFile(context, sourcePath) {
  if ((await detectFileType(context, sourcePath)) === 'pdf') return storePdf(context, sourcePath);
  return { fileType: 'images', libraryPath: await storeImportedImage(context, sourcePath), pageCount: 1 };
}

/**
 * Gives a result of storeManualFile its rows, and returns the manual. `saveManual(transaction, values)` writes
 * the manual's row with the file's columns, and returns the manual. A failure deletes the file.
 */
export async function commitManualFile(context, { fileType, libraryPath, pageCount }, saveManual) {
  try {
    return await context.database.runTransaction(async (transaction) => {
      if (fileType === 'pdf') return saveManual(transaction, { fileType, pageCount, filePath: libraryPath });
      const manual = await saveManual(transaction, { fileType, pageCount });
      const pages = { manualId: manual.id, firstPageNumber: 1, imagePaths: [libraryPath] };
      await insertPhotoPages(context, transaction, pages);
      return manual;
    });
  } catch (error) {
    await deleteLibraryFiles(context, [libraryPath]);
    throw error;
  }
}
