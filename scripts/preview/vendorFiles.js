import { cpSync } from 'node:fs';
import { join } from 'node:path';

const VENDOR_DIRECTORY = join('dev', 'public', 'vendor');

// Workers and WebAssembly load these by URL, so the preview serves them itself: [source in node_modules, target].
const VENDOR_FILES = [
  ['comlink/dist/esm/comlink.mjs', 'comlink/comlink.mjs'],
  ['@sqlite.org/sqlite-wasm/dist/index.mjs', 'sqlite/index.mjs'],
  ['@sqlite.org/sqlite-wasm/dist/sqlite3.wasm', 'sqlite/sqlite3.wasm'],
  ['tesseract.js/dist/worker.min.js', 'tesseract/worker.min.js'],
  ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map((build) => [
    `tesseract.js-core/tesseract-core-${build}.wasm.js`,
    `tesseract/tesseract-core-${build}.wasm.js`,
  ]),
  ...['eng', 'deu', 'fra'].map((language) => [
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
    `tesseract/${language}.traineddata.gz`,
  ]),
  ['pdfjs-dist/legacy/build/pdf.worker.mjs', 'pdfjs/pdf.worker.mjs'],
  ...['cmaps', 'standard_fonts', 'wasm'].map((directory) => [
    `pdfjs-dist/${directory}`,
    `pdfjs/${directory}`,
  ]),
];

export function copyVendorFiles() {
  for (const [source, target] of VENDOR_FILES) {
    cpSync(join('node_modules', source), join(VENDOR_DIRECTORY, target), { recursive: true });
  }
}
