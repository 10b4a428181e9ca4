import { PASSPHRASE } from './backupFixtures.js';
import { fillField, pressControl, pressTab } from './renderApp.js';

export async function startBackup() {
  await pressTab('Settings');
  await pressControl('Back up now');
}

export async function fillNewPassphrase(passphrase = PASSPHRASE, confirmation = passphrase) {
  await fillField(/^(New p|P)assphrase$/, passphrase);
  await fillField('Type it again', confirmation);
}

export async function openRestoreFromSettings() {
  await pressTab('Settings');
  await pressControl('Restore');
}

/** On the Restore screen, picks the newest file in the drive and enters `passphrase`. */
export async function pickAndUnlock(passphrase = PASSPHRASE) {
  await pressControl('Choose backup file');
  await fillField('Passphrase', passphrase);
  await pressControl('Unlock backup');
}
