import type { FishId } from '@/types/guideIds';

import type { Drawing } from '../ink/drawing';
import { arcticChar } from './species/arcticChar';
import { asp } from './species/asp';
import { barbel } from './species/barbel';
import { blackCrappie } from './species/blackCrappie';
import { bluegill } from './species/bluegill';
import { bream } from './species/bream';
import { brookTrout } from './species/brookTrout';
import { brownTrout } from './species/brownTrout';
import { carp } from './species/carp';
import { chub } from './species/chub';
import { crucianCarp } from './species/crucianCarp';
import { dace } from './species/dace';
import { grassCarp } from './species/grassCarp';
import { grayling } from './species/grayling';
import { ide } from './species/ide';
import { lakeTrout } from './species/lakeTrout';
import { largemouthBass } from './species/largemouthBass';
import { muskellunge } from './species/muskellunge';
import { perch } from './species/perch';
import { pike } from './species/pike';
import { rainbowTrout } from './species/rainbowTrout';
import { roach } from './species/roach';
import { rudd } from './species/rudd';
import { salmon } from './species/salmon';
import { seaTrout } from './species/seaTrout';
import { silverBream } from './species/silverBream';
import { smallmouthBass } from './species/smallmouthBass';
import { tench } from './species/tench';
import { walleye } from './species/walleye';
import { whitefish } from './species/whitefish';
import { yellowPerch } from './species/yellowPerch';
import { zander } from './species/zander';

export const DRAWINGS: Partial<Record<FishId, Drawing>> = {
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
  'largemouth-bass': largemouthBass,
  'smallmouth-bass': smallmouthBass,
  walleye,
  muskellunge,
  bluegill,
  'black-crappie': blackCrappie,
  'yellow-perch': yellowPerch,
};
