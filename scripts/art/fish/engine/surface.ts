import { clamp, smoothStep } from '@/utils/maths';

import { shares, type Point } from '../../ink/geometry';
import { areaBetween, filled } from './burin';
import { colourAlong } from './colour';
import { distance } from './trace';

/**
 * A piece of the animal, mapped by two shares. On a body, `along` runs from snout to tail and
 * `across` from back to belly. On a fin they run from root to edge and from first ray to last.
 */
export type Surface = (along: number, across: number) => Point;

/** An amount, usually from 0 to 1, at each place on a surface. */
export type Field = (along: number, across: number, point: Point) => number;

const LINE_PITCH = 5;

export function lineAlong(surface: Surface, across: number, samples = 160): Point[] {
  // Samples crowd at the start, where a snout turns fastest.
  return shares(samples).map((share) => surface(share ** 1.5, across));
}

export function turned(surface: Surface): Surface {
  return (along, across) => surface(across, along);
}

export function breadthOf(surface: Surface): number {
  const at = (along: number) =>
    distance(surface(along, 0), surface(along, 0.5)) +
    distance(surface(along, 0.5), surface(along, 1));
  return Math.max(...shares(20).map(at));
}

/** Colours blended across the surface. They spill past its edges, so clip them. */
export function wash(surface: Surface, colours: readonly string[], bands = 48): string {
  return shares(bands)
    .map((across) => {
      const edge = (offset: number) => lineAlong(surface, across + offset / bands, 90);
      return filled(areaBetween(edge(-1), edge(2)), colourAlong(colours, across));
    })
    .join('');
}

/** One line of a screen of `count`, as wide at each place as `cover` is of the space it has. */
function screenLine(surface: Surface, count: number, index: number, cover: Field): string {
  const across = (index + 0.5) / count;
  const runs: { upper: Point[]; lower: Point[] }[] = [];
  let cutting = false;
  for (const along of shares(Math.ceil(breadthOf(turned(surface)) / 2.2))) {
    const amount = cover(along, across, surface(along, across));
    const visible = amount > 0.02;
    if (visible && !cutting) runs.push({ upper: [], lower: [] });
    if (visible || cutting) {
      runs.at(-1)?.upper.push(surface(along, across - amount / count / 2));
      runs.at(-1)?.lower.push(surface(along, across + amount / count / 2));
    }
    cutting = visible;
  }
  return runs.map(({ upper, lower }) => areaBetween(upper, lower)).join('');
}

/**
 * Path data of engraved lines that follow the surface and swell with the tone. Where the surface
 * narrows, every second line runs out and its neighbours take over, so that they never clog.
 */
export function hatch(surface: Surface, tone: Field): string {
  const count = 2 * Math.ceil(breadthOf(surface) / LINE_PITCH / 2) + 1;
  return Array.from({ length: count }, (_, index) =>
    screenLine(surface, count, index, (along, across, point) => {
      const room = smoothStep(2.1, 2.9, distance(point, surface(along, across + 1 / count)));
      return clamp(tone(along, across, point)) * (index % 2 ? room : 2 - room);
    }),
  ).join('');
}

/** Path data of a screen so fine that it reads as a tint, and solid where the field is 1. */
export function tint(surface: Surface, field: Field): string {
  const count = Math.ceil((breadthOf(surface) / LINE_PITCH) * 2.6);
  const overlapping: Field = (...place) => clamp(field(...place)) * 1.15;
  return Array.from({ length: count }, (_, index) =>
    screenLine(surface, count, index, overlapping),
  ).join('');
}
