import { screen } from '@testing-library/react-native';
import { addProduct } from '../../../src/services/products/products.js';
import { addTwoProducts, backUpToDrive, createArchiveBytes, flipBit } from '../../support/backupFixtures.js';
import { openRestoreFromSettings, pickAndUnlock } from '../../support/backupSteps.js';
import { pressControl, renderApp } from '../../support/renderApp.js';

const LARGE_FILES = [{ path: 'files/large.pdf', bytes: new Uint8Array(2_000_000) }];

async function seedBackupAndLaterProduct(context) {
  await addTwoProducts(context);
  await backUpToDrive(context);
  await addProduct(context, { name: 'Kettle' });
}

async function openRestoreWithFile(bytes) {
  const app = await renderApp();
  app.adapters.cloudDrive.addFile('backup.dogear', await bytes);
  await pressControl('Restore from a backup');
  return app;
}

test('shows the date of the backup and what it would replace', async () => {
  await renderApp({ seed: seedBackupAndLaterProduct });
  await openRestoreFromSettings();
  await pickAndUnlock();

  expect(await screen.findByRole('heading', { name: 'Backup from 5 Apr 2025' })).toBeOnTheScreen();
  expect(await screen.findByText(/including the 3 products here now/)).toBeOnTheScreen();
});

test('replaces the library after a confirmation', async () => {
  await renderApp({ seed: seedBackupAndLaterProduct });
  await openRestoreFromSettings();
  await pickAndUnlock();
  await screen.findByText(/products here now/);
  await pressControl('Restore this backup');
  await pressControl('Replace and restore');

  await screen.findByText('Backup restored');
  expect(await screen.findByText('Oven')).toBeOnTheScreen();
  expect(screen.queryByText('Kettle')).toBeNull();
});

test('keeps the library when the confirmation is cancelled', async () => {
  const { selectRows } = await renderApp({ seed: seedBackupAndLaterProduct });
  await openRestoreFromSettings();
  await pickAndUnlock();
  await pressControl('Restore this backup');
  await pressControl('Cancel');

  expect(await selectRows('SELECT name FROM products')).toContainEqual({ name: 'Kettle' });
});

test.each([
  [/^This file is empty/, ''],
  [/^This isn’t a Dogear backup/, '%PDF-1.7'],
  [/^This backup is damaged/, 'DOGEARBK'],
])('says %s before it asks for a passphrase', async (message, bytes) => {
  await openRestoreWithFile(bytes);
  await pressControl('Choose backup file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('explains an unavailable drive', async () => {
  await renderApp({ controls: { drive: 'unavailable' } });
  await pressControl('Restore from a backup');
  await pressControl('Choose backup file');

  expect(await screen.findByText(/^Your drive isn’t available/)).toBeOnTheScreen();
});

test('asks for an app update for a backup from a newer version', async () => {
  await openRestoreWithFile(createArchiveBytes({ manifest: { schemaVersion: 999 } }));
  await pickAndUnlock();

  expect(await screen.findByText(/newer version of Dogear/)).toBeOnTheScreen();
});

test.each([
  [
    /^This backup is damaged/,
    async () => flipBit(await createArchiveBytes({ files: LARGE_FILES }), 1_999_000),
  ],
  [
    /outside your library/,
    () => createArchiveBytes({ files: [{ path: '../other.txt', bytes: new Uint8Array(1) }] }),
  ],
])('says %s when unpacking fails', async (message, createBytes) => {
  await openRestoreWithFile(createBytes());
  await pickAndUnlock();
  await screen.findByRole('heading', { name: /^Backup from/ });
  await pressControl('Restore this backup');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('says how much storage to free', async () => {
  const { adapters } = await openRestoreWithFile(createArchiveBytes({ files: LARGE_FILES }));
  adapters.fileStore.getAvailableBytes = async () => 0;
  await pickAndUnlock();
  await pressControl('Restore this backup');

  expect(await screen.findByText(/Free at least 3 MB/)).toBeOnTheScreen();
});
