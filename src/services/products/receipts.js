import { deleteReceiptRow, insertReceipt, selectProductReceipts } from '../../database/receipts.js';
import { getTimestamp } from '../dates.js';
import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { createLibraryFilePath, createTemporaryPath, resolveLibraryPath } from '../library/paths.js';
import { detectFileType } from '../manuals/fileType.js';
import { storeImage } from '../manuals/images.js';
import { assertFileSize } from '../manuals/limits.js';
import { withTemporaryFile } from '../manuals/temporaryFile.js';

const FILE_FORMATS = {
  image: { extension: 'jpg', mimeType: 'image/jpeg' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

export function listReceipts({ database }, productId) {
  return selectProductReceipts(database, productId);
}

async function storeReceiptFile(context, sourcePath) {
  const fileType = await detectFileType(context, sourcePath);
  if (fileType === 'image') {
    return { fileType, filePath: await storeImage(context, await context.fileStore.getFileUri(sourcePath)) };
  }
  const filePath = createLibraryFilePath(context, 'pdf');
  await context.fileStore.moveFile(sourcePath, resolveLibraryPath(context, filePath));
  return { fileType, filePath };
}

/** Validates a picked image or PDF, keeps it with the product, and returns the receipt. */
export async function addReceipt(context, { productId, file }) {
  assertFileSize(file.size ?? 0);
  const storedFile = await withTemporaryFile(context, 'import', async (path) => {
    await context.fileStore.importFile(file.uri, path);
    return storeReceiptFile(context, path);
  });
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

export async function deleteReceipt(context, receipt) {
  await deleteReceiptRow(context.database, receipt.id);
  context.changes.publishChange('products');
  await deleteLibraryFiles(context, [receipt.filePath]);
}

/** Opens the share sheet with a copy of the receipt that is named `title`. */
export async function shareReceipt(context, receipt, title) {
  const { extension, mimeType } = FILE_FORMATS[receipt.fileType];
  const path = createTemporaryPath(context, `${title}.${extension}`);
  await context.fileStore.copyFile(resolveLibraryPath(context, receipt.filePath), path);
  await context.shareSheet.shareFile(path, { mimeType, title });
}
