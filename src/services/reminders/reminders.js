import { selectProductReminders, selectReminder, selectReminders } from '../../database/reminders.js';
import { selectCompletionDates } from '../../database/taskCompletions.js';
import { getToday } from '../dates.js';
import { computeReminderState, isOpenState } from './schedule.js';

function addStates(context, rows) {
  const today = getToday(context);
  return rows.map((row) => ({ ...row, state: computeReminderState(row, today) }));
}

/** Returns every reminder with its `state` and `productName`, earliest due date first. */
export async function listReminders(context) {
  return addStates(context, await selectReminders(context.database));
}

export async function listOpenReminders(context) {
  return (await listReminders(context)).filter((reminder) => isOpenState(reminder.state));
}

export async function listProductReminders(context, productId) {
  return addStates(context, await selectProductReminders(context.database, productId));
}

/** Returns the reminder, or null if it was deleted. */
export async function getReminder(context, reminderId) {
  const row = await selectReminder(context.database, reminderId);
  return row && addStates(context, [row])[0];
}

/** Returns { [productId]: the open reminder with the earliest due date }. */
export async function getNextRemindersByProduct(context) {
  const nextReminders = {};
  for (const reminder of await listOpenReminders(context)) nextReminders[reminder.productId] ??= reminder;
  return nextReminders;
}

/** Returns the dates on which a task was done, latest first. */
export function listCompletionDates({ database }, reminderId) {
  return selectCompletionDates(database, reminderId);
}

function getGroupName({ state, warrantyEndDate }, today) {
  if (state === 'scheduled' || state === 'snoozed') return 'upcoming';
  return state === 'done' && warrantyEndDate < today ? 'expired' : state;
}

/** Splits the result of listReminders into lists. `expired` has the most recently ended warranty first. */
export function groupReminders(reminders, today) {
  const groups = { overdue: [], due: [], upcoming: [], done: [], expired: [] };
  for (const reminder of reminders) groups[getGroupName(reminder, today)].push(reminder);
  groups.expired.reverse();
  return groups;
}
