import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createAppLinks } from './appLinks.js';
import { createBackupAdapters } from './backupAdapters.js';
import { createBilling } from './billing.js';
import { DatePicker } from './DatePicker.js';
import { createFilePicker } from './filePicker.js';
import { createFileStore } from './fileStore.js';
import { createManualAdapters } from './manualAdapters.js';
import { createNotifier } from './notifier.js';
import { createPdfPrinter } from './pdfPrinter.js';
import { createShareSheet } from './shareSheet.js';
import { createSqlite } from './sqlite.js';
// No extension: Metro picks textGenerator.ios.js or textGenerator.android.js.
import { createTextGenerator } from './textGenerator';
import { createTranslator } from './translator.js';
import { createViewAdapters } from './viewAdapters.js';

export function createPhoneAdapters() {
  const fileStore = createFileStore();
  const filePicker = createFilePicker();
  const shareSheet = createShareSheet({ fileStore });
  return {
    fileStore,
    filePicker,
    shareSheet,
    DatePicker,
    sqlite: createSqlite(),
    keyValueStore: AsyncStorage,
    clock: { getCurrentTime: () => new Date() },
    idGenerator: { createId: () => randomUUID() },
    deviceLocale: { getLanguageCode: () => getLocales()[0].languageCode },
    appLinks: createAppLinks(),
    notifier: createNotifier(),
    textGenerator: createTextGenerator(),
    translator: createTranslator(),
    billing: createBilling(),
    pdfPrinter: createPdfPrinter({ fileStore }),
    ...createManualAdapters({ fileStore }),
    ...createViewAdapters(),
    ...createBackupAdapters({ fileStore, filePicker, shareSheet }),
  };
}
