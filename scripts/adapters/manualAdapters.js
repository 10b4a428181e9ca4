import { createPdfReader } from '../../src/pdf/pdfReader.js';
import { createNodeImageProcessor } from './imageProcessor.js';
import { createNodePdfEngine } from './pdfEngine.js';
import { createNodeTextRecognizer } from './textRecognizer.js';

/** Returns real pdf.js, tesseract.js and image adapters, and `closeManualAdapters` to release them. */
export function createNodeManualAdapters({ fileStore, cacheDirectory }) {
  const engine = createNodePdfEngine(fileStore);
  const textRecognizer = createNodeTextRecognizer({ fileStore, cacheDirectory });
  return {
    pdfReader: createPdfReader({ engine, fileStore }),
    imageProcessor: createNodeImageProcessor(fileStore),
    textRecognizer,
    closeManualAdapters: () => Promise.all([engine.close(), textRecognizer.close()]),
  };
}
