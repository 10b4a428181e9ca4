import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { getDataDirectory, prepareDataDirectory } from './dataDirectory.js';

// With the default for finalizing, closing after any use of FTS5 frees the same statements twice.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true };

async function runBatch(connection, sql, parameterRows) {
  const statement = await connection.prepareAsync(sql);
  try {
    for (const parameters of parameterRows) await statement.executeAsync(parameters);
  } finally {
    await statement.finalizeAsync();
  }
}

async function openConnection(path) {
  await prepareDataDirectory();
  const file = new File(getDataDirectory(), path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  const connection = await openDatabaseAsync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      const result = await connection.runAsync(sql, parameters);
      return { changeCount: result.changes, lastRowId: result.lastInsertRowId };
    },
    runBatch: (sql, parameterRows) => runBatch(connection, sql, parameterRows),
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync(),
  };
}

export function createSqlite() {
  return { openConnection };
}
