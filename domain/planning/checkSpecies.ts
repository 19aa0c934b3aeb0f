import type { FishGuide } from '@/types/fishGuide';
import type { LocalDate, Month } from '@/types/measures';
import type { Species } from '@/types/species';
import type { Setup } from '@/types/tackle';
import type { WaterKind } from '@/types/water';

import { cautionsFor } from '../bite/cautions';
import { modelAt } from '../bite/modelAt';
import type { Site } from '../bite/site';
import { northernMonthOf } from '../sky/season';
import type { Place } from '../water/waterTemperature';

export interface SpeciesCheck {
  /** `unknown` is a species without a model, and so without a recorded range. */
  presence: 'present' | 'other-water' | 'out-of-range' | 'unknown';
  isInSeason: boolean;
  isSpawning: boolean;
}

/** A trip to the coast can include a boat, so it also reaches the fish of the open sea. */
function isReachable(waters: readonly WaterKind[], destinationWater: WaterKind): boolean {
  return (
    waters.includes(destinationWater) ||
    (destinationWater === 'coast' && waters.includes('open-sea'))
  );
}

function getPresence(species: Species, place: Place): SpeciesCheck['presence'] {
  if (!isReachable(species.waters, place.water)) return 'other-water';
  if (!species.model) return 'unknown';
  return modelAt(species, place) ? 'present' : 'out-of-range';
}

export function checkSpecies(
  species: Species,
  guide: FishGuide,
  place: Place,
  dates: readonly LocalDate[],
): SpeciesCheck {
  const includesTripMonth = (months: readonly Month[]) =>
    dates.some((date) => months.includes(northernMonthOf(date, place.lat)));
  return {
    presence: getPresence(species, place),
    isInSeason: includesTripMonth(guide.bestMonths),
    isSpawning: includesTripMonth(guide.spawningMonths),
  };
}

/** Returns the setups for the site's kind of water. Ice fishing needs ice to be likely on `date`. */
export function listTripSetups(guide: FishGuide, site: Site, date: LocalDate): Setup[] {
  const cautions = cautionsFor(site, null, site.dayOn(date).start);
  const isIceLikely = cautions.some(({ code }) => code === 'ice');
  return guide.setups.filter(
    (setup) => isReachable(setup.waters, site.place.water) && (setup.from !== 'ice' || isIceLikely),
  );
}
