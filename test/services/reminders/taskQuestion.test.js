import { phraseTaskQuestion } from '../../../src/services/reminders/taskQuestion.js';

test.each([
  ['ar', 'Clean the filter', 'How to: Clean the filter'],
  ['en', 'Gerät entkalken', 'Wie: Gerät entkalken'],
  ['en', 'Nettoyer le filtre', 'Comment : Nettoyer le filtre'],
  ['en', 'Add salt', 'How to: Add salt'],
  ['pl', 'Dosypać soli', 'Dosypać soli'],
])('on a phone in %s, phrases "%s" as "%s"', (languageCode, title, expectedQuestion) => {
  const context = { deviceLocale: { getLanguageCode: () => languageCode } };

  expect(phraseTaskQuestion(context, title)).toBe(expectedQuestion);
});
