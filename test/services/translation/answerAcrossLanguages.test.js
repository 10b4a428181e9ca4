import { askQuestion, listQuestions } from '../../../src/services/answers/questions.js';
import { translateAnswer } from '../../../src/services/translation/translateAnswer.js';
import { createDictionaryTranslator } from '../../fakes/dictionaryTranslator.js';
import { addDishwasher, addGermanCoffeeMachine } from '../../support/askFixtures.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';

const DESCALE_QUESTION = 'How do I descale the appliance?';

async function openGermanLibrary({ hasPack }) {
  const adapters = createTestAdapters();
  const context = await openTestLibrary({
    ...adapters,
    translator: createDictionaryTranslator(adapters.translator),
  });
  if (hasPack) await context.translator.downloadLanguagePack('de');
  return { context, ...(await addGermanCoffeeMachine(context)) };
}

describe('with the German pack', () => {
  test.each([DESCALE_QUESTION, 'How do I descale the coffee machine?'])(
    'cites the right page of a German manual for "%s"',
    async (text) => {
      const { context, manual } = await openGermanLibrary({ hasPack: true });
      await addDishwasher(context);

      expect(await askQuestion(context, { text })).toMatchObject({
        isTranslationShown: true,
        passages: [{ citations: [{ manualId: manual.id, pageNumber: 2 }] }],
      });
    },
  );

  test('saves the English answer with the question', async () => {
    const { context } = await openGermanLibrary({ hasPack: true });
    await translateAnswer(context, (await askQuestion(context, { text: DESCALE_QUESTION })).id);
    const [{ passages }] = await listQuestions(await restartTestLibrary(context));

    expect(passages[0].translation.blocks).toContainEqual(
      expect.objectContaining({ text: 'fill Sie 100 ml descaler in the Tank.' }),
    );
  });

  test('does not guess when the translated question finds nothing', async () => {
    const { context } = await openGermanLibrary({ hasPack: true });

    expect(await askQuestion(context, { text: 'How do I bake bread?' })).toMatchObject({
      kind: 'notFound',
      missingPacks: [],
    });
  });
});

describe('without the German pack', () => {
  test('names the pack in the not-found answer', async () => {
    const { context } = await openGermanLibrary({ hasPack: false });

    expect(await askQuestion(context, { text: DESCALE_QUESTION })).toMatchObject({
      kind: 'notFound',
      missingPacks: ['de'],
    });
  });

  test('answers an error code', async () => {
    const { context } = await openGermanLibrary({ hasPack: false });

    expect(await askQuestion(context, { text: 'What does error F2 mean?' })).toMatchObject({
      passages: [{ heading: 'Tropfschale voll' }],
    });
  });

  test.each([
    ['an undefined error code', 'What does error F99 mean?'],
    ['a question in German', 'Wie backe ich mit der Coffee machine ein Brot?'],
    ['a question that names a product with an English manual', 'Can the dishwasher bake bread?'],
  ])('names no pack for %s', async (description, text) => {
    const { context } = await openGermanLibrary({ hasPack: false });
    await addDishwasher(context);

    expect(await askQuestion(context, { text })).toMatchObject({ kind: 'notFound', missingPacks: [] });
  });
});
