import type { FishLocation, OfferingReason } from '@/types/advice';
import type { Span } from '@/types/measures';
import { clamp } from '@/utils/maths';

import type { AdviceContext } from './classifyConditions';
import type { Candidate } from './listCandidates';

export interface Adjustment {
  reason: OfferingReason;
  /** Model-estimated. One point equals two positions in a setup's list of offerings. */
  points: number;
}

/** Few shores have deeper water than this within casting range. */
const MAX_SHORE_DEPTH_M = 20;

/** Returns one adjustment if `condition` is true and none otherwise, for spreading into a list. */
export function adjustScoreIf(
  condition: boolean,
  reason: OfferingReason,
  points: number,
): Adjustment[] {
  return condition ? [{ reason, points }] : [];
}

export function scoreEquipment(
  { setup, extraEquipment }: Candidate,
  { depthM }: FishLocation,
  context: AdviceContext,
): Adjustment[] {
  if (setup?.from === 'ice') return [{ reason: 'throughIce', points: 3 }];
  const isBeyondCast = depthM[0] >= MAX_SHORE_DEPTH_M;
  return [
    ...adjustScoreIf(context.isIceLikely, 'needsOpenWater', -6),
    ...adjustScoreIf(extraEquipment === 'fly-rod', 'needsFlyRod', -4.5),
    ...adjustScoreIf(extraEquipment === 'boat', 'needsBoat', isBeyondCast ? -1 : -3),
    ...adjustScoreIf(setup?.from === 'bank' && isBeyondCast, 'beyondCast', -3.25),
  ];
}

/** The penalty is proportional to the fraction of the fish's depth range below `maxDepthM`. */
export function scoreDepthCoverage(maxDepthM: number, [topM, bottomM]: Span): Adjustment {
  const missedFraction = clamp((bottomM - maxDepthM) / Math.max(1, bottomM - topM), 0, 1.5);
  return missedFraction > 0
    ? { reason: 'partialDepth', points: -3 * missedFraction }
    : { reason: 'coversDepth', points: 0 };
}
