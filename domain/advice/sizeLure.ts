import type { LureAdvice } from '@/types/advice';
import type { LureColourId, Palette } from '@/types/lure';
import type { Span } from '@/types/measures';
import type { LureOffering } from '@/types/tackle';
import { clamp, lerp } from '@/utils/maths';

import { chooseWeight, getTargetWeightG, type WeightedPart } from './chooseWeight';
import { isVisibilityLow, type AdviceContext } from './classifyConditions';

/** A sinking lure of any weight reaches this depth. */
const MAX_SHALLOW_DEPTH_M = 3;

/** Returns a position from 0 to 1 in the size range. Lower visibility gives a larger lure. */
function getSizeFraction(context: AdviceContext): number {
  if (isVisibilityLow(context)) return 0.7;
  return context.clarity === 'clear' ? 0.2 : 0.35;
}

function interpolateLengthCm({ lengthCm }: LureOffering, fraction: number): number {
  const stepCm = lengthCm[1] <= 5 ? 0.5 : 1;
  return clamp(Math.round(lerp(...lengthCm, fraction) / stepCm) * stepCm, ...lengthCm);
}

export function sizeLure(
  offering: LureOffering,
  weightedPart: WeightedPart | null,
  depthM: Span,
  context: AdviceContext,
): Pick<LureAdvice, 'lengthCm' | 'weight'> {
  const sizeFraction = getSizeFraction(context);
  const targetG = getTargetWeightG(depthM, context);
  if (weightedPart?.part !== 'lure') {
    return {
      lengthCm: interpolateLengthCm(offering, sizeFraction),
      weight: weightedPart && chooseWeight(weightedPart, targetG, context),
    };
  }

  // The length of a one-piece lure follows from its weight.
  const [minG, maxG] = weightedPart.rangeG;
  const sizeWeightG = lerp(minG, maxG, sizeFraction);
  const depthWeightG = depthM[1] > MAX_SHALLOW_DEPTH_M ? targetG : 0;
  const weight = chooseWeight(weightedPart, Math.max(sizeWeightG, depthWeightG), context);
  const weightFraction = maxG > minG ? (weight.weightG - minG) / (maxG - minG) : sizeFraction;
  return { lengthCm: interpolateLengthCm(offering, weightFraction), weight };
}

export function chooseColour(
  palette: Palette,
  { light, clarity }: AdviceContext,
): LureColourId | null {
  if (light === 'night') return palette.night;
  if (clarity === null) return null;
  return palette[light === 'twilight' || light === 'overcast' ? 'dull' : 'bright'][clarity];
}
