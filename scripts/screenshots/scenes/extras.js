import { openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function openExtras(page, t, parameters) {
  await openPreview(page, parameters);
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await pressButton(page, t('settings:extras.subtitle'));
}

async function buyExtra(page, t, extraId, billing) {
  await setControls(page, { billing });
  await pressButton(page, `${t(`extras:${extraId}.title`)}:`);
}

scene('extras with products', async ({ page, t, capture }) => {
  await openExtras(page, t, { scenario: 'sample' });
  await capture('extras');
  await buyExtra(page, t, 'home_report', 'refuse');
  await capture('extras-failed');
  await buyExtra(page, t, 'home_report', 'cancel');
  await capture('extras-cancelled');
  await buyExtra(page, t, 'home_report', 'pending');
  await capture('extras-pending');
  await buyExtra(page, t, 'appliance_labels', 'grant');
  await capture('extras-purchased');
  await pressButton(page, t('extras:restore.action'));
  await capture('extras-restored');

  await pressButton(page, t('extras:home_report.open'));
  await capture('extras-report');
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('extras:appliance_labels.open'));
  await page.getByRole('checkbox', { name: 'Fridge freezer' }).click();
  await capture('extras-labels');
});

scene('extras without products', async ({ page, t, capture }) => {
  await openExtras(page, t, { billing: 'delay' });
  await capture('extras-loading');
  await setControls(page, { billing: 'unavailable' });
  await capture('extras-unavailable');
  await setControls(page, { billing: 'grant' });
  await pressButton(page, t('actions.retry'));
  await pressButton(page, t('extras:restore.action'));
  await capture('extras-nothing-to-restore');
  await buyExtra(page, t, 'home_report', 'grant');
  await pressButton(page, t('extras:home_report.open'));
  await capture('extras-report-empty');
});
