import { SCHEMA_VERSION } from '../../database/backupTables.js';
import { AppError, detectDiskFull } from '../errors.js';
import { activateLibrary } from '../library/activeLibrary.js';
import { createTemporaryPath, LIBRARIES_DIRECTORY } from '../library/paths.js';
import { DriveUnavailable } from './driveUnavailable.js';
import { openArchive } from './format/archiveReader.js';
import { derivePassphraseKey, normalizePassphrase, readHeader } from './format/header.js';
import {
  createProgressReporter,
  requireFreeSpace,
  runExclusively,
  summarizeManifest,
  throwIfCancelled,
} from './operation.js';
import { stageLibrary } from './stageLibrary.js';

/** Deletes the local copy that pickBackupFile made. If that fails, the next start deletes it. */
export function discardBackupFile({ fileStore }, { path }) {
  return fileStore.deleteFile(path).catch(() => {});
}

async function importBackupFile({ fileStore }, uri, path) {
  try {
    await fileStore.importFile(uri, path);
  } catch (error) {
    throw error instanceof AppError ? error : new DriveUnavailable(error);
  }
}

/**
 * Lets the user choose a file in their drive, and checks its header. Returns
 * { path, fileName, byteLength, modifiedAt (a Date or null) }, or null if they cancel.
 */
export async function pickBackupFile(context) {
  const pickedFile = await context.cloudDrive.getBackup();
  if (pickedFile === null) return null;
  const path = createTemporaryPath(context, 'restore.dogear');
  try {
    await importBackupFile(context, pickedFile.uri, path);
    await readHeader(context, path);
    return {
      path,
      fileName: pickedFile.name,
      byteLength: await context.fileStore.getFileSize(path),
      modifiedAt: await context.cloudDrive.getLastModified(),
    };
  } catch (error) {
    await discardBackupFile(context, { path });
    throw error;
  }
}

/** Checks `passphrase` against the file at `path`. Returns { path, passphraseKey, summary } for restoreBackup. */
export async function unlockBackup(context, { path }, passphrase) {
  if (normalizePassphrase(passphrase) === '') throw new AppError('PASSPHRASE_MISSING', 'passphrase is empty');
  const passphraseKey = await derivePassphraseKey(
    context.cipher,
    passphrase,
    await readHeader(context, path),
  );
  const { manifest } = await openArchive(context, path, passphraseKey);
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion ${manifest.schemaVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`;
    throw new AppError('BACKUP_TOO_NEW', message);
  }
  return { path, passphraseKey, summary: summarizeManifest(manifest) };
}

/**
 * Replaces the library with an unlocked backup. `options` holds an optional `signal` and
 * onProgress({ stage: 'restore', percent }). The active library is untouched until the final write, after
 * which the caller must reopen it.
 */
export function restoreBackup(context, { path, passphraseKey }, options = {}) {
  return runExclusively(context, async () => {
    await requireFreeSpace(context, await context.fileStore.getFileSize(path));
    const libraryId = context.idGenerator.createId();
    try {
      const archive = await openArchive(context, path, passphraseKey);
      await stageLibrary(context, libraryId, archive, createProgressReporter('restore', options));
      throwIfCancelled(options.signal);
    } catch (error) {
      // If this fails too, the next start deletes the inactive directory.
      await context.fileStore.deleteDirectory(`${LIBRARIES_DIRECTORY}/${libraryId}`).catch(() => {});
      throw error;
    }
    // Outside the try block: a write that reports a failure may have been stored, and then the directory is live.
    await detectDiskFull(() => activateLibrary(context, libraryId));
  });
}
