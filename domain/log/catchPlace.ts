import { getDistance } from 'geolib';

import type { Position } from '@/types/measures';
import type { CatchFields, Spot } from '@/types/records';

/** A position within this distance of a saved spot belongs to that spot. */
const SPOT_RADIUS_M = 1000;

export type CatchPlace = Pick<CatchFields, 'spotId' | 'position'>;

export const NO_PLACE: CatchPlace = { spotId: null, position: null };

export function hasPlace({ spotId, position }: CatchPlace): boolean {
  return spotId !== null || position !== null;
}

/** Copies the spot's position, so that the catch keeps a place if the spot is deleted. */
export function createSpotPlace(spot: Spot | null | undefined): CatchPlace {
  return spot ? { spotId: spot.id, position: { lat: spot.lat, lon: spot.lon } } : NO_PLACE;
}

/** Returns `position` with the nearest spot within `SPOT_RADIUS_M`, if any. */
export function createPositionPlace(position: Position, spots: readonly Spot[]): CatchPlace {
  const [nearest] = spots
    .map((spot) => ({ id: spot.id, distanceM: getDistance(spot, position) }))
    .filter(({ distanceM }) => distanceM <= SPOT_RADIUS_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  return { spotId: nearest?.id ?? null, position };
}
