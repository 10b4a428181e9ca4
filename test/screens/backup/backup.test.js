import { screen, waitFor } from '@testing-library/react-native';
import { confirmBackupSaved } from '../../../src/services/backup/backupStatus.js';
import { addProduct } from '../../../src/services/products/products.js';
import { setPassphrase } from '../../support/backupFixtures.js';
import { fillNewPassphrase, startBackup } from '../../support/backupSteps.js';
import { pressControl, pressTab, renderApp } from '../../support/renderApp.js';

async function seedProductAndKey(context) {
  await addProduct(context, { name: 'Oven' });
  await setPassphrase(context);
}

async function openPassphraseScreen(options) {
  const app = await renderApp(options);
  await pressTab('Settings');
  await pressControl(/^Backup passphrase/);
  return app;
}

describe('passphrase', () => {
  test.each([
    ['Use at least 8 characters.', 'short', 'short'],
    ['The two passphrases don’t match.', 'first passphrase', 'second passphrase'],
  ])('shows %j beside its field', async (message, passphrase, confirmation) => {
    await openPassphraseScreen();
    await fillNewPassphrase(passphrase, confirmation);
    await pressControl('Save passphrase');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('can be shown while it is typed', async () => {
    await openPassphraseScreen();
    await pressControl('Show passphrase');

    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
  });

  test('can be changed', async () => {
    const { adapters } = await openPassphraseScreen({ seed: setPassphrase });
    const previousKey = await adapters.keyStore.loadKey();
    await fillNewPassphrase('a newer passphrase');
    await pressControl('Save passphrase');

    expect(await screen.findByText('Passphrase changed')).toBeOnTheScreen();
    expect(await adapters.keyStore.loadKey()).not.toEqual(previousKey);
  });
});

describe('Back up now', () => {
  test('sets the last backup time when the user confirms', async () => {
    await renderApp({ seed: seedProductAndKey });
    await startBackup();
    await pressControl('Yes, it’s saved');

    expect(await screen.findByText('Backed up today')).toBeOnTheScreen();
  });

  test('sets no backup time when the user closes the question', async () => {
    await renderApp({ seed: seedProductAndKey });
    await startBackup();
    await screen.findByText('Is it in your drive?');
    await pressControl('Close');

    expect(await screen.findByText('Not backed up yet')).toBeOnTheScreen();
  });

  test('offers the same file again when the user did not save it', async () => {
    const { adapters } = await renderApp({ seed: seedProductAndKey });
    await startBackup();
    await pressControl('No, choose where to save it');

    await waitFor(() => expect(adapters.cloudDrive.filePaths).toHaveLength(2));
  });

  test('explains an unavailable drive, and succeeds on a retry', async () => {
    const { adapters } = await renderApp({ seed: seedProductAndKey, controls: { drive: 'unavailable' } });
    await startBackup();
    await screen.findByText(/^Your drive isn’t available/);
    adapters.controls.setState({ drive: 'available' });
    await pressControl('Try again');

    expect(await screen.findByText('Is it in your drive?')).toBeOnTheScreen();
  });

  test('sends nothing to the drive after a cancel', async () => {
    const { adapters } = await renderApp({ seed: seedProductAndKey });
    let resumeBackup;
    const spaceCheck = new Promise((resolve) => (resumeBackup = () => resolve(Infinity)));
    adapters.fileStore.getAvailableBytes = () => spaceCheck;
    await startBackup();
    await screen.findByRole('progressbar', { name: 'Encrypting your library' });

    await pressControl('Cancel');
    resumeBackup();

    await waitFor(async () => expect(await adapters.fileStore.listDirectory('temporary/backup')).toEqual([]));
    expect(adapters.cloudDrive.filePaths).toEqual([]);
  });

  test('the banner counts the days since the last backup', async () => {
    await renderApp({ seed: (context) => confirmBackupSaved(context, { createdAt: '2025-04-02T12:00:00' }) });
    await pressTab('Settings');

    expect(await screen.findByText('Backed up 3 days ago')).toBeOnTheScreen();
  });
});

describe('the notice on Home', () => {
  async function seedMonthOldChange(context) {
    await seedProductAndKey(context);
    context.controls.setState({ today: '2025-05-05' });
  }

  test('goes away after a confirmed backup', async () => {
    await renderApp({ seed: seedMonthOldChange });
    await pressControl('Back up now');
    await pressControl('Yes, it’s saved');
    await screen.findByRole('heading', { name: 'Your home' });

    await waitFor(() => expect(screen.queryByText('Time for a backup')).toBeNull());
  });

  test('can be dismissed', async () => {
    await renderApp({ seed: seedMonthOldChange });
    await pressControl('Not now');

    await waitFor(() => expect(screen.queryByText('Time for a backup')).toBeNull());
  });
});
