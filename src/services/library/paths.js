// Adapters take paths relative to the app's data directory. Rows hold paths relative to their library,
// so a restore into another library directory rewrites no row.

export const LIBRARIES_DIRECTORY = 'libraries';
export const TEMPORARY_DIRECTORY = 'temporary';
export const FILES_DIRECTORY = 'files';
export const CACHE_DIRECTORY = 'cache';
export const DATABASE_FILE_NAME = 'library.db';

/** Converts a path that is relative to a library into a path for adapters. */
export function resolveLibraryPath({ libraryId }, libraryPath) {
  return `${LIBRARIES_DIRECTORY}/${libraryId}/${libraryPath}`;
}

/** Returns an unused library-relative path. Clean-up skips it, because its row may not exist yet. */
export function createLibraryFilePath(context, extension) {
  const libraryPath = `${FILES_DIRECTORY}/${context.idGenerator.createId()}.${extension}`;
  context.createdFilePaths.add(libraryPath);
  return libraryPath;
}

/** Returns an unused adapter path, which the next start deletes. A share sheet shows `fileName`. */
export function createTemporaryPath({ idGenerator }, fileName) {
  return `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}/${fileName}`;
}

/** Returns the adapter path of the directory for a manual's rendered pages. */
export function getManualCacheDirectory(context, manualId) {
  return resolveLibraryPath(context, `${CACHE_DIRECTORY}/${manualId}`);
}
