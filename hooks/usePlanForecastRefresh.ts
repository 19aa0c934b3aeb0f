import { useQueries } from '@tanstack/react-query';

import { listUpcomingDestinations } from '@/domain/planning/listUpcomingDestinations';

import { useDeviceDate } from './useDeviceDate';
import { useForecastRefresh } from './useForecastRefresh';
import { usePhone } from './usePhone';
import { usePlans } from './usePlans';
import { createRegionRefreshQuery } from './useRegionSite';
import { useSpots } from './useSpots';

/** Keeps the forecasts of upcoming plans current, so that they are cached before going offline. */
export function usePlanForecastRefresh(): void {
  const phone = usePhone();
  const spots = useSpots();
  const { spotIds, regionIds } = listUpcomingDestinations(usePlans() ?? [], useDeviceDate());
  useForecastRefresh(spots?.filter(({ id }) => spotIds.includes(id)));
  useQueries({ queries: regionIds.map((regionId) => createRegionRefreshQuery(phone, regionId)) });
}
