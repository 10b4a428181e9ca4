import { openPreview } from '../../preview/previewPage.js';
import { scene } from '../scene.js';

scene('settings', async ({ page, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  const scrollToText = (key) => page.getByText(t(key), { exact: true }).scrollIntoViewIfNeeded();

  await openPreview(page, { scenario: 'sample' });
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await page.getByText(t('settings:storage.kinds.search.shortTitle')).waitFor();
  await capture('settings');
  await scrollToText('settings:deleteAll.action');
  await capture('settings-end');

  await pressButton(t('settings:storage.title'));
  await capture('settings-storage');
  await pressButton(t('actions.back'));

  await pressButton(t('settings:privacy.subtitle'));
  await capture('settings-privacy');
  await scrollToText('settings:privacy.control.deletion.message');
  await capture('settings-privacy-end');
  await pressButton(t('actions.back'));

  await pressButton(t('settings:about.subtitle'));
  await capture('settings-about');
  await pressButton('plus-jakarta-sans');
  await capture('settings-licence');
  await pressButton(t('actions.close'));
  await pressButton(t('actions.back'));

  await pressButton(t('settings:deleteAll.action'));
  await capture('settings-delete-all');
  await pressButton(t('settings:deleteAll.confirm'));
  await page.getByRole('tab', { name: t('tabs.Home'), selected: true }).waitFor();
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await pressButton(t('settings:storage.title'));
  await capture('settings-storage-empty');
});
