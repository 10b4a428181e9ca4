import { listHardToReadPageNumbers, listProductManuals } from '../../../src/services/manuals/manuals.js';
import { getPageImageUri } from '../../../src/services/manuals/pageImages.js';
import { replaceManualPage, savePhotoPages } from '../../../src/services/manuals/photoManual.js';
import { ENGLISH_PAGE, SECOND_ENGLISH_PAGE } from '../../fixtures/pageTexts.js';
import {
  addReadyManual,
  addReadyPhotoManual,
  listPageTexts,
  listStoredFiles,
  openLibraryWithProduct,
  storePageImages,
  waitForManual,
} from '../../support/testManuals.js';

let context;
let productId;

beforeEach(async () => {
  ({ context, productId } = await openLibraryWithProduct());
});

test('names an untitled manual after its product', async () => {
  const imagePaths = await storePageImages(context, [ENGLISH_PAGE]);

  expect((await savePhotoPages(context, { productId, imagePaths })).title).toBe('Dishwasher');
});

test('appends pages to a ready manual', async () => {
  const { id: manualId } = await addReadyPhotoManual(context, { productId, pages: [ENGLISH_PAGE] });
  const imagePaths = await storePageImages(context, [SECOND_ENGLISH_PAGE]);

  await savePhotoPages(context, { productId, manualId, imagePaths });

  expect(await waitForManual(context, manualId)).toMatchObject({ status: 'ready', pageCount: 2 });
  expect(await listPageTexts(context, manualId)).toEqual([ENGLISH_PAGE, SECOND_ENGLISH_PAGE]);
});

test('refuses pages beyond 200', async () => {
  const { id: manualId } = await addReadyPhotoManual(context, { productId, pages: [ENGLISH_PAGE] });
  const imagePaths = Array(200).fill('files/page.jpg');

  await expect(savePhotoPages(context, { productId, manualId, imagePaths })).rejects.toMatchObject({
    code: 'PHOTO_PAGE_LIMIT',
  });
});

test('refuses to append photos to a PDF', async () => {
  const { id: manualId } = await addReadyManual(context, { productId, pages: [ENGLISH_PAGE] });
  const imagePaths = await storePageImages(context, [ENGLISH_PAGE]);

  await expect(savePhotoPages(context, { productId, manualId, imagePaths })).rejects.toMatchObject({
    code: 'MANUAL_NOT_PHOTOS',
  });
});

test('keeps the photos and saves no manual when onTransaction fails', async () => {
  const imagePaths = await storePageImages(context, [ENGLISH_PAGE]);

  await savePhotoPages(context, { productId, imagePaths }, () => Promise.reject(new Error('failed'))).catch(
    () => {},
  );

  expect(await listProductManuals(context, productId)).toEqual([]);
  expect(listStoredFiles(context)).toHaveLength(1);
});

describe('retaking a hard-to-read page', () => {
  let manualId;

  async function retakePage2() {
    const [imagePath] = await storePageImages(context, [SECOND_ENGLISH_PAGE]);
    await replaceManualPage(context, { manualId, pageNumber: 2, imagePath });
    await waitForManual(context, manualId);
  }

  beforeEach(async () => {
    manualId = (await addReadyPhotoManual(context, { productId, pages: [ENGLISH_PAGE, ''] })).id;
  });

  test('reads the new photo and removes the mark', async () => {
    await retakePage2();

    expect(await listPageTexts(context, manualId)).toEqual([ENGLISH_PAGE, SECOND_ENGLISH_PAGE]);
    expect(await listHardToReadPageNumbers(context, manualId)).toEqual([]);
  });

  test('deletes the old photo and its thumbnail', async () => {
    await getPageImageUri(context, { manualId, pageNumber: 2, size: 'thumbnail' });

    await retakePage2();

    expect(listStoredFiles(context)).toHaveLength(2);
  });
});
