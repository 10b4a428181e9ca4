/** Returns { manualId, productId } for every manual. */
export function selectManualOwners(database) {
  return database.selectRows('SELECT id AS manualId, productId FROM manuals');
}
