import { updateProductRow } from '../../database/products.js';
import { getTimestamp } from '../dates.js';
import { deleteLibraryFiles } from '../library/libraryFiles.js';
import { storeImportedImage } from '../manuals/images.js';
import { withPickedFile } from '../manuals/pickedFile.js';
import { requireProduct } from './products.js';

const PHOTO_DIMENSION = 1200;

async function replacePhotoPath(context, productId, photoPath) {
  const previousPath = await context.database.runTransaction(async (transaction) => {
    const product = await requireProduct(transaction, productId);
    await updateProductRow(transaction, productId, { photoPath, updatedAt: getTimestamp(context) });
    return product.photoPath;
  });
  context.changes.publishChange('products');
  if (previousPath) await deleteLibraryFiles(context, [previousPath]);
}

export async function setProductPhoto(context, productId, uri) {
  const photoPath = await withPickedFile(context, { uri }, (path) =>
    storeImportedImage(context, path, { maxDimension: PHOTO_DIMENSION }),
  );
  await replacePhotoPath(context, productId, photoPath);
}

export function removeProductPhoto(context, productId) {
  return replacePhotoPath(context, productId, null);
}
