const MIN_SCAN_COVERAGE = 0.3;
const MIN_SCAN_COVERAGE_WITHOUT_TEXT = 0.03;
const MIN_PICTURE_COVERAGE = 0.08;
// Under a full text layer, an image of the whole page is a background, or a scan that is already searchable.
const MIN_BACKGROUND_COVERAGE = 0.9;
const MIN_OUTLINE_GLYPH_COUNT = 20;
// A cover often has outlined text, so one such page says nothing about the others.
const MIN_OUTLINED_PAGE_COUNT = 2;
const MIN_OUTLINED_LETTER_COUNT = 150;
// After this many short pages in a row without graphics, a short page is taken as the end of a section.
const MAX_PLAIN_PAGE_COUNT = 12;
// A header, a heading and a caption. A page with no more than this is always measured.
const MAX_CAPTION_LETTER_COUNT = 150;

function isScanned({ isEmpty, mayBePartial }, imageCoverage) {
  return mayBePartial && imageCoverage >= (isEmpty ? MIN_SCAN_COVERAGE_WITHOUT_TEXT : MIN_SCAN_COVERAGE);
}

function isOutlined({ letterCount, mayBePartial }, outlineGlyphCount, usesOutlines) {
  // Drawings are filled shapes too, so shapes must otherwise outweigh a partial text layer.
  const outweighsText = mayBePartial && outlineGlyphCount > letterCount;
  return outlineGlyphCount > MIN_OUTLINE_GLYPH_COUNT && (usesOutlines || outweighsText);
}

function classifyGraphics(textLayer, { imageCoverage, outlineGlyphCount }, usesOutlines) {
  if (isScanned(textLayer, imageCoverage)) return 'scanned';
  if (isOutlined(textLayer, outlineGlyphCount, usesOutlines)) return 'outlined';
  return imageCoverage >= MIN_PICTURE_COVERAGE && imageCoverage < MIN_BACKGROUND_COVERAGE ? 'picture' : null;
}

/**
 * Decides, page by page, whether one PDF needs OCR. `measurePageGraphics(pageNumber)` costs as much as
 * extracting the page's text, so it is called only where the text layer leaves space for more text, and where
 * the earlier pages or `hasLargeImage()` suggest that there is some.
 */
export function createRecognitionPolicy({ measurePageGraphics, hasLargeImage }) {
  let outlinedPageCount = 0;
  let plainPageCount = 0;
  let largeImageSearch = null;

  const usesOutlines = () => outlinedPageCount >= MIN_OUTLINED_PAGE_COUNT;

  async function needsMeasurement({ letterCount, mayBePartial, hasSpaceForPicture }) {
    if (usesOutlines() || letterCount <= MAX_CAPTION_LETTER_COUNT) return true;
    if (mayBePartial && plainPageCount < MAX_PLAIN_PAGE_COUNT) return true;
    if (!hasSpaceForPicture) return false;
    largeImageSearch ??= hasLargeImage();
    return largeImageSearch;
  }

  return {
    /** Returns 'garbled', 'scanned', 'outlined' or 'picture', or null if the text layer is enough. */
    async findRecognitionReason(pageNumber, textLayer) {
      if (textLayer.garbledLines.length > 0 || textLayer.mayBeScrambled) return 'garbled';
      if (!(await needsMeasurement(textLayer))) return null;

      const reason = classifyGraphics(textLayer, await measurePageGraphics(pageNumber), usesOutlines());
      if (textLayer.mayBePartial) plainPageCount = reason === null ? plainPageCount + 1 : 0;
      return reason;
    },
    recordRecognition(reason, addedLetterCount) {
      if (reason === 'outlined' && addedLetterCount >= MIN_OUTLINED_LETTER_COUNT) outlinedPageCount += 1;
    },
  };
}
