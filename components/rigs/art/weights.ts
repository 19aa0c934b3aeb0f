import {
  moved,
  oval,
  repeat,
  solid,
  stroke,
  TINT,
  tube,
  type Shape,
} from '@/components/sketch/shapes';
import type { WeightPart } from '@/types/rig';

import { SNAP } from './fittings';
import { glint, ring, type Glyph } from './glyph';

const shot = (y: number, radius: number): Shape[] => [
  solid(oval(0, y, radius), TINT.lead, 1),
  stroke(`M0 ${y - radius}v${radius * 1.2}`, 0.8),
];

const threaded = (shapes: Shape[], height: number, reach: number): Glyph => ({
  shapes,
  height,
  anchor: [reach, height / 2],
});

const eyed = (shapes: Shape[], height: number, reach: number): Glyph => ({
  shapes: [ring(0, 3), ...shapes],
  height,
  anchor: [reach, height * 0.6],
  endsLine: true,
});

const WEIGHTS: Record<WeightPart['type'], Glyph> = {
  bullet: threaded(
    [solid('M-1 0H1Q7 10 7 22H-7Q-7 10 -1 0Z', TINT.lead), glint('M-2 7q-2 5 -2 11')],
    23,
    8,
  ),
  egg: threaded([solid(oval(0, 12, 7.5, 12), TINT.lead), glint('M-3 5q-3 6 -1 12')], 25, 9),
  'trolling-lead': threaded(
    [solid('M0 0C9 12 9 32 0 44C-9 32 -9 12 0 0Z', TINT.lead), glint('M-2 10q-3 12 0 24')],
    45,
    8,
  ),
  'method-feeder': threaded(
    [
      ...tube('M0 1V12', 2.6, TINT.olive),
      solid('M-5 10H5C16 22 17 48 6 52H-6C-17 48 -16 22 -5 10Z', TINT.lead),
      solid(oval(0, 33, 10, 16), TINT.brass, 0.7),
      stroke(
        repeat(12, (i) => `M${((i * 5) % 13) - 6} ${21 + i * 2.2}h0.01`),
        1.8,
        TINT.brown,
      ),
      stroke('M-11 24q11 -5 22 0M-13 33q13 -5 26 0M-13 42q13 -5 26 0', 1.6),
    ],
    52,
    15,
  ),
  'split-shot': threaded([...shot(4, 3.6), ...shot(13, 3.6)], 17, 5),
  // The first shot sits above the float's eye.
  'locking-shot': threaded([...shot(-10, 4), ...shot(4, 4), ...shot(12.5, 4)], 17, 5),
  'strung-shot': threaded(
    [0, 1, 2, 3, 4].flatMap((i) => shot(4 + i * 19, 3.8 - i * 0.4)),
    84,
    5,
  ),
  'dropper-shot': { ...threaded([...shot(3, 2.4), ...shot(25, 2.4)], 28, 4), anchor: [4, 3] },
  pencil: eyed(
    [solid('M-4.6 11a4.6 5 0 0 1 9.2 0V35a4.6 5 0 0 1 -9.2 0Z', TINT.lead), glint('M-1.8 12V33')],
    40,
    6,
  ),
  pear: eyed(
    [
      solid('M-2 6H2C5 16 11 22 11 29C11 42 -11 42 -11 29C-11 22 -5 16 -2 6Z', TINT.lead),
      glint('M-4 20q-5 8 -2 13'),
    ],
    39,
    12,
  ),
  'boat-lead': eyed(
    [solid('M-3 6H3L12 40Q0 46 -12 40Z', TINT.lead), glint('M-2 12L-7.4 37')],
    44,
    11,
  ),
  'grip-lead': eyed(
    [
      stroke('M0 6V16', 1.4),
      solid('M-2 14H2C6 24 9 34 9 42C9 56 -9 56 -9 42C-9 34 -6 24 -2 14Z', TINT.lead),
      stroke('M-6 44L-22 36L-25 24M6 44L22 36L25 24M-3 46L-13 33L-14 22M3 46L13 33L14 22', 1.1),
      glint('M-2 24l-2 10'),
    ],
    53,
    25,
  ),
  'cage-feeder': eyed(
    [
      stroke('M0 6V12', 1.6),
      solid('M-10 12H10V42H-10Z', TINT.brass),
      stroke(
        repeat(3, (i) => `M${i * 5 - 5} 12v30`) + repeat(4, (i) => `M-10 ${18 + i * 6}h20`),
        0.9,
      ),
      solid('M9 10h4v34h-4Z', TINT.lead),
    ],
    44,
    14,
  ),
};

interface Hanger {
  shapes: Shape[];
  height: number;
  /** Where the weight's eye goes. */
  x: number;
  y: number;
}

const HANG_DEG = 62;

const HANGERS: Record<NonNullable<WeightPart['hanger']>, Hanger> = {
  'run-ring': {
    shapes: [stroke(oval(1.5, 6, 5), 2), ...moved(SNAP, 5, 8, -HANG_DEG)],
    height: 46,
    x: 24,
    y: 18,
  },
  'lead-clip': {
    shapes: [
      solid('M-1.4 0H1.4L4 20H-4Z', TINT.olive),
      ...tube('M3 38q9 0 8 -8L5 19', 1.6, TINT.green),
      solid('M-4 20H4V52H-4Z', TINT.green),
    ],
    height: 52,
    x: 8,
    y: 28,
  },
  'sliding-boom': {
    shapes: [
      ...moved(SNAP, 8, 11, -HANG_DEG),
      solid('M3 4L12 9V14L3 19Z', TINT.amber),
      solid('M-3 0H3V54H-3Z', TINT.amber),
    ],
    height: 55,
    x: 27,
    y: 21,
  },
  'long-boom': {
    shapes: [...moved(SNAP, 16, 9, -HANG_DEG), ...tube('M0 2V106M0 8H15', 3.4, TINT.green)],
    height: 109,
    x: 35,
    y: 19,
  },
};

export function weightGlyph({ type, hanger, tie }: WeightPart): Glyph {
  const weight = WEIGHTS[type];
  if (tie === 'figure-eight-loop') {
    const loop = [stroke('M0 3C-7 16 -4 22 0 22S7 16 0 3', 1.2), stroke('M0 1v3', 4)];
    return {
      ...weight,
      shapes: [...loop, ...moved(weight.shapes, 0, 19)],
      height: weight.height + 19,
      anchor: [weight.anchor[0], weight.anchor[1] + 19],
    };
  }
  if (!hanger) return weight;
  const { shapes, height, x, y } = HANGERS[hanger];
  return {
    shapes: [...shapes, ...moved(weight.shapes, x, y, -HANG_DEG)],
    height,
    anchor: [x + weight.height, y + weight.height * 0.25],
  };
}
