import { skipToken, useQuery } from '@tanstack/react-query';

import { forecastPlaceOf } from '@/db/forecasts';
import { isSignedIn } from '@/services/phone';
import { refreshForecasts } from '@/services/refreshForecasts';
import type { Spot } from '@/types/records';
import { MINUTE_MS } from '@/utils/time';

import { usePhone } from './usePhone';

/**
 * Keeps the cached forecasts of `spots` current while mounted: at once, on reconnecting, on
 * returning to the app and at intervals. Read them with `readForecast`. Does nothing without `api`.
 */
export function useForecastRefresh(spots: Spot[] = []) {
  const phone = usePhone();
  const { isFetching, isError, isPaused } = useQuery({
    queryKey: ['forecastRefresh', spots.map((spot) => [spot.id, forecastPlaceOf(spot)])],
    queryFn:
      isSignedIn(phone) && spots.length > 0
        ? () => refreshForecasts(phone, spots).then(() => null)
        : skipToken,
    refetchInterval: 5 * MINUTE_MS,
  });
  return { isRefreshing: isFetching, hasFailed: isError || isPaused };
}
