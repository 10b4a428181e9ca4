import { extractTerms } from '../../indexing/terms/extractTerms.js';

const TIME_WORDS = {
  en: 'seconds minutes hours days daily weeks months years annually',
  de: 'Sekunden Minuten Stunden Tage täglich Wochen Monate Jahre jährlich',
  fr: 'secondes minutes heures jours semaines mois années',
};
// Both patterns are tested against index terms, in which "90min" is "90 min".
const SHORT_DURATION_PATTERN = /\d (s|h|sec|min|std|an)\b/;
const NUMBER_PATTERN = /\d/;

const timeTerms = new Map();

function containsTimeWord(terms, language) {
  if (!timeTerms.has(language))
    timeTerms.set(language, new Set(extractTerms(TIME_WORDS[language] ?? '', language)));
  return terms.split(' ').some((term) => timeTerms.get(language).has(term));
}

/** Tells whether a line of terms holds the kind of figure that a 'duration' or 'quantity' question asks for. */
export function containsFigure(terms, { intent, languages }) {
  if (intent === 'duration')
    return SHORT_DURATION_PATTERN.test(terms) || containsTimeWord(terms, languages[0]);
  return intent === 'quantity' && NUMBER_PATTERN.test(terms);
}
