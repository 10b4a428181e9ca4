import { selectForeignManuals } from '../../database/translations.js';
import { answerQuestion } from '../answers/answerQuestion.js';
import { answerErrorCodeQuestion } from '../answers/errorCodeAnswer.js';
import { detectLanguage } from '../indexing/detectLanguage.js';
import { getTargetLanguage, isSupportedLanguage } from './languages.js';
import { PACK_MISSING } from './packErrors.js';
import { createManualTextTranslator } from './translateManualText.js';

/** A question that is too short for detection is taken to be in the language that the user reads. */
async function resolveQuestionLanguage(context, text) {
  const language = detectLanguage(text);
  return isSupportedLanguage(language) ? language : getTargetLanguage(context);
}

async function listForeignLanguages({ database }, productId, questionLanguage) {
  const manuals = await selectForeignManuals(database, questionLanguage);
  const languages = manuals
    .filter((manual) => productId === null || manual.productId === productId)
    .map((manual) => manual.language);
  return [...new Set(languages)].filter(isSupportedLanguage);
}

/**
 * Answers a question as typed, and failing that, translated into each language of the manuals in scope.
 * Returns { answer, searchText, isTranslated, missingPacks }: searchText is the text that found the answer,
 * and missingPacks are the language packs without which a manual could not be searched.
 */
export async function answerAcrossLanguages(context, { text, productId }) {
  const answer = await answerQuestion(context, { text, productId });
  const result = { answer, searchText: text, isTranslated: false, missingPacks: [] };
  if (answer.kind !== 'notFound') return result;
  // A code is the same in every language, so no translation would find it.
  if (await answerErrorCodeQuestion(context, { text, productIds: productId && [productId] })) return result;

  const sourceLanguage = await resolveQuestionLanguage(context, text);
  const missingPacks = new Set();
  for (const targetLanguage of await listForeignLanguages(context, productId, sourceLanguage)) {
    try {
      const searchText = await createManualTextTranslator(context, { sourceLanguage, targetLanguage })(text);
      const translatedAnswer = await answerQuestion(context, { text: searchText, productId });
      if (translatedAnswer.kind === 'notFound') continue;
      return { answer: translatedAnswer, searchText, isTranslated: true, missingPacks: [] };
    } catch (error) {
      // A translation can be longer than the question limit although the question is not.
      if (error.code === 'QUESTION_TOO_LONG') continue;
      if (error.code !== PACK_MISSING) throw error;
      error.details.languages.forEach((language) => missingPacks.add(language));
    }
  }
  return { ...result, missingPacks: [...missingPacks] };
}
