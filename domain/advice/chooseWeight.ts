import type { WeightAdvice, WeightReason } from '@/types/advice';
import type { Lure } from '@/types/lure';
import type { Span } from '@/types/measures';
import type { LureOffering, Setup } from '@/types/tackle';
import type { WaterKind } from '@/types/water';
import { clamp } from '@/utils/maths';
import { middleOf } from '@/utils/spans';

import { isTidal, isWindy, type AdviceContext } from './classifyConditions';

/** Anglers' heuristic for keeping bottom contact on braid. */
const GRAMS_PER_METRE: Record<WaterKind, number> = {
  lake: 2,
  river: 3.5,
  coast: 2.5,
  'open-sea': 3,
};
const TIDE_FACTOR = 1.25;
const WIND_FACTOR = 1.25;
const UPPER_FEEDER_FACTOR = 0.5;
/** The fraction of the target weight that still reaches the depth on thin line. */
const MIN_WEIGHT_FRACTION: Record<WaterKind, number> = {
  lake: 0.2,
  river: 0.25,
  coast: 0.35,
  'open-sea': 0.5,
};
/** A plain sinker falls much faster than a lure of the same weight. */
const MIN_SINKER_FACTOR = 0.4;

// prettier-ignore
const RETAIL_WEIGHTS_G = [
  0.5, 1, 1.5, 2, 3, 4, 5, 7, 10, 12, 14, 18, 21, 25, 30, 35, 40, 50, 60, 80, 100, 125, 150, 200,
  250, 300, 400, 500, 600, 750, 1000,
];

/** The part whose weight sets the depth, and the weights that suit the fish and the rod. */
export interface WeightedPart {
  part: WeightAdvice['part'];
  rangeG: Span;
}

/** Returns `null` where shape or line sets the depth, and on ice, where the line has no drag. */
export function findWeightedPart(
  offering: LureOffering,
  lure: Lure,
  setup: Setup | null,
): WeightedPart | null {
  if (lure.family === 'ice' || setup?.from === 'ice' || setup?.method === 'trolling') return null;
  if (offering.jigHeadG) return { part: 'head', rangeG: offering.jigHeadG };
  if (offering.weightG) {
    return lure.depthSetBy === 'weight' ? { part: 'lure', rangeG: offering.weightG } : null;
  }
  // A bombarda is a float, so its weight affects only the cast.
  return setup?.sinkerG && setup.rig !== 'bombarda'
    ? { part: 'sinker', rangeG: setup.sinkerG }
    : null;
}

export function getTargetWeightG(depthM: Span, context: AdviceContext): number {
  return (
    middleOf(depthM) *
    GRAMS_PER_METRE[context.water] *
    (context.feeds === 'upper' ? UPPER_FEEDER_FACTOR : 1) *
    (isTidal(context) ? TIDE_FACTOR : 1) *
    (isWindy(context) ? WIND_FACTOR : 1)
  );
}

/** Returns the lowest weight that reaches the top of the depth range, disregarding wind. */
export function getMinWeightG(
  { part }: WeightedPart,
  [topM]: Span,
  context: AdviceContext,
): number {
  return (
    getTargetWeightG([topM, topM], { ...context, wind: null }) *
    MIN_WEIGHT_FRACTION[context.water] *
    (part === 'sinker' ? MIN_SINKER_FACTOR : 1)
  );
}

function getWeightReason(context: AdviceContext): WeightReason {
  if (isTidal(context)) return 'tide';
  if (isWindy(context)) return 'wind';
  return context.water === 'river' ? 'current' : 'depth';
}

/** Chooses the retail weight nearest to `targetG`, clamped to `rangeG`. */
export function chooseWeight(
  { part, rangeG }: WeightedPart,
  targetG: number,
  context: AdviceContext,
): WeightAdvice {
  const nearestG = RETAIL_WEIGHTS_G.reduce((best, next) =>
    Math.abs(next - targetG) <= Math.abs(best - targetG) ? next : best,
  );
  return { part, weightG: clamp(nearestG, ...rangeG), reason: getWeightReason(context) };
}
