import { keepsPolarity } from '../../../../src/services/answers/generation/checkPolarity.js';
import { POLARITY_RULES } from '../../../../src/services/answers/generation/polarityRules.js';

const SOURCES = {
  en: [
    'Switch off and unplug the kettle before cleaning.',
    'Wipe the base with a damp cloth. Do not immerse the base in water.',
    'Rinse the filter in water. Do not use bleach, solvents or wire wool.',
    'Do not boil it without the sieve.',
    'If the lid does not close, remove the filter.',
    'Never put these parts in a dishwasher:',
    '• the spout',
  ].join('\n'),
  de: 'Schalten Sie das Gerät aus. Tauchen Sie den Sockel nicht in Wasser. Spülen Sie den Filter.',
  fr: 'Débranchez la bouilloire. N’immergez jamais le socle. Rincez le filtre.',
};

function checkReply(language, reply) {
  return keepsPolarity(reply, SOURCES[language], POLARITY_RULES[language]);
}

test.each([
  ['quotes the source', 'en', SOURCES.en],
  ['shortens an instruction', 'en', 'First, unplug the kettle. Then wipe the base.'],
  ['negates with another word', 'en', 'Never immerse the base.'],
  ['gives the remedy of a negated condition', 'en', 'Remove the filter.'],
  ['rewords a German prohibition', 'de', 'Den Sockel niemals in Wasser tauchen.'],
  ['rewords a French prohibition', 'fr', 'Ne pas immerger le socle.'],
])('accepts a reply that %s', (_, language, reply) => {
  expect(checkReply(language, reply)).toBe(true);
});

test.each([
  ['drops a negation', 'en', 'Immerse the base in water.'],
  ['drops one of two negations', 'en', 'Boil it without the sieve.'],
  ['adds a negation', 'en', 'Don’t rinse the filter in water.'],
  ['moves a negation to another sentence', 'en', 'Do not wipe the base. Immerse the base in water.'],
  ['adds a prohibition of its own', 'en', 'Wipe the base. Never do so twice.'],
  ['recommends a later item of a forbidden series', 'en', 'Rinse the filter in water with solvents.'],
  ['recommends an item of a forbidden list', 'en', 'Wash the spout.'],
  ['drops the negation of a condition', 'en', 'If the lid does close, remove the filter.'],
  ['swaps off for on', 'en', 'Switch on the kettle before cleaning.'],
  ['swaps before for after', 'en', 'Unplug the kettle after cleaning.'],
  ['drops a German negation', 'de', 'Tauchen Sie den Sockel in Wasser.'],
  ['swaps a German particle', 'de', 'Schalten Sie das Gerät ein.'],
  ['drops a French negation', 'fr', 'Immergez le socle.'],
  ['swaps a French verb for its opposite', 'fr', 'Branchez la bouilloire.'],
])('rejects a reply that %s', (_, language, reply) => {
  expect(checkReply(language, reply)).toBe(false);
});
