import {
  BACKED_UP_TABLES,
  EXCLUDED_TABLES,
  readTablePages,
  selectTableNames,
} from '../../src/database/backupTables.js';
import { addProduct } from '../../src/services/products/products.js';
import { openTestLibrary } from '../support/testLibrary.js';

test('every table is either backed up or excluded with a reason', async () => {
  const { database } = await openTestLibrary();

  expect((await selectTableNames(database)).sort()).toEqual(
    [...BACKED_UP_TABLES, ...Object.keys(EXCLUDED_TABLES)].sort(),
  );
});

test.each(BACKED_UP_TABLES)('%s references only tables that are restored before it', async (table) => {
  const { database } = await openTestLibrary();
  const foreignKeys = await database.selectRows('SELECT "table" FROM pragma_foreign_key_list(?)', [table]);
  const earlierTables = BACKED_UP_TABLES.slice(0, BACKED_UP_TABLES.indexOf(table));

  expect(foreignKeys.filter((foreignKey) => !earlierTables.includes(foreignKey.table))).toEqual([]);
});

test.each(BACKED_UP_TABLES)('%s has only column types that JSON can hold', async (table) => {
  const { database } = await openTestLibrary();
  const columns = await database.selectRows('SELECT name, type FROM pragma_table_info(?)', [table]);

  expect(columns.filter((column) => !['TEXT', 'INTEGER', 'REAL'].includes(column.type))).toEqual([]);
});

test('reads a table of several pages in insertion order', async () => {
  const context = await openTestLibrary();
  const names = Array.from({ length: 120 }, (_, index) => `Product ${index}`);
  for (const name of names) await addProduct(context, { name });
  const pages = [];

  await readTablePages(context.database, 'products', (rows) => pages.push(rows.map((row) => row.name)));

  expect(pages).toEqual([names.slice(0, 50), names.slice(50, 100), names.slice(100)]);
});
