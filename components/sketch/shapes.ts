import { PALETTES } from '@/constants/theme';

export const { ink: INK, paper: PAPER } = PALETTES.daylight.normal;

/** Washes laid over the paper. They are the same in both themes, as the paper is. */
export const TINT = {
  steel: '#C3CBD1',
  lead: '#93A1AD',
  brass: '#D6AE55',
  amber: '#F2B04A',
  red: '#C8452F',
  blue: '#5A97C6',
  green: '#A3B36C',
  olive: '#66753F',
  brown: '#9A6B42',
  pink: '#E0A193',
  white: '#FFFDF6',
  water: '#E3EAE3',
  ripple: '#7FA3B0',
  sand: '#E9DFC6',
  darkSand: '#D5C8A5',
};

export type Point = readonly [x: number, y: number];

/** One SVG path. Drawings are plain lists of these, so they can be made and tested without React. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'butt';
  transform?: string;
}

export function stroke(d: string, strokeWidth = 1, colour = INK): Shape {
  return { d, fill: 'none', stroke: colour, strokeWidth };
}

export function dashed(shape: Shape, strokeDasharray: string): Shape {
  return { ...shape, strokeDasharray, strokeLinecap: 'butt' };
}

/** A tinted area inside an ink outline. */
export function solid(d: string, fill: string, strokeWidth = 1.1): Shape {
  return { d, fill, stroke: INK, strokeWidth };
}

export function wash(d: string, fill: string): Shape {
  return { d, fill };
}

/** A tinted line with an ink edge, such as a worm or a plastic tube. */
export function tube(d: string, width: number, colour: string): Shape[] {
  return [stroke(d, width + 2), stroke(d, width, colour)];
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

/** Path data made of `count` like pieces. */
export function repeat(count: number, piece: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => piece(index)).join('');
}

export function transformed(shapes: readonly Shape[], transform: string): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

export function moved(shapes: readonly Shape[], x: number, y: number, turnDeg = 0): Shape[] {
  return transformed(shapes, `translate(${x} ${y})${turnDeg ? ` rotate(${turnDeg})` : ''}`);
}
