import { chooseFiles, openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';

const PASSPHRASE = 'copper kettle violet door';

/** Suspends a backup or a restore at its next file read, until the returned function is called. */
async function suspendFileReads(page) {
  await page.evaluate(() => {
    const { fileStore } = window.dogear.adapters;
    const { readRange } = fileStore;
    const resumption = new Promise((resolve) => (window.resumeFileReads = resolve));
    fileStore.readRange = async (...parameters) => {
      await resumption;
      return readRange(...parameters);
    };
  });
  return () => page.evaluate(() => window.resumeFileReads());
}

scene('backup and restore', async ({ page, t, capture }) => {
  const findButton = (key) => page.getByRole('button', { name: t(key), exact: true }).last();
  const findField = (key) => page.getByLabel(t(key), { exact: true });
  const pickFile = (file) => chooseFiles(page, () => findButton('backup:restore.pickFile').click(), file);
  async function captureText(name, key) {
    await page.getByText(t(key), { exact: true }).first().waitFor();
    await capture(`backup-${name}`);
  }

  await openPreview(page, { scenario: 'sample', today: '2027-03-01' });
  await setControls(page, { today: '2027-04-05' });
  await captureText('notice', 'backup:notice.title');

  await findButton('backup:backUpNow').click();
  await captureText('passphrase', 'backup:passphrase.setHeading');
  await findField('backup:passphrase.label').fill(PASSPHRASE);
  await findField('backup:passphrase.confirmationLabel').fill('copper kettle');
  await findButton('backup:passphrase.show').click();
  await findButton('backup:passphrase.saveAndBackUp').click();
  await captureText('passphrase-mismatch', 'backup:passphrase.mismatch');

  await setControls(page, { drive: 'unavailable' });
  const resumeBackup = await suspendFileReads(page);
  await findField('backup:passphrase.confirmationLabel').fill(PASSPHRASE);
  await findButton('backup:passphrase.saveAndBackUp').click();
  await captureText('progress', 'backup:backup.runningTitle');
  await resumeBackup();
  await captureText('drive-unavailable', 'backup:backup.failedTitle');

  await setControls(page, { drive: 'available' });
  const [download] = await Promise.all([page.waitForEvent('download'), findButton('actions.retry').click()]);
  const backupPath = scene.info().outputPath(download.suggestedFilename());
  await download.saveAs(backupPath);
  await captureText('confirm', 'backup:backup.confirmTitle');
  await findButton('backup:backup.confirm').click();

  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await captureText('banner', 'backup:banner.today');
  await page.getByRole('button', { name: t('backup:passphrase.title') }).click();
  await captureText('passphrase-change', 'backup:passphrase.changeHeading');
  await findButton('actions.close').click();

  await findButton('backup:banner.restore').click();
  await captureText('restore', 'backup:restore.introTitle');
  await pickFile({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') });
  await captureText('restore-foreign', 'backup:errors.BACKUP_FOREIGN');
  await pickFile(backupPath);
  await captureText('restore-unlock', 'backup:restore.unlock');
  await findField('backup:passphrase.label').fill('another passphrase');
  await findButton('backup:restore.unlock').click();
  await captureText('restore-wrong-passphrase', 'backup:errors.BACKUP_WRONG_PASSPHRASE');
  await findField('backup:passphrase.label').fill(PASSPHRASE);
  await findButton('backup:restore.unlock').click();
  await captureText('restore-review', 'backup:restore.start');

  await findButton('backup:restore.start').click();
  await captureText('restore-confirm', 'backup:restore.confirmTitle');
  await page.evaluate(() => (window.dogear.adapters.fileStore.getAvailableBytes = async () => 0));
  await findButton('backup:restore.confirm').click();
  await captureText('restore-no-space', 'backup:restore.failedTitle');

  await page.evaluate(() => (window.dogear.adapters.fileStore.getAvailableBytes = async () => Infinity));
  const resumeRestore = await suspendFileReads(page);
  await findButton('actions.retry').click();
  await findButton('backup:restore.confirm').click();
  await captureText('restore-progress', 'backup:restore.runningTitle');
  await resumeRestore();
  await captureText('restore-done', 'products:home.title');
});
