import { createConcepts } from '../../../../src/services/answers/search/concepts.js';
import { detectIntent } from '../../../../src/services/answers/search/questionIntent.js';

test.each([
  ['How often should I oil the hinge?', 'duration'],
  ['wie viel Salz kommt hinein', 'quantity'],
  ['What is the rated voltage?', 'quantity'],
  ['comment ouvrir le capot', 'procedure'],
  ['where is the fuse', 'fact'],
  ['how come it doesn’t heat', 'symptom'],
  ['Clean the filters', 'procedure'],
  ['child lock', 'fact'],
  ['start button flashing', 'symptom'],
  ['handle too stiff', 'symptom'],
  ['I need to oil the hinge', 'procedure'],
  ['a puddle by the door', 'symptom'],
])('"%s" asks for a %s', (text, intent) => {
  const concepts = createConcepts(text, { languages: ['en'], nameTerms: new Set() });
  expect(detectIntent(text, concepts, 'en')).toBe(intent);
});
