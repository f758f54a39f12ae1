import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns `isSecondTap(targetId, pressEvent)`, which keeps its identity. It serves a control whose
 * action changes after the first tap, so that a double tap would run two different actions.
 */
export function useDoubleTapDetector() {
  const firstTapRef = useRef({});

  return useCallback((targetId, { timeStamp }) => {
    const firstTap = firstTapRef.current;
    const elapsedMs = Math.abs(timeStamp - firstTap.timeStamp);
    if (firstTap.targetId === targetId && elapsedMs < DOUBLE_TAP_INTERVAL_MS) return true;
    firstTapRef.current = { targetId, timeStamp };
    return false;
  }, []);
}
