import type { FishLocation, LocationReason } from '@/types/advice';
import type { Haunt, Structure } from '@/types/fishGuide';
import type { Span } from '@/types/measures';
import type { SpeciesModel } from '@/types/species';
import type { TideState } from '@/types/water';
import { clamp, lerp, sum } from '@/utils/maths';

import { depthRangeAt } from '../bite/depthRangeAt';
import { isWindy, type AdviceContext } from './classifyConditions';

interface DepthShift {
  reason: LocationReason;
  /** Added to the relative depth, which runs from 0 (shallowest) to 1 (deepest). */
  offset: number;
}

const TIDE_SHIFTS: Record<TideState, DepthShift[]> = {
  rising: [{ reason: 'flood', offset: -0.3 }],
  high: [{ reason: 'highWater', offset: -0.4 }],
  falling: [{ reason: 'ebb', offset: 0.3 }],
  low: [{ reason: 'lowWater', offset: 0.4 }],
  unknown: [],
};

/** Waves, cloud and clarity have no effect on a fish below this depth. */
const MAX_WEATHER_DEPTH_M = 8;

/** Scales the sun's effect on the structure, so that daylight alone does not select the deepest. */
const SUN_STRUCTURE_FACTOR = 0.65;

/** Structures that do not occur below a given depth. */
const MAX_STRUCTURE_DEPTH_M: Partial<Record<Structure, number>> = {
  riffle: 1,
  'lily-pads': 2.5,
  margin: 2.5,
  'reed-edge': 2.5,
  'shallow-bay': 2.5,
  surf: 4,
  eelgrass: 6,
};

function listDepthShifts(habitat: Haunt, context: AdviceContext): DepthShift[] {
  const { water, temperature, clarity, light, feeds } = context;
  const shifts = water === 'coast' ? [...TIDE_SHIFTS[context.tide]] : [];
  // A river is mixed, so its deep water is no cooler.
  if (temperature === 'hot' && water !== 'river') shifts.push({ reason: 'heat', offset: 0.35 });
  if (context.isIceLikely || water === 'open-sea' || habitat.depthM[0] > MAX_WEATHER_DEPTH_M) {
    return shifts;
  }

  // In cold water, wind cools the windward shore and sun warms the shallows.
  const isCold = temperature === 'cold';
  if (isWindy(context) && water !== 'river' && !isCold) {
    shifts.push({ reason: 'windward', offset: -0.25 });
  }
  if (light === 'sunny' && feeds !== 'upper' && !isCold) {
    shifts.push({ reason: 'sunshine', offset: 0.15 });
  }
  if (clarity === 'murky') shifts.push({ reason: 'murky', offset: -0.25 });
  if (light === 'overcast') shifts.push({ reason: 'overcast', offset: -0.2 });
  return shifts;
}

function getDepthStepM(depthM: number): number {
  if (depthM <= 4) return 0.5;
  if (depthM <= 20) return 1;
  return depthM <= 80 ? 5 : 10;
}

/** Rounds both ends to a step that suits the depth, keeping them apart and inside the habitat. */
function roundDepthRange([topM, bottomM]: Span, [minM, maxM]: Span): Span {
  const stepM = getDepthStepM(bottomM);
  const roundDepth = (depthM: number) => Math.round(depthM / stepM) * stepM;
  const roundedBottomM = clamp(Math.max(roundDepth(bottomM), roundDepth(minM) + stepM), minM, maxM);
  const roundedTopM = Math.min(roundDepth(topM), roundDepth(roundedBottomM) - stepM);
  return [clamp(roundedTopM, minM, roundedBottomM), roundedBottomM];
}

function chooseStructure({ structures }: Haunt, relativeDepth: number, [topM]: Span): Structure {
  const firstIndex = Math.round(relativeDepth * (structures.length - 1));
  const isDeepEnough = (structure: Structure) =>
    topM <= (MAX_STRUCTURE_DEPTH_M[structure] ?? Infinity);
  return structures.slice(firstIndex).find(isDeepEnough) ?? structures.at(-1) ?? structures[0];
}

/** The sun's altitude sets the depth within `habitat`. Tide and weather then shift it. */
export function estimateLocation(
  habitat: Haunt,
  model: SpeciesModel | null,
  context: AdviceContext,
): FishLocation {
  const [sunTopPct, sunBottomPct] = depthRangeAt([0, 100], model, context.sunAltitudeDeg);
  const widthPct = sunBottomPct - sunTopPct;
  const maxTopPct = 100 - widthPct;
  const sunRelativeDepth = maxTopPct > 0 ? sunTopPct / maxTopPct : 0.5;

  const shifts = listDepthShifts(habitat, context);
  const totalOffset = sum(shifts.map(({ offset }) => offset));
  const relativeDepth = clamp(sunRelativeDepth + totalOffset);
  const topPct = relativeDepth * maxTopPct;
  const depthM = roundDepthRange(
    [lerp(...habitat.depthM, topPct / 100), lerp(...habitat.depthM, (topPct + widthPct) / 100)],
    habitat.depthM,
  );
  const structureDepth = clamp(sunRelativeDepth * SUN_STRUCTURE_FACTOR + totalOffset);

  // Only the shifts with the sign of `totalOffset` explain the result.
  const reasons = shifts
    .filter(({ offset }) => offset * totalOffset > 0)
    .sort((a, b) => Math.abs(b.offset) - Math.abs(a.offset))
    .map(({ reason }) => reason);
  const isLowLight = context.light === 'night' || context.light === 'twilight';
  if (isLowLight && Math.max(sunRelativeDepth, relativeDepth) < 0.4) reasons.push('lowLight');
  if (!isLowLight && Math.min(sunRelativeDepth, relativeDepth) > 0.6) reasons.push('daylight');
  const [mainReason, ...otherReasons] = reasons;
  const seasonReason = context.isIceLikely ? 'underIce' : context.season;

  return {
    depthM,
    structure: chooseStructure(habitat, structureDepth, depthM),
    reasons: mainReason ? [mainReason, ...otherReasons, seasonReason] : [seasonReason],
  };
}
