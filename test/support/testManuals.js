import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { storeImage } from '../../src/services/manuals/images.js';
import { importManualFile } from '../../src/services/manuals/importManualFile.js';
import { getManual, renameManual } from '../../src/services/manuals/manuals.js';
import { savePhotoPages } from '../../src/services/manuals/photoManual.js';
import { createFakeImageBytes, createFakePdfBytes } from '../fakes/fakeFiles.js';
import { createTemporaryDirectory } from './teardown.js';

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
