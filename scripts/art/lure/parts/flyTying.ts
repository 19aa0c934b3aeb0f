import { stroked } from '../../fish/engine/burin';
import { polyline, spline, type Point } from '../../ink/geometry';
import { engraved, SOFT, type Finish } from './engraving';
import { drawJigHook, type HookWire } from './hooks';
import { ribs, spaced } from './markings';
import { BRONZE, WHITE, type Metal } from './palette';
import { tube, type Range, type Surface } from './surface';
import { ellipse, placed } from './svg';
import { wire } from './wire';

/** A fly hook whose shank runs right from the origin. Positive degrees turn its eye up. */
export function drawFlyHook(
  length: number,
  gape: number,
  style: HookWire = {},
  eyeDegrees = -28,
): string {
  const fine = { gauge: 10, metal: BRONZE, ...style };
  return (
    placed([-20, 0], 0, drawJigHook(length + 20, -gape, fine)) +
    drawTurnedEye([0, 0], eyeDegrees, fine)
  );
}

/** The eye lies flat, so from the side it shows as a narrow loop. */
export function drawTurnedEye(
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
export function drawRibbing(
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

/** Varnished turns of thread, as at the head of a fly. */
export function drawWhipping(path: string, radii: number[], colour: string): string {
  const head = tube(path, radii);
  const shine = polyline(spaced([0.25, 0.75], 8).map((along) => head.at(along, 0.24)));
  const turns = ribs([0.08, 0.92], Math.max(3, Math.round(head.length / 7)), 3, 0.8);
  const finish: Finish = { wash: [colour], tone: SOFT, detail: [turns], edgeWidth: 2.4 };
  return engraved(head, finish) + stroked(shine, head.width / 12, WHITE, 0.85);
}
