// Each lure has its tow eye at the origin, its tail towards +x and its back towards -y.
import {
  moved,
  oval,
  repeat,
  solid,
  stroke,
  TINT,
  wash,
  type Point,
  type Shape,
} from '@/components/sketch/shapes';
import type { Hook } from '@/types/tackle';

import { ball, eye, glint, ring } from './glyph';
import { hungHook } from './hooks';

export interface LureArt {
  shapes: Shape[];
  /** How far it hangs from the level: 0 swims level and 90 hangs straight down. */
  hangDeg: number;
  /** A point on its body, and the point that hangs lowest. */
  middle: Point;
  lowest: Point;
  /** Where the hook shows, if not at the eye. */
  hookAt?: Point;
  /** Set for what is bought with its hooks, which then need no label of their own. */
  comesHooked?: boolean;
}

type HardLure = (hook: Hook['type']) => LureArt;

const TOW_EYE = ring(2, 0, 2.2);

/** A body with a darker back, which is the part of `outline` that `back` covers. */
function body(outline: string, back: string, colours: readonly [flank: string, back: string]) {
  return [wash(outline, colours[0]), wash(back, colours[1]), stroke(outline, 1.1)];
}

const swimming = (shapes: Shape[], length: number, middle: Point = [length / 2, -8]): LureArt => ({
  shapes: [TOW_EYE, ...shapes],
  hangDeg: 40,
  middle,
  lowest: [length + 22, 9],
});

const hanging = (shapes: Shape[], length: number): LureArt => ({
  shapes: [TOW_EYE, ...shapes],
  hangDeg: 90,
  middle: [length / 2, -8],
  lowest: [length + 24, 0],
});

const skirt = (x: number, y: number, colour: string) => {
  const strands = repeat(
    7,
    (i) => `M${x} ${y}q12 ${(i - 3) * 4} ${34 - Math.abs(i - 3) * 2} ${(i - 3) * 3.4}`,
  );
  return [stroke(strands, 2.4), stroke(strands, 1.3, colour)];
};

function slimPlug(hook: Hook['type'], back: string): Shape[] {
  return [
    ...hungHook(hook, 24, 6, 45),
    ...hungHook(hook, 64, 0, 10),
    ...body(
      'M4 0C10 -10 36 -9 64 -1V1C36 8 12 9 4 0Z',
      'M4 0C10 -10 36 -9 64 -1C40 -3 18 -4 4 0Z',
      [TINT.white, back],
    ),
    stroke('M17 -4q3 4 0 9', 0.7),
    ...eye(11, -1),
  ];
}

const DEEP_BODY = [
  ...body('M4 0C8 -15 30 -13 46 -1V1C32 11 8 13 4 0Z', 'M4 0C8 -15 30 -13 46 -1C30 -6 14 -7 4 0Z', [
    TINT.amber,
    TINT.olive,
  ]),
  stroke(
    repeat(3, (i) => `M${21 + i * 6} ${-6 + i}l-1 ${9 - i * 2}`),
    1.3,
  ),
  ...eye(11, -2),
];

export const HARD_LURES = {
  spoon: (hook) =>
    swimming(
      [
        ...hungHook(hook, 52, 0),
        solid('M4 0C8 -7 26 -7 38 -11C56 -14 56 14 38 11C26 7 8 7 4 0Z', TINT.steel),
        stroke('M12 2C24 4 32 -5 46 -4', 3.4, TINT.red),
        glint('M32 6q10 4 15 -2'),
      ],
      52,
      [34, -11],
    ),
  slimSpoon: (hook) =>
    swimming(
      [
        ...hungHook(hook, 62, 0),
        ...body('M4 0C20 -6 50 -10 63 0C50 9 20 5 4 0Z', 'M4 0C20 -6 50 -10 63 0Z', [
          TINT.steel,
          TINT.blue,
        ]),
        glint('M26 2q14 3 26 0'),
      ],
      62,
    ),
  spinner: (hook) =>
    swimming(
      [
        stroke('M4 0H50', 1.2),
        ...hungHook(hook, 49, 0),
        ...moved(
          [solid('M0 0C8 -7 30 -11 32 0C30 11 8 7 0 0Z', TINT.brass), glint('M10 -2q10 -4 17 -1')],
          12,
          -1,
          -32,
        ),
        ...ball(20, 0, 2.6, TINT.red),
        solid('M24 0C30 -5 44 -6 46 0C44 6 30 5 24 0Z', TINT.brass),
        stroke('M34 -4v8M39 -4v8', 0.7),
      ],
      50,
      [36, -22],
    ),
  spinnerbait: () => ({
    shapes: [
      TOW_EYE,
      stroke('M44 -16L4 0L26 24', 1.2),
      stroke('M36 27H62a7 7 0 0 0 0 -14h-8l4 2.4', 1.6),
      ...skirt(37, 27, TINT.white),
      solid('M24 23C30 19 39 22 39 27C39 33 28 32 24 23Z', TINT.green),
      ...eye(32, 25.5, 1.8),
      ring(46, -16, 1.8),
      solid('M48 -16Q64 -25 82 -13Q62 -7 48 -16Z', TINT.steel),
      solid('M24 -8C28 -8 42 -6 40 0C36 4 26 -3 24 -8Z', TINT.brass),
    ],
    hangDeg: 12,
    middle: [72, 20],
    lowest: [66, 38],
  }),
  minnow: (hook) =>
    swimming([solid('M10 4L1 15L5 17L14 6Z', TINT.water, 0.9), ...slimPlug(hook, TINT.blue)], 64),
  stick: (hook) => swimming(slimPlug(hook, TINT.olive), 64),
  crank: (hook) =>
    swimming(
      [
        solid('M7 4L-7 14L-3 18L12 8Z', TINT.water, 0.9),
        ...hungHook(hook, 22, 8, 50),
        ...hungHook(hook, 46, 0, 10),
        ...DEEP_BODY,
      ],
      46,
      [26, -11],
    ),
  lipless: (hook) => ({
    shapes: [
      ring(0, 2, 2.2),
      ...moved([...hungHook(hook, 17, 8, 70), ...hungHook(hook, 46, 0, 40), ...DEEP_BODY], -19, 14),
    ],
    hangDeg: 0,
    middle: [26, 10],
    lowest: [8, 46],
  }),
  popper: (hook) =>
    swimming(
      [
        ...hungHook(hook, 22, 7, 50),
        ...hungHook(hook, 52, 0, 10),
        ...body('M5 -9C24 -10 40 -6 52 -1V1C40 6 24 9 8 8Z', 'M5 -9C24 -10 40 -6 52 -1L6 -3Z', [
          TINT.white,
          TINT.olive,
        ]),
        solid(oval(6.5, -0.5, 3, 8.5), TINT.red),
        ...eye(16, -2),
      ],
      52,
    ),
  frog: () =>
    swimming(
      [
        ...moved(skirt(0, 0, TINT.green), 40, 0),
        solid('M4 0C10 -12 42 -15 44 0C42 12 12 11 4 0Z', TINT.green),
        stroke('M43 3C52 -2 48 -12 32 -12', 1.6),
        wash(`${oval(24, -3, 3, 2)}${oval(33, 2, 3, 2)}`, TINT.olive),
        ...eye(13, -6, 2.6),
      ],
      50,
      [28, -12],
    ),
  pirk: (hook) =>
    hanging(
      [
        ...hungHook(hook, 66, 0),
        ...body('M4 0L12 -4L50 -8L67 0L50 7L12 4Z', 'M4 0L12 -4L50 -8L67 0Z', [
          TINT.steel,
          TINT.blue,
        ]),
        glint('M18 2L48 4'),
        ...eye(13, 0),
      ],
      66,
    ),
  flasher: (hook) =>
    hanging(
      [
        stroke('M38 0H66'),
        ...hungHook(hook, 66, 0),
        solid('M4 0C12 -8 36 -13 39 0C36 13 12 8 4 0Z', TINT.steel),
        glint('M16 3q10 4 17 0'),
        ...[54, 60].flatMap((x) => ball(x, 0, 3, TINT.red)),
      ],
      66,
    ),
  balance: (hook) => ({
    shapes: [
      ring(0, 2, 2.2),
      ...hungHook(hook, 0, 16, 90),
      stroke('M-20 11h-5a4.5 4.5 0 0 1 0 -9h3M28 11h9a4.5 4.5 0 0 0 0 -9h-3', 1.4),
      solid('M18 10L32 5V16Z', TINT.red),
      ...body('M-22 11C-16 1 8 3 22 9V12C8 18 -16 19 -22 11Z', 'M-22 11C-16 1 8 3 22 9Z', [
        TINT.amber,
        TINT.olive,
      ]),
      stroke('M-4 7v7M3 7v7M10 8v5', 1.3),
      ...eye(-15, 10),
    ],
    hangDeg: 0,
    middle: [42, 10],
    lowest: [0, 40],
  }),
  mormyshka: () => ({
    shapes: [
      stroke('M6 7H20a5 5 0 0 0 0 -10h-6l3 2', 1.3),
      solid('M11 7C4 -3 -7 -1 -7 6C-7 13 4 14 11 7Z', TINT.brass),
      glint('M-4 6q1 -4 5 -3'),
      stroke('M24 4q6 4 3 10t3 10', 2.4, TINT.red),
    ],
    hangDeg: 15,
    middle: [28, 2],
    lowest: [30, 24],
  }),
  skirtedJig: () => ({
    shapes: [
      ring(0, 2, 2.2),
      stroke('M8 12H34a8 8 0 0 0 0 -16h-8l4 2.4', 1.7),
      ...skirt(8, 12, TINT.brown),
      ...ball(2, 11, 7, TINT.olive),
    ],
    hangDeg: 10,
    middle: [44, 8],
    lowest: [38, 24],
  }),
} satisfies Record<string, HardLure>;
