import { deleteRowById, insertRows, selectFirstRow, selectRowById, updateRowById } from './rows.js';

const SELECT_WITH_PRODUCT = `
  SELECT reminders.*, products.name AS productName
  FROM reminders JOIN products ON products.id = reminders.productId`;
const DUE_DATE_ORDER = 'ORDER BY reminders.dueDate, reminders.creationDate, reminders.rowid';

/** Returns all reminders with `productName`, earliest due date first. */
export function selectReminders(database) {
  return database.selectRows(`${SELECT_WITH_PRODUCT} ${DUE_DATE_ORDER}`);
}

export function selectProductReminders(database, productId) {
  return database.selectRows(`${SELECT_WITH_PRODUCT} WHERE productId = ? ${DUE_DATE_ORDER}`, [productId]);
}

export function selectReminder(database, reminderId) {
  return selectFirstRow(database, `${SELECT_WITH_PRODUCT} WHERE reminders.id = ?`, [reminderId]);
}

/** Returns only the table's own columns, so that the row can be written back. */
export function selectReminderRow(database, reminderId) {
  return selectRowById(database, 'reminders', reminderId);
}

export function insertReminder(database, reminder) {
  return insertRows(database, 'reminders', [reminder]);
}

export function updateReminderRow(database, reminderId, values) {
  return updateRowById(database, 'reminders', reminderId, values);
}

export function deleteReminderRow(database, reminderId) {
  return deleteRowById(database, 'reminders', reminderId);
}

export function deleteWarrantyReminder(database, productId) {
  return database.runStatement("DELETE FROM reminders WHERE productId = ? AND kind = 'warranty'", [
    productId,
  ]);
}
