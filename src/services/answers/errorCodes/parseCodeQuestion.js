import { foldText, normalizeDigits } from '../../foldText.js';
import {
  classifyCode,
  hasErrorPrefix,
  isLikelyNonCode,
  joinCodeParts,
  normalizeCode,
} from '../../indexing/errorCodes/codeSyntax.js';
import { OTHER_CODE_PATTERN, PART_PATTERN, QUESTION_WORDS, UNIT_PATTERN } from './questionWords.js';

const MAX_CODE_TOKEN_COUNT = 4;
const MAX_BARE_TOKEN_COUNT = 2;
const MAX_LETTER_CODE_LENGTH = 8;
const MAX_UNKNOWN_LETTER_CODE_LENGTH = 3;
const TYPICAL_LETTER_CODE_LENGTH = 2;
const MAX_SPACED_PREFIX_LENGTH = 2;
const MIN_LANGUAGE_CUE_LENGTH = 3;
const WHITESPACE_PATTERN = /\s+/g;
const TOKEN_PATTERN = /[A-Za-z0-9À-ÿ]+|[°%]|[\u0370-\u1fff]+|[\u3040-\ud7af]+/g;
const GLUED_CUE_PATTERN = /\b(error|code|fault|fehler|erreur)(?=[a-z]?\d)/gi;
const CODE_SEPARATOR_PATTERN = /^(?: ?[-–:._] ?| |\/)$/;
const TIGHT_SEPARATOR_PATTERN = /^[-–:._]$/;
const APOSTROPHE_PATTERN = /^[’']$/;
const LETTERS_PATTERN = /^[A-Za-z]+$/;
const NUMBER_PATTERN = /^\d+$/;
const DIGIT_PATTERN = /\d/;
const CODE_SUFFIX_PATTERN = /^[A-Za-z]\d{0,2}$/;
const SECOND_CODE_PATTERN = /^[A-Za-z]\d{1,2}$/;
const SECOND_PART_PATTERN = /^\d[\dA-Fa-f]$/;
// A capital where no word has one. "A" and "I" are words.
const CODE_CASE_PATTERN = /.[A-Z]|^[B-HJ-Z]$/;
const ERROR_PREFIX_PATTERN = /^(?:e|f|err?)$/i;

function tokenize(question) {
  const text = joinCodeParts(normalizeDigits(question.normalize('NFKC'))).replace(GLUED_CUE_PATTERN, '$1 ');
  let previousEnd = 0;
  return [...text.matchAll(TOKEN_PATTERN)].map(({ 0: token, index }) => {
    const separator = text.slice(previousEnd, index).replace(WHITESPACE_PATTERN, ' ');
    previousEnd = index + token.length;
    const word = foldText(token);
    return { text: token, word, separator, ...QUESTION_WORDS.get(word) };
  });
}

function isCue(token) {
  return token?.role === 'fault' || token?.role === 'display';
}

/** Tells whether tokens that only a space separates can be one code: "E 5", "4 C", "F8 E1", "Er IF". */
function canJoinAcrossSpace(previous, token, isAfterCue) {
  if (ERROR_PREFIX_PATTERN.test(previous.text))
    return NUMBER_PATTERN.test(token.text) || (previous.text.length > 1 && !token.role);
  if (LETTERS_PATTERN.test(previous.text)) {
    const isPrefix =
      previous.text.length <= MAX_SPACED_PREFIX_LENGTH &&
      (!previous.role || previous.word === 'i' || (isAfterCue && previous.text.length === 1));
    return isPrefix && NUMBER_PATTERN.test(token.text);
  }
  if (NUMBER_PATTERN.test(previous.text))
    return CODE_SUFFIX_PATTERN.test(token.text) && (!token.role || token.word === 'c');
  return SECOND_CODE_PATTERN.test(token.text)
    ? token.word[0] !== previous.word[0]
    : SECOND_PART_PATTERN.test(token.text);
}

/** Returns the index after the longest code that can start at `start`. */
function findCodeEnd(tokens, start) {
  let end = start + 1;
  while (end < tokens.length && end - start < MAX_CODE_TOKEN_COUNT) {
    const [previous, token] = [tokens[end - 1], tokens[end]];
    if (isCue(previous) || isCue(token) || !CODE_SEPARATOR_PATTERN.test(token.separator)) break;
    if (!DIGIT_PATTERN.test(token.text) && token.text.length > MAX_UNKNOWN_LETTER_CODE_LENGTH) break;
    const isTight =
      TIGHT_SEPARATOR_PATTERN.test(token.separator) &&
      (DIGIT_PATTERN.test(previous.text) || previous.text.length <= MAX_UNKNOWN_LETTER_CODE_LENGTH);
    if (!isTight && !canJoinAcrossSpace(previous, token, isCue(tokens[start - 1]))) break;
    end += 1;
  }
  return end;
}

function classifyTokens(codeTokens) {
  const text = codeTokens.map((token) => token.text).join('-');
  if (!DIGIT_PATTERN.test(text)) {
    return codeTokens.every((token) => LETTERS_PATTERN.test(token.text)) &&
      text.length <= MAX_LETTER_CODE_LENGTH
      ? 'letters'
      : null;
  }
  const kind = classifyCode(text.toUpperCase()) ?? classifyCode(normalizeCode(text));
  return kind === 'mixed' || kind === 'number' ? kind : null;
}

/** Returns the role of the nearest cue on either side, looking past filler words only. */
function findAdjacentCue(tokens, start, end) {
  const before = tokens
    .slice(0, start)
    .reverse()
    .find((token) => token.role !== 'filler');
  const after = tokens.slice(end).find((token) => token.role !== 'filler');
  const roles = [before?.role, after?.role];
  return ['fault', 'display'].find((role) => roles.includes(role)) ?? null;
}

function describeContext(tokens, start, end) {
  const otherTokens = [...tokens.slice(0, start), ...tokens.slice(end)];
  const [before, after] = [tokens[start - 1], tokens[end]];
  return {
    isAlone: otherTokens.every((token) => token.role),
    isBare: otherTokens.length === 0,
    adjacentCue: findAdjacentCue(tokens, start, end),
    followsCue: isCue(before),
    touchesFaultCue: before?.role === 'fault' || after?.role === 'fault',
    hasFaultCue: otherTokens.some((token) => token.role === 'fault'),
    hasCue: otherTokens.some(isCue),
    isLast: end === tokens.length,
    namesPart: otherTokens.some((token) => PART_PATTERN.test(token.word)),
    hasUnit: UNIT_PATTERN.test(after?.word ?? ''),
    isElided:
      APOSTROPHE_PATTERN.test(tokens[start].separator) || APOSTROPHE_PATTERN.test(after?.separator ?? ''),
  };
}

// `certainty` says how to treat a candidate that no manual defines:
// 'certain' is not found, 'likely' is not found unless the manual prints it, 'possible' is an ordinary word.

function rateMixedCode(code, context) {
  const isAsked = context.isAlone || context.adjacentCue !== null;
  if (isLikelyNonCode(code)) {
    if (context.touchesFaultCue) return 'certain';
    return isAsked ? 'possible' : null;
  }
  if (context.adjacentCue === 'fault' || (context.hasFaultCue && hasErrorPrefix(code))) return 'certain';
  if (isAsked || (hasErrorPrefix(code) && !context.namesPart)) return 'likely';
  // "Set it to 4C" names a temperature, so a code that starts with a digit needs a cue.
  return context.hasCue || !DIGIT_PATTERN.test(code[0]) ? 'possible' : null;
}

function rateNumber(context) {
  if (context.hasUnit) return null;
  if (context.touchesFaultCue || context.isBare || (context.isAlone && context.hasFaultCue)) return 'certain';
  return context.isAlone || context.followsCue ? 'possible' : null;
}

function rateLetters(codeTokens, context, isMixedCaseQuestion) {
  const [{ text, word, role }] = codeTokens;
  if (context.isElided || isCue(codeTokens[0]) || OTHER_CODE_PATTERN.test(word)) return null;
  const isTypedAsCode = isMixedCaseQuestion && CODE_CASE_PATTERN.test(text);
  const isShort = codeTokens.length > 1 || text.length <= MAX_UNKNOWN_LETTER_CODE_LENGTH;
  if (role === 'filler' && codeTokens.length === 1 && !isTypedAsCode) {
    // "de" and "le" are both words and codes.
    const standsAsCode =
      context.isBare ||
      (context.isAlone && text.length === TYPICAL_LETTER_CODE_LENGTH) ||
      (context.followsCue && context.isLast);
    return standsAsCode ? 'possible' : null;
  }
  if (
    isShort &&
    context.touchesFaultCue &&
    (isTypedAsCode || (context.isAlone && text.length <= TYPICAL_LETTER_CODE_LENGTH))
  )
    return 'certain';
  if (isShort && isTypedAsCode && context.isAlone) return 'likely';
  const isAsked = context.isAlone || context.touchesFaultCue || (isShort && context.followsCue);
  return isAsked ||
    (isTypedAsCode && (context.hasCue || (context.isLast && text.length === TYPICAL_LETTER_CODE_LENGTH)))
    ? 'possible'
    : null;
}

function createCandidate(tokens, start, end, isMixedCaseQuestion) {
  const codeTokens = tokens.slice(start, end);
  const kind = classifyTokens(codeTokens);
  if (!kind) return null;
  const code = codeTokens.map((token) => token.text).join('-');
  const context = describeContext(tokens, start, end);
  const certainty = {
    mixed: () => (context.hasUnit && end - start > 1 ? null : rateMixedCode(code, context)),
    number: () => rateNumber(context),
    letters: () => rateLetters(codeTokens, context, isMixedCaseQuestion),
  }[kind]();
  const isCommonWord =
    end - start === 1 && codeTokens[0].role === 'filler' && !context.isBare && certainty === 'possible';
  return certainty && { code, kind, certainty, isCommonWord, isAsked: context.hasCue || context.isAlone };
}

function detectCueLanguage(tokens) {
  const languages = tokens
    .filter((token) => token.word.length >= MIN_LANGUAGE_CUE_LENGTH && token.word !== 'code')
    .map((token) => token.language)
    .filter(Boolean);
  const countCues = (language) => languages.filter((other) => other === language).length;
  return [...languages].sort((first, second) => countCues(second) - countCues(first))[0] ?? null;
}

/** Returns the ways to read the tokens from `start` as a code, the longest first, and the index after them. */
function readCandidatesAt(tokens, start, isMixedCaseQuestion) {
  const longestEnd = findCodeEnd(tokens, start);
  const isTightlyJoined = (index) => TIGHT_SEPARATOR_PATTERN.test(tokens[index].separator);
  const candidates = [];
  let nextStart = isTightlyJoined(longestEnd - 1) ? longestEnd : start + 1;
  for (let end = longestEnd; end > start; end -= 1) {
    // "E5 02" may be E5, but "E5-02" is not.
    if (end < longestEnd && isTightlyJoined(end)) continue;
    const candidate = createCandidate(tokens, start, end, isMixedCaseQuestion);
    if (!candidate || (candidates.length > 0 && candidate.kind !== 'mixed')) continue;
    candidates.push(candidate);
    nextStart = Math.max(nextStart, end);
  }
  return { candidates, nextStart };
}

/**
 * Returns { candidates, language }. A candidate is a part of the question that may be a code:
 * { code, kind, certainty, isCommonWord, isAsked }. `language` is that of the words around it, or null.
 */
export function parseCodeQuestion(question) {
  const tokens = tokenize(question);
  const isMixedCaseQuestion = question !== question.toUpperCase() || tokens.length <= MAX_BARE_TOKEN_COUNT;
  const candidates = [];
  let start = 0;
  while (start < tokens.length) {
    const reading = readCandidatesAt(tokens, start, isMixedCaseQuestion);
    candidates.push(...reading.candidates);
    start = reading.nextStart;
  }
  return { candidates, language: detectCueLanguage(tokens) };
}
