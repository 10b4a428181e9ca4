import { namesSymptom } from './concepts.js';

// Added to the chunk count, so that rarity still separates words in a manual of one page.
const PRIOR_CHUNK_COUNT = 20;
const MIN_RARITY = 0.2;
const ROLE_WEIGHTS = { subject: 1, generic: 0.9, filler: 0.3, name: 0.2 };
// A word outside the synonym maps is more often incidental, most of all in the description of a symptom.
const NON_LEXICON_WEIGHT = 0.9;
const NON_LEXICON_SYMPTOM_WEIGHT = 0.7;
// The word that names the symptom outweighs the others, however often the manual uses it.
const SYMPTOM_WEIGHT = 1.2;

/** Returns inverse document frequency, scaled from MIN_RARITY to 1. */
function computeRarity(matchCount, chunkCount) {
  const smoothedCount = chunkCount + PRIOR_CHUNK_COUNT;
  const scaledFrequency = Math.log(smoothedCount / Math.max(matchCount, 1)) / Math.log(smoothedCount);
  return MIN_RARITY + (1 - MIN_RARITY) * scaledFrequency;
}

function getImportance({ role, isInLexicon }, intent) {
  if (role !== 'subject' || isInLexicon) return ROLE_WEIGHTS[role];
  return intent === 'symptom' ? NON_LEXICON_SYMPTOM_WEIGHT : NON_LEXICON_WEIGHT;
}

/** Returns the number of chunks that hold the concept's strongest alternatives. */
function countClosestMatches({ alternatives }) {
  const maxStrength = Math.max(...alternatives.map(({ strength }) => strength));
  const closest = alternatives.filter(({ strength }) => strength === maxStrength);
  return new Set(closest.flatMap(({ chunkIds }) => chunkIds)).size;
}

/**
 * Returns the concepts with a `weight`, and each alternative with a `value`: its strength, reduced where it is
 * a common synonym of a rare word.
 */
export function weighConcepts(concepts, { chunkCount, intent, language }) {
  return concepts.map((concept) => {
    const rarity = computeRarity(countClosestMatches(concept), chunkCount);
    const alternatives = concept.alternatives.map((alternative) => {
      const relativeRarity = computeRarity(alternative.chunkIds.length, chunkCount) / rarity;
      return { ...alternative, value: alternative.strength * Math.min(1, relativeRarity) };
    });
    const isSymptom = intent === 'symptom' && namesSymptom(concept, language);
    return {
      ...concept,
      alternatives,
      weight: isSymptom ? SYMPTOM_WEIGHT : rarity * getImportance(concept, intent),
    };
  });
}
