import type { FishText } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';

import { arcticChar } from './arctic-char';
import { asp } from './asp';
import { barbel } from './barbel';
import { bream } from './bream';
import { brookTrout } from './brook-trout';
import { brownTrout } from './brown-trout';
import { burbot } from './burbot';
import { carp } from './carp';
import { chub } from './chub';
import { crucianCarp } from './crucian-carp';
import { dace } from './dace';
import { eel } from './eel';
import { grassCarp } from './grass-carp';
import { grayling } from './grayling';
import { ide } from './ide';
import { lakeTrout } from './lake-trout';
import { perch } from './perch';
import { pike } from './pike';
import { rainbowTrout } from './rainbow-trout';
import { roach } from './roach';
import { rudd } from './rudd';
import { salmon } from './salmon';
import { seaTrout } from './sea-trout';
import { silverBream } from './silver-bream';
import { tench } from './tench';
import { wels } from './wels';
import { whitefish } from './whitefish';
import { zander } from './zander';

export const FRESHWATER_TEXT = {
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
  carp,
  'crucian-carp': crucianCarp,
  'grass-carp': grassCarp,
  tench,
  bream,
  'silver-bream': silverBream,
  roach,
  rudd,
  ide,
  chub,
  dace,
  barbel,
  asp,
  wels,
  burbot,
  eel,
} satisfies Partial<Record<FishId, FishText>>;
