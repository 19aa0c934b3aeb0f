import type { Position } from '@/types/measures';

import { wrapLongitude } from '../map/mercator';

const METRES_PER_DEGREE = 111_320;
/** A shorter track is not enlarged further, so that receiver noise stays small. */
const MIN_EXTENT_M = 60;

/** A marker that still overlaps after this many shifts stays at its true point. */
const MAX_MARKER_SHIFTS = 3;

type PlotPoint = [x: number, y: number];

/** Returns a north-up projection that fits `positions` into a box centred on the origin. */
export function createTrackProjection(
  positions: readonly Position[],
  widthPx: number,
  heightPx: number,
) {
  const [origin = { lat: 0, lon: 0 }] = positions;
  const metresPerDegreeLon = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  // Wrapping keeps a track across the antimeridian contiguous.
  const getEastM = ({ lon }: Position) => wrapLongitude(lon - origin.lon) * metresPerDegreeLon;
  const getSouthM = ({ lat }: Position) => (origin.lat - lat) * METRES_PER_DEGREE;

  function measureAxis(getOffsetM: (position: Position) => number) {
    const offsetsM = positions.map(getOffsetM);
    const minM = offsetsM.reduce((a, b) => Math.min(a, b), 0);
    const maxM = offsetsM.reduce((a, b) => Math.max(a, b), 0);
    return { centreM: (minM + maxM) / 2, extentM: Math.max(maxM - minM, MIN_EXTENT_M) };
  }

  const [east, south] = [measureAxis(getEastM), measureAxis(getSouthM)];
  const metresPerPixel = Math.max(east.extentM / widthPx, south.extentM / heightPx);
  return {
    metresPerPixel,
    projectPosition: (position: Position): PlotPoint => [
      (getEastM(position) - east.centreM) / metresPerPixel,
      (getSouthM(position) - south.centreM) / metresPerPixel,
    ],
  };
}

/** Shifts each marker vertically, towards the origin, until it is `spacingPx` from those before it. */
export function separateMarkers(points: readonly PlotPoint[], spacingPx: number): PlotPoint[] {
  const centres: PlotPoint[] = [];
  const isFree = ([x, y]: PlotPoint) =>
    centres.every((centre) => Math.round(Math.hypot(x - centre[0], y - centre[1])) >= spacingPx);
  for (const [x, y] of points) {
    const stepPx = y > 0 ? -spacingPx : spacingPx;
    const candidates = Array.from({ length: MAX_MARKER_SHIFTS + 1 }, (_, index): PlotPoint => [
      x,
      y + index * stepPx,
    ]);
    centres.push(candidates.find(isFree) ?? [x, y]);
  }
  return centres;
}
