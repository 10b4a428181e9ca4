import { deleteBackupKey } from '../../../src/services/backup/backupKey.js';
import {
  confirmBackupSaved,
  dismissBackupNotice,
  getBackupStatus,
} from '../../../src/services/backup/backupStatus.js';
import { getTimestamp } from '../../../src/services/dates.js';
import { renameManual, saveLastViewedPage } from '../../../src/services/manuals/manuals.js';
import { addProduct, deleteProduct } from '../../../src/services/products/products.js';
import { addTwoProducts, backUpToDrive, restoreBytes } from '../../support/backupFixtures.js';
import { openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual } from '../../support/testManuals.js';

// The clock starts at 2025-04-05.
async function openChangedLibrary() {
  const context = await openTestLibrary();
  const product = await addProduct(context, { name: 'Oven' });
  return { context, product };
}

function getStatusOn(context, today) {
  context.controls.setState({ today });
  return getBackupStatus(context);
}

const confirmBackupNow = (context) => confirmBackupSaved(context, { createdAt: getTimestamp(context) });

test.each([
  ['2025-05-04', false],
  ['2025-05-05', true],
])('on %s the notice for a change of 2025-04-05 has isNoticeDue %s', async (today, isNoticeDue) => {
  const { context } = await openChangedLibrary();

  expect(await getStatusOn(context, today)).toMatchObject({ isNoticeDue });
});

test('counts the 30 days from the first change, not the latest', async () => {
  const { context } = await openChangedLibrary();
  context.controls.setState({ today: '2025-05-01' });
  await addProduct(context, { name: 'Fridge' });

  expect(await getStatusOn(await restartTestLibrary(context), '2025-05-05')).toMatchObject({
    isNoticeDue: true,
  });
});

test('shows no notice when nothing changed after the backup', async () => {
  const { context } = await openChangedLibrary();
  await confirmBackupNow(context);

  expect(await getStatusOn(context, '2026-04-05')).toEqual({
    daysSinceBackup: 365,
    hasPendingChanges: false,
    isNoticeDue: false,
  });
});

test('shows no notice for an empty library', async () => {
  const { context, product } = await openChangedLibrary();
  await deleteProduct(context, product.id);

  expect(await getStatusOn(context, '2025-06-01')).toMatchObject({ isNoticeDue: false });
});

test.each([
  ['2025-06-03', false],
  ['2025-06-04', true],
])('on %s a notice dismissed on 2025-05-05 has isNoticeDue %s', async (today, isNoticeDue) => {
  const { context } = await openChangedLibrary();
  context.controls.setState({ today: '2025-05-05' });
  await dismissBackupNotice(context);

  expect(await getStatusOn(context, today)).toMatchObject({ isNoticeDue });
});

test('does not count a backup that the user has not confirmed', async () => {
  const { context } = await openChangedLibrary();
  await backUpToDrive(context);

  expect(await getBackupStatus(context)).toMatchObject({ daysSinceBackup: null, hasPendingChanges: true });
});

test('keeps a change made between the backup and its confirmation', async () => {
  const { context } = await openChangedLibrary();

  await confirmBackupSaved(context, { createdAt: '2025-04-04T00:00:00.000Z' });

  expect(await getBackupStatus(context)).toMatchObject({ hasPendingChanges: true });
});

test.each([
  ['renaming a manual', true, (context, manual) => renameManual(context, manual.id, 'Quick guide')],
  ['turning a page', false, (context, manual) => saveLastViewedPage(context, manual.id, 1)],
])('after %s hasPendingChanges is %s', async (description, hasPendingChanges, changeManual) => {
  const { context, product } = await openChangedLibrary();
  const manual = await addReadyManual(context, {
    productId: product.id,
    pages: ['Hold the button to start.'],
  });
  await confirmBackupNow(context);

  await changeManual(context, manual);

  expect(await getBackupStatus(context)).toMatchObject({ hasPendingChanges });
});

test('treats a restored and re-indexed library as backed up on the date of its backup', async () => {
  const context = await openTestLibrary();
  await addTwoProducts(context);
  await restoreBytes(context, await backUpToDrive(context));
  const restoredContext = await restartTestLibrary(context);
  await restoredContext.manualQueue.waitUntilIdle();

  expect(await getStatusOn(restoredContext, '2025-04-08')).toMatchObject({
    daysSinceBackup: 3,
    hasPendingChanges: false,
  });
});

test('deleteBackupKey forgets the last backup', async () => {
  const { context } = await openChangedLibrary();
  await confirmBackupNow(context);
  await deleteBackupKey(context);

  expect(await getBackupStatus(context)).toMatchObject({ daysSinceBackup: null });
});
