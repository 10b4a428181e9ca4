import { truncateWriteAheadLog } from '../../database/writeAheadLog.js';
import { deleteLibraryFiles } from './libraryFiles.js';
import { getManualCacheDirectory } from './paths.js';

/** Removes what deleted rows leave behind: `files`, the page caches of `manualIds`, and text in the log. */
export async function eraseDeletedContent(context, { files, manualIds }) {
  const libraryPaths = files.map((file) => file.path);
  await deleteLibraryFiles(context, libraryPaths);
  for (const manualId of manualIds) {
    await context.fileStore.deleteDirectory(getManualCacheDirectory(context, manualId));
  }
  await truncateWriteAheadLog(context.database);
}
