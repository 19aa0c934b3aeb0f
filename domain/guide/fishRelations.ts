import type { FishGuide } from '@/types/fishGuide';
import type { BaitId, FishId, GuideRef } from '@/types/guideIds';
import type { BaitOffering, Method } from '@/types/tackle';

/** Returns the fish that eat `food`, starting with those that rank it highest in their diet. */
export function listPredators(guides: readonly FishGuide[], food: GuideRef): FishId[] {
  return guides
    .map(({ id, eats }) => ({
      id,
      dietIndex: eats.findIndex((eaten) => eaten.kind === food.kind && eaten.id === food.id),
    }))
    .filter(({ dietIndex }) => dietIndex >= 0)
    .sort((a, b) => a.dietIndex - b.dietIndex)
    .map(({ id }) => id);
}

interface BaitUse {
  fishId: FishId;
  method: Method;
  offering: BaitOffering;
}

/** Returns, for each fish that is caught on `baitId`, its first setup with that bait. */
export function listBaitUses(guides: readonly FishGuide[], baitId: BaitId): BaitUse[] {
  return guides.flatMap(({ id: fishId, setups }) => {
    const uses = setups.flatMap(({ method, offerings }) =>
      offerings.flatMap((offering) =>
        offering.kind === 'bait' && offering.id === baitId ? [{ fishId, method, offering }] : [],
      ),
    );
    return uses.slice(0, 1);
  });
}
