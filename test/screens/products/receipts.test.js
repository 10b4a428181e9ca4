import { screen } from '@testing-library/react-native';
import { addProduct } from '../../../src/services/products/products.js';
import { addReceipt } from '../../../src/services/products/receipts.js';
import { createFakePdfBytes } from '../../fakes/fakeFiles.js';
import { pressControl, renderApp } from '../../support/renderApp.js';
import { createPickedFile, createPickedImage, createPickedPdf } from '../../support/testManuals.js';

async function openReceipt(file) {
  async function seed(context) {
    const { id } = await addProduct(context, { name: 'Oven / grill' });
    await addReceipt(context, { productId: id, file });
  }
  const app = await renderApp({ seed });
  await pressControl(/Oven/);
  await pressControl(/Receipt (photo|PDF)/);
  return app;
}

test('lists a photographed receipt', async () => {
  const { adapters } = await renderApp({ seed: (context) => addProduct(context, { name: 'Oven' }) });
  adapters.filePicker.nextFiles.push(createPickedImage('Paid'));
  await pressControl(/Oven/);

  await pressControl('Add receipt');
  await pressControl('Take a photo');

  expect(await screen.findByText('Receipt photo')).toBeOnTheScreen();
});

test('shows the pages of a PDF receipt', async () => {
  await openReceipt(createPickedPdf(['Paid', 'Terms']));

  expect(await screen.findByLabelText('Receipt, page 1')).toBeOnTheScreen();
  expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
});

test('suggests another app for a receipt that needs a password', async () => {
  await openReceipt(createPickedFile('invoice.pdf', createFakePdfBytes(['Paid'], { needsPassword: true })));

  expect(await screen.findByText('Share it to open it in another app.')).toBeOnTheScreen();
});

test('shares a receipt under the product’s name', async () => {
  const { adapters } = await openReceipt(createPickedImage('Paid'));

  await pressControl('Share receipt');

  expect(adapters.shareSheet.sharedFiles[0].path).toMatch(/\/Receipt for Oven grill\.jpg$/);
});

test('returns to the product after deleting a receipt', async () => {
  await openReceipt(createPickedImage('Paid'));
  await pressControl('Delete receipt');

  await pressControl('Delete');

  expect(await screen.findByText('No receipt yet')).toBeOnTheScreen();
});
