import type { Viewport } from '@/types/map';
import type { Position } from '@/types/measures';
import { roundTo } from '@/utils/maths';

import { writeCoordinates } from '../spots/parseCoordinates';
import { containsPosition } from './viewport';

/** The name of the first landmark in view, or else the centre's coordinates. */
export function suggestAreaName(
  { bounds, center }: Viewport,
  landmarks: readonly (Position & { name: string })[],
): string {
  const landmark = landmarks.find((position) => containsPosition(bounds, position));
  return (
    landmark?.name ?? writeCoordinates({ lat: roundTo(center.lat, 2), lon: roundTo(center.lon, 2) })
  );
}
