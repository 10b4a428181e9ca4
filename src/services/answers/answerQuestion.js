import { selectChunks, selectPostings } from '../../database/chunks.js';
import { selectReadyManualIndexes } from '../../database/manualIndexes.js';
import { AppError } from '../errors.js';
import { isStep } from '../indexing/createChunks.js';
import { extractTerms } from '../indexing/terms/extractTerms.js';
import { answerErrorCodeQuestion } from './errorCodeAnswer.js';

export const MAX_QUESTION_LENGTH = 500;
const MIN_COVERAGE = 0.5;

export async function answerQuestion(context, { text, productId = null }) {
  const length = [...text].length;
  if (length > MAX_QUESTION_LENGTH) {
    throw new AppError('QUESTION_TOO_LONG', `question length ${length} exceeds ${MAX_QUESTION_LENGTH}`);
  }
  const codeAnswer = await answerErrorCodeQuestion(context, { text, productIds: productId && [productId] });
  if (codeAnswer) return codeAnswer;
  const indexes = await selectReadyManualIndexes(context.database, productId);
  const language = indexes[0]?.languages[0];
  const terms = [...new Set(extractTerms(text, language === 'und' ? 'en' : language))];
  const ranges = indexes.map((index) => [index.firstChunkId, index.firstChunkId + index.chunkCount - 1]);
  const scores = new Map();
  for (const { chunkIds } of await selectPostings(context.database, terms, ranges)) {
    for (const id of chunkIds) scores.set(id, (scores.get(id) ?? 0) + 1 / terms.length);
  }
  const ids = [...scores.keys()].sort((first, second) => scores.get(second) - scores.get(first)).slice(0, 5);
  const chunks = (await selectChunks(context.database, ids)).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  const retrievedChunks = chunks.map(
    ({ manualId, pageNumber, heading, blocks, language: chunkLanguage }) => ({
      productId: indexes.find((index) => index.manualId === manualId).productId,
      manualId,
      pageNumber,
      heading,
      language: chunkLanguage,
      box: blocks[0].box,
      text: blocks.map((block) => block.text).join('\n'),
    }),
  );
  if (!(scores.get(ids[0]) >= MIN_COVERAGE))
    return { kind: 'notFound', passages: [], suggestedCodes: [], retrievedChunks };
  const { manualId, pageNumber, box, ...best } = retrievedChunks[0];
  const blocks = chunks[0].blocks.map((block) => ({
    type: isStep(block) ? 'step' : 'paragraph',
    text: block.text,
    marker: block.marker,
  }));
  const passage = {
    productId: best.productId,
    manualId,
    language: best.language,
    code: null,
    heading: best.heading,
    blocks,
    citations: [{ manualId, pageNumber, box }],
  };
  return { kind: 'passage', passages: [passage], suggestedCodes: [], retrievedChunks };
}
