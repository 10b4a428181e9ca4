import { findCorrections } from '../../../../src/services/answers/search/typos.js';

const VOCABULARY = [
  'break',
  'clean',
  'detergent',
  'drawer',
  'filter',
  'shock',
  'wrinkle',
  'temperature',
  'type',
];

test.each([
  ['a transposition', 'fitler', 'filter'],
  ['a doubled letter', 'drawwer', 'drawer'],
  ['a missing vowel', 'clen', 'clean'],
  ['a wrong vowel', 'detergant', 'detergent'],
  ['an adjacent key', 'filrer', 'filter'],
  ['a missing silent initial', 'rinkle', 'wrinkle'],
  ['two edits in a long word', 'tempretature', 'temperature'],
])('corrects %s', (_, word, expectedWord) => {
  expect(findCorrections(word, VOCABULARY)).toEqual([expectedWord]);
});

test.each(['bread', 'tyre', 'sock', 'tye'])('leaves the short word "%s" alone', (word) => {
  expect(findCorrections(word, VOCABULARY)).toEqual([]);
});

test('returns only the nearest words', () => {
  expect(findCorrections('programe', ['programme', 'programmes', 'progress'])).toEqual(['programme']);
});
