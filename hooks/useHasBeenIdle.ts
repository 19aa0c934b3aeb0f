import { useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 500;

/** Returns `false` until the JavaScript thread has been idle once since the caller mounted. */
export function useHasBeenIdle(): boolean {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  useEffect(() => {
    // Not a transition: FlashList changes its layout state during render, so an interrupted
    // render of a caller that holds one leaves it with indexes beyond its data.
    const callbackId = requestIdleCallback(() => setHasBeenIdle(true), {
      timeout: IDLE_TIMEOUT_MS,
    });
    return () => cancelIdleCallback(callbackId);
  }, []);
  return hasBeenIdle;
}
