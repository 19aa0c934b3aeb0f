import type { Point, Shape } from '@/components/sketch/shapes';
import { lerp } from '@/utils/maths';

export const KNOT_CANVAS = { width: 360, height: 240 };
export const CORD_WIDTH = 7.4;

/**
 * A point that a cord passes through. A layer holds from its point on, and where two stretches
 * cross, the higher layer is on top. Hooks and other tackle lie in layer 0.
 */
export type Waypoint = readonly [x: number, y: number, layer?: number];
export type Cord = readonly Waypoint[];

/** One step of a knot. The rod is always off to the left. */
export interface KnotDrawing {
  cords: readonly [first: Cord, second?: Cord];
  tackle?: readonly Shape[];
  arrows?: readonly Cord[];
  /** Where to trim a tag. */
  cuts?: readonly Point[];
  /** Where a drop says to wet the knot. */
  wet?: Point;
}

export interface KnotArt {
  steps: readonly KnotDrawing[];
  /** The step that shows the knot's character best. */
  thumbStep: number;
  /** Where the thumbnail's crop starts, for a knot that is not in the middle of the canvas. */
  thumbTop?: number;
  /** What the two cords are, where there are two. */
  legend?: readonly [first: CordName, second: CordName];
}

type CordName = 'main' | 'leader' | 'tippet' | 'thin' | 'thick' | 'offcut';

export interface Stretch {
  curve: readonly [from: Point, leaving: Point, arriving: Point, to: Point];
  layer: number;
}

function unit(dx: number, dy: number): Point {
  const length = Math.hypot(dx, dy) || 1;
  return [dx / length, dy / length];
}

/** Each waypoint's heading and layer, and how straight the cord is there, from 0 to 1. */
export function survey(cord: Cord) {
  let layer = 0;
  return cord.map((point, index) => {
    const [x, y] = point;
    const [before, after] = [cord[index - 1], cord[index + 1]];
    const inward = before && unit(x - before[0], y - before[1]);
    const outward = after && unit(after[0] - x, after[1] - y);
    const [a, b] = [inward ?? outward ?? [1, 0], outward ?? inward ?? [1, 0]] as const;
    const [dx, dy] = [a[0] + b[0], a[1] + b[1]];
    layer = point[2] ?? layer;
    // A long level run stays straight, and the bend is left to the stretch beside it.
    const isLevelWith = (other?: Waypoint) => other?.[1] === y && Math.abs(other[0] - x) > 60;
    const heading = isLevelWith(before) ? a : isLevelWith(after) ? b : unit(dx, dy);
    return { x, y, layer, heading, straightness: Math.hypot(dx, dy) / 2 };
  });
}

/** Bézier curves through the waypoints. Handles shorten at sharp turns, so coils never overshoot. */
export function stretchesOf(cord: Cord): Stretch[] {
  const marks = survey(cord);
  return marks.flatMap((from, index): Stretch[] => {
    const to = marks[index + 1];
    if (!to) return [];
    const chord = Math.hypot(to.x - from.x, to.y - from.y);
    const handle = ({ x, y, heading, straightness }: typeof from, way: number): Point => {
      const reach = way * chord * Math.min(0.37, 0.55 * straightness);
      return [x + heading[0] * reach, y + heading[1] * reach];
    };
    return [
      {
        curve: [[from.x, from.y], handle(from, 1), handle(to, -1), [to.x, to.y]],
        layer: from.layer,
      },
    ];
  });
}

interface Coil {
  fromX: number;
  toX: number;
  /** The side where it starts, then the other side. */
  ys: readonly [number, number];
  turns: number;
  /** The layer of the first half turn. The others alternate between it and its negative. */
  layer: number;
}

export function coil({ fromX, toX, ys, turns, layer }: Coil): Waypoint[] {
  return Array.from({ length: turns * 2 + 1 }, (_, half) =>
    half % 2 === 0
      ? [lerp(fromX, toX, half / turns / 2), ys[0], layer]
      : [lerp(fromX, toX, half / turns / 2), ys[1], -layer],
  );
}

/** The two cords that lie side by side along a centre line: on its left hand, then its right. */
export function sideBySide(centre: Cord): [Cord, Cord] {
  const beside = (offset: number): Cord =>
    survey(centre).map(({ x, y, layer, heading }) => [
      x + heading[1] * offset,
      y - heading[0] * offset,
      layer,
    ]);
  const offset = CORD_WIDTH / 2 - 0.5;
  return [beside(offset), beside(-offset)];
}

export function reversed(cord: Cord): Cord {
  const marks = survey(cord);
  return marks.map(({ x, y }, index): Waypoint => [x, y, marks[index - 1]?.layer]).reverse();
}

/** A line from the rod, doubled: out along `centre`, round `bight` and back to a short tag. */
export function doubled(centre: Cord, bight: Cord): [Cord] {
  const [out, back] = sideBySide(centre);
  return [[[-10, out[0]?.[1] ?? 0], ...out, ...bight, ...reversed(back)]];
}

/** The same cord after half a turn about the middle of the canvas. */
export function halfTurned(cord: Cord): Cord {
  return cord.map(([x, y, layer]) => [KNOT_CANVAS.width - x, KNOT_CANVAS.height - y, layer]);
}
