import type { FishGuide } from '@/types/fishGuide';
import type { FishId, LureId } from '@/types/guideIds';
import type { LureOffering } from '@/types/tackle';

/** Lists a fish's lures, best first. A lure appears once for each setup that uses it. */
export function listLureOfferings(guide: FishGuide): LureOffering[] {
  const setupOfferings = guide.setups.flatMap((setup) => setup.offerings);
  return [...setupOfferings.filter((offering) => offering.kind === 'lure'), ...guide.otherLures];
}

export interface SpeciesOffering {
  fishId: FishId;
  offering: LureOffering;
}

/** Lists the fish that take a lure: `targetId` first, then by the lure's rank for each fish. */
export function listSpeciesOfferings(
  lureId: LureId,
  guides: readonly FishGuide[],
  targetId: FishId,
): SpeciesOffering[] {
  return guides
    .flatMap((guide) => {
      const offerings = listLureOfferings(guide);
      const index = offerings.findIndex(({ id }) => id === lureId);
      const offering = offerings[index];
      const rank = guide.id === targetId ? -1 : index;
      return offering ? [{ fishId: guide.id, offering, rank }] : [];
    })
    .sort((a, b) => a.rank - b.rank);
}
