import { resolveLibraryPath } from '../../../src/services/library/paths.js';
import { removeProductPhoto, setProductPhoto } from '../../../src/services/products/productPhoto.js';
import { addProduct, deleteProduct } from '../../../src/services/products/products.js';
import { addReceipt, deleteReceipt, shareReceipt } from '../../../src/services/products/receipts.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { createPickedFile, createPickedImage, createPickedPdf } from '../../support/testManuals.js';

let context;
let productId;

beforeEach(async () => {
  context = await openTestLibrary();
  productId = (await addProduct(context, { name: 'Oven' })).id;
});

function listStoredFiles() {
  return context.fileStore.listDirectory(resolveLibraryPath(context, 'files'));
}

test('keeps a PDF receipt as a PDF', async () => {
  const receipt = await addReceipt(context, { productId, file: createPickedPdf(['Paid']) });

  expect(receipt.fileType).toBe('pdf');
});

test('rejects a receipt that is neither an image nor a PDF', async () => {
  const file = createPickedFile('receipt.pdf', new TextEncoder().encode('plain text'));

  await expect(addReceipt(context, { productId, file })).rejects.toMatchObject({
    code: 'FILE_TYPE_UNSUPPORTED',
  });
});

test('shares a receipt under a readable name', async () => {
  const receipt = await addReceipt(context, { productId, file: createPickedImage('Paid') });

  await shareReceipt(context, receipt, 'Receipt');

  expect(context.shareSheet.sharedFiles[0].path).toMatch(/\/Receipt\.jpg$/);
});

test('deleting a receipt deletes its file', async () => {
  await deleteReceipt(context, await addReceipt(context, { productId, file: createPickedImage('Paid') }));

  expect(await listStoredFiles()).toEqual([]);
});

test('a new product photo replaces the previous file', async () => {
  await setProductPhoto(context, productId, createPickedImage('first').uri);
  await setProductPhoto(context, productId, createPickedImage('second').uri);

  expect(await listStoredFiles()).toHaveLength(1);
});

test('removing the product photo deletes its file', async () => {
  await setProductPhoto(context, productId, createPickedImage('front').uri);

  await removeProductPhoto(context, productId);

  expect(await listStoredFiles()).toEqual([]);
});

test('deleting a product deletes its photo and receipts', async () => {
  await setProductPhoto(context, productId, createPickedImage('front').uri);
  await addReceipt(context, { productId, file: createPickedPdf(['Paid']) });

  await deleteProduct(context, productId);

  expect(await listStoredFiles()).toEqual([]);
});
