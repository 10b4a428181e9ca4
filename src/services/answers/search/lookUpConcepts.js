import { selectPostings } from '../../../database/chunks.js';
import { selectVocabulary } from '../../../database/vocabularies.js';
import { listCompoundSplits } from '../../indexing/terms/compounds.js';
import { getTerm } from '../../indexing/terms/extractTerms.js';
import { isUnspacedWord } from '../../indexing/terms/splitWords.js';
import { listSynonymWords } from '../lexicon/synonyms.js';
import { addPhrase, addSynonyms, isRequired } from './concepts.js';
import { STRENGTHS } from './strengths.js';
import { findCorrections } from './typos.js';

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

/** Adds to `postings` the concepts' phrases that it does not hold yet. */
async function loadPostings(database, indexes, concepts, postings) {
  const allPhrases = new Set(concepts.flatMap((concept) => [...concept.phrases.keys()]));
  const phrases = [...allPhrases].filter((phrase) => !postings.has(phrase));
  if (phrases.length === 0) return;
  const rows = await selectPostings(database, phrases, listIdRanges(indexes));
  phrases.forEach((phrase, index) => postings.set(phrase, rows[index]));
}

/** Adds other readings of words that the manuals do not contain: typo corrections, and a compound as two words. */
async function addRespellings(database, { indexes, languages }, concepts) {
  const manualIds = indexes.map((index) => index.manualId);
  const initials = concepts.map((concept) => concept.word[0]);
  const vocabulary = await selectVocabulary(database, manualIds, initials);
  const knownWords = [...vocabulary, ...languages.flatMap(listSynonymWords)];
  for (const concept of concepts) {
    const corrections = concept.isInLexicon ? [] : findCorrections(concept.word, knownWords);
    for (const language of languages) {
      for (const term of corrections.map((correction) => getTerm(correction, language))) {
        addPhrase(concept, term, STRENGTHS.typoCorrection);
        addSynonyms([concept], term, language, STRENGTHS.typoCorrection);
      }
      for (const parts of listCompoundSplits(concept.word)) {
        const terms = parts.map((part) => getTerm(part, language));
        if (!terms.includes(null)) addPhrase(concept, terms.join(' '), STRENGTHS.splitCompound);
      }
    }
  }
}

function listAlternatives(concept, postings) {
  return [...concept.phrases]
    .map(([phrase, strength]) => ({ phrase, strength, ...postings.get(phrase) }))
    .filter(({ chunkIds }) => chunkIds.length > 0);
}

/** In text without spaces, a character pair that is absent beside one that is present spans two words. */
function isWordBoundaryPair(concept, index, concepts) {
  const overlaps = (first, second) =>
    first?.word === second?.previousWord && first?.word.at(-1) === second?.word[0];
  const [previous, next] = [concepts[index - 1], concepts[index + 1]];
  const hasPresentNeighbour =
    (previous?.alternatives.length > 0 && overlaps(previous, concept)) ||
    (next?.alternatives.length > 0 && overlaps(concept, next));
  return (
    isUnspacedWord(concept.word) &&
    concept.alternatives.length === 0 &&
    (hasPresentNeighbour || concept.word.length === 1)
  );
}

/**
 * Returns the concepts with `alternatives`: those of their phrases that occur in the scope's manuals,
 * as { phrase, strength, chunkIds, headingChunkIds }.
 */
export async function lookUpConcepts(database, concepts, scope) {
  const postings = new Map();
  await loadPostings(database, scope.indexes, concepts, postings);
  const occursAsTyped = (concept) =>
    listAlternatives(concept, postings).some(({ strength }) => strength >= STRENGTHS.joinedWords);
  const absentConcepts = concepts.filter((concept) => isRequired(concept) && !occursAsTyped(concept));
  if (absentConcepts.length > 0) {
    await addRespellings(database, scope, absentConcepts);
    await loadPostings(database, scope.indexes, absentConcepts, postings);
  }
  return concepts
    .map((concept) => ({ ...concept, alternatives: listAlternatives(concept, postings) }))
    .filter((concept, index, allConcepts) => !isWordBoundaryPair(concept, index, allConcepts));
}
