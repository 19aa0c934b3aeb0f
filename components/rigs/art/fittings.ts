import { moved, repeat, solid, stroke, TINT, type Shape } from '@/components/sketch/shapes';
import type { KnotId } from '@/types/guideIds';
import type { BeadPart, LinkPart } from '@/types/rig';

import { ball, glint, ring, type Glyph } from './glyph';

const BARREL = [
  solid('M-2 6H2Q6 12 2 18H-2Q-6 12 -2 6Z', TINT.brass),
  glint('M-1.4 9q-1 3 0 6'),
  ring(0, 21),
];

/** 24 long. */
export const SWIVEL = [ring(0, 3), ...BARREL];

/** 24 long, and what hangs on it overlaps the last 2. */
export const SNAP = [
  stroke('M3.4 9L0 5.4a2.7 2.7 0 1 1 0.4 0L-4.4 17a4.8 4.8 0 1 0 8.8 0L1.6 8.6l-3.8 1.6', 1.3),
];

const tiedIn = (shapes: readonly Shape[], height: number, reach = 6): Glyph => ({
  shapes,
  height,
  anchor: [reach, height / 2],
  endsLine: true,
});

export const LINKS: Record<LinkPart['type'], Glyph> = {
  swivel: tiedIn(SWIVEL, 24),
  'triple-swivel': tiedIn([...SWIVEL, ...moved(BARREL, 0, 18), ...moved(BARREL, 0, 36)], 60),
  snap: tiedIn(SNAP, 22),
  'lead-link': tiedIn(SNAP, 22),
  'bait-clip': tiedIn([...SNAP, stroke('M2 8l8 -1q4 0 5 7', 1.4)], 22, 16),
};

const roundBead = (radius: number, colour: string): Glyph => ({
  shapes: ball(0, radius, radius, colour),
  height: 2 * radius + 1,
  anchor: [radius + 1, radius],
});

export const BEADS: Record<BeadPart['type'], Glyph> = {
  'buffer-bead': roundBead(4.6, TINT.green),
  'glass-bead': roundBead(4.4, TINT.red),
  'stop-bead': roundBead(3.4, TINT.amber),
  'rubber-stop': {
    shapes: [solid('M0 0Q6 6 0 12Q-6 6 0 0Z', TINT.olive)],
    height: 13,
    anchor: [4, 6],
  },
};

export function turns(count: number, fromY: number, colour = TINT.white): Shape[] {
  const d = repeat(count, (i) => `M-2.6 ${fromY + i * 2.6 + 1}l5.2 -1`);
  return [stroke(d, 3.4), stroke(d, 1.3, colour)];
}

export function knotGlyph(knot: KnotId): Glyph {
  switch (knot) {
    case 'stop-knot':
      return {
        shapes: [stroke('M2 2l8 -5M-2 10l-8 5', 1.2, TINT.red), ...turns(4, 2, TINT.red)],
        height: 14,
        anchor: [7, 6],
      };
    case 'loop-to-loop':
      return tiedIn(
        [
          stroke('M0 3C-8 18 -4 23 0 23S8 18 0 3M0 37C-8 22 -4 17 0 17S8 22 0 37', 1.1),
          stroke('M0 1v3M0 36v3', 3.4),
        ],
        40,
      );
    case 'double-uni':
      return tiedIn([...turns(4, 1, TINT.lead), ...turns(4, 13)], 23);
    case 'surgeons':
      return tiedIn(turns(3, 1), 8);
    default:
      return tiedIn(turns(8, 1), 21);
  }
}
