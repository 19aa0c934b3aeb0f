import { useEffect, useState } from 'react';

import { waitForIdle } from './waitForIdle';

/** Returns `false` until the JavaScript thread has been idle once since the caller mounted. */
export function useHasBeenIdle(): boolean {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  useEffect(() => {
    // Not a transition: FlashList changes its layout state during render, so an interrupted
    // render of a caller that holds one leaves it with indexes beyond its data.
    void waitForIdle().then(() => setHasBeenIdle(true));
  }, []);
  return hasBeenIdle;
}
