import { updateReminderRow } from '../../database/reminders.js';
import { getToday } from '../dates.js';
import { changeReminder } from './changeReminder.js';
import { computeReminderState, computeSnoozedDueDate, isOpenState } from './schedule.js';
import { recordCompletion } from './tasks.js';

/** Schedules a task's next due date, or ends a warranty reminder. Returns the result of changeReminder. */
export function markReminderDone(context, reminderId, completionDate = getToday(context)) {
  return changeReminder(context, reminderId, (transaction, reminder) =>
    reminder.kind === 'maintenance'
      ? recordCompletion(context, transaction, reminder, completionDate)
      : updateReminderRow(transaction, reminderId, {
          lastDone: completionDate,
          dueDate: reminder.warrantyEndDate,
          snoozeDate: null,
        }),
  );
}

/**
 * Snoozes the reminder that the user saw with `dueDate`. If its due date has moved since then, as after
 * the first of two taps, nothing changes. Returns the result of changeReminder.
 */
export function snoozeReminder(context, { id, dueDate }) {
  const today = getToday(context);
  return changeReminder(context, id, async (transaction, reminder) => {
    if (reminder.dueDate !== dueDate || !isOpenState(computeReminderState(reminder, today))) return;
    await updateReminderRow(transaction, id, {
      dueDate: computeSnoozedDueDate(dueDate, today),
      snoozeDate: today,
    });
  });
}

/** Makes a warranty reminder that was marked done active again. */
export function reopenWarrantyReminder(context, reminderId) {
  return changeReminder(context, reminderId, (transaction) =>
    updateReminderRow(transaction, reminderId, { lastDone: null }),
  );
}
