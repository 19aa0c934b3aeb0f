import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Instant } from '@/types/measures';
import { MINUTE_MS } from '@/utils/time';

import { usePhone } from './usePhone';

/** The time, rounded down to `stepMs`. It moves on at each step, and when the app comes back. */
export function useNow(stepMs = MINUTE_MS): Instant {
  const { clock } = usePhone();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, stepMs - (clock.now() % stepMs));
        onChange();
      };
      tick();
      const wake = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        wake.remove();
      };
    },
    [clock, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / stepMs) * stepMs);
}
