import { getBestHits, listLines, sumMatchedWeights, sumWeights } from './matchTerms.js';

// BM25F. A hit in the heading counts as several in the body.
const HEADING_FREQUENCY = 2;
const CONTEXT_FREQUENCY = 0.7;
const SATURATION = 0.8;
const LENGTH_NORMALIZATION = 0.5;
const TYPICAL_TERM_COUNT = 40;

// The other signals, relative to BM25F.
const BEST_SENTENCE_WEIGHT = 0.4;
const HEADING_FIT_WEIGHT = 0.15;
const ADJACENT_PAIR_WEIGHT = 0.5;
const SECTION_WEIGHT = 0.6;

// A heading's section number says nothing about its subject.
const NUMBER_TERM_PATTERN = /^\d/;

function scoreFields(concepts, match) {
  const termCount = match.body.reduce((sum, line) => sum + line.termCount, 0);
  const fields = [
    [[match.heading], HEADING_FREQUENCY],
    [match.context, CONTEXT_FREQUENCY],
    [match.body, 1 / (1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * termCount) / TYPICAL_TERM_COUNT)],
  ];
  const frequencies = concepts.map(() => 0);
  for (const [lines, hitFrequency] of fields) {
    for (const hit of lines.flatMap((line) => line.hits))
      frequencies[hit.conceptIndex] += hitFrequency * hit.value;
  }
  // A concept saturates at the value of its best hit, so that many weak synonyms never equal the word itself.
  const factors = getBestHits(concepts, listLines(match), 'value').map(
    (value, index) => value && (value * frequencies[index]) / (frequencies[index] + SATURATION * value),
  );
  return sumWeights(concepts, factors);
}

/** The concept weight in the best single sentence, read together with the heading. */
function scoreBestSentence(concepts, { heading, body }) {
  return Math.max(...body.map((line) => sumMatchedWeights(concepts, [heading, line])));
}

/** The concept weight in the heading, times the share of the heading's words that the question accounts for. */
function scoreHeadingFit(concepts, { heading }) {
  if (heading.hits.length === 0) return 0;
  const positions = new Set(heading.hits.flatMap((hit) => [hit.position, hit.position + hit.length - 1]));
  const wordCount = heading.text.split(' ').filter((term) => !NUMBER_TERM_PATTERN.test(term)).length;
  return Math.min(1, positions.size / wordCount) * sumMatchedWeights(concepts, [heading]);
}

/** The weight of the question's adjacent concepts that are also adjacent in the chunk. */
function scoreAdjacentPairs(concepts, { heading, body }) {
  const getWeight = (hit) => concepts[hit.conceptIndex].weight * hit.value;
  const pairWeights = concepts.map(() => 0);
  for (const { hits } of [heading, ...body]) {
    for (const first of hits) {
      const second = hits.find(
        (hit) => hit.conceptIndex === first.conceptIndex + 1 && hit.position === first.position + 1,
      );
      const weight = second ? Math.min(getWeight(first), getWeight(second)) : 0;
      pairWeights[first.conceptIndex] = Math.max(pairWeights[first.conceptIndex], weight);
    }
  }
  return pairWeights.reduce((sum, weight) => sum + weight, 0);
}

/** Returns how well a chunk's words match. sectionLines holds the matched lines of its whole section. */
export function computeRelevance(concepts, match, sectionLines) {
  return (
    scoreFields(concepts, match) +
    BEST_SENTENCE_WEIGHT * scoreBestSentence(concepts, match) +
    HEADING_FIT_WEIGHT * scoreHeadingFit(concepts, match) +
    ADJACENT_PAIR_WEIGHT * scoreAdjacentPairs(concepts, match) +
    SECTION_WEIGHT * sumMatchedWeights(concepts, sectionLines)
  );
}
