import { getDistance } from 'geolib';

import type { Position } from '@/types/measures';
import type { Region } from '@/types/region';
import { MODE_OF_WATER } from '@/types/water';

import type { Place } from '../water/waterTemperature';

const REGION_RADIUS_M = 100_000;

export function isInRegion(place: Place, region: Region, radiusM = REGION_RADIUS_M): boolean {
  return (
    MODE_OF_WATER[place.water] === MODE_OF_WATER[region.water] &&
    getDistance(place, region) <= radiusM
  );
}

/** Returns the region nearest to `position`, or without one, a region in `timeZone`. */
export function selectDefaultRegion(
  regions: readonly Region[],
  position: Position | null,
  timeZone: string,
): Region | null {
  const candidates = position
    ? [...regions].sort((a, b) => getDistance(position, a) - getDistance(position, b))
    : regions.filter((region) => region.timeZone === timeZone);
  return candidates[0] ?? regions[0] ?? null;
}
