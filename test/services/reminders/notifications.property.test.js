import fc from 'fast-check';
import { getToday } from '../../../src/services/dates.js';
import { deleteProduct, listProducts, updateProduct } from '../../../src/services/products/products.js';
import { restoreReminder } from '../../../src/services/reminders/changeReminder.js';
import {
  disableNotifications,
  enableNotifications,
  refreshNotifications,
} from '../../../src/services/reminders/notificationPermission.js';
import { planNotifications } from '../../../src/services/reminders/notificationPlan.js';
import { markReminderDone, snoozeReminder } from '../../../src/services/reminders/reminderActions.js';
import { listOpenReminders, listReminders } from '../../../src/services/reminders/reminders.js';
import { addCalendarDays } from '../../../src/services/reminders/schedule.js';
import { deleteMaintenanceTask, updateMaintenanceTask } from '../../../src/services/reminders/tasks.js';
import { getSettings } from '../../../src/services/settings/settings.js';
import { addFilterTask, addWarrantyProduct } from '../../support/reminderFixtures.js';
import { runTeardownTasks } from '../../support/teardown.js';
import { createTestAdapters, openTestLibrary } from '../../support/testLibrary.js';

// Each operation gets a random existing product, reminder and task (undefined if none exists), and a number.
const OPERATIONS = {
  addProduct: (context, { number }) => addWarrantyProduct(context, { warrantyMonths: number % 40 }),
  addTask: (context, { product, number }) =>
    addFilterTask(context, { productId: product?.id, intervalDays: number }),
  editWarranty: (context, { product, number }) =>
    product && updateProduct(context, product.id, { warrantyMonths: number % 40 }),
  renameProduct: (context, { product, number }) =>
    product && updateProduct(context, product.id, { name: `Product ${number}` }),
  deleteProduct: (context, { product }) => product && deleteProduct(context, product.id),
  editInterval: (context, { task, number }) =>
    task && updateMaintenanceTask(context, task.id, { intervalDays: number }),
  renameTask: (context, { task, number }) =>
    task && updateMaintenanceTask(context, task.id, { title: `Task ${number}` }),
  deleteTask: (context, { task }) => task && deleteMaintenanceTask(context, task.id),
  markDone: (context, { reminder }) => reminder && markReminderDone(context, reminder.id),
  markDoneEarlier: (context, { task, number }) =>
    task && markReminderDone(context, task.id, addCalendarDays(getToday(context), -number)),
  markDoneAndUndo: async (context, { reminder }) =>
    reminder && restoreReminder(context, (await markReminderDone(context, reminder.id)).previous),
  snooze: (context, { reminder }) => reminder && snoozeReminder(context, reminder),
  toggleSwitch: (context, { number }) =>
    (number % 4 === 0 ? disableNotifications : enableNotifications)(context),
  returnDaysLater(context, { number }) {
    context.controls.setState({ today: addCalendarDays(getToday(context), number % 60) });
    refreshNotifications(context);
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(),
  number: fc.integer({ min: 1, max: 730 }),
});

async function runStep(context, { name, index, number }) {
  const pickItem = (items) => items[index % items.length];
  const reminders = await listReminders(context);
  await OPERATIONS[name](context, {
    product: pickItem(await listProducts(context)),
    reminder: pickItem(reminders),
    task: pickItem(reminders.filter(({ kind }) => kind === 'maintenance')),
    number,
  });
}

async function computeExpectedNotifications(context) {
  const { notificationsEnabled } = await getSettings(context);
  const reminders = notificationsEnabled ? await listOpenReminders(context) : [];
  return planNotifications(reminders, context.clock.getCurrentTime(), context.translateMessage);
}

test('after any sequence of changes, the scheduled notifications equal those computed from the database', async () => {
  // 30 warranties fill the schedule, so that the steps move notifications across the limit.
  const productCountArbitrary = fc.constantFrom(2, 30);
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });

  const property = fc.asyncProperty(productCountArbitrary, stepsArbitrary, async (productCount, steps) => {
    const adapters = createTestAdapters({ controls: { notificationPermission: 'granted' } });
    const context = await openTestLibrary(adapters);
    for (let index = 0; index < productCount; index += 1) {
      await addWarrantyProduct(context, { warrantyMonths: 24 + index });
    }
    for (const step of steps) await runStep(context, step);
    await context.stopBackgroundTasks();

    expect(new Set(await context.notifier.listScheduledNotifications())).toEqual(
      new Set(await computeExpectedNotifications(context)),
    );
  });

  await fc.assert(property.afterEach(runTeardownTasks), { seed: 20250405, numRuns: 40 });
});
