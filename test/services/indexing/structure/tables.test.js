import { analyzePageStructure } from '../../../../src/services/indexing/structure/analyzePageStructure.js';
import {
  createLayout,
  photographLayout,
  placeLine,
  placeLines,
  placeTable,
  wrapText,
} from '../../../support/pageLayouts.js';

const STORAGE_TEXT =
  'Store the appliance upright in a dry room. Leave the door ajar so that the seals can dry and no smell builds up inside the tub during a long break.';

function readBlocks(...lines) {
  return analyzePageStructure(createLayout(...lines));
}

function readCells(layout) {
  return analyzePageStructure(layout).map(({ cells }) => cells);
}

const HEADERS = ['Problem', 'Cause', 'Solution'];
const ROWS = [
  ['The oven stays cold after it is switched on.', 'The timer has run out.', 'Reset it.\nTry again.'],
  ['Smoke.', 'Fat has dripped onto the floor of the oven.', 'Clean the oven when it has cooled down.'],
  ['The lamp is off.', 'It is worn out.', 'Replace it.'],
];
const WIDTHS = [150, 150, 170];

test.each([
  ['top', 0],
  ['top', 8],
  ['center', 8],
])('reads rows aligned at the %s with a padding of %d', (align, padding) => {
  expect(readCells(createLayout(placeTable([HEADERS, ...ROWS], { widths: WIDTHS, align, padding })))).toEqual(
    ROWS,
  );
});

test('reads rows from a skewed photo', () => {
  const layout = createLayout(placeTable([HEADERS, ...ROWS], { widths: WIDTHS }));
  expect(readCells(photographLayout(layout, -3))).toEqual(ROWS);
});

test('gives each row the column headers', () => {
  const blocks = readBlocks(placeTable([HEADERS, ...ROWS], { widths: WIDTHS }));
  expect(blocks.map(({ columnHeaders }) => columnHeaders)).toEqual([HEADERS, HEADERS, HEADERS]);
});

test('pairs each specification with its value', () => {
  const rows = [
    ['Supply', '230 V'],
    ['Net weight', '41 kg'],
    ['Tank', '1.8 l'],
  ];
  expect(readCells(createLayout(placeTable(rows, { widths: [150, 100], padding: 0 })))).toEqual(rows);
});

test('keeps a label with its unit beside several columns of values', () => {
  const rows = [
    ['Duration\n(h:min)', '0:30', '3:25', '1:10'],
    ['Water\n(litres)', '11', '9', '14'],
    ['Energy\n(kWh)', '0.7', '0.9', '1.2'],
  ];
  const layout = createLayout(placeTable(rows, { widths: [100, 80, 80, 80], align: 'center', padding: 10 }));
  expect(readCells(layout).map(([label]) => label)).toEqual([
    'Duration (h:min)',
    'Water (litres)',
    'Energy (kWh)',
  ]);
});

test('repeats a group label for each of its values', () => {
  const rows = [
    ['Supply', 'Mains', '230 V'],
    ['Power', 'Oven\nGrill', '900 W\n1200 W'],
    ['Weight', 'Net', '14 kg'],
  ];
  expect(readCells(createLayout(placeTable(rows, { widths: [100, 100, 100] }))).slice(1, 3)).toEqual([
    ['Power', 'Oven', '900 W'],
    ['Power', 'Grill', '1200 W'],
  ]);
});

test('keeps a key in small type whole', () => {
  const keys = placeLines(['Lid open. Shut', 'the lid and press', 'start.', '', 'No water.'], 50, 148, {
    size: 6.5,
  });
  const remedies = placeLines(
    ['Shut the lid.', 'Wait a moment.', 'Press Start.', '', 'Open the tap.'],
    200,
    147,
  );
  const layout = createLayout(placeTable([['Problem', 'Remedy']], { widths: [150, 150] }), keys, remedies);
  expect(readCells(layout).map(([key]) => key)).toEqual([
    'Lid open. Shut the lid and press start.',
    'No water.',
  ]);
});

test('keeps a table apart from the column of text beside it', () => {
  const table = placeTable([HEADERS, ...ROWS], { x: 20, widths: [100, 100, 110] });
  const textColumn = placeLines(wrapText(STORAGE_TEXT, 220), 350, 130);
  expect(readCells(createLayout(table, textColumn))).toEqual([...ROWS, undefined]);
});

test('splits two cells that came as one line', () => {
  const rows = [
    ['Cottons', '60 min'],
    ['Wool', '35 min'],
    ['', ''],
    ['Rinse', '15 min'],
  ];
  const fusedLine = { ...placeLine('Hand washables 40 min', 50, 166), width: 110 };
  expect(readCells(createLayout(placeTable(rows, { widths: [78, 100] }), fusedLine))[2]).toEqual([
    'Hand washables',
    '40 min',
  ]);
});

test('gives a cell that spans two codes to both', () => {
  const rows = [
    ['Code', 'Cause', 'Remedy'],
    ['F1', 'Left fan', 'Switch off and wait until the housing is cool.'],
  ];
  const secondRow = [placeLine('F2', 50, 160), placeLine('Right fan', 110, 160)];
  const cells = readCells(createLayout(placeTable(rows, { widths: [60, 100, 150] }), secondRow));
  expect(cells).toEqual([rows[1], ['F2', 'Right fan', rows[1][2]]]);
});

test('separates the headers from a first cell that opens with an icon', () => {
  const rows = [
    ['Fault', 'Remedy'],
    ['is lit.', 'Empty the tank.'],
    ['No steam comes out.', 'Descale the boiler.'],
  ];
  expect(readCells(createLayout(placeTable(rows, { widths: [150, 250], padding: 2 })))).toEqual(
    rows.slice(1),
  );
});
