import { decodeBase64 } from './base64.js';

/** Returns the pdfReader adapter over a pdfEngine, or over a client that forwards the same calls to one. */
export function createPdfReader({ engine, fileStore }) {
  return {
    openDocument: engine.openDocument,
    extractPageLayout: engine.extractPageLayout,
    measurePageGraphics: engine.measurePageGraphics,
    async renderPage(path, pageNumber, { outputPath, maxDimension }) {
      await fileStore.appendBytes(
        outputPath,
        decodeBase64(await engine.renderPage(path, pageNumber, maxDimension)),
      );
    },
  };
}
