import { deleteRowById, selectRowById, updateRowById } from './rows.js';

const DRAFT_CONDITION = 'productId = ? AND manualId IS ?';

export function selectCapturePages(database, { productId, manualId = null }) {
  return database.selectRows(`SELECT * FROM capturePages WHERE ${DRAFT_CONDITION} ORDER BY position`, [
    productId,
    manualId,
  ]);
}

export function selectCapturePage(database, pageId) {
  return selectRowById(database, 'capturePages', pageId);
}

/** Returns { productId, manualId, productName, pageCount } for each draft. A null productId selects all. */
export function selectCaptureDrafts(database, productId) {
  return database.selectRows(
    `SELECT productId, manualId, products.name AS productName, count(*) AS pageCount
     FROM capturePages JOIN products ON products.id = productId
     WHERE ? IS NULL OR productId = ?
     GROUP BY productId, manualId ORDER BY max(capturePages.rowid) DESC`,
    [productId, productId],
  );
}

export function appendCapturePage(database, { id, productId, manualId = null, imagePath }) {
  return database.runStatement(
    `INSERT INTO capturePages (id, productId, manualId, imagePath, position)
     SELECT ?, ?, ?, ?, coalesce(max(position), 0) + 1 FROM capturePages WHERE productId = ?`,
    [id, productId, manualId, imagePath, productId],
  );
}

export function updateCapturePageImage(database, pageId, imagePath) {
  return updateRowById(database, 'capturePages', pageId, { imagePath });
}

export function updateCapturePageOrder(database, pageIds) {
  return database.runBatch(
    'UPDATE capturePages SET position = ? WHERE id = ?',
    pageIds.map((pageId, index) => [index + 1, pageId]),
  );
}

export function deleteCapturePageRow(database, pageId) {
  return deleteRowById(database, 'capturePages', pageId);
}

export function deleteCaptureDraftRows(database, { productId, manualId = null }) {
  return database.runStatement(`DELETE FROM capturePages WHERE ${DRAFT_CONDITION}`, [productId, manualId]);
}
