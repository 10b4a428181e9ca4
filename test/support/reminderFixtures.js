import { format } from 'date-fns/format';
import { addProduct } from '../../src/services/products/products.js';
import { addMaintenanceTask } from '../../src/services/reminders/tasks.js';

/** Adds a dishwasher with a 90-day task that was due on 2025-04-01. `values` replaces fields of the task. */
export async function addFilterTask(context, values = {}) {
  const productId = values.productId ?? (await addProduct(context, { name: 'Dishwasher' })).id;
  const task = { title: 'Clean the filter', intervalDays: 90, lastDone: '2025-01-01' };
  return addMaintenanceTask(context, { ...task, ...values, productId });
}

/** Adds a fridge whose warranty ends on 2026-03-01. `values` replaces fields of the product. */
export function addWarrantyProduct(context, values = {}) {
  return addProduct(context, { name: 'Fridge', purchaseDate: '2024-03-01', warrantyMonths: 24, ...values });
}

/** Returns the local time of each scheduled notification, as 'YYYY-MM-DD HH:mm'. */
export async function listFireTimes({ notifier }) {
  const notifications = await notifier.listScheduledNotifications();
  return notifications.map(({ fireTime }) => format(fireTime, 'yyyy-MM-dd HH:mm'));
}
