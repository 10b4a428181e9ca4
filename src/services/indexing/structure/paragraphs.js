import { EXPLANATION_LABEL_PATTERN } from '../errorCodes/codeContext.js';
import { isCodeLine, startsWithCode } from '../errorCodes/codeSyntax.js';
import { getCenterY, getLast, groupIntoLevels, joinLines, splitIntoGroups } from './geometry.js';
import {
  LOWER_CASE_START_PATTERN,
  NOTE_LABEL_PATTERN,
  SECTION_NUMBER_PATTERN,
  SENTENCE_END_PATTERN,
  WARNING_LABEL_PATTERN,
} from './vocabulary.js';

// Distances are in font sizes.
const MAX_EXTRA_GAP = 0.3;
const MAX_EXTRA_GAP_IN_SENTENCE = 0.9;
const MIN_DEDENT = 0.4;
const MIN_SPARE_WIDTH = 1.5;

const MAX_SIZE_RATIO = 1.1;
const MAX_SIZE_RATIO_IN_SENTENCE = 1.3;
const MARGIN_SEARCH_LINE_COUNT = 3;
const UNIT_NOTE_PATTERN = /^\([a-z°%][^)]/;
const MAX_LABEL_LENGTH = 20;
const VALUE_PATTERN = /^(?:[A-Za-z.]{1,7} )?\d.{0,24}$/;
const MAX_OPEN_ENDING_LENGTH = 7;
const OPEN_ENDING_PATTERN =
  /(?:[,/&(-]|\s(?:the|an?|of|to|and|or|in|with|for|de[rnms]?|die|das|eine?[nmrs]?|und|oder|mit|von|zu[mr]?|im|le|la|les|du|une?|et|ou|à))$/;
const LINE_END_HYPHEN_PATTERN = /([A-Za-zÀ-ÿ]+)[-‐\u00ad]$/;
const FIRST_WORD_PATTERN = /^[A-Za-zÀ-ÿ]+/;
const CONJUNCTION_PATTERN = /^(?:und|oder|bzw|and|or)$/;
const UNSPACED_SCRIPT_PATTERN = /[\u3000-\u9fff\uff00-\uffef]/;
const SOFT_HYPHEN_PATTERN = /\u00ad/g;

const COMPOUND_PATTERN = /^[^a-zà-ÿ]*(?:[a-z][’'])?([a-zà-ÿ]+-[a-zà-ÿ]+)/;

/** Returns the space between two lines beyond the page's usual leading, in font sizes. */
export function measureExtraGap(above, below, style) {
  const size = (above.size + below.size) / 2;
  return (getCenterY(below) - getCenterY(above)) / size - style.leading;
}

export function continuesSentence(above, below) {
  if (below.marker !== null || SENTENCE_END_PATTERN.test(above.text)) return false;
  if (OPEN_ENDING_PATTERN.test(above.text.slice(-MAX_OPEN_ENDING_LENGTH))) return true;
  if (UNIT_NOTE_PATTERN.test(below.text)) return true;
  return LOWER_CASE_START_PATTERN.test(below.text) && !isCodeLine(below.text) && !startsWithCode(below.text);
}

export function areSeparateValues(above, below) {
  return VALUE_PATTERN.test(above.text) && VALUE_PATTERN.test(below.text);
}

export function isLabelLine({ text }) {
  return (
    text.length <= MAX_LABEL_LENGTH &&
    [WARNING_LABEL_PATTERN, NOTE_LABEL_PATTERN].some((pattern) => pattern.exec(text)?.[0] === text)
  );
}

function startsWithLabel({ text }) {
  return (
    WARNING_LABEL_PATTERN.test(text) ||
    NOTE_LABEL_PATTERN.test(text) ||
    EXPLANATION_LABEL_PATTERN.test(text) ||
    SECTION_NUMBER_PATTERN.test(text) ||
    startsWithCode(text)
  );
}

/** Tells whether the first word of `below` would have fitted on `above`, which shows a deliberate line break. */
function endsShort(above, below, rightMargin) {
  const spaceIndex = below.text.indexOf(' ');
  const wordShare = spaceIndex === -1 ? 1 : spaceIndex / below.text.length;
  return rightMargin - above.right > wordShare * (below.right - below.left) + MIN_SPARE_WIDTH * above.size;
}

function startsParagraph(line, paragraph, rightMargin, style) {
  const above = getLast(paragraph);
  if (line.marker !== null || isLabelLine(above)) return true;
  const extraGap = measureExtraGap(above, line, style);
  const sizeRatio = Math.max(above.size / line.size, line.size / above.size);
  if (continuesSentence(above, line)) {
    return extraGap > MAX_EXTRA_GAP_IN_SENTENCE || sizeRatio > MAX_SIZE_RATIO_IN_SENTENCE;
  }
  if (extraGap > MAX_EXTRA_GAP || sizeRatio > MAX_SIZE_RATIO || startsWithLabel(line)) return true;
  if (endsShort(above, line, rightMargin) || areSeparateValues(above, line)) return true;
  const isAboveEmphasized = !style.bodyFonts.includes(above.font);
  if (above.font !== line.font && isAboveEmphasized && paragraph[0].font === above.font) return true;
  if (!SENTENCE_END_PATTERN.test(above.text)) return false;
  const leavesListItem =
    paragraph[0].marker !== null && line.left < paragraph[0].left + MIN_DEDENT * line.size;
  return leavesListItem || (above.font !== line.font && !style.bodyFonts.includes(line.font));
}

/** Returns one line for each level of a single column. */
function joinLevels(lines) {
  return groupIntoLevels(lines).map((level) => level.reduce(joinLines));
}

/** Groups the lines of one column into paragraphs and list items. `minRightMargin` is where a cell ends. */
export function groupIntoParagraphs(columnLines, style, minRightMargin = -Infinity) {
  const lines = joinLevels(columnLines);
  let index = 0;
  return splitIntoGroups(lines, (line, paragraph) => {
    index += 1;
    // The margin is measured nearby, because text narrows beside pictures.
    let rightMargin = minRightMargin;
    const endIndex = Math.min(lines.length, index + MARGIN_SEARCH_LINE_COUNT);
    for (let nearby = Math.max(0, index - MARGIN_SEARCH_LINE_COUNT); nearby < endIndex; nearby += 1) {
      rightMargin = Math.max(rightMargin, lines[nearby].right);
    }
    return startsParagraph(line, paragraph, rightMargin, style);
  });
}

/** Appends a wrapped line. A line-end hyphen stays if `compounds` shows that the manual spells the word so. */
export function appendWrappedText(text, nextText, compounds) {
  const lastCharacter = getLast(text);
  if (UNSPACED_SCRIPT_PATTERN.test(lastCharacter)) return text + nextText;
  if (!'-‐\u00ad'.includes(lastCharacter)) return `${text} ${nextText}`;
  const head = LINE_END_HYPHEN_PATTERN.exec(text.slice(text.lastIndexOf(' ') + 1))?.[1];
  const tail = FIRST_WORD_PATTERN.exec(nextText)?.[0];
  if (text.endsWith(' -') || CONJUNCTION_PATTERN.test(tail)) return `${text} ${nextText}`;
  if (!head || !tail || compounds.has(`${head}-${tail}`.toLowerCase())) return text + nextText;
  const isOneWord = LOWER_CASE_START_PATTERN.test(tail) || (head + tail).toUpperCase() === head + tail;
  return (isOneWord ? text.slice(0, -1) : text) + nextText;
}

export function joinParagraphText(lines, compounds) {
  return lines
    .map((line) => line.text)
    .reduce((text, nextText) => appendWrappedText(text, nextText, compounds))
    .replace(SOFT_HYPHEN_PATTERN, '');
}

/** Returns the hyphenated words that occur within a line, in lower case. */
export function collectCompounds(lines) {
  const compounds = new Set();
  for (const { text } of lines) {
    if (!text.includes('-')) continue;
    for (const word of text.toLowerCase().split(' ')) {
      const match = word.includes('-') && COMPOUND_PATTERN.exec(word);
      if (match) compounds.add(match[1]);
    }
  }
  return compounds;
}
