import type { FishGuide } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';

import { FRESHWATER_GUIDES } from './freshwater';
import { MARINE_GUIDES } from './marine';

/** Depths, months and tackle are model-estimated from common angling practice. */
export const FISH_GUIDES: Record<FishId, FishGuide> = {
  ...FRESHWATER_GUIDES,
  ...MARINE_GUIDES,
};
