import { selectChunks } from '../../database/chunks.js';
import { selectReadyManualIndexes } from '../../database/manualIndexes.js';
import { AppError } from '../errors.js';
import { answerErrorCodeQuestion } from './errorCodeAnswer.js';
import { formatAnswerText } from './formatAnswerText.js';
import { createPassage, mergeBoxes } from './passages/createPassage.js';
import { isAnswer } from './search/coverage.js';
import { resolveScope, searchChunks } from './search/searchChunks.js';
import { P } from './search/P.js';

export const MAX_QUESTION_LENGTH = 500;
const RETRIEVED_CHUNK_COUNT = 5;
const NEIGHBOUR_OFFSETS = [-4, -3, -2, -1, 1, 2, 3, 4];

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
  return {
    productId,
    manualId,
    pageNumber,
    heading,
    text,
    box: mergeBoxes(blocks.map((block) => block.box)),
    language,
  };
}

function isSamePlace(first, second) {
  return (
    first.manualId === second.manualId &&
    first.pageNumber === second.pageNumber &&
    first.sectionNumber === second.sectionNumber &&
    first.headingTerms === second.headingTerms
  );
}

/** Returns the best chunk if it covers the question, and a close runner-up from another section. */
function selectAnswerChunks(query, [best, ...others]) {
  if (!best || !isAnswer(query, best)) return [];
  const runnerUp = others.find(
    (chunk) => chunk.bodyTerms !== best.bodyTerms && chunk.headingTerms !== best.headingTerms,
  );
  return runnerUp && runnerUp.score >= P.SECOND * best.score && isAnswer(query, runnerUp)
    ? [best, runnerUp]
    : [best];
}

async function answerFromChunks(database, text, scope) {
  const { query, rankedChunks } = await searchChunks(database, text, scope);
  const topChunks = rankedChunks
    .filter((chunk, rank) => rank === rankedChunks.findIndex((other) => isSamePlace(chunk, other)))
    .slice(0, RETRIEVED_CHUNK_COUNT);
  const answerChunks = selectAnswerChunks(query, topChunks);
  const neighbourIds = answerChunks.flatMap(({ id }) => NEIGHBOUR_OFFSETS.map((offset) => id + offset));
  const storedChunks = await selectChunks(database, [...topChunks.map(({ id }) => id), ...neighbourIds]);
  const chunksById = new Map(storedChunks.map((chunk) => [chunk.id, chunk]));
  const completeChunk = (chunk) => ({
    ...chunk,
    ...chunksById.get(chunk.id),
    productId: scope.indexes.find((index) => index.manualId === chunk.manualId).productId,
  });
  const limits = [
    { maxLength: P.LENGTH, maxProcedureLength: P.PROC_LENGTH, maxStepsLength: P.STEPS_LENGTH },
    { maxLength: P.SECOND_LENGTH, maxProcedureLength: P.SECOND_LENGTH, maxStepsLength: P.SECOND_LENGTH },
  ];
  const passages = answerChunks.map((chunk, rank) =>
    createPassage(query, completeChunk(chunk), chunksById, limits[rank]),
  );
  const isShort = formatAnswerText({ passages }).length <= 1100;
  return createAnswer(
    isShort ? passages : passages.slice(0, 1),
    topChunks.map(completeChunk).map(describeChunk),
  );
}

/**
 * Answers from the ready manuals of one product, or of all if productId is null, by quoting them.
 * It uses no language model and saves nothing.
 */
export async function answerQuestion(context, { text, productId = null }) {
  const length = [...text].length;
  if (length > MAX_QUESTION_LENGTH) {
    throw new AppError('QUESTION_TOO_LONG', `question length ${length} exceeds ${MAX_QUESTION_LENGTH}`);
  }
  const indexes = await selectReadyManualIndexes(context.database, productId);
  if (indexes.length === 0) return createAnswer([], []);
  const scope = resolveScope(indexes, text);
  const isWholeLibrary = productId === null && scope.indexes.length === indexes.length;
  const productIds = isWholeLibrary ? null : [...new Set(scope.indexes.map((index) => index.productId))];
  const codeAnswer = await answerErrorCodeQuestion(context, { text, productIds });
  return codeAnswer ?? answerFromChunks(context.database, text, scope);
}
