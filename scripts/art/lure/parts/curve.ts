import { svgPathProperties } from 'svg-path-properties';

import { clamp } from '@/utils/maths';

import { shares, type Point } from '../../ink/geometry';

export interface Curve {
  /** The point at a share of the curve's length. */
  at(share: number): Point;
  length: number;
}

/** A smooth function of 0 to 1 through evenly spaced values. */
export function ramp(values: readonly number[]): (share: number) => number {
  const last = values.length - 1;
  return (share) => {
    const position = clamp(share) * last;
    const index = Math.max(0, Math.min(last - 1, Math.floor(position)));
    const from = values[index] ?? 0;
    const to = values[index + 1] ?? from;
    const slopeFrom = (to - (values[index - 1] ?? 2 * from - to)) / 2;
    const slopeTo = ((values[index + 2] ?? 2 * to - from) - from) / 2;
    const [part, rise] = [position - index, to - from];
    const bow = (1 - part) * (slopeFrom - rise) - part * (slopeTo - rise);
    return from + part * rise + part * (1 - part) * bow;
  };
}

export function curve(path: string): Curve {
  const measured = new svgPathProperties(path);
  const length = measured.getTotalLength();
  const points = shares(Math.ceil(length / 5) + 8).map((share) =>
    measured.getPointAtLength(share * length),
  );
  const x = ramp(points.map((point) => point.x));
  const y = ramp(points.map((point) => point.y));
  return { length, at: (share) => [x(share), y(share)] };
}

/** Angles are in degrees, clockwise from pointing right. */
export function towards([x, y]: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.cos(radians) * distance, y + Math.sin(radians) * distance];
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function heading(spine: Curve, share: number): number {
  const step = 4 / spine.length;
  const [from, to] = [spine.at(clamp(share - step)), spine.at(clamp(share + step))];
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** A point to the right hand of the curve, which is below one that runs left to right. */
export function beside(spine: Curve, share: number, offset: number): Point {
  return towards(spine.at(share), heading(spine, share) + 90, offset);
}
