import { expect, test } from '@playwright/test';
import { openPreview } from '../../scripts/preview/previewPage.js';

const TAP_INTERVAL_MILLISECONDS = 100;

/** Taps twice at the control's position, whatever is there by the second tap. */
async function doubleTapControl(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(TAP_INTERVAL_MILLISECONDS);
  await page.mouse.click(x + width / 2, y + height / 2);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Oven');
});

test('a double tap that opens a sheet leaves it open', async ({ page }) => {
  await doubleTapControl(page, page.getByRole('button', { name: 'Purchase date' }));

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Clear Purchase date' })).toBeVisible();
});

test('a double tap that closes a sheet does not press the button beneath it', async ({ page }) => {
  await page.getByRole('button', { name: 'Purchase date' }).click();

  await doubleTapControl(page, page.getByRole('button', { name: 'Done' }));

  await page.getByRole('button', { name: 'Close' }).first().click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
