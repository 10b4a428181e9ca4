import { jest } from '@jest/globals';
import { getPageImageUri } from '../../../src/services/manuals/pageImages.js';
import { ENGLISH_PAGE } from '../../fixtures/pageTexts.js';
import {
  addPhotoManual,
  addReadyManual,
  createPickedImage,
  openLibraryWithProduct,
  suspendCall,
  waitForManual,
} from '../../support/testManuals.js';

test('renders a full page first, and then the thumbnail that was requested last', async () => {
  const { context, productId } = await openLibraryWithProduct();
  const { id: manualId } = await addReadyManual(context, { productId, pages: Array(4).fill(ENGLISH_PAGE) });
  const requestImage = (pageNumber, size) => getPageImageUri(context, { manualId, pageNumber, size });
  const rendering = suspendCall(context.pdfReader, 'renderPage', 1);
  const firstRequest = requestImage(1, 'thumbnail');
  await rendering.reached;

  const olderRequests = [requestImage(2, 'thumbnail'), requestImage(3, 'full')];
  await new Promise(setImmediate);
  context.controls.setState({ today: '2025-04-06' });
  const newerRequest = requestImage(4, 'thumbnail');
  await new Promise(setImmediate);
  rendering.resume();
  await Promise.all([firstRequest, ...olderRequests, newerRequest]);

  expect(rendering.calls.map(([, pageNumber]) => pageNumber)).toEqual([1, 3, 4, 2]);
});

test('turns the thumbnail of a sideways photo upright', async () => {
  const library = await openLibraryWithProduct();
  const { id: manualId } = await addPhotoManual(library, [createPickedImage(ENGLISH_PAGE, { rotation: 90 })]);
  await waitForManual(library.context, manualId);
  const saveImage = jest.spyOn(library.context.imageProcessor, 'saveImage');

  await getPageImageUri(library.context, { manualId, pageNumber: 1, size: 'thumbnail' });

  expect(saveImage.mock.lastCall[2]).toMatchObject({ rotation: 90 });
});
