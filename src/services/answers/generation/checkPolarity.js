import { foldText } from '../../foldText.js';
import { splitSentences } from '../../indexing/splitSentences.js';
import { listWordPrefixes } from './words.js';

const STATEMENT_SEPARATOR_PATTERN = /;|\s(?:but|sondern|aber|mais)\s/;
const CLAUSE_SEPARATOR_PATTERN = /[,:]\s/;
const LIST_ITEM_PATTERN = /^(?:[-–•*]|\d+[.)])\s*/;

/** A negation extends over the following clauses ("do not use A, B or C"), unless it is in a condition. */
function parseStatement(statement, rules, isInNegatedList) {
  let isInNegationScope = isInNegatedList;
  return statement.split(CLAUSE_SEPARATOR_PATTERN).map((text) => {
    const parts = text.split(rules.negationPattern);
    const negationCount = Number(isInNegationScope) + parts.length - 1;
    if (parts.length > 1 && !rules.conditionPattern.test(parts[0])) isInNegationScope = true;
    const words = [...new Set(listWordPrefixes(parts.join(' ')))];
    return { text, isNegated: negationCount > 0, negationCount, words };
  });
}

/** Returns the clauses of `text` as { text, isNegated, negationCount, words }. A list under "Never use:" is negated. */
function parseClauses(text, rules) {
  let hasNegatedLeadIn = false;
  return text.split('\n').flatMap((line) => {
    const isInNegatedList = hasNegatedLeadIn && LIST_ITEM_PATTERN.test(line);
    const sentences = splitSentences(line.replace(LIST_ITEM_PATTERN, '')).map((sentence) =>
      foldText(sentence).trim(),
    );
    const lastSentence = sentences[sentences.length - 1];
    const isNegatedLeadIn = lastSentence.endsWith(':') && rules.prohibitionPattern.test(lastSentence);
    hasNegatedLeadIn = isInNegatedList || isNegatedLeadIn;
    return sentences
      .flatMap((sentence) => sentence.split(STATEMENT_SEPARATOR_PATTERN))
      .flatMap((statement) => parseStatement(statement, rules, isInNegatedList));
  });
}

/** Returns the Dice coefficient of two clauses' words. */
function computeSimilarity(first, second) {
  const sharedWordCount = first.words.filter((word) => second.words.includes(word)).length;
  return sharedWordCount === 0 ? 0 : (2 * sharedWordCount) / (first.words.length + second.words.length);
}

function findClosestClauses(clause, sourceClauses) {
  const similarities = sourceClauses.map((source) => computeSimilarity(clause, source));
  const maxSimilarity = Math.max(...similarities);
  return sourceClauses.filter((_, index) => maxSimilarity > 0 && similarities[index] === maxSimilarity);
}

/** Detects "clean it with a cloth and bleach" where the source names bleach only to forbid it. */
function hasWordOfOppositePolarity(clause, sourceClauses) {
  return clause.words.some((word) => {
    const sources = sourceClauses.filter((source) => source.words.includes(word));
    return sources.length > 0 && sources.every((source) => source.isNegated !== clause.isNegated);
  });
}

function isReversalOf(clause, source, rules) {
  const isSwapped = (usedPattern, oppositePattern) =>
    usedPattern.test(clause.text) && !usedPattern.test(source.text) && oppositePattern.test(source.text);
  return (
    clause.negationCount !== source.negationCount ||
    rules.oppositePairs.some(([first, second]) => isSwapped(first, second) || isSwapped(second, first))
  );
}

/**
 * Returns whether no clause of replyText drops or adds a negation, or swaps a word for its opposite, compared
 * with the closest clauses of sourceText. A doubtful clause fails, since the manual's words are the fallback.
 */
export function keepsPolarity(replyText, sourceText, rules) {
  const sourceClauses = parseClauses(sourceText, rules);
  return parseClauses(replyText, rules).every((clause) => {
    const isSame = (source) => source.text === clause.text && source.negationCount === clause.negationCount;
    if (sourceClauses.some(isSame)) return true;
    const closestClauses = findClosestClauses(clause, sourceClauses);
    if (closestClauses.length === 0) return !clause.isNegated;
    return (
      !hasWordOfOppositePolarity(clause, sourceClauses) &&
      !closestClauses.some((source) => isReversalOf(clause, source, rules))
    );
  });
}
