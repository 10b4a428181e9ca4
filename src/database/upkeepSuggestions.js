import { insertRows } from './rows.js';

export async function replaceManualSuggestions(database, manualId, suggestions) {
  await database.runStatement('DELETE FROM upkeepSuggestions WHERE manualId = ?', [manualId]);
  await insertRows(database, 'upkeepSuggestions', suggestions);
}

/**
 * Returns the unresolved suggestions of a product's ready manuals, in reading order.
 * Where two manuals give the same suggestion, MIN makes SQLite take the columns of the first one.
 */
export function selectOpenSuggestions(database, productId) {
  return database.selectRows(
    `SELECT upkeepSuggestions.*, manuals.productId, MIN(upkeepSuggestions.rowid) AS position
     FROM upkeepSuggestions JOIN manuals ON manuals.id = upkeepSuggestions.manualId
     WHERE manuals.productId = ? AND manuals.status = 'ready'
       AND suggestionKey NOT IN (SELECT suggestionKey FROM resolvedSuggestions WHERE productId = ?)
     GROUP BY suggestionKey ORDER BY position`,
    [productId, productId],
  );
}

export function insertResolvedSuggestion(database, { productId, suggestionKey }) {
  return insertRows(database, 'resolvedSuggestions', [{ productId, suggestionKey }]);
}

export function deleteResolvedSuggestion(database, { productId, suggestionKey }) {
  return database.runStatement('DELETE FROM resolvedSuggestions WHERE productId = ? AND suggestionKey = ?', [
    productId,
    suggestionKey,
  ]);
}
