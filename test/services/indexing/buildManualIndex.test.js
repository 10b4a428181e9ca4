import { deleteManualRow, selectManual, updateManualRow } from '../../../src/database/manuals.js';
import { buildManualIndex, INDEX_VERSION } from '../../../src/services/indexing/buildManualIndex.js';
import { closeLibrary } from '../../../src/services/library/openLibrary.js';
import { addProductWithManual, openLibraryWithManual, typesetPage } from '../../support/answerFixtures.js';
import { findFilesContaining } from '../../support/storedText.js';

const OTHER_PAGES = [
  typesetPage('# Zyxwvut valve', 'Turn the zyxwvut valve to the left before you start the pump.'),
];

function selectCounts({ database }) {
  return database.selectRows(
    `SELECT (SELECT COUNT(*) FROM chunks) AS chunkCount, (SELECT COUNT(*) FROM vocabularies) AS vocabularyCount,
       (SELECT COUNT(*) FROM chunkSearch WHERE chunkSearch MATCH 'lint') AS matchCount`,
  );
}

test('a second build replaces the first', async () => {
  const { context, manualId } = await openLibraryWithManual();
  const expectedCounts = await selectCounts(context);
  await buildManualIndex(context, manualId);
  expect(await selectCounts(context)).toEqual(expectedCounts);
});

test('records the index version', async () => {
  const { context, manualId } = await openLibraryWithManual();
  await updateManualRow(context.database, manualId, { indexVersion: 0 });
  await buildManualIndex(context, manualId);
  expect((await selectManual(context.database, manualId)).indexVersion).toBe(INDEX_VERSION);
});

test('a manual still answers after a rebuild moves its chunks behind those of another', async () => {
  const { context, manualId, ask } = await openLibraryWithManual();
  await addProductWithManual(context, { name: 'Pump' }, OTHER_PAGES);
  await buildManualIndex(context, manualId);
  expect((await ask('child lock')).passages[0].manualId).toBe(manualId);
});

test('indexes more chunks than one statement inserts', async () => {
  const pages = Array.from({ length: 120 }, (_, index) =>
    typesetPage(
      `# Recipe ${'abcdefghijkl'[index % 12]}${'mnopqrstuv'[Math.floor(index / 12)]}`,
      `Stir the ${'very '.repeat(index % 7)}thick mixture gently.`,
    ),
  );
  const { ask } = await openLibraryWithManual(pages);
  expect((await ask('recipe lv')).passages[0].citations[0].pageNumber).toBe(120);
});

test('writes nothing for a deleted manual', async () => {
  const { context, manualId } = await openLibraryWithManual();
  await deleteManualRow(context.database, manualId);
  await buildManualIndex(context, manualId);
  expect(await selectCounts(context)).toEqual([{ chunkCount: 0, vocabularyCount: 0, matchCount: 0 }]);
});

test('deleting a manual leaves none of its terms in the database file', async () => {
  const { context } = await openLibraryWithManual();
  const { manualId } = await addProductWithManual(context, { name: 'Pump' }, OTHER_PAGES);
  await deleteManualRow(context.database, manualId);
  await closeLibrary(context);
  // FTS5 stores a term without the prefix that it shares with the term before it.
  expect(
    findFilesContaining(`${context.rootDirectory}/libraries`, 'xwvut').filter((name) =>
      name.startsWith('library.db'),
    ),
  ).toEqual([]);
});
