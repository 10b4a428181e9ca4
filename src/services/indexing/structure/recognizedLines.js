// Makes OCR boxes behave like a text layer's: level, and one font size high.
import { computeQuantile, getCenterY } from './geometry.js';

const MAX_SKEW_SLOPE = 0.09;
const SKEW_SLOPE_STEP = 0.003;
const MIN_SKEW_LINE_COUNT = 5;
const EDGE_TOLERANCE = 0.3;
const SMALL_SIZE_QUANTILE = 0.25;

// A box's height depends on the letters in it, so a size counts as different only if its width agrees.
const MIN_LARGER_RATIO = 1.15;
const MAX_SMALLER_RATIO = 0.8;
const MIN_MEASURABLE_LENGTH = 4;
const MAX_SPECK_HEIGHT = 0.45;
const MAX_SPECK_LENGTH = 2;
const MIN_BODY_LINE_LENGTH = 15;
const MISREAD_BULLET_PATTERN =
  /^(?:[+.°¢©®=~«€#&:] ?|[emox] |[*»:3][k*%] |[I[D]?> )(?=[^»]*$)(?=[A-ZÀ-Þ][a-zà-ÿ'’])|^[+.°¢©®;]$/;
const MISREAD_SIGN_PATTERN =
  /^\S{1,3} (?=(?:WARNING|CAUTION|DANGER|WARNUNG|VORSICHT|ACHTUNG|AVERTISSEMENT|ATTENTION|NOTE|HINWEIS)\b)/;
const CAPITAL_PATTERN = /[A-ZÀ-Þ]/g;
const CAPITAL_EXTRA_WIDTH = 0.35;

/** Scores how well the left edges line up once `slope` is taken out: closer pairs count more. */
function scoreEdgeAlignment(lines, slope, tolerance) {
  const edges = lines
    .map((line) => line.left + slope * getCenterY(line))
    .sort((first, second) => first - second);
  let score = 0;
  for (let index = 0; index < edges.length; index += 1) {
    for (let next = index + 1; next < edges.length && edges[next] - edges[index] < tolerance; next += 1) {
      score += 1 - (edges[next] - edges[index]) / tolerance;
    }
  }
  return score;
}

/** Returns the slope of the baselines, positive where they fall to the right. */
function estimateSkewSlope(lines) {
  if (lines.length < MIN_SKEW_LINE_COUNT) return 0;
  const tolerance =
    EDGE_TOLERANCE *
    computeQuantile(
      lines.map((line) => line.size),
      SMALL_SIZE_QUANTILE,
    );
  let best = { slope: 0, score: scoreEdgeAlignment(lines, 0, tolerance) };
  for (let slope = -MAX_SKEW_SLOPE; slope <= MAX_SKEW_SLOPE; slope += SKEW_SLOPE_STEP) {
    const score = scoreEdgeAlignment(lines, slope, tolerance);
    if (score > best.score) best = { slope, score };
  }
  return best.slope;
}

function removeSkew(line, slope) {
  const shiftX = slope * getCenterY(line);
  const centerY = getCenterY(line) - (slope * (line.left + line.right)) / 2;
  return {
    ...resizeLine(line, centerY, line.size),
    font: null,
    left: line.left + shiftX,
    right: line.right + shiftX,
  };
}

function resizeLine(line, centerY, size) {
  return { ...line, top: centerY - size / 2, bottom: centerY + size / 2, size };
}

function measureCharacterWidth({ text, left, right }) {
  const capitalCount = text.match(CAPITAL_PATTERN)?.length ?? 0;
  return (right - left) / (text.length + CAPITAL_EXTRA_WIDTH * capitalCount);
}

function estimateSizeRatio(line, bodyHeight, bodyCharacterWidth) {
  if (line.text.length < MIN_MEASURABLE_LENGTH) return 1;
  const heightRatio = line.size / bodyHeight;
  const widthRatio = measureCharacterWidth(line) / bodyCharacterWidth;
  if (widthRatio >= MIN_LARGER_RATIO && heightRatio >= 1) {
    const ratio = Math.min(widthRatio, heightRatio * MIN_LARGER_RATIO);
    if (ratio >= MIN_LARGER_RATIO && heightRatio > 1) return ratio;
  }
  return Math.max(heightRatio, widthRatio) <= MAX_SMALLER_RATIO ? Math.max(heightRatio, widthRatio) : 1;
}

/** OCR reads bullets and warning signs as stray characters. */
function repairMarks(text) {
  return text.replace(MISREAD_SIGN_PATTERN, '').replace(MISREAD_BULLET_PATTERN, '• ').trim();
}

export function normalizeRecognizedLines(skewedLines) {
  const slope = estimateSkewSlope(skewedLines);
  const lines = skewedLines.map((line) => ({ ...removeSkew(line, slope), text: repairMarks(line.text) }));
  const longLines = lines.filter((line) => line.text.length >= MIN_BODY_LINE_LENGTH);
  const bodyLines = longLines.length > 0 ? longLines : lines;
  const bodyHeight = computeQuantile(
    bodyLines.map((line) => line.size),
    0.5,
  );
  const bodyCharacterWidth = computeQuantile(bodyLines.map(measureCharacterWidth), 0.5);
  return lines.map((line) => {
    // A speck is a bullet or dirt. As a bullet, it is dropped later if no text follows it.
    const isSpeck = line.size < MAX_SPECK_HEIGHT * bodyHeight && line.text.length <= MAX_SPECK_LENGTH;
    const size = bodyHeight * estimateSizeRatio(line, bodyHeight, bodyCharacterWidth);
    return resizeLine(isSpeck ? { ...line, text: '•' } : line, getCenterY(line), size);
  });
}
