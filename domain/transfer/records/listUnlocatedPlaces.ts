import type { Spot } from '@/types/records';
import { remembered } from '@/utils/remembered';

import { createPlaceKey } from './createPlaceKey';
import type { Entry } from './entries';

export interface UnlocatedPlace {
  /** The first spelling in the file. */
  name: string;
  rowCount: number;
}

/** Returns the place names that neither `entries` nor `savedSpots` locate, most frequent first. */
export function listUnlocatedPlaces(entries: Entry[], savedSpots: Spot[]): UnlocatedPlace[] {
  const getKey = remembered(createPlaceKey);
  const locatedKeys = new Set(savedSpots.map(({ name }) => getKey(name)));
  const placesByKey = new Map<string, UnlocatedPlace>();
  for (const entry of entries) {
    const name = entry.type === 'spot' ? entry.name : entry.place?.name;
    if (!name) continue;
    const key = getKey(name);
    if (entry.position) locatedKeys.add(key);
    const place = placesByKey.get(key) ?? { name, rowCount: 0 };
    place.rowCount++;
    placesByKey.set(key, place);
  }
  return [...placesByKey.values()]
    .filter(({ name }) => !locatedKeys.has(getKey(name)))
    .sort((a, b) => b.rowCount - a.rowCount);
}
