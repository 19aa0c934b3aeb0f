import type { Bounds, Size, Viewport } from '@/types/map';
import type { Position } from '@/types/measures';
import { clamp } from '@/utils/maths';

import { getWorldWidthPx, projectLatitude, unprojectY, wrapLongitude } from './mercator';

/** Keeps fitted positions clear of the map's edge and its buttons. */
const FIT_PADDING_PX = 72;

export function getCenter({ west, south, east, north }: Bounds): Position {
  return {
    lat: unprojectY((projectLatitude(north) + projectLatitude(south)) / 2),
    lon: wrapLongitude((west + east) / 2),
  };
}

/** Shifts `west` into -180..180 and limits the width to one turn of the earth. */
export function normalizeBounds(bounds: Bounds): Bounds {
  const west = wrapLongitude(bounds.west);
  return { ...bounds, west, east: west + Math.min(bounds.east - bounds.west, 360) };
}

export function createViewport(center: Position, zoom: number, size: Size): Viewport {
  const halfWidthDegrees = (180 * size.width) / getWorldWidthPx(zoom);
  const halfHeight = size.height / 2 / getWorldWidthPx(zoom);
  const centerY = projectLatitude(center.lat);
  const bounds = normalizeBounds({
    west: center.lon - halfWidthDegrees,
    east: center.lon + halfWidthDegrees,
    north: unprojectY(clamp(centerY - halfHeight)),
    south: unprojectY(clamp(centerY + halfHeight)),
  });
  return { bounds, center, zoom };
}

/** The viewport of a map of `size` that shows exactly `bounds`. */
export function createViewportFromBounds(bounds: Bounds, size: Size): Viewport {
  const worldWidthPx = (size.width * 360) / (bounds.east - bounds.west);
  return {
    bounds: normalizeBounds(bounds),
    center: getCenter(bounds),
    zoom: Math.log2(worldWidthPx / getWorldWidthPx(0)),
  };
}

function getExtent(values: number[]) {
  return {
    min: values.reduce((a, b) => Math.min(a, b)),
    max: values.reduce((a, b) => Math.max(a, b)),
  };
}

/** Crosses the antimeridian if that is narrower. `null` if `positions` is empty. */
export function getEnclosingBounds(positions: readonly Position[]): Bounds | null {
  if (positions.length === 0) return null;
  const latitudes = getExtent(positions.map(({ lat }) => lat));
  const direct = getExtent(positions.map(({ lon }) => lon));
  const crossing = getExtent(positions.map(({ lon }) => wrapLongitude(lon, 0)));
  const longitudes = crossing.max - crossing.min < direct.max - direct.min ? crossing : direct;
  return normalizeBounds({
    west: longitudes.min,
    south: latitudes.min,
    east: longitudes.max,
    north: latitudes.max,
  });
}

/** The highest zoom at which `bounds` fits in `size`. `Infinity` for a single position. */
export function getFittingZoom(bounds: Bounds, size: Size): number {
  const width = (bounds.east - bounds.west) / 360;
  const height = projectLatitude(bounds.south) - projectLatitude(bounds.north);
  const subtractPadding = (lengthPx: number) =>
    Math.max(lengthPx - 2 * FIT_PADDING_PX, lengthPx / 2);
  const worldWidthPx = Math.min(
    subtractPadding(size.width) / width,
    subtractPadding(size.height) / height,
  );
  return Math.log2(worldWidthPx / getWorldWidthPx(0));
}

export function containsPosition(bounds: Bounds, { lat, lon }: Position): boolean {
  return (
    lat >= bounds.south && lat <= bounds.north && wrapLongitude(lon, bounds.west) <= bounds.east
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  const overlapsInLongitude =
    wrapLongitude(second.west, first.west) <= first.east ||
    wrapLongitude(first.west, second.west) <= second.east;
  return overlapsInLongitude && first.south <= second.north && second.south <= first.north;
}

/** Adds `fraction` of the width and of the height on each side. */
export function padBounds({ west, south, east, north }: Bounds, fraction: number): Bounds {
  const lonPadding = (east - west) * fraction;
  const latPadding = (north - south) * fraction;
  return normalizeBounds({
    west: west - lonPadding,
    south: Math.max(south - latPadding, -90),
    east: east + lonPadding,
    north: Math.min(north + latPadding, 90),
  });
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  const innerEast = wrapLongitude(inner.west, outer.west) - inner.west + inner.east;
  return inner.south >= outer.south && inner.north <= outer.north && innerEast <= outer.east;
}
