import type { Forage } from '@/types/forage';
import type { PreyId } from '@/types/guideIds';

import { FRESHWATER_PREY } from './freshwater';
import { MARINE_PREY } from './marine';

/** Sizes, months and temperatures are model-estimated, and the names model-translated. */
export const PREY: Record<PreyId, Forage<PreyId>> = { ...FRESHWATER_PREY, ...MARINE_PREY };
