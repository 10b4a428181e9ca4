import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  addCapturePage,
  discardCaptureDraft,
  finishCaptureDraft,
  getCaptureDraft,
  listCaptureDrafts,
} from '../../../src/services/capture/captureDraft.js';
import {
  deleteCapturePage,
  moveCapturePage,
  retakeCapturePage,
  rotateCapturePage,
} from '../../../src/services/capture/capturePages.js';
import { FILES_DIRECTORY, resolveLibraryPath } from '../../../src/services/library/paths.js';
import { listProductManuals } from '../../../src/services/manuals/manuals.js';
import { addProduct, deleteProduct } from '../../../src/services/products/products.js';
import { parseFakeImage } from '../../fakes/fakeFiles.js';
import { CANNED_PAGE_TEXT } from '../../fakes/manualFakes.js';
import { openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';
import { addReadyPhotoManual, createPickedFile, createPickedImage } from '../../support/testManuals.js';

let context;
let draft;

beforeEach(async () => {
  context = await openTestLibrary();
  draft = { productId: (await addProduct(context, { name: 'Dishwasher' })).id };
});

async function addPages(texts) {
  for (const text of texts) await addCapturePage(context, draft, createPickedImage(text).uri);
  return (await getCaptureDraft(context, draft)).pages;
}

async function readDraftImages() {
  const { pages } = await getCaptureDraft(context, draft);
  const paths = pages.map((page) => join(context.rootDirectory, resolveLibraryPath(context, page.imagePath)));
  return paths.map((path) => parseFakeImage(readFileSync(path)));
}

async function readDraftTexts() {
  return (await readDraftImages()).map((image) => image.page);
}

function listStoredFiles() {
  return context.fileStore.listDirectory(resolveLibraryPath(context, FILES_DIRECTORY));
}

async function extendPhotoManual(pageCount) {
  const manual = await addReadyPhotoManual(context, {
    ...draft,
    pages: Array(pageCount).fill(CANNED_PAGE_TEXT),
  });
  draft = { ...draft, manualId: manual.id };
}

test('keeps the pages of a draft across a restart', async () => {
  await addPages(['A', 'B']);
  context = await restartTestLibrary(context);
  expect(await readDraftTexts()).toEqual(['A', 'B']);
});

test('lists a draft with its product and page count', async () => {
  await addPages(['A', 'B']);
  expect(await listCaptureDrafts(context)).toEqual([
    { productId: draft.productId, manualId: null, productName: 'Dishwasher', pageCount: 2 },
  ]);
});

test.each([
  [0, 2, ['B', 'C', 'A']],
  [2, -1, ['A', 'C', 'B']],
  [0, -1, ['A', 'B', 'C']],
  [1, 9, ['A', 'C', 'B']],
])('moves the page at index %i by %i', async (index, offset, expectedTexts) => {
  const pages = await addPages(['A', 'B', 'C']);
  await moveCapturePage(context, pages[index].id, offset);
  expect(await readDraftTexts()).toEqual(expectedTexts);
});

test('adds a page at the end after a deletion', async () => {
  const pages = await addPages(['A', 'B', 'C']);
  await deleteCapturePage(context, pages[0].id);
  await addPages(['D']);
  expect(await readDraftTexts()).toEqual(['B', 'C', 'D']);
});

test('retakes a page at its position', async () => {
  const pages = await addPages(['A', 'B']);
  await retakeCapturePage(context, pages[0].id, createPickedImage('C').uri);
  expect(await readDraftTexts()).toEqual(['C', 'B']);
});

test('rotates a page a quarter turn clockwise', async () => {
  await addCapturePage(context, draft, createPickedImage('A', { rotation: 90 }).uri);
  const [page] = await addPages([]);
  await rotateCapturePage(context, page.id);
  expect(await readDraftImages()).toMatchObject([{ rotation: 0 }]);
});

test('deletes the file that an edit replaces', async () => {
  const [page] = await addPages(['A']);
  await rotateCapturePage(context, page.id);
  expect(await listStoredFiles()).toHaveLength(1);
});

test('keeps the previous photo if a retake cannot be decoded', async () => {
  const [page] = await addPages(['A']);
  const file = createPickedFile('notes.jpg', Buffer.from('not an image'));
  await expect(retakeCapturePage(context, page.id, file.uri)).rejects.toMatchObject({
    code: 'IMAGE_UNREADABLE',
  });
  expect(await readDraftTexts()).toEqual(['A']);
});

test('leaves no file after a discard', async () => {
  await addPages(['A', 'B']);
  await discardCaptureDraft(context, draft);
  expect(await listStoredFiles()).toEqual([]);
});

test('leaves no file for a photo that arrives after its product was deleted', async () => {
  await addPages(['A']);
  await deleteProduct(context, draft.productId);
  await expect(addPages(['B'])).rejects.toMatchObject({ code: 'PRODUCT_NOT_FOUND' });
  expect(await listStoredFiles()).toEqual([]);
});

test('removes the draft when it becomes a manual', async () => {
  await addPages(['A', 'B']);
  await finishCaptureDraft(context, draft, 'Booklet');
  expect(await listCaptureDrafts(context)).toEqual([]);
});

test('makes one manual when a draft is finished twice at once', async () => {
  await addPages(['A', 'B']);
  await Promise.allSettled([
    finishCaptureDraft(context, draft, 'Booklet'),
    finishCaptureDraft(context, draft, 'Booklet'),
  ]);
  expect(await listProductManuals(context, draft.productId)).toMatchObject([
    { title: 'Booklet', pageCount: 2 },
  ]);
});

test('numbers added pages after those of their manual', async () => {
  await extendPhotoManual(3);
  expect(await addPages(['A'])).toMatchObject([{ pageNumber: 4 }]);
});

test('refuses page 201 of a manual', async () => {
  await extendPhotoManual(199);
  await addPages(['A']);
  await expect(addPages(['B'])).rejects.toMatchObject({ code: 'PHOTO_PAGE_LIMIT' });
});
