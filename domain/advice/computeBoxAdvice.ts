import type { LureAdvice } from '@/types/advice';
import type { BoxLure } from '@/types/records';

import type { LureCatalog } from './listCandidates';

/** The factor by which an owned lure may be outside the advised length or weight range. */
const SIZE_TOLERANCE = 1.35;
/** The fraction of the advised weight that still reaches the depth. */
const MIN_WEIGHT_FRACTION = 0.5;

export interface OwnedLureAdvice {
  boxLure: BoxLure;
  advice: LureAdvice;
}

export interface BoxGap {
  advice: LureAdvice;
  /** `better` outranks every owned lure. `variety` is from a family that the box lacks. */
  reason: 'better' | 'variety';
}

export interface BoxAdvice {
  /** The highest-ranked lure that the user owns in a suitable size. */
  best: OwnedLureAdvice | null;
  gap: BoxGap | null;
}

/** A `null` length counts as suitable. */
function isLengthSuitable({ lengthCm }: BoxLure, { offering }: LureAdvice): boolean {
  if (lengthCm === null) return true;
  const [minCm, maxCm] = offering.lengthCm;
  return lengthCm >= minCm / SIZE_TOLERANCE && lengthCm <= maxCm * SIZE_TOLERANCE;
}

/** A `null` weight counts as suitable, as does a soft body, whose jig head can be changed. */
function isWeightSuitable({ weightG }: BoxLure, { offering, weight }: LureAdvice): boolean {
  if (weightG === null || !offering.weightG || offering.jigHeadG) return true;
  const [minG, maxG] = offering.weightG;
  const minForDepthG = (weight?.weightG ?? 0) * MIN_WEIGHT_FRACTION;
  return (
    weightG >= Math.max(minG / SIZE_TOLERANCE, minForDepthG) && weightG <= maxG * SIZE_TOLERANCE
  );
}

/** Prefers a lure with a recorded size to one whose size is unknown. */
function findSuitableLure(box: readonly BoxLure[], advice: LureAdvice): BoxLure | undefined {
  const matches = box.filter(
    (lure) =>
      lure.stockId === advice.offering.id &&
      isLengthSuitable(lure, advice) &&
      isWeightSuitable(lure, advice),
  );
  return matches.find((lure) => lure.lengthCm !== null || lure.weightG !== null) ?? matches[0];
}

/** Returns `null` if `box` is empty or no lure in `ranking` is usable. */
export function computeBoxAdvice(
  ranking: readonly LureAdvice[],
  box: readonly BoxLure[],
  lures: LureCatalog['lures'],
): BoxAdvice | null {
  const usableLures = ranking.filter(
    ({ exclusion, reasons }) => exclusion === null && !reasons.includes('needsOpenWater'),
  );
  const [topAdvice] = usableLures;
  if (!topAdvice || box.length === 0) return null;

  const ownedLures = usableLures.flatMap((advice) => {
    const boxLure = findSuitableLure(box, advice);
    return boxLure ? [{ boxLure, advice }] : [];
  });
  const best = ownedLures[0] ?? null;
  if (best?.advice !== topAdvice) return { best, gap: { advice: topAdvice, reason: 'better' } };

  const getFamily = ({ offering }: LureAdvice) => lures[offering.id].family;
  const ownedFamilies = new Set(ownedLures.map(({ advice }) => getFamily(advice)));
  // A lure on another setup would also require another rod.
  const missingLure = usableLures.find(
    (advice) => advice.setup === topAdvice.setup && !ownedFamilies.has(getFamily(advice)),
  );
  return { best, gap: missingLure ? { advice: missingLure, reason: 'variety' } : null };
}
