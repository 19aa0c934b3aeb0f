import type { Span } from '@/types/measures';
import type { SpeciesModel } from '@/types/species';
import { lerp, roundTo, smoothStep } from '@/utils/maths';

/** At any hour the fish are looked for in this share of their season's range. */
const SHARE_OF_RANGE = 0.5;
const FULL_NIGHT_SUN_DEG = -12;
const FULL_DAY_SUN_DEG = 25;

/**
 * Narrows a season's depth range to where the fish lie with the sun at that altitude. Always a
 * model estimate. A fish without a model keeps the whole range.
 */
export function depthRangeAt(
  seasonDepthM: Span,
  model: Pick<SpeciesModel, 'depth'> | null,
  sunAltitudeDeg: number,
): Span {
  if (!model) return seasonDepthM;
  const { day, twilight, night } = model.depth;
  const deepness =
    sunAltitudeDeg < 0
      ? lerp(night, twilight, smoothStep(FULL_NIGHT_SUN_DEG, 0, sunAltitudeDeg))
      : lerp(twilight, day, smoothStep(0, FULL_DAY_SUN_DEG, sunAltitudeDeg));
  const top = deepness * (1 - SHARE_OF_RANGE);
  const depthM = (share: number) => roundTo(lerp(...seasonDepthM, share), 1);
  return [depthM(top), depthM(top + SHARE_OF_RANGE)];
}
