import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { applyDriveControl } from '../../dev/standIns/driveControl.js';
import { createNodeBackupAdapters } from '../../scripts/adapters/backupAdapters.js';
import { createTemporaryDirectory } from '../support/teardown.js';

/** A drive in a temporary directory. getBackup returns the newest file, or cancels if there is none. */
function createDirectoryDrive(fileStore) {
  const filePaths = [];

  function addFile(name, bytes) {
    const path = join(createTemporaryDirectory(), name);
    fs.writeFileSync(path, bytes);
    filePaths.push(path);
  }

  return {
    filePaths,
    addFile,
    async putBackup(path) {
      addFile(basename(path), fs.readFileSync(fileURLToPath(await fileStore.getFileUri(path))));
    },
    async getBackup() {
      const path = filePaths.at(-1);
      return path
        ? { uri: pathToFileURL(path).href, name: basename(path), size: fs.statSync(path).size }
        : null;
    },
    getLastModified: async () => new Date(fs.statSync(filePaths.at(-1)).mtimeMs),
  };
}

export function createBackupFakes({ fileStore, controls }) {
  return {
    ...createNodeBackupAdapters(),
    cloudDrive: applyDriveControl(createDirectoryDrive(fileStore), controls),
  };
}
