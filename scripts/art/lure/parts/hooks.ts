import { clipped, filled, stroked } from '../../fish/engine/burin';
import { distance } from '../../fish/engine/trace';
import { polyline, shares, type Point } from '../../ink/geometry';
import { beside, curve } from './curve';
import { BLACK_NICKEL, type Metal } from './palette';
import { ribbon } from './surface';
import { ellipse, faded, placed } from './svg';
import { eyelet, splitRing, wire } from './wire';

const GAUGE = 7;

export interface HookWire {
  gauge?: number;
  metal?: Metal;
  barbless?: boolean;
}

/** A hook of any bend. The path ends at the point; the barb is cut on the inside of the bend. */
export function bentHook(path: string, style: HookWire = {}): string {
  const { gauge = GAUGE, metal = BLACK_NICKEL, barbless = false } = style;
  const spine = curve(path);
  const pointShare = (gauge * 3.6 + 9) / spine.length;
  const nearPoint = (back: number, offset: number) => beside(spine, 1 - back * pointShare, offset);
  const gapTo = (hand: number) => distance(nearPoint(1, hand), spine.at(0.4));
  const inward = gapTo(1) < gapTo(-1) ? gauge : -gauge;

  const steel = ribbon(shares(Math.ceil(spine.length / 3)), (share, hand) =>
    beside(spine, share, (hand * gauge * Math.min(1, (1 - share) / pointShare)) / 2),
  );
  const barb = [nearPoint(0.25, 0), nearPoint(1.12, inward * 1.35), nearPoint(0.86, inward * 0.3)];
  const shapes = barbless ? [steel] : [steel, `${polyline(barb)}Z`];
  return [
    `<g stroke-linejoin="miter" stroke-miterlimit="20">${stroked(steel, 3.2)}</g>`,
    stroked(shapes.join(''), 2.8),
    ...shapes.map((shape) => filled(shape, metal[0])),
    clipped(steel, placed([-gauge * 0.1, -gauge * 0.18], 0, stroked(path, gauge * 0.32, metal[1]))),
  ].join('');
}

export function hookEye(
  centre: Point,
  { gauge = GAUGE, metal = BLACK_NICKEL }: HookWire = {},
): string {
  return wire(ellipse(centre, eyeRadius(gauge)), gauge * 0.85, metal);
}

export const eyeRadius = (gauge: number) => 4 + gauge * 1.4;

/** A round bend that hangs below the shank, or rises above it when the gape is negative. */
function roundBend(length: number, gape: number, style: HookWire, depth = Math.abs(gape) / 2) {
  const arc = `a${depth} ${Math.abs(gape) / 2} 0 0 ${gape > 0 ? 1 : 0} 0 ${gape}`;
  return `M${eyeRadius(style.gauge ?? GAUGE)} 0H${length - depth}${arc}l${-depth * 1.55} ${-gape * 0.03}`;
}

/** The eye is at the origin and the shank runs right. A negative gape turns the point up. */
export function singleHook(length: number, gape: number, style: HookWire = {}): string {
  return bentHook(roundBend(length, gape, style), style) + hookEye([0, 0], style);
}

/** Laid out like `singleHook`. The third point faces the viewer, so it is foreshortened. */
export function treble(length: number, metal = BLACK_NICKEL): string {
  const style = { gauge: 1.2 + length * 0.027, metal };
  const points = [-0.39, 0.4, -0.17].map((gape) =>
    bentHook(roundBend(length, gape * length, style, length * 0.2), style),
  );
  const brazing = wire(`M${length * 0.24} 0H${length * 0.72}`, style.gauge * 1.6, metal);
  return [points[0], points[1], brazing, points[2], hookEye([0, 0], style)].join('');
}

/** A hook on a split ring, hung from an eyelet that stands out of a body at `root`. */
export function drawHangingHook(
  root: Point,
  degrees: number,
  hook: string,
  ringRadius = 17,
): string {
  const size = ringRadius * 0.66;
  const ringAt = size * 1.6 + ringRadius - 7;
  const linked = [eyelet([size * 0.6, 0], size), placed([ringAt + ringRadius + 5, 0], 0, hook)];
  return placed(root, degrees, splitRing([ringAt, 0], ringRadius, ...linked));
}

/** Draws `hook` on a split ring below `root`, angled back as during the retrieve. */
export function drawBellyHook(root: Point, hook: string, ringRadius = 17): string {
  return drawHangingHook(root, 76, placed([0, 0], -38, hook), ringRadius);
}

/** Its shank runs right from a jig's head at the origin, and its point rides up. */
export function drawJigHook(length: number, gape: number, style: HookWire = {}): string {
  return bentHook(roundBend(length, -gape, style), style);
}

/** A wide-gape worm hook: its eye is at the origin and its point lies level with its neck. */
export function drawOffsetHook(length: number, depth: number, pointY: number): string {
  const belly = `C${length * 0.45} ${depth * 0.8} ${length * 0.62} ${depth} ${length * 0.78} ${depth}`;
  const bend = `C${length * 1.04} ${depth} ${length * 1.08} ${pointY} ${length * 0.92} ${pointY}`;
  const path = `M14 0H46q12 0 12 12V30q0 12 14 17${belly}${bend}L${length * 0.66} ${pointY + 2}`;
  return bentHook(path, { gauge: 8 }) + hookEye([0, 0], { gauge: 8 });
}

/** Soft plastic over its hook, which shows faintly through. */
export function drawThreadedBody(hook: string, ...body: string[]): string {
  return hook + body.join('') + faded(0.2, hook);
}
