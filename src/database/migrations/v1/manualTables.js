export const MANUAL_TABLES = `
  CREATE TABLE manuals (
    id TEXT PRIMARY KEY,
    productId TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('photos', 'file', 'link')),
    sourceUrl TEXT,
    fileType TEXT CHECK (fileType IN ('pdf', 'images')),
    filePath TEXT,
    language TEXT NOT NULL DEFAULT 'und',
    pageCount INTEGER NOT NULL DEFAULT 0,
    readPageCount INTEGER NOT NULL DEFAULT 0,
    downloadedBytes INTEGER NOT NULL DEFAULT 0,
    totalBytes INTEGER,
    status TEXT NOT NULL CHECK (status IN ('pending', 'downloading', 'indexing', 'ready', 'failed')),
    errorCode TEXT,
    errorMessage TEXT,
    indexVersion INTEGER NOT NULL DEFAULT 0,
    lastViewedPage INTEGER NOT NULL DEFAULT 1,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX manualsByProduct ON manuals (productId);
  CREATE INDEX manualsByStatus ON manuals (status, indexVersion);

  CREATE TABLE manualPages (
    id TEXT PRIMARY KEY,
    manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
    pageNumber INTEGER NOT NULL,
    imagePath TEXT,
    language TEXT NOT NULL DEFAULT 'und',
    ocrConfidence REAL NOT NULL DEFAULT 0,
    isHardToRead INTEGER NOT NULL DEFAULT 0,
    hasUnreadWriting INTEGER NOT NULL DEFAULT 0,
    text TEXT NOT NULL DEFAULT '',
    layoutJson TEXT,
    UNIQUE (manualId, pageNumber)
  );
`;
