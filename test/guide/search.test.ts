import { describe, expect, it } from 'vitest';

import { EMPTY_FILTER, filterEntries } from '@/components/guide/browse/filterEntries';
import { getEntry, GUIDE_KINDS, listRefs } from '@/data/guide/entries';
import { RANGE_REGIONS } from '@/data/guide/rangeRegions';
import { findMatchedAlias, getGuideSearch } from '@/services/guideSearch';
import { FISH_IDS } from '@/types/guideIds';
import { LANGUAGES } from '@/types/language';

describe('guide search', () => {
  it.each([
    ['gadda', 'fish', 'pike'],
    ['snoek', 'fish', 'pike'],
    ['pikeperch', 'fish', 'zander'],
    ['Esox lucius', 'fish', 'pike'],
    ['barbel', 'fish', 'barbel'],
    ['dropshot', 'rig', 'drop-shot'],
    ['palomer', 'knot', 'palomar'],
    ['gammarus', 'prey', 'freshwater-shrimp'],
    ['Ephemera', 'insect', 'green-drake'],
    ['boillie', 'bait', 'boilie'],
    ['paddle tail', 'lure', 'paddle-tail-shad'],
    ['walk the dog', 'retrieve', 'walk-the-dog'],
    ['flourocarbon', 'term', 'fluorocarbon'],
  ])('ranks first for "%s" the %s %s', (query, kind, id) => {
    expect(getGuideSearch('en')(query)[0]).toEqual({ kind, id });
  });

  it.each(LANGUAGES)('finds every entry by its %s name', (language) => {
    const search = getGuideSearch(language);
    const missing = GUIDE_KINDS.flatMap(listRefs).filter(
      (entry) =>
        !search(getEntry(entry).names[language]).some(
          ({ kind, id }) => kind === entry.kind && id === entry.id,
        ),
    );
    expect(missing).toEqual([]);
  });

  it('ranks a prefix in the current language first', () => {
    expect(getGuideSearch('de')('hec')[0]).toEqual({ kind: 'fish', id: 'pike' });
  });

  it('reports the foreign name that matched', () => {
    expect(findMatchedAlias({ kind: 'fish', id: 'pike' }, 'en', 'gadda')).toBe('Gädda');
  });

  it('reports no alias when the displayed name matched', () => {
    expect(findMatchedAlias({ kind: 'fish', id: 'pike' }, 'en', 'pik')).toBeNull();
  });
});

describe('guide filters', () => {
  function filterIds(kind, filter) {
    return filterEntries(listRefs(kind), { ...EMPTY_FILTER, ...filter }).map(({ id }) => id);
  }

  it.each([
    ['fish', { water: 'open-sea' }, 'cod', 'pike'],
    ['fish', { regionId: 'north-america' }, 'walleye', 'zander'],
    ['fish', { regionId: 'nordic' }, 'tusk', 'bluegill'],
    ['fish', { regionId: 'britain-and-ireland', water: 'coast' }, 'sea-bass', 'pike'],
    ['prey', { regionId: 'nordic' }, 'sprat', 'menhaden'],
    ['bait', { water: 'river' }, 'maggot', 'lugworm'],
    ['rig', { water: 'open-sea' }, 'flying-collar', 'method-feeder'],
  ])('filters %s by %o to include %s but not %s', (kind, filter, includedId, excludedId) => {
    const ids = filterIds(kind, filter);

    expect(ids).toContain(includedId);
    expect(ids).not.toContain(excludedId);
  });

  it('places every fish in at least one region', () => {
    const ids = Object.keys(RANGE_REGIONS).flatMap((regionId) => filterIds('fish', { regionId }));
    expect(new Set(ids)).toEqual(new Set(FISH_IDS));
  });
});
