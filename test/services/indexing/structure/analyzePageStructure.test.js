import { analyzePageStructure } from '../../../../src/services/indexing/structure/analyzePageStructure.js';
import {
  BOLD,
  createLayout,
  photographLayout,
  placeLine,
  placeLines,
  placeTable,
  placeTitle,
  wrapText,
} from '../../../support/pageLayouts.js';

const FILTER_TEXT =
  'Rinse the filter under warm water once a month and let it dry before you put it back into the housing behind the lower flap.';
const STORAGE_TEXT =
  'Store the appliance upright in a dry room. Leave the door ajar so that the seals can dry and no smell builds up inside the tub during a long break.';

function placeParagraph(text, x, y, width = 240) {
  return placeLines(wrapText(text, width), x, y);
}

function readBlocks(...lines) {
  return analyzePageStructure(createLayout(...lines));
}

function readTexts(...lines) {
  return readBlocks(...lines).map(({ text }) => text);
}

function readCells(layout) {
  return analyzePageStructure(layout).map(({ cells }) => cells);
}

describe('reading order', () => {
  test('gives no blocks for an empty page', () => {
    expect(readBlocks()).toEqual([]);
  });

  test('reads one column after the other, below a title that spans both', () => {
    const title = placeTitle('Looking after the appliance from day to day');
    const texts = readTexts(
      placeParagraph(STORAGE_TEXT, 310, 130),
      placeParagraph(FILTER_TEXT, 50, 130),
      title,
    );
    expect(texts).toEqual([title.text, FILTER_TEXT, STORAGE_TEXT]);
  });

  test('reads two procedures that match line for line as columns', () => {
    const createSteps = (key) => [
      `1. Press the ${key} key on the remote control.`,
      '2. Choose the hour.',
      '3. Confirm.',
      '4. Wait.',
    ];
    const blocks = readBlocks(
      placeLines(createSteps('On'), 50, 130),
      placeLines(createSteps('Off'), 310, 130),
    );
    expect(blocks.map(({ marker }) => marker)).toEqual(['1.', '2.', '3.', '4.', '1.', '2.', '3.', '4.']);
  });

  test('joins a sentence that continues in the next column', () => {
    const lines = wrapText(FILTER_TEXT, 160);
    expect(readTexts(placeLines(lines.slice(0, 2), 50, 130), placeLines(lines.slice(2), 310, 130))).toEqual([
      FILTER_TEXT,
    ]);
  });

  test('keeps the words of justified text in their line', () => {
    const words = [
      placeLine('Remove', 50, 130),
      placeLine('all', 130, 130),
      placeLine('packaging', 200, 130),
    ];
    expect(readTexts(words, placeLine('before', 50, 142), placeLine('use.', 210, 142))).toEqual([
      'Remove all packaging before use.',
    ]);
  });

  test('reads across the gap that an icon leaves in a sentence', () => {
    expect(
      readTexts(
        placeLine('Hold the key', 50, 130),
        placeLine('for two seconds.', 150, 130),
        placeLine('Wait.', 50, 160),
      ),
    ).toEqual(['Hold the key for two seconds.', 'Wait.']);
  });

  test('separates a note that is drawn across the body', () => {
    const note = placeLines(['Soft water needs less salt', 'than hard water does.'], 60, 135, { size: 11 });
    expect(readTexts(placeParagraph(FILTER_TEXT, 50, 130), note)).toEqual([
      FILTER_TEXT,
      'Soft water needs less salt than hard water does.',
    ]);
  });

  test('reads a sideways page, and keeps the displayed boxes', () => {
    const lines = [
      { text: 'Then close the lid.', x: 0.3, y: 0.7, width: 0.02, height: 0.2 },
      { text: 'First fill the tank.', x: 0.2, y: 0.7, width: 0.02, height: 0.2 },
    ];
    const [block] = analyzePageStructure({ width: 500, height: 500, rotation: 90, lines });
    expect(block).toMatchObject({
      text: 'First fill the tank.',
      box: { x: 0.2, y: 0.7, width: 0.02, height: 0.2 },
    });
  });

  test('drops the page number', () => {
    expect(readTexts(placeParagraph(FILTER_TEXT, 50, 130), placeLine('12', 290, 800))).toEqual([FILTER_TEXT]);
  });
});

describe('hyphens at the end of a line', () => {
  test.each([
    [['Clean the conden-', 'ser twice a year.'], 'Clean the condenser twice a year.'],
    [['Öffnen Sie den Ein-', 'und Auslass.'], 'Öffnen Sie den Ein- und Auslass.'],
    [['Switch on the Eco-', 'Mode at night.'], 'Switch on the Eco-Mode at night.'],
    [['Le sèche-linge est un sèche-', 'linge à pompe.'], 'Le sèche-linge est un sèche-linge à pompe.'],
  ])('joins %j', (texts, expectedText) => {
    expect(readTexts(placeLines(texts, 50, 130))).toEqual([expectedText]);
  });
});

describe('headings', () => {
  const readHeadings = (layout) =>
    analyzePageStructure(layout)
      .filter(({ type }) => type === 'heading')
      .map(({ level, text }) => [level, text]);
  const body = placeParagraph(FILTER_TEXT, 50, 146);

  test('ranks headings by size, and then by font', () => {
    const layout = createLayout(
      placeLine('Care', 50, 60, { size: 20 }),
      placeTitle('Filters'),
      placeLine('Lint filter', 50, 130, { font: BOLD }),
      body,
    );
    expect(readHeadings(layout)).toEqual([
      [1, 'Care'],
      [2, 'Filters'],
      [4, 'Lint filter'],
    ]);
  });

  test('takes the level of a numbered heading from its number', () => {
    const layout = createLayout(placeLine('7.2.1', 50, 130), placeLine('Lint filter', 90, 130), body);
    expect(readHeadings(layout)).toEqual([[3, '7.2.1 Lint filter']]);
  });

  test('finds a heading in a photo by the space around it', () => {
    const layout = createLayout(
      placeParagraph(STORAGE_TEXT, 50, 60),
      placeLine('Lint filter', 50, 130),
      body,
    );
    expect(readHeadings(photographLayout(layout, 1))).toEqual([[4, 'Lint filter']]);
  });

  test('does not take a bold sentence for a heading', () => {
    expect(
      readHeadings(createLayout(placeLine('Never use solvents.', 50, 130, { font: BOLD }), body)),
    ).toEqual([]);
  });
});

describe('lists', () => {
  const readItems = (layout) => analyzePageStructure(layout).map(({ marker, text }) => [marker, text]);

  test('separates markers from wrapped items', () => {
    const layout = createLayout(
      placeLines(
        ['1. Pull the drawer out as far', 'as it goes.', '2. Press the tab.', '▶ Rinse it.'],
        50,
        130,
      ),
    );
    expect(readItems(layout)).toEqual([
      ['1.', 'Pull the drawer out as far as it goes.'],
      ['2.', 'Press the tab.'],
      ['•', 'Rinse it.'],
    ]);
  });

  test('reads a sequence of bare numbers as steps', () => {
    const layout = createLayout(
      placeLines(['1', '2'], 50, 130),
      placeLines(['Open the flap.', 'Turn the cap.'], 70, 130),
    );
    expect(readItems(layout)).toEqual([
      ['1.', 'Open the flap.'],
      ['2.', 'Turn the cap.'],
    ]);
  });

  test('restores bullets that OCR misread', () => {
    const layout = photographLayout(
      createLayout(placeLines(['+ Open the flap.', 'e Turn the cap.'], 50, 130)),
    );
    expect(readItems(layout)).toEqual([
      ['•', 'Open the flap.'],
      ['•', 'Turn the cap.'],
    ]);
  });
});

describe('warnings', () => {
  test('covers the bullets below a signal word, but not the steps after them', () => {
    const blocks = readBlocks(
      placeLines(['WARNING', '• The steam is hot.', '• Wear gloves.', '1. Open the valve.'], 50, 130),
    );
    expect(blocks.map(({ isWarning }) => isWarning)).toEqual([true, true, true, false]);
  });

  test('joins a large signal word to its paragraph', () => {
    const blocks = readBlocks(placeTitle('VORSICHT', 110), placeLine('Die Düse wird sehr heiß.', 50, 130));
    expect(blocks).toMatchObject([
      { type: 'paragraph', text: 'VORSICHT: Die Düse wird sehr heiß.', isWarning: true },
    ]);
  });
});

describe('tables', () => {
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
    expect(
      readCells(createLayout(placeTable([HEADERS, ...ROWS], { widths: WIDTHS, align, padding }))),
    ).toEqual(ROWS);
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
    const layout = createLayout(
      placeTable(rows, { widths: [100, 80, 80, 80], align: 'center', padding: 10 }),
    );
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
    expect(readCells(createLayout(table, placeParagraph(STORAGE_TEXT, 350, 130, 220)))).toEqual([
      ...ROWS,
      undefined,
    ]);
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
});
