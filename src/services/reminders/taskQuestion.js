import { ENGLISH } from './upkeep/languages/english.js';
import { FRENCH } from './upkeep/languages/french.js';
import { GERMAN } from './upkeep/languages/german.js';
import { findActions } from './upkeep/taskTitle.js';

const QUESTION_FORMS = [
  { languageCode: 'en', language: ENGLISH, prefix: 'How to: ' },
  { languageCode: 'de', language: GERMAN, prefix: 'Wie: ' },
  { languageCode: 'fr', language: FRENCH, prefix: 'Comment : ' },
];

/**
 * Returns the question that asks for a task's steps; the bare title would be searched as a symptom.
 * The prefix must be in the title's language, which is that of its upkeep verb, or else the phone's.
 */
export function phraseTaskQuestion({ deviceLocale }, title) {
  const form =
    QUESTION_FORMS.find(({ language }) => findActions(language, title).length > 0) ??
    QUESTION_FORMS.find(({ languageCode }) => languageCode === deviceLocale.getLanguageCode());
  return `${form?.prefix ?? ''}${title}`;
}
