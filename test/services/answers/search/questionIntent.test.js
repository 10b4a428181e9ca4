import { detectIntent } from '../../../../src/services/answers/search/questionIntent.js';

test.each([
  ['How often should I oil the hinge?', 'duration'],
  ['wie viel Salz kommt hinein', 'quantity'],
  ['What is the rated voltage?', 'quantity'],
  ['comment ouvrir le capot', 'procedure'],
  ['where is the fuse', 'fact'],
  ['how come it doesn’t heat', 'symptom'],
  ['a puddle by the door', 'symptom'],
])('"%s" asks for a %s', (text, intent) => {
  expect(detectIntent(text)).toBe(intent);
});
