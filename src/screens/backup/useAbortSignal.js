import { useCallback, useEffect, useRef } from 'react';

/** `createSignal()` returns a signal that aborts at `abortSignal()`, or when the screen is left. */
export function useAbortSignal() {
  const controllerRef = useRef(null);
  const abortSignal = useCallback(() => controllerRef.current?.abort(), []);
  const createSignal = useCallback(() => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }, []);
  useEffect(() => abortSignal, [abortSignal]);
  return { createSignal, abortSignal };
}
