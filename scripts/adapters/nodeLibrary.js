import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { closeLibrary, openLibrary } from '../../src/services/library/openLibrary.js';
import { createNodeAdapters } from './createNodeAdapters.js';
import { createNodeManualAdapters } from './manualAdapters.js';

const OCR_CACHE_DIRECTORY = join(tmpdir(), 'dogear-ocr-cache');

/** Returns the { uri, name, size } that a file picker would give for `path`. */
export function describeFile(path) {
  return { uri: pathToFileURL(path).href, name: basename(path), size: statSync(path).size };
}

/** Runs `task(context)` on an empty library with real SQLite, pdf.js and OCR, and then deletes the library. */
export async function withNodeLibrary(task) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'dogear-library-'));
  const adapters = createNodeAdapters(rootDirectory);
  const manualAdapters = createNodeManualAdapters({ ...adapters, cacheDirectory: OCR_CACHE_DIRECTORY });
  const context = await openLibrary({ ...adapters, ...manualAdapters });
  try {
    return await task(context);
  } finally {
    await closeLibrary(context);
    await manualAdapters.closeManualAdapters();
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}
