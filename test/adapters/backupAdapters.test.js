import * as SecureStore from 'expo-secure-store';
import { createBackupAdapters } from '../../src/adapters/backupAdapters.js';
import { createDeviceFakes } from '../fakes/deviceFakes.js';

// quick-crypto mirrors node:crypto.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: jest.fn(async (name, value) => void items.set(name, value)),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});

const PASSPHRASE_KEY = { key: new Uint8Array([1, 2]), salt: new Uint8Array([3]), iterationCount: 600_000 };

function createAdapters(overrides) {
  const deviceFakes = { ...createDeviceFakes(), ...overrides };
  return { ...deviceFakes, ...createBackupAdapters(deviceFakes) };
}

const rejectWith = (message) => () => Promise.reject(new Error(message));

describe('keyStore', () => {
  test('loads the key that it saved', async () => {
    const { keyStore } = createAdapters();
    await keyStore.saveKey(PASSPHRASE_KEY);

    expect(await keyStore.loadKey()).toEqual(PASSPHRASE_KEY);
  });

  test('binds the key to this device', async () => {
    await createAdapters().keyStore.saveKey(PASSPHRASE_KEY);

    expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 6 });
  });

  test('loads null after a delete', async () => {
    const { keyStore } = createAdapters();
    await keyStore.saveKey(PASSPHRASE_KEY);
    await keyStore.deleteKey();

    expect(await keyStore.loadKey()).toBeNull();
  });
});

describe('cipher', () => {
  test('returns plain Uint8Arrays, which expo-file-system can write', async () => {
    const { cipher } = createAdapters();
    const message = { key: new Uint8Array(32), iv: new Uint8Array(12) };
    const { ciphertext, tag } = await cipher.encryptChunk({ ...message, plaintext: new Uint8Array(4) });
    const plaintext = await cipher.decryptChunk({ ...message, ciphertext, tag });

    expect(new Set([ciphertext, tag, plaintext].map((bytes) => bytes.constructor.name))).toEqual(
      new Set(['Uint8Array']),
    );
  });

  test('refuses a shortened tag', async () => {
    const { cipher } = createAdapters();
    const message = { key: new Uint8Array(32), iv: new Uint8Array(12) };
    const { ciphertext, tag } = await cipher.encryptChunk({ ...message, plaintext: new Uint8Array(4) });

    expect(await cipher.decryptChunk({ ...message, ciphertext, tag: tag.subarray(0, 12) })).toBeNull();
  });
});

describe('cloudDrive', () => {
  test('passes a backup to the share sheet', async () => {
    const { cloudDrive, shareSheet } = createAdapters();
    await cloudDrive.putBackup('temporary/backup.dogear');

    expect(shareSheet.sharedFiles).toEqual([
      { path: 'temporary/backup.dogear', mimeType: 'application/octet-stream' },
    ]);
  });

  test('throws DriveUnavailable when the share sheet fails', async () => {
    const { cloudDrive } = createAdapters({
      shareSheet: { shareFile: rejectWith('Failed to share the file') },
    });

    await expect(cloudDrive.putBackup('backup.dogear')).rejects.toMatchObject({ name: 'DriveUnavailable' });
  });

  test.each([
    ['The file couldn’t be opened', 'DRIVE_UNAVAILABLE'],
    ['write failed: ENOSPC (No space left on device)', 'DISK_FULL'],
  ])('reports the picker error %j as %s', async (message, code) => {
    const { cloudDrive } = createAdapters({ filePicker: { pickDocument: rejectWith(message) } });

    await expect(cloudDrive.getBackup()).rejects.toMatchObject({ code });
  });

  test('returns null when the picker is cancelled', async () => {
    expect(await createAdapters().cloudDrive.getBackup()).toBeNull();
  });

  test('returns the modification time of the picked file', async () => {
    const { cloudDrive, filePicker } = createAdapters();
    filePicker.nextFiles.push({ uri: 'file:///backup.dogear', lastModified: Date.UTC(2025, 3, 5) });
    await cloudDrive.getBackup();

    expect(await cloudDrive.getLastModified()).toEqual(new Date('2025-04-05T00:00:00Z'));
  });
});
