import { readFileSync } from 'node:fs';
import { AppError } from '../../../src/services/errors.js';
import { importManualFile } from '../../../src/services/manuals/importManualFile.js';
import { MAX_FILE_BYTES } from '../../../src/services/manuals/limits.js';
import { listProductManuals } from '../../../src/services/manuals/manuals.js';
import { createFakePdfBytes } from '../../fakes/fakeFiles.js';
import { ENGLISH_PAGE, GERMAN_PAGE } from '../../fixtures/pageTexts.js';
import { drawPhoto } from '../../fixtures/pdfFiles.js';
import {
  createPickedFile,
  createPickedImage,
  createPickedPdf,
  importAndWait,
  listPageTexts,
  listStoredFiles,
  openLibraryWithProduct,
} from '../../support/testManuals.js';

const PDF_BYTES = createFakePdfBytes([ENGLISH_PAGE]);

let library;
const importFile = (file, productId = library.productId) =>
  importManualFile(library.context, { productId, file });

beforeEach(async () => {
  library = await openLibraryWithProduct();
});

test('makes a ready manual from a PDF', async () => {
  const manual = await importAndWait(
    library,
    createPickedPdf([GERMAN_PAGE, GERMAN_PAGE], 'norda_dw-640.pdf'),
  );

  expect(manual).toMatchObject({
    status: 'ready',
    source: 'file',
    title: 'Norda dw-640',
    language: 'de',
    pageCount: 2,
    readPageCount: 2,
  });
});

test('makes a one-page manual from an image', async () => {
  const manual = await importAndWait(library, createPickedImage(ENGLISH_PAGE));

  expect(await listPageTexts(library.context, manual.id)).toEqual([ENGLISH_PAGE]);
});

test('keeps only the stored copy of an imported image', async () => {
  await importAndWait(library, createPickedImage(ENGLISH_PAGE));

  expect(listStoredFiles(library.context)).toHaveLength(1);
});

test.each(['MANUAL.PDF', 'manual', 'manual.jpg'])('detects a PDF named %s by its signature', async (name) => {
  const manual = await importAndWait(library, createPickedFile(name, PDF_BYTES));

  expect(manual).toMatchObject({ status: 'ready', fileType: 'pdf' });
});

test('stores a PDF without a long prefix, which the native viewer would refuse', async () => {
  await importFile(createPickedFile('manual.pdf', Buffer.concat([Buffer.alloc(5000, 'x'), PDF_BYTES])));

  expect(readFileSync(listStoredFiles(library.context)[0])).toEqual(PDF_BYTES);
});

test('accepts a JPEG with a video appended to it', async () => {
  const bytes = Buffer.concat([drawPhoto(ENGLISH_PAGE), Buffer.alloc(200_000)]);

  expect((await importFile(createPickedFile('motion.jpg', bytes))).fileType).toBe('images');
});

describe.each([
  ['an empty file', '', 'FILE_EMPTY'],
  ['a truncated PDF', PDF_BYTES.subarray(0, 60), 'FILE_TRUNCATED'],
  ['a truncated PNG', Buffer.from('\x89PNG\r\n\x1a\n....IHDR', 'latin1'), 'FILE_TRUNCATED'],
  ['a truncated JPEG', drawPhoto(ENGLISH_PAGE).subarray(0, -2000), 'FILE_TRUNCATED'],
  ['a text file', 'Remember to buy salt.', 'FILE_TYPE_UNSUPPORTED'],
  ['a saved web page', '\n<!DOCTYPE html><html></html>', 'FILE_IS_WEB_PAGE'],
  ['an archive that holds a PDF', `PK\x03\x04${PDF_BYTES}`, 'FILE_IS_ARCHIVE'],
  ['a HEIC image that the phone cannot decode', '\0\0\0\x18ftypheic', 'IMAGE_UNREADABLE'],
  ['a PDF that needs a password', createFakePdfBytes([''], { needsPassword: true }), 'PDF_PASSWORD_REQUIRED'],
  ['a PDF of 2001 pages', createFakePdfBytes(Array(2001).fill('')), 'PDF_TOO_MANY_PAGES'],
])('%s', (_description, content, code) => {
  test(`is refused with ${code}`, async () => {
    await expect(importFile(createPickedFile('manual.pdf', content))).rejects.toMatchObject({ code });
  });

  test('leaves no row or file', async () => {
    await importFile(createPickedFile('manual.pdf', content)).catch(() => {});

    expect(await listProductManuals(library.context, library.productId)).toEqual([]);
    expect(listStoredFiles(library.context)).toEqual([]);
  });
});

test('refuses an oversized file before copying it', async () => {
  const file = { uri: 'file:///not-read.pdf', name: 'large.pdf', size: MAX_FILE_BYTES + 1 };

  await expect(importFile(file)).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
});

test('refuses an oversized file whose size the picker did not report', async () => {
  library.context.fileStore.getFileSize = async () => MAX_FILE_BYTES + 1;

  await expect(importFile({ ...createPickedPdf([ENGLISH_PAGE]), size: null })).rejects.toMatchObject({
    code: 'FILE_TOO_LARGE',
  });
});

test('reports a picked file that cannot be read', async () => {
  const file = createPickedPdf([ENGLISH_PAGE]);

  await expect(importFile({ ...file, uri: `${file.uri}.moved` })).rejects.toMatchObject({
    code: 'FILE_UNAVAILABLE',
  });
});

test('removes the partial copy when the disk is full', async () => {
  const { fileStore } = library.context;
  fileStore.importFile = async (_uri, path) => {
    await fileStore.appendBytes(path, PDF_BYTES.subarray(0, 20));
    throw new AppError('DISK_FULL', 'write failed');
  };

  await expect(importFile(createPickedPdf([ENGLISH_PAGE]))).rejects.toMatchObject({ code: 'DISK_FULL' });
  expect(listStoredFiles(library.context)).toEqual([]);
});

test('leaves no file when the product was deleted meanwhile', async () => {
  await expect(importFile(createPickedPdf([ENGLISH_PAGE]), 'deleted')).rejects.toMatchObject({
    code: 'PRODUCT_NOT_FOUND',
  });
  expect(listStoredFiles(library.context)).toEqual([]);
});
