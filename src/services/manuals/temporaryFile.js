import { TEMPORARY_DIRECTORY } from '../library/paths.js';

/** Runs `task` with an unused adapter path, and then deletes whatever file is left there. */
export async function withTemporaryFile({ fileStore, idGenerator }, extension, task) {
  const path = `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}.${extension}`;
  try {
    return await task(path);
  } finally {
    await fileStore.deleteFile(path);
  }
}
