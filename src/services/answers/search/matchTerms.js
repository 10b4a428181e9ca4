import { MAX_PHRASE_GAP } from '../../../database/chunks.js';

function isPhraseAt(terms, position, otherTerms) {
  const nearbyTerms = terms.slice(Math.max(0, position - MAX_PHRASE_GAP - 1), position + MAX_PHRASE_GAP + 2);
  return otherTerms.every((term) => nearbyTerms.includes(term));
}

/**
 * Returns a function that finds the concepts in one line of index terms. Its result is
 * { termCount, hits: [{ conceptIndex, position, strength, value }] }.
 */
export function createLineMatcher(concepts) {
  const patternsByFirstTerm = new Map();
  concepts.forEach((concept, conceptIndex) => {
    for (const { phrase, strength, value } of concept.alternatives) {
      const [firstTerm, ...otherTerms] = phrase.split(' ');
      const patterns = patternsByFirstTerm.get(firstTerm) ?? [];
      patternsByFirstTerm.set(firstTerm, [...patterns, { conceptIndex, otherTerms, strength, value }]);
    }
  });

  return function matchLine(line) {
    const terms = line === '' ? [] : line.split(' ');
    const hits = [];
    terms.forEach((term, position) => {
      for (const { otherTerms, ...hit } of patternsByFirstTerm.get(term) ?? []) {
        if (isPhraseAt(terms, position, otherTerms))
          hits.push({ ...hit, position, length: otherTerms.length + 1 });
      }
    });
    return { termCount: terms.length, hits };
  };
}

/** Returns, for each concept, the greatest `key` ('strength' or 'value') among its hits in `lines`. */
export function getBestHits(concepts, lines, key) {
  const best = concepts.map(() => 0);
  for (const { hits } of lines) {
    for (const hit of hits) best[hit.conceptIndex] = Math.max(best[hit.conceptIndex], hit[key]);
  }
  return best;
}

/** Returns the sum of each concept's weight times its entry in `values`. */
export function sumWeights(concepts, values) {
  return concepts.reduce((sum, concept, index) => sum + concept.weight * values[index], 0);
}
