// Clean-up, deletion, storage totals and backup all read this view, so each file column must appear in it.
export const REFERENCED_FILES_VIEW = `
  CREATE VIEW referencedFiles (kind, productId, manualId, path) AS
    SELECT 'productPhoto', id, NULL, photoPath FROM products WHERE photoPath IS NOT NULL
    UNION ALL
    SELECT 'receipt', productId, NULL, filePath FROM receipts
    UNION ALL
    SELECT 'manualFile', productId, id, filePath FROM manuals WHERE filePath IS NOT NULL
    UNION ALL
    SELECT 'pageImage', manuals.productId, manuals.id, imagePath
      FROM manualPages JOIN manuals ON manuals.id = manualPages.manualId WHERE imagePath IS NOT NULL
    UNION ALL
    SELECT 'capturePage', productId, manualId, imagePath FROM capturePages;
`;
