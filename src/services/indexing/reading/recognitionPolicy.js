const MIN_SCAN_COVERAGE = 0.3;
const MIN_SCAN_COVERAGE_WITHOUT_TEXT = 0.03;
const MIN_OUTLINE_GLYPH_COUNT = 20;
// A cover often has outlined text, so one such page says nothing about the others.
const MIN_OUTLINED_PAGE_COUNT = 2;
const MIN_OUTLINED_LETTER_COUNT = 150;

/**
 * Decides, page by page, whether one PDF needs OCR. Measuring a page's graphics costs as much as extracting
 * its text, so full pages are measured only after the PDF has shown that it draws text as outlines.
 */
export function createRecognitionPolicy(measurePageGraphics) {
  let outlinedPageCount = 0;

  return {
    /** Returns 'garbled', 'scanned' or 'outlined', or null if the text layer is enough. */
    async findRecognitionReason(pageNumber, textLayer) {
      if (textLayer.garbledLines.length > 0 || textLayer.mayBeScrambled) return 'garbled';
      const usesOutlines = outlinedPageCount >= MIN_OUTLINED_PAGE_COUNT;
      if (!textLayer.mayBePartial && !usesOutlines) return null;

      const { imageCoverage, outlineGlyphCount } = await measurePageGraphics(pageNumber);
      if (imageCoverage >= (textLayer.isEmpty ? MIN_SCAN_COVERAGE_WITHOUT_TEXT : MIN_SCAN_COVERAGE))
        return 'scanned';
      // Drawings are filled shapes too, so shapes must otherwise outweigh the text layer.
      const minGlyphCount = Math.max(MIN_OUTLINE_GLYPH_COUNT, usesOutlines ? 0 : textLayer.letterCount);
      return outlineGlyphCount > minGlyphCount ? 'outlined' : null;
    },
    recordRecognition(reason, addedLetterCount) {
      if (reason === 'outlined' && addedLetterCount >= MIN_OUTLINED_LETTER_COUNT) outlinedPageCount += 1;
    },
  };
}
