import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { detectDiskFull } from '../services/errors.js';
import { getDataDirectory } from './dataDirectory.js';

function getFile(path) {
  return new File(getDataDirectory(), path);
}

function getDirectory(path) {
  return new Directory(getDataDirectory(), path);
}

function deleteEntry(entry) {
  if (entry.exists) entry.delete();
}

function writeFile(path, write) {
  return detectDiskFull(() => {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return write(file);
  });
}

async function readRange(path, offset, length) {
  const handle = getFile(path).open(FileMode.ReadOnly);
  try {
    const readableLength = Math.min(length, handle.size - offset);
    if (readableLength <= 0) return new Uint8Array(0);
    handle.offset = offset;
    return handle.readBytes(readableLength);
  } finally {
    handle.close();
  }
}

function appendToFile(file, bytes) {
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** A picker's file is a copy in the cache, which is moved so that no second copy stays. Any other is copied. */
function importFile(uri, target) {
  const source = new File(uri);
  return source.uri.startsWith(Paths.cache.uri) ? source.move(target) : source.copy(target);
}

export function createFileStore() {
  return {
    readRange,
    appendBytes: (path, bytes) => writeFile(path, (file) => appendToFile(file, bytes)),
    importFile: (uri, path) => writeFile(path, (file) => importFile(uri, file)),
    copyFile: (sourcePath, path) =>
      writeFile(path, (file) => getFile(sourcePath).copy(file, { overwrite: true })),
    moveFile: (sourcePath, path) =>
      writeFile(path, (file) => getFile(sourcePath).move(file, { overwrite: true })),
    deleteFile: async (path) => deleteEntry(getFile(path)),
    deleteDirectory: async (path) => deleteEntry(getDirectory(path)),
    getFileUri: async (path) => getFile(path).uri,
    getAvailableBytes: async () => Paths.availableDiskSpace,
    clearSystemCache: async () => Paths.cache.list().forEach(deleteEntry),
    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async listDirectory(path) {
      const directory = getDirectory(path);
      if (!directory.exists) return [];
      return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
    },
  };
}
