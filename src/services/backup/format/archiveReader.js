import { createChunkReader } from './chunkStream.js';
import { authenticateHeader, readHeader } from './header.js';
import { readRecord } from './records.js';
import { createDamagedError, requireSafeFilePath, requireSafeName } from './validation.js';

const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isColumnValue = (value) => value === null || typeof value === 'string' || typeof value === 'number';
const isRow = (row) => isObject(row) && Object.values(row).every(isColumnValue);

function parseManifest(record) {
  const { type, ...manifest } = record ?? {};
  const isValid =
    type === 'manifest' &&
    typeof manifest.createdAt === 'string' &&
    !Number.isNaN(Date.parse(manifest.createdAt)) &&
    isCount(manifest.schemaVersion) &&
    manifest.schemaVersion > 0 &&
    isObject(manifest.settings) &&
    isObject(manifest.rowCounts) &&
    Object.values(manifest.rowCounts).every(isCount) &&
    isCount(manifest.fileCount) &&
    Array.isArray(manifest.missingPaths);
  if (!isValid) throw createDamagedError('the first record is not a valid manifest');
  Object.keys(manifest.rowCounts).forEach(requireSafeName);
  return manifest;
}

async function readEntries(chunkReader, manifest, { onRows, onFileBytes, onProgress }) {
  const remainingRowCounts = new Map(Object.entries(manifest.rowCounts));
  const filePaths = new Set();

  async function readRows({ table, rows }) {
    if (!remainingRowCounts.has(table) || !Array.isArray(rows) || !rows.every(isRow)) {
      throw createDamagedError(`the rows record for table ${JSON.stringify(table)} is invalid`);
    }
    remainingRowCounts.set(table, remainingRowCounts.get(table) - rows.length);
    await onRows?.(table, rows);
    await onProgress?.(chunkReader.getReadFraction());
  }

  async function readFile({ path, byteLength }) {
    requireSafeFilePath(path);
    if (filePaths.has(path) || !isCount(byteLength)) {
      throw createDamagedError(`file ${path} is repeated or has an invalid byteLength ${byteLength}`);
    }
    filePaths.add(path);
    if (byteLength === 0) await onFileBytes?.(path, new Uint8Array(0));
    let remainingBytes = byteLength;
    while (remainingBytes > 0) {
      const bytes = await chunkReader.readPart(remainingBytes);
      remainingBytes -= bytes.length;
      await onFileBytes?.(path, bytes);
      await onProgress?.(chunkReader.getReadFraction());
    }
  }

  while (!chunkReader.isAtEnd()) {
    const record = await readRecord(chunkReader);
    if (record?.type === 'rows') await readRows(record);
    else if (record?.type === 'file') await readFile(record);
    else throw createDamagedError(`record type ${JSON.stringify(record?.type)} is unknown`);
  }
  if (
    filePaths.size !== manifest.fileCount ||
    [...remainingRowCounts.values()].some((count) => count !== 0)
  ) {
    throw createDamagedError('the row or file counts differ from the manifest');
  }
  return filePaths;
}

/**
 * Authenticates the backup at `path` and reads its manifest. `readEntries(handlers)` streams the rest to the
 * optional async handlers onRows(table, rows), onFileBytes(path, bytes) and onProgress(fraction), and returns
 * the set of file paths. What the handlers received is complete and valid only once it resolves.
 */
export async function openArchive(adapters, path, passphraseKey) {
  const header = await readHeader(adapters, path);
  const streamParameters = await authenticateHeader(adapters.cipher, header, passphraseKey);
  const chunkReader = await createChunkReader(adapters, path, streamParameters);
  const manifest = parseManifest(await readRecord(chunkReader));
  return { manifest, readEntries: (handlers) => readEntries(chunkReader, manifest, handlers) };
}
