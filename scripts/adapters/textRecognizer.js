import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadImage } from '@napi-rs/canvas';
import { createTesseract, TESSERACT_LANGUAGES } from '../../dev/standIns/tesseract.js';
import { createRecognitionResult } from '../../src/services/indexing/reading/recognitionResult.js';

const require = createRequire(import.meta.url);

/** tesseract.js reads all languages from one directory, and each has its own package. */
function collectLanguageData() {
  const directory = fs.mkdtempSync(join(tmpdir(), 'dogear-tessdata-'));
  for (const language of TESSERACT_LANGUAGES) {
    const fileName = `${language}.traineddata.gz`;
    fs.copyFileSync(
      require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`),
      join(directory, fileName),
    );
  }
  return directory;
}

async function readThroughCache(cacheDirectory, imageBytes, recognize) {
  const cachePath = join(cacheDirectory, `${createHash('sha256').update(imageBytes).digest('hex')}.json`);
  if (fs.existsSync(cachePath)) return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  const result = await recognize(imageBytes);
  // The rename keeps a parallel run from reading a partial file.
  const partialPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(cacheDirectory, { recursive: true });
  fs.writeFileSync(partialPath, JSON.stringify(result));
  fs.renameSync(partialPath, cachePath);
  return result;
}

/** Returns a tesseract.js recognizer. With `cacheDirectory`, output is cached by the image's content hash. */
export function createNodeTextRecognizer({ fileStore, cacheDirectory }) {
  let languageDirectory = null;
  let tesseract = null;

  async function recognize(imageBytes) {
    languageDirectory ??= collectLanguageData();
    tesseract ??= createTesseract({ langPath: languageDirectory });
    const { width, height } = await loadImage(imageBytes);
    return { width, height, wordLines: await tesseract.recognizeWordLines(imageBytes) };
  }

  return {
    scripts: ['latin'],
    async recognizeText(path) {
      const imageBytes = Buffer.from(await fileStore.readRange(path, 0, await fileStore.getFileSize(path)));
      const output = await (cacheDirectory
        ? readThroughCache(cacheDirectory, imageBytes, recognize)
        : recognize(imageBytes));
      return createRecognitionResult(output, output.wordLines);
    },
    async close() {
      await tesseract?.close();
      if (languageDirectory) fs.rmSync(languageDirectory, { recursive: true, force: true });
    },
  };
}
