import type { Lie, Obstacle } from '@/types/advice';
import type { RigId } from '@/types/guideIds';
import type { Setup } from '@/types/tackle';

import { byReach, byTackle, when, type Finding } from './findings';
import type { Candidate } from './listCandidates';
import { isWindy, type Scene } from './readScene';

/** How deep the rigs without a lead on the bottom can fish. A fixed float is limited by the rod. */
const REACH_M: Partial<Record<RigId, number>> = {
  'surface-controller': 2,
  freeline: 3,
  'stick-float': 3.5,
  waggler: 4,
  'slip-float': 15,
  'pike-float': 15,
};
const FLOATING_BAIT_FROM_C = 15;
const WINDPROOF_SINKER_G = 25;

export function obstacleToBait({ setup, belongs }: Candidate, scene: Scene): Obstacle | null {
  if (!belongs) return 'otherWater';
  if (setup?.from === 'ice' && !scene.iceLikely) return 'needsIce';
  if (setup?.rig !== 'surface-controller') return null;
  if (scene.waterTempC !== null && scene.waterTempC < FLOATING_BAIT_FROM_C) return 'tooCold';
  return scene.wind === 'strong' ? 'tooRough' : null;
}

export function weighBait(
  setup: Setup | null,
  isUsual: boolean,
  lie: Lie,
  scene: Scene,
): Finding[] {
  const reachM = (setup && REACH_M[setup.rig]) ?? Infinity;
  const inWind = isWindy(scene) && scene.water !== 'open-sea';
  const isHeavy = (setup?.sinkerG?.[1] ?? 0) >= WINDPROOF_SINKER_G;
  const floats = setup?.rig === 'surface-controller';
  const basks = (scene.mood === 'lively' || scene.mood === 'hot') && scene.light === 'sunny';
  return [
    ...byTackle(setup, isUsual, scene),
    byReach(reachM, lie.depthM),
    ...when(scene.mood === 'cold' && !floats, 'baitInCold', 1.5),
    ...when(scene.light === 'night' && !floats, 'scentInDark', 2.1),
    ...when(scene.clarity === 'murky' && !floats, 'scentInColour', 1.9),
    ...when(floats && basks, 'basking', 3),
    ...when(inWind && isHeavy, 'castsInWind', 1.1),
    ...when(inWind && !isHeavy, 'blownAbout', -1),
  ];
}
