import { dashed, oval, repeat, stroke, TINT, wash, type Shape } from '@/components/sketch/shapes';
import type { Rig } from '@/types/rig';

import { bottomOf, type Placed } from '../stackParts';

/** The edges of the paper, around a rig that hangs along x = 0. */
interface Frame {
  left: number;
  width: number;
  height: number;
}

/** How far below the last part the paper ends. */
export const FOOT: Record<Rig['lies'], number> = {
  'on-surface': 30,
  midwater: 20,
  'under-ice': 24,
  'above-bed': 44,
  'touching-bed': 20,
  'on-bed': 24,
};

function water(y: number, { left, width, height }: Frame): Shape[] {
  const waves = `M${left} ${y}q5 -3 10 0${repeat(Math.ceil(width / 10), () => 't10 0')}`;
  return [
    wash(`${waves}V${height}H${left}Z`, TINT.water),
    stroke(`M${left} ${y}q5 -3 10 0${repeat(12, () => 't10 0')}`, 1, TINT.ripple),
  ];
}

function bed(y: number, colour: string, { left, width, height }: Frame): Shape {
  return wash(
    `M${left} ${y + 2}q${width / 4} -7 ${width / 2} 0t${width / 2} 0V${height}H${left}Z`,
    colour,
  );
}

function ripples({ part, glyph, y }: Placed): Shape {
  const [x, middleY] = [part.kind === 'hook' ? 12 : 0, y + glyph.height * 0.6];
  return dashed(stroke(oval(x, middleY, 26, 9) + oval(x, middleY, 38, 15), 1, TINT.ripple), '30 7');
}

export function drawScenery(lies: Rig['lies'], stack: readonly Placed[], frame: Frame): Shape[] {
  const float = stack.find(({ glyph }) => glyph.waterlineY);
  const surface = float ? water(float.y + (float.glyph.waterlineY ?? 0), frame) : [];
  switch (lies) {
    case 'midwater':
      return surface;
    case 'on-surface':
      return [
        ...water(-8, frame),
        ...stack.filter(({ part }) => part.kind === 'float' || part.kind === 'hook').map(ripples),
      ];
    case 'under-ice': {
      const slabs = `M${frame.left} 4H-15V22H${frame.left}ZM15 4h${frame.width}v18H15Z`;
      return [
        ...water(11, frame),
        { ...stroke(slabs, 1, TINT.ripple), fill: TINT.white },
        stroke('M-34 4l5 9l-3 9M38 4l-4 7l6 11M70 4l4 10', 0.7, TINT.ripple),
      ];
    }
    case 'above-bed':
      return [...surface, bed(frame.height - 18, TINT.darkSand, frame)];
    case 'touching-bed': {
      // The bed falls away to the right, clear of the last label.
      const [y, foot] = [bottomOf(stack) - 1, frame.height - 9];
      const bank = `M${frame.left} ${y + 3}Q-28 ${y} 0 ${y}C60 ${y} 60 ${foot} 130 ${foot}h${frame.width}v9H${frame.left}Z`;
      return [...surface, wash(bank, TINT.darkSand)];
    }
    case 'on-bed': {
      const y = (stack.find(({ part }) => part.kind === 'weight')?.y ?? 0) - 8;
      const pebbles = repeat(Math.floor((frame.height - y) / 17), (i) =>
        oval(((i * 47) % 110) - 18, y + 14 + i * 17, 2 + (i % 3), 1.4 + (i % 2)),
      );
      return [bed(y, TINT.sand, frame), wash(pebbles, TINT.darkSand)];
    }
  }
}
