import { foldText } from '../foldText.js';

const HYPHEN_PATTERN = /[\u00ad\u2010\u2011]/g;
const APOSTROPHE_PATTERN = /[\u2018\u2019\u02bc]/g;
const WHITESPACE_PATTERN = /\s+/g;
const WORD_SEPARATOR_PATTERN = /[ -]/;
const REGEX_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/;
// A line runs on without a space after a hyphenated word, and in Chinese and Japanese.
const RUN_ON_LINE_PATTERN = /(\S[-\u00ad\u2010\u2011]|[\u3000-\u9fff])$/;

export function collapseWhitespace(text) {
  return text.replace(WHITESPACE_PATTERN, ' ').trim();
}

export function foldSearchText(text) {
  return foldText(text).replace(HYPHEN_PATTERN, '-').replace(APOSTROPHE_PATTERN, "'");
}

function createWordSource(word) {
  return [...word].map((character) => character.replace(REGEX_SYNTAX_PATTERN, '\\$&')).join('-?');
}

/**
 * Returns a pattern for folded text, or null if `query` holds no word. A word may be hyphenated anywhere, and
 * words may be joined by a space, a hyphen or nothing: "rinse aid" finds "rinse-aid", and "DW640" finds "DW-640".
 */
export function createQueryPattern(query) {
  const words = foldSearchText(collapseWhitespace(query)).split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  return words.length > 0 ? new RegExp(words.map(createWordSource).join('[ -]{0,3}'), 'g') : null;
}

/** Joins a page's lines into one folded text. `lineOffsets` holds each line's start offset in that text. */
export function createSearchText(lines) {
  let text = '';
  const lineOffsets = [];
  for (const line of lines) {
    const lineText = collapseWhitespace(line.text);
    lineOffsets.push(text.length);
    text += foldSearchText(lineText) + (RUN_ON_LINE_PATTERN.test(lineText) ? '' : ' ');
  }
  return { text, lineOffsets };
}
