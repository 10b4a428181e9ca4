import { jest } from '@jest/globals';
import { activateLibrary } from '../../../src/services/library/activeLibrary.js';
import { updateProduct } from '../../../src/services/products/products.js';
import {
  disableNotifications,
  dismissPermissionPrompt,
  enableNotifications,
  isPermissionPromptDue,
} from '../../../src/services/reminders/notificationPermission.js';
import { applyNotificationResponse } from '../../../src/services/reminders/notificationResponse.js';
import { syncNotifications } from '../../../src/services/reminders/notificationSync.js';
import { markReminderDone, snoozeReminder } from '../../../src/services/reminders/reminderActions.js';
import { listReminders } from '../../../src/services/reminders/reminders.js';
import { deleteMaintenanceTask } from '../../../src/services/reminders/tasks.js';
import { addFilterTask, addWarrantyProduct, listFireTimes } from '../../support/reminderFixtures.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';

// It is noon on 2025-04-05. Stopping the background tasks waits for the syncs that changes have requested.
let context;

beforeEach(async () => {
  context = await openTestLibrary(createTestAdapters({ controls: { notificationPermission: 'granted' } }));
});

async function listFinalFireTimes() {
  await context.stopBackgroundTasks();
  return listFireTimes(context);
}

async function listFinalNotifications() {
  await context.stopBackgroundTasks();
  return context.notifier.listScheduledNotifications();
}

describe('a warranty', () => {
  test('notifies 30 days before its end and on the day', async () => {
    await addWarrantyProduct(context);

    expect(await listFinalFireTimes()).toEqual(['2026-01-30 09:00', '2026-03-01 09:00']);
  });

  test('that has ended gives no notification', async () => {
    await addWarrantyProduct(context, { warrantyMonths: 12 });

    expect(await listFinalFireTimes()).toEqual([]);
  });

  test('that is snoozed keeps its notifications and adds one in 7 days', async () => {
    await addWarrantyProduct(context);
    await snoozeReminder(context, (await listReminders(context))[0]);

    expect(await listFinalFireTimes()).toEqual(['2025-04-12 09:00', '2026-01-30 09:00', '2026-03-01 09:00']);
  });

  test('is named by the current name of its product', async () => {
    const product = await addWarrantyProduct(context);
    await updateProduct(context, product.id, { name: "Jo's <fridge>" });

    expect(await listFinalNotifications()).toMatchObject([
      { title: 'Warranty ends in 30 days', body: expect.stringContaining("Jo's <fridge>") },
      { title: 'Warranty ends today', body: expect.stringContaining("Jo's <fridge>") },
    ]);
  });
});

describe('a task', () => {
  test('notifies on its due date and a week later', async () => {
    await addFilterTask(context, { lastDone: '2025-04-05' });

    expect(await listFinalFireTimes()).toEqual(['2025-07-04 09:00', '2025-07-11 09:00']);
  });

  test('that is due today notifies today if it is before 09:00', async () => {
    context.clock.getCurrentTime = () => new Date(2025, 3, 5, 8, 59);
    await addFilterTask(context, { lastDone: '2025-01-05' });

    expect(await listFinalFireTimes()).toEqual(['2025-04-05 09:00', '2025-04-12 09:00']);
  });

  test('that is due today gives no notification for 09:00 once that has passed', async () => {
    await addFilterTask(context, { lastDone: '2025-01-05' });

    expect(await listFinalFireTimes()).toEqual(['2025-04-12 09:00']);
  });
});

describe('the limit of 60', () => {
  async function addTasks(taskCount) {
    for (let index = 1; index <= taskCount; index += 1) {
      await addFilterTask(context, { intervalDays: index * 10, lastDone: null });
    }
  }

  test('is filled with reminders if exactly 60 notifications exist', async () => {
    await addTasks(30);

    expect((await listFinalNotifications()).filter(({ reminder }) => reminder !== null)).toHaveLength(60);
  });

  test('ends with a request to open the app if more exist', async () => {
    await addTasks(31);

    expect((await listFinalNotifications()).slice(58)).toMatchObject([
      { title: 'Clean the filter' },
      { body: expect.stringContaining('Open Dogear'), reminder: null },
    ]);
  });
});

describe('the sync', () => {
  test('cancels everything when the switch is turned off', async () => {
    await addWarrantyProduct(context);
    await syncNotifications(context);
    await disableNotifications(context);

    expect(await listFinalFireTimes()).toEqual([]);
  });

  test('cancels the notifications of a replaced library', async () => {
    await addWarrantyProduct(context);
    await activateLibrary(context, 'empty-library');
    context = await restartTestLibrary(context);

    expect(await listFinalFireTimes()).toEqual([]);
  });

  test('leaves unchanged notifications alone', async () => {
    await addWarrantyProduct(context);
    await context.stopBackgroundTasks();
    const scheduleNotification = jest.spyOn(context.notifier, 'scheduleNotification');
    await syncNotifications(context);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test('schedules everything again at start, since a force stop drops alarms', async () => {
    await addWarrantyProduct(context);
    await context.stopBackgroundTasks();
    const scheduleNotification = jest.spyOn(context.notifier, 'scheduleNotification');
    await (await restartTestLibrary(context)).stopBackgroundTasks();

    expect(scheduleNotification).toHaveBeenCalledTimes(2);
  });

  test('schedules the other notifications if the system rejects one', async () => {
    jest.spyOn(context.notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('rejected'));
    await addWarrantyProduct(context);

    expect(await listFinalFireTimes()).toContain('2026-03-01 09:00');
  });

  test('recovers from a failure at the next change', async () => {
    jest
      .spyOn(context.notifier, 'listScheduledNotifications')
      .mockRejectedValueOnce(new Error('unavailable'));
    await addFilterTask(context);

    expect(await listFinalFireTimes()).toEqual(['2025-04-08 09:00']);
  });
});

describe('the permission', () => {
  beforeEach(() => context.controls.setState({ notificationPermission: 'undetermined' }));

  test('is not asked for without a reminder to send', async () => {
    await addWarrantyProduct(context, { warrantyMonths: 12 });

    expect(await isPermissionPromptDue(context)).toBe(false);
  });

  test('is asked for with the first reminder', async () => {
    await addWarrantyProduct(context);

    expect(await isPermissionPromptDue(context)).toBe(true);
  });

  test('is not asked for again after "Not now"', async () => {
    await dismissPermissionPrompt(context);
    await addWarrantyProduct(context);

    expect(await isPermissionPromptDue(context)).toBe(false);
  });

  test('schedules the existing reminders once it is granted', async () => {
    await addWarrantyProduct(context);
    await enableNotifications(context);

    expect(await listFinalFireTimes()).toHaveLength(2);
  });
});

describe('an action on a notification', () => {
  test('that is delivered twice snoozes once', async () => {
    const response = { action: 'snooze', reminder: await addFilterTask(context) };
    await applyNotificationResponse(context, response);
    await applyNotificationResponse(context, response);

    expect(await listReminders(context)).toMatchObject([{ dueDate: '2025-04-08' }]);
  });

  test('is ignored if the task was done in the meantime', async () => {
    const reminder = await addFilterTask(context);
    await markReminderDone(context, reminder.id, '2025-04-02');
    await applyNotificationResponse(context, { action: 'markDone', reminder });

    expect(await listReminders(context)).toMatchObject([{ lastDone: '2025-04-02' }]);
  });

  test('of a deleted task gives no reminder to show', async () => {
    const reminder = await addFilterTask(context);
    await deleteMaintenanceTask(context, reminder.id);

    expect(await applyNotificationResponse(context, { action: 'markDone', reminder })).toEqual({
      reminderId: null,
      change: null,
    });
  });
});
