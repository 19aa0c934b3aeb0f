import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Db } from '@/db/openDb';
import { STEP_MS } from '@/domain/bite/site';
import { rankSpots } from '@/domain/spots/rankSpots';
import { FORECAST_TABLES, listSpotForecasts } from '@/services/readSpotForecast';

import { useNow } from './useNow';
import { usePhone } from './usePhone';
import { useSetting } from './useSettings';
import { createStoredQuery } from './useStored';
import { useTarget } from './useTarget';

export function createSpotForecastsQuery(db: Db) {
  return createStoredQuery(
    db,
    ['spot-forecasts'],
    ['spots', ...FORECAST_TABLES],
    listSpotForecasts,
  );
}

/** Today's ranking for the target, from cached forecasts only; `undefined` while loading. */
export function useSpotRanking() {
  const target = useTarget();
  const isPro = useSetting('isPro');
  const now = useNow(STEP_MS);
  const spotForecasts = useQuery(createSpotForecastsQuery(usePhone().db)).data;
  return useMemo(
    () => spotForecasts && rankSpots(spotForecasts, { target, now, isPro }),
    [spotForecasts, target, now, isPro],
  );
}
