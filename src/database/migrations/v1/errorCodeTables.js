export const ERROR_CODE_TABLES = `
  CREATE TABLE errorCodes (
    id INTEGER PRIMARY KEY,
    manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
    code TEXT NOT NULL,
    codeKey TEXT NOT NULL,
    homoglyphKey TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('definition', 'mention')),
    isListed INTEGER NOT NULL,
    language TEXT NOT NULL,
    meaning TEXT,
    blocksJson TEXT NOT NULL,
    citationsJson TEXT NOT NULL
  );
  CREATE INDEX errorCodesByManual ON errorCodes (manualId);
  CREATE INDEX errorCodesByHomoglyphKey ON errorCodes (homoglyphKey);
`;
