import { selectManual } from '../../database/manuals.js';
import {
  selectQuestion,
  updatePassageTranslation,
  updateTranslationShown,
} from '../../database/questions.js';
import { getTargetLanguage } from './languages.js';
import { mapInSequence, resolveSourceLanguage, runTranslation } from './runTranslation.js';

async function translatePassageText({ heading, blocks, generatedBlocks }, translateManualText) {
  const translateBlock = async (block) => ({ ...block, text: await translateManualText(block.text) });
  return {
    heading: heading && (await translateManualText(heading)),
    blocks: await mapInSequence(blocks, translateBlock),
    generatedBlocks: generatedBlocks && (await mapInSequence(generatedBlocks, translateBlock)),
  };
}

/**
 * Returns runTranslation's result for a passage, plus sourceLanguage and targetLanguage. Its `translation` is
 * { language, heading, blocks, generatedBlocks }; the code and the citations never change.
 */
export async function translatePassage(context, passage) {
  const manual = await selectManual(context.database, passage.manualId);
  const targetLanguage = await getTargetLanguage(context);
  const languages = { sourceLanguage: resolveSourceLanguage(passage.language, manual), targetLanguage };
  if (passage.translation?.language === targetLanguage) {
    return { status: 'translated', translation: passage.translation, ...languages };
  }
  const result = await runTranslation(
    context,
    { productId: passage.productId, ...languages },
    async (translateManualText) => ({
      language: targetLanguage,
      ...(await translatePassageText(passage, translateManualText)),
    }),
  );
  return { ...result, ...languages };
}

/** Returns translatePassage's result for each passage of a saved question, by passage id, and saves new ones. */
export async function translateAnswer(context, questionId) {
  const question = await selectQuestion(context.database, questionId);
  const resultsByPassageId = {};
  for (const passage of question?.passages ?? []) {
    const result = await translatePassage(context, passage);
    if (result.translation && result.translation !== passage.translation) {
      await updatePassageTranslation(context.database, passage.id, result.translation);
    }
    resultsByPassageId[passage.id] = result;
  }
  return resultsByPassageId;
}

export async function setTranslationShown(context, questionId, isShown) {
  await updateTranslationShown(context.database, questionId, isShown);
  context.changes.publishChange('questions');
}
