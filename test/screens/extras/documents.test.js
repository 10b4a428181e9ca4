import { screen, waitFor, within } from '@testing-library/react-native';
import { AppError } from '../../../src/services/errors.js';
import { purchaseExtra } from '../../../src/services/extras/purchases.js';
import { addProduct } from '../../../src/services/products/products.js';
import { pressControl, pressTab, renderApp } from '../../support/renderApp.js';

const PRODUCTS = [
  { name: 'Oven', room: 'Kitchen' },
  { name: 'Kettle', room: 'Kitchen' },
  { name: 'Dryer', room: 'Laundry' },
];

async function openOwnedExtras(products = PRODUCTS) {
  const { adapters } = await renderApp({
    async seed(context) {
      for (const product of products) await addProduct(context, product);
      await purchaseExtra(context, 'home_report');
      await purchaseExtra(context, 'appliance_labels');
    },
  });
  await pressTab('Settings');
  await pressControl(/^Extras/);
  return adapters;
}

async function createPdf(adapters) {
  await pressControl('Create and share PDF');
  await waitFor(() => expect(adapters.shareSheet.sharedFiles).toHaveLength(1));
  return adapters.pdfPrinter.printedDocuments[0];
}

const listProductNames = (html) => html.match(/Oven|Kettle|Dryer/g);

test.each(['Preview of your home report', 'Preview of your appliance labels'])(
  "%s shows the user's products",
  async (name) => {
    await openOwnedExtras();
    const preview = within(await screen.findByRole('img', { name }));
    expect(await preview.findByText('Kettle', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

test('shares the report as a PDF', async () => {
  const adapters = await openOwnedExtras();
  await pressControl('Make a report');
  await createPdf(adapters);
  expect(adapters.shareSheet.sharedFiles[0]).toMatchObject({
    title: 'Home report',
    mimeType: 'application/pdf',
  });
});

test('leaves an unchecked room out of the report', async () => {
  const adapters = await openOwnedExtras();
  await pressControl('Make a report');
  await pressControl('Kitchen', 'checkbox');
  expect(listProductNames((await createPdf(adapters)).html)).toEqual(['Dryer']);
});

test('prints labels for the checked products only', async () => {
  const adapters = await openOwnedExtras();
  await pressControl('Make labels');
  await pressControl('Oven', 'checkbox');
  expect(listProductNames((await createPdf(adapters)).html)).toEqual(['Kettle', 'Dryer']);
});

test('marks a room as partly checked', async () => {
  await openOwnedExtras();
  await pressControl('Make labels');
  await pressControl('Oven', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Kitchen' })).toBePartiallyChecked();
});

test('prints on the chosen paper', async () => {
  const adapters = await openOwnedExtras();
  await pressControl('Make labels');
  await pressControl('US Letter', 'radio');
  expect((await createPdf(adapters)).paper).toMatchObject({ width: 612, height: 792 });
});

test('asks for a product when none is checked', async () => {
  await openOwnedExtras();
  await pressControl('Make a report');
  await pressControl('Clear all');
  await pressControl('Create and share PDF');
  expect(await screen.findByText('Choose at least one product.')).toBeOnTheScreen();
});

test('explains a failure to print', async () => {
  const adapters = await openOwnedExtras();
  jest.spyOn(adapters.pdfPrinter, 'createPdf').mockRejectedValue(new AppError('DISK_FULL', 'write failed'));
  await pressControl('Make a report');
  await pressControl('Create and share PDF');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('offers to add a product when there is none', async () => {
  await openOwnedExtras([]);
  await pressControl('Make labels');
  expect(await screen.findByRole('heading', { name: 'Add a product first' })).toBeVisible();
});
