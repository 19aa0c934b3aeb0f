import { oval, solid, stroke, TINT, type Point, type Shape } from '@/components/sketch/shapes';
import type { HookPart, RigPart } from '@/types/rig';

/** One part of a rig, drawn downwards from the origin, on a line that runs along x = 0. */
export interface Glyph {
  shapes: readonly Shape[];
  height: number;
  /** Where its label points. */
  anchor: Point;
  /** Set where the line above is tied off here and does not run through. */
  endsLine?: boolean;
  /** Where a float sits in the surface. */
  waterlineY?: number;
}

/** What one label names. A hook part has one for the hook or its knot, and one for the offering. */
export type CalloutSubject =
  { part: RigPart; about?: undefined } | { part: HookPart; about: 'offering' | 'hooked-lure' };

export type Callout = CalloutSubject & { anchor: Point };

export interface LabelledGlyph extends Omit<Glyph, 'anchor'> {
  callouts: readonly Callout[];
}

export const ring = (x: number, y: number, radius = 2.8) => stroke(oval(x, y, radius), 1.3);

export const glint = (d: string) => stroke(d, 1.1, TINT.white);

export function ball(x: number, y: number, radius: number, colour: string): Shape[] {
  const inner = radius * 0.55;
  return [
    solid(oval(x, y, radius), colour, 1),
    stroke(`M${x - inner} ${y}a${inner} ${inner} 0 0 1 ${inner} ${-inner}`, 0.9, TINT.white),
  ];
}

export const eye = (x: number, y: number, radius = 2.2): Shape[] => [
  solid(oval(x, y, radius), TINT.white, 0.7),
  stroke(`M${x} ${y}h0.01`, radius),
];
