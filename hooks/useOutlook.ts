import { useMemo } from 'react';

import { forecastPlaceOf } from '@/db/forecasts';
import { surveySite, type Site } from '@/domain/bite/site';
import { isStale } from '@/domain/weather/isStale';
import { outlookFor, type Outlook } from '@/services/outlookFor';
import { FORECAST_TABLES, readSpotForecast } from '@/services/readSpotForecast';
import type { Forecast } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { Spot } from '@/types/records';
import type { Species } from '@/types/species';
import { localDateOf } from '@/utils/localTime';

import { useNow } from './useNow';
import { useSetting } from './useSettings';
import { useStored } from './useStored';

export interface SpotSite {
  spot: Spot;
  /** `null` when the phone has none, as for a local-only angler. */
  forecast: Forecast | null;
  site: Site;
  now: Instant;
  isStale: boolean;
}

export type SpotOutlook = SpotSite & Outlook & { target: Species };

/** What the phone knows of a spot, without waiting for a network. `undefined` while it reads. */
export function useSite(spot: Spot | null | undefined): SpotSite | undefined {
  const now = useNow();
  const forecast = useStored(
    ['forecast', spot?.id, spot && forecastPlaceOf(spot)],
    FORECAST_TABLES,
    async (db) => (spot ? readSpotForecast(db, spot) : null),
  );
  const today = spot && localDateOf(now, spot.timeZone);
  const known = useMemo(
    () =>
      spot && today && forecast !== undefined
        ? { spot, forecast, site: surveySite(spot, forecast, today) }
        : undefined,
    [spot, forecast, today],
  );
  return known && { ...known, now, isStale: isStale(known.forecast?.weather, now) };
}

/** Ten days at a spot, scored for a target. */
export function useOutlook(
  spot: Spot | null | undefined,
  target: Species,
): SpotOutlook | undefined {
  const known = useSite(spot);
  const site = known?.site;
  const isPro = useSetting('isPro');
  const outlook = useMemo(() => site && outlookFor(site, target, isPro), [site, target, isPro]);
  return known && outlook && { ...known, ...outlook, target };
}
