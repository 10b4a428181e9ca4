import {
  askQuestion,
  deleteQuestion,
  listQuestions,
  restoreQuestion,
} from '../../../src/services/answers/questions.js';
import { deleteManual } from '../../../src/services/manuals/manuals.js';
import { deleteProduct } from '../../../src/services/products/products.js';
import { addDishwasher, addDryer } from '../../support/askFixtures.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';

const FILTER_QUESTION = 'How do I clean the filter?';

async function openDishwasherLibrary(options) {
  const context = await openTestLibrary(createTestAdapters(options));
  return { context, ...(await addDishwasher(context)) };
}

async function listQuestionTexts(context, options) {
  return (await listQuestions(context, options)).map((question) => question.text);
}

test('keeps a question and its cited answer across a restart', async () => {
  const { context, manual } = await openDishwasherLibrary();
  await askQuestion(context, { text: ` ${FILTER_QUESTION}\n` });

  expect(await listQuestions(await restartTestLibrary(context))).toMatchObject([
    {
      text: FILTER_QUESTION,
      kind: 'passage',
      passages: [{ citations: [{ manualId: manual.id, pageNumber: 1 }] }],
    },
  ]);
});

test('lists the newest questions first, up to the limit', async () => {
  const { context } = await openDishwasherLibrary();
  for (const text of ['first', 'second', 'third']) await askQuestion(context, { text });

  expect(await listQuestionTexts(context, { limit: 2 })).toEqual(['third', 'second']);
});

test('lists only the questions of the product in scope', async () => {
  const { context, product } = await openDishwasherLibrary();
  await askQuestion(context, { text: 'about everything' });
  await askQuestion(context, { text: 'about one', productId: product.id });

  expect(await listQuestionTexts(context, { productId: product.id })).toEqual(['about one']);
});

test('saves SQL and FTS syntax as text', async () => {
  const { context } = await openDishwasherLibrary();
  const text = `"); DROP TABLE questions; -- NEAR(* OR`;
  await askQuestion(context, { text });

  expect(await listQuestionTexts(context)).toEqual([text]);
});

test.each([
  ['QUESTION_EMPTY', ' \n'],
  ['QUESTION_TOO_LONG', 'a'.repeat(501)],
])('rejects with %s and saves nothing', async (code, text) => {
  const { context } = await openDishwasherLibrary();

  await expect(askQuestion(context, { text })).rejects.toMatchObject({ code });
  expect(await listQuestions(context)).toEqual([]);
});

test("saves the model's wording beside the manual's own words", async () => {
  const { context } = await openDishwasherLibrary({ controls: { languageModel: 'echo' } });
  const [passage] = (await askQuestion(context, { text: FILTER_QUESTION })).passages;

  expect(passage.generatedCitations).toMatchObject([{ pageNumber: 1 }]);
  expect(passage.blocks).toMatchObject([{ type: 'step' }, { text: 'Rinse the filter under running water.' }]);
});

test('restores a deleted question at its position', async () => {
  const { context } = await openDishwasherLibrary();
  const question = await askQuestion(context, { text: FILTER_QUESTION });
  await askQuestion(context, { text: 'later' });
  const questionsBefore = await listQuestions(context);
  await restoreQuestion(context, await deleteQuestion(context, question.id));

  expect(await listQuestions(context)).toEqual(questionsBefore);
});

test('keeps an answer whose manual is deleted', async () => {
  const { context, manual } = await openDishwasherLibrary();
  await askQuestion(context, { text: FILTER_QUESTION });
  await deleteManual(context, manual.id);

  expect(await listQuestionTexts(context)).toEqual([FILTER_QUESTION]);
});

describe('deleting a product', () => {
  test('deletes the questions about it', async () => {
    const { context, product } = await openDishwasherLibrary();
    await askQuestion(context, { text: 'How do I bake bread?', productId: product.id });
    await deleteProduct(context, product.id);

    expect(await listQuestions(context)).toEqual([]);
  });

  test('deletes an all-products question that only it answered', async () => {
    const { context, product } = await openDishwasherLibrary();
    await askQuestion(context, { text: FILTER_QUESTION });
    await deleteProduct(context, product.id);

    expect(await listQuestions(context)).toEqual([]);
  });

  test('removes only its passage from an answer that several products share', async () => {
    const { context, product } = await openDishwasherLibrary();
    await addDryer(context);
    await askQuestion(context, { text: 'E5' });
    await deleteProduct(context, product.id);

    expect(await listQuestions(context)).toMatchObject([{ passages: [{ heading: 'Tank full' }] }]);
  });

  test('stops Undo from bringing its text back', async () => {
    const { context, product } = await openDishwasherLibrary();
    const question = await askQuestion(context, { text: FILTER_QUESTION });
    const deletedQuestion = await deleteQuestion(context, question.id);
    await deleteProduct(context, product.id);
    await restoreQuestion(context, deletedQuestion);

    expect(await listQuestions(context)).toEqual([]);
  });
});
