/** Returns { manualId, productId } for every manual. */
export function selectManualOwners(database) {
  return database.selectRows('SELECT id AS manualId, productId FROM manuals');
}

export async function selectDatabaseByteCount(database) {
  const [{ byteCount }] = await database.selectRows(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return byteCount;
}
