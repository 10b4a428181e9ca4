import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';

// better-sqlite3 errors come from another realm under Jest, where they are not instances of Error.
function wrapErrors(operation) {
  return async (...parameters) => {
    try {
      return operation(...parameters);
    } catch (error) {
      throw new Error(error.message, { cause: error });
    }
  };
}

function openConnection(absolutePath) {
  mkdirSync(dirname(absolutePath), { recursive: true });
  const connection = new SqliteDatabase(absolutePath);
  return {
    executeScript: wrapErrors((sql) => {
      connection.exec(sql);
    }),
    runStatement: wrapErrors((sql, parameters = []) => {
      const result = connection.prepare(sql).run(parameters);
      return { changeCount: result.changes, lastRowId: result.lastInsertRowid };
    }),
    runBatch: wrapErrors((sql, parameterRows) => {
      const statement = connection.prepare(sql);
      parameterRows.forEach((parameters) => statement.run(parameters));
    }),
    selectRows: wrapErrors((sql, parameters = []) => connection.prepare(sql).all(parameters)),
    close: wrapErrors(() => {
      connection.close();
    }),
  };
}

export function createNodeSqlite(rootDirectory) {
  return { openConnection: wrapErrors((path) => openConnection(join(rootDirectory, path))) };
}
