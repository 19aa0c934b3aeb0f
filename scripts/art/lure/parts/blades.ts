import { clipped, outlined, stroked } from '../../fish/engine/burin';
import { colourAlong } from '../../fish/engine/colour';
import { PAPER } from '../../ink/drawing';
import { shares, type Point } from '../../ink/geometry';
import { bead, engraved, POLISHED, type Finish } from './engraving';
import { SILVER, SOLDER, WHITE } from './palette';
import { sideView } from './surface';
import { ellipse, placed } from './svg';
import { splitRing, swivel, wire } from './wire';

/** Pressed metal, with its cut edge showing below. */
export function drawStampedMetal(outline: string, finish: Finish, thickness = 6): string {
  const face = sideView(outline);
  const bevel = () => stroked(outline, 9, WHITE, 0.55);
  const detail = [...(finish.detail ?? []), bevel];
  const toolMarks = shares(Math.round(face.length / 5)).map(
    (along) => `M${face.at(along, 1)}v${-thickness}`,
  );
  const edge = outlined(outline, colourAlong(finish.wash, 1), 3) + stroked(toolMarks.join(''), 1.1);
  return (
    placed([thickness / 4, thickness], 0, edge) +
    engraved(face, { tone: POLISHED, ...finish, detail })
  );
}

export function drawHole(centre: Point, radius = 10): string {
  return outlined(ellipse(centre, radius), PAPER, 2.4);
}

interface Ring {
  hole: Point;
  /** The direction in which it hangs from the hole. */
  degrees: number;
  holds?: string;
}

/** Drills a body and threads split rings through it: over the metal on one side, under on the other. */
export function attachSplitRings(body: string, radius: number, ...rings: Ring[]): string {
  const drawRing = ({ holds = '' }: Ring) =>
    splitRing([radius + 2, 0], radius, placed([2 * radius + 6, 0], 0, holds));
  const bore = 4 + radius * 0.25;
  const nearQuarter = `M-9 0V${-2 * radius}H${radius * 1.3}V0Z${ellipse([0, 0], bore - 1)}`;
  return [
    ...rings.map((ring) => placed(ring.hole, ring.degrees, drawRing(ring))),
    body,
    ...rings.map((ring) => drawHole(ring.hole, bore)),
    ...rings.map((ring) => placed(ring.hole, ring.degrees, clipped(nearQuarter, drawRing(ring)))),
  ].join('');
}

/** Half of each outline, one unit long: controls and ends of two cubic curves. */
const BLADE_SHAPES = {
  colorado: { shoulder: [0.24, 0.34], widest: [0.6, 0.34], hip: 0.84, tip: [1, 0.2] },
  french: { shoulder: [0.2, 0.235], widest: [0.56, 0.235], hip: 0.82, tip: [1, 0.15] },
  willow: { shoulder: [0.22, 0.145], widest: [0.48, 0.145], hip: 0.7, tip: [0.9, 0.07] },
} satisfies Record<string, { shoulder: Point; widest: Point; hip: number; tip: Point }>;

type BladeShape = keyof typeof BLADE_SHAPES;

/** A spinner blade that runs right from its hole at the origin. */
export function drawBlade(shape: BladeShape, length: number, finish: Finish): string {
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
  return drawStampedMetal(outline, finish, 4) + drawHole([0, 0], 8);
}

/** A blade on the stirrup that lets it spin round a level shaft. Negative degrees lift it. */
export function mountOnClevis([x, y]: Point, degrees: number, spinning: string): string {
  const rise = 46 * Math.sign(degrees);
  const drawLeg = (run: number) =>
    wire(`M${x + run} ${y - rise / 8}q0 ${rise * 1.1} ${-run} ${rise * 1.125}`, 6);
  return drawLeg(17) + placed([x, y + rise], degrees, spinning) + drawLeg(-17);
}

/** A two-bladed propeller on a level shaft. */
export function drawPropeller(hub: Point): string {
  const vane = drawStampedMetal(
    'M0 0C40 -8 78 -42 114 -30C140 -16 132 18 98 20C66 20 26 10 0 0Z',
    { wash: SILVER },
    3,
  );
  return placed(hub, -76, vane) + placed(hub, 104, vane) + bead(hub, 11, SOLDER);
}

/** A blade that trails from a swivel, whose first eye is at the given point. */
export function mountOnSwivel(at: Point, degrees: number, spinning: string): string {
  const joined = attachSplitRings(spinning, 20, { hole: [0, 0], degrees: 180, holds: swivel(78) });
  return placed(at, degrees, placed([124, 0], 0, joined));
}
