import { jest } from '@jest/globals';
import { selectManualPage, selectManualPages } from '../../../../src/database/manualPages.js';
import { AppError } from '../../../../src/services/errors.js';
import { listHardToReadPageNumbers } from '../../../../src/services/manuals/manuals.js';
import { createPageLayout } from '../../../fakes/fakeFiles.js';
import {
  convertToGlyphNumbers,
  ENGLISH_PAGE,
  GERMAN_PAGE,
  JAPANESE_PAGE,
  MISREAD_CYRILLIC_PAGE,
  SECOND_ENGLISH_PAGE,
  THIRD_ENGLISH_PAGE,
} from '../../../fixtures/pageTexts.js';
import {
  addPhotoManual,
  createPickedImage,
  createPickedPdf,
  importAndWait,
  listPageTexts,
  openLibraryWithProduct,
  waitForManual,
} from '../../../support/testManuals.js';

const LONG_PAGE = [ENGLISH_PAGE, SECOND_ENGLISH_PAGE, THIRD_ENGLISH_PAGE].join('\n');

let library;
let context;
let recognizeText;

beforeEach(async () => {
  library = await openLibraryWithProduct();
  ({ context } = library);
  recognizeText = jest.spyOn(context.textRecognizer, 'recognizeText');
});

describe('a PDF', () => {
  const importPages = (pages) => importAndWait(library, createPickedPdf(pages));
  const readTexts = async (pages) => listPageTexts(context, (await importPages(pages)).id);

  test('needs no OCR for text pages and blank pages', async () => {
    await importPages([ENGLISH_PAGE, '']);

    expect(recognizeText).not.toHaveBeenCalled();
  });

  test('has only its scanned pages recognized', async () => {
    expect(await readTexts([ENGLISH_PAGE, { scan: SECOND_ENGLISH_PAGE }])).toEqual([
      ENGLISH_PAGE,
      SECOND_ENGLISH_PAGE,
    ]);
    expect(recognizeText).toHaveBeenCalledTimes(1);
  });

  test('gains the lines that a partial text layer lacks, with no line twice', async () => {
    expect(await readTexts([{ textLayer: ENGLISH_PAGE, scan: LONG_PAGE }])).toEqual([LONG_PAGE]);
  });

  test('has a text layer of glyph numbers replaced', async () => {
    const textLayer = convertToGlyphNumbers(ENGLISH_PAGE);

    expect(await readTexts([{ textLayer, scan: ENGLISH_PAGE }])).toEqual([ENGLISH_PAGE]);
  });

  test('has a text layer of swapped letters replaced', async () => {
    const swapLetter = (letter) => 'oprtuslnabdmfkiehgcwevyrib'['abcdefghijklmnopqrstuvwxyz'.indexOf(letter)];
    const textLayer = LONG_PAGE.replace(/[a-z]/g, swapLetter);

    expect(await readTexts([{ textLayer, scan: LONG_PAGE }])).toEqual([LONG_PAGE]);
  });

  test('keeps the exact text of the good font on a partly garbled page', async () => {
    const layout = createPageLayout(`${ENGLISH_PAGE}\n${convertToGlyphNumbers(SECOND_ENGLISH_PAGE)}`);
    const textLayer = {
      ...layout,
      lines: layout.lines.map((line, index) => ({ ...line, font: index < 2 ? 0 : 1 })),
    };
    const scan = `${ENGLISH_PAGE.replace('filter', 'fi1ter')}\n${SECOND_ENGLISH_PAGE}`;

    expect(await readTexts([{ textLayer, scan }])).toEqual([`${ENGLISH_PAGE}\n${SECOND_ENGLISH_PAGE}`]);
  });

  test('has the language of each page detected', async () => {
    const { id } = await importPages([ENGLISH_PAGE, GERMAN_PAGE, '12']);

    expect((await selectManualPages(context.database, id)).map((page) => page.language)).toEqual([
      'en',
      'de',
      'und',
    ]);
  });

  test('has a damaged page marked, and still becomes ready', async () => {
    jest
      .spyOn(context.pdfReader, 'extractPageLayout')
      .mockRejectedValueOnce(new AppError('PDF_PAGE_DAMAGED', 'failed'));

    const manual = await importPages([ENGLISH_PAGE, SECOND_ENGLISH_PAGE]);

    expect(manual.status).toBe('ready');
    expect(await listHardToReadPageNumbers(context, manual.id)).toEqual([1]);
  });
});

describe('photos', () => {
  async function readPhotos(images) {
    return waitForManual(context, (await addPhotoManual(library, images)).id);
  }

  test.each([90, 180, 270])('are read when they need a turn of %i degrees', async (rotation) => {
    const { id } = await readPhotos([createPickedImage(ENGLISH_PAGE, { rotation })]);

    expect(await selectManualPage(context.database, id, 1)).toMatchObject({
      text: ENGLISH_PAGE,
      layout: { rotation },
    });
  });

  test('that are sideways get boxes on the page as it is displayed', async () => {
    const page = {
      width: 600,
      height: 800,
      lines: [{ text: ENGLISH_PAGE, x: 0.1, y: 0.2, width: 0.5, height: 0.05 }],
    };

    const { id } = await readPhotos([createPickedImage(page, { rotation: 90 })]);

    expect((await selectManualPage(context.database, id, 1)).layout).toMatchObject({
      width: 800,
      height: 600,
      lines: [{ x: 0.2, y: 0.4, width: 0.05, height: 0.5 }],
    });
  });

  test('in Japanese are read with that script', async () => {
    const manual = await readPhotos([
      createPickedImage(JAPANESE_PAGE, { script: 'japanese', misreading: '220V' }),
    ]);

    expect(manual).toMatchObject({ status: 'ready', language: 'ja' });
  });

  test('after the first are read once, with the script that worked', async () => {
    const createImage = () => createPickedImage(JAPANESE_PAGE, { script: 'japanese' });

    await readPhotos([createImage(), createImage()]);

    expect(recognizeText.mock.calls.slice(5).map(([, options]) => options.script)).toEqual(['japanese']);
  });

  test('without text are marked, and do not fail the manual', async () => {
    const manual = await readPhotos([createPickedImage(ENGLISH_PAGE), createPickedImage('')]);

    expect(manual.status).toBe('ready');
    expect(await listHardToReadPageNumbers(context, manual.id)).toEqual([2]);
  });

  test('that are partly unreadable are marked, and keep their readable text', async () => {
    const { id } = await readPhotos([createPickedImage(`${ENGLISH_PAGE}\n${MISREAD_CYRILLIC_PAGE}`)]);

    expect(await selectManualPage(context.database, id, 1)).toMatchObject({
      text: ENGLISH_PAGE,
      isHardToRead: 1,
    });
  });

  test('fail with NO_READABLE_TEXT when none has text', async () => {
    expect((await readPhotos([createPickedImage('')])).errorCode).toBe('NO_READABLE_TEXT');
  });

  test('fail with SCRIPT_UNSUPPORTED when their writing gives no words', async () => {
    expect((await readPhotos([createPickedImage(MISREAD_CYRILLIC_PAGE)])).errorCode).toBe(
      'SCRIPT_UNSUPPORTED',
    );
  });
});
