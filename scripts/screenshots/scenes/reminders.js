import { expect } from '@playwright/test';
import { openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';

const TODAY = '2027-01-10';
const DISMISS_TIMEOUT_MILLISECONDS = 1000;
const RENDER_TIMEOUT_MILLISECONDS = 60_000;

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function pressTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

scene('reminders without products', async ({ page, t, capture }) => {
  await openPreview(page);
  await pressTab(page, t('tabs.Reminders'));
  await capture('reminders-empty');
  await pressButton(page, t('reminders:actions.addTask'));
  await capture('reminders-no-products');
});

scene('reminders of the sample home', async ({ page, t, capture }) => {
  await openPreview(page, { scenario: 'sample', today: TODAY, notificationPermission: 'undetermined' });
  await page.getByText(t('reminders:permission.title')).waitFor();
  await capture('reminders-permission');
  await pressButton(page, t('actions.notNow'));
  await capture('reminders-home-banner');

  await pressTab(page, t('tabs.Reminders'));
  await pressButton(page, 'Descale');
  await pressButton(page, t('reminders:actions.snooze'));
  await capture('reminders-snoozed');
  await pressButton(page, t('actions.back'));
  await page.getByText(t('reminders:alertsOff.title')).scrollIntoViewIfNeeded();
  await capture('reminders-list');
  await pressButton(page, t('reminders:menu.open', { title: 'Descale' }));
  await capture('reminders-menu');
  await pressButton(page, t('actions.close'));
  await page.getByText('Tumble dryer').last().scrollIntoViewIfNeeded();
  await capture('reminders-expired');
  await pressButton(page, 'Fridge freezer');
  await capture('reminders-warranty');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('reminders:actions.addTask'));
  await capture('reminders-task-form');
  await page.getByLabel(t('reminders:form.interval')).fill('900');
  await pressButton(page, t('reminders:form.save'));
  await capture('reminders-task-form-errors');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('discard.confirm'));

  await setControls(page, { today: '2027-01-22', notificationPermission: 'granted' });
  await page.getByRole('heading', { name: t('reminders:groups.overdue') }).scrollIntoViewIfNeeded();
  await capture('reminders-due-today');

  await pressButton(page, 'Clean the filter');
  await pressButton(page, 'DW-640');
  const suggestionsRow = page.getByRole('button', { name: 'Clean the spray arms' });
  await suggestionsRow.scrollIntoViewIfNeeded();
  await capture('reminders-product-section');
  await suggestionsRow.click();
  const quotes = page.getByRole('button', { name: /^“/ });
  await expect(quotes.filter({ hasNot: page.locator('img') })).toHaveCount(0, {
    timeout: RENDER_TIMEOUT_MILLISECONDS,
  });
  await capture('reminders-suggestions');
  await pressButton(page, t('reminders:suggestions.addLabel', { title: 'Clean the spray arms' }));
  const dismissButtons = page.getByRole('button', { name: t('reminders:suggestions.dismiss') });
  const emptyTitle = page.getByText(t('reminders:suggestions.emptyTitle'));
  await expect(async () => {
    if (await dismissButtons.first().isVisible()) await dismissButtons.first().click();
    await expect(emptyTitle).toBeVisible({ timeout: DISMISS_TIMEOUT_MILLISECONDS });
  }).toPass();
  await capture('reminders-suggestions-empty');
  await pressButton(page, t('actions.back'));
  await pressButton(page, 'Clean the spray arms');
  await pressButton(page, t('reminders:actions.markDone'));
  await capture('reminders-task-detail');
  await pressButton(page, t('reminders:history.addDate'));
  await capture('reminders-earlier-date');
});
