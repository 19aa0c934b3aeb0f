import { clamp } from '@/utils/maths';

import { getDistance, interpolatePoint, type Point } from './geometry';

const SAMPLES_PER_SEGMENT = 16;

/** Returns the signed curvature of the circle through three points. */
function getCurvature(first: Point, second: Point, third: Point): number {
  const cross =
    (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
  if (cross === 0) return 0;
  const sideProduct =
    getDistance(first, second) * getDistance(second, third) * getDistance(first, third);
  return (2 * cross) / sideProduct;
}

/** Returns the point `fraction` of the way along the circular arc from `start` to `end`. */
function interpolateArc(start: Point, end: Point, curvature: number, fraction: number): Point {
  const halfAngleSine = (curvature * getDistance(start, end)) / 2;
  if (halfAngleSine === 0) return interpolatePoint(start, end, fraction);
  const halfAngle = Math.asin(clamp(halfAngleSine, -1, 1));
  const chord = (2 * Math.sin(halfAngle * fraction)) / curvature;
  const heading = Math.atan2(end.y - start.y, end.x - start.x) - halfAngle * (1 - fraction);
  return { x: start.x + chord * Math.cos(heading), y: start.y + chord * Math.sin(heading) };
}

/**
 * Returns a dense polyline through `points`. Each segment is a circular arc with the mean curvature
 * of its ends, because straight segments would measure a bent fish too short.
 */
export function traceCurve(points: readonly Point[]): Point[] {
  return points.flatMap((start, index) => {
    const [previous, end, next] = [points[index - 1], points[index + 1], points[index + 2]];
    if (!end) return [start];
    const atStart = previous && getCurvature(previous, start, end);
    const atEnd = next && getCurvature(start, end, next);
    const curvature = ((atStart ?? atEnd ?? 0) + (atEnd ?? atStart ?? 0)) / 2;
    return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, sample) =>
      interpolateArc(start, end, curvature, sample / SAMPLES_PER_SEGMENT),
    );
  });
}
