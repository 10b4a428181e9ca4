import PQueue from 'p-queue';
import { detectDiskFull } from '../services/errors.js';

async function runTransaction(connection, task) {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Serializes all use of one SQLite connection, so that no unrelated statement joins a transaction.
 * A transaction's task must use the `transaction` that it receives; calling the database there deadlocks.
 */
export function createDatabase(connection) {
  const queue = new PQueue({ concurrency: 1 });
  const enqueueOperation = (operation) => queue.add(() => detectDiskFull(operation));

  return {
    executeScript: (sql) => enqueueOperation(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueOperation(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueueOperation(() => connection.selectRows(sql, parameters)),
    runBatch: (sql, parameterRows) => enqueueOperation(() => connection.runBatch(sql, parameterRows)),
    runTransaction: (task) => enqueueOperation(() => runTransaction(connection, task)),
    close: () => enqueueOperation(() => connection.close()),
  };
}
