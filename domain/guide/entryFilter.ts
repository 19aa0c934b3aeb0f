import type { Forage } from '@/types/forage';
import type { RangeRegion } from '@/types/rangeRegion';
import type { Species } from '@/types/species';
import { MODE_OF_WATER, type WaterKind } from '@/types/water';

export interface EntryFilter {
  water: WaterKind | null;
  region: RangeRegion | null;
}

/** An entry that lacks a field, as a knot lacks `waters`, passes the filter on that field. */
interface FilterableEntry {
  id: string;
  waters?: readonly WaterKind[];
  model?: Species['model'];
  foundIn?: Forage['foundIn'];
}

export function matchesFilter(
  { id, waters, model, foundIn }: FilterableEntry,
  { water, region }: EntryFilter,
): boolean {
  if (water && waters && !waters.includes(water)) return false;
  if (!region) return true;
  if (foundIn) return region.continent in foundIn;
  if (model === undefined) return true;
  if (model === null) return region.unmodelledFishIds.some((fishId) => fishId === id);
  return model.range.some(
    (area) => region.areas.includes(area) && (!water || area.mode === MODE_OF_WATER[water]),
  );
}
