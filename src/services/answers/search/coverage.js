import { isRequired, isUnknown } from './concepts.js';
import { getBestHits, isTitledBySubject, listLines, sumWeights } from './matchTerms.js';
import { isRemedy } from './questionIntent.js';
import { STRENGTHS } from './strengths.js';

// The share of the question's weight that a chunk must cover. A troubleshooting entry needs least,
// because people describe a symptom in many words of their own. A chunk whose heading does not name the subject
// needs more: a passing mention is rarely an answer, least of all to "how".
const MIN_COVERAGES = {
  remedy: { titled: 0.35, untitled: 0.4 },
  symptom: { titled: 0.5, untitled: 0.7 },
  quantity: { titled: 0.5, untitled: 0.6 },
  procedure: { titled: 0.6, untitled: 0.8 },
  other: { titled: 0.6, untitled: 0.7 },
};

// How much of a concept a hit covers.
const HEADING_CREDITS = { equivalent: 1, related: 0.8 };
const BODY_CREDITS = { equivalent: 0.8, related: 0.3 };
const SYMPTOM_BODY_CREDITS = { equivalent: 1, related: 0.5 };
const DISTANT_SENTENCE_FACTOR = 0.6;
const SEPARATED_TERM_FACTOR = 0.4;
const WINDOW_SENTENCE_COUNT = 2;
const MAX_TERM_PART_DISTANCE = 3;

// How much of a concept's weight needs covering.
const GENERIC_DEMAND = 0.4;
const GENERIC_SYMPTOM_DEMAND = 0.8;
const INCIDENTAL_WORD_DEMAND = 0.4;
const OTHER_CLAUSE_DEMAND = 0.4;

function listCredits(concepts, lines, credits) {
  return getBestHits(concepts, lines, 'strength').map((strength) => {
    if (strength > STRENGTHS.equivalent) return 1;
    if (strength > STRENGTHS.related) return credits.equivalent;
    return strength > 0 ? credits.related : 0;
  });
}

/** Returns how fully each concept is covered, by the headings and the adjacent sentences that cover most. */
function computeCredits({ concepts, intent }, { topic, match }) {
  const bodyCredits = intent === 'symptom' ? SYMPTOM_BODY_CREDITS : BODY_CREDITS;
  // A troubleshooting heading names a symptom, so for any other intent it counts as body text.
  const isOffTopic = topic === 'troubleshooting' && intent !== 'symptom';
  const inHeading = listCredits(concepts, [match.heading], isOffTopic ? BODY_CREDITS : HEADING_CREDITS);
  const anywhere = listCredits(concepts, listLines(match), bodyCredits);
  return match.body
    .map((_, start) => [...match.context, ...match.body.slice(start, start + WINDOW_SENTENCE_COUNT)])
    .map((lines) =>
      listCredits(concepts, lines, bodyCredits).map((credit, index) =>
        Math.max(credit, inHeading[index], DISTANT_SENTENCE_FACTOR * anywhere[index]),
      ),
    )
    .reduce((best, credits) => (sumWeights(concepts, credits) > sumWeights(concepts, best) ? credits : best));
}

/** Tells whether concept `index` ends a term such as "air filter" whose words the chunk has only far apart. */
function isSeparatedTerm(concepts, index, match) {
  const [first, second] = [concepts[index - 1], concepts[index]];
  if (first?.role !== 'subject' || second.role !== 'subject' || first.word !== second.previousWord)
    return false;
  if (match.heading.hits.some(({ conceptIndex }) => conceptIndex === index - 1 || conceptIndex === index))
    return false;
  const isPair = (firstHit, secondHit) =>
    firstHit.conceptIndex === index - 1 &&
    secondHit.conceptIndex === index &&
    Math.abs(firstHit.position - secondHit.position) <= MAX_TERM_PART_DISTANCE;
  return !listLines(match).some(({ hits }) => hits.some((hit) => hits.some((other) => isPair(hit, other))));
}

/** "My scooter does not start" opens with an unknown word, and only its generic verb matches. */
function isAboutSomethingElse(concepts, credits) {
  const firstConcept = concepts.find(isRequired);
  const isSubjectCovered = concepts.some(
    (concept, index) => concept.role === 'subject' && credits[index] > 0,
  );
  return firstConcept === undefined || (isUnknown(firstConcept) && !isSubjectCovered);
}

function computeDemands({ concepts, intent }, credits) {
  const covered = concepts.filter((concept, index) => isRequired(concept) && credits[index] > 0);
  // Beside a recognized symptom, an unknown word is incidental: "it stops at teatime".
  const isSymptomRecognized = intent === 'symptom' && covered.some((concept) => concept.isInLexicon);
  return concepts.map((concept) => {
    if (!isRequired(concept)) return 0;
    if (concept.role === 'generic') return intent === 'symptom' ? GENERIC_SYMPTOM_DEMAND : GENERIC_DEMAND;
    const isIncidental = isSymptomRecognized && isUnknown(concept);
    const isClauseCovered = covered.some(({ clauseIndex }) => clauseIndex === concept.clauseIndex);
    return (isIncidental ? INCIDENTAL_WORD_DEMAND : 1) * (isClauseCovered ? 1 : OTHER_CLAUSE_DEMAND);
  });
}

/** Returns the share of the question's weight that a ranked chunk covers, from 0 to 1. */
export function computeCoverage(query, chunk) {
  const { concepts, intent } = query;
  const credits = computeCredits(query, chunk).map((credit, index) =>
    intent !== 'symptom' && isSeparatedTerm(concepts, index, chunk.match)
      ? credit * SEPARATED_TERM_FACTOR
      : credit,
  );
  if (isAboutSomethingElse(concepts, credits)) return 0;
  const demands = computeDemands(query, credits);
  const totalWeight = sumWeights(concepts, demands);
  const coveredWeight = sumWeights(
    concepts,
    demands.map((demand, index) => demand * credits[index]),
  );
  return coveredWeight / totalWeight;
}

function getThreshold(query, chunk) {
  const { titled, untitled } =
    MIN_COVERAGES[isRemedy(query, chunk) ? 'remedy' : query.intent] ?? MIN_COVERAGES.other;
  return isTitledBySubject(query.concepts, chunk.match) ? titled : untitled;
}

/** Tells whether a ranked chunk covers enough of the question to be shown as its answer. */
export function isAnswer(query, chunk) {
  return chunk.kind !== 'navigation' && computeCoverage(query, chunk) >= getThreshold(query, chunk);
}
