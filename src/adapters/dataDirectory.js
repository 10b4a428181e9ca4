import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

/** Returns the directory that adapter paths are relative to. Its URI changes when iOS updates the app. */
export function getDataDirectory() {
  return new Directory(Paths.document, 'dogear');
}

/** Creates the data directory, and keeps it out of the iCloud device backup. Android has allowBackup off. */
export async function prepareDataDirectory() {
  const directory = getDataDirectory();
  directory.create({ idempotent: true });
  if (Platform.OS !== 'ios') return;
  // excludeFromBackupKey adds the scheme itself.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.slice(FILE_SCHEME.length));
}
