import { expect, test } from '@playwright/test';
import { chooseFiles, openPreview } from '../../scripts/preview/previewPage.js';
import { drawPagePhoto } from '../support/drawPagePhoto.js';

const RECOGNITION_TIMEOUT_MILLISECONDS = 180_000;
const PAGES = [
  {
    heading: 'Before first use',
    lines: [
      'Remove all packaging from the kettle.',
      'Boil a full jug of fresh water and pour it away.',
      'Place the base on a dry and level surface.',
    ],
  },
  {
    heading: 'Descaling',
    lines: [
      'Descale the kettle once a month.',
      '1. Fill the jug with water and white vinegar.',
      '2. Leave the mixture to stand for one hour.',
      '3. Rinse the jug twice with clean water.',
    ],
  },
];

test('page photos become an answer that cites the photographed page', async ({ page }) => {
  test.slow();
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const photos = PAGES.map((content, index) => drawPagePhoto(`page-${index + 1}.jpg`, content));
  await openPreview(page);
  await pressButton('Add product');
  await page.getByLabel('Name', { exact: true }).fill('Kettle');
  await page.getByRole('radio', { name: 'Take photos' }).click();
  await pressButton('Save product');

  await chooseFiles(page, () => pressButton('Import from photo library'), photos);
  await expect(page.getByRole('heading', { name: '2 pages' })).toBeVisible();
  await pressButton('Done');
  await expect(page.getByText('Ready', { exact: true })).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MILLISECONDS,
  });

  await pressButton('Ask about this product');
  await page.getByLabel('Your question').fill('How do I descale it?');
  await pressButton('Send question');
  await expect(page.getByText('Fill the jug with water and white vinegar.')).toBeVisible();
  await page.getByRole('button', { name: /^Open page 2 of Paper manual/ }).click();
  await expect(page.getByRole('img', { name: 'Page 2 of 2, with the answer outlined' })).toBeVisible();
});
