import { selectFirstRow } from './rows.js';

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
  const row = await selectFirstRow(database, 'SELECT * FROM manualPages WHERE manualId = ? AND pageNumber = ?', [
    manualId,
    pageNumber,
  ]);
  return row && parsePage(row);
}
