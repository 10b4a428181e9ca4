import { askQuestion, deleteQuestion, listQuestions } from '../../../src/services/answers/questions.js';
import { deleteManual } from '../../../src/services/manuals/manuals.js';
import { addProduct, deleteProduct } from '../../../src/services/products/products.js';
import { findFilesContaining } from '../../support/storedText.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual } from '../../support/testManuals.js';

// The library stays open in these tests, because a phone ends an app without closing its database.
const WORD = 'zorblat';
const PAGES = [
  `Clean the ${WORD} valve with warm water every 3 months.\n\nE5: the ${WORD} valve is blocked.`,
];

let context;
let productId;
beforeEach(async () => {
  context = await openTestLibrary();
  productId = (await addProduct(context, { name: 'Oven' })).id;
});

const findWord = () => findFilesContaining(context.rootDirectory, WORD);

test('the text of a stored manual is readable in the database files', async () => {
  await addReadyManual(context, { productId, pages: PAGES });
  expect(findWord()).toContainEqual(expect.stringMatching(/^library\.db/));
});

test("a deleted product's manual and questions are not readable in any file", async () => {
  await addReadyManual(context, { productId, pages: PAGES });
  await askQuestion(context, { text: `How do I clean the ${WORD} valve?`, productId });
  await deleteProduct(context, productId);
  expect(findWord()).toEqual([]);
});

test('a deleted manual is not readable in any file', async () => {
  const manual = await addReadyManual(context, { productId, pages: PAGES });
  await deleteManual(context, manual.id);
  expect(findWord()).toEqual([]);
});

test('a deleted question is not readable in any file', async () => {
  await addReadyManual(context, { productId, pages: ['Rinse the filter under running water once a month.'] });
  await askQuestion(context, { text: `Where is the ${WORD}?`, productId });
  const [question] = await listQuestions(context, { productId });
  await deleteQuestion(context, question.id);
  expect(findWord()).toEqual([]);
});
