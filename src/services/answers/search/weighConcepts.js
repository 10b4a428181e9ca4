import { selectPostings } from '../../../database/chunks.js';
import { selectVocabulary } from '../../../database/vocabularies.js';
import { listCompoundSplits } from '../../indexing/terms/compounds.js';
import { getTerm } from '../../indexing/terms/extractTerms.js';
import { listSynonymWords } from '../lexicon/synonyms.js';
import { addAlternative, addSynonyms } from './concepts.js';
import { findCorrections } from './typos.js';
import { P } from './P.js';

/** Returns the [first, last] chunk ids of the manuals, with adjacent ranges merged. `indexes` is in id order. */
function listIdRanges(indexes) {
  const ranges = [];
  for (const { firstChunkId, chunkCount } of indexes) {
    const lastChunkId = firstChunkId + chunkCount - 1;
    if (ranges.at(-1)?.[1] === firstChunkId - 1) ranges.at(-1)[1] = lastChunkId;
    else ranges.push([firstChunkId, lastChunkId]);
  }
  return ranges;
}

/** Adds the postings of the concepts' phrases that `postings` does not hold yet. */
async function loadPostings(database, indexes, concepts, postings) {
  const allPhrases = new Set(concepts.flatMap((concept) => [...concept.alternatives.keys()]));
  const phrases = [...allPhrases].filter((phrase) => !postings.has(phrase));
  if (phrases.length === 0) return;
  const rows = await selectPostings(database, phrases, listIdRanges(indexes));
  phrases.forEach((phrase, index) => postings.set(phrase, rows[index]));
}

/** Adds the readings of words that the manuals do not contain: typo corrections, and compounds as two words. */
async function addRespellings(database, indexes, concepts, languages) {
  const manualIds = indexes.map((index) => index.manualId);
  const vocabulary = await selectVocabulary(
    database,
    manualIds,
    concepts.map((concept) => concept.word[0]),
  );
  const knownWords = [...vocabulary, ...languages.flatMap(listSynonymWords)];
  for (const concept of concepts) {
    const corrections = concept.hasSynonyms ? [] : findCorrections(concept.word, knownWords);
    for (const language of languages) {
      for (const term of corrections.map((correction) => getTerm(correction, language))) {
        addAlternative(concept, term, P.TYPO_STRENGTH);
        addSynonyms([concept], term, language, P.TYPO_STRENGTH);
      }
      for (const parts of listCompoundSplits(concept.word)) {
        const terms = parts.map((part) => getTerm(part, language));
        if (!terms.includes(null)) addAlternative(concept, terms.join(' '), P.SPLIT_STRENGTH);
      }
    }
  }
}

/** Returns inverse document frequency scaled to at most 1. The prior keeps it useful for a one-page manual. */
function computeRarity(matchCount, chunkCount) {
  const smoothedCount = chunkCount + P.PRIOR;
  return (
    P.FLOOR + ((1 - P.FLOOR) * Math.log(smoothedCount / Math.max(matchCount, 1))) / Math.log(smoothedCount)
  );
}

function weighConcept(concept, postings, chunkCount, isSymptom) {
  const found = [...concept.alternatives]
    .map(([phrase, strength]) => ({ phrase, strength, ...postings.get(phrase) }))
    .filter(({ chunkIds }) => chunkIds.length > 0);
  // The word's weight is that of its closest reading in the manuals.
  const maxStrength = Math.max(0, ...found.map(({ strength }) => strength));
  const closestIds = found
    .filter(({ strength }) => strength === maxStrength)
    .flatMap(({ chunkIds }) => chunkIds);
  const rarity = computeRarity(new Set(closestIds).size, chunkCount);
  return {
    ...concept,
    weight:
      rarity *
      (concept.isName
        ? P.NAME
        : concept.isOptional
          ? P.OPTIONAL
          : concept.hasSynonyms
            ? 1
            : isSymptom
              ? P.PLAIN_SYMPTOM
              : P.PLAIN),
    alternatives: found.map((alternative) => ({
      ...alternative,
      // A common synonym of a rare word is weak evidence.
      value:
        alternative.strength * Math.min(1, computeRarity(alternative.chunkIds.length, chunkCount) / rarity),
    })),
  };
}

/**
 * Looks the concepts up in the manuals. Returns them with a `weight`, and with `alternatives` as an array of
 * the phrases that occur: { phrase, strength, value, chunkIds, headingChunkIds }.
 */
export async function weighConcepts(database, { concepts, indexes, languages, intent }) {
  const postings = new Map();
  await loadPostings(database, indexes, concepts, postings);
  const occursLiterally = (concept) =>
    [...concept.alternatives].some(
      ([phrase, strength]) => strength >= P.JOINED_STRENGTH && postings.get(phrase).chunkIds.length > 0,
    );
  const unknownConcepts = concepts.filter((concept) => !concept.isOptional && !occursLiterally(concept));
  if (unknownConcepts.length > 0) {
    await addRespellings(database, indexes, unknownConcepts, languages);
    await loadPostings(database, indexes, unknownConcepts, postings);
  }
  const chunkCount = indexes.reduce((sum, index) => sum + index.chunkCount, 0);
  return concepts.map((concept) => weighConcept(concept, postings, chunkCount, intent === 'symptom'));
}
