import { expect, test } from '@playwright/test';
import { chooseFiles, openPreview } from '../../scripts/preview/previewPage.js';

const PASSPHRASE = 'copper kettle violet door';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function saveBackup(page, backupPath) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Back up now');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Type it again').fill(PASSPHRASE);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save and back up'),
  ]);
  await download.saveAs(backupPath);
  await pressButton(page, 'Yes, it’s saved');
}

async function restoreBackup(page, backupPath) {
  await pressButton(page, 'Restore from a backup');
  await chooseFiles(page, () => pressButton(page, 'Choose backup file'), backupPath);
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await pressButton(page, 'Unlock backup');
  await pressButton(page, 'Restore this backup');
  await page.getByText('Backup restored').waitFor();
}

test('a backup restored on a new phone answers a question and opens the cited page', async ({
  page: oldPage,
  browser,
}) => {
  const backupPath = test.info().outputPath('Backup.dogear');
  await openPreview(oldPage, { scenario: 'sample' });
  await saveBackup(oldPage, backupPath);
  await oldPage.close();

  // A new browser context has its own empty storage.
  const page = await browser.newPage();
  await openPreview(page);
  await restoreBackup(page, backupPath);
  await page.getByRole('button', { name: /^Dishwasher/ }).click();
  await expect(page.getByText('FD 9512 004417')).toBeVisible();
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();

  await pressButton(page, 'Ask about this product');
  await page.getByLabel('Your question').fill('what does error E5 mean?');
  await pressButton(page, 'Send question');
  await expect(page.getByText('Drain blocked').first()).toBeVisible();
  await page.getByRole('button', { name: /page 12/i }).click();
  await expect(page.getByRole('img', { name: /page 12 of/i })).toBeVisible();
  await page.close();
});
