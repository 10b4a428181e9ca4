/** Deletes a manual's chunks and vocabulary, and returns a new index row that reserves chunkCount chunk ids. */
export async function replaceManualIndex(transaction, { manualId, chunkCount, languages }) {
  await transaction.runStatement('DELETE FROM manualIndexes WHERE manualId = ?', [manualId]);
  const [manualIndex] = await transaction.selectRows(
    `INSERT INTO manualIndexes (manualId, firstChunkId, chunkCount, languagesJson)
     VALUES (?, (SELECT COALESCE(MAX(id), 0) + 1 FROM chunks), ?, ?) RETURNING manualId, firstChunkId`,
    [manualId, chunkCount, JSON.stringify(languages)],
  );
  return manualIndex;
}

/** Returns the indexes of ready manuals with their products' names. productId null means all products. */
export async function selectReadyManualIndexes(database, productId) {
  const rows = await database.selectRows(
    `SELECT manualIndexes.*, productId, name, brand, model
     FROM manuals
     JOIN manualIndexes ON manualIndexes.manualId = manuals.id
     JOIN products ON products.id = manuals.productId
     WHERE +status = 'ready' ${productId === null ? '' : 'AND productId = ?'}
     ORDER BY firstChunkId`,
    productId === null ? [] : [productId],
  );
  return rows.map(({ languagesJson, ...row }) => ({ ...row, languages: JSON.parse(languagesJson) }));
}
