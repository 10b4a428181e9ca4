import { deleteProduct } from '../../../src/services/products/products.js';
import { restoreReminder } from '../../../src/services/reminders/changeReminder.js';
import { markReminderDone, snoozeReminder } from '../../../src/services/reminders/reminderActions.js';
import { getReminder, listCompletionDates } from '../../../src/services/reminders/reminders.js';
import {
  deleteCompletion,
  deleteMaintenanceTask,
  updateMaintenanceTask,
} from '../../../src/services/reminders/tasks.js';
import { addFilterTask } from '../../support/reminderFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';

// Today is 2025-04-05. The task repeats every 90 days, and was last done on 2025-01-01.
let context;
let task;

beforeEach(async () => {
  context = await openTestLibrary();
  task = await addFilterTask(context);
});

const reloadTask = () => getReminder(context, task.id);

describe('adding a task', () => {
  test('counts the interval from the last done date', () => {
    expect(task).toMatchObject({ dueDate: '2025-04-01', state: 'overdue' });
  });

  test('counts from the creation date if the task was never done', async () => {
    expect(await addFilterTask(context, { lastDone: null })).toMatchObject({ dueDate: '2025-07-04' });
  });

  test.each([' 30 ', '٣٠', '030'])('reads the interval %j as 30 days', async (intervalDays) => {
    expect(await addFilterTask(context, { intervalDays })).toMatchObject({ intervalDays: 30 });
  });

  test.each([
    { title: '  ' },
    { title: 'x'.repeat(81) },
    { intervalDays: 0 },
    { intervalDays: 731 },
    { intervalDays: '1.5' },
    { intervalDays: '' },
    { lastDone: '2025-02-30' },
    { lastDone: '2025-04-06' },
  ])('rejects %j', async (values) => {
    await expect(addFilterTask(context, values)).rejects.toMatchObject({ code: 'TASK_INVALID' });
  });

  test('rejects a deleted product', async () => {
    await expect(addFilterTask(context, { productId: 'deleted' })).rejects.toMatchObject({
      code: 'PRODUCT_NOT_FOUND',
    });
  });
});

describe('marking a task done', () => {
  test('counts the next due date from today', async () => {
    await markReminderDone(context, task.id);

    expect(await reloadTask()).toMatchObject({ dueDate: '2025-07-04', state: 'scheduled' });
  });

  test('twice on one day adds one date to the history', async () => {
    await Promise.all([markReminderDone(context, task.id), markReminderDone(context, task.id)]);

    expect(await listCompletionDates(context, task.id)).toEqual(['2025-04-05', '2025-01-01']);
  });

  test('on an earlier date counts from that date', async () => {
    await markReminderDone(context, task.id, '2025-04-02');

    expect(await reloadTask()).toMatchObject({ lastDone: '2025-04-02', dueDate: '2025-07-01' });
  });

  test('before the last done date keeps the due date and the snooze', async () => {
    await snoozeReminder(context, task);
    await markReminderDone(context, task.id, '2024-10-01');

    expect(await reloadTask()).toMatchObject({ dueDate: '2025-04-08', state: 'snoozed' });
  });

  test('on a future date is rejected', async () => {
    await expect(markReminderDone(context, task.id, '2025-04-06')).rejects.toMatchObject({
      code: 'TASK_INVALID',
    });
  });

  test('after its deletion is rejected', async () => {
    await deleteMaintenanceTask(context, task.id);

    await expect(markReminderDone(context, task.id)).rejects.toMatchObject({ code: 'REMINDER_NOT_FOUND' });
  });
});

describe('snoozing a task', () => {
  test('with a double tap moves the due date once', async () => {
    await Promise.all([snoozeReminder(context, task), snoozeReminder(context, task)]);

    expect(await reloadTask()).toMatchObject({ dueDate: '2025-04-08' });
  });

  test('a second time moves the due date again', async () => {
    await snoozeReminder(context, task);
    await snoozeReminder(context, await reloadTask());

    expect(await reloadTask()).toMatchObject({ dueDate: '2025-04-15' });
  });
});

describe('editing a task', () => {
  test('with a new interval recomputes the due date and clears the snooze', async () => {
    await snoozeReminder(context, task);
    await updateMaintenanceTask(context, task.id, { intervalDays: 120 });

    expect(await reloadTask()).toMatchObject({ dueDate: '2025-05-01', state: 'scheduled' });
  });

  test('with a new title keeps the snooze', async () => {
    await snoozeReminder(context, task);
    await updateMaintenanceTask(context, task.id, { title: 'Rinse the filter' });

    expect(await reloadTask()).toMatchObject({ title: 'Rinse the filter', state: 'snoozed' });
  });

  test('with a new last done date corrects only the latest date of the history', async () => {
    await markReminderDone(context, task.id);
    await updateMaintenanceTask(context, task.id, { lastDone: '2025-04-03' });

    expect(await listCompletionDates(context, task.id)).toEqual(['2025-04-03', '2025-01-01']);
  });

  test('works after the date went back a day, as on a flight to the west', async () => {
    await markReminderDone(context, task.id);
    context.controls.setState({ today: '2025-04-04' });
    await updateMaintenanceTask(context, task.id, { intervalDays: 30 });

    expect(await reloadTask()).toMatchObject({ dueDate: '2025-05-05' });
  });
});

test('removing the latest date of the history restores the previous due date', async () => {
  await markReminderDone(context, task.id);
  await deleteCompletion(context, task.id, '2025-04-05');

  expect(await reloadTask()).toEqual(task);
});

describe('undo', () => {
  test.each([
    ['mark done', () => markReminderDone(context, task.id)],
    ['snooze', () => snoozeReminder(context, task)],
    ['delete', () => deleteMaintenanceTask(context, task.id)],
  ])('of %s restores the task and its history', async (_, applyChange) => {
    await restoreReminder(context, (await applyChange()).previous);

    expect([await reloadTask(), await listCompletionDates(context, task.id)]).toEqual([task, ['2025-01-01']]);
  });

  test('is rejected after the product was deleted', async () => {
    const { previous } = await markReminderDone(context, task.id);
    await deleteProduct(context, task.productId);

    await expect(restoreReminder(context, previous)).rejects.toMatchObject({ code: 'PRODUCT_NOT_FOUND' });
  });
});
