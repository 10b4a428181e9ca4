import { selectReferencedFiles } from '../../database/referencedFiles.js';
import { selectManualIds } from '../../database/manuals.js';
import { listLibraryIds } from './activeLibrary.js';
import { deleteLibraryFiles } from './libraryFiles.js';
import {
  CACHE_DIRECTORY,
  FILES_DIRECTORY,
  getManualCacheDirectory,
  LIBRARIES_DIRECTORY,
  resolveLibraryPath,
  TEMPORARY_DIRECTORY,
} from './paths.js';

/** Deletes temporary files, and each library that a restore or "Delete all data" replaced or abandoned. */
export async function removeInactiveDirectories(context) {
  await context.fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
  for (const libraryId of await listLibraryIds(context)) {
    if (libraryId === context.libraryId) continue;
    await context.fileStore.deleteDirectory(`${LIBRARIES_DIRECTORY}/${libraryId}`);
  }
}

async function listEntryNames(context, libraryDirectory) {
  const entries = await context.fileStore.listDirectory(resolveLibraryPath(context, libraryDirectory));
  return entries.map((entry) => entry.name);
}

/** Deletes the files and page caches that a crash left without a row. */
export async function removeOrphanedFiles(context) {
  const fileNames = await listEntryNames(context, FILES_DIRECTORY);
  const referencedPaths = new Set((await selectReferencedFiles(context.database)).map((file) => file.path));
  const orphanedPaths = fileNames
    .map((fileName) => `${FILES_DIRECTORY}/${fileName}`)
    .filter((path) => !referencedPaths.has(path) && !context.createdFilePaths.has(path));
  await deleteLibraryFiles(context, orphanedPaths);

  const cachedManualIds = await listEntryNames(context, CACHE_DIRECTORY);
  const manualIds = new Set(await selectManualIds(context.database));
  for (const manualId of cachedManualIds.filter((id) => !manualIds.has(id))) {
    await context.fileStore.deleteDirectory(getManualCacheDirectory(context, manualId));
  }
}
