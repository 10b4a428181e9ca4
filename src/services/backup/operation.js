// What a backup and a restore have in common.
import PQueue from 'p-queue';
import { AppError } from '../errors.js';
import { createYieldControl } from '../yieldControl.js';

const BYTES_PER_MEGABYTE = 1_000_000;

const operationQueue = new PQueue({ concurrency: 1 });

/** Runs `task` after any other backup or restore, while no download or indexing step runs. */
export function runExclusively(context, task) {
  return operationQueue.add(() => context.manualQueue.runWhilePaused(task));
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new AppError('BACKUP_CANCELLED', 'signal was aborted');
}

/**
 * Returns an async function to call with the completed fraction of `stage`. It calls
 * onProgress({ stage, percent }) when the percentage changes, lets the UI run, and throws after a cancel.
 */
export function createProgressReporter(stage, { onProgress, signal }) {
  const yieldControl = createYieldControl();
  let lastPercent = null;
  return async function reportProgress(fraction) {
    const percent = Math.floor(fraction * 100);
    if (percent !== lastPercent) onProgress?.({ stage, percent });
    lastPercent = percent;
    await yieldControl();
    throwIfCancelled(signal);
  };
}

/** Refuses before any work if the storage cannot hold `requiredBytes` more. */
export async function requireFreeSpace({ fileStore }, requiredBytes) {
  const availableBytes = await fileStore.getAvailableBytes();
  if (requiredBytes <= availableBytes) return;
  throw new AppError(
    'BACKUP_NO_SPACE',
    `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    {
      details: { megabytes: Math.ceil((requiredBytes - availableBytes) / BYTES_PER_MEGABYTE) },
    },
  );
}

/** Returns the figures that the user sees about a backup. */
export function summarizeManifest({ createdAt, rowCounts, missingPaths }) {
  return {
    createdAt,
    productCount: rowCounts.products ?? 0,
    manualCount: rowCounts.manuals ?? 0,
    reminderCount: rowCounts.reminders ?? 0,
    missingFileCount: missingPaths.length,
  };
}
