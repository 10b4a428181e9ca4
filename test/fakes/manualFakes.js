import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createFakeHttpAdapter } from '../../dev/standIns/httpAdapter.js';
import { AppError } from '../../src/services/errors.js';
import {
  countLineCharacters,
  isGarbledText,
  joinLineTexts,
} from '../../src/services/indexing/reading/textQuality.js';
import { createHttpClient } from '../../src/services/manuals/httpClient.js';
import {
  createFakeImageBytes,
  createFakePdfBytes,
  createPageLayout,
  hasImageSignature,
  parseFakeImage,
  parseFakePdf,
} from './fakeFiles.js';

/** What the fake recognizer finds in an image that createFakeImageBytes did not make. */
export const CANNED_PAGE_TEXT =
  'Rinse the filter under running water once a month, and then put it back in its place.';
/** The pages of the PDF at FAKE_LINKS.pdf. */
const LINKED_MANUAL_PAGES = [CANNED_PAGE_TEXT, 'E5: drain blocked'];

async function readFile(fileStore, path) {
  const byteLength = await fileStore.getFileSize(path);
  if (byteLength === null) throw new AppError('MANUAL_FILE_MISSING', `${path} does not exist`);
  return fileStore.readRange(path, 0, byteLength);
}

function createFakePdfReader(fileStore) {
  async function readPage(path, pageNumber) {
    const page = parseFakePdf(await readFile(fileStore, path)).pages[pageNumber - 1];
    return page.scan === undefined ? { textLayer: page } : page;
  }

  return {
    async openDocument(path) {
      const { pages, needsPassword } = parseFakePdf(await readFile(fileStore, path));
      if (needsPassword) throw new AppError('PDF_PASSWORD_REQUIRED', `${path} needs a password`);
      return { pageCount: pages.length };
    },
    extractPageLayout: async (path, pageNumber) =>
      createPageLayout((await readPage(path, pageNumber)).textLayer ?? ''),
    async measurePageGraphics(path, pageNumber) {
      const { scan } = await readPage(path, pageNumber);
      return { imageCoverage: scan === undefined ? 0 : 1, outlineGlyphCount: 0 };
    },
    async renderPage(path, pageNumber, { outputPath }) {
      const { scan, textLayer } = await readPage(path, pageNumber);
      await fileStore.appendBytes(outputPath, createFakeImageBytes(scan ?? textLayer));
    },
  };
}

function createFakeTextRecognizer(fileStore) {
  async function findPage(path, script) {
    const image = parseFakeImage(await readFile(fileStore, path));
    if (!image) return CANNED_PAGE_TEXT;
    return image.script === script && image.rotation === 0 ? image.page : image.misreading;
  }

  return {
    scripts: ['latin', 'chinese', 'japanese', 'korean', 'devanagari'],
    async recognizeText(path, { script = 'latin' } = {}) {
      const layout = createPageLayout(await findPage(path, script));
      const lines = layout.lines.filter((line) => !isGarbledText(line.text));
      const [readableLength, totalLength] = [lines, layout.lines].map(countLineCharacters);
      const confidence = readableLength / Math.max(1, totalLength);
      return {
        ...layout,
        lines,
        text: joinLineTexts(lines),
        confidence,
        rejectedLength: totalLength - readableLength,
      };
    },
  };
}

function createFakeImageProcessor(fileStore) {
  async function saveImage(uri, outputPath, { rotation }) {
    const bytes = readFileSync(fileURLToPath(uri));
    if (!hasImageSignature(bytes)) throw new Error(`${uri} is not an image`);
    const image = parseFakeImage(bytes);
    const turnedBytes =
      image &&
      createFakeImageBytes(image.page, { ...image, rotation: (image.rotation - rotation + 360) % 360 });
    await fileStore.appendBytes(outputPath, turnedBytes ?? bytes);
  }

  return {
    saveImage,
    flattenImage: async (path, outputPath, { maxDimension }) =>
      saveImage(await fileStore.getFileUri(path), outputPath, { rotation: 0, maxDimension }),
    getImageSize: async () => ({ width: 1700, height: 2400 }),
  };
}

/** Returns fakes that read the files of fakeFiles.js, and an HTTP client that knows FAKE_LINKS. */
export function createManualFakes({ fileStore, controls }) {
  const httpAdapter = createFakeHttpAdapter({
    controls,
    createPdfBytes: () => createFakePdfBytes(LINKED_MANUAL_PAGES),
  });
  return {
    pdfReader: createFakePdfReader(fileStore),
    textRecognizer: createFakeTextRecognizer(fileStore),
    imageProcessor: createFakeImageProcessor(fileStore),
    httpClient: createHttpClient(httpAdapter, { retryDelay: 1 }),
  };
}
