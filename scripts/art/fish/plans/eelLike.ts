import type { Drawing } from '../../ink/drawing';
import { shapeBody } from '../engine/body';
import { drawFin } from '../engine/fin';
import { fringeSurface, type Fringe } from '../engine/finShapes';
import { drawTrunk, type Trunk } from '../engine/trunk';
import { onPage } from './page';

interface EelLike extends Trunk {
  fringe: Fringe;
}

/** A long fish that tapers to a point, with one fin running from its back round to its vent. */
export function eelLike(fish: EelLike): Drawing {
  return () => {
    const body = shapeBody(fish);
    const fringe = drawFin(fringeSurface(body, fish.fringe), fish.fringe, fish.finWash);
    return onPage(fringe + drawTrunk(body, fish));
  };
}
