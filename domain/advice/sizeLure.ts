import type { LureAdvice } from '@/types/advice';
import type { LureColourId, Palette } from '@/types/lure';
import type { Span } from '@/types/measures';
import type { LureOffering } from '@/types/tackle';
import { clamp, lerp } from '@/utils/maths';

import { chooseLoad, usualWeightG, type Ballast } from './chooseLoad';
import type { Scene } from './readScene';

/** Where in the fish's range of sizes to start: the worse it can see, the larger. */
function sizeShare({ clarity, light }: Scene): number {
  if (clarity === 'murky' || light === 'night') return 0.7;
  return clarity === 'clear' ? 0.2 : 0.35;
}

function lengthAt({ lengthCm }: LureOffering, share: number): number {
  const stepCm = lengthCm[1] <= 5 ? 0.5 : 1;
  return clamp(Math.round(lerp(...lengthCm, share) / stepCm) * stepCm, ...lengthCm);
}

export function sizeLure(
  offering: LureOffering,
  ballast: Ballast | null,
  depthM: Span,
  scene: Scene,
): Pick<LureAdvice, 'lengthCm' | 'load'> {
  const share = sizeShare(scene);
  const forDepthG = usualWeightG(depthM, scene);
  if (ballast?.part !== 'lure') {
    return {
      lengthCm: lengthAt(offering, share),
      load: ballast && chooseLoad(ballast, forDepthG, scene),
    };
  }
  // A one-piece lure gets longer as it gets heavier.
  const [lightG, heavyG] = ballast.rangeG;
  const load = chooseLoad(ballast, Math.max(forDepthG, lerp(lightG, heavyG, share)), scene);
  const weightShare = heavyG > lightG ? (load.weightG - lightG) / (heavyG - lightG) : share;
  return { lengthCm: lengthAt(offering, weightShare), load };
}

export function chooseColour(palette: Palette, { light, clarity }: Scene): LureColourId | null {
  if (light === 'night') return palette.night;
  if (clarity === null) return null;
  return palette[light === 'twilight' || light === 'overcast' ? 'dull' : 'bright'][clarity];
}
