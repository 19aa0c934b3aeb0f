import type { BoxLure, CatchFields, LureUse } from '@/types/records';

import { findInBox, lureIdentity } from '../lures/lureUse';

/** Equal for two uses of the same box lure, or of the same name. */
export function getLureKey(lure: LureUse, box: readonly BoxLure[]): string {
  return findInBox(lure, box)?.id ?? lureIdentity(lure);
}

/** Returns each lure that was fished or caught a fish, with the most fish first. */
export function countFishByLure(
  luresFished: readonly LureUse[],
  catches: readonly CatchFields[],
  box: readonly BoxLure[],
) {
  const totals = new Map<string, { lure: LureUse; fishCount: number }>();
  for (const { lure, count } of [
    ...catches,
    ...luresFished.map((fished) => ({ lure: fished, count: 0 })),
  ]) {
    if (!lure) continue;
    const key = getLureKey(lure, box);
    totals.set(key, { lure, fishCount: (totals.get(key)?.fishCount ?? 0) + count });
  }
  return [...totals.values()].sort((a, b) => b.fishCount - a.fishCount);
}
