import { foldText } from '../../foldText.js';
import { splitSentences } from '../../indexing/splitSentences.js';
import { ENGLISH } from './languages/english.js';
import { FRENCH } from './languages/french.js';
import { GERMAN } from './languages/german.js';
import { isBareInterval, parseUpkeepSentence } from './parseUpkeepSentence.js';

// The interval phrase identifies a sentence's language, since one page can hold several.
const LANGUAGES = [ENGLISH, GERMAN, FRENCH];
// This runs during indexing, so it is the only work done on most blocks.
const TIME_WORD_PATTERN = new RegExp(LANGUAGES.map((language) => language.timeWords).join('|'), 'i');
const MAX_QUOTE_LENGTH = 300;
const SENTENCE_END_PATTERN = /[.:!]$/;

function listSentences(text) {
  return splitSentences(text)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

function joinTexts(texts) {
  return texts.reduce((joined, text) => `${joined}${SENTENCE_END_PATTERN.test(joined) ? ' ' : ' – '}${text}`);
}

/** Returns the texts of a block that state an interval, each with the `label` that says what it is about. */
function listCandidates(language, block, heading) {
  const isRow = block.type === 'tableRow';
  const sentences = (isRow ? block.cells : [block.text]).flatMap(listSentences);
  return sentences.flatMap((sentence, index) => {
    if (language.findIntervals(sentence).length === 0) return [];
    if (!isBareInterval(language, sentence)) {
      // A row's first cell can be a symptom, and a heading is not about the heading before it.
      return [{ quote: sentence, label: isRow || block.type === 'heading' ? '' : heading }];
    }
    if (isRow) return [{ quote: joinTexts(sentences), label: block.cells[0] }];
    return [{ quote: joinTexts([sentences[index - 1] ?? heading, sentence]), label: heading }];
  });
}

function findBlockUpkeep(language, block, heading) {
  return listCandidates(language, block, heading)
    .filter(({ quote }) => quote.length <= MAX_QUOTE_LENGTH)
    .flatMap(({ quote, label }) =>
      parseUpkeepSentence(language, quote, label).map((task) => ({ ...task, quote })),
    );
}

/** Returns the blocks that contain a word for a time span, each with its page number and heading. */
function listTimeBlocks(structuredPages) {
  const entries = [];
  for (const { pageNumber, isNavigationPage, blocks } of structuredPages) {
    let heading = '';
    for (const block of isNavigationPage ? [] : blocks) {
      if (TIME_WORD_PATTERN.test(block.text)) entries.push({ block, pageNumber, heading });
      if (block.type === 'heading') heading = block.text;
    }
  }
  return entries;
}

function findLanguageUpkeep(language, timeBlocks) {
  const tasksByKey = new Map();
  for (const { block, pageNumber, heading } of timeBlocks) {
    for (const task of findBlockUpkeep(language, block, heading)) {
      const suggestionKey = `${foldText(task.title)}:${task.intervalDays}`;
      if (tasksByKey.has(suggestionKey)) continue;
      tasksByKey.set(suggestionKey, { suggestionKey, ...task, pageNumber, box: block.box });
    }
  }
  return [...tasksByKey.values()];
}

/**
 * Returns the recurring upkeep that a manual prescribes, once each and in reading order, as
 * { suggestionKey, title, intervalDays, quote, pageNumber, box }. A multilingual manual repeats its tasks,
 * so only the language that comes first is returned.
 */
export function findUpkeep(structuredPages) {
  const timeBlocks = listTimeBlocks(structuredPages);
  const [firstTasks = []] = LANGUAGES.map((language) => findLanguageUpkeep(language, timeBlocks))
    .filter((tasks) => tasks.length > 0)
    .sort(([first], [second]) => first.pageNumber - second.pageNumber);
  return firstTasks;
}
