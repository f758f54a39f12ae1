import { useRef } from 'react';

/** Wraps an async `handler` so that calls are ignored while an earlier one is running, as in a double tap. */
export function useSingleFlight(handler) {
  const isRunningRef = useRef(false);
  return async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await handler(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
