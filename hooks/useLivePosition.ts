import { useEffect, useState } from 'react';

import type { Position } from '@/types/measures';

import { usePhone } from './usePhone';

/** Returns the phone's position once it is known. It never asks for permission. */
export function useLivePosition(isEnabled: boolean): Position | null {
  const { locator, crashes } = usePhone();
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    if (!isEnabled) return;
    locator
      .locate({ ask: false })
      .then((fix) => setPosition('position' in fix ? fix.position : null), crashes.record);
  }, [isEnabled, locator, crashes]);
  return position;
}
