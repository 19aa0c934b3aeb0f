import { useMemo } from 'react';

import { STEP_MS } from '@/domain/bite/site';
import { rankSpots } from '@/domain/spots/rankSpots';
import { FORECAST_TABLES, listSpotForecasts } from '@/services/readSpotForecast';

import { useNow } from './useNow';
import { useSetting } from './useSettings';
import { useStored } from './useStored';
import { useTarget } from './useTarget';

/** Today's ranking for the target, from cached forecasts only; `undefined` while loading. */
export function useSpotRanking() {
  const target = useTarget();
  const isPro = useSetting('isPro');
  const now = useNow(STEP_MS);
  const spotForecasts = useStored(
    ['spot-forecasts'],
    ['spots', ...FORECAST_TABLES],
    listSpotForecasts,
  );
  return useMemo(
    () => spotForecasts && rankSpots(spotForecasts, { target, now, isPro }),
    [spotForecasts, target, now, isPro],
  );
}
