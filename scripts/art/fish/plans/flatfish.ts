import { smoothStep } from '@/utils/maths';

import { INK, type Drawing } from '../../ink/drawing';
import type { Point } from '../../ink/geometry';
import { disc, filled } from '../engine/burin';
import { drawEye } from '../engine/eye';
import { bump } from '../engine/skin';
import type { Field } from '../engine/surface';
import { engraveBonyFish, type BonyFish } from './bonyFish';
import { onPage } from './page';

/** Landmarks are always given as for a left-eyed fish: head to the left, back at the top. */
interface Flatfish extends BonyFish {
  eyedSide: 'left' | 'right';
  /** The eye that has travelled over from the blind side. */
  upperEyeAt: Point;
}

/** Two low fillets either side of the backbone, thinning towards the fins. */
function filletShading(shade: number): Field {
  return (along, across) => {
    const fromSpine = Math.abs(across - 0.5);
    const groove = 0.07 * bump(0, 0.05, fromSpine) * smoothStep(0.25, 0.4, along);
    const gleam = 0.4 * bump(0.3, 0.1, across) + 0.2 * bump(0.65, 0.08, across);
    return shade * (1 - gleam) + groove + 0.26 * smoothStep(0.3, 0.54, fromSpine);
  };
}

/** A flatfish lying eyed side up with its dorsal fin at the top, so a right-eyed one faces right. */
export function flatfish(fish: Flatfish): Drawing {
  return () => {
    const art = [
      engraveBonyFish(fish, filletShading(fish.shade)),
      filled(disc(fish.upperEyeAt, fish.eye.radius * 1.5), INK, 0.2),
      drawEye({ ...fish.eye, at: fish.upperEyeAt }),
    ].join('');
    return onPage(
      fish.eyedSide === 'left' ? art : `<g transform="translate(1060 0) scale(-1 1)">${art}</g>`,
    );
  };
}
