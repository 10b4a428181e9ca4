import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { AppError } from '../services/errors.js';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE'];

async function printHtml(html, { width, height, margin }) {
  // iOS takes margins from this option, and Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  try {
    // Without textZoom, Android scales the printed text by the phone's font size setting.
    return await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  } catch (error) {
    // expo-print drops the cause of a failed write, so a full disk cannot be told apart.
    throw new AppError('PDF_FAILED', `printToFileAsync failed: ${error.message}`, { cause: error });
  }
}

export function createPdfPrinter({ fileStore }) {
  return {
    getDefaultPaperSize: () => (LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode) ? 'letter' : 'a4'),

    /** Prints `html` on `paper` ({ width, height, margin } in points) to `basePath` plus an extension. */
    async createPdf(html, { paper, basePath }) {
      const { uri } = await printHtml(html, paper);
      // iOS resolves without a uri when rendering gives no data.
      if (!uri) throw new AppError('PDF_FAILED', 'printToFileAsync returned no uri');
      const path = `${basePath}.pdf`;
      await fileStore.importFile(uri, path);
      return { path, mimeType: 'application/pdf' };
    },
  };
}
