import { selectManualByUrl } from '../../database/manuals.js';
import { AppError } from '../errors.js';
import { requireProduct } from '../products/products.js';
import { createManualRow } from './manualRows.js';
import { rescanManual } from './manuals.js';
import { deriveTitleFromUrl } from './manualTitle.js';

const MAX_LINK_LENGTH = 4096;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ENCLOSING_PUNCTUATION_PATTERN = /^[<"'“‘«\s]+|[>"'”’».,;\s]+$/g;
// "Share" in a browser puts the page's title before the address.
const LEADING_TEXT_PATTERN = /^.*?\s(?=https?:\/\/)/is;
// The digits exclude a port, as in example.com:8080.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
const HOST_NAME_PATTERN = /^([^\s.%]+(\.[^\s.%]+)+\.?|localhost|\[[\da-f:]+\])$/i;
const FILE_NAME_PATTERN = /\.(pdf|jpe?g|png)$/i;

function parseUrl(address) {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/** Returns the http or https URL in pasted text. A link without a scheme is taken as https. */
export function parseManualLink(text) {
  if (text.length > MAX_LINK_LENGTH) {
    throw new AppError(
      'LINK_INVALID',
      `text length ${text.length} exceeds MAX_LINK_LENGTH ${MAX_LINK_LENGTH}`,
    );
  }
  const link = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(ENCLOSING_PUNCTUATION_PATTERN, '')
    .replace(LEADING_TEXT_PATTERN, '');
  if (link === '') throw new AppError('LINK_EMPTY', 'text holds no link');
  const hasScheme = SCHEME_PATTERN.test(link);
  if (hasScheme && !HTTP_SCHEME_PATTERN.test(link)) {
    throw new AppError('LINK_SCHEME_UNSUPPORTED', 'link does not start with http:// or https://');
  }
  const url = parseUrl(hasScheme ? link : `https://${link}`);
  if (!url || !HOST_NAME_PATTERN.test(url.hostname) || FILE_NAME_PATTERN.test(url.hostname)) {
    throw new AppError('LINK_INVALID', 'link has no valid host name');
  }
  url.hash = '';
  return url.href;
}

/** Queues a download and returns its manual. A link that the product already has returns that manual. */
export async function addManualFromLink(context, { productId, link }) {
  const sourceUrl = parseManualLink(link);
  const manual = await context.database.runTransaction(async (transaction) => {
    const product = await requireProduct(transaction, productId);
    const title = deriveTitleFromUrl(sourceUrl, product.name);
    const values = { productId, title, source: 'link', sourceUrl, status: 'downloading' };
    const existingManual = await selectManualByUrl(transaction, productId, sourceUrl);
    return existingManual ?? createManualRow(context, transaction, values);
  });
  if (manual.status === 'failed') await rescanManual(context, manual.id);
  context.changes.publishChange('manuals');
  context.manualQueue.enqueueManual(manual.id);
  return manual;
}
