import { useEffect } from 'react';

import { startBackfillLoop } from '@/services/log/startBackfillLoop';
import { isSignedIn } from '@/services/phone';

import { usePhone } from './usePhone';

/** Fills in the missing weather of a signed-in user's records while mounted. */
export function useConditionsBackfill(): void {
  const phone = usePhone();
  useEffect(() => (isSignedIn(phone) ? startBackfillLoop(phone) : undefined), [phone]);
}
