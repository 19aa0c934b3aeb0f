import { useDeferredValue, type ReactNode } from 'react';

import { useHasBeenIdle } from '@/hooks/useHasBeenIdle';

/** Mounts `children` in idle time, so that they do not delay their screen's first frame. */
export function WhenIdle({ children }: { children: ReactNode }) {
  return useDeferredValue(useHasBeenIdle()) ? children : null;
}
