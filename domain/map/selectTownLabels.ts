import type { TownLabel, Viewport } from '@/types/map';
import type { Position } from '@/types/measures';

import { getWorldWidthPx, projectLatitude, wrapLongitude } from './mercator';
import { containsPosition, padBounds } from './viewport';

const MAX_LABEL_COUNT = 14;
const EDGE_MARGIN_FRACTION = 0.09;
const CLEARANCE_PX = { x: 76, y: 36 };

function isOverlapping(first: Position, second: Position, zoom: number): boolean {
  const distanceX = Math.abs(wrapLongitude(first.lon - second.lon)) / 360;
  const distanceY = Math.abs(projectLatitude(first.lat) - projectLatitude(second.lat));
  const worldWidthPx = getWorldWidthPx(zoom);
  return distanceX * worldWidthPx < CLEARANCE_PX.x && distanceY * worldWidthPx < CLEARANCE_PX.y;
}

/** Takes visible `labels` in order, skipping each that would overlap an obstacle or another label. */
export function selectTownLabels(
  labels: readonly TownLabel[],
  { bounds, zoom }: Viewport,
  obstacles: readonly Position[],
): TownLabel[] {
  // A label near the edge would be cut off.
  const innerBounds = padBounds(bounds, -EDGE_MARGIN_FRACTION);
  const selected: TownLabel[] = [];
  for (const label of labels) {
    if (label.minZoom > zoom || selected.length === MAX_LABEL_COUNT) break;
    const overlapsLabel = (other: Position) => isOverlapping(label, other, zoom);
    if (!containsPosition(innerBounds, label)) continue;
    if (!selected.some(overlapsLabel) && !obstacles.some(overlapsLabel)) selected.push(label);
  }
  return selected;
}
