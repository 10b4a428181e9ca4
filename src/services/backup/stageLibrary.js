import {
  createEmptyDatabase,
  markManualsForIndexing,
  selectRestorableColumns,
} from '../../database/backupTables.js';
import { selectManualIds } from '../../database/manuals.js';
import { openDatabase } from '../../database/openDatabase.js';
import { selectReferencedFiles } from '../../database/referencedFiles.js';
import { insertRows } from '../../database/rows.js';
import { DATABASE_FILE_NAME, resolveLibraryPath } from '../library/paths.js';
import { createDamagedError, requireSafeFilePath, requireSafeName } from './format/validation.js';
import { stageRestoredSettings } from './restoredSettings.js';

const CONSTRAINT_ERROR_PATTERN = /constraint failed|datatype mismatch/i;

async function withDatabase(database, task) {
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

/** Table and column names become SQL, so each must be one that the schema defines. */
async function restoreRows(transaction, columnNames, table, rows) {
  const hasSchemaColumns = (row) =>
    Object.keys(row).length === columnNames.length && columnNames.every((name) => name in row);
  if (!columnNames || !rows.every(hasSchemaColumns)) {
    throw createDamagedError(`the rows of table ${table} do not match the schema`);
  }
  try {
    await insertRows(transaction, table, rows);
  } catch (error) {
    if (!CONSTRAINT_ERROR_PATTERN.test(error.message)) throw error;
    throw createDamagedError(`a row of table ${table} is invalid: ${error.message}`, error);
  }
}

async function extractArchive(context, libraryId, database, archive, onProgress) {
  const columnsByTable = await selectRestorableColumns(database);
  return database.runTransaction((transaction) =>
    archive.readEntries({
      onRows: (table, rows) => restoreRows(transaction, columnsByTable.get(table), table, rows),
      onFileBytes: (path, bytes) =>
        context.fileStore.appendBytes(resolveLibraryPath({ libraryId }, path), bytes),
      onProgress,
    }),
  );
}

/** The app opens and deletes the paths in rows, and names a cache directory after each manual id. */
async function validatePaths(database, knownPaths) {
  (await selectManualIds(database)).forEach(requireSafeName);
  for (const { path } of await selectReferencedFiles(database)) {
    requireSafeFilePath(path);
    if (!knownPaths.has(path)) throw createDamagedError(`a row names ${path}, which the backup lacks`);
  }
}

/** Fills the inactive library `libraryId` from `archive`, and validates it. It touches nothing else. */
export async function stageLibrary(context, libraryId, archive, reportProgress) {
  const { manifest } = archive;
  const databasePath = resolveLibraryPath({ libraryId }, DATABASE_FILE_NAME);

  // The rows go into the schema that they came from; openDatabase then applies the later migrations.
  const emptyDatabase = await createEmptyDatabase(context.sqlite, databasePath, manifest.schemaVersion);
  const filePaths = await withDatabase(emptyDatabase, (database) =>
    extractArchive(context, libraryId, database, archive, reportProgress),
  );
  await withDatabase(await openDatabase(context.sqlite, databasePath), async (database) => {
    await validatePaths(database, new Set([...filePaths, ...manifest.missingPaths]));
    await markManualsForIndexing(database);
  });
  await stageRestoredSettings(context, libraryId, manifest);
}
