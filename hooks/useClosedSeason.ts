import { JURISDICTIONS } from '@/data/jurisdictions';
import { findClosedSeason } from '@/domain/rules/closedSeasons';
import type { Place } from '@/domain/water/waterTemperature';
import type { FishId } from '@/types/guideIds';
import type { Jurisdiction } from '@/types/jurisdiction';
import type { LocalDate } from '@/types/measures';

import { useJurisdiction } from './useJurisdiction';

/** Returns a usual closure at `place` on any of `dates`: `null` if there is none, and while loading. */
export function useClosedSeason(place: Place, speciesId: FishId, dates: readonly LocalDate[]) {
  const findSeason = (jurisdiction: Jurisdiction) =>
    findClosedSeason(jurisdiction, speciesId, place.water, dates);
  // The border data is loaded only if the result depends on the country.
  const isClosedAnywhere = Object.values(JURISDICTIONS).some(findSeason);
  const jurisdictionId = useJurisdiction(isClosedAnywhere ? place : null);
  if (!jurisdictionId) return null;
  const season = findSeason(JURISDICTIONS[jurisdictionId]);
  return season && { season, jurisdictionId };
}
