// Flies have the eye at the origin and the hook point below the shank.
import {
  oval,
  repeat,
  solid,
  stroke,
  TINT,
  transformed,
  type Shape,
} from '@/components/sketch/shapes';

import { ball, eye } from './glyph';
import { HOOKS } from './hooks';

const HOOK = transformed(HOOKS.fly.shapes, 'scale(1 -1)');
const TAIL = stroke('M25 -1l14 -5M25 -1l15 -2.5M25 -1l15 0', 0.6);

const body = (colour: string) => [
  solid('M6 -2.6Q16 -3.6 26 -1V1Q16 3.6 6 2.6Z', colour, 0.8),
  stroke(
    repeat(4, (i) => `M${13 + i * 3} -2.2l1 4.4`),
    0.5,
  ),
];

export const FLIES = {
  dryFly: [
    ...HOOK,
    TAIL,
    ...body(TINT.green),
    solid('M9 -2C5 -12 8 -19 13 -19C18 -16 15 -8 12 -2Z', TINT.white, 0.8),
    stroke(
      repeat(6, (i) => `M${4 + i * 2.4} -10L${16 - i * 2.4} 11`),
      0.7,
      TINT.brown,
    ),
  ],
  nymph: [
    ...HOOK,
    TAIL,
    ...body(TINT.brown),
    stroke('M12 2l4 6M14 2l6 5M12 -2l5 -6', 0.7),
    solid(oval(12, 0, 4.6, 3.8), TINT.olive, 0.8),
    ...ball(7, 0, 3.3, TINT.brass),
  ],
  wetFly: [
    ...HOOK,
    solid('M6 -1C14 -12 28 -13 38 -8C28 -4 16 -3 6 -1Z', TINT.brown, 0.8),
    ...body(TINT.amber),
    stroke(
      repeat(4, (i) => `M7 1q${2 + i} 6 ${6 + i * 3} ${10 - i}`),
      0.6,
    ),
    stroke('M6 0h1.5', 4),
  ],
  streamer: [
    ...HOOK,
    solid('M6 0C16 -10 40 -9 62 -4L52 -2L64 1L50 2L58 6C38 7 16 7 6 0Z', TINT.white, 0.8),
    stroke(
      repeat(4, (i) => `M9 -2Q24 ${-8 + i * 1.8} ${54 - i * 3} ${-4.4 + i * 1.6}`),
      1.3,
      TINT.olive,
    ),
    stroke('M10 3l9 3', 1.6, TINT.red),
    ...eye(12, -0.6),
  ],
  shrimpFly: [
    ...HOOK,
    stroke(`M30 -2q12 -6 24 -3M30 -1q12 0 22 5${repeat(5, (i) => `M${11 + i * 4} 2l3 7`)}`, 0.7),
    solid('M5 0C12 -8 28 -8 40 -1C28 5 14 5 5 0Z', TINT.pink, 0.8),
    stroke(
      repeat(4, (i) => `M${12 + i * 4} -4.6v7.6`),
      0.5,
    ),
    stroke('M34 -6h0.01', 3.2),
  ],
  feather: [
    ...HOOK,
    solid('M7 0C16 -9 32 -9 46 -3C34 4 18 5 7 0Z', TINT.white, 0.8),
    stroke(`M8 0L44 -3${repeat(5, (i) => `M${21 + i * 4} -6l-5 ${4.6 - i * 0.3}l5 2.6`)}`, 0.5),
    stroke('M6 0h5', 4, TINT.red),
  ],
} satisfies Record<string, Shape[]>;
