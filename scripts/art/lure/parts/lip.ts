import type { Point } from '../../ink/geometry';
import { drawStampedMetal } from './blades';
import { FLAT } from './engraving';
import { groove } from './markings';
import type { Wash } from './palette';
import { placed, upsideDown } from './svg';

const CLEAR_PLASTIC: Wash = ['#BCD6DC', '#F2F8F6', '#CFE2E4', '#A9C7D0'];

/** A diving lip, turned a little towards the viewer so that its outline shows. */
export function lip(
  root: Point,
  degrees: number,
  length: number,
  width: number,
  end: 'round' | 'square' = 'round',
): string {
  const half = width / 2;
  const tip =
    end === 'round'
      ? `L${length * 0.62} ${-half}C${length * 1.12} ${-half * 1.25} ${length * 1.12} ${half * 1.25} ${length * 0.62} ${half}`
      : `L${length} ${-half}V${half}`;
  const outline = `M-30 ${-half * 0.45}${tip}L-30 ${half * 0.45}Z`;
  const rib = () => groove(`M-20 0H${length * 0.5}`, 1.4);
  const finish = { wash: CLEAR_PLASTIC, tone: FLAT, detail: [rib], edgeWidth: 2.4 };
  return placed(root, degrees, upsideDown(drawStampedMetal(outline, finish)));
}
