import crypto from 'node:crypto';
import { createMemoryKeyValueStore } from '../../../dev/standIns/keyValueStore.js';
import { createKeyStore } from '../../../src/adapters/keyStore.js';
import {
  deleteBackupKey,
  hasBackupKey,
  loadBackupKey,
  setBackupPassphrase,
} from '../../../src/services/backup/backupKey.js';
import { PASSPHRASE, setPassphrase } from '../../support/backupFixtures.js';
import { createTestAdapters, openTestLibrary } from '../../support/testLibrary.js';

test('derives the key by PBKDF2-HMAC-SHA256 with 600,000 iterations', async () => {
  const context = await openTestLibrary();
  await setPassphrase(context);
  const { key, salt } = await loadBackupKey(context);

  expect([...key]).toEqual([...crypto.pbkdf2Sync(PASSPHRASE, salt, 600_000, 32, 'sha256')]);
});

test('stores only the key, its salt and the iteration count', async () => {
  const storage = createMemoryKeyValueStore();
  await setPassphrase(await openTestLibrary(createTestAdapters({ keyStore: createKeyStore(storage) })));

  expect(Object.keys(JSON.parse(await storage.getItem('backupKey')))).toEqual([
    'key',
    'salt',
    'iterationCount',
  ]);
});

test('uses a new salt when the same passphrase is set again', async () => {
  const context = await openTestLibrary();
  await setPassphrase(context);
  const { salt } = await loadBackupKey(context);
  await setPassphrase(context);

  expect((await loadBackupKey(context)).salt).not.toEqual(salt);
});

test.each([
  ['is too short', { passphrase: 'seven77', confirmation: 'seven77' }],
  ['is only spaces', { passphrase: ' '.repeat(10), confirmation: ' '.repeat(10) }],
  ['differs from its confirmation', { passphrase: PASSPHRASE, confirmation: PASSPHRASE.toUpperCase() }],
])('rejects a passphrase that %s', async (description, input) => {
  const context = await openTestLibrary();

  await expect(setBackupPassphrase(context, input)).rejects.toMatchObject({ code: 'PASSPHRASE_INVALID' });
});

test('deletes a key that an earlier installation left in the keychain', async () => {
  const earlierInstallation = await openTestLibrary();
  await setPassphrase(earlierInstallation);
  const context = await openTestLibrary(createTestAdapters({ keyStore: earlierInstallation.keyStore }));

  expect(await hasBackupKey(context)).toBe(false);
  expect(await context.keyStore.loadKey()).toBeNull();
});

test('has no key when a device transfer copied the app data without the keychain', async () => {
  const context = await openTestLibrary();
  await setPassphrase(context);
  await context.keyStore.deleteKey();

  expect(await hasBackupKey(context)).toBe(false);
});

test('deleteBackupKey removes the key from the key store', async () => {
  const context = await openTestLibrary();
  await setPassphrase(context);
  await deleteBackupKey(context);

  expect(await context.keyStore.loadKey()).toBeNull();
});
