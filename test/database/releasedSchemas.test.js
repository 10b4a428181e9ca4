import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { BACKED_UP_TABLES, countRows } from '../../src/database/backupTables.js';
import { answerQuestion } from '../../src/services/answers/answerQuestion.js';
import { listQuestions } from '../../src/services/answers/questions.js';
import { DATABASE_FILE_NAME, resolveLibraryPath } from '../../src/services/library/paths.js';
import { listProducts } from '../../src/services/products/products.js';
import { listReminders } from '../../src/services/reminders/reminders.js';
import { FIXTURE_PASSPHRASE, FIXTURE_PATH, restoreBytes } from '../support/backupFixtures.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../support/testLibrary.js';

async function openDatabaseFixture() {
  const adapters = createTestAdapters();
  const databasePath = resolveLibraryPath({ libraryId: 'fixture' }, DATABASE_FILE_NAME);
  await adapters.fileStore.importFile(pathToFileURL('test/fixtures/database-v1.db').href, databasePath);
  return openTestLibrary(adapters);
}

async function restoreBackupFixture() {
  const context = await openTestLibrary();
  await restoreBytes(context, fs.readFileSync(FIXTURE_PATH), FIXTURE_PASSPHRASE);
  return restartTestLibrary(context);
}

const selectSchema = ({ database }) =>
  database.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each([
  ['database-v1.db', openDatabaseFixture],
  ['backup-v1.dogear', restoreBackupFixture],
])('%s', (fileName, openFixture) => {
  test('migrates to the schema of a new library', async () => {
    expect(await selectSchema(await openFixture())).toEqual(await selectSchema(await openTestLibrary()));
  });

  test('keeps a row in every table of user data', async () => {
    const { database } = await openFixture();
    const rowCounts = await Promise.all(BACKED_UP_TABLES.map((table) => countRows(database, table)));

    expect(BACKED_UP_TABLES.filter((table, index) => rowCounts[index] === 0)).toEqual([]);
  });

  test('holds its products, reminders and questions', async () => {
    const context = await openFixture();

    expect(await listProducts(context)).toMatchObject([{ name: 'Dishwasher' }, { name: 'Washing machine' }]);
    expect(await listReminders(context)).toHaveLength(3);
    expect(await listQuestions(context)).toMatchObject([{ text: 'what does error E5 mean?' }]);
  });

  test('answers from its manuals', async () => {
    const context = await openFixture();
    await context.manualQueue.waitUntilIdle();

    expect(
      await answerQuestion(context, { text: 'what does error E5 mean?', productId: null }),
    ).toMatchObject({
      kind: 'errorCode',
    });
  });
});
