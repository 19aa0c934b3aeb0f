import type { FishGuide } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';

import { bream } from './bream';
import { brownTrout } from './brown-trout';
import { perch } from './perch';
import { pike } from './pike';
import { zander } from './zander';

export const FRESHWATER_GUIDES = {
  pike,
  perch,
  zander,
  'brown-trout': brownTrout,
  bream,
} satisfies Partial<Record<FishId, FishGuide>>;
