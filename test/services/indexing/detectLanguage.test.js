import { detectLanguage } from '../../../src/services/indexing/detectLanguage.js';
import { ENGLISH_PAGE, FRENCH_PAGE, GERMAN_PAGE, JAPANESE_PAGE } from '../../fixtures/pageTexts.js';

test.each([
  ['en', ENGLISH_PAGE],
  ['de', GERMAN_PAGE],
  ['fr', FRENCH_PAGE],
  ['ja', JAPANESE_PAGE],
  ['ar', 'نظّف المرشح مرة واحدة في الشهر بالماء الجاري ثم أعده إلى مكانه.'],
])('detects %s', (language, text) => {
  expect(detectLanguage(text)).toBe(language);
});

test.each(['', 'Filter', 'E01 E02 F18 DW-640X 220-240V 50Hz www.norda.example'])(
  'gives und for %j',
  (text) => {
    expect(detectLanguage(text)).toBe('und');
  },
);

test('finds the words around a long table of numbers', () => {
  expect(detectLanguage(`${GERMAN_PAGE}\n${'120 40 1,5\n'.repeat(100)}`)).toBe('de');
});
