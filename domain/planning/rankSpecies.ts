import type { Species } from '@/types/species';

import { modelAt } from '../bite/modelAt';
import type { Site } from '../bite/site';
import { scoreTimeline, type BiteDay } from '../bite/timeline';

export interface RankedSpecies {
  species: Species;
  day: BiteDay;
}

/** Returns the `candidates` that are fished at the site and have a model there, best today first. */
export function rankSpecies(site: Site, candidates: readonly Species[]): RankedSpecies[] {
  return candidates
    .filter((species) => species.waters.includes(site.place.water))
    .flatMap((species) => {
      const model = modelAt(species, site.place);
      return model ? scoreTimeline(site, model, 1).days.map((day) => ({ species, day })) : [];
    })
    .sort((a, b) => b.day.score - a.day.score);
}
