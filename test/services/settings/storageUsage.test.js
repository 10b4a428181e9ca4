import { getManualCacheDirectory, resolveLibraryPath } from '../../../src/services/library/paths.js';
import { addProduct } from '../../../src/services/products/products.js';
import { measureStorageUsage } from '../../../src/services/settings/storageUsage.js';
import { addProductPhoto } from '../../support/extraFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual, createPickedFile, createPickedPdf } from '../../support/testManuals.js';

const PAGES = ['Rinse the filter under running water once a month, and then put it back in its place.'];
const createPhoto = (byteLength) => createPickedFile('photo.jpg', Buffer.alloc(byteLength, 0xff));

let context;
let oven;
beforeEach(async () => {
  context = await openTestLibrary();
  oven = await addProduct(context, { name: 'Oven' });
});

test("splits a product's files by kind", async () => {
  const manual = await addReadyManual(context, { productId: oven.id, pages: PAGES });
  await addProductPhoto(context, oven.id, createPhoto(500));
  await context.fileStore.appendBytes(
    `${getManualCacheDirectory(context, manual.id)}/1.jpg`,
    new Uint8Array(70),
  );
  const { products } = await measureStorageUsage(context);
  expect(products[0].bytesByKind).toEqual({
    manuals: createPickedPdf(PAGES).size,
    photos: 500,
    search: 0,
    previews: 70,
  });
});

test('lists the largest product first', async () => {
  await addProductPhoto(context, oven.id, createPhoto(500));
  await addProductPhoto(context, (await addProduct(context, { name: 'Dryer' })).id, createPhoto(900));
  const { products } = await measureStorageUsage(context);
  expect(products.map(({ product, totalBytes }) => [product.name, totalBytes])).toEqual([
    ['Dryer', 900],
    ['Oven', 500],
  ]);
});

test('adds the database to the total', async () => {
  await addProductPhoto(context, oven.id, createPhoto(500));
  const { totalBytes, bytesByKind } = await measureStorageUsage(context);
  expect(bytesByKind.search).toBeGreaterThan(0);
  expect(totalBytes).toBe(bytesByKind.search + 500);
});

test('counts a missing file as empty', async () => {
  const photoPath = await addProductPhoto(context, oven.id);
  await context.fileStore.deleteFile(resolveLibraryPath(context, photoPath));
  expect((await measureStorageUsage(context)).bytesByKind.photos).toBe(0);
});
