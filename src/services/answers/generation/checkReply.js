import { foldText, normalizeDigits } from '../../foldText.js';
import { createLiteralPattern, getLiteralKey } from '../../literals.js';
import { NOT_FOUND_REPLY } from './buildPrompt.js';
import { keepsPolarity } from './checkPolarity.js';
import { listWordPrefixes, listWords } from './words.js';

const LITERAL_PATTERN = createLiteralPattern();
const LEADING_NUMBER_PATTERN = /^[\d.]+/;
// Two or three letters with a capital after the first, as in "OE", "dE" and "tCL".
const LETTER_CODE_PATTERN = /\b[A-Za-z](?:[A-Z][A-Za-z]?|[a-z][A-Z])\b/g;
const MIN_SHARED_WORD_RATIO = 0.6;

function listLiteralKeys(text) {
  return (normalizeDigits(text).match(LITERAL_PATTERN) ?? []).map(getLiteralKey);
}

function hasOnlySourceLiterals(replyText, sourceText) {
  // "5 min" in the source also supports "5 minutes", whose literal is the bare number.
  const sourceKeys = listLiteralKeys(sourceText).flatMap((key) => [
    key,
    LEADING_NUMBER_PATTERN.exec(key)?.[0],
  ]);
  return listLiteralKeys(replyText).every((key) => sourceKeys.includes(key));
}

function hasOnlySourceLetterCodes(replyText, sourceText) {
  const sourceWords = listWords(sourceText);
  return (replyText.match(LETTER_CODE_PATTERN) ?? []).every((code) =>
    sourceWords.includes(code.toLowerCase()),
  );
}

function sharesSourceWords(replyText, sourceText) {
  const foldedSource = foldText(sourceText);
  const words = listWordPrefixes(replyText);
  const sharedWords = words.filter((word) => foldedSource.includes(word));
  return words.length > 0 && sharedWords.length / words.length >= MIN_SHARED_WORD_RATIO;
}

/**
 * Returns whether a parsed reply is supported by `chunks`: it cites only their pages, its numbers, units,
 * codes and most of its words occur in the chunks of the cited pages, and it reverses none of their statements.
 */
export function isReplySupported({ blocks, pageNumbers }, chunks, polarityRules) {
  const replyText = blocks.map((block) => block.text).join('\n');
  if (pageNumbers.length === 0 || replyText.includes(NOT_FOUND_REPLY)) return false;
  if (!pageNumbers.every((pageNumber) => chunks.some((chunk) => chunk.pageNumber === pageNumber)))
    return false;

  const sourceText = chunks
    .filter((chunk) => pageNumbers.includes(chunk.pageNumber))
    .flatMap((chunk) => [chunk.heading, chunk.text])
    .join('\n');
  const listedReplyText = blocks
    .map(({ type, text }) => (type === 'paragraph' ? text : `• ${text}`))
    .join('\n');
  return (
    hasOnlySourceLiterals(replyText, sourceText) &&
    hasOnlySourceLetterCodes(replyText, sourceText) &&
    sharesSourceWords(replyText, sourceText) &&
    keepsPolarity(listedReplyText, sourceText, polarityRules)
  );
}
