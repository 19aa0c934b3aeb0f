import type { PixelRect } from '@/types/photoAnalysis';
import type { PixelSize } from '@/types/photos';
import { clamp, lerp } from '@/utils/maths';

export interface Point {
  x: number;
  y: number;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: lerp(from.x, to.x, fraction), y: lerp(from.y, to.y, fraction) };
}

export function clampPoint({ x, y }: Point, { width, height }: PixelSize): Point {
  return { x: clamp(x, 0, width), y: clamp(y, 0, height) };
}

/** Returns the index of the point nearest to `target`, or `null` if none is within `maxDistance`. */
export function findNearestIndex(
  points: readonly Point[],
  target: Point,
  maxDistance: number,
): number | null {
  const distances = points.map((point) => getDistance(point, target));
  const shortest = Math.min(...distances);
  return shortest < maxDistance ? distances.indexOf(shortest) : null;
}

/** Returns the distance from each point to the next. */
export function getSegmentLengths(points: readonly Point[]): number[] {
  return points.slice(1).map((end, index) => getDistance(points[index] ?? end, end));
}

/** Returns the whole-pixel rectangle around `points`, cut to the photo. */
export function getBoundingRect(points: readonly Point[], photo: PixelSize): PixelRect {
  const inside = points.map((point) => clampPoint(point, photo));
  const xs = inside.map(({ x }) => Math.round(x));
  const ys = inside.map(({ y }) => Math.round(y));
  const [originX, originY] = [Math.min(...xs), Math.min(...ys)];
  return { originX, originY, width: Math.max(...xs) - originX, height: Math.max(...ys) - originY };
}
