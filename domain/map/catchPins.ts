import type { FishId } from '@/types/guideIds';
import type { LocalDate, Position } from '@/types/measures';
import type { Spot } from '@/types/records';

import type { CatchSummary } from '../spots/spotRecords';

/** Inclusive. `null` is any date. */
export type DateRange = [from: LocalDate, to: LocalDate] | null;

export interface CatchPin extends Position {
  id: string;
}

/** Places each matching catch at its own position, or else at its spot, and counts the others. */
export function createCatchPins(
  catches: readonly CatchSummary[],
  spots: readonly Spot[],
  { speciesId, dates }: { speciesId: FishId | null; dates: DateRange },
) {
  const spotsById = new Map<string | null, Spot>(spots.map((spot) => [spot.id, spot]));
  const pins: CatchPin[] = [];
  let unplacedCount = 0;
  for (const fish of catches) {
    if (speciesId !== null && fish.speciesId !== speciesId) continue;
    if (dates && (fish.localDate < dates[0] || fish.localDate > dates[1])) continue;
    const position = fish.position ?? spotsById.get(fish.spotId);
    if (position) pins.push({ id: fish.id, lat: position.lat, lon: position.lon });
    else unplacedCount++;
  }
  return { pins, unplacedCount };
}
