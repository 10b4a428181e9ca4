import { AppError } from '../../errors.js';
import { convertImage } from '../../manuals/images.js';
import { withTemporaryFile } from '../../manuals/temporaryFile.js';
import { countLetters, detectLanguage, UNDETERMINED_LANGUAGE } from '../detectLanguage.js';
import { rotateSize, unrotateBox } from './boxes.js';

const ROTATIONS = [0, 90, 270, 180];
// A reading this good ends the search for the page's script and rotation.
const CONCLUSIVE_CONFIDENCE = 0.75;
const CONCLUSIVE_LETTER_COUNT = 60;
// Every recognizer reads Latin, so another script or rotation must be clearly better to win.
const MIN_IMPROVEMENT_FACTOR = 1.25;
const UNKNOWN_LANGUAGE_WEIGHT = 0.5;

async function callRecognizer({ textRecognizer }, imagePath, script) {
  try {
    return await textRecognizer.recognizeText(imagePath, { script });
  } catch (error) {
    throw new AppError('RECOGNITION_FAILED', `script ${script} failed: ${error.message}`, { cause: error });
  }
}

function recognizeRotatedImage(context, imagePath, { script, rotation }) {
  if (rotation === 0) return callRecognizer(context, imagePath, script);
  return withTemporaryFile(context, 'jpg', async (rotatedPath) => {
    await convertImage(context, await context.fileStore.getFileUri(imagePath), rotatedPath, { rotation });
    return callRecognizer(context, rotatedPath, script);
  });
}

/** Converts the result for a turned copy into a layout of the page as it is displayed. */
function createLayout(result, imageRotation) {
  const rotation = (imageRotation + (result.rotation ?? 0)) % 360;
  return {
    ...rotateSize(result, imageRotation),
    lines: result.lines.map((line) => ({ ...line, ...unrotateBox(line, imageRotation) })),
    ...(rotation === 0 ? {} : { rotation }),
  };
}

async function createReading(context, imagePath, options) {
  const result = await recognizeRotatedImage(context, imagePath, options);
  const letterCount = countLetters(result.text);
  const hasLanguage = detectLanguage(result.text) !== UNDETERMINED_LANGUAGE;
  return {
    options,
    hasLanguage,
    layout: createLayout(result, options.rotation),
    confidence: result.confidence,
    rejectedLength: result.rejectedLength ?? 0,
    score: letterCount * result.confidence * (hasLanguage ? 1 : UNKNOWN_LANGUAGE_WEIGHT),
    isConclusive:
      hasLanguage && result.confidence >= CONCLUSIVE_CONFIDENCE && letterCount >= CONCLUSIVE_LETTER_COUNT,
  };
}

function selectBetterReading(best, candidate) {
  return candidate.score > best.score * MIN_IMPROVEMENT_FACTOR ? candidate : best;
}

/**
 * Returns `recognizePage(imagePath, { knownRotation })` for one manual. It resolves to the best reading:
 * { layout, confidence, rejectedLength, hasLanguage }. A page is first read with the script and rotation that
 * last worked. If that is not conclusive, the other scripts are tried, and then the other rotations.
 * With `knownRotation`, from a text layer, the page is read once.
 */
export function createPageRecognizer(context, signal) {
  const { scripts } = context.textRecognizer;
  let preferredOptions = { script: scripts[0], rotation: 0 };

  // All scripts are compared: the Chinese model reads enough of a Japanese page to look conclusive.
  async function tryOtherScripts(imagePath, firstReading) {
    let best = firstReading;
    for (const script of scripts.filter((other) => other !== firstReading.options.script)) {
      if (signal.aborted) break;
      best = selectBetterReading(best, await createReading(context, imagePath, { ...best.options, script }));
    }
    return best;
  }

  async function tryOtherRotations(imagePath, firstReading) {
    let best = firstReading;
    for (const rotation of ROTATIONS.filter((other) => other !== firstReading.options.rotation)) {
      if (best.isConclusive || signal.aborted) break;
      best = selectBetterReading(
        best,
        await createReading(context, imagePath, { ...best.options, rotation }),
      );
    }
    return best;
  }

  return async function recognizePage(imagePath, { knownRotation = null } = {}) {
    if (knownRotation !== null) {
      return createReading(context, imagePath, { ...preferredOptions, rotation: knownRotation });
    }
    const firstReading = await createReading(context, imagePath, preferredOptions);
    if (firstReading.isConclusive) return firstReading;
    const best = await tryOtherRotations(imagePath, await tryOtherScripts(imagePath, firstReading));
    if (best.isConclusive) preferredOptions = best.options;
    return best;
  };
}
