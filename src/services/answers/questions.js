import { selectProduct } from '../../database/products.js';
import {
  deleteQuestionRow,
  insertQuestion,
  selectManualsWithProductNames,
  selectQuestion,
  selectQuestions,
} from '../../database/questions.js';
import { truncateWriteAheadLog } from '../../database/writeAheadLog.js';
import { getTimestamp } from '../dates.js';
import { AppError } from '../errors.js';
import { answerAcrossLanguages } from '../translation/answerAcrossLanguages.js';
import { generateWording } from './generation/generateWording.js';

export const HISTORY_PAGE_SIZE = 20;

/** Saves `question` without the passages of products that were deleted meanwhile. Returns it, or null. */
async function saveQuestion(context, question) {
  const savedQuestion = await context.database.runTransaction(async (transaction) => {
    if (question.productId !== null && !(await selectProduct(transaction, question.productId))) return null;
    const passages = [];
    for (const passage of question.passages) {
      if (await selectProduct(transaction, passage.productId)) passages.push(passage);
    }
    if (passages.length === 0 && question.passages.length > 0) return null;
    await insertQuestion(transaction, { ...question, passages });
    return selectQuestion(transaction, question.id);
  });
  context.changes.publishChange('questions');
  return savedQuestion;
}

/**
 * Answers a question about productId (null for all products), saves it and returns it:
 * { id, text, kind, passages, suggestedCodes, missingPacks, isTranslationShown }. A passage that the language
 * model worded also has generatedBlocks and generatedCitations.
 */
export async function askQuestion(context, { text: typedText, productId = null }) {
  const text = typedText.trim();
  if (text === '') throw new AppError('QUESTION_EMPTY', 'text is empty after trimming');

  const { answer, searchText, isTranslated, missingPacks } = await answerAcrossLanguages(context, {
    text,
    productId,
  });
  const wording = await generateWording(context, searchText, answer);
  const question = await saveQuestion(context, {
    id: context.idGenerator.createId(),
    productId,
    text,
    kind: answer.kind,
    passages: answer.passages.map((passage, index) => ({
      ...passage,
      ...(index === 0 && wording),
      id: context.idGenerator.createId(),
      translation: null,
    })),
    suggestedCodes: answer.suggestedCodes,
    missingPacks,
    isTranslationShown: isTranslated,
    createdAt: getTimestamp(context),
  });
  if (!question)
    throw new AppError('PRODUCT_NOT_FOUND', 'the product was deleted before the answer was saved');
  return question;
}

/** Returns the newest `limit` questions, newest first: those of productId, or all if it is null. */
export function listQuestions({ database }, { productId = null, limit = HISTORY_PAGE_SIZE } = {}) {
  return selectQuestions(database, productId, limit);
}

/** Deletes a question. Returns what restoreQuestion needs, or null if it was already deleted. */
export async function deleteQuestion(context, questionId) {
  const question = await context.database.runTransaction(async (transaction) => {
    const deletedQuestion = await selectQuestion(transaction, questionId);
    await deleteQuestionRow(transaction, questionId);
    return deletedQuestion;
  });
  context.changes.publishChange('questions');
  await truncateWriteAheadLog(context.database);
  return question;
}

/** Puts a deleted question back at its position in the history. */
export async function restoreQuestion(context, question) {
  if (!(await selectQuestion(context.database, question.id))) await saveQuestion(context, question);
}

/** Returns every manual with its `productName`. A citation of a manual that is not listed was removed. */
export function listCitableManuals({ database }) {
  return selectManualsWithProductNames(database);
}
