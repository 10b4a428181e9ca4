import { parseIntervalDays } from '../taskSchema.js';
import { cutAtPattern } from './patterns.js';
import { countWords, createTaskTitle, findActions } from './taskTitle.js';

const PARENTHESES_PATTERN = /\([^)]*\)/g;
// A legend or a cross-reference table, not a sentence.
const SYMBOL_PATTERN = /[=→]/;
// "Recommended: monthly" or "at least once a month" gives the interval of the text around it.
const MAX_BARE_INTERVAL_WORD_COUNT = 3;

/** Replaces the intervals and any text in parentheses with spaces, which keeps all positions. */
function blankIntervals(sentence, intervals) {
  const blankText = (text) => ' '.repeat(text.length);
  return intervals
    .reduce(
      (text, { start, end }) => text.slice(0, start) + blankText(text.slice(start, end)) + text.slice(end),
      sentence,
    )
    .replace(PARENTHESES_PATTERN, blankText);
}

/** Tells whether the interval at `start` describes use, as in "if you brew every day, ...". */
function isInCondition(language, text, start) {
  const clause = text.slice(0, start).split(',').pop();
  const conditionIndex = clause.search(language.conditionPattern);
  return conditionIndex >= 0 && findActions(language, clause.slice(conditionIndex)).length === 0;
}

/** Tells whether `sentence` is little more than an interval. */
export function isBareInterval(language, sentence) {
  const intervals = language.findIntervals(sentence);
  const text = blankIntervals(sentence, intervals);
  const isShort = countWords(text) <= MAX_BARE_INTERVAL_WORD_COUNT;
  return intervals.length === 1 && isShort && findActions(language, text).length === 0;
}

/**
 * Returns the tasks that `sentence` prescribes in `language`, as { title, intervalDays }.
 * `label` is the heading or row label that names the part if the sentence does not.
 */
export function parseUpkeepSentence(language, sentence, label) {
  const intervals = language.findIntervals(sentence);
  const text = blankIntervals(sentence, intervals);
  // In "monthly, or when the pump does not drain" the negation is not about the task.
  const instruction = cutAtPattern(text, language.alternativePattern);
  if (SYMBOL_PATTERN.test(text) || language.exclusionPattern.test(instruction)) return [];

  const tasks = [];
  for (const { intervalDays, start } of intervals) {
    if (isInCondition(language, text, start)) continue;
    const actions = findActions(language, text, start);
    const title = actions.length > 0 && createTaskTitle(language, actions, label);
    // In "weekly, or daily in summer" the second interval is an exception to the first.
    const isRepeated = tasks.some((task) => task.title === title);
    if (title && !isRepeated && parseIntervalDays(intervalDays)) tasks.push({ title, intervalDays });
  }
  return tasks;
}
