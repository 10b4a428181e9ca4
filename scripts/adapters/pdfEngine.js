import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createPdfEngine } from '../../src/pdf/pdfEngine.js';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

export const NODE_DOCUMENT_OPTIONS = {
  cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
  standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
  wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
};

export function createNodePdfEngine(fileStore) {
  return createPdfEngine({ pdfjs, files: fileStore, documentOptions: NODE_DOCUMENT_OPTIONS });
}
