import { AppError } from '../errors.js';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 2000;
export const MAX_PHOTO_PAGE_COUNT = 200;
export const MAX_TITLE_LENGTH = 120;

export function assertFileSize(byteLength) {
  if (byteLength <= MAX_FILE_BYTES) return;
  throw new AppError('FILE_TOO_LARGE', `byteLength ${byteLength} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`);
}
