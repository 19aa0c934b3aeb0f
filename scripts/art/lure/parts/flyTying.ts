import { spline, type Point } from '../../ink/geometry';
import { jigHook, type HookWire } from './hooks';
import { spaced } from './markings';
import { BRONZE, type Metal } from './palette';
import type { Range, Surface } from './surface';
import { ellipse, placed } from './svg';
import { wire } from './wire';

/** A fly hook whose shank runs right from the origin. Positive degrees turn its eye up. */
export function flyHook(
  length: number,
  gape: number,
  style: HookWire = {},
  eyeDegrees = -28,
): string {
  const fine = { gauge: 10, metal: BRONZE, ...style };
  return (
    placed([-20, 0], 0, jigHook(length + 20, -gape, fine)) + turnedEye([0, 0], eyeDegrees, fine)
  );
}

/** The eye lies flat, so from the side it shows as a narrow loop. */
export function turnedEye(
  at: Point,
  degrees: number,
  { gauge = 10, metal = BRONZE }: HookWire = {},
): string {
  return placed(
    at,
    degrees,
    wire(ellipse([-gauge * 2.4, 0], gauge * 2.4, gauge * 1.4), gauge * 0.85, metal),
  );
}

/** Open turns of wire or tinsel over a body. */
export function ribbing(
  body: Surface,
  along: Range,
  turns: number,
  metal: Metal,
  gauge = 5,
): string {
  const slant = (body.width * 0.2) / body.length;
  const paths = spaced(along, turns).map((station) =>
    spline([
      body.at(station - slant, -0.02),
      body.at(station + slant * 0.4, 0.5),
      body.at(station + slant, 1.02),
    ]),
  );
  return wire(paths.join(''), gauge, metal);
}
