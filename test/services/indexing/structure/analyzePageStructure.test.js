import { analyzePageStructure } from '../../../../src/services/indexing/structure/analyzePageStructure.js';
import {
  BOLD,
  createLayout,
  photographLayout,
  placeLine,
  placeLines,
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

  function placeSection(title, y) {
    return [
      placeLine(title, 50, y, { font: BOLD }),
      ...placeParagraph(FILTER_TEXT, 50, y + 18),
      ...placeParagraph(STORAGE_TEXT, 310, y + 18),
    ];
  }

  test('reads both columns of a section before the next section', () => {
    expect(readTexts(placeSection('Summer use', 130), placeSection('Winter use', 230))).toEqual([
      'Summer use',
      FILTER_TEXT,
      STORAGE_TEXT,
      'Winter use',
      FILTER_TEXT,
      STORAGE_TEXT,
    ]);
  });

  test('reads a heading that is below both columns after them', () => {
    const heading = placeLine('Winter use', 50, 230, { font: BOLD });
    expect(readTexts(placeSection('Summer use', 130), heading)).toEqual([
      'Summer use',
      FILTER_TEXT,
      STORAGE_TEXT,
      'Winter use',
    ]);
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
  test('takes an upper-case sentence above bullets for a heading', () => {
    const lines = placeLines(['THE FAN RATTLES.', '• Tighten the grille', '• Remove loose fluff'], 50, 130);
    expect(readBlocks(lines).map(({ type }) => type)).toEqual(['heading', 'listItem', 'listItem']);
  });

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
        ['1. Slide the sieve out as far', 'as it goes.', '2. Press the tab.', '▶ Rinse it.'],
        50,
        130,
      ),
    );
    expect(readItems(layout)).toEqual([
      ['1.', 'Slide the sieve out as far as it goes.'],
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
