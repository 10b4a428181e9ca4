import { useCallback, useEffect, useState } from 'react';
import { useServiceContext } from '../../context/ServiceContext.js';
import { createBackup, sendBackup } from '../../services/backup/createBackup.js';
import { useAbortSignal } from './useAbortSignal.js';

const INITIAL_STATE = { progress: { stage: 'encrypt', percent: 0 }, backup: null, error: null };

/** Makes a backup on mount and offers it to the drive. Leaving the screen cancels it. */
export function useBackupRun() {
  const context = useServiceContext();
  const { createSignal } = useAbortSignal();
  const [state, setState] = useState(INITIAL_STATE);

  // After a drive failure `backup` is kept, so that a retry does not encrypt everything again.
  const offerBackup = useCallback(
    (backup) =>
      sendBackup(context, backup).then(
        () => setState({ backup, error: null }),
        (error) => setState({ backup, error }),
      ),
    [context],
  );

  const runBackup = useCallback(() => {
    const signal = createSignal();
    const onProgress = (progress) => setState({ ...INITIAL_STATE, progress });
    return createBackup(context, { signal, onProgress }).then(
      (backup) => !signal.aborted && offerBackup(backup),
      (error) => setState({ backup: null, error }),
    );
  }, [context, createSignal, offerBackup]);

  useEffect(() => void runBackup(), [runBackup]);

  return { ...state, retryBackup: () => (state.backup ? offerBackup(state.backup) : runBackup()) };
}
