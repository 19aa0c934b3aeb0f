import type { Spot } from '@/types/records';
import { MODE_OF_WATER, type WaterMode } from '@/types/water';

/** Returns the spot of `mode` with `chosenId`, or else its oldest spot, or else `null`. */
export function findChosenSpot(
  spots: readonly Spot[],
  mode: WaterMode,
  chosenId: string | null,
): Spot | null {
  const candidates = spots
    .filter((spot) => MODE_OF_WATER[spot.water] === mode)
    .sort((a, b) => a.createdAt - b.createdAt);
  return candidates.find((spot) => spot.id === chosenId) ?? candidates[0] ?? null;
}
