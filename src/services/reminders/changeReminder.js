import { selectManual } from '../../database/manuals.js';
import { deleteReminderRow, insertReminder, selectReminderRow } from '../../database/reminders.js';
import { insertCompletion, selectCompletionDates } from '../../database/taskCompletions.js';
import { AppError } from '../errors.js';
import { requireProduct } from '../products/products.js';

/**
 * Runs `applyChange(transaction, row)` on one reminder. Returns { previous, reminder }: the snapshot that
 * restoreReminder takes for an undo, and the row after the change (null if it was deleted).
 */
export async function changeReminder(context, reminderId, applyChange) {
  const change = await context.database.runTransaction(async (transaction) => {
    const row = await selectReminderRow(transaction, reminderId);
    if (!row) throw new AppError('REMINDER_NOT_FOUND', `reminderId ${reminderId} does not exist`);
    const previous = { row, completionDates: await selectCompletionDates(transaction, reminderId) };
    await applyChange(transaction, row);
    return { previous, reminder: await selectReminderRow(transaction, reminderId) };
  });
  context.changes.publishChange('reminders');
  return change;
}

/** Undoes a change by writing back its `previous` snapshot. */
export async function restoreReminder(context, { row, completionDates }) {
  await context.database.runTransaction(async (transaction) => {
    await requireProduct(transaction, row.productId);
    const currentRow = await selectReminderRow(transaction, row.id);
    // The snapshot of a warranty is obsolete once the product's warranty has been edited.
    if (row.kind === 'warranty' && currentRow?.warrantyEndDate !== row.warrantyEndDate) return;

    const manual = await selectManual(transaction, row.manualId);
    await deleteReminderRow(transaction, row.id);
    await insertReminder(transaction, { ...row, manualId: manual?.id });
    for (const completionDate of completionDates) await insertCompletion(transaction, row.id, completionDate);
  });
  context.changes.publishChange('reminders');
}
