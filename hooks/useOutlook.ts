import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { forecastPlaceOf } from '@/db/forecasts';
import type { Db } from '@/db/openDb';
import type { Site } from '@/domain/bite/site';
import { isStale } from '@/domain/weather/isStale';
import { getCachedOutlook, getCachedSite } from '@/services/outlookCache';
import type { Outlook } from '@/services/outlookFor';
import { FORECAST_TABLES, readSpotForecast } from '@/services/readSpotForecast';
import type { Forecast } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { Spot } from '@/types/records';
import type { Species } from '@/types/species';
import { localDateOf } from '@/utils/localTime';

import { useNow } from './useNow';
import { usePhone } from './usePhone';
import { useSetting } from './useSettings';
import { createStoredQuery } from './useStored';

export interface SpotSite {
  spot: Spot;
  /** `null` when the phone has none, as for a local-only angler. */
  forecast: Forecast | null;
  site: Site;
  now: Instant;
  isStale: boolean;
}

export type SpotOutlook = SpotSite & Outlook & { target: Species };

export function createForecastQuery(db: Db, spot: Spot | null | undefined) {
  const key = ['forecast', spot?.id, spot && forecastPlaceOf(spot)];
  return createStoredQuery(db, key, FORECAST_TABLES, async () =>
    spot ? readSpotForecast(db, spot) : null,
  );
}

/** Reads the cached forecast without waiting for a network. Returns `undefined` while reading. */
export function useSite(spot: Spot | null | undefined): SpotSite | undefined {
  const now = useNow();
  const forecast = useQuery(createForecastQuery(usePhone().db, spot)).data;
  if (!spot || forecast === undefined) return undefined;
  const site = getCachedSite(spot, forecast, localDateOf(now, spot.timeZone));
  return { spot, forecast, site, now, isStale: isStale(forecast?.weather, now) };
}

/** Ten days at a spot, scored for a target. */
export function useOutlook(
  spot: Spot | null | undefined,
  target: Species,
): SpotOutlook | undefined {
  const spotSite = useSite(spot);
  const site = spotSite?.site;
  const isPro = useSetting('isPro');
  // The cache holds one target per site, and a session's target can differ from Home's.
  const outlook = useMemo(
    () => site && getCachedOutlook(site, target, isPro),
    [site, target, isPro],
  );
  return spotSite && outlook && { ...spotSite, ...outlook, target };
}
