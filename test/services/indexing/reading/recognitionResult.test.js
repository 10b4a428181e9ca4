import fc from 'fast-check';
import { rotateBox, unrotateBox } from '../../../../src/services/indexing/reading/boxes.js';
import { createRecognitionResult } from '../../../../src/services/indexing/reading/recognitionResult.js';

const IMAGE_SIZE = { width: 1000, height: 2000 };

const createWord = (text, x, values) => ({ text, x, y: 200, width: 90, height: 20, ...values });
const listTexts = (wordLines) =>
  createRecognitionResult(IMAGE_SIZE, wordLines).lines.map((line) => line.text);

test('gives a line its box in page fractions', () => {
  const { lines } = createRecognitionResult(IMAGE_SIZE, [
    [createWord('Drain', 100), createWord('blocked', 200)],
  ]);

  expect(lines).toEqual([{ text: 'Drain blocked', x: 0.1, y: 0.1, width: 0.19, height: 0.01 }]);
});

test('records how far a tilted line descends', () => {
  const words = [createWord('Drain', 100), createWord('blocked', 200, { y: 210 })];

  expect(createRecognitionResult(IMAGE_SIZE, [words]).lines[0].skew).toBe(0.0095);
});

test('splits a table row into cells, without the borders', () => {
  const words = [
    createWord('E5', 100),
    createWord('|', 300),
    createWord('Drain', 400),
    createWord('blocked', 500),
  ];

  expect(listTexts([words])).toEqual(['E5', 'Drain blocked']);
});

test('joins Japanese words without spaces', () => {
  expect(listTexts([[createWord('水で', 100), createWord('洗う', 200)]])).toEqual(['水で洗う']);
});

test('reports the share of characters in confident lines', () => {
  const wordLines = [
    [createWord('Filter', 100, { confidence: 0.9 })],
    [createWord('ee', 100, { confidence: 0.6 })],
  ];

  expect(createRecognitionResult(IMAGE_SIZE, wordLines)).toMatchObject({
    text: 'Filter',
    confidence: 0.75,
    rejectedLength: 2,
  });
});

test.each([
  [90, { x: 100, y: 100 }],
  [180, { x: 0, y: 200 }],
  [270, { x: 100, y: 300 }],
])('detects from the order of words that the page needs a turn of %i degrees', (rotation, secondPosition) => {
  const words = [createWord('Drain', 100), createWord('blocked', 0, secondPosition)];

  expect(createRecognitionResult(IMAGE_SIZE, [words]).rotation).toBe(rotation);
});

test('unrotateBox reverses rotateBox', () => {
  const fraction = fc.integer({ min: 1, max: 50 }).map((percent) => percent / 100);
  const boxes = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });
  fc.assert(
    fc.property(boxes, fc.constantFrom(0, 90, 180, 270), (box, rotation) => {
      expect(unrotateBox(rotateBox(box, rotation), rotation)).toEqual(box);
    }),
    { seed: 1 },
  );
});

test('keeps an error code that is as short and uncertain as a stray mark', () => {
  expect(listTexts([[createWord('E5', 100, { confidence: 0.6 })]])).toEqual(['E5']);
});
