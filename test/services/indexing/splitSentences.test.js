import fc from 'fast-check';
import { splitSentences } from '../../../src/services/indexing/splitSentences.js';

test.each([
  ['Rinse it. Dry the lid! Is it shut?', ['Rinse it. ', 'Dry the lid! ', 'Is it shut?']],
  ['Use a mild agent, e.g. Vinegar.', ['Use a mild agent, e.g. Vinegar.']],
  ['See Fig. A for details.', ['See Fig. A for details.']],
  ['The tank holds 2.5 litres.', ['The tank holds 2.5 litres.']],
  ['打开机门。取出过滤器。', ['打开机门。', '取出过滤器。']],
])('splits %j', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});

test('loses no character', () => {
  const text = fc
    .array(fc.constantFrom('Ab', 'cd', '.', '!', ' ', '\n', '3', 'max', '。'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, (value) => {
      expect(splitSentences(value).join('')).toBe(value);
    }),
    { seed: 4 },
  );
});
