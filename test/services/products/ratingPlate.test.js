import { TEMPORARY_DIRECTORY } from '../../../src/services/library/paths.js';
import { addProduct } from '../../../src/services/products/products.js';
import { scanRatingPlate } from '../../../src/services/products/ratingPlate.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { createPickedImage } from '../../support/testManuals.js';

const PLATE_TEXT = 'NORDA\nModel: DW-640\nSerial No: 4471208935';

test('reads a plate that was photographed sideways', async () => {
  const { uri } = createPickedImage(PLATE_TEXT, { rotation: 270 });
  expect(await scanRatingPlate(await openTestLibrary(), uri)).toEqual({
    brand: null,
    model: 'DW-640',
    serial: '4471208935',
  });
});

test('recognizes the brand of a product that the user already has', async () => {
  const context = await openTestLibrary();
  await addProduct(context, { name: 'Oven', brand: 'Norda' });
  expect(await scanRatingPlate(context, createPickedImage(PLATE_TEXT).uri)).toMatchObject({ brand: 'Norda' });
});

test('returns null for a photo without labelled details', async () => {
  const { uri } = createPickedImage('Keep away from water');
  expect(await scanRatingPlate(await openTestLibrary(), uri)).toBeNull();
});

test('keeps no copy of the photo', async () => {
  const context = await openTestLibrary();
  await scanRatingPlate(context, createPickedImage(PLATE_TEXT).uri);
  expect(await context.fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
});
