import { deleteRowById, insertRows } from './rows.js';

export function selectProductReceipts(database, productId) {
  return database.selectRows('SELECT * FROM receipts WHERE productId = ? ORDER BY createdAt, rowid', [
    productId,
  ]);
}

export function insertReceipt(database, receipt) {
  return insertRows(database, 'receipts', [receipt]);
}

export function deleteReceiptRow(database, receiptId) {
  return deleteRowById(database, 'receipts', receiptId);
}
