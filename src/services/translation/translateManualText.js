import { normalizeDigits } from '../foldText.js';
import { createLiteralPattern, getLiteralKey } from '../literals.js';

const LETTER_PATTERN = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff]/;

/** Returns `translation` with each literal spelled as in the original, or null if one was lost, changed or added. */
function restoreLiterals(translation, literals, literalPattern) {
  const unmatchedLiterals = [...literals];
  let hasUnknownLiteral = false;
  const restoredText = normalizeDigits(translation).replace(literalPattern, (literal) => {
    const index = unmatchedLiterals.findIndex(
      (original) => getLiteralKey(original) === getLiteralKey(literal),
    );
    if (index >= 0) return unmatchedLiterals.splice(index, 1)[0];
    hasUnknownLiteral = true;
    return literal;
  });
  return hasUnknownLiteral || unmatchedLiterals.length > 0 ? null : restoredText;
}

/** Translates only the text between the literals, which split() leaves at the odd indexes of `parts`. */
async function translateAroundLiterals(parts, translateText) {
  let translation = '';
  for (const [index, part] of parts.entries()) {
    const words = part.trim();
    if (index % 2 === 1 || !LETTER_PATTERN.test(words)) {
      translation += part;
    } else {
      const translatedWords = await translateText(words);
      translation += part.replace(words, () => translatedWords);
    }
  }
  return translation;
}

async function translateLine(line, translateText, literalPattern) {
  const parts = line.split(literalPattern);
  const hasWords = parts.some((part, index) => index % 2 === 0 && LETTER_PATTERN.test(part));
  if (!hasWords) return line;
  // A whole sentence translates better than its parts, so the parts are the second attempt.
  const translation = await translateText(line);
  if (parts.length === 1) return translation;
  const literals = parts.filter((part, index) => index % 2 === 1);
  return (
    restoreLiterals(translation, literals, literalPattern) ?? translateAroundLiterals(parts, translateText)
  );
}

/**
 * Returns an async function that translates text line by line and keeps codes, numbers and units unchanged.
 * That function rejects with PackMissing if a language pack is not installed.
 */
export function createManualTextTranslator({ translator }, { sourceLanguage, targetLanguage, knownCodes }) {
  const literalPattern = createLiteralPattern(knownCodes);
  const translateText = async (text) =>
    (await translator.translateText(text, sourceLanguage, targetLanguage)) || text;
  return async function translateManualText(text) {
    const lines = [];
    for (const line of text.split('\n')) lines.push(await translateLine(line, translateText, literalPattern));
    return lines.join('\n');
  };
}
