import { replaceManualPage } from '../../../src/services/manuals/photoManual.js';
import { addProduct } from '../../../src/services/products/products.js';
import { findNearestHitIndex, searchManual } from '../../../src/services/viewer/searchManual.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual, addReadyPhotoManual, storePageImages } from '../../support/testManuals.js';

const PLAIN_PAGE = 'Read these instructions before you use the appliance.';

async function openManual(pages, addManual = addReadyManual) {
  const context = await openTestLibrary();
  const product = await addProduct(context, { name: 'Dishwasher' });
  const { id: manualId } = await addManual(context, { productId: product.id, pages });
  return { context, manualId, search: (query) => searchManual(context, manualId, query) };
}

test('returns every occurrence in page order', async () => {
  const { search } = await openManual([
    'Drain the tub, then drain the hose.',
    PLAIN_PAGE,
    'Check the drain pump.',
  ]);
  expect(await search('drain')).toEqual([
    { pageNumber: 1, indexOnPage: 0 },
    { pageNumber: 1, indexOnPage: 1 },
    { pageNumber: 3, indexOnPage: 0 },
  ]);
});

test.each([
  ['case', 'RINSE AID', 'rinse aid'],
  ['accents in the text', 'Détartrer la machine', 'detartrer'],
  ['accents in the query', 'Detartrer la machine', 'détartrer'],
  ['ligatures', 'Clean the ﬁlter', 'filter'],
  ['the sharp s', 'Tür schließen', 'schliessen'],
  ['a line break', 'Refill the rinse\naid dispenser', 'rinse aid'],
  ['hyphenation', 'Empty the dis-\npenser', 'dispenser'],
  ['a hyphen in a model number', 'Model DW-640', 'dw640'],
  ['a hyphen in place of a space', 'Rinse-aid usage', 'rinse aid'],
  ['a space in place of a hyphen', 'Model KF 310', 'kf-310'],
  ['a space in a code', 'Error E5', 'e 5'],
  ['curly apostrophes', 'Fermez l’arrivée', "l'arrivee"],
  ['extra spaces in the query', 'Add rinse aid', '  rinse   aid '],
  ['a line break in Japanese', 'フィルターを掃\n除してください', '掃除'],
])('ignores %s', async (_, text, query) => {
  const { search } = await openManual([`${PLAIN_PAGE}\n${text}`]);
  expect(await search(query)).toHaveLength(1);
});

test.each(['', '   ', '-', '.*', '(', '\\', '%', '"', "' OR 1=1 --"])(
  'finds nothing for %j',
  async (query) => {
    const { search } = await openManual([PLAIN_PAGE]);
    expect(await search(query)).toEqual([]);
  },
);

test('searches past the first batch of pages', async () => {
  const { search } = await openManual([
    ...Array(100).fill(PLAIN_PAGE),
    'Descale the boiler with citric acid.',
  ]);
  expect(await search('descale')).toEqual([{ pageNumber: 101, indexOnPage: 0 }]);
});

test('finds the new text of a retaken page', async () => {
  const { context, manualId, search } = await openManual([PLAIN_PAGE], addReadyPhotoManual);
  await search('descale');
  const [imagePath] = await storePageImages(context, ['Descale the boiler with citric acid every month.']);

  await replaceManualPage(context, { manualId, pageNumber: 1, imagePath });
  await context.manualQueue.waitUntilIdle();

  expect(await search('descale')).toHaveLength(1);
});

test('finds nothing in a deleted manual', async () => {
  expect(await searchManual(await openTestLibrary(), 'deleted', 'drain')).toEqual([]);
});

test.each([
  [1, 0],
  [5, 1],
  [10, 0],
])('from page %i, the nearest hit on pages 2 and 9 has index %i', (pageNumber, expectedIndex) => {
  expect(findNearestHitIndex([{ pageNumber: 2 }, { pageNumber: 9 }], pageNumber)).toBe(expectedIndex);
});
