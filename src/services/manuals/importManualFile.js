import { AppError } from '../errors.js';
import { requireProduct } from '../products/products.js';
import { assertFileSize } from './limits.js';
import { createManualRow } from './manualRows.js';
import { deriveTitleFromFileName } from './manualTitle.js';
import { storeManualFile } from './storeManualFile.js';
import { withTemporaryFile } from './temporaryFile.js';

async function copyPickedFile({ fileStore }, uri, path) {
  try {
    await fileStore.importFile(uri, path);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('FILE_UNAVAILABLE', `copying the picked file failed: ${error.message}`, {
      cause: error,
    });
  }
}

/** Validates a picked PDF or image, saves it as a pending manual, and returns that manual. */
export async function importManualFile(context, { productId, file }) {
  // Some document providers report no size; detectFileType then checks the copy.
  assertFileSize(file.size ?? 0);
  const manual = await withTemporaryFile(context, 'import', async (path) => {
    await copyPickedFile(context, file.uri, path);
    return storeManualFile(context, path, async (transaction, fileValues) => {
      const product = await requireProduct(transaction, productId);
      const title = deriveTitleFromFileName(file.name, product.name);
      const values = { ...fileValues, productId, title, source: 'file', status: 'pending' };
      return createManualRow(context, transaction, values);
    });
  });
  context.changes.publishChange('manuals');
  context.manualQueue.enqueueManual(manual.id);
  return manual;
}
