import type { FishText } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';

import { arcticChar } from './arctic-char';
import { asp } from './asp';
import { barbel } from './barbel';
import { blackCrappie } from './black-crappie';
import { bluegill } from './bluegill';
import { bream } from './bream';
import { brookTrout } from './brook-trout';
import { brownTrout } from './brown-trout';
import { burbot } from './burbot';
import { carp } from './carp';
import { channelCatfish } from './channel-catfish';
import { chub } from './chub';
import { crucianCarp } from './crucian-carp';
import { dace } from './dace';
import { eel } from './eel';
import { grassCarp } from './grass-carp';
import { grayling } from './grayling';
import { ide } from './ide';
import { lakeTrout } from './lake-trout';
import { largemouthBass } from './largemouth-bass';
import { muskellunge } from './muskellunge';
import { perch } from './perch';
import { pike } from './pike';
import { rainbowTrout } from './rainbow-trout';
import { roach } from './roach';
import { rudd } from './rudd';
import { salmon } from './salmon';
import { seaTrout } from './sea-trout';
import { silverBream } from './silver-bream';
import { smallmouthBass } from './smallmouth-bass';
import { tench } from './tench';
import { walleye } from './walleye';
import { wels } from './wels';
import { whitefish } from './whitefish';
import { yellowPerch } from './yellow-perch';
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
  'largemouth-bass': largemouthBass,
  'smallmouth-bass': smallmouthBass,
  walleye,
  muskellunge,
  bluegill,
  'black-crappie': blackCrappie,
  'channel-catfish': channelCatfish,
  'yellow-perch': yellowPerch,
} satisfies Partial<Record<FishId, FishText>>;
