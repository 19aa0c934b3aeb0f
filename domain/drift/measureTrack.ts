import { getGreatCircleBearing } from 'geolib';

import type { Instant } from '@/types/measures';
import type { Catch, TrackPoint } from '@/types/records';
import type { LocationFix } from '@/types/trackRecorder';
import { sum } from '@/utils/maths';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { convert } from '../units/quantities';
import { getDistanceM, HEARTBEAT_INTERVAL_MS, isAccurateFix } from './appendFixes';

/** A longer time without a point means that recording was stopped or the signal was lost. */
const MAX_GAP_MS = 3 * HEARTBEAT_INTERVAL_MS;
const MOTION_WINDOW_MS = MINUTE_MS;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;

/** `null` marks a value that the track cannot give. */
export interface Motion {
  speedKmh: number | null;
  headingDeg: number | null;
}

export function splitTrack(track: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let previousTime = -Infinity;
  for (const point of track) {
    if (point.t - previousTime > MAX_GAP_MS) segments.push([]);
    segments.at(-1)?.push(point);
    previousTime = point.t;
  }
  return segments;
}

/** Gaps count for neither distance nor time. */
export function summarizeTrack(track: readonly TrackPoint[]) {
  const steps = splitTrack(track).flatMap((segment) =>
    segment.map((point, index) => {
      const previous = segment[index - 1] ?? point;
      return { distanceM: getDistanceM(previous, point), durationMs: point.t - previous.t };
    }),
  );
  const distanceM = sum(steps.map((step) => step.distanceM));
  const durationMs = sum(steps.map((step) => step.durationMs));
  return {
    distanceKm: convert(distanceM, 'm', 'km'),
    durationMs,
    speedKmh: durationMs > 0 ? convert(distanceM / (durationMs / SECOND_MS), 'm/s', 'km/h') : null,
  };
}

const listPointsBefore = (track: readonly TrackPoint[], at: Instant) =>
  track.filter(({ t }) => t <= at && t >= at - MOTION_WINDOW_MS);

function measureMotion(points: readonly TrackPoint[]): Motion {
  const [first, last] = [points.at(0), points.at(-1)];
  const hasMoved = first && last && (first.lat !== last.lat || first.lon !== last.lon);
  return {
    speedKmh: summarizeTrack(points).speedKmh,
    headingDeg: hasMoved ? getGreatCircleBearing(first, last) : null,
  };
}

/** Returns `null` without a recent accurate fix. The receiver's own speed is preferred, as it reacts sooner. */
export function getLiveMotion(
  track: readonly TrackPoint[],
  fixes: readonly LocationFix[],
  now: Instant,
): Motion | null {
  const fix = fixes.findLast(isAccurateFix);
  if (!fix || now - fix.t > MAX_FIX_AGE_MS) return null;
  const motion = measureMotion(listPointsBefore(track, fix.t));
  return fix.speedMs === null
    ? motion
    : { ...motion, speedKmh: convert(fix.speedMs, 'm/s', 'km/h') };
}

/** Returns the catches made while recording, oldest first, with the boat's position and speed at the time. */
export function locateCatchesOnTrack(track: readonly TrackPoint[], catches: readonly Catch[]) {
  return [...catches]
    .sort((a, b) => a.caughtAt - b.caughtAt)
    .flatMap((record) => {
      const points = listPointsBefore(track, record.caughtAt);
      const point = points.at(-1);
      return point ? [{ record, point, speedKmh: measureMotion(points).speedKmh }] : [];
    });
}
