import PQueue from 'p-queue';
import { useState } from 'react';
import { showErrorToast } from '../../components/common/feedback.js';

/** Stores pages one at a time in the order of the taps, so that the shutter never waits for the disk. */
export function usePageQueue(savePage) {
  const [queue] = useState(() => new PQueue({ concurrency: 1 }));
  const [pendingCount, setPendingCount] = useState(0);

  /** `photo` is { uri }, or a promise of it. */
  async function enqueuePhoto(photo) {
    // Settling now keeps a failed shot from being an unhandled rejection while it waits in the queue.
    const settledPhoto = Promise.allSettled([photo]);
    setPendingCount((count) => count + 1);
    try {
      await queue.add(async () => {
        const [{ status, value, reason }] = await settledPhoto;
        if (status === 'rejected') throw reason;
        await savePage(value.uri);
      });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return { pendingCount, enqueuePhoto, waitUntilIdle: () => queue.onIdle() };
}
