// Printed labels hold these links, so the format never changes.
const LINK_PREFIX = 'dogear://ask/';
const LINK_PATTERN = new RegExp(`^${LINK_PREFIX}([\\w-]+)/?$`, 'i');

export function createProductLink(productId) {
  return `${LINK_PREFIX}${productId}`;
}

/** Returns the productId of a label's link, or null for any other URL. */
export function parseProductLink(url) {
  return LINK_PATTERN.exec(url)?.[1] ?? null;
}
