// Table and column names are interpolated, so they must come from the code; values are always bound.

export async function selectFirstRow(database, sql, parameters) {
  const rows = await database.selectRows(sql, parameters);
  return rows[0] ?? null;
}

export function selectRowById(database, tableName, id) {
  return selectFirstRow(database, `SELECT * FROM ${tableName} WHERE id = ?`, [id]);
}

/** Inserts objects that all have the keys of the first one. */
export async function insertRows(database, tableName, rows) {
  if (rows.length === 0) return;
  const columnNames = Object.keys(rows[0]);
  const placeholders = columnNames.map(() => '?').join(', ');
  await database.runBatch(
    `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders})`,
    rows.map((row) => columnNames.map((columnName) => row[columnName] ?? null)),
  );
}

export function updateRowById(database, tableName, id, values) {
  const assignments = Object.keys(values).map((columnName) => `${columnName} = ?`);
  return database.runStatement(`UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(values),
    id,
  ]);
}

export function deleteRowById(database, tableName, id) {
  return database.runStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}
