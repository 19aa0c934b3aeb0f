import { getEntry } from '@/data/guide/entries';
import { FISH_GUIDES } from '@/data/guide/fish';
import { RANGE_REGIONS, type RangeRegionId } from '@/data/guide/rangeRegions';
import { SPECIES } from '@/data/species';
import { matchesFilter } from '@/domain/guide/entryFilter';
import { FISH_IDS, type GuideRef } from '@/types/guideIds';
import type { WaterKind } from '@/types/water';

export interface GuideFilter {
  water: WaterKind | null;
  regionId: RangeRegionId | null;
}

export const EMPTY_FILTER: GuideFilter = { water: null, regionId: null };

/** A rig has no waters or range of its own, so it matches through the setups that use it. */
export function filterEntries(
  entries: readonly GuideRef[],
  { water, regionId }: GuideFilter,
): GuideRef[] {
  const filter = { water, region: regionId && RANGE_REGIONS[regionId] };
  return entries.filter((entry) => {
    if (entry.kind !== 'rig' || (!water && !regionId))
      return matchesFilter(getEntry(entry), filter);
    return FISH_IDS.some((id) =>
      FISH_GUIDES[id].setups.some(
        ({ rig, waters }) =>
          rig === entry.id && matchesFilter({ id, waters, model: SPECIES[id].model }, filter),
      ),
    );
  });
}
