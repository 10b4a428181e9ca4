import { resolveLibraryPath } from '../../library/paths.js';
import { PAGE_IMAGE_DIMENSION } from '../../manuals/images.js';
import { withTemporaryFile } from '../../manuals/temporaryFile.js';
import { countLetters, detectLanguage, UNDETERMINED_LANGUAGE } from '../detectLanguage.js';
import { hasLargeImage } from './largeImages.js';
import { mergeLayouts } from './mergeLayouts.js';
import { createPageRecognizer } from './pageRecognizer.js';
import { createRecognitionPolicy } from './recognitionPolicy.js';
import { assessTextLayer } from './textLayer.js';
import { countLineCharacters, joinLineTexts } from './textQuality.js';

// Below this share of readable characters, a page is marked as hard to read.
const MIN_READABLE_CONFIDENCE = 0.7;
// A drawing yields a few stray characters. More than this many is writing.
const MIN_WRITING_LENGTH = 80;
const MIN_LANGUAGELESS_CONFIDENCE = 0.6;
// A shorter text layer may be a scanner's stamp, which says nothing about the scan's rotation.
const MIN_BODY_LETTER_COUNT = 80;
// A picture that adds fewer letters is an illustration, whose labels and misread strokes are left out.
const MIN_PICTURE_LETTER_COUNT = 60;

const DAMAGED_PAGE = {
  layout: { width: 1, height: 1, lines: [] },
  text: '',
  language: UNDETERMINED_LANGUAGE,
  ocrConfidence: 0,
  isHardToRead: true,
  hasUnreadWriting: false,
  isRecognized: false,
};

/** Where most of a page is unreadable and the rest is in no language, the rest is misread too. */
function discardNoise(reading) {
  if (reading.hasLanguage || reading.confidence >= MIN_LANGUAGELESS_CONFIDENCE) return reading;
  const rejectedLength = reading.rejectedLength + countLineCharacters(reading.layout.lines);
  return { ...reading, rejectedLength, layout: { ...reading.layout, lines: [] } };
}

function createRecognizedPage(layout, { rejectedLength }) {
  const text = joinLineTexts(layout.lines);
  const hasUnreadWriting = rejectedLength >= MIN_WRITING_LENGTH;
  const ocrConfidence = text === '' ? 0 : text.length / (text.length + rejectedLength);
  return {
    layout,
    text,
    language: detectLanguage(text),
    ocrConfidence,
    isHardToRead: text === '' || (hasUnreadWriting && ocrConfidence < MIN_READABLE_CONFIDENCE),
    hasUnreadWriting,
    isRecognized: true,
  };
}

function createTextLayerPage({ layout, language }) {
  const text = joinLineTexts(layout.lines);
  return {
    layout,
    text,
    language,
    ocrConfidence: 1,
    isHardToRead: false,
    hasUnreadWriting: false,
    isRecognized: false,
  };
}

function createPdfPageReader(context, pdfPath, recognizePage) {
  const { fileStore, pdfReader } = context;
  const policy = createRecognitionPolicy({
    measurePageGraphics: (pageNumber) => pdfReader.measurePageGraphics(pdfPath, pageNumber),
    hasLargeImage: () => hasLargeImage(fileStore, pdfPath),
  });

  function recognizePdfPage(pageNumber, { letterCount, layout }) {
    const knownRotation = letterCount >= MIN_BODY_LETTER_COUNT ? (layout.rotation ?? 0) : null;
    return withTemporaryFile(context, 'jpg', async (outputPath) => {
      await pdfReader.renderPage(pdfPath, pageNumber, { outputPath, maxDimension: PAGE_IMAGE_DIMENSION });
      return discardNoise(await recognizePage(outputPath, { knownRotation }));
    });
  }

  return async function readPdfPage(pageNumber) {
    let layerPage = DAMAGED_PAGE;
    try {
      const textLayer = assessTextLayer(await pdfReader.extractPageLayout(pdfPath, pageNumber));
      layerPage = createTextLayerPage(textLayer);
      const reason = await policy.findRecognitionReason(pageNumber, textLayer);
      if (reason === null) return layerPage;

      const reading = await recognizePdfPage(pageNumber, textLayer);
      const page = createRecognizedPage(mergeLayouts(textLayer, reading), reading);
      const addedLetterCount = countLetters(page.text) - textLayer.letterCount;
      policy.recordRecognition(reason, addedLetterCount);
      const isIllustration = reason === 'picture' && addedLetterCount < MIN_PICTURE_LETTER_COUNT;
      return isIllustration ? { ...layerPage, isRecognized: true } : page;
    } catch (error) {
      if (error.code === 'PDF_PAGE_DAMAGED') return { ...layerPage, isHardToRead: true };
      throw error;
    }
  };
}

/**
 * Returns `readPage({ pageNumber, imagePath })` for one manual. It resolves to { layout, text, language,
 * ocrConfidence, isHardToRead, hasUnreadWriting, isRecognized }. A damaged PDF page is marked, not thrown.
 */
export function createPageReader(context, manual, signal) {
  const recognizePage = createPageRecognizer(context, signal);
  if (manual.fileType === 'pdf') {
    const readPdfPage = createPdfPageReader(
      context,
      resolveLibraryPath(context, manual.filePath),
      recognizePage,
    );
    return (page) => readPdfPage(page.pageNumber);
  }
  return async function readPhoto({ imagePath }) {
    const reading = discardNoise(await recognizePage(resolveLibraryPath(context, imagePath)));
    return createRecognizedPage(reading.layout, reading);
  };
}
