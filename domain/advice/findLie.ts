import type { Lie, PlaceReason } from '@/types/advice';
import type { Haunt } from '@/types/fishGuide';
import type { Span } from '@/types/measures';
import type { SpeciesModel } from '@/types/species';
import type { TideState } from '@/types/water';
import { clamp, lerp, sum } from '@/utils/maths';

import { depthRangeAt } from '../bite/depthRangeAt';
import { isWindy, type Scene } from './readScene';

/** A move within the haunt, as a share of its depth range. Negative is shallower. */
type Shift = readonly [reason: PlaceReason, share: number];

const TIDE_SHIFTS: Record<TideState, Shift[]> = {
  rising: [['flood', -0.3]],
  high: [['highWater', -0.4]],
  falling: [['ebb', 0.3]],
  low: [['lowWater', 0.4]],
  unknown: [],
};

/** Waves, cloud and colour in the water make no difference to a fish lying deeper than this. */
const WEATHER_REACH_M = 8;

function shiftsFor(haunt: Haunt, scene: Scene): Shift[] {
  const { water, mood, clarity, light } = scene;
  const shifts: Shift[] = water === 'coast' ? [...TIDE_SHIFTS[scene.tide]] : [];
  // A river is as warm at the bottom as at the top.
  if (mood === 'hot' && water !== 'river') shifts.push(['heat', 0.35]);
  if (scene.iceLikely || water === 'open-sea' || haunt.depthM[0] > WEATHER_REACH_M) return shifts;

  // A cold wind chills the shore that it blows on.
  if (isWindy(scene) && water !== 'river' && mood !== 'cold') shifts.push(['windward', -0.25]);
  if (clarity === 'murky') shifts.push(['murk', -0.25]);
  if (light === 'overcast') shifts.push(['overcast', -0.2]);
  return shifts;
}

/** In steps that an angler could tell apart at that depth. */
function roundDepths([topM, bottomM]: Span, [shallowestM, deepestM]: Span): Span {
  const stepM = bottomM <= 4 ? 0.5 : bottomM <= 20 ? 1 : bottomM <= 80 ? 5 : 10;
  const round = (depthM: number) => Math.round(depthM / stepM) * stepM;
  const high = clamp(Math.max(round(bottomM), round(shallowestM) + stepM), shallowestM, deepestM);
  return [clamp(Math.min(round(topM), round(high) - stepM), shallowestM, high), high];
}

/** The sun places the fish within its haunt, and then tide and weather move it. */
export function findLie(haunt: Haunt, model: SpeciesModel | null, scene: Scene): Lie {
  const [topPct, bottomPct] = depthRangeAt([0, 100], model, scene.sunAltitudeDeg);
  const roomPct = 100 - (bottomPct - topPct);
  const rhythmShare = roomPct > 0 ? topPct / roomPct : 0.5;

  const shifts = shiftsFor(haunt, scene).sort((a, b) => Math.abs(b[1]) - Math.abs(a[1]));
  const moved = sum(shifts.map(([, share]) => share));
  const share = clamp(rhythmShare + moved);
  const depthAt = (pct: number) => lerp(...haunt.depthM, (pct - topPct + share * roomPct) / 100);
  const { structures } = haunt;

  const reasons = shifts.filter(([, shift]) => shift * moved > 0).map(([reason]) => reason);
  const isDim = scene.light === 'night' || scene.light === 'twilight';
  if (isDim && Math.max(rhythmShare, share) < 0.4) reasons.push('lowLight');
  if (!isDim && Math.min(rhythmShare, share) > 0.6) reasons.push('daylight');
  const [first, ...rest] = reasons;
  const usual = scene.iceLikely ? 'underIce' : scene.season;

  return {
    depthM: roundDepths([depthAt(topPct), depthAt(bottomPct)], haunt.depthM),
    structure: structures[Math.round(share * (structures.length - 1))] ?? structures[0],
    reasons: first ? [first, ...rest, usual] : [usual],
  };
}
