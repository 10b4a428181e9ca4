import { BACKED_UP_TABLES, countRows, readTablePages, SCHEMA_VERSION } from '../../database/backupTables.js';
import { selectReferencedFiles } from '../../database/referencedFiles.js';
import { getTimestamp } from '../dates.js';
import { AppError } from '../errors.js';
import { resolveLibraryPath } from '../library/paths.js';
import { DEFAULT_CHUNK_BYTES } from './format/header.js';
import { requireFreeSpace } from './operation.js';
import { getBackedUpSettings } from './restoredSettings.js';

// A typical row is a page's text and layout. The figure only weights rows against files in the progress.
const ESTIMATED_ROW_BYTES = 8000;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** A row whose file is gone is still backed up, so that one lost photo does not block every backup. */
async function measureFiles(context, transaction) {
  const files = [];
  const missingPaths = [];
  for (const path of new Set((await selectReferencedFiles(transaction)).map((file) => file.path))) {
    const byteLength = await context.fileStore.getFileSize(resolveLibraryPath(context, path));
    if (byteLength === null) missingPaths.push(path);
    else files.push({ path, byteLength });
  }
  return { files, missingPaths };
}

async function createManifest(context, transaction, { files, missingPaths }) {
  const rowCounts = {};
  for (const table of BACKED_UP_TABLES) rowCounts[table] = await countRows(transaction, table);
  return {
    createdAt: getTimestamp(context),
    schemaVersion: SCHEMA_VERSION,
    settings: await getBackedUpSettings(context),
    rowCounts,
    fileCount: files.length,
    missingPaths,
  };
}

async function readFilePart(context, file, offset) {
  const length = Math.min(DEFAULT_CHUNK_BYTES, file.byteLength - offset);
  const createReadError = (cause) =>
    new AppError('BACKUP_FILE_UNREADABLE', `cannot read ${length} bytes at ${offset} of ${file.path}`, {
      cause,
    });
  const bytes = await context.fileStore
    .readRange(resolveLibraryPath(context, file.path), offset, length)
    .catch((error) => Promise.reject(createReadError(error)));
  if (bytes.length !== length) throw createReadError();
  return bytes;
}

/** Writes the manifest, every backed-up row and every referenced file to `archive`. Returns the manifest. */
export async function writeLibrary(context, archive, reportProgress) {
  let totalBytes = 0;
  let writtenBytes = 0;

  function addProgress(byteCount) {
    writtenBytes += byteCount;
    return reportProgress(writtenBytes / totalBytes);
  }

  // One transaction makes the counts, the rows and the file list a consistent snapshot. A stored file never
  // changes, so the files are copied after it, while the database is available again.
  const { manifest, files } = await context.database.runTransaction(async (transaction) => {
    const inventory = await measureFiles(context, transaction);
    const fileBytes = sumValues(inventory.files.map((file) => file.byteLength));
    await requireFreeSpace(context, fileBytes);

    const newManifest = await createManifest(context, transaction, inventory);
    totalBytes = fileBytes + sumValues(Object.values(newManifest.rowCounts)) * ESTIMATED_ROW_BYTES;
    await archive.writeManifest(newManifest);
    for (const table of BACKED_UP_TABLES) {
      await readTablePages(transaction, table, async (rows) => {
        await archive.writeRows(table, rows);
        await addProgress(rows.length * ESTIMATED_ROW_BYTES);
      });
    }
    return { manifest: newManifest, files: inventory.files };
  });

  for (const file of files) {
    await archive.startFile(file);
    for (let offset = 0; offset < file.byteLength; offset += DEFAULT_CHUNK_BYTES) {
      const bytes = await readFilePart(context, file, offset);
      await archive.writeFileBytes(bytes);
      await addProgress(bytes.length);
    }
  }
  await archive.finishArchive();
  return manifest;
}
