import { resolveLibraryPath } from '../../library/paths.js';
import { PAGE_IMAGE_DIMENSION } from '../../manuals/images.js';
import { withTemporaryFile } from '../../manuals/temporaryFile.js';
import { detectLanguage, UNDETERMINED_LANGUAGE } from '../detectLanguage.js';
import { mergeLayouts } from './mergeLayouts.js';
import { createPageRecognizer } from './pageRecognizer.js';
import { assessTextLayer, mayGraphicsHoldText } from './textLayer.js';
import { countLineCharacters, joinLineTexts } from './textQuality.js';

// Below this share of readable characters, a page is marked as hard to read.
const MIN_READABLE_CONFIDENCE = 0.7;
// A drawing yields a few stray characters. More than this many is writing.
const MIN_WRITING_LENGTH = 80;
const MIN_LANGUAGELESS_CONFIDENCE = 0.6;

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

/**
 * Returns `readPage({ pageNumber, imagePath })` for one manual. It resolves to { layout, text, language,
 * ocrConfidence, isHardToRead, hasUnreadWriting, isRecognized }. A damaged PDF page is marked, not thrown.
 */
export function createPageReader(context, manual, signal) {
  const { pdfReader } = context;
  const recognizePage = createPageRecognizer(context, signal);

  async function readPhoto(imagePath) {
    const reading = discardNoise(await recognizePage(resolveLibraryPath(context, imagePath)));
    return createRecognizedPage(reading.layout, reading);
  }

  async function needsRecognition(pdfPath, pageNumber, textLayer) {
    if (textLayer.garbledLines.length > 0 || textLayer.mayBeScrambled) return true;
    if (!textLayer.mayBePartial) return false;
    return mayGraphicsHoldText(textLayer, await pdfReader.measurePageGraphics(pdfPath, pageNumber));
  }

  async function readPdfPage(pdfPath, pageNumber) {
    const textLayer = assessTextLayer(await pdfReader.extractPageLayout(pdfPath, pageNumber));
    if (!(await needsRecognition(pdfPath, pageNumber, textLayer))) return createTextLayerPage(textLayer);

    const reading = await withTemporaryFile(context, 'jpg', async (outputPath) => {
      await pdfReader.renderPage(pdfPath, pageNumber, { outputPath, maxDimension: PAGE_IMAGE_DIMENSION });
      const isLayerReliable = textLayer.language !== UNDETERMINED_LANGUAGE && !textLayer.isEmpty;
      const knownRotation = isLayerReliable ? (textLayer.layout.rotation ?? 0) : null;
      return discardNoise(await recognizePage(outputPath, { knownRotation }));
    });
    return createRecognizedPage(mergeLayouts(textLayer, reading), reading);
  }

  return async function readPage({ pageNumber, imagePath }) {
    if (imagePath) return readPhoto(imagePath);
    try {
      return await readPdfPage(resolveLibraryPath(context, manual.filePath), pageNumber);
    } catch (error) {
      if (error.code === 'PDF_PAGE_DAMAGED') return DAMAGED_PAGE;
      throw error;
    }
  };
}
