import { fillGeneratedLibrary } from '../../scripts/benchmark/generatedLibrary.js';
import { createRandom, generateManualPages } from '../../scripts/benchmark/generatedManual.js';
import { answerQuestion } from '../../src/services/answers/answerQuestion.js';
import { openTestLibrary } from '../support/testLibrary.js';

test('a seed always gives the same pages', () => {
  expect(generateManualPages(createRandom(7), 3)).toEqual(generateManualPages(createRandom(7), 3));
});

test.each([
  ['how do I clean the drain filter', 'passage'],
  ['what does error E3 mean', 'errorCode'],
  ['can I paint the door seal purple', 'notFound'],
])('a generated manual answers "%s" with the kind %s', async (text, kind) => {
  const context = await openTestLibrary();
  const [product] = await fillGeneratedLibrary(context, { productCount: 1 });
  expect((await answerQuestion(context, { text, productId: product.id })).kind).toBe(kind);
});
