import PQueue from 'p-queue';
import { AppError } from '../errors.js';
import { resetBackupStatus } from './backupStatus.js';
import { derivePassphraseKey } from './format/header.js';
import { passphraseSchema } from './passphraseSchema.js';

// The iOS keychain outlives an uninstall and keyValueStore does not, so a key without this marker belongs to
// an earlier installation. Using it would encrypt backups with a passphrase that the user may not remember.
const KEY_MARKER = 'backupKeySet';

// A load between saving the key and saving its marker would delete the new key.
const keyQueue = new PQueue({ concurrency: 1 });

/** Returns { key, salt, iterationCount }, or null if this installation has no passphrase. */
export function loadBackupKey({ keyStore, keyValueStore }) {
  return keyQueue.add(async () => {
    if (await keyValueStore.getItem(KEY_MARKER)) return keyStore.loadKey();
    await keyStore.deleteKey();
    return null;
  });
}

export async function hasBackupKey(context) {
  return (await loadBackupKey(context)) !== null;
}

/** Sets or changes the passphrase from { passphrase, confirmation }. Only the derived key is stored. */
export async function setBackupPassphrase(context, input) {
  const result = passphraseSchema.safeParse(input);
  if (!result.success) {
    throw new AppError(
      'PASSPHRASE_INVALID',
      `passphrase input is invalid (${result.error.issues[0].message})`,
    );
  }
  const passphraseKey = await derivePassphraseKey(context.cipher, result.data.passphrase);
  await keyQueue.add(async () => {
    await context.keyStore.saveKey(passphraseKey);
    await context.keyValueStore.setItem(KEY_MARKER, 'true');
  });
  context.changes.publishChange('backup');
}

/** Deletes the key, the last backup time and the record of changes that are not backed up. */
export async function deleteBackupKey(context) {
  await keyQueue.add(async () => {
    await context.keyValueStore.removeItem(KEY_MARKER);
    await context.keyStore.deleteKey();
  });
  await resetBackupStatus(context, null);
}
