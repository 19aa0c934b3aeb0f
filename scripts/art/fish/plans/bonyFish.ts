import type { Drawing } from '../../ink/drawing';
import { shapeBody, type Body } from '../engine/body';
import { drawFin } from '../engine/fin';
import {
  medianFinSurface,
  tailSurface,
  type MedianFin,
  type Side,
  type Tail,
} from '../engine/finShapes';
import { drawAdiposeFin, type AdiposeFin } from '../engine/lobe';
import { meltIntoTail } from '../engine/skin';
import type { Field } from '../engine/surface';
import { drawTrunk, type Trunk } from '../engine/trunk';
import { onPage } from './page';

export interface BonyFish extends Trunk {
  dorsal: readonly MedianFin[];
  adipose?: AdiposeFin;
  anal: readonly MedianFin[];
  tail: Tail;
}

function drawMedianFins(body: Body, fish: BonyFish): string {
  const row = (side: Side, fins: readonly MedianFin[]) =>
    fins.toReversed().map((fin) => drawFin(medianFinSurface(body, side, fin), fin, fish.finWash));
  return [
    drawFin(tailSurface(body, fish.tail), { rays: 21, ...fish.tail }, fish.finWash),
    ...row('back', fish.dorsal),
    ...row('belly', fish.anal),
    fish.adipose ? drawAdiposeFin(body, fish.adipose, fish.wash) : '',
  ].join('');
}

/** The fish as SVG elements, for drawings that add to it. */
export function engraveBonyFish(fish: BonyFish, tone?: Field): string {
  const body = shapeBody(fish);
  return drawMedianFins(body, fish) + meltIntoTail(body.surface, drawTrunk(body, fish, tone));
}

/** An upright fish from its left side. */
export function bonyFish(fish: BonyFish): Drawing {
  return () => onPage(engraveBonyFish(fish));
}
