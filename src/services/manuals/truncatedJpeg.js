const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const SIGNATURE_BYTES = 2;
const MAX_SEGMENT_COUNT = 1000;
const SEARCH_CHUNK_BYTES = 64 * 1024;

/** Returns the offset of the pixel data, or null if the segments are malformed. It skips the EXIF thumbnail. */
async function findScanOffset(fileStore, path) {
  let offset = SIGNATURE_BYTES;
  for (let segmentCount = 0; segmentCount < MAX_SEGMENT_COUNT; segmentCount += 1) {
    const [prefix, marker, lengthHigh, lengthLow] = await fileStore.readRange(path, offset, 4);
    if (prefix !== MARKER_PREFIX || lengthLow === undefined) return null;
    if (marker === START_OF_SCAN) return offset;
    offset += 2 + lengthHigh * 256 + lengthLow;
  }
  return null;
}

function hasEndMarker(bytes) {
  let index = bytes.indexOf(END_OF_IMAGE);
  while (index !== -1 && bytes[index - 1] !== MARKER_PREFIX) index = bytes.indexOf(END_OF_IMAGE, index + 1);
  return index !== -1;
}

/**
 * Returns true if a JPEG's pixel data has no end marker; decoders accept such a file and fill the rest with
 * grey. The marker need not be last, since phones append depth maps and videos.
 */
export async function isJpegTruncated(fileStore, path, byteLength) {
  const scanOffset = await findScanOffset(fileStore, path);
  if (scanOffset === null) return false;
  for (let end = byteLength; end > scanOffset; end -= SEARCH_CHUNK_BYTES) {
    // One byte of overlap finds a marker that spans two chunks.
    const start = Math.max(scanOffset, end - SEARCH_CHUNK_BYTES - 1);
    if (hasEndMarker(await fileStore.readRange(path, start, end - start))) return false;
  }
  return true;
}
