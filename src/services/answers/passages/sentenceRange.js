import { isStep } from '../../indexing/createChunks.js';
import { containsFigure } from '../search/figures.js';
import { getBestHits, sumWeights } from '../search/matchTerms.js';

// To be quoted instead of the section's start, a sentence must add this share of the heading's matched weight.
const MIN_ADDED_WEIGHT_RATIO = 0.25;
const REPEATED_CONCEPT_FACTOR = 0.3;
// A procedure starts at the section's first good match, which is seldom its best.
const PROCEDURE_START_SCORE_RATIO = 0.4;
const FIGURE_FACTOR = 1.5;
const LEADING_CONTEXT_RATIO = 0.2;
const MAX_INTRODUCTION_RATIO = 0.5;
const NON_DIGIT_PATTERN = /\D/g;

// A range is [start, end): indexes into the section's sentences.

export function measureLength(sentences, start, end) {
  return sentences.slice(start, end).reduce((sum, sentence) => sum + sentence.text.length, 0);
}

/** Returns the index of the sentence that adds most to what the heading says, or 0 if none adds much. */
function findAnchor(query, chunk, sentences) {
  const { concepts } = query;
  const isProcedure = query.intent === 'procedure';
  const headingValues = getBestHits(concepts, [chunk.match.heading], 'value');
  const minScore = MIN_ADDED_WEIGHT_RATIO * sumWeights(concepts, headingValues);
  const scores = sentences.map(({ chunkId, line }) => {
    const values = getBestHits(concepts, [line], 'value');
    const addedValues = values.map((value, index) => (headingValues[index] > 0 ? 0 : value));
    const addedWeight = sumWeights(concepts, addedValues);
    const score =
      (isProcedure || chunkId === chunk.id) && addedWeight > minScore
        ? addedWeight + REPEATED_CONCEPT_FACTOR * sumWeights(concepts, values)
        : 0;
    // Where the heading says everything, the section's first figure is the answer.
    return containsFigure(line.text, query) ? FIGURE_FACTOR * (score + minScore) : score;
  });
  const requiredScore = Math.max(...scores) * (isProcedure ? PROCEDURE_START_SCORE_RATIO : 1);
  return scores.findIndex((score) => score >= requiredScore);
}

/** Returns the ranges of the numbered lists. A note between two steps belongs to the list. */
function findStepLists(sentences) {
  const lists = [];
  let lastNumber = Infinity;
  sentences.forEach(({ block }, index) => {
    if (!isStep(block)) return;
    const number = Number(block.marker.replace(NON_DIGIT_PATTERN, ''));
    if (block !== sentences[index - 1]?.block && number <= lastNumber) lists.push([index, index]);
    lists.at(-1)[1] = index + 1;
    lastNumber = number;
  });
  return lists;
}

function introducesMore({ block, text }) {
  return block.isSubheading || text.trimEnd().endsWith(':');
}

/** Extends a range by whole sentences up to maxLength: a little backward for context, and then forward. */
function growRange(sentences, [start, end], maxLength) {
  const fits = (from, to) =>
    from >= 0 && to <= sentences.length && measureLength(sentences, from, to) <= maxLength;
  let [from, to] = [start, end];
  while (fits(from - 1, to) && measureLength(sentences, from - 1, start) <= LEADING_CONTEXT_RATIO * maxLength)
    from -= 1;
  while (fits(from, to + 1)) to += 1;
  while (fits(from - 1, to) && (fits(0, to) || sentences[from - 1].block === sentences[from].block))
    from -= 1;
  while (to > end && introducesMore(sentences[to - 1])) to -= 1;
  return [from, to];
}

/** Returns the range of a numbered list with the sentence that introduces it, or as much of it as fits. */
function selectSteps(sentences, anchor, [start, end], { maxLength, maxStepsLength }) {
  const hasShortIntroduction =
    anchor < start && measureLength(sentences, anchor, start) <= MAX_INTRODUCTION_RATIO * maxLength;
  const from = hasShortIntroduction ? anchor : start;
  if (measureLength(sentences, from, end) <= maxStepsLength)
    return growRange(sentences, [from, end], maxLength);
  const first = measureLength(sentences, from, anchor) <= maxLength ? from : anchor;
  return growRange(sentences, [first, first + 1], maxStepsLength);
}

/** Text that ends in a subheading may itself be the answer, so it is an introduction only if it is quoted too. */
function isIntroduction(sentences, startsSection, { maxLength }) {
  const length = measureLength(sentences, 0, sentences.length);
  if (sentences.some(({ block }) => block.isSubheading)) return length <= MAX_INTRODUCTION_RATIO * maxLength;
  return startsSection || length <= maxLength;
}

/** Returns the range to quote: the numbered list at or just after the best sentence, or the sentences around it. */
export function selectSentenceRange(query, chunk, sentences, limits) {
  const anchor = findAnchor(query, chunk, sentences);
  const isProcedure = query.intent === 'procedure';
  const leadsToList = (start) =>
    isProcedure && isIntroduction(sentences.slice(anchor, start), anchor === 0, limits);
  const stepList = findStepLists(sentences).find(
    ([start, end]) => anchor < end && (anchor >= start || leadsToList(start)),
  );
  if (stepList) return selectSteps(sentences, anchor, stepList, limits);
  return growRange(
    sentences,
    [anchor, anchor + 1],
    isProcedure ? limits.maxProcedureLength : limits.maxLength,
  );
}
