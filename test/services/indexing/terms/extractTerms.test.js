import { splitCompound } from '../../../../src/services/indexing/terms/compounds.js';
import { extractTerms } from '../../../../src/services/indexing/terms/extractTerms.js';

test.each([
  ['en', 'Cleaning the filters', 'clean filter'],
  ['en', 'frozen', 'freezes'],
  ['en', 'won’t start', 'does not start'],
  ['en', '40W', '40 w'],
  ['en', 'ﬁlter', 'filter'],
  ['de', 'blinkt', 'blinken'],
  ['de', 'gereinigt', 'reinigen'],
  ['de', 'Tür', 'Tuer'],
  ['de', 'Geräte', 'Gerät'],
  ['fr', 'réglée', 'regler'],
  ['fr', 'le nettoyage', 'nettoyez'],
  ['fr', 'clignotent', 'clignote'],
  ['es', 'los filtros', 'filtro'],
])('%s: "%s" has the terms of "%s"', (language, text, otherText) => {
  expect(extractTerms(text, language)).toEqual(extractTerms(otherText, language));
});

test('keeps negations and the words for on and off', () => {
  expect(extractTerms('It does not turn on or off', 'en')).toEqual(['not', 'turn', 'on', 'off']);
});

test('splits text without spaces into character pairs', () => {
  expect(extractTerms('清洗滤网', 'zh')).toEqual(['清洗', '洗滤', '滤网']);
});

test('keeps plain words in a language without a stemmer', () => {
  expect(extractTerms('Wyczyść filtry', 'pl')).toEqual(['wyczysc', 'filtry']);
});

describe('splitCompound', () => {
  const knownTerms = new Map(['wasser', 'tank', 'schalten'].map((word) => [word, word]));

  test('splits into two known words', () => {
    expect(splitCompound('wassertank', knownTerms)).toEqual(['wasser', 'tank']);
  });

  test('does not split off a verb prefix', () => {
    expect(splitCompound('ausschalten', knownTerms)).toEqual([]);
  });
});
