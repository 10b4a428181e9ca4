import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { addProduct } from '../../../src/services/products/products.js';
import { fillField, pressControl, renderApp } from '../../support/renderApp.js';
import { createPickedFile, createPickedImage, createPickedPdf } from '../../support/testManuals.js';

jest.mock('expo-clipboard');

const DISHWASHER = { name: 'Dishwasher', brand: 'Norda', model: 'DW-640', serial: 'FD 9512' };

async function openDishwasher() {
  const app = await renderApp({ seed: (context) => addProduct(context, DISHWASHER) });
  await pressControl(/Norda/);
  return app;
}

async function importFile(file) {
  const { adapters } = await openDishwasher();
  adapters.filePicker.nextFiles.push(file);
  await pressControl('Add manual');
  await pressControl('Import file');
}

test('copies the serial number with one tap', async () => {
  await openDishwasher();

  await pressControl(/^Copy Serial number/);

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('FD 9512');
});

test('"Find manual" opens a search for the brand and model', async () => {
  await openDishwasher();

  await pressControl('Find manual');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://duckduckgo.com/?q=Norda%20DW-640%20user%20manual%20PDF',
  );
});

test('an imported PDF becomes a ready manual', async () => {
  await importFile(createPickedPdf(['Clean the filter under running water once it is dirty.']));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('an empty file is refused with its cause', async () => {
  await importFile(createPickedFile('manual.pdf', new Uint8Array(0)));

  expect(await screen.findByText(/empty/)).toBeOnTheScreen();
});

test('a link that does not exist offers Re-scan', async () => {
  await openDishwasher();
  await pressControl('Add manual');
  await pressControl('Fetch from link');
  await fillField('Link to the manual', FAKE_LINKS.notFound);

  await pressControl('Fetch manual');

  expect(await screen.findByRole('button', { name: 'Re-scan' })).toBeOnTheScreen();
});

test('lists a photographed receipt', async () => {
  const { adapters } = await openDishwasher();
  adapters.filePicker.nextFiles.push(createPickedImage('Paid'));

  await pressControl('Add receipt');
  await pressControl('Take a photo');

  expect(await screen.findByText('Receipt photo')).toBeOnTheScreen();
});

test('keeps the product if deleting is cancelled', async () => {
  const { selectRows } = await openDishwasher();
  await pressControl('More options');
  await pressControl('Delete product');

  await pressControl('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete Dishwasher?')).toBeNull());
  expect(await selectRows('SELECT name FROM products')).toEqual([{ name: 'Dishwasher' }]);
});
