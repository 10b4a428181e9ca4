import { createVocabulary, createWordPattern, findAllMatches } from './patterns.js';

const UNIT_DAYS = { day: 1, week: 7, fortnight: 14, month: 30, quarter: 90, halfYear: 180, year: 365 };
const MONTHS_PER_YEAR = 12;

function findValue(vocabulary, text) {
  return vocabulary.find(({ pattern }) => pattern.test(text))?.value;
}

/** As findValue, for a word at `index` whose pattern depends on the words around it. */
function findValueAt(vocabulary, text, index) {
  return vocabulary.find(({ pattern }) =>
    findAllMatches(pattern, text).some((match) => match.index === index),
  )?.value;
}

function countDays(unit, unitCount) {
  const isWholeYears = unit === 'month' && unitCount % MONTHS_PER_YEAR === 0;
  return isWholeYears ? (unitCount / MONTHS_PER_YEAR) * UNIT_DAYS.year : unitCount * UNIT_DAYS[unit];
}

/**
 * Returns `findIntervals(text)` -> [{ intervalDays, start, end }] for one language. Its arguments are
 * regex sources: `numbers`, `units` and `adverbs` by value, and the words of "every 2 to 3 months" (`every`,
 * `to`) and of "twice a year" (`times`, `per`). For a range, the first number counts.
 */
export function createIntervalFinder({ numbers, units, adverbs, every, to, times, per }) {
  const numberVocabulary = createVocabulary(numbers);
  const unitVocabulary = createVocabulary(units);
  const adverbVocabulary = createVocabulary(adverbs);
  const number = `\\d{1,3}|${Object.values(numbers).join('|')}`;
  const count = `(${number})(?:\\s*(?:[-–~/]|${to})\\s*(?:${number}))?`;
  const unit = `(${Object.values(units).join('|')})`;
  const adverb = `(${Object.values(adverbs).join('|')})`;
  const frequency = `${count}[\\s-]*(?:${times})`;
  const intervalPattern = createWordPattern(
    `(?:${frequency}\\s+)?(?:(?:${every})(?:\\s*${count}\\s*|\\s+)${unit}|${adverb})`,
    `${frequency}\\s*(?:${per})\\s*(?:${count}\\s*)?${unit}`,
  );
  const parseCount = (text) => (text ? Number(findValue(numberVocabulary, text) ?? text) : 1);

  function parseMatch(match) {
    const [phrase, timesBefore, everyCount, everyUnit, adverbText, timesPer, perCount, perUnit] = match;
    const end = match.index + phrase.length;
    const unitName = adverbText
      ? findValueAt(adverbVocabulary, match.input, end - adverbText.length)
      : findValue(unitVocabulary, everyUnit ?? perUnit);
    const periodDays = countDays(unitName, parseCount(everyCount ?? perCount));
    const intervalDays = Math.floor(periodDays / parseCount(timesBefore ?? timesPer));
    return { intervalDays, start: match.index, end };
  }

  return (text) => findAllMatches(intervalPattern, text).map(parseMatch);
}
