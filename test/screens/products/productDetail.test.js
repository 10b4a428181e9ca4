import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { setProductPhoto } from '../../../src/services/products/productPhoto.js';
import { addProduct } from '../../../src/services/products/products.js';
import { fillField, pressControl, renderApp } from '../../support/renderApp.js';
import {
  createPickedFile,
  createPickedImage,
  createPickedPdf,
  suspendCall,
} from '../../support/testManuals.js';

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

test('keeps the product if deleting is cancelled', async () => {
  const { selectRows } = await openDishwasher();
  await pressControl('More options');
  await pressControl('Delete product');

  await pressControl('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete Dishwasher?')).toBeNull());
  expect(await selectRows('SELECT name FROM products')).toEqual([{ name: 'Dishwasher' }]);
});

test('does not announce a missing product while its files are being deleted', async () => {
  async function seed(context) {
    const { id } = await addProduct(context, DISHWASHER);
    await setProductPhoto(context, id, createPickedImage('front').uri);
  }
  const { adapters } = await renderApp({ seed });
  await pressControl(/Norda/);
  await pressControl('More options');
  await pressControl('Delete product');
  const fileDeletion = suspendCall(adapters.fileStore, 'deleteFile', 1);

  await pressControl('Delete');
  await act(() => fileDeletion.reached);
  await screen.findByText('No products yet', { includeHiddenElements: true });

  expect(screen.queryByText('This product has been deleted.', { includeHiddenElements: true })).toBeNull();
  fileDeletion.resume();
  await screen.findByText('Dishwasher deleted');
});
