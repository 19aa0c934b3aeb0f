import { outlined, stroked } from '../fish/engine/burin';
import { valueAlong } from '../fish/engine/trace';
import { curve, heading } from '../lure/parts/curve';
import { bead } from '../lure/parts/engraving';
import { spaced, stripe } from '../lure/parts/markings';
import { BLACK } from '../lure/parts/palette';
import { placed, squashed } from '../lure/parts/svg';
import { drawFilament, drawMirrored, drawSegments } from './anatomy';

const RADII = [25, 30, 29, 25, 18, 6];
const SEGMENT_LENGTH = 17;

/** Draws a ragworm along `path`, head first. */
export function drawRagwormBody(path: string): string {
  const spine = curve(path);
  const segmentCount = Math.round(spine.length / SEGMENT_LENGTH);
  const paddles = drawMirrored(
    stroked('M3 44l1 14M3 44l7 12M3 44l-4 13', 1),
    outlined('M-6 20Q-8 42 3 48Q10 38 7 20Z', '#E29A58', 1.5),
  );
  const parapodia = spaced([0.035, 0.99], segmentCount).map((position) =>
    placed(
      spine.at(position),
      heading(spine, position),
      squashed(1, valueAlong(RADII, position) / 29, paddles),
    ),
  );
  const drawAtHead = (...layers: string[]) =>
    placed(spine.at(0), heading(spine, 0), drawMirrored(...layers));
  return [
    ...parapodia,
    drawAtHead(
      outlined('M10 14Q-22 24 -30 3Q-14 12 8 4Z', BLACK, 1.4),
      drawFilament('M20 16Q4 40 -24 52', 3.5, '#E29A58'),
      drawFilament('M24 18Q22 46 6 70', 3.5, '#E29A58'),
    ),
    drawSegments(
      path,
      RADII,
      segmentCount,
      ['#5F7448', '#C4824C', '#C9683C', '#8A5A34'],
      stripe('#9C2820', [0.03, 0.98], 0.5, 0.1),
    ),
    drawAtHead(bead([18, 9], 4, BLACK)),
  ].join('');
}
