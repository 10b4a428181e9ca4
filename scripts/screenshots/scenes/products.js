import { createManualPdf } from '../../../dev/sample/createManualPdf.js';
import { SAMPLE_MANUALS } from '../../../dev/sample/sampleManuals.js';
import { chooseFiles, openPreview, setControls } from '../../preview/previewPage.js';
import { createSampleReceipt } from '../sampleReceipt.js';
import { scene } from '../scene.js';

const LONG_NAME = 'Integrated frost-free fridge freezer with ice maker, next to the back door, 2024';
const SUSPENDED_PAGE_NUMBER = 9;

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function createPdfFile(buffer) {
  return { name: 'User manual.pdf', mimeType: 'application/pdf', buffer };
}

function scrollToCenter(locator) {
  return locator.filter({ visible: true }).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function waitForToastToClose(page, message) {
  await page.getByText(message).waitFor();
  await page.getByText(message).waitFor({ state: 'hidden' });
}

/** Runs in the page. Reading stops after the pages before `suspendedPageNumber`, each of which is reported. */
function suspendReading(suspendedPageNumber) {
  const { pdfReader } = window.dogear.adapters;
  const { extractPageLayout } = pdfReader;
  pdfReader.extractPageLayout = async (path, pageNumber) => {
    await new Promise((resolve) => pageNumber < suspendedPageNumber && setTimeout(resolve, 300));
    return extractPageLayout(path, pageNumber);
  };
}

scene('adding a product', async ({ page, t, capture }) => {
  await openPreview(page);
  await page.getByText(t('products:home.emptyTitle')).waitFor();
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
  await waitForToastToClose(page, t('products:form.saved', { name: LONG_NAME }));
  await capture('product-detail-long-name');

  await pressButton(page, t('products:manuals.add'));
  await capture('product-manual-sources');
  await pressButton(page, t('products:sources.link'));
  await page.getByLabel(t('products:link.label')).fill('manuals.example/missing.pdf');
  await capture('product-link-sheet');
  await setControls(page, { network: 'offline' });
  await pressButton(page, t('products:link.fetch'));
  await scrollToCenter(page.getByText(t('manualProgress.offline')));
  await capture('product-manual-offline');
  await setControls(page, { network: 'online' });
  await scrollToCenter(page.getByRole('button', { name: t('products:manuals.rescan') }));
  await capture('product-manual-failed');
  await pressButton(page, t('actions.back'));
  await capture('home-long-name');
});

scene('importing a manual', async ({ page, t, capture }) => {
  const pickFile = (buffer) =>
    chooseFiles(
      page,
      () => page.getByRole('radio', { name: t('products:sources.file') }).click(),
      createPdfFile(buffer),
    );
  const pdfBytes = Buffer.from(await createManualPdf(SAMPLE_MANUALS.dishwasher));
  await openPreview(page);
  await pressButton(page, t('products:addProduct'));
  await page.getByLabel(t('products:fields.name'), { exact: true }).fill('Dishwasher');
  await pickFile(pdfBytes.subarray(0, pdfBytes.length / 2));
  await scrollToCenter(page.getByText(t('manuals:errors.FILE_TRUNCATED')));
  await capture('product-form-file-refused');
  await pickFile(pdfBytes);
  await scrollToCenter(page.getByText(t('products:sources.fileHint')));
  await capture('product-form-file');

  await page.evaluate(suspendReading, SUSPENDED_PAGE_NUMBER);
  await pressButton(page, t('products:form.save'));
  await scrollToCenter(page.getByText(new RegExp(` ${SUSPENDED_PAGE_NUMBER} `)));
  await page.locator('img').first().waitFor();
  await capture('product-manual-reading');
  await pressButton(page, t('actions.back'));
  await capture('home-reading');
});

scene('the sample home', async ({ page, t, capture }) => {
  await openPreview(page, { scenario: 'sample' });
  await page.getByText(t('reminders:nextUp')).waitFor();
  await capture('home');
  await page.getByRole('searchbox').fill('piano');
  await capture('home-no-match');
  await page.getByRole('searchbox').fill('dw640');
  await pressButton(page, 'DW-640');
  await page.locator('img').first().waitFor();
  await capture('product-detail');
  await pressButton(page, t('products:photo.add'));
  await capture('product-photo-sources');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('products:form.editTitle'));
  await capture('product-form-edit');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('products:receipts.add'));
  await capture('product-receipt-sources');
  await chooseFiles(page, () => pressButton(page, t('products:sources.file')), await createSampleReceipt());
  await waitForToastToClose(page, t('products:receipts.saved'));
  await scrollToCenter(page.getByText(t('products:detail.details'), { exact: true }));
  await capture('product-detail-end');
  await pressButton(page, t('products:receipts.types.pdf'));
  await page.getByRole('img', { name: t('products:receipts.pageLabel', { pageNumber: 1 }) }).waitFor();
  await capture('product-receipt');
  await pressButton(page, t('products:receipts.delete'));
  await capture('product-receipt-delete');
  await pressButton(page, t('actions.cancel'));
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('actions.more'));
  await capture('product-menu');
  await pressButton(page, t('products:detail.delete'));
  await page.getByText(t('products:detail.deleteMessage')).waitFor();
  await capture('product-delete');
});
