// Hooks lie along +x from an eye at the origin, with the point towards -y.
import { moved, stroke, type Point, type Shape } from '@/components/sketch/shapes';
import type { Hook } from '@/types/tackle';

import { ring } from './glyph';

export interface HookArt {
  shapes: Shape[];
  /** The middle of the bend, where a bait sits. */
  bend: Point;
}

function single(shank: number, gape: number, wire: number, point = 'h-9l4.5 2.6'): HookArt {
  const radius = gape / 2;
  return {
    shapes: [
      ring(2.5, 0, 2.5),
      stroke(`M5 0H${shank}a${radius} ${radius} 0 0 0 0 ${-gape}${point}`, wire),
    ],
    bend: [shank + radius, -radius],
  };
}

const DOUBLE = [
  ring(2.2, 0, 2.2),
  stroke('M4.4 0H17a4.2 4.2 0 0 0 0 -8.4h-6l3 2M17 0a4.2 4.2 0 0 1 0 8.4h-6l3 -2', 1.4),
];

export const HOOKS: Record<Hook['type'], HookArt> = {
  single: single(24, 13, 1.7),
  'fine-wire': single(22, 12, 1.3),
  'wide-gape': single(21, 16, 1.7),
  'long-shank': single(34, 12, 1.5),
  forged: single(26, 15, 2.2),
  circle: single(19, 17, 1.9, 'q-8 0 -8 7l2.6 -2.6'),
  offset: single(26, 15, 1.7),
  jig: single(26, 14, 1.7),
  fly: single(24, 11, 1.4),
  double: { shapes: DOUBLE, bend: [21, -4] },
  treble: { shapes: [...DOUBLE, stroke('M17 0q6 1.4 1 3.2h-6', 1.2)], bend: [21, -4] },
};

/** A lure's own hook, on a split ring. */
export function hungHook(type: Hook['type'], x: number, y: number, turnDeg = 0): Shape[] {
  const { shapes } =
    type === 'treble' || type === 'double' ? HOOKS[type] : single(17, 10, 1.5, 'h-7l3.5 2');
  return moved(shapes, x, y, turnDeg);
}
