import { createDatabase } from './createDatabase.js';
import { MIGRATIONS } from './migrations/index.js';

export const SCHEMA_VERSION = MIGRATIONS.length;

/** The tables that a backup holds. A table comes after those that it references. */
export const BACKED_UP_TABLES = [
  'products',
  'receipts',
  'manuals',
  'manualPages',
  'capturePages',
  'questions',
  'answerPassages',
  'reminders',
  'taskCompletions',
  'resolvedSuggestions',
];

const REBUILT_BY_INDEXING = 'derived: buildManualIndex rebuilds it from manualPages';

/** The tables that a backup omits, with the reason. A test fails for a table that is in neither list. */
export const EXCLUDED_TABLES = {
  manualIndexes: REBUILT_BY_INDEXING,
  chunks: REBUILT_BY_INDEXING,
  chunkSearch: REBUILT_BY_INDEXING,
  vocabularies: REBUILT_BY_INDEXING,
  errorCodes: REBUILT_BY_INDEXING,
  upkeepSuggestions: REBUILT_BY_INDEXING,
  pageTranslations: 'a cache, which the translator refills on demand',
};

// Bounds the memory of a backup: a manualPages row holds about 10 KB of text and layout.
const ROWS_PER_PAGE = 50;

// A restore only appends rows, so a page cache above 1 MB would cost memory and save no reads.
const RESTORE_SETTINGS = 'PRAGMA foreign_keys = ON; PRAGMA cache_size = -1024;';

export async function countRows(database, tableName) {
  const [{ rowCount }] = await database.selectRows(`SELECT COUNT(*) AS rowCount FROM ${tableName}`);
  return rowCount;
}

/** Calls `await onRows(rows)` for each page of a table, in insertion order. */
export async function readTablePages(database, tableName, onRows) {
  const sql = `SELECT rowid AS pageCursor, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`;
  let rows = await database.selectRows(sql, [0, ROWS_PER_PAGE]);
  while (rows.length > 0) {
    await onRows(rows.map(({ pageCursor, ...row }) => row));
    rows = await database.selectRows(sql, [rows[rows.length - 1].pageCursor, ROWS_PER_PAGE]);
  }
}

/** Creates a database at `path` with the schema of `schemaVersion`, which may be older than the latest. */
export async function createEmptyDatabase(sqlite, path, schemaVersion) {
  const database = createDatabase(await sqlite.openConnection(path));
  const schema = MIGRATIONS.slice(0, schemaVersion).join(';');
  try {
    await database.executeScript(
      `${RESTORE_SETTINGS} BEGIN; ${schema}; PRAGMA user_version = ${schemaVersion}; COMMIT;`,
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** Returns the names of the database's own tables, without those of SQLite and of FTS5's storage. */
export async function selectTableNames(database) {
  const rows = await database.selectRows(
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT LIKE 'sqlite_%'`,
  );
  return rows.map((row) => row.name);
}

/** Returns a Map from each table that a backup may fill to its column names. */
export async function selectRestorableColumns(database) {
  const columnsByTable = new Map();
  for (const tableName of await selectTableNames(database)) {
    if (tableName in EXCLUDED_TABLES) continue;
    const columns = await database.selectRows('SELECT name FROM pragma_table_info(?)', [tableName]);
    columnsByTable.set(
      tableName,
      columns.map((column) => column.name),
    );
  }
  return columnsByTable;
}

/** A backup holds no search index, so each ready manual returns to the queue, which shows its progress. */
export function markManualsForIndexing(database) {
  return database.runStatement(
    `UPDATE manuals SET indexVersion = 0, status = CASE status WHEN 'ready' THEN 'indexing' ELSE status END`,
  );
}

/** Returns a string that changes when a manual is added, renamed, extended or deleted. */
export async function selectManualSummary(database) {
  const [{ summary }] = await database.selectRows(
    `SELECT group_concat(id || ':' || pageCount || ':' || title) AS summary FROM manuals`,
  );
  return summary;
}
