import { createTermTest } from '../lexicon/termSets.js';

const isTimeTerm = createTermTest({
  en: 'seconds minutes hours days daily weeks months years annually',
  de: 'Sekunden Minuten Stunden Tage täglich Wochen Monate Jahre jährlich',
  fr: 'secondes minutes heures jours semaines mois années',
});
// Both patterns are tested against index terms, in which "90min" is "90 min".
const SHORT_DURATION_PATTERN = /\d (s|h|sec|min|std|an)\b/;
const NUMBER_PATTERN = /\d/;

/** Tells whether a line of terms holds the kind of figure that a 'duration' or 'quantity' question asks for. */
export function containsFigure(terms, { intent, languages }) {
  if (intent === 'duration')
    return (
      SHORT_DURATION_PATTERN.test(terms) || terms.split(' ').some((term) => isTimeTerm(term, languages[0]))
    );
  return intent === 'quantity' && NUMBER_PATTERN.test(terms);
}
