import { deleteReceiptRow, insertReceipt, selectProductReceipts } from '../../database/receipts.js';
import { encodeBase64 } from '../../pdf/base64.js';
import { getTimestamp } from '../dates.js';
import { deleteLibraryFiles, getLibraryFileUri } from '../library/libraryFiles.js';
import { createLibraryFilePath, resolveLibraryPath } from '../library/paths.js';
import { createSharedFilePath } from '../library/sharedFilePath.js';
import { detectFileType } from '../manuals/fileType.js';
import { storeImportedImage } from '../manuals/images.js';
import { withPickedFile } from '../manuals/pickedFile.js';
import { withTemporaryFile } from '../manuals/temporaryFile.js';

const PAGE_DIMENSION = 2000;
const FILE_FORMATS = {
  image: { extension: 'jpg', mimeType: 'image/jpeg' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

export function listReceipts({ database }, productId) {
  return selectProductReceipts(database, productId);
}

async function storeReceiptFile(context, sourcePath) {
  const fileType = await detectFileType(context, sourcePath);
  if (fileType === 'image') return { fileType, filePath: await storeImportedImage(context, sourcePath) };
  const filePath = createLibraryFilePath(context, 'pdf');
  await context.fileStore.moveFile(sourcePath, resolveLibraryPath(context, filePath));
  return { fileType, filePath };
}

/** Validates a picked image or PDF, keeps it with the product, and returns the receipt. */
export async function addReceipt(context, { productId, file }) {
  const storedFile = await withPickedFile(context, file, (path) => storeReceiptFile(context, path));
  const receipt = {
    id: context.idGenerator.createId(),
    productId,
    ...storedFile,
    createdAt: getTimestamp(context),
  };
  await insertReceipt(context.database, receipt);
  context.changes.publishChange('products');
  return receipt;
}

export async function countReceiptPages(context, { fileType, filePath }) {
  if (fileType === 'image') return 1;
  return (await context.pdfReader.openDocument(resolveLibraryPath(context, filePath))).pageCount;
}

/** Returns an image URI. A PDF's page is a data URI, so that no rendered file outlives its receipt. */
export function getReceiptPageUri(context, { fileType, filePath }, pageNumber) {
  if (fileType === 'image') return getLibraryFileUri(context, filePath);
  const { fileStore, pdfReader } = context;
  return withTemporaryFile(context, 'jpg', async (outputPath) => {
    const pdfPath = resolveLibraryPath(context, filePath);
    await pdfReader.renderPage(pdfPath, pageNumber, { outputPath, maxDimension: PAGE_DIMENSION });
    const bytes = await fileStore.readRange(outputPath, 0, await fileStore.getFileSize(outputPath));
    return `data:image/jpeg;base64,${encodeBase64(bytes)}`;
  });
}

export async function deleteReceipt(context, receipt) {
  await deleteReceiptRow(context.database, receipt.id);
  context.changes.publishChange('products');
  await deleteLibraryFiles(context, [receipt.filePath]);
}

/** Opens the share sheet with a copy of the receipt that is named `title`. */
export async function shareReceipt(context, receipt, title) {
  const { extension, mimeType } = FILE_FORMATS[receipt.fileType];
  const path = createSharedFilePath(context, title, extension);
  await context.fileStore.copyFile(resolveLibraryPath(context, receipt.filePath), path);
  await context.shareSheet.shareFile(path, { mimeType, title });
}
