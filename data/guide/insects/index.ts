import type { Forage } from '@/types/forage';
import type { InsectId } from '@/types/guideIds';

import { MAYFLIES } from './mayflies';
import { OTHER_INSECTS } from './others';
import { SEDGES_AND_STONEFLIES } from './sedgesAndStoneflies';

/**
 * Sizes, months and temperatures are model-estimated, and the names model-translated. Fly fishers
 * in many countries use the English or the Latin name, and it is kept where they do.
 */
export const INSECTS: Record<InsectId, Forage<InsectId>> = {
  ...MAYFLIES,
  ...SEDGES_AND_STONEFLIES,
  ...OTHER_INSECTS,
};
