import { useMemo } from 'react';

import { listSpotForecasts } from '@/db/listSpotForecasts';
import { STEP_MS } from '@/domain/bite/site';
import { rankSpots } from '@/domain/spots/rankSpots';

import { useNow } from './useNow';
import { useSetting } from './useSettings';
import { useStored } from './useStored';
import { useTarget } from './useTarget';

/** Today's ranking for the target, from cached forecasts only; `undefined` while loading. */
export function useSpotRanking() {
  const target = useTarget();
  const isPro = useSetting('isPro');
  const now = useNow(STEP_MS);
  const spotForecasts = useStored(['spot-forecasts'], ['spots', 'forecasts'], listSpotForecasts);
  return useMemo(
    () => spotForecasts && rankSpots(spotForecasts, { target, now, isPro }),
    [spotForecasts, target, now, isPro],
  );
}
