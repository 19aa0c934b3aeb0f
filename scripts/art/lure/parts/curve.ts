import { svgPathProperties } from 'svg-path-properties';

import { clamp } from '@/utils/maths';

import { headingDegOf, travel, valueAlong } from '../../fish/engine/trace';
import { shares, type Point } from '../../ink/geometry';

export interface Curve {
  /** The point at a share of the curve's length. */
  at(share: number): Point;
  length: number;
}

export function curve(path: string): Curve {
  const measured = new svgPathProperties(path);
  const length = measured.getTotalLength();
  const points = shares(Math.ceil(length / 5) + 8).map((share) =>
    measured.getPointAtLength(share * length),
  );
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { length, at: (share) => [valueAlong(xs, share), valueAlong(ys, share)] };
}

/** In degrees, clockwise from pointing right, like every angle in these drawings. */
export function heading(spine: Curve, share: number): number {
  const step = 4 / spine.length;
  return headingDegOf(spine.at(clamp(share - step)), spine.at(clamp(share + step)));
}

/** A point to the right hand of the curve, which is below one that runs left to right. */
export function beside(spine: Curve, share: number, offset: number): Point {
  return travel(spine.at(share), heading(spine, share) + 90, offset);
}
