import { markReminderDone, snoozeReminder } from './reminderActions.js';
import { getReminder } from './reminders.js';

/**
 * Applies the action ('open', 'markDone' or 'snooze') of a notification. Returns { reminderId, change }:
 * the reminder to show, or null if there is none, and the result of the action, or null if nothing changed.
 * An action is ignored once the reminder has moved on, since a notification can be old or delivered twice.
 */
export async function applyNotificationResponse(context, { action, reminder: notifiedReminder }) {
  const reminder = notifiedReminder && (await getReminder(context, notifiedReminder.id));
  if (!reminder) return { reminderId: null, change: null };

  const reminderId = reminder.id;
  const isCurrent = reminder.dueDate === notifiedReminder.dueDate && reminder.state !== 'done';
  if (action === 'open' || !isCurrent) return { reminderId, change: null };
  const change = await (action === 'markDone'
    ? markReminderDone(context, reminderId)
    : snoozeReminder(context, reminder));
  return { reminderId, change };
}
