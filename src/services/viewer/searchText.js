import { foldText } from '../foldText.js';

// Hyphens are ignored, so "DW640" finds "DW-640" and a word that is split across lines is still found.
const HYPHEN_PATTERN = /[-\u00ad\u2010\u2011]/g;
const APOSTROPHE_PATTERN = /[\u2018\u2019\u02bc]/g;
const WHITESPACE_PATTERN = /\s+/g;
// A line runs on without a space after a hyphenated word, and in Chinese and Japanese.
const RUN_ON_LINE_PATTERN = /(\S[-\u00ad\u2010\u2011]|[\u3000-\u9fff])$/;

export function collapseWhitespace(text) {
  return text.replace(WHITESPACE_PATTERN, ' ').trim();
}

export function foldSearchText(text) {
  return foldText(text).replace(HYPHEN_PATTERN, '').replace(APOSTROPHE_PATTERN, "'");
}

export function foldQuery(query) {
  return foldSearchText(collapseWhitespace(query)).trim();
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

/** Returns the start offsets of the non-overlapping matches. Both arguments must be folded. */
export function findMatchOffsets(text, foldedQuery) {
  const offsets = [];
  if (foldedQuery === '') return offsets;
  let offset = text.indexOf(foldedQuery);
  while (offset !== -1) {
    offsets.push(offset);
    offset = text.indexOf(foldedQuery, offset + foldedQuery.length);
  }
  return offsets;
}
