function traceRectangle(x, y, width, height) {
  return `M${x} ${y} h${width} v${height} h${-width} Z`;
}

function traceCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0`;
}

const CABINET = [traceRectangle(10, 10, 140, 170), 'M10 44 H150', traceCircle(30, 27, 7)];
const DISPLAY = traceRectangle(96, 20, 40, 14);

/** SVG paths of the cover drawings, in a 160 by 190 point area. */
export const ILLUSTRATIONS = {
  dishwasher: [...CABINET, DISPLAY, traceRectangle(45, 56, 70, 7), 'M10 164 H150', traceCircle(52, 27, 3)],
  washer: [
    ...CABINET,
    DISPLAY,
    traceCircle(80, 110, 48),
    traceCircle(80, 110, 36),
    'M46 116 q17 -14 34 0 q17 14 34 0',
  ],
  dryer: [
    ...CABINET,
    DISPLAY,
    traceCircle(80, 110, 48),
    'M68 88 q-12 11 0 22 q12 11 0 22 M92 88 q-12 11 0 22 q12 11 0 22',
  ],
  fridge: [
    traceRectangle(32, 0, 96, 186),
    'M32 116 H128',
    'M44 66 V104 M44 128 V152',
    traceRectangle(84, 16, 30, 12),
  ],
  coffeeMachine: [
    'M20 20 H140 V180 H20 V164 H104 V70 H20 Z',
    traceCircle(42, 44, 8),
    traceCircle(68, 44, 8),
    traceRectangle(50, 70, 22, 16),
    'M42 124 H80 V146 q0 16 -19 16 q-19 0 -19 -16 Z M80 130 q16 0 14 11 q-2 9 -14 9',
  ],
};
