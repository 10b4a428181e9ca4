// Both patterns are tested against index terms, in which "40W" is "40 w" and "years" is "year".
const DURATION_PATTERN =
  /(\d|\b(one|two|three|six|twelv|onc|twice|everi|zwei|drei|einmal|jed|deux|troi|foi|chaqu)) (\S+ )?(s|h|sec\w*|sek\w*|min\w*|hour|day|week|month|year|stund|tag|woch|mona\w*|jahr|heur|jour|semain|moi|an|anne\w*)\b|\b(daili|week|month|annual|taglich|wochentlich|monatlich|jahrlich)\b/;
const NUMBER_PATTERN = /\d/;

/** Tells whether a line of terms holds the kind of figure that a 'duration' or 'quantity' question asks for. */
export function containsFigure(terms, intent) {
  if (intent === 'duration') return DURATION_PATTERN.test(terms);
  return intent === 'quantity' && NUMBER_PATTERN.test(terms);
}
