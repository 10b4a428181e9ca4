import { useState } from 'react';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { pickAnyFile } from './filePicking.js';

/**
 * `pickFile` opens the file picker and passes the file to `checkFile`, which may take seconds or reject.
 * `fileName`, `isChecking` and `error` describe that call, for FileCheckNotice.
 */
export function useFileCheck(checkFile) {
  const context = useServiceContext();
  const [fileName, setFileName] = useState(null);
  const [error, setError] = useState(null);
  const clearError = () => setError(null);
  const check = useAction(checkFile, { onError: setError });
  const picking = useAction(async () => {
    const file = await pickAnyFile(context);
    if (!file) return;
    clearError();
    setFileName(file.name);
    await check.run(file);
  });
  return { pickFile: picking.run, fileName, isChecking: check.isRunning, error, clearError };
}
