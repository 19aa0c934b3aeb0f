import type { Position } from '@/types/measures';
import { roundTo } from '@/utils/maths';

/**
 * A position to a tenth of a degree, 11 km at most. That is about the grid of the weather models,
 * and all that a weather server learns of a spot.
 */
export function gridCellOf({ lat, lon }: Position): Position {
  return { lat: roundTo(lat, 1), lon: roundTo(lon, 1) };
}
