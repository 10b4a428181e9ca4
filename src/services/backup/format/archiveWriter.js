import { createChunkWriter } from './chunkStream.js';
import { createHeader, DEFAULT_CHUNK_BYTES } from './header.js';
import { writeRecord } from './records.js';

/**
 * Starts a backup file at `path`. Write the manifest first, then rows, then files, and finish the archive.
 * Each startFile must be followed by writeFileBytes calls that total its `byteLength`.
 */
export async function createArchiveWriter(adapters, path, passphraseKey, chunkBytes = DEFAULT_CHUNK_BYTES) {
  const { headerBytes, streamParameters } = await createHeader(adapters.cipher, passphraseKey, chunkBytes);
  await adapters.fileStore.appendBytes(path, headerBytes);
  const chunkWriter = createChunkWriter(adapters, path, streamParameters);
  return {
    writeManifest: (manifest) => writeRecord(chunkWriter, { type: 'manifest', ...manifest }),
    writeRows: (table, rows) => writeRecord(chunkWriter, { type: 'rows', table, rows }),
    startFile: (file) =>
      writeRecord(chunkWriter, { type: 'file', path: file.path, byteLength: file.byteLength }),
    writeFileBytes: chunkWriter.writeBytes,
    finishArchive: chunkWriter.finishStream,
  };
}
