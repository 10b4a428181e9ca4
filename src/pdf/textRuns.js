import { decodeGlyphIndexFonts, removeInlineIcons, replaceTickGlyphs } from './decodeGlyphs.js';

const MAX_SKEW_DEGREES = 8;
const MAX_OVERPRINT_SHIFT = 0.12;
const INVISIBLE_PATTERN = /[\u200b\u2060\ufeff]/g;

function multiplyMatrices([a, b, c, d, e, f], [g, h, i, j, k, l]) {
  return [a * g + c * h, b * g + d * h, a * i + c * j, b * i + d * j, a * k + c * l + e, b * k + d * l + f];
}

/** Turns a point of the displayed page clockwise by `rotation`, so that text of that rotation runs to the right. */
function rotatePoint(x, y, rotation, viewport) {
  if (rotation === 90) return [viewport.height - y, x];
  if (rotation === 180) return [viewport.width - x, viewport.height - y];
  if (rotation === 270) return [y, viewport.width - x];
  return [x, y];
}

/**
 * Converts a pdf.js text item to { text, left, right, baseline, size, fontName, rotation } in upright points.
 * Returns null for blank, diagonal (watermark) and off-page text.
 */
function createTextRun(item, viewport) {
  const text = item.str.replace(INVISIBLE_PATTERN, '');
  if (text.trim() === '') return null;
  const [a, b, c, d, x, y] = multiplyMatrices(viewport.transform, item.transform);
  const size = Math.hypot(c, d);
  if (size === 0 || x < -size || y < 0 || x > viewport.width || y > viewport.height + size) return null;

  const degrees = (Math.atan2(-b, a) * 180) / Math.PI;
  const quarterTurns = Math.round(degrees / 90);
  if (Math.abs(degrees - quarterTurns * 90) > MAX_SKEW_DEGREES) return null;
  const rotation = ((quarterTurns + 4) % 4) * 90;
  const [left, baseline] = rotatePoint(x, y, rotation, viewport);
  return { text, left, right: left + item.width, baseline, size, fontName: item.fontName, rotation };
}

function isOverprint(run, other) {
  const maxShift = MAX_OVERPRINT_SHIFT * run.size;
  return (
    Math.abs(run.left - other.left) < maxShift &&
    Math.abs(run.baseline - other.baseline) < maxShift &&
    run.text === other.text
  );
}

/** Returns the readable runs of a page in drawing order. Text drawn twice (shadows, false bold) counts once. */
export function createTextRuns(items, viewport) {
  const runsByBaseline = new Map();
  const runs = [];
  for (const item of items) {
    const run = createTextRun(item, viewport);
    if (!run) continue;
    const baseline = Math.round(run.baseline);
    const isRepeated = (offset) =>
      runsByBaseline.get(baseline + offset)?.some((other) => isOverprint(run, other));
    if (isRepeated(0) || isRepeated(-1) || isRepeated(1)) continue;
    if (!runsByBaseline.has(baseline)) runsByBaseline.set(baseline, []);
    runsByBaseline.get(baseline).push(run);
    runs.push(run);
  }
  return replaceTickGlyphs(removeInlineIcons(decodeGlyphIndexFonts(runs)));
}
