/** Records { html, paper } for each document in `printedDocuments`. */
export function createRecordingPdfPrinter({ fileStore }) {
  const printedDocuments = [];
  return {
    printedDocuments,
    getDefaultPaperSize: () => 'a4',
    async createPdf(html, { paper, basePath }) {
      printedDocuments.push({ html, paper });
      const path = `${basePath}.pdf`;
      await fileStore.appendBytes(path, new TextEncoder().encode('%PDF-1.7\n'));
      return { path, mimeType: 'application/pdf' };
    },
  };
}
