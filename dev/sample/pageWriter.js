// The package's ES build imports tslib 1 in a way that Metro cannot load, so this names the CommonJS build.
import { rgb } from 'pdf-lib/cjs/index.js';

export const PAGE_WIDTH = 360;
export const PAGE_HEIGHT = 520;
export const MARGIN = 24;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const BODY_SIZE = 11;
export const LINE_HEIGHT = 15;
export const TEXT_COLOR = rgb(0.12, 0.12, 0.14);

/** Wraps a pdf-lib page in drawing functions that measure `top` down from the top edge. */
export function createPageWriter(page, fonts) {
  function measureText(text, { size = BODY_SIZE, weight = 'regular' } = {}) {
    return fonts[weight].widthOfTextAtSize(text, size);
  }

  function wrapText(text, width) {
    const lines = [];
    for (const word of text.split(' ')) {
      const extendedLine = `${lines.at(-1)} ${word}`;
      if (lines.length > 0 && measureText(extendedLine) <= width) lines[lines.length - 1] = extendedLine;
      else lines.push(word);
    }
    return lines;
  }

  function drawText(text, { x = MARGIN, top, size = BODY_SIZE, weight = 'regular', color = TEXT_COLOR }) {
    page.drawText(text, { x, y: PAGE_HEIGHT - top - size, size, font: fonts[weight], color });
  }

  /** Returns the height of the lines. */
  function drawLines(lines, { top, ...options }) {
    lines.forEach((line, index) => drawText(line, { ...options, top: top + index * LINE_HEIGHT }));
    return lines.length * LINE_HEIGHT;
  }

  function drawRectangle({ top, height, ...options }) {
    page.drawRectangle({ y: PAGE_HEIGHT - top - height, height, ...options });
  }

  function drawPath(path, { top, ...options }) {
    page.drawSvgPath(path, { y: PAGE_HEIGHT - top, ...options });
  }

  return { measureText, wrapText, drawText, drawLines, drawRectangle, drawPath };
}
