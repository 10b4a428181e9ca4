import fc from 'fast-check';
import { extractErrorCodes } from '../../../../src/services/indexing/errorCodes/extractErrorCodes.js';
import { analyzeManualStructure } from '../../../../src/services/indexing/structure/analyzeManualStructure.js';
import {
  BOLD,
  createLayout,
  createPages,
  photographLayout,
  placeLine,
  placeLines,
  placeTable,
  placeTitle,
} from '../../../support/pageLayouts.js';

const FAULT_TITLE = placeTitle('Troubleshooting');
const TWO_COLUMNS = [130, 330];
const THREE_COLUMNS = [110, 170, 210];

async function extractCodes(...layouts) {
  return extractErrorCodes(await analyzeManualStructure(createPages(layouts)));
}

/** Returns { code: 'meaning | block | block' }. */
async function extractTexts(...layouts) {
  const errorCodes = await extractCodes(...layouts);
  return Object.fromEntries(
    errorCodes.map(({ code, meaning, blocks }) => [
      code,
      [meaning, ...blocks.map(({ text }) => text)].filter(Boolean).join(' | '),
    ]),
  );
}

function createTablePage(rows, options) {
  const widths = rows[0].length === 2 ? TWO_COLUMNS : THREE_COLUMNS;
  return createLayout(FAULT_TITLE, placeTable(rows, { widths, ...options }));
}

function createTextPage(texts, title = FAULT_TITLE) {
  return createLayout(title, placeLines(texts, 50, 130));
}

describe('tables', () => {
  const ROWS = [
    ['Code', 'Cause', 'Remedy'],
    [
      'E1',
      'No water comes in.',
      '• Open the tap.\n• Straighten the inlet hose.\n• Rinse the inlet strainer.',
    ],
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

  test.each([
    [['E:15', 'E:61-03', 'E:90-01']],
    [['OE', 'dE', 'UE']],
    [['F8 E1', 'F5 E2', 'F0 E4']],
    [['i20', 'i30', 'iF0']],
    [['U4', 'A5', 'UA']],
    [['F.28', 'F.29', 'S.31']],
    [['7', '104', '9021']],
    [['Err 3', 'Er 12', 'Er IF']],
    [['4C', '4C2', 'Ub']],
    [['E-11', 'Sud', 'Hot']],
    [['1 01', '1 03', '5 01']],
    [['CH 05', 'EH 0A', 'PC 40']],
    [['7H-01', 'C-d0', '22 E']],
  ])('reads the codes %j', async (codes) => {
    const rows = [['Error code', 'Meaning'], ...codes.map((code, index) => [code, `Reason ${index}`])];
    expect(await extractTexts(createTablePage(rows))).toEqual(Object.fromEntries(rows.slice(1)));
  });

  test.each([
    ['F1, F2', ['F1', 'F2']],
    ['F1 / F2', ['F1', 'F2']],
    ['dE\ndE1\ndE2', ['dE', 'dE1', 'dE2']],
    ['E10 or E11', ['E10', 'E11']],
    ['E01 to E03', ['E01', 'E02', 'E03']],
    ['F4–F6', ['F4', 'F5', 'F6']],
    ['E21/22', ['E21', 'E22']],
    ['“E7”', ['E7']],
    ['【13】【14】', ['13', '14']],
  ])('gives a shared row to each code of %j', async (label, expectedCodes) => {
    const rows = [
      ['Code', 'Meaning'],
      [label, 'Lock fault'],
      ['E90', 'Board fault'],
    ];
    const texts = await extractTexts(createTablePage(rows, { align: 'center' }));
    expect(Object.keys(texts).filter((code) => texts[code] === 'Lock fault')).toEqual(expectedCodes);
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
    const rows = [
      ['No.', 'Problem', 'Remedy'],
      ...numbers.map((number) => [number, 'No heat.', 'Reset it.']),
    ];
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
    expect(citations).toEqual([
      { pageNumber: 1, box: { x: 0.084, y: 0.1758, width: 0.3025, height: 0.0119 } },
    ]);
  });
});

describe('prose', () => {
  test('reads a single line', async () => {
    expect(await extractTexts(createLayout(placeLine('E5: drain blocked', 50, 130)))).toEqual({
      E5: 'drain blocked',
    });
  });

  test.each([
    [['E1: Tank empty. Fill it.', 'E2: Too hot. Let it cool.']],
    [['• E1 – Tank empty. Fill it.', '• E2 – Too hot. Let it cool.']],
    [['Error E1 Tank empty. Fill it.', 'Error E2 Too hot. Let it cool.']],
    [['1. E1 = Tank empty. Fill it.', '2. E2 = Too hot. Let it cool.']],
    [['E1: Tank empty. Fill it. E2: Too hot. Let it cool.']],
    [['E1', 'Tank empty.', 'Fill it.', '', 'E2', 'Too hot.', 'Let it cool.']],
    [['E1: Tank empty.', '• Fill it.', 'E2: Too hot.', '• Let it cool.']],
  ])('separates the codes of %j', async (texts) => {
    expect(await extractTexts(createTextPage(texts))).toEqual({
      E1: 'Tank empty. | Fill it.',
      E2: 'Too hot. | Let it cool.',
    });
  });

  test('reads the section below a heading that names a code', async () => {
    const layout = createLayout(
      FAULT_TITLE,
      placeLine('4.1 Inlet fault (E12)', 50, 130, { font: BOLD }),
      placeLines(
        ['Cause: the tap is closed or the pressure is low.', 'Remedy: open the tap all the way.'],
        50,
        146,
      ),
      placeLine('4.2 Noise', 50, 190, { font: BOLD }),
      placeLine('Level the feet so that the cabinet stands firmly.', 50, 206),
    );
    expect((await extractTexts(layout)).E12).toBe(
      'Inlet fault (E12) | Cause: the tap is closed or the pressure is low. | Remedy: open the tap all the way.',
    );
  });

  test('quotes the sentences about a displayed code, up to the next code', async () => {
    const text =
      'If the display shows E3, the probe is loose. Push it deeper. If E4 appears, the probe is wet.';
    expect((await extractTexts(createTextPage([text], placeTitle('Roasting')))).E3).toBe(
      'If the display shows E3, the probe is loose. Push it deeper.',
    );
  });

  test('reads a list of codes that has no heading of its own', async () => {
    const texts = ['RS - Room sensor error.', 'P1 - The bucket is full.'];
    expect(await extractTexts(createTextPage(texts, placeTitle('Features')))).toEqual({
      RS: 'Room sensor error.',
      P1: 'The bucket is full.',
    });
  });

  test('gives the last code of a series its remedy', async () => {
    const texts = [
      'Error 12: No flame',
      '',
      'Open the gas valve.',
      '',
      'Error 14: No draught',
      '',
      'Clear the flue.',
      '',
      'Keep this guide.',
    ];
    expect((await extractTexts(createTextPage(texts)))[14]).toBe('No draught | Clear the flue.');
  });

  test('separates two codes in one sentence', async () => {
    const texts = await extractTexts(
      createTextPage(['The display shows E1 when the tank is empty, and E2 when it is too hot.']),
    );
    expect(texts.E1).toBe('The display shows E1 when the tank is empty,');
  });

  test('takes the subject of a page from its running header', async () => {
    const layouts = ['The lamp is off.', 'The fan is loud.', 'H3: Defrosting.'].map((text) =>
      createLayout(placeLine('Troubleshooting', 50, 30), placeLine(text, 50, 200)),
    );
    expect(await extractTexts(...layouts)).toEqual({ H3: 'Defrosting.' });
  });

  test('adds the step that leads to a displayed symbol', async () => {
    const texts = ['1. Hold Stop for three seconds to lock the keys.', 'The display shows “L”.'];
    expect((await extractTexts(createTextPage(texts, placeTitle('Key lock')))).L).toBe(
      'Key lock | Hold Stop for three seconds to lock the keys. | The display shows “L”.',
    );
  });
});

describe('what is not a code', () => {
  test.each([
    [
      'programmes',
      [
        ['Programme', 'Use'],
        ['P1', 'Pots and pans'],
        ['P2', 'Glasses'],
        ['P3', 'Quick rinse'],
      ],
    ],
    [
      'keys',
      [
        ['Key', 'Function'],
        ['F1', 'Opens the menu'],
        ['F2', 'Moves up'],
        ['F3', 'Moves down'],
      ],
    ],
    [
      'ratings',
      [
        ['230V', 'Supply'],
        ['13A', 'Fuse'],
        ['800W', 'Output'],
      ],
    ],
    [
      'parts',
      [
        ['1', 'Lid'],
        ['2', 'Level sensor'],
        ['3', 'Service flap'],
      ],
    ],
    [
      'menus',
      [
        ['Display', 'Food'],
        ['A-1', 'Pizza'],
        ['A-2', 'Soup'],
        ['A-3', 'Rice'],
      ],
    ],
  ])('ignores a table of %s', async (_, rows) => {
    const layout = createLayout(placeTitle('Overview'), placeTable(rows, { widths: TWO_COLUMNS }));
    expect(await extractCodes(layout)).toEqual([]);
  });

  test.each([
    'Press the F1 button to show the error history.',
    'Replace the lamp with an E14 bulb if the display stays dark.',
    'The fault may be a blown 13A fuse.',
    'If an error remains, quote model WX200 to the dealer.',
    'NOTE: The display dims after a minute.',
    'Set the dial to OFF if the display flashes.',
  ])('ignores %j', async (text) => {
    expect(await extractCodes(createTextPage([text]))).toEqual([]);
  });
});
