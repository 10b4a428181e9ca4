import { getBestHits, sumWeights } from './matchTerms.js';
import { P } from './P.js';

/** Returns how fully each concept is covered by the headings and by the two adjacent sentences that match best. */
function computeCredits(concepts, { match, lines }) {
  const windows = match.body.map((_, index) =>
    getBestHits(concepts, [...match.context, ...match.body.slice(index, index + 2)], 'strength'),
  );
  const inHeading = getBestHits(concepts, [match.heading], 'strength');
  const anywhere = getBestHits(concepts, lines, 'strength');
  const toCredit = (strength, relatedCredit) =>
    strength > P.RELATED_STRENGTH ? 1 : strength && relatedCredit;
  const options = windows.map((inWindow) =>
    concepts.map((_, index) =>
      Math.max(
        toCredit(inHeading[index], P.REL_HEAD),
        toCredit(inWindow[index], P.REL_BODY),
        P.FAR * toCredit(anywhere[index], P.REL_BODY),
      ),
    ),
  );
  return options.reduce((best, credits) =>
    sumWeights(concepts, credits) > sumWeights(concepts, best) ? credits : best,
  );
}

/** Returns the share of the required concepts' weight that the chunk holds. */
export function computeCoverage({ concepts, intent }, chunk) {
  const credits = computeCredits(concepts, chunk);
  const coveredClauses = new Set(
    concepts
      .filter((concept, index) => !concept.isOptional && credits[index] > 0)
      .map((concept) => concept.clauseIndex),
  );
  const demands = concepts.map((concept) => {
    if (concept.isOptional) return 0;
    const isUnknown = concept.alternatives.length === 0 && !concept.hasSynonyms;
    return (
      (isUnknown ? (intent === 'symptom' ? P.UNKNOWN_SYMPTOM : P.UNKNOWN) : 1) *
      (coveredClauses.has(concept.clauseIndex) ? 1 : P.ASIDE)
    );
  });
  const total = sumWeights(concepts, demands);
  return (
    total &&
    sumWeights(
      concepts,
      demands.map((demand, index) => demand * credits[index]),
    ) / total
  );
}

export function isAnswer(query, chunk) {
  if (chunk.kind === 'navigation') return false;
  const threshold =
    query.intent !== 'symptom'
      ? P.MIN_COVERAGE
      : chunk.topic === 'troubleshooting'
        ? P.MIN_SYMPTOM_COVERAGE
        : P.MIN_STATEMENT_COVERAGE;
  return computeCoverage(query, chunk) >= threshold;
}
