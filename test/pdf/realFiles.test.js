import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { createNodeManualAdapters } from '../../scripts/adapters/manualAdapters.js';
import { selectManualPage } from '../../src/database/manualPages.js';
import { shareManual } from '../../src/services/manuals/manuals.js';
import { ENGLISH_PAGE, SECOND_ENGLISH_PAGE, THIRD_ENGLISH_PAGE } from '../fixtures/pageTexts.js';
import { createPdf, drawPhoto } from '../fixtures/pdfFiles.js';
import { addTeardownTask } from '../support/teardown.js';
import {
  addPhotoManual,
  createPickedFile,
  importAndWait,
  listPageTexts,
  openLibraryWithProduct,
  waitForManual,
} from '../support/testManuals.js';

let library;
let context;

const importBytes = (bytes) => importAndWait(library, createPickedFile('manual', bytes));
const readTexts = async (bytes) => listPageTexts(context, (await importBytes(bytes)).id);

beforeEach(async () => {
  library = await openLibraryWithProduct();
  ({ context } = library);
  Object.assign(context, createNodeManualAdapters(context));
  addTeardownTask(context.closeManualAdapters);
});

describe('with real pdf.js', () => {
  test('reads each page of a text PDF', async () => {
    const bytes = await createPdf([{ text: ENGLISH_PAGE }, { text: SECOND_ENGLISH_PAGE }]);

    expect(await readTexts(bytes)).toEqual([ENGLISH_PAGE, SECOND_ENGLISH_PAGE]);
  });

  test('reads a rotated page', async () => {
    expect(await readTexts(await createPdf([{ text: ENGLISH_PAGE, rotation: 90 }]))).toEqual([ENGLISH_PAGE]);
  });

  test.each([3, 5000])('reads a PDF with %i bytes before its header', async (byteCount) => {
    const bytes = Buffer.concat([Buffer.alloc(byteCount, 'x'), await createPdf([{ text: ENGLISH_PAGE }])]);

    expect(await readTexts(bytes)).toEqual([ENGLISH_PAGE]);
  });

  test('reads a copy-restricted PDF', async () => {
    const bytes = readFileSync(new URL('../fixtures/copyRestricted.pdf', import.meta.url));

    expect(await readTexts(bytes)).toEqual([ENGLISH_PAGE]);
  });

  test('refuses a PDF that needs a password', async () => {
    const bytes = await createPdf([{ text: ENGLISH_PAGE }], { needsPassword: true });

    await expect(importBytes(bytes)).rejects.toMatchObject({ code: 'PDF_PASSWORD_REQUIRED' });
  });

  test('refuses a PDF without objects', async () => {
    await expect(importBytes('%PDF-1.7\nnothing\n%%EOF')).rejects.toMatchObject({ code: 'PDF_DAMAGED' });
  });

  test('reads at most 1 MB at once from a large file', async () => {
    const photo = Buffer.concat([drawPhoto(''), Buffer.alloc(3 * 1024 * 1024)]);
    await context.fileStore.appendBytes('manual.pdf', await createPdf([{ photo }]));
    const readRange = jest.spyOn(context.fileStore, 'readRange');

    await context.pdfReader.measurePageGraphics('manual.pdf', 1);

    expect(Math.max(...readRange.mock.calls.map(([, , length]) => length))).toBe(1024 * 1024);
  });

  test('rejects, and does not hang, when a read fails', async () => {
    await context.fileStore.appendBytes('manual.pdf', await createPdf([{ text: ENGLISH_PAGE }]));
    jest.spyOn(context.fileStore, 'readRange').mockRejectedValue(new Error('I/O error'));

    await expect(context.pdfReader.openDocument('manual.pdf')).rejects.toMatchObject({
      code: 'MANUAL_FILE_MISSING',
    });
  });
});

describe('with real OCR', () => {
  test('reads a partly scanned PDF', async () => {
    const bytes = await createPdf([{ text: ENGLISH_PAGE }, { photo: drawPhoto(SECOND_ENGLISH_PAGE) }]);

    expect(await readTexts(bytes)).toEqual([ENGLISH_PAGE, SECOND_ENGLISH_PAGE]);
  });

  describe('a picture under a full text layer', () => {
    const text = Array(5).fill(THIRD_ENGLISH_PAGE).join('\n');
    const photoBox = { x: 42, y: 0, width: 180, height: 90 };

    test('has its text read', async () => {
      const bytes = await createPdf([{ text, photo: drawPhoto(SECOND_ENGLISH_PAGE), photoBox }]);

      expect(await readTexts(bytes)).toEqual([`${text}\n${SECOND_ENGLISH_PAGE}`]);
    });

    test('adds nothing if it has only a label', async () => {
      const bytes = await createPdf([{ text, photo: drawPhoto('Spray arm'), photoBox }]);

      expect(await readTexts(bytes)).toEqual([text]);
    });
  });

  test.each([
    [90, 270],
    [180, 180],
    [270, 90],
  ])('reads a photo that is turned by %i degrees', async (rotation, expectedRotation) => {
    const { id } = await importBytes(drawPhoto(ENGLISH_PAGE, { rotation }));

    expect(await selectManualPage(context.database, id, 1)).toMatchObject({
      text: ENGLISH_PAGE,
      layout: { rotation: expectedRotation },
    });
  });

  test('fails a photo of Russian text with SCRIPT_UNSUPPORTED', async () => {
    const text =
      'Очищайте фильтр один раз в месяц под проточной водой.\nПеред установкой тщательно высушите его.\nЗапрещается использовать жёсткие щётки для очистки.';

    expect((await importBytes(drawPhoto(text))).errorCode).toBe('SCRIPT_UNSUPPORTED');
  });

  test('shares photos as a PDF that reads the same', async () => {
    const photos = [ENGLISH_PAGE, SECOND_ENGLISH_PAGE].map((text) =>
      createPickedFile('page.jpg', drawPhoto(text)),
    );
    const { id } = await waitForManual(context, (await addPhotoManual(library, photos)).id);

    await shareManual(context, id);

    const sharedUri = await context.fileStore.getFileUri(context.shareSheet.sharedFiles[0].path);
    expect(await readTexts(readFileSync(new URL(sharedUri)))).toEqual([ENGLISH_PAGE, SECOND_ENGLISH_PAGE]);
  });
});
