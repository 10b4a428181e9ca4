import { updateProduct } from '../../../src/services/products/products.js';
import { restoreReminder } from '../../../src/services/reminders/changeReminder.js';
import {
  markReminderDone,
  reopenWarrantyReminder,
  snoozeReminder,
} from '../../../src/services/reminders/reminderActions.js';
import {
  getNextRemindersByProduct,
  groupReminders,
  listReminders,
} from '../../../src/services/reminders/reminders.js';
import { addFilterTask, addWarrantyProduct } from '../../support/reminderFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';

let context;
let product;
let reminder;

beforeEach(async () => {
  context = await openTestLibrary();
  product = await addWarrantyProduct(context);
  [reminder] = await listReminders(context);
});

test('is due on the last day of the warranty', () => {
  expect(reminder).toMatchObject({ kind: 'warranty', dueDate: '2026-03-01', state: 'scheduled' });
});

test.each([{ purchaseDate: null }, { warrantyMonths: null }, { warrantyMonths: 0 }])(
  'is removed by the edit %j',
  async (values) => {
    await updateProduct(context, product.id, values);

    expect(await listReminders(context)).toEqual([]);
  },
);

test('moves its due date but not the end date when snoozed', async () => {
  await snoozeReminder(context, reminder);

  expect(await listReminders(context)).toMatchObject([
    { dueDate: '2026-03-08', warrantyEndDate: '2026-03-01', state: 'snoozed' },
  ]);
});

test('follows a new warranty length and loses its snooze', async () => {
  await snoozeReminder(context, reminder);
  await updateProduct(context, product.id, { warrantyMonths: 36 });

  expect(await listReminders(context)).toMatchObject([{ dueDate: '2027-03-01', state: 'scheduled' }]);
});

test('keeps its snooze when the product is renamed', async () => {
  await snoozeReminder(context, reminder);
  await updateProduct(context, product.id, { name: 'Freezer' });

  expect(await listReminders(context)).toMatchObject([{ productName: 'Freezer', state: 'snoozed' }]);
});

test('ends when marked done', async () => {
  await markReminderDone(context, reminder.id);

  expect(await getNextRemindersByProduct(context)).toEqual({});
});

test('can be reopened after it was marked done', async () => {
  await markReminderDone(context, reminder.id);
  await reopenWarrantyReminder(context, reminder.id);

  expect(await listReminders(context)).toEqual([reminder]);
});

test('keeps an edited end date when an earlier snooze is undone', async () => {
  const { previous } = await snoozeReminder(context, reminder);
  await updateProduct(context, product.id, { warrantyMonths: 36 });
  await restoreReminder(context, previous);

  expect(await listReminders(context)).toMatchObject([{ dueDate: '2027-03-01' }]);
});

test('is listed as expired, not overdue, if the warranty had ended when it was saved', async () => {
  await updateProduct(context, product.id, { warrantyMonths: 12 });

  expect(groupReminders(await listReminders(context), '2025-04-05')).toMatchObject({
    overdue: [],
    expired: [{ warrantyEndDate: '2025-03-01' }],
  });
});

test("gives way to an earlier task as the product's next reminder", async () => {
  const task = await addFilterTask(context, { productId: product.id });

  expect(await getNextRemindersByProduct(context)).toEqual({ [product.id]: task });
});
