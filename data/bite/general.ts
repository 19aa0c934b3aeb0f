import type { BiteModel } from '@/types/bite';
import type { WaterMode } from '@/types/water';

import { RHYTHMS } from './habits';
import { WEIGHTS } from './weights';

/** For no fish in particular. They are model-estimated and apply everywhere. */
export const GENERAL_MODELS: Record<WaterMode, BiteModel> = {
  freshwater: { weights: WEIGHTS.predator, tempOptC: [11, 21], rhythm: RHYTHMS.twilight },
  marine: { weights: WEIGHTS.inshore, tempOptC: [10, 22], rhythm: RHYTHMS.twilight },
};
