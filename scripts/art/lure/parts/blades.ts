import { PAPER } from '../../ink/drawing';
import type { Point } from '../../ink/geometry';
import { engraved, POLISHED, type Finish } from './engraving';
import { colourAt, SILVER, WHITE } from './palette';
import { sideView } from './surface';
import { clipped, ellipse, outlined, placed, stroke } from './svg';
import { splitRing, swivel, wire } from './wire';

/** Pressed metal, with its cut edge showing below. */
export function stamped(outline: string, finish: Finish, thickness = 6): string {
  const bevel = () => stroke(outline, 9, WHITE, 0.55);
  const detail = [...(finish.detail ?? []), bevel];
  return (
    placed([thickness / 4, thickness], 0, outlined(outline, colourAt(finish.wash, 1), 3)) +
    engraved(sideView(outline), { tone: POLISHED, ...finish, detail })
  );
}

export function hole(centre: Point, radius = 10): string {
  return outlined(ellipse(centre, radius), PAPER);
}

interface Ring {
  hole: Point;
  /** The direction in which it hangs from the hole. */
  degrees: number;
  holds?: string;
}

/** Drills a body and threads split rings through it: over the metal on one side, under on the other. */
export function ringed(body: string, radius: number, ...rings: Ring[]): string {
  const ringOf = ({ holds = '' }: Ring) =>
    splitRing([radius + 2, 0], radius, placed([2 * radius + 6, 0], 0, holds));
  const nearQuarter = `M-9 3V${-2 * radius}H${radius * 1.3}V3Z`;
  return [
    ...rings.map((ring) => placed(ring.hole, ring.degrees, ringOf(ring))),
    body,
    ...rings.map((ring) => hole(ring.hole, 4 + radius * 0.25)),
    ...rings.map((ring) => placed(ring.hole, ring.degrees, clipped(nearQuarter, ringOf(ring)))),
  ].join('');
}

/** Half of each outline, one unit long: controls and ends of two cubic curves. */
const BLADE_SHAPES = {
  colorado: { shoulder: [0.24, 0.34], widest: [0.6, 0.34], hip: 0.84, tip: [1, 0.2] },
  french: { shoulder: [0.2, 0.235], widest: [0.56, 0.235], hip: 0.82, tip: [1, 0.15] },
  willow: { shoulder: [0.22, 0.145], widest: [0.48, 0.145], hip: 0.7, tip: [0.9, 0.07] },
} satisfies Record<string, { shoulder: Point; widest: Point; hip: number; tip: Point }>;

export type BladeShape = keyof typeof BLADE_SHAPES;

/** A spinner blade that runs right from its hole at the origin. */
export function blade(shape: BladeShape, length: number, finish: Finish): string {
  const { shoulder, widest, hip, tip } = BLADE_SHAPES[shape];
  const nose: Point = [0, widest[1] * 0.38];
  const haunch: Point = [hip, widest[1]];
  const cubic = (hand: number, ...points: Point[]) =>
    `C${points.map(([x, y]) => `${x * length - 20} ${y * length * hand}`).join(' ')}`;
  const outline = [
    'M-20 0',
    cubic(-1, nose, shoulder, widest),
    cubic(-1, haunch, tip, [1, 0]),
    cubic(1, tip, haunch, widest),
    cubic(1, shoulder, nose, [0, 0]),
    'Z',
  ].join('');
  return stamped(outline, finish, 4) + hole([0, 0], 8);
}

/** A blade on the stirrup that lets it spin round a level shaft. Negative degrees lift it. */
export function onClevis([x, y]: Point, degrees: number, spinning: string): string {
  const rise = 46 * Math.sign(degrees);
  const leg = (run: number) =>
    wire(`M${x + run} ${y - rise / 8}q0 ${rise * 1.1} ${-run} ${rise * 1.125}`, 6);
  return leg(17) + placed([x, y + rise], degrees, spinning) + leg(-17);
}

/** A two-bladed propeller on a level shaft. */
export function propeller(hub: Point, reach: number): string {
  const vane = `M0 0C${reach * 0.3} -6 ${reach * 0.6} ${-reach * 0.3} ${reach * 0.88} ${-reach * 0.2}C${reach * 1.08} ${-reach * 0.1} ${reach} ${reach * 0.12} ${reach * 0.75} ${reach * 0.13}C${reach * 0.5} ${reach * 0.14} ${reach * 0.2} 10 0 0Z`;
  return [-76, 104]
    .map((degrees) => placed(hub, degrees, stamped(vane, { wash: SILVER }, 3)))
    .join('');
}

/** A blade that trails from a swivel, whose first eye is at the given point. */
export function onSwivel(at: Point, degrees: number, spinning: string): string {
  const joined = ringed(spinning, 20, { hole: [0, 0], degrees: 180, holds: swivel(78) });
  return placed(at, degrees, placed([124, 0], 0, joined));
}
