import { selectChunks } from '../../database/chunks.js';
import { selectReadyManualIndexes } from '../../database/manualIndexes.js';
import { AppError } from '../errors.js';
import { answerErrorCodeQuestion } from './errorCodeAnswer.js';
import { createPassages, listNeighbourIds, mergeBoxes } from './passages/createPassages.js';
import { computeCoverage, isAnswer } from './search/coverage.js';
import { resolveScope, searchChunks } from './search/searchChunks.js';

export const MAX_QUESTION_LENGTH = 500;
const RETRIEVED_CHUNK_COUNT = 5;
const MIN_RUNNER_UP_SCORE_RATIO = 0.8;

function createAnswer(passages, retrievedChunks) {
  return {
    kind: passages.length > 0 ? 'passage' : 'notFound',
    passages,
    suggestedCodes: [],
    retrievedChunks,
  };
}

function describeChunk({ productId, manualId, pageNumber, heading, language, blocks }) {
  const text = blocks
    .map((block) => (block.marker ? `${block.marker} ${block.text}` : block.text))
    .join('\n');
  const box = mergeBoxes(blocks.map((block) => block.box));
  return { productId, manualId, pageNumber, heading, text, box, language };
}

/** Returns the best chunk if it covers the question, and a close runner-up that covers as much under another heading. */
function selectAnswerChunks(query, [best, ...others]) {
  if (!best || !isAnswer(query, best)) return [];
  const runnerUp = others.find(
    (chunk) =>
      chunk.score >= MIN_RUNNER_UP_SCORE_RATIO * best.score &&
      chunk.language === best.language &&
      (chunk.productId !== best.productId || chunk.headingTerms !== best.headingTerms) &&
      computeCoverage(query, chunk) >= computeCoverage(query, best) &&
      isAnswer(query, chunk),
  );
  return runnerUp ? [best, runnerUp] : [best];
}

async function answerFromChunks(transaction, text, scope) {
  const { query, rankedChunks } = await searchChunks(transaction, text, scope);
  const topChunks = rankedChunks.slice(0, RETRIEVED_CHUNK_COUNT);
  const answerChunks = selectAnswerChunks(query, topChunks);
  const chunkIds = [...topChunks.map((chunk) => chunk.id), ...answerChunks.flatMap(listNeighbourIds)];
  const chunksById = new Map((await selectChunks(transaction, chunkIds)).map((chunk) => [chunk.id, chunk]));
  const addBlocks = (chunk) => ({ ...chunk, ...chunksById.get(chunk.id) });
  const passages = createPassages(query, answerChunks.map(addBlocks), chunksById);
  return createAnswer(passages, topChunks.map(addBlocks).map(describeChunk));
}

/**
 * Answers from the ready manuals of one product, or of all if productId is null, by quoting them.
 * It uses no language model and saves nothing.
 */
export async function answerQuestion(context, { text, productId = null }) {
  const length = [...text].length;
  if (length > MAX_QUESTION_LENGTH) {
    throw new AppError(
      'QUESTION_TOO_LONG',
      `text length ${length} exceeds MAX_QUESTION_LENGTH ${MAX_QUESTION_LENGTH}`,
      {
        details: { maxLength: MAX_QUESTION_LENGTH },
      },
    );
  }
  const indexes = await selectReadyManualIndexes(context.database, productId);
  if (indexes.length === 0) return createAnswer([], []);
  const scope = resolveScope(indexes, text);
  const isWholeLibrary = productId === null && scope.indexes.length === indexes.length;
  const productIds = isWholeLibrary ? null : [...new Set(scope.indexes.map((index) => index.productId))];
  const codeAnswer = await answerErrorCodeQuestion(context, { text, productIds });
  // The transaction keeps indexing and deletion from changing the chunks between the search's queries.
  return (
    codeAnswer ?? context.database.runTransaction((transaction) => answerFromChunks(transaction, text, scope))
  );
}
