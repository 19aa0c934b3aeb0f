import type { LureAdvice } from '@/types/advice';
import type { BoxLure } from '@/types/records';

import type { Stock } from './listCandidates';

/** How far outside the advised sizes an angler's own lure still serves. */
const SIZE_LEEWAY = 1.35;
/** The share of the advised weight that still gets down. */
const LEAST_WEIGHT_SHARE = 0.5;

export interface BoxAdvice {
  /** The highest-ranked lure that the angler owns in a size that suits. */
  best: { owned: BoxLure; advice: LureAdvice } | null;
  /** `better` outranks everything owned, and `variety` is of a family that the box lacks. */
  gap: { advice: LureAdvice; why: 'better' | 'variety' } | null;
}

/** A size that the angler has not noted is given the benefit of the doubt. */
function serves(owned: BoxLure, { offering, load }: LureAdvice): boolean {
  if (owned.stockId !== offering.id) return false;
  const { lengthCm, weightG } = owned;
  const [shortCm, longCm] = offering.lengthCm;
  if (lengthCm !== null && (lengthCm < shortCm / SIZE_LEEWAY || lengthCm > longCm * SIZE_LEEWAY)) {
    return false;
  }
  // A soft body can go on another head.
  if (weightG === null || !offering.weightG || offering.jigHeadG) return true;
  const [lightG, heavyG] = offering.weightG;
  const leastG = Math.max(lightG / SIZE_LEEWAY, (load?.weightG ?? 0) * LEAST_WEIGHT_SHARE);
  return weightG >= leastG && weightG <= heavyG * SIZE_LEEWAY;
}

/** `null` with an empty box, or when no lure is worth trying. */
export function adviseFromBox(
  ranked: readonly LureAdvice[],
  box: readonly BoxLure[],
  lures: Stock['lures'],
): BoxAdvice | null {
  const usable = ranked.filter(({ obstacle }) => obstacle === null);
  const [top] = usable;
  if (!top || box.length === 0) return null;

  const atHand = usable.flatMap((advice) => {
    const fitting = box.filter((each) => serves(each, advice));
    const owned =
      fitting.find(({ lengthCm, weightG }) => (lengthCm ?? weightG) !== null) ?? fitting[0];
    return owned ? [{ owned, advice }] : [];
  });
  const best = atHand[0] ?? null;
  if (best?.advice !== top) return { best, gap: { advice: top, why: 'better' } };

  const familyOf = ({ offering }: LureAdvice) => lures[offering.id].family;
  const families = new Set(atHand.map(({ advice }) => familyOf(advice)));
  // A lure that would need another rod is no small gap.
  const missing = usable.find(
    (advice) => advice.setup === top.setup && !families.has(familyOf(advice)),
  );
  return { best, gap: missing ? { advice: missing, why: 'variety' } : null };
}
