import fc from 'fast-check';
import { findHitBoxes } from '../../../src/services/viewer/hitBoxes.js';

const LINE_BOX = { x: 0.1, y: 0.2, width: 0.8, height: 0.4 };

function findBoxes(text, query, rotation) {
  return findHitBoxes({ lines: [{ text, ...LINE_BOX }], rotation }, query);
}

function expectBox({ x, y, width, height }) {
  return {
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    width: expect.closeTo(width),
    height: expect.closeTo(height),
  };
}

test.each([
  [0, { x: 0.1, y: 0.2, width: 0.2, height: 0.4 }],
  [90, { x: 0.1, y: 0.5, width: 0.8, height: 0.1 }],
  [180, { x: 0.7, y: 0.2, width: 0.2, height: 0.4 }],
  [270, { x: 0.1, y: 0.2, width: 0.8, height: 0.1 }],
])('boxes the first quarter of a line with rotation %i', (rotation, expectedBox) => {
  expect(findBoxes('12345678', '12', rotation)).toEqual([[expectBox(expectedBox)]]);
});

test('measures a right-to-left line from its right edge', () => {
  expect(findBoxes('ابجدهوزح', 'اب')).toEqual([[expectBox({ x: 0.7, y: 0.2, width: 0.2, height: 0.4 })]]);
});

test('follows a tilted line', () => {
  const [[box]] = findHitBoxes({ lines: [{ text: '12345678', ...LINE_BOX, skew: 0.08 }] }, '78');
  expect(box.y).toBeCloseTo(0.23);
});

test('gives narrow letters less width than wide ones', () => {
  const [[box]] = findBoxes('iiiimmmm', 'iiii');
  expect(box.width).toBeCloseTo(0.16);
});

test('keeps its position after a character that folds to two', () => {
  expect(findBoxes('ßßß1', '1')).toEqual([[expectBox({ x: 0.7, y: 0.2, width: 0.2, height: 0.4 })]]);
});

test('returns one box for each line of a hit that wraps', () => {
  const lines = [
    { text: 'Add rinse', ...LINE_BOX, y: 0.1 },
    { text: 'aid now', ...LINE_BOX, y: 0.5 },
  ];
  const [boxes] = findHitBoxes({ lines }, 'rinse aid');
  expect(boxes.map((box) => box.y)).toEqual([0.1, 0.5]);
});

test('keeps every hit inside its line', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 20 });
  fc.assert(
    fc.property(texts, texts, (before, after) => {
      const boxes = findBoxes(`${before} drain ${after}`, 'drain').flat();
      expect(boxes.length).toBeGreaterThan(0);
      expect(boxes.every(({ x, width }) => x >= 0.0999 && width > 0 && x + width <= 0.9001)).toBe(true);
    }),
    { seed: 11 },
  );
});
