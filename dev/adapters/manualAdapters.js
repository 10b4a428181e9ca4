import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createImageProcessor } from '../../src/adapters/imageProcessor.js';
import { createPdfEngine } from '../../src/pdf/pdfEngine.js';
import { createPdfReader } from '../../src/pdf/pdfReader.js';
import { createRecognitionResult } from '../../src/services/indexing/reading/recognitionResult.js';
import { createHttpClient } from '../../src/services/manuals/httpClient.js';
import { createManualPdf } from '../sample/createManualPdf.js';
import { SAMPLE_MANUALS } from '../sample/sampleManuals.js';
import { createFakeHttpAdapter } from '../standIns/httpAdapter.js';
import { createTesseract } from '../standIns/tesseract.js';

// Long enough to see the download's progress.
const CHUNK_DELAY_MILLISECONDS = 150;

const getVendorUrl = (path) => `${window.location.origin}/vendor/${path}`;

function createPagePdfEngine(fileStore) {
  pdfjs.GlobalWorkerOptions.workerSrc = getVendorUrl('pdfjs/pdf.worker.mjs');
  const documentOptions = {
    cMapUrl: getVendorUrl('pdfjs/cmaps/'),
    standardFontDataUrl: getVendorUrl('pdfjs/standard_fonts/'),
    wasmUrl: getVendorUrl('pdfjs/wasm/'),
    useSystemFonts: false,
  };
  return createPdfEngine({ pdfjs, files: fileStore, documentOptions });
}

function createPageTextRecognizer(fileStore) {
  const tesseract = createTesseract({
    workerPath: getVendorUrl('tesseract/worker.min.js'),
    corePath: getVendorUrl('tesseract'),
    langPath: getVendorUrl('tesseract'),
  });
  return {
    scripts: ['latin'],
    async recognizeText(path) {
      const image = new Blob([await fileStore.readRange(path, 0, await fileStore.getFileSize(path))]);
      const bitmap = await createImageBitmap(image);
      const { width, height } = bitmap;
      bitmap.close();
      return createRecognitionResult({ width, height }, await tesseract.recognizeWordLines(image));
    },
  };
}

export function createPreviewManualAdapters({ fileStore, controls }) {
  const httpAdapter = createFakeHttpAdapter({
    controls,
    createPdfBytes: () => createManualPdf(SAMPLE_MANUALS.dishwasher),
    chunkDelay: CHUNK_DELAY_MILLISECONDS,
  });
  const engine = createPagePdfEngine(fileStore);
  return {
    pdfReader: createPdfReader({ engine, fileStore }),
    textRecognizer: createPageTextRecognizer(fileStore),
    imageProcessor: createImageProcessor(fileStore, engine),
    httpClient: createHttpClient(httpAdapter),
  };
}
