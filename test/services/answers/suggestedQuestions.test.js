import { listSuggestedQuestions } from '../../../src/services/answers/suggestedQuestions.js';
import { addProductWithManual, openLibraryWithManual, typesetPage } from '../../support/answerFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';

const BODY = 'Switch the appliance off first, and wait until it has cooled down.';

test('turns the headings of procedures into questions', async () => {
  const { context, productId } = await openLibraryWithManual();
  expect(await listSuggestedQuestions(context, productId)).toEqual([
    'How do I clean the lint filter?',
    'How do I empty the condenser tank?',
    'Child lock',
  ]);
});

test('offers at most four', async () => {
  const pages = ['hinge', 'tray', 'nozzle', 'grille', 'lens'].map((part) =>
    typesetPage(`# Cleaning the ${part}`, `Wipe the ${part}. ${BODY}`),
  );
  const { context, productId } = await openLibraryWithManual(pages);
  expect(await listSuggestedQuestions(context, productId)).toHaveLength(4);
});

test('skips safety boilerplate', async () => {
  const { context, productId } = await openLibraryWithManual([
    typesetPage('# Important cleaning notes', BODY),
  ]);
  expect(await listSuggestedQuestions(context, productId)).toEqual([]);
});

test('names the product when several are in scope', async () => {
  const { context } = await openLibraryWithManual();
  await addProductWithManual(context, { name: 'Kettle' }, [typesetPage('# Descaling the base', BODY)]);
  expect((await listSuggestedQuestions(context, null)).slice(0, 2)).toEqual([
    'How do I clean the lint filter? (Tumble dryer)',
    'How do I descale the base? (Kettle)',
  ]);
});

test('has none without manuals', async () => {
  expect(await listSuggestedQuestions(await openTestLibrary(), null)).toEqual([]);
});

test('uses the manual’s main language when its pages in the phone’s language suggest nothing', async () => {
  const { context, productId } = await openLibraryWithManual([
    typesetPage('# Nettoyer le filtre', 'Retirez le filtre et rincez-le sous le robinet chaque semaine.'),
    typesetPage('# Rangement', 'Rangez toujours votre appareil dans un endroit sec et bien aéré.'),
    typesetPage('# Limited warranty', 'We repair any manufacturing defect without charge for two years.'),
  ]);
  expect(await listSuggestedQuestions(context, productId)).toEqual(['Comment nettoyer le filtre ?']);
});

test('leaves out manuals in another language when one is in the phone’s language', async () => {
  const { context } = await openLibraryWithManual([typesetPage('# Cleaning the hinge', BODY)]);
  await addProductWithManual(context, { name: 'Kettle' }, [
    typesetPage('# Nettoyer le filtre', 'Retirez le filtre et rincez-le sous le robinet chaque semaine.'),
  ]);
  expect(await listSuggestedQuestions(context, null)).toEqual(['How do I clean the hinge? (Tumble dryer)']);
});
