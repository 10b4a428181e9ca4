import fc from 'fast-check';
import {
  createTablePage,
  createTextPage,
  extractCodes,
  extractTexts,
  FAULT_TITLE,
  THREE_COLUMNS,
  TWO_COLUMNS,
} from '../../../support/errorCodePages.js';
import {
  createLayout,
  photographLayout,
  placeLine,
  placeTable,
  placeTitle,
} from '../../../support/pageLayouts.js';

const ROWS = [
  ['Code', 'Cause', 'Remedy'],
  ['E1', 'No water comes in.', '• Open the tap.\n• Straighten the inlet hose.\n• Rinse the inlet strainer.'],
  ['E2', 'The tub does not empty within the usual time.', '• Clear the pump.'],
  ['E3', 'Door open.', '• Close the door firmly.\n• Take out trapped laundry.'],
];
const EXPECTED_TEXTS = {
  E1: 'No water comes in. | Open the tap. | Straighten the inlet hose. | Rinse the inlet strainer.',
  E2: 'The tub does not empty within the usual time. | Clear the pump.',
  E3: 'Door open. | Close the door firmly. | Take out trapped laundry.',
};

test('keeps each row to itself for any alignment, padding and skew', async () => {
  const styles = fc.record({
    align: fc.constantFrom('top', 'center'),
    padding: fc.integer({ min: 0, max: 14 }),
    leading: fc.integer({ min: 11, max: 15 }),
    skewDegrees: fc.constantFrom(null, -3, 0, 2),
  });
  const property = fc.asyncProperty(styles, async ({ skewDegrees, ...options }) => {
    const layout = createTablePage(ROWS, options);
    const texts = await extractTexts(skewDegrees === null ? layout : photographLayout(layout, skewDegrees));
    expect(texts).toEqual(EXPECTED_TEXTS);
  });
  await fc.assert(property, { seed: 4, numRuns: 120 });
});

test('reads codes in the last column', async () => {
  const rows = ROWS.map(([code, ...cells]) => [...cells, code]);
  expect(await extractTexts(createTablePage(rows, { widths: [170, 210, 60] }))).toEqual(EXPECTED_TEXTS);
});

test('reads codes after a column of row numbers', async () => {
  const rows = ROWS.map((cells, index) => [index === 0 ? 'No.' : String(index), ...cells]);
  expect(await extractTexts(createTablePage(rows, { widths: [40, ...THREE_COLUMNS] }))).toEqual(
    EXPECTED_TEXTS,
  );
});

test('reads a table with no title and no header', async () => {
  const rows = [
    ['E1', 'Heater failure'],
    ['E2', 'Fan blocked'],
  ];
  expect(await extractTexts(createLayout(placeTable(rows, { widths: TWO_COLUMNS })))).toEqual({
    E1: 'Heater failure',
    E2: 'Fan blocked',
  });
});

test('prefers the row of one code to the row of a range', async () => {
  const rows = [
    ['Code', 'Meaning'],
    ['E01 to E30', 'Internal fault'],
    ['E18', 'Pump blocked'],
  ];
  expect((await extractTexts(createTablePage(rows))).E18).toBe('Pump blocked');
});

test('reads a code with its name in one cell', async () => {
  const rows = [
    ['Symptom', 'Solution'],
    ['UE\nUNBALANCE ERROR', 'Spread the load.'],
    ['IE\nINLET ERROR', 'Open the tap.'],
    ['The drum squeaks.', 'Call for service.'],
  ];
  expect(await extractTexts(createTablePage(rows))).toEqual({
    UE: 'UNBALANCE ERROR | Spread the load.',
    IE: 'INLET ERROR | Open the tap.',
  });
});

test.each([
  ['Error code E:22 is lit.', 'E:22'],
  ['The tub stays full. The display shows i20.', 'i20'],
  ['Im Display erscheint F11.', 'F11'],
  ['“E18” clignote.', 'E18'],
  ['Drain fault (E40)', 'E40'],
  ['The display shows “Sd”.', 'Sd'],
])('reads the code in the symptom %j', async (symptom, code) => {
  const rows = [
    ['Problem', 'Solution'],
    ['The lamp is off.', 'Replace the lamp.'],
    [symptom, 'Clean the filter.'],
  ];
  expect(await extractTexts(createTablePage(rows))).toEqual({
    [code]: expect.stringMatching(/Clean the filter\.$/),
  });
});

test('collects the causes that a centred code spans', async () => {
  const placeCauses = (causes, y) => placeTable(causes, { x: 150, y, widths: [150, 150], padding: 12 });
  const layout = createLayout(
    FAULT_TITLE,
    placeTable([['Code', 'Cause', 'Remedy']], { widths: [100, 150, 150] }),
    placeLine('E1', 50, 178),
    placeCauses(
      [
        ['Tap shut.', 'Open it.'],
        ['Hose bent.', 'Straighten it.'],
        ['Low pressure.', 'Wait.'],
      ],
      154,
    ),
    placeLine('E2', 50, 238),
    placeCauses(
      [
        ['Lid open.', 'Close it.'],
        ['Latch worn.', 'Replace it.'],
      ],
      226,
    ),
  );
  expect(await extractTexts(layout)).toEqual({
    E1: 'Tap shut. | Hose bent. | Low pressure. | Open it. | Straighten it. | Wait.',
    E2: 'Lid open. | Latch worn. | Close it. | Replace it.',
  });
});

test('gives a merged remedy cell to each of its rows', async () => {
  const rows = [
    ['Code', 'Cause', 'Remedy'],
    ['F1', 'Left sensor', 'Call the dealer.'],
    ['F2', 'Right sensor', ''],
  ];
  expect((await extractTexts(createTablePage(rows))).F2).toBe('Right sensor | Call the dealer.');
});

test('continues a row and a table on the next page', async () => {
  const firstPage = createTablePage([
    ['Error number', 'Remedy'],
    ['41', 'Descale.'],
    ['52', 'Empty the tray.'],
  ]);
  const secondRows = [
    ['', 'Then restart.'],
    ['63', 'Refill the beans.'],
    ['74', 'Close the flap.'],
  ];
  const secondPage = createLayout(placeTable(secondRows, { widths: TWO_COLUMNS }));
  expect(await extractTexts(firstPage, secondPage)).toEqual({
    41: 'Descale.',
    52: 'Empty the tray. | Then restart.',
    63: 'Refill the beans.',
    74: 'Close the flap.',
  });
});

test('reads two tables side by side', async () => {
  const rows = [
    ['Code', 'Meaning', 'Code', 'Meaning'],
    ['E1', 'Room sensor', 'P1', 'Tank full'],
    ['E2', 'Coil sensor', 'P2', 'Compressor hot'],
  ];
  expect(await extractTexts(createTablePage(rows, { widths: [60, 180, 60, 180] }))).toEqual({
    E1: 'Room sensor',
    E2: 'Coil sensor',
    P1: 'Tank full',
    P2: 'Compressor hot',
  });
});

test('reads a table whose codes are its column headers', async () => {
  const rows = [
    ['Code', 'E1', 'E2', 'E3'],
    ['Meaning', 'Room sensor', 'Coil sensor', 'Tank full'],
  ];
  expect(await extractTexts(createTablePage(rows, { widths: [80, 110, 110, 110] }))).toEqual({
    E1: 'Room sensor',
    E2: 'Coil sensor',
    E3: 'Tank full',
  });
});

test('restores digits that OCR read as letters', async () => {
  const rows = [
    ['Code', 'Meaning'],
    ['E3', 'Heater'],
    ['E4', 'Overflow'],
    ['ES', 'Drain'],
  ];
  expect((await extractTexts(photographLayout(createTablePage(rows)))).E5).toBe('Drain');
});

test('reads the second code of a fault', async () => {
  const rows = [
    ['Fault code', 'Cause code', 'Meaning'],
    ['EA', '227', 'No flame'],
    ['C6', '215', 'Fan too fast'],
  ];
  expect(await extractTexts(createTablePage(rows))).toEqual({
    EA: 'No flame',
    227: 'No flame',
    C6: 'Fan too fast',
    215: 'Fan too fast',
  });
});

test.each([
  [
    ['01', '02', '10'],
    ['01', '02', '10'],
  ],
  [['1', '2', '3'], []],
])('tells the fault numbers %j from row numbers', async (numbers, expectedCodes) => {
  const rows = [['No.', 'Problem', 'Remedy'], ...numbers.map((number) => [number, 'No heat.', 'Reset it.'])];
  expect((await extractCodes(createTablePage(rows))).map(({ code }) => code)).toEqual(expectedCodes);
});

test('corrects a misread code by a sentence that names it', async () => {
  const table = photographLayout(
    createTablePage([
      ['Code', 'Meaning'],
      ['dE', 'Door open'],
      ['SE', 'Filter blocked'],
    ]),
  );
  const sentence = createTextPage(['Clean the filter if the display shows 5E.'], placeTitle('Care'));
  expect(await extractTexts(sentence, table)).toEqual({ dE: 'Door open', '5E': 'Filter blocked' });
});

test('cites the row', async () => {
  const [, { citations }] = await extractCodes(
    createTablePage([
      ['E1', 'Sensor fault'],
      ['E2', 'Pump fault'],
    ]),
  );
  expect(citations).toEqual([{ pageNumber: 1, box: { x: 0.084, y: 0.1758, width: 0.3025, height: 0.0119 } }]);
});
