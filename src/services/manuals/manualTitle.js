import { MAX_TITLE_LENGTH } from './limits.js';

const EXTENSIONS_PATTERN = /(\.(pdf|jpe?g|png|hei[cf]|webp|php|as[ph]x?|jsp|html?))+$/i;
const COPY_NUMBER_PATTERN = /\s*\(\d+\)$/;
const WORD_SEPARATOR_PATTERN = /[_+]+|%20/g;
// A hyphen next to a digit or a capital belongs to a model number, as in DW-640.
const WORD_HYPHEN_PATTERN = /([a-zà-ÿ]{4}|[a-zà-ÿ](?!-\d))-|-(?=[a-zà-ÿ]{2}|[A-Z][a-z])/g;
const WORD_PATTERN = /\p{L}{3,}|[\u3040-\u9fff\uac00-\ud7af]{2}/gu;
const GENERIC_WORD_PATTERN =
  /^(img|dsc[nf]?|pxl|image|photo|scan|screenshot|download|document|doc|file|getfile|index|view|pdf|untitled)$/i;
const HEXADECIMAL_ID_PATTERN = /^[\da-f-]{16,}$/i;

export function normalizeTitle(title) {
  return [...title.replace(/\s+/g, ' ').trim()].slice(0, MAX_TITLE_LENGTH).join('').trim();
}

/** Returns a title from a file name, or `fallbackTitle` if the name is generated, as IMG_0042.jpg is. */
export function deriveTitleFromFileName(fileName, fallbackTitle) {
  const baseName = (fileName ?? '').trim().replace(EXTENSIONS_PATTERN, '').replace(COPY_NUMBER_PATTERN, '');
  const title = normalizeTitle(
    baseName.replace(WORD_SEPARATOR_PATTERN, ' ').replace(WORD_HYPHEN_PATTERN, '$1 '),
  );
  const isDescriptive = (title.match(WORD_PATTERN) ?? []).some((word) => !GENERIC_WORD_PATTERN.test(word));
  if (!isDescriptive || HEXADECIMAL_ID_PATTERN.test(baseName)) return fallbackTitle;
  return title[0].toUpperCase() + title.slice(1);
}

export function deriveTitleFromUrl(url, fallbackTitle) {
  const lastSegment = new URL(url).pathname.split('/').pop();
  try {
    return deriveTitleFromFileName(decodeURIComponent(lastSegment), fallbackTitle);
  } catch {
    // The path is percent-encoded in a charset other than UTF-8.
    return fallbackTitle;
  }
}
