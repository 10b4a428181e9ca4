// A draft is the photographed pages that share productId and manualId. manualId is null for a new manual.
export const CAPTURE_TABLES = `
  CREATE TABLE capturePages (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    manualId TEXT REFERENCES manuals (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    imagePath TEXT NOT NULL
  );
  CREATE INDEX capturePagesByProduct ON capturePages (productId, position);
  CREATE INDEX capturePagesByManual ON capturePages (manualId);
`;
