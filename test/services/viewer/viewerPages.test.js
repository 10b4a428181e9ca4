import { clampPageNumber, parsePageNumber } from '../../../src/services/viewer/viewerPages.js';

test.each([
  ['12', 12],
  [' 07 ', 7],
  ['١٢', 12],
  ['15', 15],
  ['16', null],
  ['0', null],
  ['-1', null],
  ['1.5', null],
  ['1e1', null],
  ['', null],
])('parses %j in a manual of 15 pages as %p', (text, expectedPageNumber) => {
  expect(parsePageNumber(text, 15)).toBe(expectedPageNumber);
});

test('clamps a page number past the end to the last page', () => {
  expect(clampPageNumber(40, 15)).toBe(15);
});
