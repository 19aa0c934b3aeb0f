import { clamp, lerp } from '@/utils/maths';

import { between, shares, type Point } from '../../ink/geometry';

/** Landmarks that a smooth curve runs through, as in `'0,0 40,-12! 90,0'`. `!` marks a corner. */
export type Trace = string;

const SAMPLE_SPACING = 2.5;

export function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Headings are in degrees, clockwise on the page, with 0 pointing to the right. */
export function travel([x, y]: Point, headingDeg: number, length: number): Point {
  const angle = (headingDeg * Math.PI) / 180;
  return [x + Math.cos(angle) * length, y + Math.sin(angle) * length];
}

export function headingDegOf(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** An index past either end gives the item at that end. */
export function itemNear<Item>(items: readonly Item[], index: number): Item {
  const item = items[clamp(index, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('A list of landmarks is empty.');
  return item;
}

function hermite(from: number, to: number, slopeFrom: number, slopeTo: number, share: number) {
  const rise = to - from;
  const bow = (1 - share) * (slopeFrom - rise) + share * (rise - slopeTo);
  return from + rise * share + share * (1 - share) * bow;
}

/** A smooth reading from values spread evenly between share 0 and share 1. */
export function valueAlong(values: readonly number[], share: number): number {
  const position = clamp(share) * (values.length - 1);
  const index = Math.floor(position);
  const slopeAt = (at: number) =>
    (itemNear(values, at + 1) - itemNear(values, at - 1)) /
    (at > 0 && at < values.length - 1 ? 2 : 1);
  const [from, to] = [itemNear(values, index), itemNear(values, index + 1)];
  return hermite(from, to, slopeAt(index), slopeAt(index + 1), position - index);
}

export function pointAlong(points: readonly Point[], share: number): Point {
  const position = clamp(share) * (points.length - 1);
  const index = Math.floor(position);
  return between(itemNear(points, index), itemNear(points, index + 1), position - index);
}

export function headingDegAlong(points: readonly Point[], share: number): number {
  const step = 1 / points.length;
  return headingDegOf(pointAlong(points, share - step), pointAlong(points, share + step));
}

/** Closely spaced points of a smooth curve through the landmarks. */
export function curveThrough(landmarks: readonly Point[]): Point[] {
  // The shorter chord weighs more, so that a tight turn beside a long run does not overshoot.
  const directionAt = (index: number, axis: 0 | 1) => {
    const here = itemNear(landmarks, index);
    const [before, after] = [itemNear(landmarks, index - 1), itemNear(landmarks, index + 1)];
    const [into, out] = [distance(before, here), distance(here, after)];
    if (into === 0 || out === 0) return (after[axis] - before[axis]) / (into + out);
    const [arriving, leaving] = [here[axis] - before[axis], after[axis] - here[axis]];
    return lerp(arriving / into, leaving / out, into / (into + out));
  };
  const spans = landmarks.slice(1).flatMap((to, index) => {
    const from = itemNear(landmarks, index);
    const chord = distance(from, to);
    const onAxis = (axis: 0 | 1, share: number) => {
      const [start, end] = [directionAt(index, axis), directionAt(index + 1, axis)];
      return hermite(from[axis], to[axis], start * chord, end * chord, share);
    };
    return shares(Math.ceil(chord / SAMPLE_SPACING))
      .slice(1)
      .map((share): Point => [onAxis(0, share), onAxis(1, share)]);
  });
  return [itemNear(landmarks, 0), ...spans];
}

/** Closely spaced points along a trace. */
export function follow(trace: Trace): Point[] {
  const runs: Point[][] = [[]];
  for (const word of trace.trim().split(/\s+/)) {
    const match = /^(-?[\d.]+),(-?[\d.]+)(!?)$/.exec(word);
    if (!match) throw new SyntaxError(`"${word}" is not a landmark such as 40,-12 in "${trace}".`);
    const point: Point = [Number(match[1]), Number(match[2])];
    runs.at(-1)?.push(point);
    if (match[3]) runs.push([point]);
  }
  return runs.flatMap((run, index) => curveThrough(run).slice(index === 0 ? 0 : 1));
}

/** The curve on the other side of the axis. */
export function mirrored(points: readonly Point[]): Point[] {
  return points.map(([x, y]) => [x, -y]);
}

/** Reads y by x from a curve that runs left to right. */
export function heightsOf(points: readonly Point[]): (x: number) => number {
  return (x) => {
    let [low, high] = [0, points.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (itemNear(points, middle)[0] <= x) low = middle;
      else high = middle;
    }
    const [from, to] = [itemNear(points, low), itemNear(points, high)];
    return lerp(from[1], to[1], clamp((x - from[0]) / (to[0] - from[0])));
  };
}

/** The curve moved sideways: for one that runs to the right, a positive gap moves it down. */
export function alongside(points: readonly Point[], gap: (share: number) => number): Point[] {
  return points.map((point, index) => {
    const share = index / (points.length - 1);
    return travel(point, headingDegAlong(points, share) + 90, gap(share));
  });
}
