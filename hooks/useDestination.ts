import { useTranslation } from 'react-i18next';

import { REGIONS } from '@/data/regions';
import type { PlanDestination } from '@/types/records';

import { useForecastRefresh } from './useForecastRefresh';
import { useFormat } from './useFormat';
import { useSite } from './useOutlook';
import { useRegionSite, type SiteForecast } from './useRegionSite';
import { useSpots } from './useSpots';

/** Resolves `destination` to a region or a spot. `isDeleted` is set if its spot no longer exists. */
export function useDestination(destination: PlanDestination | null) {
  const { t } = useTranslation();
  const format = useFormat();
  const spots = useSpots();
  const region = destination?.kind === 'region' ? REGIONS[destination.regionId] : null;
  const spotId = destination?.kind === 'spot' ? destination.spotId : null;
  const spot = spots?.find(({ id }) => id === spotId) ?? null;
  const isDeleted = spotId !== null && spots !== undefined && spot === null;
  const spotName = isDeleted ? t('planning.destination.deleted') : (spot?.name ?? '');
  return { region, spot, isDeleted, name: region ? format.name(region) : spotName };
}

/** Returns `undefined` while reading, and if the destination's spot was deleted. */
export function useDestinationSite(destination: PlanDestination): SiteForecast | undefined {
  const { region, spot } = useDestination(destination);
  const regionSite = useRegionSite(region);
  const spotSite = useSite(spot);
  const spotRefresh = useForecastRefresh(spot ? [spot] : []);
  return regionSite ?? (spotSite && { ...spotSite, ...spotRefresh });
}
