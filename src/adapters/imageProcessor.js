import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decodeBase64 } from '../pdf/base64.js';

const JPEG_QUALITY = 0.85;

/** Runs `task(manipulator, render)`, and then releases the bitmaps, which take about 50 MB for each photo. */
async function withManipulator(uri, task) {
  const manipulator = ImageManipulator.manipulate(uri);
  const images = [];
  async function render() {
    const image = await manipulator.renderAsync();
    images.push(image);
    return image;
  }
  try {
    return await task(manipulator, render);
  } finally {
    [...images, manipulator].forEach((sharedObject) => sharedObject.release());
  }
}

/** `engine` is a pdfEngine or its client. */
export function createImageProcessor(fileStore, engine) {
  return {
    /** expo-image-manipulator cannot fill a background, and Android's JPEG encoder makes it black. */
    flattenImage: async (path, outputPath, { maxDimension }) =>
      fileStore.appendBytes(outputPath, decodeBase64(await engine.flattenImage(path, maxDimension))),
    /** Decoding applies the EXIF orientation, so the saved JPEG is upright for ML Kit, which ignores EXIF. */
    saveImage: (uri, outputPath, { rotation, maxDimension }) =>
      withManipulator(uri, async (manipulator, render) => {
        const { width, height } = await render();
        const scale = maxDimension / Math.max(width, height);
        const scalePixels = (pixels) => Math.max(1, Math.round(pixels * scale));
        if (scale < 1) manipulator.resize({ width: scalePixels(width), height: scalePixels(height) });
        if (rotation !== 0) manipulator.rotate(rotation);
        const result = await (await render()).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        await fileStore.importFile(result.uri, outputPath);
      }),
    getImageSize: async (path) =>
      withManipulator(await fileStore.getFileUri(path), async (_manipulator, render) => {
        const { width, height } = await render();
        return { width, height };
      }),
  };
}
