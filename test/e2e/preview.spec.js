import { expect, test } from '@playwright/test';
import { openPreview } from '../../scripts/preview/previewPage.js';

test('a wide window shows the app in a frame beside a panel that loads the sample home', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?notificationPermission=granted');
  const app = page.frameLocator('iframe');
  await app.getByText('No products yet').waitFor({ timeout: 240_000 });

  await page.getByRole('button', { name: /sample home/ }).click();

  await expect(app.getByText('Norda · DW-640')).toBeVisible({ timeout: 120_000 });
});

test('a second tab says that the preview is already open', async ({ page, context }) => {
  await openPreview(page);
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByText('open in another tab')).toBeVisible();
});
