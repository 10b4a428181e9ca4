export const PLATE_SIZE = { width: 360, height: 200 };

const METAL_COLOR = '#d9dcdf';
const INK_COLOR = '#1b1c1f';
const MARGIN = 22;
const LINES = [
  { text: 'Brand: Norda', y: 48, font: 'bold 22px' },
  { text: 'Model: OV-720', y: 80, font: 'bold 17px' },
  { text: '220-240 V   50 Hz   3400 W   Made in Sweden', y: 104, font: '13px' },
  { text: 'Serial No: 4471 208 935', y: 176, font: 'bold 17px' },
];
const BARCODE = {
  y: 118,
  height: 32,
  moduleWidth: 1.5,
  barWidths: '2113122141123112213114122131121312214113',
};

function drawBarcode(graphics) {
  let x = MARGIN;
  for (const barWidth of [...BARCODE.barWidths].map(Number)) {
    graphics.fillRect(x, BARCODE.y, barWidth * BARCODE.moduleWidth, BARCODE.height);
    x += (barWidth + 2) * BARCODE.moduleWidth;
  }
}

/** Draws an invented oven's rating plate on a 2D canvas context. */
export function drawRatingPlate(graphics) {
  graphics.fillStyle = METAL_COLOR;
  graphics.fillRect(0, 0, PLATE_SIZE.width, PLATE_SIZE.height);
  graphics.fillStyle = INK_COLOR;
  for (const { text, y, font } of LINES) {
    graphics.font = `${font} Helvetica, Arial, sans-serif`;
    graphics.fillText(text, MARGIN, y);
  }
  drawBarcode(graphics);
}
