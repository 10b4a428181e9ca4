import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { selectManualPages } from '../../src/database/manualPages.js';
import { DATABASE_FILE_NAME } from '../../src/services/library/paths.js';
import { storeImage } from '../../src/services/manuals/images.js';
import { importManualFile } from '../../src/services/manuals/importManualFile.js';
import { getManual, renameManual } from '../../src/services/manuals/manuals.js';
import { savePhotoPages } from '../../src/services/manuals/photoManual.js';
import { addProduct } from '../../src/services/products/products.js';
import { createFakeImageBytes, createFakePdfBytes } from '../fakes/fakeFiles.js';
import { addTeardownTask, createTemporaryDirectory } from './teardown.js';
import { createTestAdapters, openTestLibrary } from './testLibrary.js';

/** Writes a file outside the library, and returns the { uri, name, size } that a picker gives for it. */
export function createPickedFile(name, bytes) {
  const path = join(createTemporaryDirectory(), name);
  writeFileSync(path, bytes);
  return { uri: pathToFileURL(path).href, name, size: bytes.length };
}

export function createPickedPdf(pages, name = 'User manual.pdf') {
  return createPickedFile(name, createFakePdfBytes(pages));
}

/** `options` are those of createFakeImageBytes. */
export function createPickedImage(page, options) {
  return createPickedFile('IMG_0001.jpg', createFakeImageBytes(page, options));
}

/** Returns the manual once the queue has nothing left to do. */
export async function waitForManual(context, manualId) {
  await context.manualQueue.waitUntilIdle();
  return getManual(context, manualId);
}

async function waitUntilReady(context, manualId) {
  const manual = await waitForManual(context, manualId);
  if (manual.status !== 'ready') throw new Error(`manual is ${manual.status}: ${manual.errorMessage}`);
  return manual;
}

/** Imports a fake PDF through the real queue and index. A page is a string or a PageLayout. */
export async function addReadyManual(context, { productId, title = 'User manual', pages }) {
  const { id } = await importManualFile(context, { productId, file: createPickedPdf(pages) });
  await renameManual(context, id, title);
  return waitUntilReady(context, id);
}

/** Stores one fake photo for each page, and returns their library-relative paths. */
export function storePageImages(context, pages, options) {
  return Promise.all(pages.map((page) => storeImage(context, createPickedImage(page, options).uri)));
}

/** As addReadyManual, for a manual of photos. */
export async function addReadyPhotoManual(context, { productId, title = 'User manual', pages }) {
  const imagePaths = await storePageImages(context, pages);
  const { id } = await savePhotoPages(context, { productId, title, imagePaths });
  return waitUntilReady(context, id);
}

/** Returns the paths of all files that the app holds, other than its database. */
export function listStoredFiles({ rootDirectory }) {
  return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith(DATABASE_FILE_NAME))
    .map((entry) => join(entry.parentPath, entry.name));
}

/** Opens a library that has one product, "Dishwasher". `overrides` are those of createTestAdapters. */
export async function openLibraryWithProduct(overrides) {
  const context = await openTestLibrary(createTestAdapters(overrides));
  const product = await addProduct(context, { name: 'Dishwasher' });
  return { context, productId: product.id };
}

/** Imports a picked file, and returns the manual when the queue has finished with it. */
export async function importAndWait({ context, productId }, file) {
  const { id } = await importManualFile(context, { productId, file });
  return waitForManual(context, id);
}

/** Saves picked images as one manual, and returns it while it is still pending. */
export async function addPhotoManual({ context, productId }, images) {
  const imagePaths = await Promise.all(images.map((image) => storeImage(context, image.uri)));
  return savePhotoPages(context, { productId, imagePaths });
}

export async function listPageTexts({ database }, manualId) {
  return (await selectManualPages(database, manualId)).map((page) => page.text);
}

/** Makes call number `callNumber` of `adapter[methodName]` wait until `resume()`. `reached` resolves at that call. */
export function suspendCall(adapter, methodName, callNumber) {
  const method = adapter[methodName];
  const suspension = { calls: [] };
  const resumption = new Promise((resolve) => (suspension.resume = resolve));
  suspension.reached = new Promise((resolve) => {
    adapter[methodName] = async (...parameters) => {
      if (suspension.calls.push(parameters) === callNumber) {
        resolve();
        await resumption;
      }
      return method(...parameters);
    };
  });
  addTeardownTask(suspension.resume);
  return suspension;
}
