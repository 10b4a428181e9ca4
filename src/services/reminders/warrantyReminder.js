import { deleteWarrantyReminder, insertReminder } from '../../database/reminders.js';
import { getToday } from '../dates.js';
import { computeWarrantyEndDate } from './schedule.js';

/**
 * Creates, replaces or removes the warranty reminder of a product that is being saved. A changed purchase
 * date or warranty length clears the snooze and the done state; any other edit keeps them.
 */
export async function syncWarrantyReminder(context, transaction, { product, previousProduct }) {
  const isUnchanged =
    previousProduct?.purchaseDate === product.purchaseDate &&
    previousProduct?.warrantyMonths === product.warrantyMonths;
  if (isUnchanged) return;

  await deleteWarrantyReminder(transaction, product.id);
  const warrantyEndDate = computeWarrantyEndDate(product.purchaseDate, product.warrantyMonths);
  if (warrantyEndDate === null) return;
  await insertReminder(transaction, {
    // Derived from the product, so that an open screen or a delivered notification finds the replacement.
    id: `warranty-${product.id}`,
    productId: product.id,
    kind: 'warranty',
    dueDate: warrantyEndDate,
    warrantyEndDate,
    creationDate: getToday(context),
  });
}
