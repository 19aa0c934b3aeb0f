import { clamp, lerp } from '@/utils/maths';

import { between, shares, type Point } from '../../ink/geometry';
import type { Body } from './body';
import type { FinLook } from './fin';
import type { Range } from './markings';
import type { Surface } from './surface';
import {
  curveThrough,
  distance,
  follow,
  headingDegOf,
  mirrored,
  pointAlong,
  travel,
  valueAlong,
  type Trace,
} from './trace';

export type Side = 'back' | 'belly';

/** A fin that stands on the back or hangs from the belly. */
export interface MedianFin extends FinLook {
  /** The x of its first and last ray. */
  base: Range;
  /** Lengths of its rays at even steps from first to last. */
  lengths: readonly number[];
  /** How far they lean towards the tail, from square to the outline, at even steps. */
  leanDeg: readonly number[];
}

/** A pectoral or pelvic fin, which lies over the body. */
export interface PairedFin extends FinLook {
  at: Point;
  /** The breadth of its root. */
  root?: number;
  lengths: readonly number[];
  /** Headings of the leading ray and of the last one. */
  fanDeg: Range;
}

export interface Tail extends FinLook {
  /**
   * The trailing edge from its upper tip, measured from the middle of the tail root. An edge that
   * ends on the axis is mirrored for the lower half.
   */
  edge: Trace;
}

/** Dorsal, tail and anal fin joined into one. */
export interface Fringe extends FinLook {
  /** The x at which it starts on the back, and on the belly. */
  from: Record<Side, number>;
  height: number;
}

const SUNK_INTO_BODY = 3;
const TAIL_OVERLAP = 0.045;

export function medianFinSurface(body: Body, side: Side, fin: MedianFin): Surface {
  const outline = (x: number) => body.surface(clamp(x / body.length), side === 'back' ? 0 : 1);
  const outward = side === 'back' ? -1 : 1;
  return (along, across) => {
    const x = lerp(...fin.base, across);
    const tailwardDeg = headingDegOf(outline(x - 30), outline(x + 30));
    const leanDeg = valueAlong(fin.leanDeg, across) + 7 * (along - 1);
    const reach = lerp(-SUNK_INTO_BODY, valueAlong(fin.lengths, across), along);
    return travel(outline(x), tailwardDeg + outward * (90 - leanDeg), reach);
  };
}

export function fringeSurface(body: Body, { from, height }: Fringe): Surface {
  const half = (side: Side) =>
    medianFinSurface(body, side, {
      base: [from[side], body.length],
      lengths: [0.15, 0.7, 0.85, 0.95, 1, 1.05, 1.1, 1.2, 1.2, 0.9].map((share) => share * height),
      leanDeg: [40],
    });
  const [upper, lower] = [half('back'), half('belly')];
  const [tipFrom, tipTo] = [0.53, 0.55];
  return (along, across) => {
    if (across < tipFrom) return upper(along, across / tipFrom);
    if (across > tipTo) return lower(along, (1 - across) / (1 - tipTo));
    const turn = (across - tipFrom) / (tipTo - tipFrom);
    const headingDegOn = (fin: Surface) => headingDegOf(fin(0, 1), fin(1, 1));
    const headingDeg = lerp(headingDegOn(upper), headingDegOn(lower), turn);
    const reach = along * distance(upper(0, 1), upper(1, 1));
    return travel(between(upper(0, 1), lower(0, 1), turn), headingDeg, reach);
  };
}

/** The row of tiny fins ahead of a mackerel's tail. */
export function finlets(stretch: Range, count: number): MedianFin[] {
  return shares(count - 1).map((share) => {
    const x = lerp(...stretch, share);
    return { base: [x, x + 14], rays: 4, lengths: [17, 14, 19], leanDeg: [35, 74] };
  });
}

export function pairedFinSurface({ at, root = 18, lengths, fanDeg }: PairedFin): Surface {
  const turn = Math.sign(fanDeg[1] - fanDeg[0]);
  return (along, across) => {
    const foot = travel(at, lerp(...fanDeg, 0.5) + 90 * turn, (across - 0.5) * root);
    const bowDeg = turn * lerp(7, -2, across) * (along - 1);
    return travel(foot, lerp(...fanDeg, across) + bowDeg, along * valueAlong(lengths, across));
  };
}

function wholeEdge(given: Point[]): Point[] {
  if (Math.abs(pointAlong(given, 1)[1]) > 0.01) return given;
  // Bridging the axis rounds the bottom of a fork.
  const upper = given.filter(([, y]) => y < -14);
  const lower = mirrored(upper).reverse();
  return [
    ...upper.slice(0, -2),
    ...curveThrough([...upper.slice(-2), ...lower.slice(0, 2)]),
    ...lower.slice(2),
  ];
}

export function tailSurface(body: Body, tail: Tail): Surface {
  const edge = wholeEdge(follow(tail.edge));
  const onBody = (x: number, across: number): Point => [
    x,
    lerp(body.backAt(x), body.bellyAt(x), across),
  ];
  const [, axisY] = onBody(body.length, 0.5);
  return (along, across) => {
    const [x, y] = pointAlong(edge, across);
    // Each ray leaves the body along its grain and then curves out to the edge.
    const foot = onBody(body.length * (1 - TAIL_OVERLAP), across);
    const knee = onBody(body.length, across);
    const tip: Point = [body.length + x, axisY + y];
    const share = Math.max(0, along) ** 0.7;
    return body.place(between(between(foot, knee, share), between(knee, tip, share), share));
  };
}
