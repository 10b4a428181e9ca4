/** Returns the dates on which a task was done, latest first. */
export async function selectCompletionDates(database, reminderId) {
  const rows = await database.selectRows(
    'SELECT completionDate FROM taskCompletions WHERE reminderId = ? ORDER BY completionDate DESC',
    [reminderId],
  );
  return rows.map((row) => row.completionDate);
}

/** Does nothing if the task already has that date. */
export function insertCompletion(database, reminderId, completionDate) {
  return database.runStatement(
    'INSERT OR IGNORE INTO taskCompletions (reminderId, completionDate) VALUES (?, ?)',
    [reminderId, completionDate],
  );
}

export function deleteCompletionRow(database, reminderId, completionDate) {
  return database.runStatement('DELETE FROM taskCompletions WHERE reminderId = ? AND completionDate = ?', [
    reminderId,
    completionDate,
  ]);
}
