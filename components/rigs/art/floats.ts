import { solid, stroke, TINT, tube } from '@/components/sketch/shapes';
import type { FloatPart } from '@/types/rig';

import { ball, glint, ring, type Glyph } from './glyph';

export const FLOATS: Record<FloatPart['type'], Glyph> = {
  // Held by its bottom eye only, so it stands beside the line.
  waggler: {
    shapes: [
      stroke('M13 70Q12 80 3 81', 1.3),
      ring(0, 81, 2.6),
      ...tube('M13 2V16', 2.6, TINT.red),
      solid('M10.6 16h4.8V44C21 52 19 66 13 72C7 66 5 52 10.6 44Z', TINT.brass),
      stroke('M11 20h4M11 23h4', 1.2),
      glint('M10.4 52q-1 6 1 12'),
    ],
    height: 84,
    anchor: [20, 34],
    waterlineY: 13,
  },
  'stick-float': {
    shapes: [
      ...tube('M3 46V76', 1.4, TINT.brown),
      solid('M-1 12H7C8 26 5 40 4 50H2C1 40 -2 26 -1 12Z', TINT.brass),
      solid('M-1 12C-1 -1 7 -1 7 12Z', TINT.red),
      stroke('M-1.4 17H7.4M-0.6 48H4.6M-0.6 72H4.6', 2.8),
    ],
    height: 78,
    anchor: [9, 30],
    waterlineY: 10,
  },
  slider: {
    shapes: [
      ...tube('M0 2V64', 2, TINT.white),
      solid('M-7 24C-10 36 -4 52 0 58C4 52 10 36 7 24Z', TINT.brass),
      solid('M-7 24C-4 6 4 6 7 24Z', TINT.red),
      stroke('M-6 24H6', 2.4, TINT.white),
      glint('M-4 32q0 8 3 15'),
    ],
    height: 66,
    anchor: [9, 38],
    waterlineY: 26,
  },
  'pike-float': {
    shapes: [
      ...tube('M0 2V62', 2.6, TINT.white),
      solid('M-13 24C-13 38 -5 52 0 57C5 52 13 38 13 24Z', TINT.olive),
      solid('M-13 24C-13 2 13 2 13 24Z', TINT.red),
      stroke('M-11.4 24H11.4', 2.6, TINT.white),
      glint('M-8 18q1 -6 5 -7'),
    ],
    height: 64,
    anchor: [12, 40],
    waterlineY: 27,
  },
  controller: {
    shapes: [
      solid('M-3 0H3C13 16 13 40 3 50H-3C-13 40 -13 16 -3 0Z', TINT.green),
      solid('M-3 0H3Q7 6 8.6 14H-8.6Q-7 6 -3 0Z', TINT.red),
      glint('M-6 20q-2 10 2 20'),
    ],
    height: 50,
    anchor: [12, 26],
  },
  bombarda: {
    shapes: [
      ...tube('M0 1V44', 1.8, TINT.white),
      solid('M-1.6 40C-14 58 -11 80 0 82C11 80 14 58 1.6 40Z', TINT.white),
      stroke('M0 42V81', 0.5),
      stroke('M-9 66H9', 2.2, TINT.blue),
    ],
    height: 83,
    anchor: [12, 58],
    waterlineY: 46,
  },
  indicator: { shapes: ball(0, 9, 9, TINT.red), height: 18, anchor: [10, 5], waterlineY: 12 },
};
