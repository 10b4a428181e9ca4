/** Returns up to `limit` read pages after `afterPageNumber`, as { pageNumber, layout }. */
export async function selectPageLayoutBatch(database, { manualId, afterPageNumber, limit }) {
  const rows = await database.selectRows(
    `SELECT pageNumber, layoutJson FROM manualPages
     WHERE manualId = ? AND pageNumber > ? AND layoutJson IS NOT NULL ORDER BY pageNumber LIMIT ?`,
    [manualId, afterPageNumber, limit],
  );
  return rows.map((row) => ({ pageNumber: row.pageNumber, layout: JSON.parse(row.layoutJson) }));
}
