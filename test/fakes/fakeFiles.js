import { Buffer } from 'node:buffer';

// A fake file has a real signature, followed by JSON that says what the fake adapters find in it.
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const PDF_HEADER = '%PDF-1.7\n';
const PDF_END = '\n%%EOF\n';

const PAGE_SIZE = { width: 595, height: 842 };
const MARGIN = 0.1;
const LINE_HEIGHT = 0.012;
const LINE_SPACING = 0.016;
const CHARACTER_WIDTH = 0.008;

/** Returns a PageLayout with one line for each line of a string. An empty line leaves a gap. */
export function createPageLayout(page) {
  if (typeof page !== 'string') return page;
  const lines = page.split('\n').map((text, index) => ({
    text,
    x: MARGIN,
    y: MARGIN + index * LINE_SPACING,
    width: Math.min(text.length * CHARACTER_WIDTH, 1 - 2 * MARGIN),
    height: LINE_HEIGHT,
  }));
  return { ...PAGE_SIZE, lines: lines.filter((line) => line.text.trim() !== '') };
}

/**
 * Returns an image in which the fake recognizer finds `page` (a string or a PageLayout), but only with
 * `script` and after a clockwise turn by `rotation`. Otherwise it finds `misreading`.
 */
export function createFakeImageBytes(page, { script = 'latin', rotation = 0, misreading = '' } = {}) {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(JSON.stringify({ page, script, rotation, misreading }))]);
}

/** Returns what createFakeImageBytes stored, or null for any other content. */
export function parseFakeImage(bytes) {
  const json = Buffer.from(bytes).subarray(JPEG_SIGNATURE.length).toString();
  return json.startsWith('{"page":') ? JSON.parse(json) : null;
}

export function hasImageSignature(bytes) {
  return bytes[0] === JPEG_SIGNATURE[0] || bytes[0] === 0x89;
}

/** A page is its text layer (a string or a PageLayout), or { textLayer, scan } with the text that it shows. */
export function createFakePdfBytes(pages, { needsPassword = false } = {}) {
  return Buffer.from(`${PDF_HEADER}${JSON.stringify({ pages, needsPassword })}${PDF_END}`);
}

export function parseFakePdf(bytes) {
  const content = Buffer.from(bytes).toString();
  return JSON.parse(content.slice(content.indexOf(PDF_HEADER) + PDF_HEADER.length, content.indexOf(PDF_END)));
}
