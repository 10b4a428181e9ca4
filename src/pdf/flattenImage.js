import { AppError } from '../services/errors.js';
import { readBytes } from './loadPdfDocument.js';
import { encodeCanvas } from './renderPage.js';

/**
 * Returns the image at `path` on a white background, as a base64 JPEG of at most `maxDimension` pixels a
 * side. It needs a DOM canvas, which on the phone only the PDF engine's WebView has.
 */
export async function flattenImage(files, path, maxDimension) {
  const bytes = await readBytes(files, path, 0, await files.getFileSize(path));
  const image = await createImageBitmap(new Blob([bytes])).catch((cause) => {
    throw new AppError('IMAGE_UNREADABLE', `decoding ${path} failed: ${cause.message}`, { cause });
  });
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const graphics = canvas.getContext('2d');
  graphics.fillStyle = 'white';
  graphics.fillRect(0, 0, canvas.width, canvas.height);
  graphics.imageSmoothingQuality = 'high';
  graphics.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return encodeCanvas(canvas);
}
