import { createDamagedError } from './validation.js';

const LENGTH_BYTES = 4;
const MAX_RECORD_BYTES = 64 * 1024 * 1024;

/** Writes a JSON object, preceded by its length in bytes. */
export async function writeRecord(chunkWriter, record) {
  const jsonBytes = new TextEncoder().encode(JSON.stringify(record));
  const lengthBytes = new Uint8Array(LENGTH_BYTES);
  new DataView(lengthBytes.buffer).setUint32(0, jsonBytes.length);
  await chunkWriter.writeBytes(lengthBytes);
  await chunkWriter.writeBytes(jsonBytes);
}

export async function readRecord(chunkReader) {
  const length = new DataView((await chunkReader.readBytes(LENGTH_BYTES)).buffer).getUint32(0);
  if (length > MAX_RECORD_BYTES) {
    throw createDamagedError(`record length ${length} exceeds MAX_RECORD_BYTES ${MAX_RECORD_BYTES}`);
  }
  const json = new TextDecoder().decode(await chunkReader.readBytes(length));
  try {
    return JSON.parse(json);
  } catch (error) {
    throw createDamagedError('a record is not valid JSON', error);
  }
}
