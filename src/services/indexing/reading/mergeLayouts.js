import { foldText } from '../../foldText.js';
import { measureOverlap } from './boxes.js';
import { countLineCharacters, joinLineTexts } from './textQuality.js';

const MIN_DUPLICATE_OVERLAP = 0.4;
const MIN_SHARED_WORD_SHARE = 0.3;
const WORD_PATTERN = /[a-z\u0370-\ud7af]{3,}/g;

function listWords(lines) {
  return foldText(joinLineTexts(lines)).match(WORD_PATTERN) ?? [];
}

/** Returns true if the page shows words of a language, and its text layer holds other words. */
function isScrambled(textLayer, reading) {
  if (!textLayer.mayBeScrambled || !reading.hasLanguage) return false;
  const layerWords = new Set(listWords(textLayer.layout.lines));
  const shownWords = listWords(reading.layout.lines);
  return shownWords.filter((word) => layerWords.has(word)).length < MIN_SHARED_WORD_SHARE * shownWords.length;
}

function isCoveredBy(line, otherLines) {
  const overlap = otherLines.reduce((sum, otherLine) => sum + measureOverlap(line, otherLine), 0);
  return overlap >= MIN_DUPLICATE_OVERLAP;
}

/** A garbled line still has an exact baseline, size and font, which structure analysis relies on. */
function alignWithGarbledLine(line, garbledLines, rotation) {
  const garbledLine = garbledLines.find((candidate) => isCoveredBy(line, [candidate]));
  if (!garbledLine) return line;
  const { x, y, width, height, font } = garbledLine;
  return rotation % 180 === 0 ? { ...line, y, height, font } : { ...line, x, width, font };
}

/** Returns the text layer's readable lines, which are exact, plus the recognized lines that it lacks. */
export function mergeLayouts(textLayer, reading) {
  const { layout, garbledLines } = textLayer;
  const rotation = reading.layout.rotation ?? 0;
  // A scanner's stamp or page number can be upright on a sideways scan.
  const hasOtherRotation =
    rotation !== (layout.rotation ?? 0) &&
    countLineCharacters(reading.layout.lines) > countLineCharacters(layout.lines);
  if (hasOtherRotation || isScrambled(textLayer, reading)) return reading.layout;

  const addedLines = reading.layout.lines
    .filter((line) => !isCoveredBy(line, layout.lines))
    .map((line) => alignWithGarbledLine(line, garbledLines, rotation));
  return { ...layout, lines: [...layout.lines, ...addedLines] };
}
