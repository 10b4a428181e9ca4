import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { storeImage } from '../manuals/images.js';
import { withTemporaryFile } from '../manuals/temporaryFile.js';

/** Stores a camera's or picker's photo, and returns its library path. No full-size copy stays in the cache. */
export function storePhoto(context, uri) {
  return withTemporaryFile(context, 'jpg', async (path) => {
    await context.fileStore.importFile(uri, path);
    return storeImage(context, await context.fileStore.getFileUri(path));
  });
}

/** Runs the transaction that gives `imagePath` its row, and deletes the file if the transaction fails. */
export async function commitImage(context, imagePath, saveRow) {
  try {
    return await context.database.runTransaction(saveRow);
  } catch (error) {
    await deleteLibraryFiles(context, [imagePath]);
    throw error;
  }
}
