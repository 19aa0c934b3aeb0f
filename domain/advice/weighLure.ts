import type { Lie, Obstacle } from '@/types/advice';
import type { FishGuide, Structure } from '@/types/fishGuide';
import type { Lure } from '@/types/lure';
import type { Span } from '@/types/measures';
import type { Retrieve } from '@/types/retrieve';
import type { Setup } from '@/types/tackle';
import type { Clarity } from '@/types/water';

import { leastWeightG, usualWeightG, type Ballast } from './chooseLoad';
import { isPossible } from './chooseRetrieve';
import { byReach, byTackle, when, type Finding } from './findings';
import { isWindy, type Scene } from './readScene';

/** A lure as it would be fished. */
export interface Rigged {
  lure: Lure;
  setup: Setup | null;
  belongs: boolean;
  ballast: Ballast | null;
  retrieve: Retrieve;
}

/** How far a fish swims up for a lure. */
const RISE_M: Record<FishGuide['feeds'], number> = {
  bottom: 0,
  'near-bottom': 0.75,
  midwater: 2,
  upper: 3,
};
const SIGHT: Record<Clarity, number> = { clear: 1.5, stained: 1, murky: 0.5 };
/** Below this it is dim whatever the sky and the water look like from above. */
const GLOOM_M = 20;
const COVER: Structure[] = ['reed-edge', 'lily-pads', 'sunken-timber', 'kelp', 'eelgrass'];

const floats = (lure: Lure) => lure.depthM[1] === 0;
const isForIce = ({ lure, setup }: Rigged) => lure.family === 'ice' || setup?.from === 'ice';

/** A jig head or sinker can be changed for a heavier one, so only its weight limits the depth. */
function reachM({ lure, ballast, setup }: Rigged): Span {
  const isCarried = setup?.from === 'ice' || (ballast !== null && ballast.part !== 'lure');
  return isCarried ? [0, Infinity] : lure.depthM;
}

export function obstacleToLure(rigged: Rigged, { depthM }: Lie, scene: Scene): Obstacle | null {
  const { lure, ballast } = rigged;
  const [shallowestM, deepestM] = reachM(rigged);
  const riseM = RISE_M[scene.feeds] * (scene.clarity ? SIGHT[scene.clarity] : 1);

  if (!rigged.belongs) return 'otherWater';
  if (isForIce(rigged) && !scene.iceLikely) return 'needsIce';
  if (lure.coldestC !== undefined) {
    if (scene.iceLikely || (scene.waterTempC !== null && scene.waterTempC < lure.coldestC))
      return 'tooCold';
  }
  if (floats(lure) && scene.wind === 'strong') return 'tooRough';
  if (deepestM + riseM < depthM[0]) return 'tooShallow';
  if (shallowestM > depthM[1]) return 'tooDeep';
  if (ballast && ballast.rangeG[1] < leastWeightG(depthM, scene)) return 'tooLight';
  return null;
}

function byDepth(rigged: Rigged, { depthM, structure }: Lie, scene: Scene): Finding[] {
  const { lure, ballast } = rigged;
  // A cold fish will not move far, so the lure has to go all the way to it.
  const allowanceM = scene.mood === 'cold' ? 0 : RISE_M[scene.feeds] * (floats(lure) ? 1 : 0.5);
  const inCover = COVER.includes(structure) && !isForIce(rigged);
  return [
    byReach(reachM(rigged)[1] + allowanceM, depthM),
    ...when(
      ballast !== null && ballast.rangeG[1] < 0.6 * usualWeightG(depthM, scene) && depthM[0] >= 3,
      'onTheLightSide',
      -1,
    ),
    ...when(inCover && lure.snagRisk === 'low' && !floats(lure), 'throughCover', 1.75),
    ...when(inCover && lure.snagRisk === 'high', 'snags', -1.5),
  ];
}

function byWarmth({ lure }: Rigged, { mood, season }: Scene): Finding[] {
  const isSlow = lure.pace === 'slow' || lure.pace === 'still';
  return [
    ...when(mood === 'cold' && isSlow && !floats(lure), 'slowForCold', 1.25),
    ...when(mood === 'cold' && lure.pace === 'fast', 'tooFast', -1.5),
    ...when(mood === 'lively' && !isSlow, 'chase', 1),
    ...when(!lure.seasons.includes(season), 'outOfSeason', floats(lure) ? -3 : -1.25),
  ];
}

function bySight({ lure }: Rigged, scene: Scene): Finding[] {
  const { clarity, light, wind, mood } = scene;
  const isLoud = lure.presence === 'loud';
  const isQuiet = lure.presence === 'quiet';
  const isDark = light === 'night';
  const looksUp = floats(lure) && mood !== null && mood !== 'cold' && !isWindy(scene);
  return [
    ...when(isLoud && clarity === 'murky', 'feltInColour', 2.5),
    ...when(isLoud && clarity === 'stained', 'feltInColour', 1),
    ...when(isLoud && isDark, 'feltInDark', 0.75),
    ...when(isQuiet && clarity === 'murky', 'hardToFind', -2),
    ...when(!isLoud && isDark && lure.pace === 'fast', 'hardToFind', -1.5),
    ...when(isQuiet && clarity === 'clear' && !isDark, 'subtleInClear', 1.5),
    ...when(isLoud && clarity === 'clear' && !isDark, 'tooLoud', wind === 'calm' ? -2 : -1),
    ...when(looksUp && light === 'twilight', 'surfaceTime', wind === 'calm' ? 4 : 2.5),
    ...when(lure.family === 'surface' && light === 'sunny', 'brightForSurface', -1.25),
  ];
}

function byWind({ lure }: Rigged, scene: Scene): Finding[] {
  // Offshore nothing is cast, and the wind counts in the weight instead.
  if (!isWindy(scene) || scene.water === 'open-sea') return [];
  return [
    ...when(lure.inWind === 'good', 'castsInWind', 1.1),
    ...when(lure.inWind === 'poor' || floats(lure), 'blownAbout', -1.5),
  ];
}

export function weighLure(rigged: Rigged, isUsual: boolean, lie: Lie, scene: Scene): Finding[] {
  const { retrieve, setup, lure } = rigged;
  return [
    ...byTackle(setup, isUsual, scene),
    ...when(!setup && lure.family === 'fly', 'needsFlyRod', -4.5),
    ...when(retrieve.needs !== 'current' && !isPossible(retrieve, setup, scene), 'needsBoat', -3),
    ...when(setup?.rig === 'pirk-and-dropper' && rigged.ballast === null, 'addOn', -2),
    ...byDepth(rigged, lie, scene),
    ...byWarmth(rigged, scene),
    ...(lie.depthM[0] < GLOOM_M ? bySight(rigged, scene) : []),
    ...byWind(rigged, scene),
  ];
}
