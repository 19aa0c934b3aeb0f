import { clamp, lerp, smoothStep } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

import { INK } from '../../ink/drawing';
import { shares } from '../../ink/geometry';
import type { Body } from './body';
import { areaBetween, filled } from './burin';
import { CHALK } from './colour';
import { breadthOf } from './surface';

export interface Scales {
  /** From gill cover to tail, as counted along the lateral line. */
  count: number;
  /** Above 1, each scale is edged more heavily, as on a chub. */
  edging?: number;
}

interface Scale {
  x: number;
  y: number;
  halfHeight: number;
  across: number;
}

/** At their true size, scales and engraved lines merge into brickwork. */
const ENLARGED = 1.35;
const ROW_HEIGHT_IN_COLUMNS = 0.62;

/** Rows lie either side of a guide line, and crowd together where the body narrows. */
function layOut(body: Body, from: number, pitch: number, guideAt: (x: number) => number) {
  const deepest = breadthOf(body.surface);
  const rows = Math.ceil(deepest / pitch / ROW_HEIGHT_IN_COLUMNS);
  const scales: Scale[] = [];
  for (let column = -24; from + (column * pitch) / 2 < body.length; column++) {
    const x = from + (column * pitch) / 2;
    const depth = body.bellyAt(x) - body.backAt(x);
    const halfHeight = pitch * ROW_HEIGHT_IN_COLUMNS * (depth / deepest) ** 0.4;
    for (let row = -rows; row <= rows; row++) {
      const y = guideAt(x) + row * halfHeight;
      const across = (y - body.backAt(x)) / depth;
      if ((row + column) % 2 === 0 && across > -0.05 && across < 1.05)
        scales.push({ x, y, halfHeight, across });
    }
  }
  return scales;
}

export function drawScales(
  body: Body,
  { count, edging = 1 }: Scales,
  gillAt: (across: number) => number,
  guideAt: (x: number) => number,
): string {
  const pitch = (ENLARGED * (body.length - gillAt(0.5))) / count;
  const random = seededRandom(count);
  const scales = layOut(body, gillAt(0.5), pitch, guideAt).filter(
    ({ x, across }) => x > gillAt(clamp(across)),
  );
  const crescent = ({ x, y, halfHeight }: Scale, inner: number, outer: number) => {
    const arc = (bulge: number) =>
      shares(8).map((share) => {
        const angle = share * Math.PI;
        return body.place([x + Math.sin(angle) * bulge, y - Math.cos(angle) * halfHeight]);
      });
    return areaBetween(arc(inner), arc(outer));
  };
  const rim = pitch * 0.52;
  const gleams = scales.map((scale) => crescent(scale, rim * lerp(0.15, 0.75, random()), rim));
  const shadows = scales.map((scale) => crescent(scale, rim, rim * (1 + 0.4 * edging)));
  const edges = scales.map((scale) => {
    const weight = lerp(1, 0.5, smoothStep(0.5, 0.9, scale.across)) * edging;
    return crescent(scale, rim, rim + (0.4 + pitch * 0.04) * weight);
  });
  return (
    filled(gleams.join(''), CHALK, lerp(0.06, 0.22, smoothStep(7, 20, pitch))) +
    filled(shadows.join(''), INK, 0.1 * smoothStep(6, 14, pitch)) +
    filled(edges.join(''), INK, lerp(0.4, 0.85, smoothStep(6, 16, pitch)))
  );
}
