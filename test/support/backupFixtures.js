import fs from 'node:fs';
import { join } from 'node:path';
import { createNodeBackupAdapters } from '../../scripts/adapters/backupAdapters.js';
import { createNodeFileStore } from '../../scripts/adapters/fileStore.js';
import { BACKED_UP_TABLES } from '../../src/database/backupTables.js';
import { selectReferencedFiles } from '../../src/database/referencedFiles.js';
import { insertRows } from '../../src/database/rows.js';
import { askQuestion } from '../../src/services/answers/questions.js';
import { setBackupPassphrase } from '../../src/services/backup/backupKey.js';
import { createBackup, sendBackup } from '../../src/services/backup/createBackup.js';
import { createArchiveWriter } from '../../src/services/backup/format/archiveWriter.js';
import { derivePassphraseKey } from '../../src/services/backup/format/header.js';
import { pickBackupFile, restoreBackup, unlockBackup } from '../../src/services/backup/restoreBackup.js';
import { createLibraryFilePath, resolveLibraryPath } from '../../src/services/library/paths.js';
import { addProduct } from '../../src/services/products/products.js';
import { addMaintenanceTask } from '../../src/services/reminders/tasks.js';
import { getSettings } from '../../src/services/settings/settings.js';
import { createTemporaryDirectory } from './teardown.js';
import { addReadyManual } from './testManuals.js';

export const PASSPHRASE = 'correct horse battery';
export const FIXTURE_PATH = join(process.cwd(), 'test/fixtures/backup-v1.dogear');
export const FIXTURE_PASSPHRASE = 'dogear fixture v1';

export function setPassphrase(context, passphrase = PASSPHRASE) {
  return setBackupPassphrase(context, { passphrase, confirmation: passphrase });
}

/** Adds a receipt whose file holds `bytes`, and returns the file's library-relative path. */
export async function addReceiptFile(context, productId, bytes) {
  const filePath = createLibraryFilePath(context, 'jpg');
  await context.fileStore.appendBytes(resolveLibraryPath(context, filePath), bytes);
  const id = context.idGenerator.createId();
  await insertRows(context.database, 'receipts', [
    { id, productId, fileType: 'image', filePath, createdAt: '2025-04-01T10:00:00.000Z' },
  ]);
  return filePath;
}

/** Adds a dishwasher and an oven with a manual each, three reminders, a receipt and a question. */
export async function addTwoProducts(context) {
  const warranty = { purchaseDate: '2024-03-01', warrantyMonths: 24 };
  const dishwasher = await addProduct(context, {
    name: 'Dishwasher',
    notes: 'غسالة 🍽️\n"quoted"',
    ...warranty,
  });
  const oven = await addProduct(context, { name: 'Oven', ...warranty });
  await addReadyManual(context, {
    productId: dishwasher.id,
    title: 'Dishwasher guide',
    pages: ['Loading\nPut plates in the lower basket.', 'Error codes\nE5: drain blocked'],
  });
  await addReadyManual(context, {
    productId: oven.id,
    title: 'Oven guide',
    pages: ['Child lock\nHold the clock button for three seconds to turn on the child lock.'],
  });
  const task = { title: 'Clean the filter', intervalDays: 90, lastDone: '2025-03-01' };
  await addMaintenanceTask(context, { productId: dishwasher.id, ...task });
  await addReceiptFile(context, oven.id, new Uint8Array([1, 2, 3]));
  await askQuestion(context, { text: 'what does error E5 mean?' });
  return { dishwasher, oven };
}

/** Returns every backed-up row, the content of every referenced file, and the settings. */
export async function readLibraryState(context) {
  await context.manualQueue.waitUntilIdle();
  const state = { rows: {}, files: {}, settings: await getSettings(context) };
  for (const table of BACKED_UP_TABLES) {
    state.rows[table] = await context.database.selectRows(`SELECT * FROM ${table} ORDER BY rowid`);
  }
  for (const { path } of await selectReferencedFiles(context.database)) {
    state.files[path] = fs.readFileSync(
      join(context.rootDirectory, resolveLibraryPath(context, path)),
      'base64',
    );
  }
  return state;
}

/** Backs up to the fake drive under PASSPHRASE, and returns the file's bytes. */
export async function backUpToDrive(context) {
  await setPassphrase(context);
  await sendBackup(context, await createBackup(context));
  return fs.readFileSync(context.cloudDrive.filePaths.at(-1));
}

/** Puts `bytes` in the fake drive and restores them. The caller restarts the library. */
export async function restoreBytes(context, bytes, passphrase = PASSPHRASE, options = {}) {
  context.cloudDrive.addFile('backup.dogear', bytes);
  const backup = await unlockBackup(context, await pickBackupFile(context), passphrase);
  await restoreBackup(context, backup, options);
}

/**
 * Returns the bytes of an authentic backup with any content. `tables` maps a name to rows, and `files` is
 * [{ path, bytes }]. One PBKDF2 iteration keeps the tests quick.
 */
export async function createArchiveBytes({ tables = {}, files = [], manifest, chunkBytes, passphrase } = {}) {
  const directory = createTemporaryDirectory();
  const adapters = { ...createNodeBackupAdapters(), fileStore: createNodeFileStore(directory) };
  const key = await derivePassphraseKey(adapters.cipher, passphrase ?? PASSPHRASE, { iterationCount: 1 });
  const archive = await createArchiveWriter(adapters, 'backup', key, chunkBytes);
  await archive.writeManifest({
    createdAt: '2025-03-01T12:00:00.000Z',
    schemaVersion: 1,
    settings: {},
    rowCounts: Object.fromEntries(Object.entries(tables).map(([table, rows]) => [table, rows.length])),
    fileCount: files.length,
    missingPaths: [],
    ...manifest,
  });
  for (const [table, rows] of Object.entries(tables)) await archive.writeRows(table, rows);
  for (const { path, bytes } of files) {
    await archive.startFile({ path, byteLength: bytes.length });
    await archive.writeFileBytes(bytes);
  }
  await archive.finishArchive();
  return fs.readFileSync(join(directory, 'backup'));
}

export function flipBit(bytes, offset, bitIndex = 0) {
  const changedBytes = Buffer.from(bytes);
  changedBytes[offset] ^= 1 << bitIndex;
  return changedBytes;
}
