import {
  createTextPage,
  extractCodes,
  extractTexts,
  FAULT_TITLE,
  TWO_COLUMNS,
} from '../../../support/errorCodePages.js';
import {
  BOLD,
  createLayout,
  placeLine,
  placeLines,
  placeTable,
  placeTitle,
} from '../../../support/pageLayouts.js';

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
