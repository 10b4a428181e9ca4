import { analyzeManualStructure } from '../../../../src/services/indexing/structure/analyzeManualStructure.js';
import {
  createLayout,
  createPages,
  placeLine,
  placeLines,
  placeTable,
  placeTitle,
} from '../../../support/pageLayouts.js';

const BODY_TEXTS = ['Fill the water tank first.', 'Empty the drip tray daily.', 'Descale every two months.'];
const TOPICS = ['Safety', 'Unpacking', 'First use', 'Cleaning', 'Storage', 'Warranty'];

function analyzeLayouts(layouts) {
  return analyzeManualStructure(createPages(layouts));
}

/** Returns the block texts of three pages, each with one sentence and the lines of `placeExtraLines(pageIndex)`. */
async function readTextsWith(placeExtraLines) {
  const layouts = BODY_TEXTS.map((text, index) =>
    createLayout(placeLine(text, 50, 200), placeExtraLines(index)),
  );
  return (await analyzeLayouts(layouts)).map(({ blocks }) => blocks.map(({ text }) => text));
}

test('drops running headers, footers and print marks', async () => {
  const texts = await readTextsWith((index) => [
    placeLine('Brewmaster 3', 50, 30),
    placeLine(String(index + 14), 50, 780),
    placeLine(`2024-03-01 09:15:${index + 10}`, 400, 825),
  ]);
  expect(texts).toEqual(BODY_TEXTS.map((text) => [text]));
});

test('keeps a repeated chapter title on its first page only', async () => {
  const texts = await readTextsWith(() => placeTitle('Care', 40));
  expect(texts.map(([text]) => text)).toEqual(['Care', BODY_TEXTS[1], BODY_TEXTS[2]]);
});

test('keeps a sentence that ends the first paragraph of several pages', async () => {
  const texts = await readTextsWith((index) =>
    placeLines([`Tray ${'ABC'[index]} is not supplied with`, 'every model.'], 50, 40),
  );
  expect(texts[1][0]).toBe('Tray B is not supplied with every model.');
});

test('keeps codes that head consecutive pages', async () => {
  const texts = await readTextsWith((index) => placeLine(`E-${index + 1}`, 50, 40));
  expect(texts.map(([text]) => text)).toEqual(['E-1', 'E-2', 'E-3']);
});

test('carries column headers over to the next page', async () => {
  const options = { widths: [200, 200] };
  const [, secondPage] = await analyzeLayouts([
    createLayout(
      placeTable(
        [
          ['Problem', 'Solution'],
          ['No foam.', 'Rinse the nozzle.'],
        ],
        options,
      ),
    ),
    createLayout(
      placeTable(
        [
          ['No water.', 'Fill the tank.'],
          ['No heat.', 'Check the fuse.'],
        ],
        options,
      ),
    ),
  ]);
  expect(secondPage.blocks[0].columnHeaders).toEqual(['Problem', 'Solution']);
});

test('gives no blocks for a page that has not been read', async () => {
  expect(await analyzeLayouts([null])).toMatchObject([
    { pageNumber: 1, isNavigationPage: false, blocks: [] },
  ]);
});

test.each([
  [
    'contents with leaders',
    true,
    placeLines(
      TOPICS.map((topic, index) => `${topic} ........ ${index + 2}`),
      50,
      130,
    ),
  ],
  [
    'contents in two columns',
    true,
    [
      placeTitle('Inhalt'),
      placeTable(
        TOPICS.map((topic, index) => [topic, String(index + 2)]),
        { widths: [300, 40] },
      ),
    ],
  ],
  [
    'a table of durations',
    false,
    placeTable(
      TOPICS.map((topic, index) => [topic, String(90 - 7 * index)]),
      { widths: [300, 40] },
    ),
  ],
])('flags %s as a navigation page: %s', async (_, isNavigationPage, lines) => {
  expect(await analyzeLayouts([createLayout(lines)])).toMatchObject([{ isNavigationPage }]);
});
