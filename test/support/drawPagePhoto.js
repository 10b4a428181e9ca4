import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const PHOTO_SIZE = { width: 1240, height: 1750 };
const FONT_FAMILY = 'PageSans';
const FONT_URL = new URL(
  '../../node_modules/pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf',
  import.meta.url,
);
const MARGIN = 120;
const LINE_HEIGHT = 62;

// A bundled font makes the photos the same on every machine.
GlobalFonts.registerFromPath(fileURLToPath(FONT_URL), FONT_FAMILY);

/** Returns a JPEG file, as Playwright's file chooser takes it, of a slightly skewed page on a table. */
export function drawPagePhoto(name, { heading, lines }) {
  const canvas = createCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height);
  const graphics = canvas.getContext('2d');
  graphics.fillStyle = '#c9bba5';
  graphics.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  graphics.rotate(0.01);
  graphics.fillStyle = '#f7f4ec';
  graphics.fillRect(40, 20, PHOTO_SIZE.width - 60, PHOTO_SIZE.height - 60);
  graphics.fillStyle = '#1d1d1f';
  graphics.font = `bold 56px ${FONT_FAMILY}`;
  graphics.fillText(heading, MARGIN, 200);
  graphics.font = `40px ${FONT_FAMILY}`;
  lines.forEach((line, index) => graphics.fillText(line, MARGIN, 310 + index * LINE_HEIGHT));
  return { name, mimeType: 'image/jpeg', buffer: canvas.toBuffer('image/jpeg') };
}
