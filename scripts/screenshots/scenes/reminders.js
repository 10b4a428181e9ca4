import { openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';

const TODAY = '2027-01-10';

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
  await capture('reminders-list');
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
  await pressButton(page, t('reminders:suggestions.addLabel', { title: 'Clean the spray arms' }));
  await page
    .getByRole('button', { name: t('reminders:suggestions.dismiss') })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('reminders-suggestions');
  await pressButton(page, 'Clean the spray arms');
  await pressButton(page, t('reminders:actions.markDone'));
  await capture('reminders-task-detail');
  await pressButton(page, t('reminders:history.addDate'));
  await capture('reminders-earlier-date');
});
