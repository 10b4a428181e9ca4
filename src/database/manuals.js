import { deleteRowById, insertRows, selectFirstRow, selectRowById, updateRowById } from './rows.js';

export function selectManual(database, manualId) {
  return selectRowById(database, 'manuals', manualId);
}

export function selectProductManuals(database, productId) {
  return database.selectRows('SELECT * FROM manuals WHERE productId = ? ORDER BY createdAt, rowid', [
    productId,
  ]);
}

/** Returns the manuals that are pending, downloading, indexing or failed, oldest first. */
export function selectUnreadyManuals(database) {
  return database.selectRows(
    `SELECT * FROM manuals WHERE status IN ('pending', 'downloading', 'indexing', 'failed')
     ORDER BY createdAt, rowid`,
  );
}

export async function selectManualIds(database) {
  const rows = await database.selectRows('SELECT id FROM manuals');
  return rows.map((row) => row.id);
}

export function selectManualByUrl(database, productId, sourceUrl) {
  return selectFirstRow(database, 'SELECT * FROM manuals WHERE productId = ? AND sourceUrl = ?', [
    productId,
    sourceUrl,
  ]);
}

const IS_NOT_EXCLUDED = 'id NOT IN (SELECT value FROM json_each(?))';

export function selectNextManualToDownload(database, excludedIds) {
  return selectFirstRow(
    database,
    `SELECT * FROM manuals WHERE status = 'downloading' AND ${IS_NOT_EXCLUDED} ORDER BY rowid LIMIT 1`,
    [JSON.stringify(excludedIds)],
  );
}

/** Returns an interrupted manual before a pending one. */
export function selectNextManualToRead(database, excludedIds) {
  return selectFirstRow(
    database,
    `SELECT * FROM manuals WHERE status IN ('indexing', 'pending') AND ${IS_NOT_EXCLUDED}
     ORDER BY status = 'pending', rowid LIMIT 1`,
    [JSON.stringify(excludedIds)],
  );
}

/** Returns a ready manual whose index is older than `indexVersion`, with one index lookup. */
export function selectNextOutdatedManual(database, indexVersion, excludedIds) {
  return selectFirstRow(
    database,
    `SELECT * FROM manuals WHERE status = 'ready' AND indexVersion < ? AND ${IS_NOT_EXCLUDED} LIMIT 1`,
    [indexVersion, JSON.stringify(excludedIds)],
  );
}

export function insertManual(database, manual) {
  return insertRows(database, 'manuals', [manual]);
}

export function updateManualRow(database, manualId, values) {
  return updateRowById(database, 'manuals', manualId, values);
}

export function updateReadPageCount(database, manualId) {
  return database.runStatement(
    `UPDATE manuals SET readPageCount =
       (SELECT count(*) FROM manualPages WHERE manualId = manuals.id AND layoutJson IS NOT NULL)
     WHERE id = ?`,
    [manualId],
  );
}

export function deleteManualRow(database, manualId) {
  return deleteRowById(database, 'manuals', manualId);
}
