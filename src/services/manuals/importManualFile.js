import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { requireProduct } from '../products/products.js';
import { createManualRow } from './manualRows.js';
import { deriveTitleFromFileName } from './manualTitle.js';
import { withPickedFile } from './pickedFile.js';
import { commitManualFile, storeManualFile } from './storeManualFile.js';

/**
 * Validates and stores a picked PDF or image, before its product need exist. Returns storeManualFile's result
 * with the file's `name`. If the result is neither added nor discarded, the next start deletes its file.
 */
export async function prepareManualFile(context, file) {
  const storedFile = await withPickedFile(context, file, (path) => storeManualFile(context, path));
  return { ...storedFile, name: file.name };
}

export function discardPreparedFile(context, preparedFile) {
  return deleteLibraryFiles(context, [preparedFile.libraryPath]);
}

/** Saves a result of prepareManualFile as a pending manual, and returns that manual. */
export async function addPreparedManual(context, { productId, preparedFile }) {
  const manual = await commitManualFile(context, preparedFile, async (transaction, fileValues) => {
    const product = await requireProduct(transaction, productId);
    const title = deriveTitleFromFileName(preparedFile.name, product.name);
    const values = { ...fileValues, productId, title, source: 'file', status: 'pending' };
    return createManualRow(context, transaction, values);
  });
  context.changes.publishChange('manuals');
  context.manualQueue.enqueueManual(manual.id);
  return manual;
}

/** Validates a picked PDF or image, saves it as a pending manual, and returns that manual. */
export async function importManualFile(context, { productId, file }) {
  return addPreparedManual(context, { productId, preparedFile: await prepareManualFile(context, file) });
}
