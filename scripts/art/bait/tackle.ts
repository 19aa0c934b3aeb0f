import { stroked } from '../fish/engine/burin';
import { polyline, shares } from '../ink/geometry';
import { beside, curve } from '../lure/parts/curve';
import { singleHook } from '../lure/parts/hooks';
import { WHITE, type Metal } from '../lure/parts/palette';
import { coil, knot, nylon, wire } from '../lure/parts/wire';

const BRAID: Metal = ['#6A6A3C', '#B4B078'];

/** Draws a hook tied to a line, with its eye at the origin. A negative `gape` turns the point up. */
export function drawTiedHook(length: number, gape: number, gauge = 10): string {
  return nylon('M-170 0H-14') + singleHook(length, gape, { gauge }) + knot('M-56 0H-24');
}

/** Draws a hook on a knotless knot, with a hair that ends at (`hairEndX`, 0). */
export function drawHairRig(hairEndX: number): string {
  return [
    wire(`M-170 30Q-60 30 0 0L30 -10H220Q300 -10 360 0H${hairEndX}`, 4, BRAID),
    singleHook(320, 180, { gauge: 12 }),
    coil('M34 -2H130', 11, 6, BRAID),
  ].join('');
}

/** Draws `turnCount` crossed turns of bait elastic around a bait of `radius` along `path`. */
export function drawElastic(path: string, radius: number, turnCount: number): string {
  const spine = curve(path);
  const turns = polyline(
    shares(turnCount).map((position, index) =>
      beside(spine, position, index % 2 ? radius : -radius),
    ),
  );
  return stroked(turns, 4.6) + stroked(turns, 2.4, WHITE);
}
