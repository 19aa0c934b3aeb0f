import type { ExclusionReason, FishLocation } from '@/types/advice';
import type { RigId } from '@/types/guideIds';

import { adjustScoreIf, scoreDepthCoverage, scoreEquipment, type Adjustment } from './adjustments';
import { isWindy, type AdviceContext } from './classifyConditions';
import type { Candidate } from './listCandidates';

/** For rigs without a sinker on the bottom. The rod's length limits a fixed float. */
const MAX_RIG_DEPTH_M: Partial<Record<RigId, number>> = {
  'surface-controller': 2,
  freeline: 3,
  'stick-float': 3.5,
  waggler: 4,
  'slip-float': 15,
  'pike-float': 15,
};
const MIN_FLOATING_BAIT_TEMP_C = 15;
const MIN_WIND_SINKER_G = 25;

export function findBaitExclusion(
  { setup }: Candidate,
  { isIceLikely, waterTempC, wind }: AdviceContext,
): ExclusionReason | null {
  if (setup?.from === 'ice' && !isIceLikely) return 'needsIce';
  if (setup?.rig !== 'surface-controller') return null;
  if (waterTempC !== null && waterTempC < MIN_FLOATING_BAIT_TEMP_C) return 'tooCold';
  return wind === 'strong' ? 'tooRough' : null;
}

export function scoreBait(
  candidate: Candidate,
  location: FishLocation,
  context: AdviceContext,
): Adjustment[] {
  const { setup } = candidate;
  const { temperature, light, clarity, water } = context;
  const maxDepthM = (setup && MAX_RIG_DEPTH_M[setup.rig]) ?? Infinity;
  const isCastInWind = isWindy(context) && water !== 'open-sea';
  const isHeavy = (setup?.sinkerG?.[1] ?? 0) >= MIN_WIND_SINKER_G;
  const isFloating = setup?.rig === 'surface-controller';
  const isWarmAndSunny = (temperature === 'warm' || temperature === 'hot') && light === 'sunny';
  const isStationary = !isFloating && setup?.method !== 'trolling';
  return [
    ...scoreEquipment(candidate, location, context),
    scoreDepthCoverage(maxDepthM, location.depthM),
    ...adjustScoreIf(isStationary && temperature === 'cold', 'baitInCold', 1.5),
    ...adjustScoreIf(isStationary && light === 'night', 'scentInDark', 2.1),
    ...adjustScoreIf(isStationary && clarity === 'murky', 'scentInMurk', 1.9),
    ...adjustScoreIf(isFloating && isWarmAndSunny, 'surfaceInSun', 3),
    ...adjustScoreIf(isCastInWind && isHeavy, 'castsInWind', 1.1),
    ...adjustScoreIf(isCastInWind && !isHeavy, 'poorInWind', -1),
  ];
}
