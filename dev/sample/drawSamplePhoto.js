import { drawChapter } from './createManualPdf.js';
import { drawRatingPlate, PLATE_SIZE } from './drawRatingPlate.js';
import { createPageWriter, PAGE_HEIGHT, PAGE_WIDTH } from './pageWriter.js';
import { SAMPLE_MANUALS } from './sampleManuals.js';

const PIXELS_PER_POINT = 3;
const PAPER_COLOR = '#f6f2ea';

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

function drawManualPage(graphics, shotIndex) {
  const { chapters } = SAMPLE_MANUALS.dishwasher;
  graphics.fillStyle = PAPER_COLOR;
  graphics.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  drawChapter(createCanvasWriter(graphics), chapters[shotIndex % chapters.length]);
}

const SUBJECTS = {
  manual: { width: PAGE_WIDTH, height: PAGE_HEIGHT, draw: drawManualPage },
  label: { ...PLATE_SIZE, draw: drawRatingPlate },
};

/** Returns a JPEG data URI of a rating plate (subject 'label') or of a printed manual's page ('manual'). */
export function drawSamplePhoto(subject, shotIndex) {
  const { width, height, draw } = SUBJECTS[subject];
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_PER_POINT;
  canvas.height = height * PIXELS_PER_POINT;
  const graphics = canvas.getContext('2d');
  graphics.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  draw(graphics, shotIndex);
  return canvas.toDataURL('image/jpeg', 0.9);
}
