import { insertRows, selectFirstRow } from './rows.js';

function parsePage({ layoutJson, ...page }) {
  return { ...page, layout: layoutJson === null ? null : JSON.parse(layoutJson) };
}

/** Returns a manual's pages in order. `layout` is null for a page that has not been read yet. */
export async function selectManualPages(database, manualId) {
  const rows = await database.selectRows('SELECT * FROM manualPages WHERE manualId = ? ORDER BY pageNumber', [
    manualId,
  ]);
  return rows.map(parsePage);
}

export async function selectManualPage(database, manualId, pageNumber) {
  const row = await selectFirstRow(
    database,
    'SELECT * FROM manualPages WHERE manualId = ? AND pageNumber = ?',
    [manualId, pageNumber],
  );
  return row && parsePage(row);
}

/** Returns a manual's pages in order, without their text and layout. */
export function selectPageSummaries(database, manualId) {
  return database.selectRows(
    `SELECT pageNumber, imagePath, language, isHardToRead, hasUnreadWriting,
       length(text) AS textLength, layoutJson IS NOT NULL AS isRead
     FROM manualPages WHERE manualId = ? ORDER BY pageNumber`,
    [manualId],
  );
}

/** Inserts unread pages: { id, manualId, pageNumber, imagePath }. */
export function insertManualPages(database, pages) {
  return insertRows(database, 'manualPages', pages);
}

/** Stores what was read from pages. A photo's row exists already; a PDF page's row is created with `id`. */
export function upsertReadPages(database, manualId, pages) {
  return database.runBatch(
    `INSERT INTO manualPages
       (id, manualId, pageNumber, language, ocrConfidence, isHardToRead, hasUnreadWriting, text, layoutJson)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (manualId, pageNumber) DO UPDATE SET
       language = excluded.language, ocrConfidence = excluded.ocrConfidence,
       isHardToRead = excluded.isHardToRead, hasUnreadWriting = excluded.hasUnreadWriting,
       text = excluded.text, layoutJson = excluded.layoutJson`,
    pages.map((page) => [
      page.id,
      manualId,
      page.pageNumber,
      page.language,
      page.ocrConfidence,
      Number(page.isHardToRead),
      Number(page.hasUnreadWriting),
      page.text,
      JSON.stringify(page.layout),
    ]),
  );
}

/** Marks the hard-to-read and textless pages of a manual as unread. */
export function resetUnreadablePages(database, manualId) {
  return database.runStatement(
    `UPDATE manualPages SET layoutJson = NULL WHERE manualId = ? AND (isHardToRead OR text = '')`,
    [manualId],
  );
}

export function deleteManualPageRow(database, manualId, pageNumber) {
  return database.runStatement('DELETE FROM manualPages WHERE manualId = ? AND pageNumber = ?', [
    manualId,
    pageNumber,
  ]);
}
