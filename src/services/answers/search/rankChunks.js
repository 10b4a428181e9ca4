import { NEGATION_TERM } from '../../indexing/terms/extractTerms.js';
import { isRequired } from './concepts.js';
import { containsFigure } from './figures.js';
import { isTitledBySubject, listLines, matchChunks } from './matchTerms.js';
import { isRemedy } from './questionIntent.js';
import { computeRelevance } from './relevance.js';

const CANDIDATE_COUNT = 60;
const CANDIDATE_HEADING_FACTOR = 1.5;

/** Returns the ids of the chunks that hold the most concept weight, judged from the postings alone. */
export function selectCandidateIds(concepts) {
  const scores = new Map();
  for (const { weight, alternatives } of concepts) {
    const values = new Map();
    const keepBest = (id, value) => values.set(id, Math.max(value, values.get(id) ?? 0));
    for (const { value, chunkIds, headingChunkIds } of alternatives) {
      for (const id of chunkIds) keepBest(id, value);
      for (const id of headingChunkIds) keepBest(id, CANDIDATE_HEADING_FACTOR * value);
    }
    values.forEach((value, id) => scores.set(id, (scores.get(id) ?? 0) + weight * value));
  }
  return [...scores]
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .slice(0, CANDIDATE_COUNT)
    .map(([id]) => id);
}

function isOnSubject({ concepts }, line) {
  return line.hits.some((hit) => isRequired(concepts[hit.conceptIndex]));
}

function hasRequestedFigure(query, { kind, match }) {
  const isWhollyOnSubject =
    kind === 'tableRow' || (query.intent === 'duration' && isOnSubject(query, match.heading));
  return match.body.some(
    (line) => containsFigure(line.text, query) && (isWhollyOnSubject || isOnSubject(query, line)),
  );
}

/** "It won't fill" is nearer to "Does not fill" than to "Fills slowly". */
function hasSamePolarity({ concepts }, { match: { heading } }) {
  const isNegated = concepts.some((concept) => concept.term === NEGATION_TERM);
  return heading.hits.length > 0 && isNegated === heading.text.split(' ').includes(NEGATION_TERM);
}

// Each factor multiplies the relevance of a chunk that meets its condition.
const PRIORS = {
  navigationPage: { factor: 0.3, applies: (query, chunk) => chunk.kind === 'navigation' },
  otherLanguage: { factor: 0.6, applies: (query, chunk) => !query.languages.includes(chunk.language) },
  unrequestedRemedy: {
    factor: 0.85,
    applies: (query, chunk) => query.intent !== 'symptom' && chunk.topic === 'troubleshooting',
  },
  dataRow: { factor: 0.85, applies: (query, chunk) => chunk.kind === 'tableRow' && chunk.topic === null },
  requestedFigure: { factor: 1.2, applies: hasRequestedFigure },
  specification: {
    factor: 1.4,
    applies: (query, chunk) => query.intent === 'quantity' && chunk.topic === 'specifications',
  },
  remedy: { factor: 1.2, applies: isRemedy },
  titledRemedy: {
    factor: 1.25,
    applies: (query, chunk) => isRemedy(query, chunk) && isTitledBySubject(query.concepts, chunk.match),
  },
  samePolarityRemedy: {
    factor: 1.1,
    applies: (query, chunk) => isRemedy(query, chunk) && hasSamePolarity(query, chunk),
  },
};

function computePrior(query, chunk) {
  return Object.values(PRIORS)
    .filter(({ applies }) => applies(query, chunk))
    .reduce((prior, { factor }) => prior * factor, 1);
}

/** Chunks of prose under one heading share a key; each table row has its own. */
function getSectionKey({ id, manualId, sectionNumber, kind }) {
  return kind === 'tableRow' ? id : `${manualId} ${sectionNumber}`;
}

/** Returns the best chunk of each section on each page, best first, with its `match` and `score`. */
export function rankChunks(query, candidates) {
  const chunks = matchChunks(query.concepts, candidates);
  const sectionLines = new Map(chunks.map((chunk) => [getSectionKey(chunk), []]));
  for (const chunk of chunks) sectionLines.get(getSectionKey(chunk)).push(...listLines(chunk.match));

  const rankedChunks = chunks
    .map((chunk) => {
      const relevance = computeRelevance(query.concepts, chunk.match, sectionLines.get(getSectionKey(chunk)));
      return { ...chunk, score: relevance * computePrior(query, chunk) };
    })
    .sort((first, second) => second.score - first.score || first.id - second.id);
  const keys = rankedChunks.map((chunk) => `${getSectionKey(chunk)} ${chunk.pageNumber}`);
  return rankedChunks.filter((_, rank) => keys.indexOf(keys[rank]) === rank);
}
