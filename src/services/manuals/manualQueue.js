import {
  selectNextManualToDownload,
  selectNextManualToRead,
  selectNextOutdatedManual,
} from '../../database/manuals.js';
import { AppError } from '../errors.js';
import { INDEX_VERSION } from '../indexing/buildManualIndex.js';
import { indexManual } from '../indexing/indexManual.js';
import { downloadManual } from './downloadManual.js';
import { updateManual } from './manualRows.js';
import { createQueueWorker } from './queueWorker.js';

/**
 * Downloads and indexes manuals in the background. The manuals table is the queue, so work continues after
 * a restart. Downloads have their own worker, so a slow or offline link never delays another manual's pages.
 */
export function createManualQueue(context) {
  const { database } = context;
  const excludedIds = new Set();
  let removeConnectionListener = null;
  let pauseCount = 0;

  const isRunning = () => removeConnectionListener !== null && pauseCount === 0;

  async function saveFailure(manualId, error, defaultErrorCode) {
    const errorCode = error instanceof AppError ? error.code : defaultErrorCode;
    try {
      await updateManual(context, manualId, { status: 'failed', errorCode, errorMessage: error.message });
    } catch {
      // The disk is too full even for this write. The manual keeps its state, and resumes at the next start.
      excludedIds.add(manualId);
    }
  }

  function createWorker(selectManual, runJob, defaultErrorCode) {
    return createQueueWorker({
      selectNextManual: async () => (isRunning() ? selectManual([...excludedIds]) : null),
      async processManual(manual, signal) {
        try {
          await runJob(context, manual, signal);
        } catch (error) {
          if (!signal.aborted) await saveFailure(manual.id, error, defaultErrorCode);
        }
        requestScan();
      },
    });
  }

  async function selectManualToDownload(ids) {
    const manual = await selectNextManualToDownload(database, ids);
    return manual && (await context.connectivity.isConnected()) ? manual : null;
  }

  async function selectManualToIndex(ids) {
    return (
      (await selectNextManualToRead(database, ids)) ?? selectNextOutdatedManual(database, INDEX_VERSION, ids)
    );
  }

  const downloadWorker = createWorker(selectManualToDownload, downloadManual, 'LINK_UNREACHABLE');
  const workers = [downloadWorker, createWorker(selectManualToIndex, indexManual, 'INDEXING_FAILED')];

  function requestScan() {
    workers.forEach((worker) => worker.requestScan());
  }

  async function abortJobs(manualIds) {
    await Promise.all(workers.map((worker) => worker.abortJob(manualIds)));
  }

  function handleConnectionChange(isConnected) {
    if (isConnected) downloadWorker.requestScan();
    else downloadWorker.abortJob();
    context.changes.publishChange('manuals');
  }

  return {
    start() {
      removeConnectionListener ??= context.connectivity.addConnectionListener(handleConnectionChange);
      requestScan();
    },
    /** Resolves when the current page is saved and nothing uses the database. */
    stop() {
      removeConnectionListener?.();
      removeConnectionListener = null;
      return abortJobs();
    },
    /** Call after a manual's row became pending, downloading or indexing. */
    enqueueManual(manualId) {
      excludedIds.delete(manualId);
      requestScan();
    },
    /** Stops these manuals' jobs, and starts none until enqueueManual or a restart. */
    cancelManuals(manualIds) {
      manualIds.forEach((manualId) => excludedIds.add(manualId));
      return abortJobs(manualIds);
    },
    async runWhilePaused(task) {
      pauseCount += 1;
      try {
        await abortJobs();
        return await task();
      } finally {
        pauseCount -= 1;
        requestScan();
      }
    },
    /** Resolves when no job can run. A download that waits for a connection does not count. */
    async waitUntilIdle() {
      while (workers.some((worker) => worker.isBusy())) {
        await Promise.all(workers.map((worker) => worker.waitUntilIdle()));
      }
    },
  };
}
