import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';
import { waitForPageImages } from '../waitForPageImages.js';

scene('viewer', async ({ page, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const pressMenuItem = async (key) => {
    await pressButton(t('common:actions.more'));
    await pressButton(t(key));
  };
  await openPreview(page, { scenario: 'sample' });
  await page.getByRole('button', { name: /^Dishwasher/ }).click();
  await page.getByRole('button', { name: /^User manual/ }).click();
  await waitForPageImages(page);
  await capture('viewer-cover');

  await pressButton(t('viewer:pages.title'));
  await waitForPageImages(page);
  await capture('viewer-grid');
  await page.getByLabel(t('viewer:pages.goTo')).fill('99');
  await pressButton(t('viewer:pages.go'));
  await capture('viewer-grid-error');
  await page.getByLabel(t('viewer:pages.goTo')).fill('12');
  await pressButton(t('viewer:pages.go'));
  await page.getByRole('searchbox', { name: t('viewer:search.label') }).fill('drain');
  await page.getByTestId('current-hit').waitFor();
  await waitForPageImages(page);
  await capture('viewer-search');
  await page.getByRole('searchbox', { name: t('viewer:search.label') }).fill('sourdough');
  await capture('viewer-no-matches');
  await pressButton(t('common:clearSearch'));

  await pressButton(t('viewer:modes.text'));
  await capture('viewer-text');
  await pressButton(t('viewer:modes.original'));
  await pressButton(t('common:actions.more'));
  await capture('viewer-menu');
  await pressButton(t('viewer:menu.rename'));
  await page.getByLabel(t('viewer:rename.label'), { exact: true }).waitFor();
  await capture('viewer-rename');
  await pressButton(t('common:actions.save'));
  await pressMenuItem('viewer:menu.delete');
  await page.getByText(t('viewer:deletion.title')).waitFor();
  await capture('viewer-delete');
  await pressButton(t('common:actions.cancel'));

  await pressButton(t('common:actions.back'));
  await pressButton(t('products:detail.ask'));
  await page.getByLabel(t('ask:composer.label')).fill('E5');
  await pressButton(t('ask:composer.send'));
  await pressButton(
    t('ask:citation.label', { pageNumber: 12, title: 'User manual', productName: 'Dishwasher' }),
  );
  await waitForPageImages(page);
  await capture('viewer-citation');
});

scene('viewer without pages', async ({ page, t, capture }) => {
  await openPreview(page, { network: 'offline' });
  await page.getByRole('button', { name: t('products:addProduct') }).click();
  await page.getByLabel(t('products:fields.name'), { exact: true }).fill('Oven');
  await page.getByRole('radio', { name: t('products:sources.link') }).click();
  await page.getByLabel(t('products:link.label')).fill(FAKE_LINKS.notFound);
  await page.getByRole('button', { name: t('products:form.save'), exact: true }).click();
  await page.getByRole('button', { name: t('common:manualProgress.offline') }).click();
  await capture('viewer-waiting');
  await setControls(page, { network: 'online' });
  await page.getByText(t('viewer:failed.title')).waitFor();
  await capture('viewer-download-failed');
});
