import { expect, test } from '@playwright/test';
import { createManualPdf } from '../../dev/sample/createManualPdf.js';
import { SAMPLE_MANUALS } from '../../dev/sample/sampleManuals.js';
import { chooseFiles, openPreview } from '../../scripts/preview/previewPage.js';

async function addProductWithPdf(page) {
  const buffer = Buffer.from(await createManualPdf(SAMPLE_MANUALS.dishwasher));
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Dishwasher');
  await chooseFiles(page, () => page.getByRole('radio', { name: 'Import file' }).click(), {
    name: 'User manual.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await page.getByText('User manual.pdf').waitFor();
  await page.getByRole('button', { name: 'Save product' }).click();
  await page.getByText('Ready').waitFor();
}

test('a PDF imported before a restart answers a question and opens the cited page', async ({ page }) => {
  await openPreview(page);
  await addProductWithPdf(page);
  await page.reload();

  await page.getByRole('tab', { name: 'Ask' }).click();
  await page.getByLabel('Your question').fill('what does error E5 mean?');
  await page.getByRole('button', { name: 'Send question' }).click();
  await expect(page.getByText('Drain blocked').first()).toBeVisible();
  await page.getByRole('button', { name: /page 12/i }).click();

  await expect(page.getByRole('img', { name: /page 12 of/i })).toBeVisible();
});
