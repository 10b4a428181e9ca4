import { screen } from '@testing-library/react-native';
import { createControls } from '../../../dev/standIns/controls.js';
import { createMemoryKeyValueStore } from '../../../dev/standIns/keyValueStore.js';
import { createFakeTranslator } from '../../../dev/standIns/translator.js';
import { askQuestion } from '../../../src/services/answers/questions.js';
import { setTranslationShown, translateAnswer } from '../../../src/services/translation/translateAnswer.js';
import { createDictionaryTranslator } from '../../fakes/dictionaryTranslator.js';
import { addDishwasher, addGermanCoffeeMachine, addGermanManualWithPack } from '../../support/askFixtures.js';
import { renderAsk, sendQuestion } from '../../support/askScreen.js';
import { pressControl } from '../../support/renderApp.js';

async function translateAnswerTo(text, seed) {
  await renderAsk({ seed });
  await sendQuestion(text);
  await pressControl('Translate answer');
}

test('translates an answer and keeps its citation', async () => {
  await translateAnswerTo('F02', addGermanManualWithPack);

  expect(await screen.findByText('[en] Leeren Sie die Tropfschale.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Open page 3 of Bedienungsanleitung/ })).toBeOnTheScreen();
});

test('returns to the original answer', async () => {
  await translateAnswerTo('F02', addGermanManualWithPack);
  await screen.findByText('[en] Tropfschale voll');
  await pressControl('Show original');

  expect(await screen.findByText('Tropfschale voll')).toBeOnTheScreen();
});

test('shows a saved translation after a restart, even without the pack', async () => {
  await renderAsk({
    async seed(context) {
      await addGermanManualWithPack(context);
      const { id } = await askQuestion(context, { text: 'F02' });
      await setTranslationShown(context, id, true);
      await translateAnswer(context, id);
      await context.translator.deleteLanguagePack('de');
    },
  });

  expect(await screen.findByText('[en] Tropfschale voll')).toBeOnTheScreen();
});

test('keeps the original answer and offers a missing pack', async () => {
  await translateAnswerTo('F02', addGermanCoffeeMachine);

  expect(await screen.findByText('Download German?')).toBeOnTheScreen();
  expect(screen.getByText('Tropfschale voll')).toBeOnTheScreen();
});

test('says that an answer is already in the target language', async () => {
  await translateAnswerTo('How do I clean the filter?', addDishwasher);

  expect(await screen.findByText('This answer is already in English.')).toBeOnTheScreen();
});

test('answers an English question from a German manual once the offered pack is downloaded', async () => {
  const translator = createDictionaryTranslator(
    createFakeTranslator(createControls(), createMemoryKeyValueStore()),
  );
  await renderAsk({ seed: addGermanCoffeeMachine, translator });
  await sendQuestion('How do I descale the appliance?');
  await pressControl('Download');

  expect(await screen.findByText('appliance descale')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Open page 2 of Bedienungsanleitung/ })).toBeOnTheScreen();
});
