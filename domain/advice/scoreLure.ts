import type { ExclusionReason, FishLocation } from '@/types/advice';
import type { FishGuide, Structure } from '@/types/fishGuide';
import type { Lure } from '@/types/lure';
import type { Span } from '@/types/measures';
import type { Retrieve } from '@/types/retrieve';
import type { Clarity } from '@/types/water';

import { adjustScoreIf, scoreDepthCoverage, scoreEquipment, type Adjustment } from './adjustments';
import { isRetrievePossible } from './chooseRetrieve';
import { getMinWeightG, getTargetWeightG, type WeightedPart } from './chooseWeight';
import {
  isChaseLikely,
  isSurfaceFeedingLikely,
  isWindy,
  type AdviceContext,
} from './classifyConditions';
import type { Candidate } from './listCandidates';

/** A candidate with the weight and retrieve that it would be fished with. */
interface RiggedLure extends Candidate {
  lure: Lure;
  weightedPart: WeightedPart | null;
  retrieve: Retrieve;
}

/** The distance that a fish swims up to a lure. */
const RISE_DISTANCE_M: Record<FishGuide['feeds'], number> = {
  bottom: 0,
  'near-bottom': 0.75,
  midwater: 2,
  upper: 3,
};
const RISE_FACTOR: Record<Clarity, number> = { clear: 1.5, stained: 1, murky: 0.5 };
/** A longer countdown takes a sinking lure to this multiple of its usual maximum depth. */
const COUNTDOWN_DEPTH_FACTOR = 2.5;
/** Below this depth, light and clarity at the surface have no effect. */
const MAX_DAYLIGHT_DEPTH_M = 20;
const UNDERWEIGHT_FRACTION = 0.6;
const MIN_UNDERWEIGHT_DEPTH_M = 3;
const COVER: Structure[] = ['reed-edge', 'lily-pads', 'sunken-timber', 'kelp', 'eelgrass'];

const isSurfaceLure = (lure: Lure) => lure.depthM[1] === 0;
const isForIce = ({ lure, setup }: RiggedLure) => lure.family === 'ice' || setup?.from === 'ice';

/** On a jig head or sinker, only the weight limits the depth. */
function getWorkingDepthM({ lure, weightedPart, setup }: RiggedLure): Span {
  const hasSeparateWeight = weightedPart !== null && weightedPart.part !== 'lure';
  return hasSeparateWeight || setup?.from === 'ice' ? [0, Infinity] : lure.depthM;
}

export function findLureExclusion(
  rigged: RiggedLure,
  { depthM }: FishLocation,
  context: AdviceContext,
): ExclusionReason | null {
  const { lure, weightedPart } = rigged;
  const { isIceLikely, waterTempC, clarity } = context;
  const [minDepthM, usualMaxDepthM] = getWorkingDepthM(rigged);
  const maxDepthM = usualMaxDepthM * (weightedPart ? COUNTDOWN_DEPTH_FACTOR : 1);
  const riseM = RISE_DISTANCE_M[context.feeds] * (clarity ? RISE_FACTOR[clarity] : 1);

  if (!rigged.matchesWater) return 'otherWater';
  if (isForIce(rigged) && !isIceLikely) return 'needsIce';
  if (lure.coldestC !== undefined) {
    if (isIceLikely || (waterTempC !== null && waterTempC < lure.coldestC)) return 'tooCold';
  }
  if (isSurfaceLure(lure) && context.wind === 'strong') return 'tooRough';
  if (maxDepthM + riseM < depthM[0]) return 'tooShallow';
  if (minDepthM > depthM[1]) return 'tooDeep';
  if (weightedPart && weightedPart.rangeG[1] < getMinWeightG(weightedPart, depthM, context)) {
    return 'tooLight';
  }
  return null;
}

function scoreDepth(rigged: RiggedLure, depthM: Span, context: AdviceContext): Adjustment[] {
  const { lure, weightedPart } = rigged;
  if (isSurfaceLure(lure) && isSurfaceFeedingLikely(context)) return [];
  // A fish in cold water does not rise, so the lure must reach its depth.
  const riseM =
    context.temperature === 'cold'
      ? 0
      : RISE_DISTANCE_M[context.feeds] * (isSurfaceLure(lure) ? 1 : 0.5);
  const isUnderweight =
    weightedPart !== null &&
    depthM[0] >= MIN_UNDERWEIGHT_DEPTH_M &&
    weightedPart.rangeG[1] < UNDERWEIGHT_FRACTION * getTargetWeightG(depthM, context);
  return [
    scoreDepthCoverage(getWorkingDepthM(rigged)[1] + riseM, depthM),
    ...adjustScoreIf(isUnderweight, 'underweight', -1),
  ];
}

/** A surface lure passes over sunken cover, but only the hollow frog passes through lily pads. */
function getSnagRisk(lure: Lure, structure: Structure): Lure['snagRisk'] | null {
  if (!isSurfaceLure(lure)) return lure.snagRisk;
  if (structure !== 'lily-pads') return null;
  return lure.id === 'hollow-frog' ? 'low' : 'high';
}

function scoreStructure(rigged: RiggedLure, structure: Structure): Adjustment[] {
  if (isForIce(rigged)) return [];
  const snagRisk = getSnagRisk(rigged.lure, structure);
  const isInCover = COVER.includes(structure);
  const isNearCover = isInCover || structure === 'weed-edge';
  return [
    ...adjustScoreIf(isInCover && snagRisk === 'low', 'snagResistant', 1.75),
    ...adjustScoreIf(isNearCover && snagRisk === 'high', 'snagProne', -1.5),
  ];
}

function scoreTemperature(lure: Lure, context: AdviceContext): Adjustment[] {
  const isCold = context.temperature === 'cold';
  const isSlow = lure.pace === 'slow' || lure.pace === 'still';
  const isOutOfSeason = !lure.seasons.includes(context.season);
  return [
    ...adjustScoreIf(isCold && isSlow && !isSurfaceLure(lure), 'slowForCold', 1.25),
    ...adjustScoreIf(isCold && lure.pace === 'fast', 'tooFast', -1.5),
    ...adjustScoreIf(isChaseLikely(context) && !isSlow, 'fastForWarm', 1),
    ...adjustScoreIf(isOutOfSeason, 'outOfSeason', isSurfaceLure(lure) ? -3 : -1.25),
  ];
}

function scoreVisibility(lure: Lure, context: AdviceContext): Adjustment[] {
  const { clarity, light, wind } = context;
  const isLoud = lure.presence === 'loud';
  const isQuiet = lure.presence === 'quiet';
  const isNight = light === 'night';
  const isCalm = wind === 'calm';
  const isClearByDay = clarity === 'clear' && !isNight;
  return [
    ...adjustScoreIf(isLoud && clarity === 'murky', 'vibrationInMurk', 2.5),
    ...adjustScoreIf(isLoud && clarity === 'stained', 'vibrationInMurk', 1),
    ...adjustScoreIf(isLoud && isNight, 'vibrationInDark', 1),
    ...adjustScoreIf(isQuiet && clarity === 'murky', 'hardToFind', -2),
    ...adjustScoreIf(!isLoud && isNight && lure.pace === 'fast', 'hardToFind', -1.5),
    ...adjustScoreIf(isQuiet && isClearByDay, 'subtleInClear', 1.5),
    ...adjustScoreIf(isLoud && isClearByDay, 'tooLoud', isCalm ? -2 : -1),
    ...adjustScoreIf(
      isSurfaceLure(lure) && isSurfaceFeedingLikely(context),
      'surfaceAtTwilight',
      isCalm ? 4 : 2.5,
    ),
    ...adjustScoreIf(lure.family === 'surface' && light === 'sunny', 'brightForSurface', -1.25),
  ];
}

function scoreWind({ lure, setup }: RiggedLure, context: AdviceContext): Adjustment[] {
  // Where the lure is not cast, wind affects only the weight.
  const isCast = context.water !== 'open-sea' && setup?.method !== 'trolling';
  if (!isWindy(context) || !isCast) return [];
  return [
    ...adjustScoreIf(lure.inWind === 'good', 'castsInWind', 1.1),
    ...adjustScoreIf(lure.inWind === 'poor' || isSurfaceLure(lure), 'poorInWind', -1.5),
  ];
}

export function scoreLure(
  rigged: RiggedLure,
  location: FishLocation,
  context: AdviceContext,
): Adjustment[] {
  const { lure, retrieve, setup, extraEquipment, weightedPart } = rigged;
  const retrieveNeedsBoat =
    retrieve.needs !== 'current' && !isRetrievePossible(retrieve, setup, context);
  return [
    ...scoreEquipment(rigged, location, context),
    ...adjustScoreIf(retrieveNeedsBoat && extraEquipment === null, 'needsBoat', -3),
    ...adjustScoreIf(setup?.rig === 'pirk-and-dropper' && weightedPart === null, 'dropperOnly', -2),
    ...scoreDepth(rigged, location.depthM, context),
    ...scoreStructure(rigged, location.structure),
    ...scoreTemperature(lure, context),
    ...(location.depthM[0] < MAX_DAYLIGHT_DEPTH_M ? scoreVisibility(lure, context) : []),
    ...scoreWind(rigged, context),
  ];
}
