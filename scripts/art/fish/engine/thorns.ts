import { INK } from '../../ink/drawing';
import { shares, type Point } from '../../ink/geometry';
import { disc, filled, outlined, swell } from './burin';
import { CHALK } from './colour';
import type { Marking, Zone } from './markings';
import { scatter } from './spots';
import { follow, headingDegAlong, pointAlong, travel, type Trace } from './trace';

const BONE = '#DDD0AE';

/** A bony button with its point raked along the heading. */
export function drawThorn(at: Point, headingDeg: number, radius: number): string {
  const point = shares(4).map((share) => travel(at, headingDeg, share * radius * 2));
  return [
    filled(disc(travel(at, 60, radius * 0.45), radius * 1.1), INK, 0.4),
    outlined(disc(at, radius), BONE, 0.9),
    outlined(swell(point, [radius * 0.9, radius * 0.55, 0]), CHALK, 0.7),
  ].join('');
}

/** Thorns or tubercles strewn over the skin. */
export function tubercles(look: Zone & { spacing: number; radius: number }): Marking {
  return (surface) =>
    scatter(surface, look)
      .map(({ at }) => drawThorn(at, 0, look.radius))
      .join('');
}

export function thornRow(look: { trace: Trace; count: number; radius: number }): Marking {
  const row = follow(look.trace);
  return () =>
    shares(look.count - 1)
      .map((share) => drawThorn(pointAlong(row, share), headingDegAlong(row, share), look.radius))
      .join('');
}
