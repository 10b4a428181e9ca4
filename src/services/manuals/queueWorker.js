/**
 * Runs one job at a time until `selectNextManual()` returns null. `processManual(manual, signal)` must
 * change what `selectNextManual` returns, unless `signal` was aborted.
 */
export function createQueueWorker({ selectNextManual, processManual }) {
  let loop = null;
  let currentJob = null;
  let isScanRequested = false;

  async function runNextJob(job) {
    const manual = await selectNextManual();
    if (!manual) return;
    isScanRequested = true;
    job.manualId = manual.id;
    if (!job.controller.signal.aborted) await processManual(manual, job.controller.signal);
  }

  async function runJobs() {
    while (isScanRequested) {
      isScanRequested = false;
      currentJob = { manualId: null, controller: new AbortController() };
      // Only the query can reject. The rows are unchanged then, and the next scan finds them.
      currentJob.completion = runNextJob(currentJob).catch(() => {});
      await currentJob.completion;
    }
    currentJob = null;
    loop = null;
  }

  return {
    requestScan() {
      isScanRequested = true;
      loop ??= runJobs();
    },
    /** Aborts the current job, if it is for one of `manualIds` or these are omitted, and waits for it. */
    async abortJob(manualIds) {
      const job = currentJob;
      // A job that has no manualId yet may be about to select one of manualIds.
      if (!job || (manualIds && job.manualId && !manualIds.includes(job.manualId))) return;
      job.controller.abort();
      await job.completion;
    },
    isBusy: () => loop !== null,
    waitUntilIdle: async () => loop,
  };
}
