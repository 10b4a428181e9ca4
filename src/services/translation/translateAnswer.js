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
async function translatePassage(context, passage) {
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

/** Returns translatePassage's result for each passage, by passage id. */
export async function translatePassages(context, passages) {
  const results = await mapInSequence(passages, (passage) => translatePassage(context, passage));
  return Object.fromEntries(passages.map((passage, index) => [passage.id, results[index]]));
}

/** Returns translatePassages' result for a saved question, and saves the new translations with it. */
export async function translateAnswer(context, questionId) {
  const passages = (await selectQuestion(context.database, questionId))?.passages ?? [];
  const results = await translatePassages(context, passages);
  for (const passage of passages) {
    const { translation } = results[passage.id];
    if (translation && translation !== passage.translation) {
      await updatePassageTranslation(context.database, passage.id, translation);
    }
  }
  return results;
}

export async function setTranslationShown(context, questionId, isShown) {
  await updateTranslationShown(context.database, questionId, isShown);
  context.changes.publishChange('questions');
}
