import { listProducts } from '../products/products.js';
import { groupProductsByRoom } from '../products/productSearch.js';

/** Returns the chosen products that still exist, grouped as groupProductsByRoom does. */
export async function listChosenRooms(context, productIds) {
  const chosenIds = new Set(productIds);
  return groupProductsByRoom((await listProducts(context)).filter((product) => chosenIds.has(product.id)));
}

export function formatModelName({ brand, model }) {
  return [brand, model].filter(Boolean).join(' ');
}
