import { MAX_PHRASE_GAP } from '../../../database/chunks.js';

function hasNearbyTerms(terms, position, otherTerms) {
  const maxDistance = otherTerms.length + MAX_PHRASE_GAP;
  const nearbyTerms = terms.slice(Math.max(0, position - maxDistance), position + maxDistance + 1);
  return otherTerms.every((term) => nearbyTerms.includes(term));
}

/**
 * Returns a function that finds the concepts in one line of index terms. Its result, a matched line, is
 * { text, termCount, hits: [{ conceptIndex, position, length, strength, value }] }.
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

  return function matchLine(text) {
    const terms = text === '' ? [] : text.split(' ');
    const hits = [];
    terms.forEach((term, position) => {
      patternsByFirstTerm.get(term)?.forEach(({ conceptIndex, otherTerms, strength, value }) => {
        if (!hasNearbyTerms(terms, position, otherTerms)) return;
        hits.push({ conceptIndex, position, length: otherTerms.length + 1, strength, value });
      });
    });
    return { text, termCount: terms.length, hits };
  };
}

/** Returns the chunks with `match`: the matched lines of the heading, the context and the body's sentences. */
export function matchChunks(concepts, chunks) {
  const matchLine = createLineMatcher(concepts);
  const matchLines = (text) => text.split('\n').map(matchLine);
  return chunks.map((chunk) => ({
    ...chunk,
    match: {
      heading: matchLine(chunk.headingTerms),
      context: matchLines(chunk.contextTerms),
      body: matchLines(chunk.bodyTerms),
    },
  }));
}

export function listLines({ heading, context, body }) {
  return [heading, ...context, ...body];
}

/** Tells whether the heading holds a subject of the question. */
export function isTitledBySubject(concepts, { heading }) {
  return heading.hits.some((hit) => concepts[hit.conceptIndex].role === 'subject');
}

/** Returns, for each concept, the greatest `key` ('strength' or 'value') among its hits in `lines`. */
export function getBestHits(concepts, lines, key) {
  const best = concepts.map(() => 0);
  for (const { hits } of lines) {
    for (const hit of hits) best[hit.conceptIndex] = Math.max(best[hit.conceptIndex], hit[key]);
  }
  return best;
}

/** Returns the sum of each concept's weight times its entry in `factors`. */
export function sumWeights(concepts, factors) {
  return concepts.reduce((sum, concept, index) => sum + concept.weight * factors[index], 0);
}

/** Returns the weight of the concepts that occur in `lines`, each times the value of its best hit. */
export function sumMatchedWeights(concepts, lines) {
  return sumWeights(concepts, getBestHits(concepts, lines, 'value'));
}
