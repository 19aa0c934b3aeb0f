import { svgDocument } from '../../ink/drawing';
import type { Point } from '../../ink/geometry';

/** Tackle is drawn about 1000 long or 460 tall, so that lines weigh the same on every plate. */
export function plate(...layers: string[]): string {
  return svgDocument([-260, -440, 1520, 880], layers.join(''));
}

export function dashed(path: string, width: number, colour: string, dashes: number[]): string {
  return `<path d="${path}" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes.join(' ')}" stroke-linecap="butt"/>`;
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

export function blurred(radius: number, layer: string, stretch = 1): string {
  const deviation = `${radius * stretch} ${radius}`;
  const id = `blur-${radius}-${stretch}`;
  return `<filter id="${id}" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#${id})">${layer}</g>`;
}
