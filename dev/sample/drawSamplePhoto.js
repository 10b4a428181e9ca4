import { drawChapter } from './createManualPdf.js';
import { createPageWriter, PAGE_HEIGHT, PAGE_WIDTH } from './pageWriter.js';
import { SAMPLE_MANUALS } from './sampleManuals.js';

const PIXELS_PER_POINT = 3;
const PAPER_COLOR = '#f6f2ea';
const RATING_PLATE = {
  title: 'NORDA',
  blocks: [
    { heading: 'Model: OV-720' },
    { heading: 'Serial No: 4471 208 935' },
    { text: '220-240 V   50 Hz   3400 W' },
    { text: 'Made in Sweden' },
  ],
};

function formatColor({ red, green, blue }) {
  return `rgb(${red * 255}, ${green * 255}, ${blue * 255})`;
}

/** Implements, on a 2D canvas context, the part of pdf-lib's page and font API that a chapter uses. */
function createCanvasWriter(graphics) {
  function createFont(weight) {
    function applyFont(size) {
      graphics.font = `${weight} ${size}px Helvetica, Arial, sans-serif`;
    }
    function widthOfTextAtSize(text, size) {
      applyFont(size);
      return graphics.measureText(text).width;
    }
    return { applyFont, widthOfTextAtSize };
  }

  const page = {
    drawText(text, { x, y, size, font, color }) {
      font.applyFont(size);
      graphics.fillStyle = formatColor(color);
      graphics.fillText(text, x, PAGE_HEIGHT - y);
    },
    drawRectangle({ x, y, width, height, color, borderWidth }) {
      graphics.fillStyle = color ? formatColor(color) : PAPER_COLOR;
      graphics.fillRect(x, PAGE_HEIGHT - y - height, width, height);
      if (borderWidth) graphics.strokeRect(x, PAGE_HEIGHT - y - height, width, height);
    },
  };
  return createPageWriter(page, { regular: createFont('normal'), bold: createFont('bold') });
}

/** Returns a JPEG data URI of a rating plate (subject 'label') or of the next page of a printed manual. */
export function drawSamplePhoto(subject, shotIndex) {
  const { chapters } = SAMPLE_MANUALS.dishwasher;
  const isLabel = subject === 'label';
  const canvas = document.createElement('canvas');
  canvas.width = (isLabel ? PAGE_WIDTH * 0.7 : PAGE_WIDTH) * PIXELS_PER_POINT;
  canvas.height = (isLabel ? PAGE_HEIGHT / 3 : PAGE_HEIGHT) * PIXELS_PER_POINT;
  const graphics = canvas.getContext('2d');
  graphics.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  graphics.fillStyle = PAPER_COLOR;
  graphics.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  drawChapter(createCanvasWriter(graphics), isLabel ? RATING_PLATE : chapters[shotIndex % chapters.length]);
  return canvas.toDataURL('image/jpeg', 0.9);
}
