// Draws the app icon and its variants into src/assets. Run `node scripts/draw-icons.js` after a change here.
import { writeFileSync } from 'node:fs';
import { createCanvas, Path2D } from '@napi-rs/canvas';

// Coordinates are on a 1024 x 1024 grid.
const GRID_SIZE = 1024;
const PAGE_PATH = 'M346 212H566L758 404V732Q758 812 678 812H346Q266 812 266 732V292Q266 212 346 212Z';
const FOLD_PATH = 'M566 212L758 404H630Q566 404 566 340Z';
const FOLD_EDGE_PATH = 'M566 200V340Q566 404 630 404H770';
const TEXT_LINES = [
  { y: 486, width: 324, color: '#7C3AED' },
  { y: 582, width: 324, color: '#C4B5FD' },
  { y: 678, width: 200, color: '#C4B5FD' },
];
// Android masks adaptive and splash icons to a circle of two thirds of the canvas.
const MASK_SAFE_SCALE = 0.68;

function fillCircle(context, x, y, radius) {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawGradient(context) {
  const gradient = context.createLinearGradient(0, 0, GRID_SIZE, GRID_SIZE);
  gradient.addColorStop(0, '#5B21B6');
  gradient.addColorStop(0.5, '#7C3AED');
  gradient.addColorStop(1, '#DB2777');
  context.fillStyle = gradient;
  context.fillRect(0, 0, GRID_SIZE, GRID_SIZE);
  context.fillStyle = 'rgba(255, 255, 255, 0.08)';
  fillCircle(context, 940, 90, 400);
  fillCircle(context, 150, 1040, 280);
}

function fillTextLine(context, { y, width }) {
  context.beginPath();
  context.roundRect(350, y, width, 44, 22);
  context.fill();
}

function drawPage(context) {
  context.save();
  Object.assign(context, { shadowColor: 'rgba(31, 22, 51, 0.3)', shadowBlur: 44, shadowOffsetY: 20 });
  context.fillStyle = '#FFFFFF';
  context.fill(new Path2D(PAGE_PATH));
  context.restore();
  context.fillStyle = '#F9A8D4';
  context.fill(new Path2D(FOLD_PATH));
  for (const line of TEXT_LINES) {
    context.fillStyle = line.color;
    fillTextLine(context, line);
  }
}

function drawPageSilhouette(context) {
  context.fillStyle = '#FFFFFF';
  context.fill(new Path2D(PAGE_PATH));
  context.globalCompositeOperation = 'destination-out';
  context.lineWidth = 30;
  context.stroke(new Path2D(FOLD_EDGE_PATH));
  TEXT_LINES.forEach((line) => fillTextLine(context, line));
}

function drawIcon(context) {
  drawGradient(context);
  drawPage(context);
}

function drawRoundedIcon(context) {
  context.beginPath();
  context.roundRect(0, 0, GRID_SIZE, GRID_SIZE, 270);
  context.clip();
  drawIcon(context);
}

function writeImage(fileName, draw, { size = GRID_SIZE, scale = 1 } = {}) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const margin = (size * (1 - scale)) / 2;
  context.translate(margin, margin);
  context.scale((size * scale) / GRID_SIZE, (size * scale) / GRID_SIZE);
  draw(context);
  writeFileSync(new URL(`../src/assets/${fileName}`, import.meta.url), canvas.toBuffer('image/png'));
}

writeImage('icon.png', drawIcon);
writeImage('adaptive-icon-background.png', drawGradient);
writeImage('adaptive-icon-foreground.png', drawPage, { scale: MASK_SAFE_SCALE });
writeImage('adaptive-icon-monochrome.png', drawPageSilhouette, { scale: MASK_SAFE_SCALE });
writeImage('splash-icon.png', drawRoundedIcon, { scale: MASK_SAFE_SCALE });
writeImage('notification-icon.png', drawPageSilhouette, { size: 96, scale: 1.45 });
