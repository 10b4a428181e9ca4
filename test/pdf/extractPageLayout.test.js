import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { extractPageLayout } from '../../src/pdf/extractPageLayout.js';

/** Returns the layout of a real 400 x 500 PDF page that draws `texts` ({ text, isBold?, ...drawText options }). */
async function extractDrawnLayout(texts, pageRotation = 0) {
  const document = await PDFDocument.create();
  const regularFont = await document.embedFont(StandardFonts.Courier);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  const page = document.addPage([400, 500]);
  page.setRotation(degrees(pageRotation));
  for (const { text, isBold, ...options } of texts) {
    page.drawText(text, { size: 10, font: isBold ? boldFont : regularFont, ...options });
  }
  const pdf = await getDocument({ data: await document.save(), verbosity: 0 }).promise;
  const layout = await extractPageLayout(await pdf.getPage(1));
  await pdf.destroy();
  return layout;
}

async function extractDrawnTexts(texts) {
  return (await extractDrawnLayout(texts)).lines.map(({ text }) => text);
}

/** Returns the text of one line of [string, fontName] items. pdf-lib cannot write fonts with a broken mapping. */
async function extractItemText(parts) {
  const items = parts.map(([str, fontName], index) => ({
    str,
    fontName,
    width: 8,
    transform: [10, 0, 0, 10, 10 * index, 50],
  }));
  const { lines } = await extractPageLayout({
    getViewport: () => ({ width: 100, height: 100, transform: [1, 0, 0, -1, 0, 100] }),
    getTextContent: async () => ({ items }),
  });
  return lines[0].text;
}

test('gives boxes in page fractions from the top left', async () => {
  expect(await extractDrawnLayout([{ text: 'Open flap.', x: 40, y: 392 }])).toEqual({
    width: 400,
    height: 500,
    lines: [{ text: 'Open flap.', x: 0.1, y: 0.2, width: 0.15, height: 0.02, font: 0 }],
  });
});

test('joins the fonts of one line', async () => {
  const texts = [
    { text: 'Press', x: 40, y: 400 },
    { text: 'Start', x: 74, y: 400, isBold: true },
  ];
  expect(await extractDrawnTexts(texts)).toEqual(['Press Start']);
});

test('reads letters that are drawn from the last to the first', async () => {
  const texts = [...'Stop'].map((text, index) => ({ text, x: 40 + 6 * index, y: 400 })).reverse();
  expect(await extractDrawnTexts(texts)).toEqual(['Stop']);
});

test('separates the cells of a row', async () => {
  expect(
    await extractDrawnTexts([
      { text: 'E1', x: 40, y: 400 },
      { text: 'No water', x: 90, y: 400 },
    ]),
  ).toEqual(['E1', 'No water']);
});

test('counts text that is drawn twice once', async () => {
  expect(
    await extractDrawnTexts([
      { text: 'Care', x: 40, y: 400 },
      { text: 'Care', x: 40.3, y: 400 },
    ]),
  ).toEqual(['Care']);
});

test('leaves out a diagonal watermark and a side tab', async () => {
  const texts = [
    { text: 'Empty the drip tray.', x: 40, y: 400 },
    { text: 'SAMPLE', x: 100, y: 100, rotate: degrees(45) },
    { text: 'English', x: 390, y: 200, rotate: degrees(90) },
  ];
  expect(await extractDrawnTexts(texts)).toEqual(['Empty the drip tray.']);
});

test('reports the turn that makes a sideways page upright', async () => {
  expect(await extractDrawnLayout([{ text: 'Open flap.', x: 40, y: 392 }], 90)).toMatchObject({
    width: 500,
    height: 400,
    rotation: 270,
    lines: [{ x: 0.78, y: 0.1, width: 0.02, height: 0.15 }],
  });
});

test.each([
  ['seven-segment glyphs', [['\uf045\uf031\uf032', 'a']], 'E12'],
  ['glyph indexes', [['2SHQ\u0003WKH\u0003GRRU\u0011', 'a']], 'Open the door.'],
  [
    'an inline icon',
    [
      ['See', 'a'],
      ['w', 'b'],
      ['page 4', 'a'],
    ],
    'See page 4',
  ],
  [
    'a tick glyph',
    [
      ['a', 'a'],
      ['The lid opens.', 'b'],
    ],
    '• The lid opens.',
  ],
  ['a split ligature', [['Rinse the fi lter', 'a']], 'Rinse the filter'],
  ['a word that ends like a ligature', [['Wi-Fi and wifi are off now', 'a']], 'Wi-Fi and wifi are off now'],
  [
    'a dingbat bullet',
    [
      ['l', 'a'],
      ['Close the lid', 'b'],
    ],
    '• Close the lid',
  ],
])('reads %s', async (_, parts, expectedText) => {
  expect(await extractItemText(parts)).toBe(expectedText);
});
