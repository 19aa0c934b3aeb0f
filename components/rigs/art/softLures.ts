// Soft bodies have the nose at the origin, the tail towards +x and the back towards -y.
import {
  dashed,
  moved,
  repeat,
  solid,
  stroke,
  TINT,
  tube,
  wash,
  type Shape,
} from '@/components/sketch/shapes';
import type { HookPart } from '@/types/rig';

import { ball, eye, ring } from './glyph';
import type { LureArt } from './hardLures';
import { HOOKS, hungHook } from './hooks';

const ribs = (count: number, fromX: number, half: number) =>
  stroke(
    repeat(count, (i) => `M${fromX + i * 3.6} ${-half}q1.4 ${half} 0 ${2 * half}`),
    0.5,
  );

export const SOFT_BODIES = {
  shad: [
    solid('M0 -4C14 -9 34 -6 60 -2L66 -4C70 2 69 10 65 12L59 2C38 4 18 13 0 4Z', TINT.green),
    wash('M1 -3.8C14 -8.4 34 -5.4 58 -1.8C36 -2 16 -3 1 -1Z', TINT.olive),
    stroke('M14 -3q3 5 0 10', 0.6),
    ...eye(7, 0, 1.9),
  ],
  grub: [
    solid('M32 -3C48 -8 68 -6 66 8C64 20 46 18 46 9C52 14 59 11 58 6C56 0 44 2 32 3Z', TINT.amber),
    solid('M0 -4Q18 -7 34 -3V3Q18 7 0 4Z', TINT.amber),
    ribs(8, 4, 4.4),
  ],
  pinTail: [
    solid('M0 0C6 -8 30 -6 56 -1L68 -4L63 0L68 4L56 1C30 7 6 8 0 0Z', TINT.green),
    wash('M2 -1.4C8 -7 30 -5.4 54 -1C30 -1.6 14 -2.6 2 -1.4Z', TINT.olive),
    ...eye(8, -0.5, 1.8),
  ],
  worm: [...tube('M2 0H36C46 0 48 6 56 6S64 1 70 1', 6, TINT.brown), ribs(9, 6, 3)],
  craw: [
    stroke(
      repeat(3, (i) => `M${22 + i * 5} -4l4 -7M${22 + i * 5} 4l4 7`) + 'M40 0l22 -2M40 0l22 2',
      1,
    ),
    solid(
      'M36 -3C46 -15 60 -15 66 -10L57 -9L64 -5C54 -2 46 -6 38 0ZM36 3C46 15 60 15 66 10L57 9L64 5C54 2 46 6 38 0Z',
      TINT.red,
    ),
    solid('M0 -3C14 -6 36 -8 43 0C36 8 14 6 0 3Z', TINT.brown),
    ribs(5, 4, 4),
  ],
  tube: [
    ...[-2, 2, -1, 1, 0].flatMap((i) =>
      tube(`M32 ${i * 1.8}q16 ${i} ${32 - Math.abs(i) * 2} ${i * 3.4}`, 1.4, TINT.pink),
    ),
    solid('M34 -5.5H7a7 5.5 0 0 0 0 11H34Z', TINT.pink),
  ],
  rubberEel: [
    ...tube('M6 0H26C38 0 42 4 48 12', 5, TINT.red),
    solid('M45 12L50 9L60 24Z', TINT.red),
  ],
} satisfies Record<string, Shape[]>;

const STINGER = [stroke('M0 3Q20 26 36 21', 1, TINT.lead), ...hungHook('treble', 34, 22, -10)];

export function onJigHead(body: readonly Shape[], hasStinger = false): LureArt {
  return {
    shapes: [
      ring(0, 2.4, 2.4),
      stroke('M8 12H30a8.5 8.5 0 0 0 0 -17h-9l4.5 2.6', 1.7),
      ...moved(body, 6, 12),
      ...(hasStinger ? STINGER : []),
      ...ball(1, 12, 7, TINT.lead),
    ],
    hangDeg: 0,
    middle: [76, 14],
    hookAt: [36, -1],
    lowest: [74, hasStinger ? 32 : 26],
  };
}

/** The point lies along the back, and the dashes show where the hook runs inside the body. */
function onOffsetHook(body: readonly Shape[]): LureArt {
  return {
    shapes: [
      ring(2.2, 0, 2.2),
      stroke('M10 2V7C20 19 44 20 44 4V-3q0 -4 -4 -4H29l4 -2', 1.6),
      ...moved(body, 4, 0),
      dashed(stroke('M5 0H10V5M44 4V-4', 1.1), '2 1.6'),
    ],
    hangDeg: 90,
    middle: [58, -8],
    lowest: [76, 0],
  };
}

export function mountSoftBody(body: readonly Shape[], { hook, mount }: HookPart): LureArt {
  if (hook.type === 'jig') return onJigHead(body, mount === 'stinger');
  if (hook.type === 'offset') return onOffsetHook(body);
  if (hook.type === 'treble' || hook.type === 'double') {
    const shapes = [ring(2, 0, 2.2), ...hungHook(hook.type, 22, 6, 45), ...moved(body, 4, 0)];
    return { shapes, hangDeg: 40, middle: [40, -6], lowest: [72, 12] };
  }
  const { shapes, bend } = HOOKS[hook.type];
  // Nose-hooked on a drop shot, and otherwise threaded up the shank.
  const [x, y] = mount === 'standing' ? [bend[0] - 5, bend[1]] : [4, 2];
  const layers = [shapes, moved(body, x, y)];
  return {
    shapes: (mount === 'standing' ? layers.reverse() : layers).flat(),
    hangDeg: 90,
    middle: [x + 54, y - 6],
    lowest: [x + 70, y],
  };
}
