import { DriveUnavailable } from '../services/backup/driveUnavailable.js';
import { AppError, detectDiskFull } from '../services/errors.js';

// No system knows the .dogear extension, so a narrower filter would grey out the backup in the picker.
const PICKER_MIME_TYPES = ['*/*'];
const BACKUP_MIME_TYPE = 'application/octet-stream';

async function callDrive(operation) {
  try {
    return await detectDiskFull(operation);
  } catch (error) {
    throw error instanceof AppError && error.code === 'DISK_FULL' ? error : new DriveUnavailable(error);
  }
}

/** Reaches whichever drive the user has through the share sheet and the document picker. */
export function createCloudDrive({ filePicker, shareSheet }) {
  let pickedFile = null;
  return {
    putBackup: (path) => callDrive(() => shareSheet.shareFile(path, { mimeType: BACKUP_MIME_TYPE })),

    /** Returns { uri, name, size }, or null if the user cancels. */
    async getBackup() {
      pickedFile = await callDrive(() => filePicker.pickDocument({ mimeTypes: PICKER_MIME_TYPES }));
      return pickedFile;
    },

    /** Returns the modification time of the file that getBackup last returned, or null if it is unknown. */
    getLastModified: async () => (pickedFile?.lastModified ? new Date(pickedFile.lastModified) : null),
  };
}
