import { createHash } from 'node:crypto';

import { INK, PAPER } from '../../ink/drawing';
import { polyline, type Point } from '../../ink/geometry';
import { alongside, valueAlong } from './trace';

/** Path data of the area between two curves that run the same way. */
export function areaBetween(one: readonly Point[], other: readonly Point[]): string {
  return `${polyline([...one, ...other.toReversed()])}Z`;
}

/** Path data, to be filled, of a line that swells and tapers through the widths. */
export function swell(points: readonly Point[], widths: readonly number[]): string {
  const side = (sign: number) =>
    alongside(points, (share) => (sign * Math.max(0, valueAlong(widths, share))) / 2);
  return areaBetween(side(-1), side(1));
}

export function filled(path: string, colour = INK, opacity = 1): string {
  return path ? `<path d="${path}" fill="${colour}" fill-opacity="${opacity}"/>` : '';
}

export function stroked(path: string, width: number, colour = INK, opacity = 1): string {
  return `<path d="${path}" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function outlined(path: string, colour: string, width = 1.4): string {
  return filled(path, colour) + stroked(path, width);
}

/** An ink line with a lit edge, so that it reads across hatching. */
export function crease(points: readonly Point[], widths: readonly number[]): string {
  const lit = alongside(points, (share) => valueAlong(widths, share) / 2 + 0.9);
  return filled(swell(lit, [0, 2.2, 2.2, 0]), PAPER, 0.55) + filled(swell(points, widths));
}

export function disc([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Groups `art` under a CSS class, so that a stylesheet can show or hide it. */
export function groupLayer(className: string, art: string): string {
  return `<g class="${className}">${art}</g>`;
}

const idOf = (source: string) => `i${createHash('sha1').update(source).digest('hex').slice(0, 10)}`;

export function clipped(path: string, art: string): string {
  const id = idOf(path + art);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${art}</g>`;
}

/** Shows the art where the mask is white. */
export function masked(mask: string, art: string): string {
  const id = idOf(mask);
  return `<mask id="${id}">${mask}</mask><g mask="url(#${id})">${art}</g>`;
}
