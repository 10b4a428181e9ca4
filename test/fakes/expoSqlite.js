import { createNodeSqlite } from '../../scripts/adapters/sqlite.js';
import { createTemporaryDirectory } from '../support/teardown.js';

/** The part of expo-sqlite's interface that the phone adapter calls, over better-sqlite3. */
export async function openDatabaseAsync(fileName) {
  const connection = await createNodeSqlite(createTemporaryDirectory()).openConnection(fileName);

  async function runAsync(sql, parameters) {
    const { changeCount, lastRowId } = await connection.runStatement(sql, parameters);
    return { changes: changeCount, lastInsertRowId: lastRowId };
  }

  return {
    runAsync,
    execAsync: connection.executeScript,
    getAllAsync: connection.selectRows,
    closeAsync: connection.close,
    prepareAsync: async (sql) => ({
      executeAsync: (parameters) => runAsync(sql, parameters),
      finalizeAsync: async () => {},
    }),
  };
}
