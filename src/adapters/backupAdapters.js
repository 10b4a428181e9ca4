import * as SecureStore from 'expo-secure-store';
import QuickCrypto from 'react-native-quick-crypto';
import { createCipher } from './cipher.js';
import { createCloudDrive } from './cloudDrive.js';
import { createKeyStore } from './keyStore.js';

// Keeps the key out of iCloud Keychain and of device backups that move to another phone.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const secureStorage = {
  getItem: (name) => SecureStore.getItemAsync(name, SECURE_STORE_OPTIONS),
  setItem: (name, value) => SecureStore.setItemAsync(name, value, SECURE_STORE_OPTIONS),
  removeItem: (name) => SecureStore.deleteItemAsync(name, SECURE_STORE_OPTIONS),
};

export function createBackupAdapters({ filePicker, shareSheet }) {
  return {
    cloudDrive: createCloudDrive({ filePicker, shareSheet }),
    cipher: createCipher(QuickCrypto),
    keyStore: createKeyStore(secureStorage),
  };
}
