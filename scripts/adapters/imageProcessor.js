import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { rotateSize } from '../../src/services/indexing/reading/boxes.js';

const JPEG_QUALITY = 85;

const loadImageFile = async (uri) => loadImage(await readFile(fileURLToPath(uri)));

export function createNodeImageProcessor(fileStore) {
  async function saveImage(uri, outputPath, { rotation, maxDimension }) {
    const image = await loadImageFile(uri);
    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    const [width, height] = [image.width, image.height].map((pixels) =>
      Math.max(1, Math.round(pixels * scale)),
    );
    const outputSize = rotateSize({ width, height }, rotation);
    const canvas = createCanvas(outputSize.width, outputSize.height);
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.translate(canvas.width / 2, canvas.height / 2);
    context.rotate((rotation * Math.PI) / 180);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, -width / 2, -height / 2, width, height);
    await fileStore.appendBytes(outputPath, await canvas.encode('jpeg', JPEG_QUALITY));
  }

  return {
    saveImage,
    flattenImage: async (path, outputPath, { maxDimension }) =>
      saveImage(await fileStore.getFileUri(path), outputPath, { rotation: 0, maxDimension }),
    async getImageSize(path) {
      const { width, height } = await loadImageFile(await fileStore.getFileUri(path));
      return { width, height };
    },
  };
}
