import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppError } from '../services/errors.js';

export function createShareSheet({ fileStore }) {
  return {
    /** Resolves the same way whether the user shares or cancels. The receiver may read the file afterwards. */
    async shareFile(path, { mimeType, title }) {
      if (!(await isAvailableAsync())) {
        throw new AppError('SHARING_UNAVAILABLE', 'expo-sharing isAvailableAsync returned false');
      }
      await shareAsync(await fileStore.getFileUri(path), { mimeType, dialogTitle: title });
    },
  };
}
