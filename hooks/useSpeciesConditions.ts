import { modelAt } from '@/domain/bite/modelAt';
import { seasonOf } from '@/domain/sky/season';
import type { WaterTemperature } from '@/domain/water/waterTemperature';
import type { Season } from '@/types/measures';
import type { Species } from '@/types/species';
import type { WaterKind } from '@/types/water';
import { localDateOf } from '@/utils/localTime';

import { useSite } from './useOutlook';
import { useChosenSpot } from './useSpots';

export interface SpeciesConditions {
  water: WaterKind;
  season: Season;
  waterTemperature: WaterTemperature;
}

/** Returns the present conditions at the selected spot, or `null` if `species` does not occur there. */
export function useSpeciesConditions(species: Species): SpeciesConditions | null {
  const spotSite = useSite(useChosenSpot());
  if (!spotSite) return null;
  const { spot, site, now } = spotSite;
  const isOutOfRange = species.model !== null && modelAt(species, site.place) === null;
  if (isOutOfRange || !species.waters.includes(spot.water)) return null;
  return {
    water: spot.water,
    season: seasonOf(localDateOf(now, spot.timeZone), spot.lat),
    waterTemperature: site.waterAt(now),
  };
}
