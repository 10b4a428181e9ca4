import { readLatin1Text } from '../../manuals/readLatin1Text.js';
import { createYieldControl } from '../../yieldControl.js';

// A smaller image is an icon or a logo, and has too few pixels for lines of text.
const MIN_IMAGE_DIMENSION = 500;
const CHUNK_BYTES = 32 * 1024;
const OVERLAP_BYTES = 64;
// "/Width 12 0 R" is an indirect reference, whose value may be large.
const DIMENSION_PATTERN = /\/(?:Width|Height)\s+(\d+)(\s+\d+\s+R)?/g;

function hasLargeDimension(text) {
  return [...text.matchAll(DIMENSION_PATTERN)].some(
    ([, pixels, reference]) => reference !== undefined || Number(pixels) >= MIN_IMAGE_DIMENSION,
  );
}

/**
 * Returns true if the PDF at `path` embeds an image that is large enough to show text. An image's dictionary
 * is never compressed or encrypted, so a search of the bytes finds it without parsing any page.
 */
export async function hasLargeImage(fileStore, path) {
  const byteLength = await fileStore.getFileSize(path);
  const yieldControl = createYieldControl();
  for (let offset = 0; offset < byteLength; offset += CHUNK_BYTES - OVERLAP_BYTES) {
    if (hasLargeDimension(await readLatin1Text(fileStore, path, offset, CHUNK_BYTES))) return true;
    await yieldControl();
  }
  return false;
}
