import { selectReadyManualIndexes } from '../../database/manualIndexes.js';
import { selectForeignLanguages } from '../../database/translations.js';
import { answerQuestion } from '../answers/answerQuestion.js';
import { answerErrorCodeQuestion } from '../answers/errorCodeAnswer.js';
import { narrowScope } from '../answers/search/productScope.js';
import { detectQuestionLanguages } from '../answers/search/questionLanguage.js';
import { detectLanguage } from '../indexing/detectLanguage.js';
import { splitWords } from '../indexing/terms/splitWords.js';
import { BUILT_IN_LANGUAGE, getTargetLanguage, isSupportedLanguage } from './languages.js';
import { PACK_MISSING } from './packErrors.js';
import { createManualTextTranslator } from './translateManualText.js';

/** Function words decide. A question without any is taken to be in the language that the user reads. */
async function resolveQuestionLanguage(context, text, manualLanguages) {
  const candidates = [
    detectLanguage(text),
    await getTargetLanguage(context),
    BUILT_IN_LANGUAGE,
    ...manualLanguages,
  ];
  return detectQuestionLanguages(splitWords(text), candidates.filter(isSupportedLanguage))[0];
}

/**
 * Returns the question's language, the languages of the manuals in scope that lack it, and the product to search.
 * A product that the question names sets the scope here, because translation would change its name.
 */
async function planTranslatedSearch(context, { text, productId }) {
  const indexes = await selectReadyManualIndexes(context.database, productId);
  if (indexes.length === 0) return { targetLanguages: [] };
  const sourceLanguage = await resolveQuestionLanguage(
    context,
    text,
    indexes.flatMap((index) => index.languages),
  );
  const scopeIndexes = narrowScope(indexes, text, sourceLanguage).indexes;
  const productIds = scopeIndexes.map((index) => index.productId);
  const foreignLanguages = await selectForeignLanguages(context.database, productIds, sourceLanguage);
  const [{ productId: firstProductId, name }] = scopeIndexes;
  const isOneProduct = scopeIndexes.every((index) => index.productId === firstProductId);
  return {
    sourceLanguage,
    targetLanguages: foreignLanguages.filter(isSupportedLanguage),
    product: isOneProduct ? { id: firstProductId, name } : null,
  };
}

/** Retrieval ignores a product's name only as the user saved it, so its translation is removed here. */
async function translateQuestion(context, text, { product, ...languages }) {
  const translateManualText = createManualTextTranslator(context, languages);
  const translation = (await translateManualText(text)).toLowerCase();
  if (!product) return translation;
  return translation.replace((await translateManualText(product.name)).toLowerCase(), '');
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

  const { sourceLanguage, targetLanguages, product } = await planTranslatedSearch(context, {
    text,
    productId,
  });
  const missingPacks = new Set();
  for (const targetLanguage of targetLanguages) {
    try {
      const searchText = await translateQuestion(context, text, { sourceLanguage, targetLanguage, product });
      const translatedAnswer = await answerQuestion(context, {
        text: searchText,
        productId: product?.id ?? null,
      });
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
