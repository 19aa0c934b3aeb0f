import type { Load, LoadReason } from '@/types/advice';
import type { Lure } from '@/types/lure';
import type { Span } from '@/types/measures';
import type { LureOffering, Setup } from '@/types/tackle';
import type { WaterKind } from '@/types/water';
import { clamp } from '@/utils/maths';
import { middleOf } from '@/utils/spans';

import { isTidal, isWindy, type Scene } from './readScene';

/** Anglers' rules of thumb for keeping in touch with the bottom on braid. */
const GRAMS_PER_METRE: Record<WaterKind, number> = {
  lake: 2,
  river: 3.5,
  coast: 2.5,
  'open-sea': 3,
};
const TIDE_FACTOR = 1.25;
const WIND_FACTOR = 1.25;
/** The share of the usual weight that still gets there, given patience and thin line. */
const LEAST_SHARE: Record<WaterKind, number> = {
  lake: 0.2,
  river: 0.25,
  coast: 0.35,
  'open-sea': 0.5,
};

// prettier-ignore
const TRADE_WEIGHTS_G = [
  0.5, 1, 1.5, 2, 3, 4, 5, 7, 10, 12, 14, 18, 21, 25, 30, 35, 40, 50, 60, 80, 100, 125, 150, 200,
  250, 300, 400, 500, 600, 750, 1000,
];

/** The part whose weight sets the depth, and the weights that suit the fish and the rod. */
export interface Ballast {
  part: Load['part'];
  rangeG: Span;
}

/** `null` where shape or line sets the depth, and through the ice, where nothing drags on the line. */
export function ballastOf(offering: LureOffering, lure: Lure, setup: Setup | null): Ballast | null {
  if (lure.family === 'ice' || setup?.from === 'ice' || setup?.method === 'trolling') return null;
  if (offering.jigHeadG) return { part: 'head', rangeG: offering.jigHeadG };
  if (offering.weightG) {
    return lure.depthSetBy === 'weight' ? { part: 'lure', rangeG: offering.weightG } : null;
  }
  // A bombarda's weight is for casting: it is a float.
  return setup?.sinkerG && setup.rig !== 'bombarda'
    ? { part: 'sinker', rangeG: setup.sinkerG }
    : null;
}

export function usualWeightG(depthM: Span, scene: Scene): number {
  const offBottom = scene.feeds === 'upper' ? 0.5 : 1;
  const flow = (isTidal(scene) ? TIDE_FACTOR : 1) * (isWindy(scene) ? WIND_FACTOR : 1);
  return middleOf(depthM) * GRAMS_PER_METRE[scene.water] * offBottom * flow;
}

export function leastWeightG(depthM: Span, scene: Scene): number {
  return usualWeightG(depthM, scene) * LEAST_SHARE[scene.water];
}

function reasonFor(scene: Scene): LoadReason {
  if (isTidal(scene)) return 'tide';
  if (isWindy(scene)) return 'wind';
  return scene.water === 'river' ? 'current' : 'depth';
}

/** The nearest weight that shops sell, within what suits the fish. */
export function chooseLoad({ part, rangeG }: Ballast, wantedG: number, scene: Scene): Load {
  const nearestG = TRADE_WEIGHTS_G.reduce((best, next) =>
    Math.abs(next - wantedG) <= Math.abs(best - wantedG) ? next : best,
  );
  return { part, weightG: clamp(nearestG, ...rangeG), reason: reasonFor(scene) };
}
