import { insertManual, selectManual, updateManualRow } from '../../database/manuals.js';
import { getTimestamp } from '../dates.js';
import { AppError } from '../errors.js';

export const NO_ERROR = { errorCode: null, errorMessage: null };

export async function requireManual(database, manualId) {
  const manual = await selectManual(database, manualId);
  if (!manual) throw new AppError('MANUAL_NOT_FOUND', `manualId ${manualId} does not exist`);
  return manual;
}

/** Inserts a manual and returns its complete row. */
export async function createManualRow(context, transaction, values) {
  const id = context.idGenerator.createId();
  await insertManual(transaction, { id, createdAt: getTimestamp(context), ...values });
  return selectManual(transaction, id);
}

export async function updateManual(context, manualId, values) {
  await updateManualRow(context.database, manualId, values);
  context.changes.publishChange('manuals');
}

/** Stops the jobs of `manualIds`, runs `task`, and lets the queue continue from the state that `task` left. */
export async function runWithJobsStopped(context, manualIds, task) {
  await context.manualQueue.cancelManuals(manualIds);
  try {
    return await task();
  } finally {
    manualIds.forEach((manualId) => context.manualQueue.enqueueManual(manualId));
  }
}
