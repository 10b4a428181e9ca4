import { jest } from '@jest/globals';
import { addProduct } from '../../../src/services/products/products.js';
import { importPlatePhoto, scanRatingPlate } from '../../../src/services/products/ratingPlate.js';
import { openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';
import { createPickedImage, listStoredFiles } from '../../support/testManuals.js';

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

test('keeps no copy of the photo after a restart', async () => {
  const context = await openTestLibrary();
  await scanRatingPlate(context, await importPlatePhoto(context, createPickedImage(PLATE_TEXT).uri));
  expect(listStoredFiles(await restartTestLibrary(context))).toEqual([]);
});

test('fills a missing field from another rotation', async () => {
  const context = await openTestLibrary();
  const createReading = (text) => ({ lines: [{ text, x: 0.1, y: 0.1, width: 0.5, height: 0.1 }] });
  jest
    .spyOn(context.textRecognizer, 'recognizeText')
    .mockResolvedValueOnce(createReading('Model: DW-640'))
    .mockResolvedValueOnce(createReading('S/N: 4471208935'));

  const label = await scanRatingPlate(context, createPickedImage(PLATE_TEXT).uri);

  expect(label).toMatchObject({ model: 'DW-640', serial: '4471208935' });
});
