import type { FishGuide } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';
import type { ClosedSeason, Jurisdiction } from '@/types/jurisdiction';
import type { Species } from '@/types/species';

import { modelAt } from '../bite/modelAt';
import type { Site } from '../bite/site';
import { scoreTimeline, type BiteDay } from '../bite/timeline';
import { findClosedSeason } from '../rules/closedSeasons';
import { checkSpecies } from './checkSpecies';

export interface RankedSpecies {
  species: Species;
  day: BiteDay;
  isInSeason: boolean;
  closedSeason: ClosedSeason | null;
}

/** The score knows nothing of migration or law, so both take precedence over it. */
function getTier({ isInSeason, closedSeason }: RankedSpecies): number {
  if (closedSeason && closedSeason.scope !== 'coloured-fish') return 2;
  return isInSeason ? 0 : 1;
}

/** Returns the `candidates` that live at the site, best today first. */
export function rankSpecies(
  site: Site,
  candidates: readonly Species[],
  guides: Record<FishId, FishGuide>,
  jurisdiction: Jurisdiction,
): RankedSpecies[] {
  const { place, today } = site;
  return candidates
    .flatMap((species) => {
      const { presence, isInSeason } = checkSpecies(species, guides[species.id], place, [today]);
      const model = presence === 'present' && modelAt(species, place);
      const day = model && scoreTimeline(site, model, 1).days[0];
      if (!day) return [];
      const closedSeason = findClosedSeason(jurisdiction, species.id, place.water, [today]);
      return { species, day, isInSeason, closedSeason };
    })
    .sort((a, b) => getTier(a) - getTier(b) || b.day.score - a.day.score);
}
