import { AppError } from '../services/errors.js';
import { createDatabase } from './createDatabase.js';
import { MIGRATIONS } from './migrations/index.js';

// secure_delete overwrites deleted rows, so that a deleted manual or question is not readable in the file.
const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA secure_delete = ON;
`;

async function migrateDatabase(database) {
  const [{ user_version: storedVersion }] = await database.selectRows('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `user_version ${storedVersion} exceeds the latest schema version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${MIGRATIONS[version - 1]}; PRAGMA user_version = ${version};`),
    );
  }
}

/** Opens or creates the database at `path`, and migrates it to the latest schema. */
export async function openDatabase(sqlite, path) {
  const database = createDatabase(await sqlite.openConnection(path));
  try {
    await database.executeScript(CONNECTION_SETTINGS);
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
