import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';

import { lerp } from '@/utils/maths';

export type Point = readonly [x: number, y: number];

/** `count + 1` even shares from 0 to 1. */
export function shares(count: number): number[] {
  return Array.from({ length: count + 1 }, (_, index) => index / count);
}

export function between(from: Point, to: Point, share: number): Point {
  return [lerp(from[0], to[0], share), lerp(from[1], to[1], share)];
}

const pathThrough = () =>
  line<Point>(
    (point) => point[0],
    (point) => point[1],
  ).digits(1);

/** Path data of straight segments. */
export function polyline(points: readonly Point[]): string {
  return pathThrough()(points) ?? '';
}

/** Path data of a smooth curve through the points. */
export function spline(points: readonly Point[], { closed = false } = {}): string {
  return pathThrough().curve(closed ? curveCatmullRomClosed : curveCatmullRom)(points) ?? '';
}
