import { foldText } from '../../foldText.js';
import { splitSentences } from '../../indexing/splitSentences.js';
import { parseIntervalDays } from '../taskSchema.js';
import { ENGLISH } from './languages/english.js';
import { FRENCH } from './languages/french.js';
import { GERMAN } from './languages/german.js';
import { countWords, createTitleFromActions, createTitleFromLabel, findActions } from './taskTitle.js';

// The interval phrase identifies a sentence's language, since one page can hold several.
const LANGUAGES = [ENGLISH, GERMAN, FRENCH];
const TIME_WORD_PATTERN = new RegExp(LANGUAGES.map((language) => language.timeWords).join('|'), 'i');
const MAX_QUOTE_LENGTH = 300;
// "At least once a month" under a heading states that heading's interval.
const MAX_BARE_INTERVAL_WORD_COUNT = 3;

function createTitle(language, text, intervalIndex, label) {
  const actions = findActions(language, text, intervalIndex);
  if (actions.length > 0) {
    return (
      createTitleFromActions(language, actions) ?? createTitleFromLabel(language, actions[0].action, label)
    );
  }
  const [labelAction] = findActions(language, label);
  const isBareInterval = countWords(text) <= MAX_BARE_INTERVAL_WORD_COUNT;
  return labelAction && isBareInterval ? createTitleFromLabel(language, labelAction.action, label) : null;
}

/** Returns { title, intervalDays } if `sentence` prescribes upkeep in `language`, or else null. */
function parseSentence(language, sentence, label) {
  const interval = language.findInterval(sentence);
  if (!interval || !parseIntervalDays(interval.intervalDays)) return null;
  if (language.exclusionPattern.test(sentence)) return null;
  const remainingText = sentence.slice(0, interval.start) + sentence.slice(interval.end);
  const title = createTitle(language, remainingText, interval.start, label);
  return title && { title, intervalDays: interval.intervalDays };
}

function findBlockUpkeep(block, heading) {
  const isRow = block.type === 'tableRow';
  const sentences = (isRow ? block.cells : [block.text]).flatMap(splitSentences).map((text) => text.trim());
  const label = isRow ? block.cells[0] : heading;
  return sentences
    .filter((sentence) => sentence.length <= MAX_QUOTE_LENGTH)
    .flatMap((quote) => {
      const task = LANGUAGES.map((language) => parseSentence(language, quote, label)).find(Boolean);
      return task ? [{ ...task, quote }] : [];
    });
}

/**
 * Returns the recurring upkeep that a manual prescribes, once each and in reading order, as
 * { suggestionKey, title, intervalDays, quote, pageNumber, box }.
 */
export function findUpkeep(structuredPages) {
  const tasksByKey = new Map();
  for (const { pageNumber, isNavigationPage, blocks } of structuredPages) {
    if (isNavigationPage) continue;
    let heading = '';
    for (const block of blocks) {
      const tasks = TIME_WORD_PATTERN.test(block.text) ? findBlockUpkeep(block, heading) : [];
      for (const task of tasks) {
        const suggestionKey = `${foldText(task.title)}:${task.intervalDays}`;
        if (!tasksByKey.has(suggestionKey)) {
          tasksByKey.set(suggestionKey, { suggestionKey, ...task, pageNumber, box: block.box });
        }
      }
      if (block.type === 'heading') heading = block.text;
    }
  }
  return [...tasksByKey.values()];
}
