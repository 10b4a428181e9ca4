import { jest } from '@jest/globals';
import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { addManualFromLink } from '../../../src/services/manuals/linkManual.js';
import {
  deleteManual,
  getManual,
  renameManual,
  saveLastViewedPage,
  shareManual,
} from '../../../src/services/manuals/manuals.js';
import { getPageImageUri } from '../../../src/services/manuals/pageImages.js';
import { ENGLISH_PAGE, SECOND_ENGLISH_PAGE } from '../../fixtures/pageTexts.js';
import {
  addReadyManual,
  listStoredFiles,
  openLibraryWithProduct,
  suspendCall,
  waitForManual,
} from '../../support/testManuals.js';

let context;
let productId;
let manualId;

const getThumbnailUri = (pageNumber) => getPageImageUri(context, { manualId, pageNumber, size: 'thumbnail' });

beforeEach(async () => {
  ({ context, productId } = await openLibraryWithProduct());
  manualId = (await addReadyManual(context, { productId, pages: [ENGLISH_PAGE, SECOND_ENGLISH_PAGE] })).id;
});

test('renames a manual, without stray spaces', async () => {
  await renameManual(context, manualId, '  Quick\n guide ');

  expect((await getManual(context, manualId)).title).toBe('Quick guide');
});

test('refuses a blank title', async () => {
  await expect(renameManual(context, manualId, '  ')).rejects.toMatchObject({ code: 'MANUAL_TITLE_EMPTY' });
});

test('remembers the last viewed page', async () => {
  await saveLastViewedPage(context, manualId, 2);

  expect((await getManual(context, manualId)).lastViewedPage).toBe(2);
});

test('shares a copy whose name is the title, without reserved characters', async () => {
  await renameManual(context, manualId, '../Washer/dryer: guide');

  await shareManual(context, manualId);

  expect(context.shareSheet.sharedFiles[0].path).toMatch(/^temporary\/[^/]+\/Washer dryer guide\.pdf$/);
});

test('refuses to share a link that has not been downloaded', async () => {
  const { id } = await addManualFromLink(context, { productId, link: FAKE_LINKS.notFound });
  await waitForManual(context, id);

  await expect(shareManual(context, id)).rejects.toMatchObject({ code: 'MANUAL_NOT_DOWNLOADED' });
});

test('deletes a manual with its rendered pages, also on a double tap', async () => {
  await getThumbnailUri(1);

  await Promise.all([deleteManual(context, manualId), deleteManual(context, manualId)]);

  expect(listStoredFiles(context)).toEqual([]);
});

test('renders a page image once', async () => {
  const renderPage = jest.spyOn(context.pdfReader, 'renderPage');

  await Promise.all([getThumbnailUri(1), getThumbnailUri(1)]);
  await getThumbnailUri(1);

  expect(renderPage).toHaveBeenCalledTimes(1);
});

test('refuses an image of a page that does not exist', async () => {
  await expect(getThumbnailUri(3)).rejects.toMatchObject({ code: 'PAGE_NOT_FOUND' });
});

test('leaves no image of a manual that was deleted during rendering', async () => {
  const suspension = suspendCall(context.fileStore, 'moveFile', 1);
  const rendering = getThumbnailUri(1);
  await suspension.reached;

  await deleteManual(context, manualId);
  suspension.resume();

  await expect(rendering).rejects.toMatchObject({ code: 'MANUAL_NOT_FOUND' });
  expect(listStoredFiles(context)).toEqual([]);
});
