import type { Place } from '@/domain/water/waterTemperature';
import type { Species } from '@/types/species';
import { MODE_OF_WATER, WATER_MODES, type WaterMode } from '@/types/water';

import { modelAt } from './modelAt';

/** Sorts fish for a picker: those forecast at the place, the rest of its mode, then the others. */
export function groupByNearness(all: readonly Species[], where: Place | WaterMode) {
  const mode = typeof where === 'string' ? where : MODE_OF_WATER[where.water];
  function groupOf(fish: Species) {
    if (typeof where !== 'string' && fish.waters.includes(where.water) && modelAt(fish, where))
      return 'here';
    const modes = fish.waters.map((water) => MODE_OF_WATER[water]);
    return modes.includes(mode) ? mode : modes[0];
  }
  return (['here', mode, ...WATER_MODES.filter((other) => other !== mode)] as const)
    .map((group) => ({ group, species: all.filter((fish) => groupOf(fish) === group) }))
    .filter(({ species }) => species.length > 0);
}
