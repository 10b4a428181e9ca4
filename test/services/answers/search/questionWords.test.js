import { splitClauses } from '../../../../src/services/answers/search/questionWords.js';

test('joins a German particle to the verb after the subject', () => {
  expect(splitClauses('die Pumpe schaltet ab', 'de')).toEqual([['die', 'pumpe', 'abschaltet']]);
});

test('joins a German particle to the verb before the object', () => {
  expect(splitClauses('wie schalte ich die Pumpe ab', 'de')).toEqual([
    ['wie', 'abschalte', 'ich', 'die', 'pumpe'],
  ]);
});
