import { createNodeSqlite } from '../../scripts/adapters/sqlite.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { addTeardownTask, createTemporaryDirectory } from '../support/teardown.js';

async function openNotesDatabase() {
  const database = await openDatabase(createNodeSqlite(createTemporaryDirectory()), 'library.db');
  addTeardownTask(database.close);
  await database.executeScript('CREATE TABLE notes (text TEXT)');
  return database;
}

function insertThenFail(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("INSERT INTO notes VALUES ('inside')");
    throw new Error('task failed');
  });
}

test('rolls back a transaction whose task throws', async () => {
  const database = await openNotesDatabase();

  await expect(insertThenFail(database)).rejects.toThrow('task failed');

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([]);
});

test('keeps a concurrent statement out of a transaction', async () => {
  const database = await openNotesDatabase();

  await Promise.allSettled([
    insertThenFail(database),
    database.runStatement("INSERT INTO notes VALUES ('outside')"),
  ]);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ text: 'outside' }]);
});

test('refuses a database from a newer release', async () => {
  const sqlite = createNodeSqlite(createTemporaryDirectory());
  const database = await openDatabase(sqlite, 'library.db');
  await database.executeScript('PRAGMA user_version = 999');
  await database.close();

  await expect(openDatabase(sqlite, 'library.db')).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });
});
