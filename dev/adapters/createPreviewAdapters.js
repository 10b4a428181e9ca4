import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFilePicker } from '../../src/adapters/filePicker.js';
import { createStandIns } from '../standIns/createStandIns.js';
import { createPreviewBackupAdapters } from './backupAdapters.js';
import { DatePicker } from './DatePicker.js';
import { createPreviewManualAdapters } from './manualAdapters.js';
import { createPreviewPdfPrinter } from './pdfPrinter.js';
import { createPreviewStorageAdapters } from './storageAdapters.js';
import { createPreviewViewAdapters } from './viewAdapters.js';

function createDownloadingShareSheet(fileStore) {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = await fileStore.getFileUri(path);
      link.download = path.split('/').at(-1);
      link.click();
    },
  };
}

export function createPreviewAdapters({ controls, languageCode }) {
  const { sqlite, fileStore } = createPreviewStorageAdapters();
  const filePicker = createFilePicker();
  const shareSheet = createDownloadingShareSheet(fileStore);
  return {
    sqlite,
    fileStore,
    filePicker,
    shareSheet,
    DatePicker,
    idGenerator: { createId: () => crypto.randomUUID() },
    deviceLocale: { getLanguageCode: () => languageCode },
    pdfPrinter: createPreviewPdfPrinter({ fileStore }),
    ...createStandIns(controls, AsyncStorage),
    ...createPreviewManualAdapters({ fileStore, controls }),
    ...createPreviewViewAdapters({ controls }),
    ...createPreviewBackupAdapters({ fileStore, filePicker, shareSheet, controls }),
  };
}
