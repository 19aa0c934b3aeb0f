import {
  dashed,
  INK,
  solid,
  stroke,
  TINT,
  tube,
  wash,
  type Shape,
} from '@/components/sketch/shapes';
import { thicknessMm } from '@/domain/rigs/knotChoice';
import type { LinePart } from '@/types/rig';
import { clamp } from '@/utils/maths';

const sleeve = (y: number) => solid(`M-2.4 ${y}h4.8v9h-4.8Z`, TINT.steel, 1);

/** A length of line along x = 0. Each material has a texture of its own, and not only a colour. */
export function drawLine({ line, role }: LinePart, fromY: number, toY: number): Shape[] {
  const d = `M0 ${fromY}V${toY}`;
  switch (line.material) {
    case 'braid':
      return [stroke(d, 2.6), dashed(stroke(d, 1.3, TINT.green), '2 2.4')];
    case 'wire':
      return [
        ...tube(d, 1.2, TINT.steel),
        dashed(stroke(d, 1.4), '0.9 1.8'),
        ...(role === 'bite-tippet' ? [] : [sleeve(fromY + 2), sleeve(toY - 11)]),
      ];
    case 'fly':
      return tube(d, 2.6, TINT.amber);
    case 'tapered':
      return [wash(`M-1.3 ${fromY}h2.6L0.45 ${toY}h-0.9Z`, INK)];
    default:
      return [stroke(d, clamp(0.7 + 1.8 * thicknessMm(line), 0.9, 2.2))];
  }
}
