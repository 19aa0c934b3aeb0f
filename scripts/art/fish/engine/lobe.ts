import { lerp } from '@/utils/maths';

import { between, polyline, shares, type Point } from '../../ink/geometry';
import type { Body } from './body';
import { clipped, filled, stroked } from './burin';
import { colourAlong } from './colour';
import { paintMarkings, type Range } from './markings';
import type { Skin } from './skin';
import { hatch, turned, wash, type Surface } from './surface';
import { follow, pointAlong } from './trace';

/** The small rayless fin of salmon and catfish. */
export interface AdiposeFin extends Partial<Skin> {
  base: Range;
  height: number;
}

/** In per cent of the fin's base and of its height. */
const ADIPOSE_RIM = '-15,-12 25,42 75,92 118,100 134,72 114,32 96,-12';

/** A fleshy fin with no rays. Its rim starts and ends at the root. */
export function drawLobe(rim: readonly Point[], skin: Skin): string {
  const surface: Surface = (along, across) =>
    between(pointAlong(rim, along / 2), pointAlong(rim, 1 - along / 2), across);
  const path = polyline(shares(240).map((share) => pointAlong(rim, share)));
  const layers = [
    filled(path, colourAlong(skin.wash, 1)),
    wash(turned(surface), skin.wash, 14),
    filled(
      hatch(surface, (along, across) => skin.shade * lerp(1.7, 0.5, (along + 2 * across) / 3)),
    ),
    paintMarkings(surface, skin.markings),
  ];
  return clipped(path, layers.join('')) + stroked(path, 1.8);
}

export function drawAdiposeFin(body: Body, fin: AdiposeFin, bodyWash: readonly string[]): string {
  const rim = follow(ADIPOSE_RIM).map(([along, up]) => {
    const x = lerp(...fin.base, along / 100);
    return body.place([x, body.backAt(x) - (up / 100) * fin.height]);
  });
  return drawLobe(rim, { wash: [colourAlong(bodyWash, 0.15)], shade: 0.28, ...fin });
}
