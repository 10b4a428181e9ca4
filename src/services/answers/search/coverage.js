import { getBestHits } from './matchTerms.js';
import { P } from './P.js';

/** Returns the share of the required concepts' weight that the chunk holds. */
export function computeCoverage({ concepts }, chunk) {
  const strengths = getBestHits(concepts, chunk.lines, 'strength');
  let [covered, total] = [0, 0];
  concepts.forEach((concept, index) => {
    if (concept.isOptional) return;
    const weight = concept.weight * (concept.alternatives.length === 0 ? P.UNKNOWN : 1);
    total += weight;
    covered += weight * Math.min(1, strengths[index] / P.EQUIVALENT_STRENGTH);
  });
  return total && covered / total;
}

export function isAnswer(query, chunk) {
  if (chunk.kind === 'navigation') return false;
  const isSymptom = chunk.isTroubleshooting && (query.intent === 'problem' || query.intent === 'statement');
  return computeCoverage(query, chunk) >= (isSymptom ? P.MIN_SYMPTOM_COVERAGE : P.MIN_COVERAGE);
}
