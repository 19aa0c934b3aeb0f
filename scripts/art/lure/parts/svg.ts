import { createHash } from 'node:crypto';

import { INK, svgDocument } from '../../ink/drawing';
import type { Point } from '../../ink/geometry';

/** Tackle is drawn about 1000 long or 460 tall, so that lines weigh the same on every plate. */
export function plate(...layers: string[]): string {
  return svgDocument([-260, -440, 1520, 880], layers.join(''));
}

export function stroke(path: string, width: number, colour = INK, opacity = 1): string {
  return `<path d="${path}" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function dashed(path: string, width: number, colour: string, dashes: number[]): string {
  return `<path d="${path}" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes.join(' ')}" stroke-linecap="butt"/>`;
}

export function fill(path: string, colour: string, opacity = 1): string {
  return `<path d="${path}" fill="${colour}" fill-opacity="${opacity}"/>`;
}

export function outlined(path: string, colour: string, width = 2.4): string {
  return `<path d="${path}" fill="${colour}" stroke="${INK}" stroke-width="${width}"/>`;
}

export function ellipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const half = (run: number) => `a${radiusX} ${radiusY} 0 0 1 ${run} 0`;
  return `M${x - radiusX} ${y}${half(2 * radiusX)}${half(-2 * radiusX)}Z`;
}

/** Moves the origin to a point, and turns clockwise about it. */
export function placed([x, y]: Point, degrees: number, ...layers: string[]): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${layers.join('')}</g>`;
}

export function upsideDown(...layers: string[]): string {
  return squashed(1, -1, ...layers);
}

/** Foreshortens a flat part that is seen at a slant. */
export function squashed(scaleX: number, scaleY: number, ...layers: string[]): string {
  return `<g transform="scale(${scaleX} ${scaleY})">${layers.join('')}</g>`;
}

export function faded(opacity: number, ...layers: string[]): string {
  return `<g opacity="${opacity}">${layers.join('')}</g>`;
}

const idOf = (content: string) => `i${createHash('sha256').update(content).digest('hex')}`;

export function clipped(path: string, ...layers: string[]): string {
  const id = idOf(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${layers.join('')}</g>`;
}

export function blurred(radius: number, layer: string): string {
  const id = idOf(`blur ${radius}`);
  return `<filter id="${id}" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="${radius}"/></filter><g filter="url(#${id})">${layer}</g>`;
}
