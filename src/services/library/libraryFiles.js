import { resolveLibraryPath } from './paths.js';

export async function deleteLibraryFiles(context, libraryPaths) {
  for (const libraryPath of libraryPaths) {
    await context.fileStore.deleteFile(resolveLibraryPath(context, libraryPath));
  }
}

export function getLibraryFileUri(context, libraryPath) {
  return context.fileStore.getFileUri(resolveLibraryPath(context, libraryPath));
}
