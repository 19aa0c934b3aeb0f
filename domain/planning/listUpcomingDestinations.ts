import type { LocalDate } from '@/types/measures';
import type { PlanFields } from '@/types/records';
import type { RegionId } from '@/types/region';
import { addDays } from '@/utils/localTime';

import { FORECAST_DAYS } from '../bite/site';

/** Returns the distinct destinations of the `plans` that have a day within the weather forecast. */
export function listUpcomingDestinations(plans: readonly PlanFields[], today: LocalDate) {
  const horizonDate = addDays(today, FORECAST_DAYS);
  const spotIds = new Set<string>();
  const regionIds = new Set<RegionId>();
  for (const { destination, startDate, endDate } of plans) {
    if (endDate < today || startDate >= horizonDate) continue;
    if (destination.kind === 'spot') spotIds.add(destination.spotId);
    else regionIds.add(destination.regionId);
  }
  return { spotIds: [...spotIds], regionIds: [...regionIds] };
}
