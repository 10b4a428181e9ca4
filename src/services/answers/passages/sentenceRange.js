import { isStep } from '../../indexing/createChunks.js';
import { containsFigure } from '../search/figures.js';
import { getBestHits, sumWeights } from '../search/matchTerms.js';

// To be quoted instead of the section's start, a sentence must add this share of the heading's matched weight.
const MIN_ADDED_WEIGHT_RATIO = 0.25;
const REPEATED_CONCEPT_FACTOR = 0.3;
const FIGURE_FACTOR = 1.5;
const LEADING_CONTEXT_RATIO = 0.2;

// A range is [start, end): indexes into the section's sentences.

function measureLength(sentences, start, end) {
  return sentences.slice(start, end).reduce((sum, sentence) => sum + sentence.text.length, 0);
}

/** Returns the index of the chunk's sentence that adds most to what the heading says, or 0 if none adds much. */
function findAnchor(query, chunk, sentences) {
  const { concepts } = query;
  const headingValues = getBestHits(concepts, [chunk.match.heading], 'value');
  const minScore = MIN_ADDED_WEIGHT_RATIO * sumWeights(concepts, headingValues);
  const scores = sentences.map(({ chunkId, line }) => {
    if (chunkId !== chunk.id) return 0;
    const values = getBestHits(concepts, [line], 'value');
    const addedValues = values.map((value, index) => (headingValues[index] > 0 ? 0 : value));
    const addedWeight = sumWeights(concepts, addedValues);
    const score = addedWeight + REPEATED_CONCEPT_FACTOR * sumWeights(concepts, values);
    if (containsFigure(line.text, query)) return FIGURE_FACTOR * (score + minScore);
    return addedWeight > minScore ? score : 0;
  });
  return scores.indexOf(Math.max(...scores));
}

/** Returns the ranges of the numbered lists. A note between two steps belongs to the list. */
function findStepLists(sentences) {
  const lists = [];
  let lastNumber = Infinity;
  sentences.forEach(({ block }, index) => {
    if (!isStep(block)) return;
    const number = Number(block.marker.replace(/\D/g, ''));
    if (block !== sentences[index - 1]?.block && number <= lastNumber) lists.push([index, index]);
    lists.at(-1)[1] = index + 1;
    lastNumber = number;
  });
  return lists;
}

/** Extends a range by whole sentences up to maxLength: a little backward for context, and then forward. */
function growRange(sentences, [start, end], maxLength) {
  const fits = (from, to) =>
    from >= 0 && to <= sentences.length && measureLength(sentences, from, to) <= maxLength;
  let [from, to] = [start, end];
  while (fits(from - 1, to) && measureLength(sentences, from - 1, start) <= LEADING_CONTEXT_RATIO * maxLength)
    from -= 1;
  while (fits(from, to + 1)) to += 1;
  while (fits(from - 1, to)) from -= 1;
  while (to > end && sentences[to - 1].block.isSubheading) to -= 1;
  return [from, to];
}

/** Returns the range of a numbered list with the sentence that introduces it, or as much of it as fits. */
function selectSteps(sentences, anchor, [start, end], { maxLength, maxStepsLength }) {
  const introductionStart = measureLength(sentences, anchor, start) <= maxLength / 2 ? anchor : start;
  const from = Math.min(introductionStart, start);
  if (measureLength(sentences, from, end) <= maxStepsLength)
    return growRange(sentences, [from, end], maxLength);
  const first = measureLength(sentences, from, anchor) <= maxLength ? from : anchor;
  return growRange(sentences, [first, first + 1], maxStepsLength);
}

/** Returns the range to quote: the numbered list at or just after the best sentence, or the sentences around it. */
export function selectSentenceRange(query, chunk, sentences, limits) {
  const anchor = findAnchor(query, chunk, sentences);
  const isProcedure = query.intent === 'procedure';
  const leadsToList = (start) =>
    isProcedure && (anchor === 0 || measureLength(sentences, anchor, start) <= limits.maxLength);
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
