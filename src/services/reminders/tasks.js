import { deleteReminderRow, insertReminder, updateReminderRow } from '../../database/reminders.js';
import {
  deleteCompletionRow,
  insertCompletion,
  selectCompletionDates,
} from '../../database/taskCompletions.js';
import { getToday } from '../dates.js';
import { AppError } from '../errors.js';
import { requireProduct } from '../products/products.js';
import { changeReminder } from './changeReminder.js';
import { getReminder } from './reminders.js';
import { computeNextDueDate } from './schedule.js';
import { createTaskSchema, parseIntervalDays } from './taskSchema.js';

function parseTaskInput(context, input, storedLastDone) {
  const result = createTaskSchema(getToday(context), storedLastDone).safeParse(input);
  if (result.success) return result.data;
  const fieldNames = result.error.issues.map((issue) => issue.path[0]);
  throw new AppError('TASK_INVALID', `task input has invalid fields: ${fieldNames.join(', ')}`);
}

/**
 * Returns what a form's values give `task` (undefined if new) as { dueDate, lastDone }, or null if the interval is
 * invalid. The form's lastDone replaces only the first of completionDates, so the second can be the latest.
 */
export function previewSchedule(values, task, completionDates, today) {
  const intervalDays = parseIntervalDays(values.intervalDays);
  if (intervalDays === null) return null;
  if (task?.intervalDays === intervalDays && task.lastDone === values.lastDone) return task;
  const lastDone = [values.lastDone, completionDates[1]].filter(Boolean).sort().pop() ?? null;
  return { lastDone, dueDate: computeNextDueDate(lastDone ?? task?.creationDate ?? today, intervalDays) };
}

/** Sets lastDone to the latest completion, recomputes the due date, and clears the snooze. */
async function rescheduleTask(transaction, { id, creationDate, intervalDays }) {
  const [lastDone = null] = await selectCompletionDates(transaction, id);
  const dueDate = computeNextDueDate(lastDone ?? creationDate, intervalDays);
  await updateReminderRow(transaction, id, { lastDone, dueDate, snoozeDate: null });
}

/** Inserts a task and returns its id. `source` is { manualId, pageNumber, quote, boxJson }, if from a manual. */
export async function insertTask(context, transaction, input, source = {}) {
  const values = parseTaskInput(context, input);
  await requireProduct(transaction, values.productId);
  const id = context.idGenerator.createId();
  const creationDate = getToday(context);
  const dueDate = computeNextDueDate(values.lastDone ?? creationDate, values.intervalDays);
  await insertReminder(transaction, { id, kind: 'maintenance', ...values, ...source, dueDate, creationDate });
  if (values.lastDone) await insertCompletion(transaction, id, values.lastDone);
  return id;
}

/** Saves { productId, title, intervalDays, lastDone } as a task, and returns its reminder. */
export async function addMaintenanceTask(context, input) {
  const id = await context.database.runTransaction((transaction) => insertTask(context, transaction, input));
  context.changes.publishChange('reminders');
  return getReminder(context, id);
}

/** Changes the fields that `input` names. A new lastDone corrects the latest date in the task's history. */
export function updateMaintenanceTask(context, reminderId, input) {
  return changeReminder(context, reminderId, async (transaction, task) => {
    const { lastDone, ...values } = parseTaskInput(context, { ...task, ...input }, task.lastDone);
    await requireProduct(transaction, values.productId);
    const manualId = values.productId === task.productId ? task.manualId : null;
    await updateReminderRow(transaction, reminderId, { ...values, manualId });
    if (lastDone === task.lastDone && values.intervalDays === task.intervalDays) return;

    await deleteCompletionRow(transaction, reminderId, task.lastDone);
    if (lastDone) await insertCompletion(transaction, reminderId, lastDone);
    await rescheduleTask(transaction, { ...task, ...values });
  });
}

export function deleteMaintenanceTask(context, reminderId) {
  return changeReminder(context, reminderId, (transaction) => deleteReminderRow(transaction, reminderId));
}

/** Adds a date to a task's history. A date before lastDone leaves the due date and the snooze as they are. */
export async function recordCompletion(context, transaction, task, completionDate) {
  const { lastDone: validDate } = parseTaskInput(context, { ...task, lastDone: completionDate });
  await insertCompletion(transaction, task.id, validDate);
  if (task.lastDone === null || validDate >= task.lastDone) await rescheduleTask(transaction, task);
}

/** Removes a date from a task's history. Removing the latest one recomputes the due date. */
export function deleteCompletion(context, reminderId, completionDate) {
  return changeReminder(context, reminderId, async (transaction, task) => {
    await deleteCompletionRow(transaction, reminderId, completionDate);
    if (completionDate === task.lastDone) await rescheduleTask(transaction, task);
  });
}
