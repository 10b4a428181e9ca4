import { wrap } from 'comlink';
import { detectDiskFull } from '../../src/services/errors.js';

function createPreviewFileStore(storage) {
  const writeBlob = (path, blob) => detectDiskFull(() => storage.writeBlob(path, blob));
  const copyFile = async (sourcePath, path) => writeBlob(path, await storage.readFile(sourcePath));
  return {
    copyFile,
    appendBytes: (path, bytes) => detectDiskFull(() => storage.appendBytes(path, bytes)),
    importFile: async (uri, path) => writeBlob(path, await (await fetch(uri)).blob()),
    deleteFile: (path) => storage.deleteEntry(path),
    deleteDirectory: (path) => storage.deleteEntry(path),
    getFileSize: (path) => storage.getFileSize(path),
    getFileUri: async (path) => URL.createObjectURL(await storage.readFile(path)),
    listDirectory: (path) => storage.listDirectory(path),
    // The browser's pickers and camera keep their results in memory.
    clearSystemCache: async () => {},
    async readRange(path, offset, length) {
      const file = await storage.readFile(path);
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    },
    async moveFile(sourcePath, path) {
      await copyFile(sourcePath, path);
      await storage.deleteEntry(sourcePath);
    },
    async getAvailableBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

/** Returns `sqlite` and `fileStore` over the browser's private file system. */
export function createPreviewStorageAdapters() {
  const storage = wrap(new Worker('/storageWorker.js', { type: 'module' }));
  return {
    sqlite: { openConnection: (path) => storage.openConnection(path) },
    fileStore: createPreviewFileStore(storage),
  };
}
