import { selectFirstRow } from './rows.js';

/** Returns the cached blocks of a page in targetLanguage, or null. */
export async function selectPageTranslation(database, pageId, targetLanguage) {
  const row = await selectFirstRow(
    database,
    'SELECT blocksJson FROM pageTranslations WHERE pageId = ? AND targetLanguage = ?',
    [pageId, targetLanguage],
  );
  return row && JSON.parse(row.blocksJson);
}

/** Caches translated blocks, unless the page was deleted or read again after `page` was selected. */
export function insertPageTranslation(database, page, targetLanguage, blocks) {
  return database.runStatement(
    `INSERT OR REPLACE INTO pageTranslations (pageId, targetLanguage, blocksJson)
     SELECT id, ?, ? FROM manualPages WHERE id = ? AND text = ?`,
    [targetLanguage, JSON.stringify(blocks), page.id, page.text],
  );
}

/**
 * Returns the languages of the ready manuals of productIds that have no section in `language`.
 * A section has at least half as many pages as the manual's main language, which excludes a stray page.
 */
export async function selectForeignLanguages(database, productIds, language) {
  const rows = await database.selectRows(
    `SELECT DISTINCT language FROM manuals
     WHERE productId IN (SELECT value FROM json_each(?)) AND status = 'ready' AND language <> ? AND (
       SELECT 2 * TOTAL(pages.language = ?) < MAX(1, TOTAL(pages.language = manuals.language))
       FROM manualPages AS pages WHERE pages.manualId = manuals.id
     )
     ORDER BY createdAt`,
    [JSON.stringify(productIds), language, language],
  );
  return rows.map((row) => row.language);
}
