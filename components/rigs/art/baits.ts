// Each bait is hooked at the origin and trails towards +x.
import {
  dashed,
  oval,
  repeat,
  solid,
  stroke,
  TINT,
  tube,
  wash,
  type Shape,
} from '@/components/sketch/shapes';
import type { BaitId } from '@/types/guideIds';

import { ball, eye, glint } from './glyph';

export interface BaitArt {
  shapes: Shape[];
  length: number;
}

function segmented(d: string, width: number, colour: string, length: number): BaitArt {
  return { shapes: [...tube(d, width, colour), dashed(stroke(d, width), '0.4 2.8')], length };
}

const WORM = 'M-12 7C-6 10 2 8 1 1S10 -6 16 -1S26 6 36 0';
const grub = (colour: string) => segmented('M0 0q7 -1 13 -5M1 2q7 2 12 7', 4, colour, 16);
const lump = (colour: string, marks: Shape): BaitArt => ({
  shapes: [
    solid('M-6 -1C-5 -7 2 -7 6 -6C13 -6 14 1 12 5C10 12 2 11 -2 10C-8 9 -8 3 -6 -1Z', colour),
    marks,
  ],
  length: 14,
});
const CRUMBS = stroke('M0 0h0.01M6 -2h0.01M8 4h0.01M2 6h0.01M-3 4h0.01', 1.2, TINT.brown);

function strip(skin: string, marks: string): BaitArt {
  const outline = 'M-4 -4C10 -7 26 -3 42 3C26 6 10 7 -4 5Z';
  return {
    shapes: [
      wash(outline, TINT.white),
      wash('M-4 -4C10 -7 26 -3 42 3L-4 0Z', skin),
      stroke(outline + marks, 0.9),
    ],
    length: 42,
  };
}

function fish(depth: number, back: string): BaitArt {
  const top = `M-4 0C4 ${-depth} 26 ${-depth} 46 -1.6`;
  const outline = `${top}L57 -7L53 0L57 7L46 1.6C26 ${depth} 4 ${depth} -4 0Z`;
  return {
    shapes: [
      solid(`M18 ${-depth * 0.7}l6 -5l5 6ZM30 ${depth * 0.5}l6 4l2 -5Z`, back, 0.7),
      wash(outline, TINT.white),
      wash(`${top}L57 -7L53 0L20 -2Z`, back),
      stroke(outline, 1),
      stroke(`M9 ${-depth * 0.4}q3 ${depth * 0.4} 0 ${depth * 0.9}`, 0.6),
      ...eye(3, -0.6, 1.7),
    ],
    length: 57,
  };
}

export const BAITS: Record<BaitId, BaitArt> = {
  earthworm: segmented(WORM, 3.8, TINT.pink, 38),
  lugworm: segmented(WORM, 5.4, TINT.brown, 38),
  ragworm: {
    shapes: [dashed(stroke(WORM, 10), '0.6 2'), ...tube(WORM, 3.8, TINT.red)],
    length: 38,
  },
  bloodworm: segmented('M0 0q5 -5 9 -3t8 -3M0 1q5 5 9 3t8 4', 1.6, TINT.red, 18),
  maggot: grub(TINT.white),
  caster: grub(TINT.brown),
  sweetcorn: {
    shapes: [
      solid(
        'M-4 -4h5q4 0 4 5t-4 5h-5q-2 -5 0 -10ZM6 -4h4q4 0 4 5t-4 5h-4q-2 -5 0 -10Z',
        TINT.amber,
        0.9,
      ),
    ],
    length: 14,
  },
  bread: lump(TINT.white, CRUMBS),
  'cheese-paste': lump(TINT.amber, glint('M-3 1q1 -4 6 -4')),
  mussel: lump(TINT.amber, stroke('M-4 6C2 9 9 7 10 0', 1.6, TINT.brown)),
  boilie: { shapes: ball(4, 0, 8.5, TINT.red), length: 13 },
  pellet: {
    shapes: [
      solid('M-3 -5h13q3 5 0 10h-13q-3 -5 0 -10Z', TINT.brown),
      stroke('M10 -5q-3 5 0 10', 0.7),
    ],
    length: 12,
  },
  'luncheon-meat': {
    shapes: [
      solid('M-5 -3l4 -4h13v13l-4 4h-13Z', TINT.pink),
      stroke('M-5 -3h13v13M8 -3l4 -4', 0.7),
    ],
    length: 12,
  },
  'peeler-crab': {
    shapes: [
      stroke(
        repeat(4, (i) => `M${i * 4} -6l${i - 2} -7l4 -3M${i * 4} 6l${i - 2} 7l4 3`),
        1.3,
      ),
      ...tube('M13 -6q9 -3 9 3M13 6q9 3 9 -3', 2, TINT.olive),
      solid(oval(6, 0, 8.5, 10), TINT.olive),
    ],
    length: 24,
  },
  prawn: {
    shapes: [
      stroke(`M32 -2q10 -6 14 -2M32 0q10 2 12 9${repeat(5, (i) => `M${12 + i * 4} 1l2 8`)}`, 0.7),
      solid('M-6 8L-3 1C4 -10 24 -9 36 -2C26 5 10 0 1 4L0 10Z', TINT.pink, 0.9),
      stroke('M4 -4l2 6M10 -6l1 8M16 -6v8', 0.5),
      stroke('M29 -4h0.01', 2.4),
    ],
    length: 44,
  },
  'mackerel-strip': strip(
    TINT.blue,
    repeat(5, (i) => `M${3 + i * 5} ${-4.6 + i * 0.5}l2 3.4`),
  ),
  squid: strip(TINT.pink, 'M30 3q8 5 14 4M30 0q8 -3 14 -2'),
  deadbait: fish(11, TINT.blue),
  minnow: fish(8.5, TINT.olive),
  'sand-eel': fish(5, TINT.green),
};
