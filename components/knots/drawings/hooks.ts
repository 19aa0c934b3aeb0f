import { moved, oval, solid, stroke, TINT, type Shape } from '@/components/sketch/shapes';

interface HookShape {
  eye: readonly [rx: number, ry: number];
  shank: number;
  gape: number;
}

/** The eye is at the origin, the shank runs to the right and the point lies below it. */
function steelHook({ eye, shank, gape }: HookShape): Shape[] {
  const wire = `${oval(0, 0, ...eye)}M${eye[0]} 0H${shank}a${gape / 2} ${gape / 2} 0 0 1 0 ${gape}`;
  const point = solid('M1 3.2Q-18 3 -36 -4L-9 -11L-14 -3.4L1 -3.2', TINT.steel, 1.2);
  return [stroke(wire, 7.6), ...moved([point], shank, gape), stroke(wire, 5.2, TINT.steel)];
}

/** With its eye at (262, 110). */
export const SIDE_HOOK = moved(steelHook({ eye: [17, 17], shank: 62, gape: 52 }), 262, 110);

/** With its eye at (70, 120) and room to whip along the shank. */
export const LONG_HOOK = moved(steelHook({ eye: [24, 15], shank: 190, gape: 84 }), 70, 120);

export function hangingHook(eyeX: number, eyeY: number): Shape[] {
  return moved(steelHook({ eye: [16, 16], shank: 62, gape: 34 }), eyeX, eyeY, 90);
}
