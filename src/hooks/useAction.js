import { useRef, useState } from 'react';
import { showErrorToast } from '../components/common/feedback.js';

/** Wraps an async event handler: `run` ignores a call while one is running, and reports a failure. */
export function useAction(action, { onError = showErrorToast } = {}) {
  // State changes only on the next render, which a double tap can precede.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
