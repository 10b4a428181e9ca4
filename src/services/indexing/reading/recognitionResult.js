import { isCodeLine } from '../errorCodes/codeSyntax.js';
import { rotateBox, rotateSize, roundFraction, unrotateBox } from './boxes.js';
import { countLineCharacters, isGarbledText, joinLineTexts } from './textQuality.js';

// In multiples of the line's height. A wider gap separates table cells or columns.
const MAX_WORD_GAP = 1.2;
const MIN_LINE_CONFIDENCE = 0.55;
// Parts of drawings are read as one or two characters.
const MAX_STRAY_LENGTH = 2;
const MIN_STRAY_CONFIDENCE = 0.75;
// In multiples of the line's height. Ascenders and descenders alone shift a word's centre by less.
const MIN_SKEW = 0.3;
const TABLE_BORDER_PATTERN = /^[|_\\]*$/;
const UNSPACED_SCRIPT_GAP_PATTERN = /([\u3000-\u9fff]) (?=[\u3000-\u9fff])/g;

function convertToFractions({ x, y, width, height }, imageSize) {
  return {
    x: x / imageSize.width,
    y: y / imageSize.height,
    width: width / imageSize.width,
    height: height / imageSize.height,
  };
}

/** Returns the clockwise turn that makes a line's words run to the right. */
function detectLineRotation(words) {
  const [first, last] = [words[0], words[words.length - 1]];
  const [deltaX, deltaY] = [last.x - first.x, last.y - first.y];
  if (Math.abs(deltaX) >= Math.abs(deltaY)) return deltaX >= 0 ? 0 : 180;
  return deltaY < 0 ? 90 : 270;
}

/** ML Kit reads sideways and inverted text, but does not report the angle. The order of the words shows it. */
function detectPageRotation(wordLines) {
  const wordCounts = { 0: 0, 90: 0, 180: 0, 270: 0 };
  for (const words of wordLines) wordCounts[detectLineRotation(words)] += words.length - 1;
  return [0, 90, 180, 270].reduce((best, rotation) =>
    wordCounts[rotation] > wordCounts[best] ? rotation : best,
  );
}

function splitAtWideGaps(words, uprightSize) {
  const lineHeight = Math.max(...words.map((word) => word.height)) * uprightSize.height;
  const runs = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const gap = previous ? (word.x - previous.x - previous.width) * uprightSize.width : Infinity;
    if (gap > MAX_WORD_GAP * lineHeight) runs.push([word]);
    else runs[runs.length - 1].push(word);
  });
  return runs;
}

/** Returns how far the line descends over its `width`, judged by the centres of its first and last words. */
function measureSkew(words, width) {
  const [first, last] = [words[0], words[words.length - 1]];
  const deltaX = last.x + last.width / 2 - (first.x + first.width / 2);
  const deltaY = last.y + last.height / 2 - (first.y + first.height / 2);
  return deltaX > 0 ? (deltaY / deltaX) * width : 0;
}

/**
 * The box has the tallest word's height around the words' mean centre; their union would grow with skew.
 * A tilted line also has `skew`, as a fraction of the upright page's height.
 */
function createLine(words, rotation) {
  const height = Math.max(...words.map((word) => word.height));
  const centerY = words.reduce((sum, word) => sum + word.y + word.height / 2, 0) / words.length;
  const x = Math.min(...words.map((word) => word.x));
  const width = Math.max(...words.map((word) => word.x + word.width)) - x;
  const text = words.map((word) => word.text).join(' ');
  const skew = roundFraction(measureSkew(words, width));
  return {
    text: text.replace(UNSPACED_SCRIPT_GAP_PATTERN, '$1'),
    ...unrotateBox({ x, y: centerY - height / 2, width, height }, rotation),
    ...(Math.abs(skew) >= MIN_SKEW * height ? { skew } : {}),
  };
}

function isReadable({ text }, words) {
  const weightedSum = words.reduce((sum, word) => sum + (word.confidence ?? 1) * word.text.length, 0);
  const confidence = weightedSum / countLineCharacters(words);
  if (confidence < MIN_LINE_CONFIDENCE) return false;
  const isStray = text.length <= MAX_STRAY_LENGTH && confidence < MIN_STRAY_CONFIDENCE;
  // An error code in a table cell is short, and is no word.
  return !(isStray || isGarbledText(text)) || isCodeLine(text);
}

/**
 * Builds a text recognizer's result. `wordLines` holds each line's words as { text, x, y, width, height,
 * confidence? } in pixels. `lines` has only the readable lines, and `rejectedLength` counts the characters of
 * the others. `confidence` is the readable share, because ML Kit reports none.
 */
export function createRecognitionResult(imageSize, wordLines) {
  const textLines = wordLines
    .map((words) => words.filter((word) => !TABLE_BORDER_PATTERN.test(word.text.trim())))
    .filter((words) => words.length > 0);
  const rotation = detectPageRotation(textLines);
  const turnUpright = (word) => ({ ...word, ...rotateBox(convertToFractions(word, imageSize), rotation) });
  const runs = textLines.flatMap((words) =>
    splitAtWideGaps(words.map(turnUpright), rotateSize(imageSize, rotation)),
  );

  const allLines = runs.map((words) => createLine(words, rotation));
  const lines = allLines.filter((line, index) => isReadable(line, runs[index]));
  const [readableLength, totalLength] = [lines, allLines].map(countLineCharacters);
  return {
    text: joinLineTexts(lines),
    confidence: totalLength === 0 ? 0 : readableLength / totalLength,
    rejectedLength: totalLength - readableLength,
    width: imageSize.width,
    height: imageSize.height,
    rotation,
    lines,
  };
}
