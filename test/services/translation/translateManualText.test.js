import fc from 'fast-check';
import { createManualTextTranslator } from '../../../src/services/translation/translateManualText.js';

function translateWith(convertText, text, knownCodes = []) {
  const translator = { translateText: async (sourceText) => convertText(sourceText) };
  return createManualTextTranslator(
    { translator },
    { sourceLanguage: 'de', targetLanguage: 'en', knownCodes },
  )(text);
}

const addPrefix = (text) => `[en] ${text}`;
const replaceWithWord = () => 'word';

test('translates a sentence whole when its literals survive', async () => {
  expect(await translateWith(addPrefix, 'Bei E5 auf 60 °C stellen.')).toBe('[en] Bei E5 auf 60 °C stellen.');
});

test('restores the spelling of literals that the translator reformatted or reordered', async () => {
  const translation = await translateWith(() => 'Add 1.5L if f02 shows.', 'Bei F-02 bitte 1,5 l einfüllen.');

  expect(translation).toBe('Add 1,5 l if F-02 shows.');
});

test('restores digits that the translator wrote as Arabic-Indic', async () => {
  expect(await translateWith(() => 'انتظر ٣٠ ثانية', 'Warten Sie 30 Sekunden')).toBe('انتظر 30 ثانية');
});

test('translates around a number that the translator changed', async () => {
  const translation = await translateWith(
    (text) => addPrefix(text.replace('60', '140')),
    'Auf 60 °C stellen',
  );

  expect(translation).toBe('[en] Auf 60 °C [en] stellen');
});

test('keeps a letter-only code that the manual defines', async () => {
  expect(await translateWith(replaceWithWord, 'Anzeige dE blinkt', ['dE'])).toBe('word dE word');
});

test.each(['E5', '4C2', '220–240 V', '1.400', '→'])('does not send %s to the translator', async (text) => {
  expect(await translateWith(addPrefix, text)).toBe(text);
});

test('keeps the line breaks of a table cell', async () => {
  expect(await translateWith(addPrefix, 'Tür schließen\nNeu starten')).toBe(
    '[en] Tür schließen\n[en] Neu starten',
  );
});

test('keeps the original if the translator returns nothing', async () => {
  expect(await translateWith(() => '', 'Tür schließen')).toBe('Tür schließen');
});

test('keeps every literal whatever the translator returns', async () => {
  const literal = fc.constantFrom('E5', 'F-02', '4C2', '1,5 l', '60 °C', '230 V', '12', '1/2', '80 %');
  const property = fc.asyncProperty(
    fc.array(literal, { minLength: 1 }),
    fc.string(),
    async (literals, reply) => {
      const translation = await translateWith(
        () => reply,
        literals.map((text) => `Wert ${text} prüfen`).join(' '),
      );

      expect(literals.filter((text) => !translation.includes(text))).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 8 });
});
