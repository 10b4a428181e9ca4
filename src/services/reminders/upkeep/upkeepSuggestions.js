import { deleteReminderRow, selectProductReminders } from '../../../database/reminders.js';
import {
  deleteResolvedSuggestion,
  insertResolvedSuggestion,
  replaceManualSuggestions,
  selectOpenSuggestions,
} from '../../../database/upkeepSuggestions.js';
import { AppError } from '../../errors.js';
import { foldText } from '../../foldText.js';
import { insertTask } from '../tasks.js';
import { findUpkeep } from './findUpkeep.js';

/** Replaces a manual's suggestions. Those that the user added or dismissed stay hidden. */
export function saveUpkeepSuggestions(transaction, manual, structuredPages) {
  const rows = findUpkeep(structuredPages).map(({ box, ...task }) => ({
    manualId: manual.id,
    ...task,
    boxJson: JSON.stringify(box),
  }));
  return replaceManualSuggestions(transaction, manual.id, rows);
}

/** Returns the suggestions of a product's manuals, less those added, dismissed or already entered by hand. */
export async function listUpkeepSuggestions({ database }, productId) {
  const reminders = await selectProductReminders(database, productId);
  const taskTitles = new Set(reminders.map(({ title }) => foldText(title ?? '')));
  const suggestions = await selectOpenSuggestions(database, productId);
  return suggestions.filter(({ title }) => !taskTitles.has(foldText(title)));
}

/** Hides an open suggestion, and returns its stored row. */
async function resolveSuggestion(transaction, { productId, suggestionKey }) {
  const suggestions = await selectOpenSuggestions(transaction, productId);
  const suggestion = suggestions.find((row) => row.suggestionKey === suggestionKey);
  if (!suggestion) throw new AppError('SUGGESTION_NOT_FOUND', `suggestionKey ${suggestionKey} is not open`);
  await insertResolvedSuggestion(transaction, suggestion);
  return suggestion;
}

/** Adds a suggestion as a task that cites its page, and returns the task's id. */
export async function addSuggestedTask(context, suggestion) {
  const reminderId = await context.database.runTransaction(async (transaction) => {
    const { manualId, pageNumber, quote, boxJson, ...task } = await resolveSuggestion(
      transaction,
      suggestion,
    );
    return insertTask(context, transaction, task, { manualId, pageNumber, quote, boxJson });
  });
  context.changes.publishChange('reminders');
  return reminderId;
}

export async function dismissSuggestion(context, suggestion) {
  await context.database.runTransaction((transaction) => resolveSuggestion(transaction, suggestion));
  context.changes.publishChange('reminders');
}

/** Undoes dismissSuggestion, or addSuggestedTask if given the `reminderId` that it returned. */
export async function reopenSuggestion(context, suggestion, reminderId = null) {
  await context.database.runTransaction(async (transaction) => {
    await deleteResolvedSuggestion(transaction, suggestion);
    await deleteReminderRow(transaction, reminderId);
  });
  context.changes.publishChange('reminders');
}
