// Turns the text that explains a code into a meaning and the blocks of its answer.
import { splitSentences } from '../splitSentences.js';
import { HAZARD_PATTERN, LOWER_CASE_START_PATTERN, WARNING_LABEL_PATTERN } from '../structure/vocabulary.js';
import { EXPLANATION_LABEL_PATTERN } from './codeContext.js';

const MAX_MEANING_LENGTH = 140;
const LONE_LABEL_PATTERN = /^(note|warning|caution|hinweis|achtung|remarque|attention) ?[:!]?\n/gim;
const STEP_PATTERN = /^(\d{1,2}[.)])\s+(.+)$/;

/** Converts the items of a table cell, which are separated by line breaks. */
export function convertCell(cellText) {
  const items = cellText.replace(LONE_LABEL_PATTERN, '$1: ').split('\n').filter(Boolean);
  return items.map((text) => {
    const step = STEP_PATTERN.exec(text);
    if (step) return { type: 'step', marker: step[1], text: step[2] };
    if (WARNING_LABEL_PATTERN.test(text) || HAZARD_PATTERN.test(text)) return { type: 'warning', text };
    return { type: items.length > 1 ? 'bullet' : 'paragraph', text };
  });
}

export function convertBlock({ type, text, marker, cells, isWarning }) {
  if (type === 'tableRow') return cells.flatMap(convertCell);
  if (isWarning) return [{ type: 'warning', text }];
  if (type !== 'listItem') return [{ type: 'paragraph', text }];
  return [marker === '•' ? { type: 'bullet', text } : { type: 'step', marker, text }];
}

/** "Boiler:" above "too hot" is one statement. */
function joinOpenLabel(blocks) {
  const [first, second, ...otherBlocks] = blocks;
  const isOpen = second && first.text.endsWith(':') && LOWER_CASE_START_PATTERN.test(second.text);
  return isOpen ? [{ ...first, text: `${first.text} ${second.text}` }, ...otherBlocks] : blocks;
}

/** Takes the first item, or its first sentence, as the meaning. Returns { meaning, blocks }. */
export function separateMeaning(allBlocks) {
  const startIndex = allBlocks.findIndex(
    ({ text }) => text.replace(EXPLANATION_LABEL_PATTERN, '').trim() !== '',
  );
  const [first, ...otherBlocks] = joinOpenLabel(allBlocks.slice(Math.max(0, startIndex)));
  if (!first || first.type === 'step' || first.type === 'warning')
    return { meaning: null, blocks: allBlocks };
  const [meaning, ...otherSentences] = splitSentences(
    first.text.replace(EXPLANATION_LABEL_PATTERN, '').trim(),
  );
  if (meaning.length > MAX_MEANING_LENGTH) return { meaning: null, blocks: allBlocks };
  const remainder = otherSentences.length > 0 ? [{ type: 'paragraph', text: otherSentences.join('') }] : [];
  return { meaning: meaning.trim(), blocks: [...remainder, ...otherBlocks] };
}
