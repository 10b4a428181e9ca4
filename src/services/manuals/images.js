import { AppError } from '../errors.js';
import { createLibraryFilePath, resolveLibraryPath } from '../library/paths.js';

/** The longer side of a page image, in pixels: about 200 dpi on A4, which resolves 7-point type. */
export const PAGE_IMAGE_DIMENSION = 2400;

/** Writes an upright JPEG of at most `maxDimension` pixels a side, turned clockwise by `rotation` degrees. */
export async function convertImage(context, uri, outputPath, options = {}) {
  const { rotation = 0, maxDimension = PAGE_IMAGE_DIMENSION } = options;
  try {
    await context.imageProcessor.saveImage(uri, outputPath, { rotation, maxDimension });
  } catch (error) {
    await context.fileStore.deleteFile(outputPath);
    if (error instanceof AppError) throw error;
    throw new AppError('IMAGE_UNREADABLE', `image decoding failed: ${error.message}`, { cause: error });
  }
}

/** Stores the image at `uri` as convertImage does, and returns its library-relative path. */
export async function storeImage(context, uri, options) {
  const imagePath = createLibraryFilePath(context, 'jpg');
  await convertImage(context, uri, resolveLibraryPath(context, imagePath), options);
  return imagePath;
}
