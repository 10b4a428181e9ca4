import { selectRowById } from './rows.js';

export function selectManual(database, manualId) {
  return selectRowById(database, 'manuals', manualId);
}

export function selectProductManuals(database, productId) {
  return database.selectRows('SELECT * FROM manuals WHERE productId = ? ORDER BY createdAt, rowid', [productId]);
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
