import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { readRegionForecast } from '@/db/regionForecasts';
import { isStale } from '@/domain/weather/isStale';
import { getCachedSite } from '@/services/outlookCache';
import { isSignedIn, type Phone } from '@/services/phone';
import { refreshRegionForecast } from '@/services/refreshRegionForecast';
import type { Region, RegionId } from '@/types/region';
import { localDateOf } from '@/utils/localTime';
import { MINUTE_MS } from '@/utils/time';

import { useNow } from './useNow';
import type { SpotSite } from './useOutlook';
import { usePhone } from './usePhone';
import { useStored } from './useStored';

/** A site's cached forecast, with the state of its background refresh. */
export interface SiteForecast extends Omit<SpotSite, 'spot'> {
  isRefreshing: boolean;
  hasFailed: boolean;
}

/** Returns the query that keeps the cached forecast of `regionId` current while signed in. */
export function createRegionRefreshQuery(phone: Phone, regionId: RegionId | undefined) {
  return queryOptions({
    queryKey: ['regionForecastRefresh', regionId],
    queryFn:
      regionId && isSignedIn(phone)
        ? () => refreshRegionForecast(phone, regionId).then(() => null)
        : skipToken,
    refetchInterval: 5 * MINUTE_MS,
  });
}

/** Reads the cache without waiting for a network. Returns `undefined` while reading. */
export function useRegionSite(region: Region | null): SiteForecast | undefined {
  const phone = usePhone();
  const now = useNow();
  const { isFetching, isError, isPaused } = useQuery(createRegionRefreshQuery(phone, region?.id));
  const forecast = useStored(
    ['regionForecast', region?.id],
    ['region_forecasts'],
    async (db) => region && readRegionForecast(db, region.id),
  );
  if (!region || forecast === undefined) return undefined;
  return {
    site: getCachedSite(region, forecast, localDateOf(now, region.timeZone)),
    forecast,
    now,
    isStale: isStale(forecast?.weather, now),
    isRefreshing: isFetching,
    hasFailed: isError || isPaused,
  };
}
