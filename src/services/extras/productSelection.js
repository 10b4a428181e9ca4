import { listProducts } from '../products/products.js';

/** Returns [{ room, products }] with rooms in alphabetical order, and `room: null` last. */
export function groupByRoom(products) {
  const productsByRoom = new Map();
  for (const product of products) {
    if (!productsByRoom.has(product.room)) productsByRoom.set(product.room, []);
    productsByRoom.get(product.room).push(product);
  }
  const namedRooms = [...productsByRoom.keys()]
    .filter(Boolean)
    .sort((first, second) => first.localeCompare(second));
  const rooms = productsByRoom.has(null) ? [...namedRooms, null] : namedRooms;
  return rooms.map((room) => ({ room, products: productsByRoom.get(room) }));
}

/** Returns the chosen products that still exist, grouped as groupByRoom does. */
export async function listChosenRooms(context, productIds) {
  const chosenIds = new Set(productIds);
  return groupByRoom((await listProducts(context)).filter((product) => chosenIds.has(product.id)));
}

export function formatModelName({ brand, model }) {
  return [brand, model].filter(Boolean).join(' ');
}
