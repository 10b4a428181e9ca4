import { deleteRowById, insertRows, selectRowById, updateRowById } from './rows.js';

export function selectProducts(database) {
  return database.selectRows('SELECT * FROM products ORDER BY createdAt, rowid');
}

export function selectProduct(database, productId) {
  return selectRowById(database, 'products', productId);
}

/** Returns the distinct room names, most used first. */
export async function selectRoomNames(database) {
  const rows = await database.selectRows(
    'SELECT room FROM products WHERE room IS NOT NULL GROUP BY room ORDER BY COUNT(*) DESC, room',
  );
  return rows.map((row) => row.room);
}

export function insertProduct(database, product) {
  return insertRows(database, 'products', [product]);
}

export function updateProductRow(database, productId, values) {
  return updateRowById(database, 'products', productId, values);
}

export function deleteProductRow(database, productId) {
  return deleteRowById(database, 'products', productId);
}
