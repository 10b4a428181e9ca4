import { containsFigure } from './figures.js';
import { createLineMatcher, getBestHits, sumWeights } from './matchTerms.js';
import { P } from './P.js';

/** Returns the ids of the chunks that hold the most concept weight, judged from the postings alone. */
export function selectCandidateIds(concepts) {
  const scores = new Map();
  for (const { weight, alternatives } of concepts) {
    const values = new Map();
    const keepBest = (id, value) => values.set(id, Math.max(value, values.get(id) ?? 0));
    for (const { value, chunkIds, headingChunkIds } of alternatives) {
      for (const id of chunkIds) keepBest(id, value);
      for (const id of headingChunkIds) keepBest(id, 1.5 * value);
    }
    for (const [id, value] of values) scores.set(id, (scores.get(id) ?? 0) + weight * value);
  }
  return [...scores]
    .sort((first, second) => second[1] - first[1])
    .slice(0, P.CANDIDATES)
    .map(([id]) => id);
}

/** BM25F over the heading, the context and the body. */
function scoreFields(concepts, { heading, context, body }) {
  const bodyLength = body.reduce((sum, line) => sum + line.termCount, 0);
  const fields = [
    [[heading], P.HEADING],
    [context, P.CONTEXT],
    [body, 1 / (1 - P.B + (P.B * bodyLength) / P.AVG)],
  ];
  const frequencies = concepts.map(() => 0);
  for (const [lines, fieldWeight] of fields) {
    for (const { hits } of lines)
      for (const hit of hits) frequencies[hit.conceptIndex] += fieldWeight * hit.value;
  }
  const bestValues = getBestHits(concepts, [heading, ...context, ...body], 'value');
  return sumWeights(
    concepts,
    frequencies.map(
      (frequency, index) =>
        frequency && (bestValues[index] * frequency) / (frequency + P.K1 * bestValues[index]),
    ),
  );
}

/** The concept weight in the best single sentence, read together with the heading. */
function scoreBestSentence(concepts, { heading, body }) {
  return Math.max(
    ...body.map((line) => sumWeights(concepts, getBestHits(concepts, [heading, line], 'value'))),
  );
}

/** The concept weight in the heading, times the share of the heading that the question accounts for. */
function scoreHeadingFit(concepts, { heading }) {
  if (heading.hits.length === 0) return 0;
  const matchedCount = new Set(heading.hits.flatMap((hit) => [hit.position, hit.position + hit.length - 1]))
    .size;
  return (
    Math.min(1, matchedCount / heading.termCount) *
    sumWeights(concepts, getBestHits(concepts, [heading], 'value'))
  );
}

/** The weight of the question's adjacent concepts that are also adjacent in the chunk. */
function scoreAdjacentPairs(concepts, { heading, body }) {
  const values = concepts.map(() => 0);
  for (const { hits } of [heading, ...body]) {
    for (const first of hits) {
      for (const second of hits) {
        if (second.conceptIndex !== first.conceptIndex + 1 || second.position !== first.position + 1)
          continue;
        const weight = Math.min(
          concepts[first.conceptIndex].weight * first.value,
          concepts[second.conceptIndex].weight * second.value,
        );
        values[first.conceptIndex] = Math.max(values[first.conceptIndex], weight);
      }
    }
  }
  return values.reduce((sum, value) => sum + value, 0);
}

function hasFigureNearHit({ concepts, intent }, chunk, { heading, body }) {
  const isRequiredHit = (hit) => !concepts[hit.conceptIndex].isOptional;
  const isAboutQuestion =
    chunk.kind === 'tableRow' || (intent === 'duration' && heading.hits.some(isRequiredHit));
  return chunk.bodyTerms
    .split('\n')
    .some(
      (terms, index) =>
        containsFigure(terms, intent) && (isAboutQuestion || body[index].hits.some(isRequiredHit)),
    );
}

/** How well the kind of chunk suits the kind of question. */
function computePrior({ concepts, intent, languages }, chunk, match) {
  let prior = languages.includes(chunk.language) ? 1 : P.OTHERLANG;
  if (chunk.kind === 'navigation') prior *= P.NAV;
  if (intent === 'procedure' && chunk.kind === 'steps') prior *= P.STEPS;
  if (chunk.topic === 'troubleshooting') prior *= intent === 'symptom' ? P.TROUBLE : P.TROUBLE_OFF;
  if (chunk.topic === 'specifications' && intent === 'quantity') prior *= P.SPEC;
  if (chunk.topic === 'safety') prior *= P.SAFETY;
  if (chunk.kind === 'tableRow' && chunk.topic === null) prior *= intent === 'procedure' ? P.ROW_PROC : P.ROW;
  if (
    intent === 'symptom' &&
    match.heading.hits.length > 0 &&
    chunk.topic === 'troubleshooting' &&
    concepts.some((c) => c.term === 'not') === chunk.headingTerms.split(' ').includes('not')
  )
    prior *= P.POLARITY;
  if (hasFigureNearHit({ concepts, intent }, chunk, match)) prior *= P.NUMBER;
  return prior;
}

const getSectionKey = (chunk) =>
  `${chunk.manualId} ${chunk.sectionNumber} ${chunk.kind === 'tableRow' ? chunk.id : ''}`;

/** Returns the chunks best first, each with its `score`, and `lines`: the matches in its heading, context and body. */
export function rankChunks(query, chunks) {
  const { concepts } = query;
  const matchLine = createLineMatcher(concepts);
  const matchLines = (terms) => terms.split('\n').map(matchLine);
  const matches = chunks.map((chunk) => ({
    heading: matchLine(chunk.headingTerms),
    context: matchLines(chunk.contextTerms),
    body: matchLines(chunk.bodyTerms),
  }));
  const sectionLines = new Map();
  chunks.forEach((chunk, index) => {
    const { heading, context, body } = matches[index];
    sectionLines.set(getSectionKey(chunk), [
      ...(sectionLines.get(getSectionKey(chunk)) ?? [heading, ...context]),
      ...body,
    ]);
  });

  return chunks
    .map((chunk, index) => {
      const match = matches[index];
      const relevance =
        scoreFields(concepts, match) +
        P.SENTENCE * scoreBestSentence(concepts, match) +
        P.HEADFIT * scoreHeadingFit(concepts, match) +
        P.LINEFIT * Math.max(...match.body.map((heading) => scoreHeadingFit(concepts, { heading }))) +
        P.PAIR * scoreAdjacentPairs(concepts, match) +
        P.SECTION *
          sumWeights(concepts, getBestHits(concepts, sectionLines.get(getSectionKey(chunk)), 'value'));
      const lines = [match.heading, ...match.context, ...match.body];
      return { ...chunk, match, lines, score: relevance * computePrior(query, chunk, match) };
    })
    .sort((first, second) => second.score - first.score || first.id - second.id);
}
