import type { Position } from '@/types/measures';
import type { Outline, Species, SpeciesModel } from '@/types/species';
import { MODE_OF_WATER, type WaterKind } from '@/types/water';

/** A point is inside if a line drawn east from it crosses the outline an odd number of times. */
function encloses(outline: Outline, { lat, lon }: Position): boolean {
  const crossings = outline.filter((from, index) => {
    const to = outline[(index + 1) % outline.length] ?? from;
    if (from[0] > lat === to[0] > lat) return false;
    return lon < from[1] + ((to[1] - from[1]) * (lat - from[0])) / (to[0] - from[0]);
  });
  return crossings.length % 2 === 1;
}

/** The species' model if it applies at a place. `null` is "No local forecast": show no score. */
export function modelAt(
  { model }: Pick<Species, 'model'>,
  place: Position & { water: WaterKind },
): SpeciesModel | null {
  const mode = MODE_OF_WATER[place.water];
  const applies = model?.range.some((area) => area.mode === mode && encloses(area.outline, place));
  return applies ? model : null;
}
