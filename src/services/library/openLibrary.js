import { openDatabase } from '../../database/openDatabase.js';
import { startChangeTracking } from '../backup/backupStatus.js';
import { applyRestoredSettings } from '../backup/restoredSettings.js';
import { startPurchaseObserver } from '../extras/purchases.js';
import { createManualQueue } from '../manuals/manualQueue.js';
import { startNotificationSync } from '../reminders/notificationSync.js';
import { loadActiveLibraryId } from './activeLibrary.js';
import { createChangeFeed } from './changeFeed.js';
import { removeInactiveDirectories, removeOrphanedFiles } from './cleanUp.js';
import { DATABASE_FILE_NAME, resolveLibraryPath } from './paths.js';

/** Returns an async function that stops the tasks and waits for their current step. */
function startBackgroundTasks(context) {
  // A failed clean-up only leaves unused files, and the next start repeats it.
  const cleanUp = removeOrphanedFiles(context).catch(() => {});
  const stopFunctions = [startNotificationSync, startChangeTracking, startPurchaseObserver].map((startTask) =>
    startTask(context),
  );
  context.manualQueue.start();
  return () =>
    Promise.all([cleanUp, context.manualQueue.stop(), ...stopFunctions.map((stopTask) => stopTask())]);
}

/**
 * Opens the active library and starts its background tasks. Returns the context that every service takes:
 * the adapters plus `libraryId`, `database`, `changes` and `manualQueue`. A failure to open deletes nothing.
 */
export async function openLibrary(adapters) {
  const libraryId = await loadActiveLibraryId(adapters);
  const database = await openDatabase(adapters.sqlite, resolveLibraryPath({ libraryId }, DATABASE_FILE_NAME));
  const context = {
    ...adapters,
    libraryId,
    database,
    changes: createChangeFeed(),
    createdFilePaths: new Set(),
  };
  try {
    await applyRestoredSettings(context);
    await removeInactiveDirectories(context);
  } catch (error) {
    await database.close();
    throw error;
  }
  context.manualQueue = createManualQueue(context);
  context.stopBackgroundTasks = startBackgroundTasks(context);
  return context;
}

const closingPromises = new WeakMap();

async function stopAndClose(context) {
  await context.stopBackgroundTasks();
  await context.database.close();
}

/** Stops the background tasks and closes the database. A second call returns the first one's promise. */
export function closeLibrary(context) {
  if (!closingPromises.has(context)) closingPromises.set(context, stopAndClose(context));
  return closingPromises.get(context);
}
