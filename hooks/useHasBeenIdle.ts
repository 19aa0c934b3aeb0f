import { startTransition, useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 500;

/** Returns `false` until the JavaScript thread has been idle once since the caller mounted. */
export function useHasBeenIdle(): boolean {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  useEffect(() => {
    const callbackId = requestIdleCallback(() => startTransition(() => setHasBeenIdle(true)), {
      timeout: IDLE_TIMEOUT_MS,
    });
    return () => cancelIdleCallback(callbackId);
  }, []);
  return hasBeenIdle;
}
