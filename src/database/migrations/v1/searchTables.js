// A manual's chunks have consecutive ids, so a search within a manual is a rowid range of chunkSearch.
// The term columns hold space-separated terms that are already folded and stemmed, hence the ascii tokenizer.
// secure-delete removes a deleted chunk's terms from the index at once instead of writing a delete marker.
export const SEARCH_TABLES = `
  CREATE TABLE manualIndexes (
    manualId TEXT PRIMARY KEY REFERENCES manuals (id) ON DELETE CASCADE,
    firstChunkId INTEGER NOT NULL,
    chunkCount INTEGER NOT NULL,
    languagesJson TEXT NOT NULL
  );

  CREATE TABLE chunks (
    id INTEGER PRIMARY KEY,
    manualId TEXT NOT NULL REFERENCES manualIndexes (manualId) ON DELETE CASCADE,
    pageNumber INTEGER NOT NULL,
    sectionNumber INTEGER NOT NULL,
    language TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('text', 'steps', 'tableRow', 'navigation')),
    topic TEXT CHECK (topic IN ('troubleshooting', 'specifications')),
    heading TEXT,
    headingTerms TEXT NOT NULL,
    contextTerms TEXT NOT NULL,
    bodyTerms TEXT NOT NULL,
    blocksJson TEXT NOT NULL
  );
  CREATE INDEX chunksByManual ON chunks (manualId);

  CREATE VIRTUAL TABLE chunkSearch USING fts5 (
    headingTerms, contextTerms, bodyTerms,
    content = 'chunks', content_rowid = 'id', tokenize = 'ascii', columnsize = 0
  );
  INSERT INTO chunkSearch (chunkSearch, rank) VALUES ('secure-delete', 1);
  CREATE TRIGGER deleteChunkTerms AFTER DELETE ON chunks BEGIN
    INSERT INTO chunkSearch (chunkSearch, rowid, headingTerms, contextTerms, bodyTerms)
    VALUES ('delete', old.id, old.headingTerms, old.contextTerms, old.bodyTerms);
  END;

  CREATE TABLE vocabularies (
    manualId TEXT NOT NULL REFERENCES manualIndexes (manualId) ON DELETE CASCADE,
    initial TEXT NOT NULL,
    words TEXT NOT NULL,
    PRIMARY KEY (manualId, initial)
  );
`;
