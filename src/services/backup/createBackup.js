import { getToday } from '../dates.js';
import { AppError } from '../errors.js';
import { TEMPORARY_DIRECTORY } from '../library/paths.js';
import { loadBackupKey } from './backupKey.js';
import { openArchive } from './format/archiveReader.js';
import { createArchiveWriter } from './format/archiveWriter.js';
import { createProgressReporter, runExclusively, summarizeManifest, throwIfCancelled } from './operation.js';
import { writeLibrary } from './writeLibrary.js';

// A drive app may still read the file after the share sheet closes, so it stays until the next backup or start.
const OUTPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;

async function verifyBackupFile(context, path, passphraseKey, options) {
  try {
    const archive = await openArchive(context, path, passphraseKey);
    await archive.readEntries({ onProgress: createProgressReporter('verify', options) });
  } catch (error) {
    throwIfCancelled(options.signal);
    throw new AppError('BACKUP_VERIFICATION_FAILED', `read-back failed: ${error.message}`, { cause: error });
  }
}

/**
 * Encrypts the library into a temporary file and reads it back. `options` holds an optional `signal` and
 * onProgress({ stage: 'encrypt' | 'verify', percent }). Returns { path, fileName, byteLength, summary }.
 */
export async function createBackup(context, options = {}) {
  const passphraseKey = await loadBackupKey(context);
  if (passphraseKey === null) throw new AppError('BACKUP_KEY_MISSING', 'no backup passphrase is set');
  const fileName = `Backup-${getToday(context)}.dogear`;
  const path = `${OUTPUT_DIRECTORY}/${fileName}`;

  return runExclusively(context, async () => {
    throwIfCancelled(options.signal);
    await context.fileStore.deleteDirectory(OUTPUT_DIRECTORY);
    try {
      const archive = await createArchiveWriter(context, path, passphraseKey);
      const manifest = await writeLibrary(context, archive, createProgressReporter('encrypt', options));
      await verifyBackupFile(context, path, passphraseKey, options);
      const byteLength = await context.fileStore.getFileSize(path);
      return { path, fileName, byteLength, summary: summarizeManifest(manifest) };
    } catch (error) {
      await context.fileStore.deleteDirectory(OUTPUT_DIRECTORY);
      throw error;
    }
  });
}

/** Offers the file to the user's drive. This also resolves if they cancel, so confirmBackupSaved is separate. */
export function sendBackup({ cloudDrive }, backup) {
  return cloudDrive.putBackup(backup.path);
}
