import type { FishGuide } from '@/types/fishGuide';
import type { FishId, LureId } from '@/types/guideIds';
import type { LureOffering } from '@/types/tackle';

/** A fish's lures, best first. One that several setups use comes once for each. */
export function luresFor(guide: FishGuide): LureOffering[] {
  const inSetups = guide.setups.flatMap((setup) => setup.offerings);
  return [...inSetups.filter((offering) => offering.kind === 'lure'), ...guide.otherLures];
}

export interface Taker {
  fishId: FishId;
  offering: LureOffering;
}

/** The fish that take a lure, with the size for each. Those that it matters most for come first. */
export function takersOf(lureId: LureId, guides: readonly FishGuide[]): Taker[] {
  return guides
    .flatMap((guide) => {
      const lures = luresFor(guide);
      const place = lures.findIndex(({ id }) => id === lureId);
      const offering = lures[place];
      return offering ? [{ place, taker: { fishId: guide.id, offering } }] : [];
    })
    .sort((a, b) => a.place - b.place)
    .map(({ taker }) => taker);
}
