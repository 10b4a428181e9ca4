import fs from 'node:fs';
import fc from 'fast-check';
import { MIGRATIONS } from '../../../src/database/migrations/index.js';
import { answerQuestion } from '../../../src/services/answers/answerQuestion.js';
import { formatAnswerText } from '../../../src/services/answers/formatAnswerText.js';
import { loadBackupKey } from '../../../src/services/backup/backupKey.js';
import { createBackup, sendBackup } from '../../../src/services/backup/createBackup.js';
import { pickBackupFile, unlockBackup } from '../../../src/services/backup/restoreBackup.js';
import { resolveLibraryPath } from '../../../src/services/library/paths.js';
import { addManualFromLink } from '../../../src/services/manuals/linkManual.js';
import { listUnreadyManuals } from '../../../src/services/manuals/manuals.js';
import { addProduct, listProducts } from '../../../src/services/products/products.js';
import { syncNotifications } from '../../../src/services/reminders/notificationSync.js';
import { getSettings, updateSettings } from '../../../src/services/settings/settings.js';
import {
  addReceiptFile,
  addTwoProducts,
  backUpToDrive,
  PASSPHRASE,
  readLibraryState,
  restoreBytes,
  setPassphrase,
} from '../../support/backupFixtures.js';
import { addTeardownTask } from '../../support/teardown.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';

async function restoreOnNewPhone(bytes, controls) {
  const context = await openTestLibrary(createTestAdapters({ controls }));
  await restoreBytes(context, bytes);
  const restoredContext = await restartTestLibrary(context);
  await restoredContext.manualQueue.waitUntilIdle();
  return restoredContext;
}

async function openFilledLibrary() {
  const context = await openTestLibrary();
  await addTwoProducts(context);
  return context;
}

const listProductNames = async (context) => (await listProducts(context)).map((product) => product.name);

test('restores every row and file on another phone', async () => {
  const context = await openFilledLibrary();
  const { rows, files } = await readLibraryState(context);

  expect(await readLibraryState(await restoreOnNewPhone(await backUpToDrive(context)))).toMatchObject({
    rows,
    files,
  });
});

test('restores any product text and receipt bytes', async () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 10 });
  const entry = fc.record({ brand: text, notes: text, bytes: fc.uint8Array() });
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { maxLength: 4 }), async (entries) => {
      const context = await openTestLibrary();
      for (const { bytes, ...fields } of entries) {
        await addReceiptFile(context, (await addProduct(context, { name: 'Oven', ...fields })).id, bytes);
      }
      const { rows, files } = await readLibraryState(context);

      expect(await readLibraryState(await restoreOnNewPhone(await backUpToDrive(context)))).toMatchObject({
        rows,
        files,
      });
    }),
    { seed: 20250405, numRuns: 6 },
  );
});

test('shows the date and counts before anything is restored', async () => {
  const context = await openFilledLibrary();
  await backUpToDrive(context);

  expect((await unlockBackup(context, await pickBackupFile(context), PASSPHRASE)).summary).toMatchObject({
    createdAt: expect.stringContaining('2025-04-0'),
    productCount: 2,
    manualCount: 2,
    reminderCount: 3,
  });
});

test('returns null when the user cancels the picker', async () => {
  expect(await pickBackupFile(await openTestLibrary())).toBeNull();
});

test('replaces what was added after the backup', async () => {
  const context = await openFilledLibrary();
  const bytes = await backUpToDrive(context);
  await addProduct(context, { name: 'Kettle' });

  await restoreBytes(context, bytes);

  expect(await listProductNames(await restartTestLibrary(context))).toEqual(['Dishwasher', 'Oven']);
});

test.each([
  ['what does error E5 mean?', 'drain blocked'],
  ['how do I turn on the child lock?', 'Hold the clock button'],
])('answers %j from the restored manuals', async (text, expectedText) => {
  const context = await restoreOnNewPhone(await backUpToDrive(await openFilledLibrary()));

  expect(formatAnswerText(await answerQuestion(context, { text, productId: null }))).toContain(expectedText);
});

test('schedules the notifications of the restored reminders', async () => {
  const controls = { notificationPermission: 'granted' };
  const context = await openTestLibrary(createTestAdapters({ controls }));
  await addTwoProducts(context);
  await syncNotifications(context);
  const expectedNotifications = await context.notifier.listScheduledNotifications();

  const restoredContext = await restoreOnNewPhone(await backUpToDrive(context), controls);
  await restoredContext.stopBackgroundTasks();

  expect(expectedNotifications).not.toEqual([]);
  expect(await restoredContext.notifier.listScheduledNotifications()).toEqual(
    expect.arrayContaining(expectedNotifications),
  );
});

test('restores the settings', async () => {
  const context = await openTestLibrary();
  const settings = { appearance: 'dark', targetLanguage: 'fr', notificationsEnabled: false };
  await updateSettings(context, settings);

  expect(await getSettings(await restoreOnNewPhone(await backUpToDrive(context)))).toMatchObject(settings);
});

test('applies the restored settings only once', async () => {
  const context = await restoreOnNewPhone(await backUpToDrive(await openTestLibrary()));
  await updateSettings(context, { appearance: 'dark' });

  expect(await getSettings(await restartTestLibrary(context))).toMatchObject({ appearance: 'dark' });
});

test('does not carry the key to another phone', async () => {
  expect(
    await loadBackupKey(await restoreOnNewPhone(await backUpToDrive(await openTestLibrary()))),
  ).toBeNull();
});

test('opens an earlier backup with its own passphrase after a change', async () => {
  const context = await openFilledLibrary();
  const bytes = await backUpToDrive(context);
  await setPassphrase(context, 'a newer passphrase');

  await restoreBytes(context, bytes, PASSPHRASE);

  expect(await listProductNames(await restartTestLibrary(context))).toEqual(['Dishwasher', 'Oven']);
});

test('encrypts a later backup with the changed passphrase', async () => {
  const context = await openTestLibrary();
  await setPassphrase(context);
  await setPassphrase(context, 'a newer passphrase');
  await sendBackup(context, await createBackup(context));
  const bytes = fs.readFileSync(context.cloudDrive.filePaths[0]);

  await expect(restoreBytes(context, bytes, PASSPHRASE)).rejects.toMatchObject({
    code: 'BACKUP_WRONG_PASSPHRASE',
  });
});

test('restores a backup that lacks a file which was missing when it was made', async () => {
  const context = await openTestLibrary();
  const product = await addProduct(context, { name: 'Oven' });
  const filePath = await addReceiptFile(context, product.id, new Uint8Array(1));
  await context.fileStore.deleteFile(resolveLibraryPath(context, filePath));

  expect(await listProductNames(await restoreOnNewPhone(await backUpToDrive(context)))).toEqual(['Oven']);
});

test('keeps a link that waits for a connection in the queue', async () => {
  const controls = { network: 'offline' };
  const context = await openTestLibrary(createTestAdapters({ controls }));
  const product = await addProduct(context, { name: 'Oven' });
  await addManualFromLink(context, { productId: product.id, link: 'https://manuals.example/oven.pdf' });

  const restoredContext = await restoreOnNewPhone(await backUpToDrive(context), controls);

  expect(await listUnreadyManuals(restoredContext)).toMatchObject([{ status: 'downloading' }]);
});

test('applies later migrations to the rows of an older backup', async () => {
  const context = await openTestLibrary();
  await addProduct(context, { name: 'Oven', serial: 'A1' });
  const bytes = await backUpToDrive(context);
  MIGRATIONS.push('ALTER TABLE products RENAME COLUMN serial TO serialNumber');
  addTeardownTask(() => MIGRATIONS.pop());

  expect(await listProducts(await restoreOnNewPhone(bytes))).toMatchObject([{ serialNumber: 'A1' }]);
});
