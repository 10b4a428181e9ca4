import { fireEvent, screen } from '@testing-library/react-native';
import { addProduct } from '../../../src/services/products/products.js';
import { fillField, pressControl, renderApp } from '../../support/renderApp.js';
import { createPickedFile, createPickedPdf, listStoredFiles } from '../../support/testManuals.js';

async function openNewProductForm(options) {
  const app = await renderApp(options);
  await pressControl('Add product');
  return app;
}

test('shows an error beside an empty name', async () => {
  await openNewProductForm();

  await pressControl('Save product');

  expect(await screen.findByText('Give this product a name.')).toBeOnTheScreen();
});

test('shows an error beside a warranty above the limit', async () => {
  await openNewProductForm();
  await fillField('Warranty', '121');

  await pressControl('Save product');

  expect(await screen.findByText('Enter whole months, from 0 to 120.')).toBeOnTheScreen();
});

test('saves nothing while the manual link is invalid', async () => {
  const { selectRows } = await openNewProductForm();
  await fillField('Name', 'Oven');
  await pressControl('Fetch from link', 'radio');
  await fillField('Link to the manual', 'ftp://example.com/oven.pdf');

  await pressControl('Save product');

  expect(await screen.findByText(/https/)).toBeOnTheScreen();
  expect(await selectRows('SELECT name FROM products')).toEqual([]);
});

describe('a picked manual file', () => {
  const PAGES = ['Clean the filter under running water once it is dirty.', 'E5: drain blocked'];

  async function pickFile({ adapters }, file) {
    adapters.filePicker.nextFiles.push(file);
    await pressControl('Import file', 'radio');
  }

  test('is refused before the product is saved', async () => {
    await pickFile(await openNewProductForm(), createPickedFile('manual.pdf', new Uint8Array(0)));

    expect(await screen.findByText(/^This file is empty/)).toBeOnTheScreen();
  });

  test('becomes the saved product’s manual', async () => {
    await pickFile(await openNewProductForm(), createPickedPdf(PAGES));
    await screen.findByText('2 pages · Added when you save');
    await fillField('Name', 'Oven');

    await pressControl('Save product');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  test('is deleted if the product is saved with Skip', async () => {
    const app = await openNewProductForm();
    await pickFile(app, createPickedPdf(PAGES));
    await screen.findByText('2 pages · Added when you save');
    await fillField('Name', 'Oven');
    await pressControl('Skip', 'radio');

    await pressControl('Save product');

    await screen.findByText('No manual yet');
    expect(listStoredFiles(app.adapters)).toEqual([]);
  });
});

test('saves one product for a double tap', async () => {
  const { selectRows } = await openNewProductForm();
  await fillField('Name', 'Oven');
  const saveButton = screen.getByRole('button', { name: 'Save product' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole('button', { name: 'Ask about this product' });
  expect(await selectRows('SELECT name FROM products')).toEqual([{ name: 'Oven' }]);
});

test('"Save and add another" gives an empty form in the same room', async () => {
  await openNewProductForm();
  await fillField('Name', 'Oven');
  await pressControl('Kitchen', 'radio');

  await pressControl('Save and add another');

  await screen.findByText('Oven saved');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Kitchen' })).toBeChecked();
});

test('asks before discarding typed text', async () => {
  await openNewProductForm();
  await fillField('Name', 'Oven');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows an edit on the product page', async () => {
  await renderApp({ seed: (context) => addProduct(context, { name: 'Oven' }) });
  await pressControl(/Oven/);
  await pressControl('Edit product');
  await fillField('Serial number', 'FD 9512');

  await pressControl('Save product');

  expect(await screen.findByRole('button', { name: 'Copy Serial number FD 9512' })).toBeOnTheScreen();
});
