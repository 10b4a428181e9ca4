import { AppError } from '../services/errors.js';
import { decodeBase64 } from './base64.js';
import { createPdfEngine } from './pdfEngine.js';

/**
 * Returns the WebView's side of engineClient. `bridge` has the native side's
 * async functions: getFileSize, readRange and readDataFile (both base64), and sendResponse.
 */
export function createEngineServer(pdfjs, bridge) {
  class BridgedDataFactory {
    async fetch({ kind, filename }) {
      return decodeBase64(await bridge.readDataFile(kind, filename));
    }
  }

  const engine = createPdfEngine({
    pdfjs,
    files: {
      getFileSize: bridge.getFileSize,
      readRange: async (path, offset, length) => decodeBase64(await bridge.readRange(path, offset, length)),
    },
    // System fonts differ between phones, and the bundled ones have the metrics that PDFs assume.
    documentOptions: { BinaryDataFactory: BridgedDataFactory, useWorkerFetch: false, useSystemFonts: false },
  });
  let lastStartedId = 0;

  async function runRequest({ method, parameters }) {
    try {
      return { result: await engine[method](...parameters) };
    } catch (error) {
      return {
        error: { code: error instanceof AppError ? error.code : 'PDF_READER_FAILED', message: error.message },
      };
    }
  }

  return {
    /** `requests` are in ascending order of id, and include those that are already running. */
    handleRequests(requests) {
      for (const request of requests.filter(({ id }) => id > lastStartedId)) {
        lastStartedId = request.id;
        runRequest(request).then((response) => bridge.sendResponse(request.id, response));
      }
    },
    close: engine.close,
  };
}
