import { useRef } from 'react';
import { useAction } from './useAction.js';

const DOUBLE_TAP_MILLISECONDS = 400;

/**
 * Returns a handler that ignores the second tap of a double tap even if `action` has finished. By then the
 * next item of a list has moved under the finger, so the items must share one handler.
 */
export function useSingleTapAction(action) {
  const lastTapTimeRef = useRef(-Infinity);
  const { run } = useAction(action);
  return function handleTap(...parameters) {
    const isDoubleTap = performance.now() - lastTapTimeRef.current < DOUBLE_TAP_MILLISECONDS;
    lastTapTimeRef.current = performance.now();
    if (!isDoubleTap) run(...parameters);
  };
}
