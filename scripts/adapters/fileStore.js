import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { detectDiskFull } from '../../src/services/errors.js';

export function createNodeFileStore(rootDirectory) {
  const resolvePath = (path) => join(rootDirectory, path);

  function writeFile(path, write) {
    return detectDiskFull(() => {
      fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
      write(resolvePath(path));
    });
  }

  return {
    async readRange(path, offset, length) {
      const descriptor = fs.openSync(resolvePath(path));
      try {
        // The read overwrites every returned byte, so the memory is not zeroed first.
        const bytes = new Uint8Array(Buffer.allocUnsafeSlow(length).buffer);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    appendBytes: (path, bytes) => writeFile(path, (target) => fs.appendFileSync(target, bytes)),
    importFile: (uri, path) => writeFile(path, (target) => fs.copyFileSync(fileURLToPath(uri), target)),
    copyFile: (sourcePath, path) =>
      writeFile(path, (target) => fs.copyFileSync(resolvePath(sourcePath), target)),
    moveFile: (sourcePath, path) =>
      writeFile(path, (target) => fs.renameSync(resolvePath(sourcePath), target)),
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (path) => fs.rmSync(resolvePath(path), { force: true, recursive: true }),
    getFileSize: async (path) => fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    getFileUri: async (path) => pathToFileURL(resolvePath(path)).href,
    async listDirectory(path) {
      if (!fs.existsSync(resolvePath(path))) return [];
      return fs
        .readdirSync(resolvePath(path), { withFileTypes: true })
        .map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
    async getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    // Node has no picker or camera, so nothing is cached outside rootDirectory.
    clearSystemCache: async () => {},
  };
}
