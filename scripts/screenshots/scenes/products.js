import { chooseFiles, openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';

const LONG_NAME = 'Integrated frost-free fridge freezer with ice maker, next to the back door (2024)'.slice(
  0,
  80,
);

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

scene('adding a product', async ({ page, t, capture }) => {
  await openPreview(page);
  await capture('home-empty');
  await pressButton(page, t('products:addProduct'));
  await capture('product-form-empty');

  await page.getByLabel(t('products:fields.warrantyMonths'), { exact: true }).fill('240');
  await page.getByRole('radio', { name: t('products:sources.link') }).click();
  await pressButton(page, t('products:form.save'));
  await capture('product-form-errors');

  await page.getByRole('radio', { name: t('products:sources.skip') }).click();
  await page.getByLabel(t('products:fields.name'), { exact: true }).fill(LONG_NAME);
  await page.getByLabel(t('products:fields.brand'), { exact: true }).fill('Kelvo');
  await page.getByLabel(t('products:fields.warrantyMonths'), { exact: true }).fill('24');
  await page.getByRole('radio', { name: t('products:rooms.kitchen') }).click();
  await pressButton(page, t('products:fields.purchaseDate'));
  await capture('product-form-date');
  await pressButton(page, t('actions.done'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await capture('product-form-filled');
  await pressButton(page, t('actions.close'));
  await capture('product-form-discard');
  await pressButton(page, t('discard.cancel'));
  await pressButton(page, t('products:form.save'));
  await capture('product-detail-long-name');

  await pressButton(page, t('products:manuals.add'));
  await capture('product-manual-sources');
  await pressButton(page, t('products:sources.link'));
  await page.getByLabel(t('products:link.label')).fill('manuals.example/missing.pdf');
  await capture('product-link-sheet');
  await setControls(page, { network: 'offline' });
  await pressButton(page, t('products:link.fetch'));
  await page.getByText(t('manualProgress.offline')).filter({ visible: true }).scrollIntoViewIfNeeded();
  await capture('product-manual-offline');
  await setControls(page, { network: 'online' });
  await page.getByRole('button', { name: t('products:manuals.rescan') }).scrollIntoViewIfNeeded();
  await capture('product-manual-failed');
  await pressButton(page, t('actions.back'));
  await capture('home-long-name');
});

scene('the sample home', async ({ page, t, capture }) => {
  await openPreview(page, { scenario: 'sample' });
  await capture('home');
  await page.getByRole('searchbox').fill('piano');
  await capture('home-no-match');
  await page.getByRole('searchbox').fill('dw640');
  await pressButton(page, 'DW-640');
  await capture('product-detail');

  await pressButton(page, t('products:receipts.add'));
  await capture('product-receipt-sources');
  const photo = { name: 'receipt.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await chooseFiles(page, () => pressButton(page, t('products:photo.choose')), photo);
  await page.getByText(t('products:receipts.types.image')).waitFor();
  await page.getByText(t('products:fields.purchaseDate')).scrollIntoViewIfNeeded();
  await capture('product-detail-end');
  await pressButton(page, t('products:receipts.types.image'));
  await capture('product-receipt');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('actions.more'));
  await capture('product-menu');
  await pressButton(page, t('products:detail.delete'));
  await page.getByText(t('products:detail.deleteMessage')).waitFor();
  await capture('product-delete');
});
