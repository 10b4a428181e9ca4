/** A page cannot print to a file, so the preview shares the document's HTML; the browser prints it to the same PDF. */
export function createPreviewPdfPrinter({ fileStore }) {
  return {
    getDefaultPaperSize: () => (navigator.language === 'en-US' ? 'letter' : 'a4'),
    async createPdf(html, { basePath }) {
      const path = `${basePath}.html`;
      await fileStore.appendBytes(path, new TextEncoder().encode(html));
      return { path, mimeType: 'text/html' };
    },
  };
}
