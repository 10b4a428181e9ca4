import { selectProducts } from '../../database/products.js';
import { foldText } from '../foldText.js';
import { listErrorCodes } from './errorCodeAnswer.js';
import { formatAnswerText } from './formatAnswerText.js';

const CODE_SEPARATOR_PATTERN = /[\s:.-]/g;
const LEADING_ZERO_PATTERN = /(^|\D)0+(?=\d)/g;
const NUMBER_PATTERN = /\d+/g;
const MAX_DIGIT_COUNT = 6;

/** Pads each number with zeros, so that E2 sorts before E10. */
function getSortKey({ code }) {
  return foldText(code)
    .replace(CODE_SEPARATOR_PATTERN, '')
    .replace(NUMBER_PATTERN, (digits) => digits.padStart(MAX_DIGIT_COUNT, '0'));
}

function compareCodes(first, second) {
  const [firstKey, secondKey] = [first, second].map(getSortKey);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Returns { productName, passage } in code order for each error code of productId, or of every product if it is null. */
export async function listErrorCodeEntries(context, productId) {
  const products = await selectProducts(context.database);
  const entries = [];
  for (const product of products.filter(({ id }) => productId === null || id === productId)) {
    for (const passage of (await listErrorCodes(context, product.id)).sort(compareCodes)) {
      entries.push({ productName: product.name, passage: { ...passage, id: String(entries.length) } });
    }
  }
  return entries;
}

/** Compares with leading zeros as well as without, since "F0" is on the way to "F02". */
function startsWithCode(code, searchText) {
  const foldedTexts = [code, searchText].map((text) => foldText(text).replace(CODE_SEPARATOR_PATTERN, ''));
  const unpaddedTexts = foldedTexts.map((text) => text.replace(LEADING_ZERO_PATTERN, '$1'));
  return [foldedTexts, unpaddedTexts].some(([text, prefix]) => text.startsWith(prefix));
}

/** Returns the entries whose code starts with searchText, or if there are none, those whose text contains it. */
export function filterErrorCodeEntries(entries, searchText) {
  const codeMatches = entries.filter(({ passage }) => startsWithCode(passage.code, searchText));
  if (codeMatches.length > 0) return codeMatches;
  const foldedText = foldText(searchText.trim());
  return entries.filter(({ passage }) =>
    foldText(formatAnswerText({ passages: [passage] })).includes(foldedText),
  );
}
