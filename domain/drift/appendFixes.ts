import { getDistance } from 'geolib';

import type { Position } from '@/types/measures';
import type { TrackPoint } from '@/types/records';
import type { LocationFix } from '@/types/trackRecorder';
import { roundTo } from '@/utils/maths';
import { SECOND_MS } from '@/utils/time';

import { LIMITS } from '../records/limits';

const MAX_ACCURACY_M = 30;
/** 108 km/h. A fix that implies more is a receiver error. */
const MAX_SPEED_MS = 30;
/** A shorter move cannot be told from receiver noise. */
const MIN_MOVE_M = 5;
/** A stationary boat repeats its position this often, so that a longer gap means no recording. */
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export const getDistanceM = (from: Position, to: Position) => getDistance(from, to, 0.01);

export function isAccurateFix({ lat, lon, accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M && (lat !== 0 || lon !== 0);
}

/** Returns the point that `fix` adds after `previous`, or `null` if it adds none. */
function toTrackPoint(fix: LocationFix, previous: TrackPoint | undefined): TrackPoint | null {
  const point = { lat: roundTo(fix.lat, 6), lon: roundTo(fix.lon, 6), t: Math.round(fix.t) };
  if (!previous) return point;

  const elapsedMs = point.t - previous.t;
  const distanceM = getDistanceM(previous, point);
  if (elapsedMs <= 0 || distanceM / (elapsedMs / SECOND_MS) > MAX_SPEED_MS) return null;
  if (distanceM >= Math.max(MIN_MOVE_M, fix.accuracyM ?? 0)) return point;
  return elapsedMs >= HEARTBEAT_INTERVAL_MS ? { ...previous, t: point.t } : null;
}

/** Returns `track` extended by the usable `fixes`. Appending the same fixes again adds nothing. */
export function appendFixes(
  track: readonly TrackPoint[],
  fixes: readonly LocationFix[],
): TrackPoint[] {
  let points = [...track];
  for (const fix of fixes.filter(isAccurateFix)) {
    const point = toTrackPoint(fix, points.at(-1));
    if (point) points.push(point);
  }
  while (points.length > LIMITS.trackPoints) points = points.filter((_, index) => index % 2 === 0);
  return points;
}
