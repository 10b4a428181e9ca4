/** Returns { kind, productId, manualId, path } for every file that a row names. */
export function selectReferencedFiles(database) {
  return database.selectRows('SELECT * FROM referencedFiles');
}

export function selectProductFiles(database, productId) {
  return database.selectRows('SELECT * FROM referencedFiles WHERE productId = ?', [productId]);
}

export function selectManualFiles(database, manualId) {
  return database.selectRows('SELECT * FROM referencedFiles WHERE manualId = ?', [manualId]);
}
