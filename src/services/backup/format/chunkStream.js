import { createIv, HEADER_BYTES, TAG_BYTES } from './header.js';
import { createDamagedError } from './validation.js';

// The header's tag uses counter 0.
const FIRST_CHUNK_COUNTER = 1;

/** Encrypts a byte stream and appends it to `path`, one authenticated chunk at a time. */
export function createChunkWriter({ cipher, fileStore }, path, { key, ivPrefix, chunkBytes }) {
  const buffer = new Uint8Array(chunkBytes);
  let bufferedBytes = 0;
  let counter = FIRST_CHUNK_COUNTER;

  async function flushChunk(isFinal) {
    const iv = createIv(ivPrefix, counter, isFinal);
    const plaintext = buffer.subarray(0, bufferedBytes);
    const { ciphertext, tag } = await cipher.encryptChunk({ key, iv, plaintext });
    await fileStore.appendBytes(path, ciphertext);
    await fileStore.appendBytes(path, tag);
    counter += 1;
    bufferedBytes = 0;
  }

  return {
    async writeBytes(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        // A full buffer is flushed only once more bytes arrive, because it may be the final chunk.
        if (bufferedBytes === chunkBytes) await flushChunk(false);
        const part = bytes.subarray(offset, offset + chunkBytes - bufferedBytes);
        buffer.set(part, bufferedBytes);
        bufferedBytes += part.length;
        offset += part.length;
      }
    },
    finishStream: () => flushChunk(true),
  };
}

/** Reads the stream that createChunkWriter wrote. No byte is returned before its chunk is authenticated. */
export async function createChunkReader({ cipher, fileStore }, path, { key, ivPrefix, chunkBytes }) {
  const fileBytes = await fileStore.getFileSize(path);
  let fileOffset = HEADER_BYTES;
  let counter = FIRST_CHUNK_COUNTER;
  let unreadBytes = new Uint8Array(0);

  async function decryptNextChunk() {
    const length = Math.min(chunkBytes + TAG_BYTES, fileBytes - fileOffset);
    if (length <= TAG_BYTES) throw createDamagedError(`the file ends before chunk ${counter} does`);
    const bytes = await fileStore.readRange(path, fileOffset, length);
    fileOffset += length;
    // Truncation and trailing bytes both put the final flag on a chunk that was written without it.
    const iv = createIv(ivPrefix, counter, fileOffset === fileBytes);
    const ciphertext = bytes.subarray(0, -TAG_BYTES);
    const plaintext = await cipher.decryptChunk({ key, iv, ciphertext, tag: bytes.subarray(-TAG_BYTES) });
    if (plaintext === null) throw createDamagedError(`chunk ${counter} failed authentication`);
    counter += 1;
    return plaintext;
  }

  /** Returns between 1 and `maxLength` bytes. */
  async function readPart(maxLength) {
    if (unreadBytes.length === 0) unreadBytes = await decryptNextChunk();
    const part = unreadBytes.subarray(0, maxLength);
    unreadBytes = unreadBytes.subarray(part.length);
    return part;
  }

  return {
    readPart,
    async readBytes(length) {
      const bytes = new Uint8Array(length);
      let offset = 0;
      while (offset < length) {
        const part = await readPart(length - offset);
        bytes.set(part, offset);
        offset += part.length;
      }
      return bytes;
    },
    isAtEnd: () => fileOffset === fileBytes && unreadBytes.length === 0,
    getReadFraction: () => fileOffset / fileBytes,
  };
}
