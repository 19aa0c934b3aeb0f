import { INK, type Drawing } from '../../ink/drawing';
import { drawBarbel, type Barbel } from '../engine/barbels';
import { mix } from '../engine/colour';
import type { Trace } from '../engine/trace';
import { engraveBonyFish, type BonyFish } from './bonyFish';
import { onPage } from './page';

interface WhiskerPair extends Barbel {
  /** Its twin on the far side of the head. */
  farTrace: Trace;
}

interface Catfish extends Omit<BonyFish, 'scales' | 'barbels'> {
  whiskers: readonly WhiskerPair[];
}

/** A scaleless fish that shows both whiskers of each pair, since their count names it. */
export function catfish(fish: Catfish): Drawing {
  return () => {
    const far = fish.whiskers.map(({ farTrace, width, colour }) =>
      drawBarbel({ trace: farTrace, width, colour: mix(colour, INK, 0.2) }),
    );
    return onPage(far.join('') + engraveBonyFish({ ...fish, barbels: fish.whiskers }));
  };
}
