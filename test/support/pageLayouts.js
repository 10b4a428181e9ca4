// Typesets small pages for the structure and error code tests. Positions and sizes are in points.

const PAGE_SIZE = { width: 595, height: 842 };
const BODY_SIZE = 10;
const CHARACTER_WIDTH = 0.5;
const CELL_GAP = 12;

export const BOLD = 1;

export function placeLine(text, x, y, { size = BODY_SIZE, font = 0 } = {}) {
  return { text, x, y, width: text.length * CHARACTER_WIDTH * size, height: size, font };
}

/** Sets `texts` one below the other. An empty text leaves a blank line. */
export function placeLines(texts, x, y, { leading = 12, ...style } = {}) {
  return texts
    .map((text, index) => placeLine(text, x, y + index * leading, style))
    .filter(({ text }) => text);
}

/** Breaks text at '\n', and between words where a line would exceed `width`. */
export function wrapText(text, width) {
  const maxLength = Math.floor(width / (CHARACTER_WIDTH * BODY_SIZE));
  return text.split('\n').flatMap((paragraph) =>
    paragraph.split(' ').reduce((lines, word) => {
      const fits = lines.length > 0 && lines.at(-1).length + 1 + word.length <= maxLength;
      return fits ? [...lines.slice(0, -1), `${lines.at(-1)} ${word}`] : [...lines, word];
    }, []),
  );
}

/** Sets rows of cell texts, cell after cell as a word processor draws them. `align` is 'top' or 'center'. */
export function placeTable(rows, { x = 50, y = 130, widths, align = 'top', padding = 6, leading = 12 }) {
  const lines = [];
  let rowTop = y;
  for (const row of rows) {
    const cells = row.map((text, index) => wrapText(text, widths[index] - CELL_GAP));
    const lineCount = Math.max(...cells.map((cell) => cell.length));
    let left = x;
    for (const [index, cell] of cells.entries()) {
      const offset = align === 'center' ? ((lineCount - cell.length) * leading) / 2 : 0;
      lines.push(...placeLines(cell, left, rowTop + offset, { leading }));
      left += widths[index];
    }
    rowTop += lineCount * leading + padding;
  }
  return lines;
}

export function placeTitle(text, y = 100) {
  return placeLine(text, 50, y, { size: 15, font: BOLD });
}

/** Returns the PageLayout of a text layer that draws `lines` (nested arrays) in the given order. */
export function createLayout(...lines) {
  return {
    ...PAGE_SIZE,
    lines: lines.flat(2).map(({ x, y, width, height, ...line }) => ({
      ...line,
      x: x / PAGE_SIZE.width,
      y: y / PAGE_SIZE.height,
      width: width / PAGE_SIZE.width,
      height: height / PAGE_SIZE.height,
    })),
  };
}

/** Returns `layout` as OCR sees it in a photo: no fonts, lines in column order, turned by `skewDegrees`. */
export function photographLayout(layout, skewDegrees = 0) {
  const slope = Math.tan((skewDegrees * Math.PI) / 180);
  const aspectRatio = layout.width / layout.height;
  const lines = layout.lines.map(({ text, x, y, width, height }) => ({
    text,
    x: x - (slope * (y - 0.5)) / aspectRatio,
    y: y + slope * (x + width / 2 - 0.5) * aspectRatio,
    width,
    height: height * (/[gjpqy]/.test(text) ? 0.95 : 0.75),
  }));
  return { ...layout, lines: lines.sort((first, second) => first.x - second.x) };
}

export function createPages(layouts, language = 'en') {
  return layouts.map((layout, index) => ({ pageNumber: index + 1, language, layout }));
}
