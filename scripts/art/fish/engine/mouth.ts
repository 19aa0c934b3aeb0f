import { lerp } from '@/utils/maths';

import { INK } from '../../ink/drawing';
import { between, polyline, shares, type Point } from '../../ink/geometry';
import { areaBetween, crease, filled, outlined, swell } from './burin';
import { CHALK, colourAlong, mix } from './colour';
import {
  alongside,
  curveThrough,
  distance,
  follow,
  headingDegAlong,
  pointAlong,
  travel,
  valueAlong,
  type Trace,
} from './trace';

export interface Mouth {
  /** The lower edge of the upper jaw, from its tip to the corner of the mouth. */
  gape: Trace;
  /** Widths of the upper jaw from tip to corner. The last is its hinged plate, the maxilla. */
  upper: readonly number[];
  /** The width of the lower lip at its tip. */
  lower: number;
  /** The tip of the lower lip, where the jaw juts, falls short or hangs open. */
  chin?: Point;
  /** Lengths of the teeth in each jaw, from the front. */
  teeth?: { upper: readonly number[]; lower: readonly number[] };
  /** The colour of the lips, where it differs from the head. */
  colour?: string;
}

const THROAT = '#3A2A33';

/** A strip with round ends on one side of the edge: above it for -1, below it for 1. */
function drawLip(edge: Point[], widths: readonly number[], side: 1 | -1, colour: string): string {
  const at = (depth: number) =>
    alongside(edge, (share) => side * depth * valueAlong(widths, share));
  const far = at(1);
  const cap = (share: 0 | 1) => {
    const [from, to] = [pointAlong(edge, share), pointAlong(far, share)];
    const bulge = distance(from, to) * (share ? 0.3 : -0.4);
    const tip = travel(between(from, to, 0.5), headingDegAlong(edge, share), bulge);
    return curveThrough([from, tip, to]);
  };
  const rim = [...edge, ...cap(1), ...far.toReversed(), ...cap(0).reverse()];
  return [
    outlined(`${polyline(rim)}Z`, colour, 1.3),
    filled(swell(at(0.62), [0, 1.8, 1.8, 0]), CHALK, 0.45),
    filled(swell(at(0.28), [0, 0.6, 1, 0.3]), INK, 0.7),
  ].join('');
}

function drawTeeth(edge: Point[], lengths: readonly number[], turnDeg: number, from: number) {
  const teeth = lengths.map((length, index) => {
    const share = lerp(from, 0.72, index / lengths.length);
    const root = pointAlong(edge, share);
    const headingDeg = headingDegAlong(edge, share) + turnDeg;
    const tooth = shares(4).map((reach) => travel(root, headingDeg, reach * length));
    return swell(tooth, [1.6 + length * 0.3, 1 + length * 0.22, 0]);
  });
  return outlined(teeth.join(''), CHALK, 0.6);
}

export function drawMouth(mouth: Mouth, headWash: readonly string[]): string {
  const { upper, lower, teeth, colour } = mouth;
  const gape = follow(mouth.gape);
  const tip = pointAlong(gape, 0);
  const chin = mouth.chin ?? tip;
  const jaw = gape.map(([x, y], index): Point => {
    const drop = 1 - index / (gape.length - 1);
    return [x + (chin[0] - tip[0]) * drop, y + (chin[1] - tip[1]) * drop];
  });
  const jawbone = alongside(jaw, (share) => lower * lerp(1.1, 1.7, share));
  const groove = alongside(gape, (share) => -valueAlong(upper, share) - 1.5);
  return [
    crease(jawbone.slice(Math.floor(jaw.length * 0.45)), [0, 1, 0]),
    filled(swell(groove, [0, 3, 4, 1]), INK, 0.3),
    filled(areaBetween(gape.slice(2), jaw.slice(2)), THROAT),
    teeth ? drawTeeth(gape, teeth.upper, 82, 0.05) + drawTeeth(jaw, teeth.lower, -82, 0.1) : '',
    drawLip(jaw, [lower, lower * 0.85, lower * 0.3], 1, colour ?? colourAlong(headWash, 0.75)),
    drawLip(gape, upper, -1, colour ?? mix(colourAlong(headWash, 0.42), INK, 0.12)),
    filled(swell(gape, [1.6, 2.6, 2.2])),
  ].join('');
}
