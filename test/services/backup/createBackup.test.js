import { jest } from '@jest/globals';
import { loadBackupKey } from '../../../src/services/backup/backupKey.js';
import { createBackup, sendBackup } from '../../../src/services/backup/createBackup.js';
import { openArchive } from '../../../src/services/backup/format/archiveReader.js';
import { AppError } from '../../../src/services/errors.js';
import { resolveLibraryPath } from '../../../src/services/library/paths.js';
import { addProduct } from '../../../src/services/products/products.js';
import { DEFAULT_SETTINGS } from '../../../src/services/settings/settings.js';
import { addReceiptFile, addTwoProducts, flipBit, setPassphrase } from '../../support/backupFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';

const LARGE_FILE_BYTES = 3_000_000;

async function openLibraryWithLargeFile() {
  const context = await openTestLibrary();
  const product = await addProduct(context, { name: 'Dishwasher' });
  const filePath = await addReceiptFile(context, product.id, new Uint8Array(LARGE_FILE_BYTES));
  await setPassphrase(context);
  return { context, filePath: resolveLibraryPath(context, filePath) };
}

const listOutputFiles = (context) => context.fileStore.listDirectory('temporary/backup');

test('returns the file name, date and counts', async () => {
  const context = await openTestLibrary();
  await addTwoProducts(context);
  await setPassphrase(context);

  expect(await createBackup(context)).toMatchObject({
    fileName: 'Backup-2025-04-05.dogear',
    summary: { productCount: 2, manualCount: 2, reminderCount: 3, missingFileCount: 0 },
  });
});

test('refuses to run without a passphrase', async () => {
  await expect(createBackup(await openTestLibrary())).rejects.toMatchObject({ code: 'BACKUP_KEY_MISSING' });
});

test('writes no plaintext', async () => {
  const { context } = await openLibraryWithLargeFile();
  const { path, byteLength } = await createBackup(context);

  expect(Buffer.from(await context.fileStore.readRange(path, 0, byteLength)).includes('Dishwasher')).toBe(
    false,
  );
});

test('gives each backup under one passphrase its own salt and IV prefix', async () => {
  const { context } = await openLibraryWithLargeFile();
  const readNewHeader = async () => context.fileStore.readRange((await createBackup(context)).path, 0, 73);
  const [first, second] = [await readNewHeader(), await readNewHeader()];

  expect(first.slice(34, 66)).not.toEqual(second.slice(34, 66));
  expect(first.slice(66)).not.toEqual(second.slice(66));
});

test('holds every setting except the last backup time, and nothing else from the key-value store', async () => {
  const { context } = await openLibraryWithLargeFile();
  const { manifest } = await openArchive(
    context,
    (await createBackup(context)).path,
    await loadBackupKey(context),
  );
  const { lastBackupAt, ...expectedSettings } = DEFAULT_SETTINGS;

  expect(manifest.settings).toEqual(expectedSettings);
});

test('reports both stages up to 100 percent', async () => {
  const { context } = await openLibraryWithLargeFile();
  const reports = [];

  await createBackup(context, { onProgress: (progress) => reports.push(progress) });

  expect(reports.filter(({ percent }) => percent >= 100).map(({ stage }) => stage)).toEqual([
    'encrypt',
    'verify',
  ]);
});

test('reads a large file in parts', async () => {
  const { context } = await openLibraryWithLargeFile();
  const readRange = jest.spyOn(context.fileStore, 'readRange');

  await createBackup(context);

  expect(Math.max(...readRange.mock.calls.map(([, , length]) => length))).toBeLessThan(LARGE_FILE_BYTES / 2);
});

test.each(['encrypt', 'verify'])('leaves no file after a cancel in the %s stage', async (cancelledStage) => {
  const { context } = await openLibraryWithLargeFile();
  const controller = new AbortController();
  const onProgress = ({ stage, percent }) => stage === cancelledStage && percent > 30 && controller.abort();

  await expect(createBackup(context, { signal: controller.signal, onProgress })).rejects.toMatchObject({
    code: 'BACKUP_CANCELLED',
  });
  expect(await listOutputFiles(context)).toEqual([]);
});

test('discards a file that the storage corrupted', async () => {
  const { context } = await openLibraryWithLargeFile();
  const { appendBytes } = context.fileStore;
  context.fileStore.appendBytes = (path, bytes) =>
    appendBytes(path, bytes.length > 1000 ? flipBit(bytes, 0) : bytes);

  await expect(createBackup(context)).rejects.toMatchObject({ code: 'BACKUP_VERIFICATION_FAILED' });
  expect(await listOutputFiles(context)).toEqual([]);
});

test('says how much storage is lacking', async () => {
  const { context } = await openLibraryWithLargeFile();
  context.fileStore.getAvailableBytes = async () => 1_000_000;

  await expect(createBackup(context)).rejects.toMatchObject({
    code: 'BACKUP_NO_SPACE',
    details: { megabytes: 2 },
  });
});

test('leaves no file when the disk fills part-way', async () => {
  const { context } = await openLibraryWithLargeFile();
  const { appendBytes, getFileSize } = context.fileStore;
  context.fileStore.appendBytes = async (path, bytes) => {
    if ((await getFileSize(path)) > 1_000_000) throw new AppError('DISK_FULL', 'injected');
    return appendBytes(path, bytes);
  };

  await expect(createBackup(context)).rejects.toMatchObject({ code: 'DISK_FULL' });
  expect(await listOutputFiles(context)).toEqual([]);
});

test('counts a file that is already missing, and backs up the rest', async () => {
  const { context, filePath } = await openLibraryWithLargeFile();
  await context.fileStore.deleteFile(filePath);

  expect((await createBackup(context)).summary).toMatchObject({ productCount: 1, missingFileCount: 1 });
});

test('fails when a file disappears while it is copied', async () => {
  const { context, filePath } = await openLibraryWithLargeFile();
  const onProgress = ({ percent }) => percent > 30 && context.fileStore.deleteFile(filePath);

  await expect(createBackup(context, { onProgress })).rejects.toMatchObject({
    code: 'BACKUP_FILE_UNREADABLE',
  });
});

test('keeps its snapshot consistent while products are added', async () => {
  const { context } = await openLibraryWithLargeFile();
  const additions = [];
  const warranty = { purchaseDate: '2025-01-01', warrantyMonths: 12 };

  const { summary } = await createBackup(context, {
    onProgress: () => additions.push(addProduct(context, { name: 'Oven', ...warranty })),
  });
  await Promise.all(additions);

  expect(summary).toMatchObject({ productCount: 1, reminderCount: 0 });
});

test('completes both of two backups that start together', async () => {
  const { context } = await openLibraryWithLargeFile();

  const [first, second] = await Promise.all([createBackup(context), createBackup(context)]);

  expect(second.byteLength).toBe(first.byteLength);
});

test('sendBackup throws DriveUnavailable for an unavailable drive', async () => {
  const { context } = await openLibraryWithLargeFile();
  context.controls.setState({ drive: 'unavailable' });

  await expect(sendBackup(context, await createBackup(context))).rejects.toMatchObject({
    name: 'DriveUnavailable',
  });
});
