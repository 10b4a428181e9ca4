import { foldText } from '../foldText.js';

// Spaces, ASCII punctuation, and the Latin-1, general and CJK punctuation blocks.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u2212\u3000-\u3003]+/g;

function foldForSearch(text) {
  return foldText(text ?? '').replace(SEPARATOR_PATTERN, '');
}

/** Returns the products whose name, brand, model or serial hold every word of `query`. */
export function searchProducts(products, query) {
  const words = query.split(/\s+/).map(foldForSearch).filter(Boolean);
  if (words.length === 0) return products;
  return products.filter(({ name, brand, model, serial }) => {
    const searchedText = [name, brand, model, serial].map(foldForSearch).join(' ');
    return words.every((word) => searchedText.includes(word));
  });
}

/** Returns [{ room, products }], rooms in alphabetical order, with the products that have no room last. */
export function groupProductsByRoom(products) {
  const groupsByRoom = new Map();
  for (const product of products) {
    if (!groupsByRoom.has(product.room)) groupsByRoom.set(product.room, { room: product.room, products: [] });
    groupsByRoom.get(product.room).products.push(product);
  }
  return [...groupsByRoom.values()].sort((first, second) => {
    if (first.room === null || second.room === null) return first.room === null ? 1 : -1;
    return first.room.localeCompare(second.room);
  });
}
