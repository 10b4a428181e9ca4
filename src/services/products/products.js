import { selectProductManuals } from '../../database/manuals.js';
import {
  deleteProductRow,
  insertProduct,
  selectProduct,
  selectProducts,
  selectRoomNames,
  updateProductRow,
} from '../../database/products.js';
import { selectProductFiles } from '../../database/referencedFiles.js';
import { getTimestamp } from '../dates.js';
import { AppError } from '../errors.js';
import { foldText } from '../foldText.js';
import { eraseDeletedContent } from '../library/eraseDeletedContent.js';
import { runWithJobsStopped } from '../manuals/manualRows.js';
import { syncWarrantyReminder } from '../reminders/warrantyReminder.js';
import { productSchema } from './productSchema.js';

export function listProducts({ database }) {
  return selectProducts(database);
}

/** Returns the product, or null if it was deleted. */
export function getProduct({ database }, productId) {
  return selectProduct(database, productId);
}

export function listRoomNames({ database }) {
  return selectRoomNames(database);
}

/** Reuses the spelling of an existing room that differs only in case or accents. */
async function resolveRoomName(transaction, room) {
  if (room === null) return null;
  const roomNames = await selectRoomNames(transaction);
  const capitalizedRoom = room[0].toUpperCase() + room.slice(1);
  return roomNames.find((roomName) => foldText(roomName) === foldText(room)) ?? capitalizedRoom;
}

async function parseProductInput(transaction, input) {
  const result = productSchema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new AppError('PRODUCT_INVALID', `product input is invalid (${issues.join(', ')})`);
  }
  return { ...result.data, room: await resolveRoomName(transaction, result.data.room) };
}

export async function requireProduct(database, productId) {
  const product = await selectProduct(database, productId);
  if (!product) throw new AppError('PRODUCT_NOT_FOUND', `productId ${productId} does not exist`);
  return product;
}

/** Saves a new product with its warranty reminder, and returns it. */
export async function addProduct(context, input) {
  const timestamp = getTimestamp(context);
  const product = await context.database.runTransaction(async (transaction) => {
    const values = await parseProductInput(transaction, input);
    const id = context.idGenerator.createId();
    const newProduct = { id, ...values, photoPath: null, createdAt: timestamp, updatedAt: timestamp };
    await insertProduct(transaction, newProduct);
    await syncWarrantyReminder(context, transaction, { product: newProduct, previousProduct: null });
    return newProduct;
  });
  context.changes.publishChange('products', 'reminders');
  return product;
}

/** Changes the fields that `input` names, updates the warranty reminder, and returns the product. */
export async function updateProduct(context, productId, input) {
  const product = await context.database.runTransaction(async (transaction) => {
    const previousProduct = await requireProduct(transaction, productId);
    const values = await parseProductInput(transaction, { ...previousProduct, ...input });
    const changedValues = { ...values, updatedAt: getTimestamp(context) };
    const updatedProduct = { ...previousProduct, ...changedValues };
    await updateProductRow(transaction, productId, changedValues);
    await syncWarrantyReminder(context, transaction, { product: updatedProduct, previousProduct });
    return updatedProduct;
  });
  context.changes.publishChange('products', 'reminders');
  return product;
}

/** Deletes a product with its manuals, search index, questions, reminders and files. */
export async function deleteProduct(context, productId) {
  const manualIds = (await selectProductManuals(context.database, productId)).map((manual) => manual.id);
  const files = await runWithJobsStopped(context, manualIds, () =>
    context.database.runTransaction(async (transaction) => {
      const productFiles = await selectProductFiles(transaction, productId);
      await deleteProductRow(transaction, productId);
      return productFiles;
    }),
  );
  context.changes.publishChange('products', 'manuals', 'index', 'questions', 'reminders');
  await eraseDeletedContent(context, { files, manualIds });
}
