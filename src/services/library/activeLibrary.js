import { LIBRARIES_DIRECTORY } from './paths.js';

const ACTIVE_LIBRARY_KEY = 'activeLibraryId';

export async function listLibraryIds({ fileStore }) {
  const entries = await fileStore.listDirectory(LIBRARIES_DIRECTORY);
  return entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
}

export async function loadActiveLibraryId(adapters) {
  const storedId = await adapters.keyValueStore.getItem(ACTIVE_LIBRARY_KEY);
  if (storedId) return storedId;
  // If the key was lost but a library exists, a new id would make clean-up delete that library.
  const [existingId] = await listLibraryIds(adapters);
  const libraryId = existingId ?? adapters.idGenerator.createId();
  await adapters.keyValueStore.setItem(ACTIVE_LIBRARY_KEY, libraryId);
  return libraryId;
}

/**
 * Makes `libraryId` the active library with one write. The 'library' change makes the app close this
 * context and open the new library, which deletes the previous directory.
 */
export async function activateLibrary(context, libraryId) {
  await context.keyValueStore.setItem(ACTIVE_LIBRARY_KEY, libraryId);
  context.changes.publishChange('library');
}
