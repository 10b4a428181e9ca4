import { addCapturePage } from '../../../src/services/capture/captureDraft.js';
import { removeOrphanedFiles } from '../../../src/services/library/cleanUp.js';
import {
  createLibraryFilePath,
  createTemporaryPath,
  getManualCacheDirectory,
  resolveLibraryPath,
} from '../../../src/services/library/paths.js';
import { addProduct, listProducts } from '../../../src/services/products/products.js';
import { addProductPhoto } from '../../support/extraFixtures.js';
import { openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual, addReadyPhotoManual, createPickedImage } from '../../support/testManuals.js';

const PAGES = ['Rinse the filter under running water once a month, and then put it back in its place.'];

let context;
beforeEach(async () => {
  context = await openTestLibrary();
});

async function writeFile(path) {
  await context.fileStore.appendBytes(path, new Uint8Array(8));
  return path;
}

async function restartAndCleanUp() {
  await (await restartTestLibrary(context)).stopBackgroundTasks();
}

test.each([
  ['a file without a row', () => resolveLibraryPath(context, createLibraryFilePath(context, 'pdf'))],
  ['the page previews of a deleted manual', () => `${getManualCacheDirectory(context, 'deleted-id')}/1.jpg`],
  ['a temporary file', () => createTemporaryPath(context, 'report.pdf')],
  [
    'a library that an interrupted restore left',
    () => resolveLibraryPath({ libraryId: 'abandoned' }, 'library.db'),
  ],
])('start-up removes %s', async (_description, getPath) => {
  const path = await writeFile(getPath());
  await restartAndCleanUp();
  expect(await context.fileStore.getFileSize(path)).toBeNull();
});

test('start-up keeps a PDF, a page photo, a product photo and a draft page', async () => {
  const { id: productId } = await addProduct(context, { name: 'Oven' });
  await addReadyManual(context, { productId, pages: PAGES });
  await addReadyPhotoManual(context, { productId, pages: PAGES });
  await addProductPhoto(context, productId);
  await addCapturePage(context, { productId, manualId: null }, createPickedImage(PAGES[0]).uri);
  await restartAndCleanUp();
  expect(await context.fileStore.listDirectory(resolveLibraryPath(context, 'files'))).toHaveLength(4);
});

test('start-up keeps the page previews of an existing manual', async () => {
  const { id: productId } = await addProduct(context, { name: 'Oven' });
  const manual = await addReadyManual(context, { productId, pages: PAGES });
  const path = await writeFile(`${getManualCacheDirectory(context, manual.id)}/1.jpg`);
  await restartAndCleanUp();
  expect(await context.fileStore.getFileSize(path)).toBe(8);
});

test('keeps a file of this run whose row is not saved yet', async () => {
  const path = await writeFile(resolveLibraryPath(context, createLibraryFilePath(context, 'pdf')));
  await removeOrphanedFiles(context);
  expect(await context.fileStore.getFileSize(path)).toBe(8);
});

test('keeps the library when the key that names it is lost', async () => {
  const product = await addProduct(context, { name: 'Oven' });
  await context.keyValueStore.removeItem('activeLibraryId');
  expect(await listProducts(await restartTestLibrary(context))).toEqual([product]);
});
