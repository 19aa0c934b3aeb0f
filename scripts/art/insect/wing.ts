import { seededRandom } from '@/utils/seededRandom';

import { clipped, filled, stroked } from '../fish/engine/burin';
import { INK } from '../ink/drawing';
import { between, polyline, shares, type Point } from '../ink/geometry';
import type { Marking } from '../lure/parts/engraving';
import { sideView } from '../lure/parts/surface';

interface Wing {
  /** A closed path with the wing root at its left end. */
  outline: string;
  colour: string;
  opacity?: number;
  veinCount: number;
  /** The number of cross veins between each pair of long veins. */
  crossVeinCount?: number;
  markings?: Marking[];
}

/** Beyond this fraction of the length, veins run straight to the margin instead of converging. */
const STRAIGHT_VEIN_START = 0.62;
const TANGENT_STEP = 0.1;

export function drawWing({
  outline,
  colour,
  opacity = 0.7,
  veinCount,
  crossVeinCount = 1,
  markings = [],
}: Wing): string {
  const surface = sideView(outline);
  const random = seededRandom(veinCount);

  function getVeinPoint(veinIndex: number, position: number): Point {
    const across = (veinIndex + 0.5) / veinCount;
    if (position <= STRAIGHT_VEIN_START) return surface.at(position, across);
    const tangentStart = STRAIGHT_VEIN_START - TANGENT_STEP;
    return between(
      surface.at(tangentStart, across),
      surface.at(STRAIGHT_VEIN_START, across),
      (position - tangentStart) / TANGENT_STEP,
    );
  }

  const veins = Array.from({ length: veinCount }, (_, veinIndex) => {
    const longVein = polyline(shares(30).map((position) => getVeinPoint(veinIndex, position)));
    const crossVeins = Array.from({ length: crossVeinCount }, (_, crossIndex) => {
      const position = 0.2 + (0.78 * (crossIndex + random())) / crossVeinCount;
      return polyline([getVeinPoint(veinIndex - 1, position), getVeinPoint(veinIndex, position)]);
    });
    return stroked(longVein, 1.4, INK, 0.85) + stroked(crossVeins.join(''), 1, INK, 0.7);
  });
  return (
    filled(outline, colour, opacity) +
    clipped(outline, [...markings.map((marking) => marking(surface)), ...veins].join('')) +
    stroked(outline, 2.2)
  );
}
