import { AppError } from '../services/errors.js';
import { createDocumentCache } from './documentCache.js';
import { extractPageLayout } from './extractPageLayout.js';
import { flattenImage } from './flattenImage.js';
import { loadPdfDocument } from './loadPdfDocument.js';
import { measurePageGraphics } from './measurePageGraphics.js';
import { renderPage } from './renderPage.js';

/**
 * Runs pdf.js, in the phone's WebView, in the preview's page or in Node. `files` has getFileSize and
 * readRange. Arguments and results are JSON, and each call names its file, so that a call can be repeated
 * after the WebView has restarted.
 */
export function createPdfEngine({ pdfjs, files, documentOptions }) {
  const cache = createDocumentCache((path) => loadPdfDocument({ pdfjs, files, documentOptions }, path));
  const runDocumentTask = (path, task) => cache.withDocument(path, (document) => document.runTask(task));

  function runPageTask(path, pageNumber, task) {
    return runDocumentTask(path, async (pdfjsDocument) => {
      let pdfjsPage;
      try {
        pdfjsPage = await pdfjsDocument.getPage(pageNumber);
        return await task(pdfjsPage, pdfjsDocument);
      } catch (cause) {
        throw new AppError('PDF_PAGE_DAMAGED', `pageNumber ${pageNumber} failed: ${cause.message}`, {
          cause,
        });
      } finally {
        pdfjsPage?.cleanup();
      }
    });
  }

  return {
    openDocument: (path) => runDocumentTask(path, (pdfjsDocument) => ({ pageCount: pdfjsDocument.numPages })),
    extractPageLayout: (path, pageNumber) => runPageTask(path, pageNumber, extractPageLayout),
    measurePageGraphics: (path, pageNumber) =>
      runPageTask(path, pageNumber, (pdfjsPage) => measurePageGraphics(pdfjs, pdfjsPage)),
    renderPage: (path, pageNumber, maxDimension) =>
      runPageTask(path, pageNumber, (pdfjsPage, pdfjsDocument) =>
        renderPage(pdfjsDocument, pdfjsPage, maxDimension),
      ),
    flattenImage: (path, maxDimension) => flattenImage(files, path, maxDimension),
    close: cache.close,
  };
}
