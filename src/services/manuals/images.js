import { AppError } from '../errors.js';
import { createLibraryFilePath, resolveLibraryPath } from '../library/paths.js';
import { canBeTransparent } from './fileType.js';

/** The longer side of a page image, in pixels: about 200 dpi on A4, which resolves 7-point type. */
export const PAGE_IMAGE_DIMENSION = 2400;

/** Runs `save()`, which writes `outputPath`. A failure leaves no file there. */
async function runConversion({ fileStore }, outputPath, save) {
  try {
    await save();
  } catch (error) {
    await fileStore.deleteFile(outputPath);
    if (error instanceof AppError) throw error;
    throw new AppError('IMAGE_UNREADABLE', `image decoding failed: ${error.message}`, { cause: error });
  }
}

/** Writes an upright JPEG of at most `maxDimension` pixels a side, turned clockwise by `rotation` degrees. */
export function convertImage(context, uri, outputPath, options = {}) {
  const { rotation = 0, maxDimension = PAGE_IMAGE_DIMENSION } = options;
  return runConversion(context, outputPath, () =>
    context.imageProcessor.saveImage(uri, outputPath, { rotation, maxDimension }),
  );
}

/** Stores the opaque image at `uri` as convertImage does, and returns its library-relative path. */
export async function storeImage(context, uri, options) {
  const imagePath = createLibraryFilePath(context, 'jpg');
  await convertImage(context, uri, resolveLibraryPath(context, imagePath), options);
  return imagePath;
}

/** As storeImage, for an imported file in any format. Its transparent areas become white. */
export async function storeImportedImage(context, path, { maxDimension = PAGE_IMAGE_DIMENSION } = {}) {
  if (!(await canBeTransparent(context, path))) {
    return storeImage(context, await context.fileStore.getFileUri(path), { maxDimension });
  }
  const imagePath = createLibraryFilePath(context, 'jpg');
  const outputPath = resolveLibraryPath(context, imagePath);
  await runConversion(context, outputPath, () =>
    context.imageProcessor.flattenImage(path, outputPath, { maxDimension }),
  );
  return imagePath;
}
