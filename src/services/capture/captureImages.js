import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { storeImportedImage } from '../manuals/images.js';
import { withPickedFile } from '../manuals/pickedFile.js';

/** Stores a camera's or picker's photo, and returns its library path. No full-size copy stays in the cache. */
export function storePhoto(context, uri) {
  return withPickedFile(context, { uri }, (path) => storeImportedImage(context, path));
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
