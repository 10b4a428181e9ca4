import { listErrorCodes } from '../answers/errorCodeAnswer.js';
import { UNDETERMINED_LANGUAGE } from '../indexing/detectLanguage.js';
import { isSupportedLanguage } from './languages.js';
import { PACK_MISSING } from './packErrors.js';
import { createManualTextTranslator } from './translateManualText.js';

/**
 * Calls `task(translateManualText)` if text of productId's manual can be translated, and returns
 * { status, translation?, missingPacks? }. The status is 'translated' (with the task's result),
 * 'alreadyInLanguage', 'unknownLanguage', 'unsupportedLanguage' or 'packMissing'.
 */
export async function runTranslation(context, { productId, sourceLanguage, targetLanguage }, task) {
  if (sourceLanguage === targetLanguage) return { status: 'alreadyInLanguage' };
  if (sourceLanguage === UNDETERMINED_LANGUAGE) return { status: 'unknownLanguage' };
  if (!isSupportedLanguage(sourceLanguage)) return { status: 'unsupportedLanguage' };

  const knownCodes = (await listErrorCodes(context, productId)).map((passage) => passage.code);
  try {
    const translateManualText = createManualTextTranslator(context, {
      sourceLanguage,
      targetLanguage,
      knownCodes,
    });
    return { status: 'translated', translation: await task(translateManualText) };
  } catch (error) {
    if (error.code !== PACK_MISSING) throw error;
    return { status: 'packMissing', missingPacks: error.details.languages };
  }
}

/** A page or passage with too few words for detection takes the language of its manual. */
export function resolveSourceLanguage(language, manual) {
  return language === UNDETERMINED_LANGUAGE && manual ? manual.language : language;
}

/** Maps one value at a time, so that a failure leaves no translations queued. */
export async function mapInSequence(values, mapValue) {
  const results = [];
  for (const value of values) results.push(await mapValue(value));
  return results;
}
