import { createCloudDrive } from '../../src/adapters/cloudDrive.js';
import { createKeyStore } from '../../src/adapters/keyStore.js';
import { applyDriveControl } from '../standIns/driveControl.js';
import { createWebCipher } from '../standIns/webCipher.js';

/** The preview's drive is the browser's download directory, and its key is in localStorage. */
export function createPreviewBackupAdapters({ filePicker, shareSheet, controls }) {
  return {
    cloudDrive: applyDriveControl(createCloudDrive({ filePicker, shareSheet }), controls),
    cipher: createWebCipher(),
    keyStore: createKeyStore(window.localStorage),
  };
}
