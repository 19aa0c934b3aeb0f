import { getDistance } from 'geolib';

import type { Viewport } from '@/types/map';
import type { Position } from '@/types/measures';
import { roundTo } from '@/utils/maths';

import { writeCoordinates } from '../spots/parseCoordinates';
import { containsPosition } from './viewport';

/** The name of the visible landmark nearest to the centre, or else the centre's coordinates. */
export function suggestAreaName(
  { bounds, center }: Viewport,
  landmarks: readonly (Position & { name: string })[],
): string {
  const [nearest] = landmarks
    .filter((landmark) => containsPosition(bounds, landmark))
    .sort((a, b) => getDistance(center, a) - getDistance(center, b));
  return (
    nearest?.name ?? writeCoordinates({ lat: roundTo(center.lat, 2), lon: roundTo(center.lon, 2) })
  );
}
