import { jest } from '@jest/globals';
import { askQuestion } from '../../../src/services/answers/questions.js';
import { setBackupPassphrase } from '../../../src/services/backup/backupKey.js';
import { addCapturePage } from '../../../src/services/capture/captureDraft.js';
import { getPurchaseStates } from '../../../src/services/extras/entitlements.js';
import { purchaseExtra } from '../../../src/services/extras/purchases.js';
import { createTemporaryPath } from '../../../src/services/library/paths.js';
import { getPageImageUri } from '../../../src/services/manuals/pageImages.js';
import { listProducts } from '../../../src/services/products/products.js';
import {
  dismissPermissionPrompt,
  isPermissionPromptDue,
} from '../../../src/services/reminders/notificationPermission.js';
import { syncNotifications } from '../../../src/services/reminders/notificationSync.js';
import { deleteAllData } from '../../../src/services/settings/deleteAllData.js';
import { DEFAULT_SETTINGS, getSettings, updateSettings } from '../../../src/services/settings/settings.js';
import { addWarrantyProduct } from '../../support/reminderFixtures.js';
import { findFilesContaining } from '../../support/storedText.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual, createPickedImage } from '../../support/testManuals.js';

let context;
let product;
beforeEach(async () => {
  context = await openTestLibrary(createTestAdapters({ controls: { notificationPermission: 'granted' } }));
  product = await addWarrantyProduct(context, { name: 'Zorblat fridge' });
});

async function deleteAndReopen() {
  await deleteAllData(context);
  return restartTestLibrary(context);
}

test('opens an empty library', async () => {
  expect(await listProducts(await deleteAndReopen())).toEqual([]);
});

test('leaves no text of a product, manual, page preview, draft, question or shared file on disk', async () => {
  const text = 'Clean the zorblat valve with warm water and a soft brush once a month.';
  const manual = await addReadyManual(context, { productId: product.id, pages: [text] });
  await getPageImageUri(context, { manualId: manual.id, pageNumber: 1, size: 'thumbnail' });
  await addCapturePage(context, { productId: product.id, manualId: null }, createPickedImage(text).uri);
  await askQuestion(context, { text: 'How do I clean the zorblat valve?' });
  await context.fileStore.appendBytes(createTemporaryPath(context, 'report.pdf'), Buffer.from(text));
  expect(findFilesContaining(context.rootDirectory, 'zorblat').length).toBeGreaterThanOrEqual(5);

  await deleteAndReopen();
  expect(findFilesContaining(context.rootDirectory, 'zorblat')).toEqual([]);
});

test('cancels scheduled notifications', async () => {
  await syncNotifications(context);
  expect(await context.notifier.listScheduledNotifications()).toHaveLength(2);
  await (await deleteAndReopen()).stopBackgroundTasks();
  expect(await context.notifier.listScheduledNotifications()).toEqual([]);
});

test('deletes the backup key', async () => {
  await setBackupPassphrase(context, {
    passphrase: 'seven green kettles',
    confirmation: 'seven green kettles',
  });
  await deleteAllData(context);
  expect(await context.keyStore.loadKey()).toBeNull();
});

test("clears the system's caches", async () => {
  const clearSystemCache = jest.spyOn(context.fileStore, 'clearSystemCache');
  await deleteAllData(context);
  expect(clearSystemCache).toHaveBeenCalledTimes(1);
});

test('resets the settings', async () => {
  await updateSettings(context, { appearance: 'dark', targetLanguage: 'de', notificationsEnabled: false });
  expect(await getSettings(await deleteAndReopen())).toEqual(DEFAULT_SETTINGS);
});

test('forgets that the notification prompt was dismissed', async () => {
  context.controls.setState({ notificationPermission: 'undetermined' });
  await dismissPermissionPrompt(context);
  const newContext = await deleteAndReopen();
  await addWarrantyProduct(newContext);
  expect(await isPermissionPromptDue(newContext)).toBe(true);
});

test('keeps purchases', async () => {
  await purchaseExtra(context, 'home_report');
  expect(await getPurchaseStates(await deleteAndReopen())).toEqual({ home_report: 'owned' });
});

test('leaves the library whole when interrupted before its last step', async () => {
  jest.spyOn(context.notifier, 'clearNotifications').mockRejectedValueOnce(new Error('process terminated'));
  await expect(deleteAllData(context)).rejects.toThrow('process terminated');
  expect(await listProducts(await restartTestLibrary(context))).toEqual([product]);
});
