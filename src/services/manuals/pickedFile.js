import { AppError } from '../errors.js';
import { assertFileSize } from './limits.js';
import { withTemporaryFile } from './temporaryFile.js';

async function copyPickedFile({ fileStore }, uri, path) {
  try {
    await fileStore.importFile(uri, path);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('FILE_UNAVAILABLE', `copying the picked file failed: ${error.message}`, {
      cause: error,
    });
  }
}

/** Runs `task(path)` on a picker's or camera's `file` ({ uri, size }). No copy stays in the system's cache. */
export async function withPickedFile(context, file, task) {
  // Some document providers report no size; detectFileType then checks the copy.
  assertFileSize(file.size ?? 0);
  return withTemporaryFile(context, 'import', async (path) => {
    await copyPickedFile(context, file.uri, path);
    return task(path);
  });
}
