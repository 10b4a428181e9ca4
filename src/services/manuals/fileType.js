import { AppError } from '../errors.js';
import { assertFileSize } from './limits.js';
import { readLatin1Text } from './readLatin1Text.js';
import { isJpegTruncated } from './truncatedJpeg.js';

// Mail programs and web servers leave bytes before a PDF's header and after its end marker.
const HEAD_BYTES = 16 * 1024;
const TAIL_BYTES = 16 * 1024;

const PDF_HEADER = '%PDF-';
const PDF_END_PATTERN = /%%EOF|startxref/;
const PNG_SIGNATURE = '\x89PNG';
const PNG_END_PATTERN = /IEND/;
const JPEG_SIGNATURE = '\xff\xd8\xff';
const HEIF_OR_WEBP_PATTERN = /^(.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)|RIFF.{4}WEBP)/s;
const PNG_OR_WEBP_PATTERN = /^(\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTES = 12;
const ZIP_SIGNATURE = 'PK\x03\x04';
const WEB_PAGE_PATTERN = /<(!doctype html|html|head|body|script|meta)[\s>]/i;

async function assertEndMarker(fileStore, path, byteLength, endPattern) {
  const tailLength = Math.min(TAIL_BYTES, byteLength);
  if (endPattern.test(await readLatin1Text(fileStore, path, byteLength - tailLength, tailLength))) return;
  throw new AppError('FILE_TRUNCATED', `the last ${tailLength} bytes of ${path} do not match ${endPattern}`);
}

export async function findPdfHeaderOffset({ fileStore }, path) {
  return (await readLatin1Text(fileStore, path, 0, HEAD_BYTES)).indexOf(PDF_HEADER);
}

export async function canBeTransparent({ fileStore }, path) {
  return PNG_OR_WEBP_PATTERN.test(await readLatin1Text(fileStore, path, 0, SIGNATURE_BYTES));
}

/** Returns 'pdf' or 'image' from the file's signature. Throws for an empty, oversized, cut or other file. */
export async function detectFileType({ fileStore }, path) {
  const byteLength = await fileStore.getFileSize(path);
  if (!byteLength) throw new AppError('FILE_EMPTY', `${path} has no content`);
  assertFileSize(byteLength);

  const head = await readLatin1Text(fileStore, path, 0, Math.min(HEAD_BYTES, byteLength));
  if (HEIF_OR_WEBP_PATTERN.test(head)) return 'image';
  if (head.startsWith(JPEG_SIGNATURE)) {
    if (!(await isJpegTruncated(fileStore, path, byteLength))) return 'image';
    throw new AppError('FILE_TRUNCATED', `${path} has no JPEG end marker`);
  }
  if (head.startsWith(PNG_SIGNATURE)) {
    await assertEndMarker(fileStore, path, byteLength, PNG_END_PATTERN);
    return 'image';
  }
  // An archive can hold an uncompressed PDF, whose header is then visible.
  if (head.startsWith(ZIP_SIGNATURE)) throw new AppError('FILE_IS_ARCHIVE', `${path} has a ZIP signature`);
  if (head.includes(PDF_HEADER)) {
    await assertEndMarker(fileStore, path, byteLength, PDF_END_PATTERN);
    return 'pdf';
  }
  if (WEB_PAGE_PATTERN.test(head)) throw new AppError('FILE_IS_WEB_PAGE', `${path} is HTML`);
  throw new AppError('FILE_TYPE_UNSUPPORTED', `${path} has no PDF, JPEG, PNG, HEIF or WebP signature`);
}
