import { createChunks } from '../../../src/services/indexing/createChunks.js';

const heading = (text, level = 1) => ({ type: 'heading', text, level });
const paragraph = (text) => ({ type: 'paragraph', text });
const bullet = (text) => ({ type: 'listItem', marker: '•', text });
const row = (...cells) => ({ type: 'tableRow', cells, text: cells.join(' ') });

function chunkPages(...pages) {
  return createChunks(pages.map((blocks, index) => ({ pageNumber: index + 1, language: 'en', blocks })));
}

test('a chunk carries its heading and the headings above it', () => {
  const [, chunk] = chunkPages([
    heading('Care'),
    paragraph('Unplug first.'),
    heading('Filter', 2),
    paragraph('Rinse it.'),
  ]);
  expect(chunk).toMatchObject({ heading: 'Filter', parentHeadings: ['Care'] });
});

test('a heading without text is the parent of the next one of the same size', () => {
  const [chunk] = chunkPages([heading('Care'), heading('Filter'), paragraph('Rinse it.')]);
  expect(chunk.parentHeadings).toEqual(['Care']);
});

test('a heading applies for two further pages', () => {
  const body = [paragraph('More text.')];
  const chunks = chunkPages([heading('Care'), ...body], body, body, body);
  expect(chunks.map((chunk) => chunk.heading)).toEqual(['Care', 'Care', 'Care', null]);
});

test('the title of a note does not end the section', () => {
  const chunks = chunkPages([
    heading('Filter'),
    paragraph('Rinse it.'),
    heading('Note'),
    paragraph('Dry it too.'),
  ]);
  expect(chunks.map((chunk) => chunk.heading)).toEqual(['Filter']);
});

test('a long paragraph is split between sentences', () => {
  const chunks = chunkPages([paragraph('Rinse the filter well. '.repeat(50).trim())]);
  expect(chunks.map((chunk) => chunk.blocks[0].text.length)).toEqual([781, 367]);
});

test('each table row is a chunk', () => {
  const chunks = chunkPages([row('Wool', '30 min'), row('Silk', '20 min')]);
  expect(chunks.map((chunk) => chunk.kind)).toEqual(['tableRow', 'tableRow']);
});

test('a row with an empty first cell continues the row before it', () => {
  const [, chunk] = chunkPages([row('No heat', 'Fuse blown')], [row('', 'Door open')]);
  expect(chunk.blocks[0].cells).toEqual(['No heat', 'Door open']);
});

test('a symptom before a list is a heading in a troubleshooting section', () => {
  const chunks = chunkPages([
    heading('Troubleshooting'),
    paragraph('The lamp is dark.'),
    bullet('Replace the bulb.'),
    paragraph('The fan is loud.'),
    bullet('Clean the blades.'),
  ]);
  expect(chunks.map((chunk) => [chunk.heading, chunk.topic])).toEqual([
    ['The lamp is dark.', 'troubleshooting'],
    ['The fan is loud.', 'troubleshooting'],
  ]);
});

test('figure labels are dropped and measurements are kept', () => {
  const [chunk] = chunkPages([paragraph('A'), paragraph('3-7'), paragraph('60 cm')]);
  expect(chunk.blocks.map((block) => block.text)).toEqual(['60 cm']);
});

test('a row with only a two-letter word is kept', () => {
  expect(chunkPages([row('pH', '6.8-7.1'), row('4-1', '4-2')]).map((chunk) => chunk.blocks[0].text)).toEqual([
    'pH 6.8-7.1',
  ]);
});
