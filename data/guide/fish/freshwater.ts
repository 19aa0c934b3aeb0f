import type { FishGuide } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';

import { arcticChar } from './arctic-char';
import { bream } from './bream';
import { brookTrout } from './brook-trout';
import { brownTrout } from './brown-trout';
import { grayling } from './grayling';
import { lakeTrout } from './lake-trout';
import { perch } from './perch';
import { pike } from './pike';
import { rainbowTrout } from './rainbow-trout';
import { salmon } from './salmon';
import { seaTrout } from './sea-trout';
import { whitefish } from './whitefish';
import { zander } from './zander';

export const FRESHWATER_GUIDES = {
  pike,
  perch,
  zander,
  'brown-trout': brownTrout,
  'sea-trout': seaTrout,
  'rainbow-trout': rainbowTrout,
  salmon,
  'arctic-char': arcticChar,
  'brook-trout': brookTrout,
  'lake-trout': lakeTrout,
  grayling,
  whitefish,
  bream,
} satisfies Partial<Record<FishId, FishGuide>>;
