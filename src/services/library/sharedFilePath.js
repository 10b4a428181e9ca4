import { createTemporaryPath } from './paths.js';

const RESERVED_CHARACTER_PATTERN = /[\s\\/:*?"<>|%#]+|^\.+/g;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Document';

/** Returns a temporary path whose file name, which the share sheet shows, is made from the user's `title`. */
export function createSharedFilePath(context, title, extension) {
  const characters = [...title.replace(RESERVED_CHARACTER_PATTERN, ' ').trim()];
  const baseName = characters.slice(0, MAX_BASE_NAME_LENGTH).join('') || DEFAULT_BASE_NAME;
  return createTemporaryPath(context, `${baseName}.${extension}`);
}
