const MIN_SCAN_COVERAGE = 0.3;
const MIN_SCAN_COVERAGE_WITHOUT_TEXT = 0.03;
const MIN_OUTLINE_GLYPH_COUNT = 20;
// A cover often has outlined text, so one such page says nothing about the others.
const MIN_OUTLINED_PAGE_COUNT = 2;
const MIN_OUTLINED_LETTER_COUNT = 150;
// After this many short pages in a row without graphics, a short page is taken as the end of a section.
const MAX_PLAIN_PAGE_COUNT = 12;
// A header, a heading and a caption. A page with no more than this is always measured.
const MAX_CAPTION_LETTER_COUNT = 150;

function classifyGraphics(textLayer, { imageCoverage, outlineGlyphCount }, usesOutlines) {
  if (imageCoverage >= (textLayer.isEmpty ? MIN_SCAN_COVERAGE_WITHOUT_TEXT : MIN_SCAN_COVERAGE))
    return 'scanned';
  // Drawings are filled shapes too, so shapes must otherwise outweigh the text layer.
  const minGlyphCount = Math.max(MIN_OUTLINE_GLYPH_COUNT, usesOutlines ? 0 : textLayer.letterCount);
  return outlineGlyphCount > minGlyphCount ? 'outlined' : null;
}

/**
 * Decides, page by page, whether one PDF needs OCR. Measuring a page's graphics costs as much as extracting
 * its text, so which pages are measured depends on what the earlier ones held.
 */
export function createRecognitionPolicy(measurePageGraphics) {
  let outlinedPageCount = 0;
  let plainPageCount = 0;

  return {
    /** Returns 'garbled', 'scanned' or 'outlined', or null if the text layer is enough. */
    async findRecognitionReason(pageNumber, textLayer) {
      if (textLayer.garbledLines.length > 0 || textLayer.mayBeScrambled) return 'garbled';
      const usesOutlines = outlinedPageCount >= MIN_OUTLINED_PAGE_COUNT;
      const needsMeasurement =
        usesOutlines ||
        textLayer.letterCount <= MAX_CAPTION_LETTER_COUNT ||
        (textLayer.mayBePartial && plainPageCount < MAX_PLAIN_PAGE_COUNT);
      if (!needsMeasurement) return null;

      const reason = classifyGraphics(textLayer, await measurePageGraphics(pageNumber), usesOutlines);
      plainPageCount = reason === null ? plainPageCount + 1 : 0;
      return reason;
    },
    recordRecognition(reason, addedLetterCount) {
      if (reason === 'outlined' && addedLetterCount >= MIN_OUTLINED_LETTER_COUNT) outlinedPageCount += 1;
    },
  };
}
