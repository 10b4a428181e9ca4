import PQueue from 'p-queue';
import { recognizeText } from 'rn-mlkit-ocr';
import { createRecognitionResult } from '../services/indexing/reading/recognitionResult.js';

const SCRIPTS = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'];

function listWordLines({ blocks }) {
  return blocks
    .flatMap((block) => block.lines)
    .map((line) => line.elements.map(({ text, frame }) => ({ text, ...frame })));
}

/** Returns the ML Kit recognizer. It takes one image at a time, because each is held as a full bitmap. */
export function createTextRecognizer({ fileStore, imageProcessor }) {
  const queue = new PQueue({ concurrency: 1 });
  return {
    scripts: SCRIPTS,
    recognizeText: (path, { script = SCRIPTS[0] } = {}) =>
      queue.add(async () => {
        const result = await recognizeText(await fileStore.getFileUri(path), script);
        return createRecognitionResult(await imageProcessor.getImageSize(path), listWordLines(result));
      }),
  };
}
