import { createWorker, OEM, PSM } from 'tesseract.js';

export const TESSERACT_LANGUAGES = ['eng', 'deu', 'fra'];

// Tesseract's models have no bullet, and read one as the nearest character.
const MISREAD_BULLET_PATTERN = /^[e«»°©®¢*+]$/;

function convertWord({ text, confidence, bbox }, index) {
  const isBullet = index === 0 && MISREAD_BULLET_PATTERN.test(text);
  return {
    text: isBullet ? '•' : text,
    confidence: confidence / 100,
    x: bbox.x0,
    y: bbox.y0,
    width: bbox.x1 - bbox.x0,
    height: bbox.y1 - bbox.y0,
  };
}

/** Starts tesseract.js on first use. `paths` holds its workerPath, corePath and langPath, all local. */
export function createTesseract(paths) {
  let workerPromise = null;

  async function startWorker() {
    // Without an errorHandler, a failed job also throws outside its promise.
    const options = { ...paths, cacheMethod: 'none', errorHandler: () => {} };
    const worker = await createWorker(TESSERACT_LANGUAGES, OEM.LSTM_ONLY, options);
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.AUTO,
      user_defined_dpi: '220',
      debug_file: '/dev/null',
    });
    return worker;
  }

  return {
    /** Returns the `wordLines` that createRecognitionResult takes. */
    async recognizeWordLines(image) {
      workerPromise ??= startWorker();
      const { data } = await (await workerPromise).recognize(image, {}, { text: false, blocks: true });
      const lines = (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines);
      return lines.map((line) => line.words.map(convertWord));
    },
    async close() {
      await (await workerPromise)?.terminate();
      workerPromise = null;
    },
  };
}
