import type { FishId } from '@/types/guideIds';

import type { Drawing } from '../ink/drawing';
import { arcticChar } from './species/arcticChar';
import { asp } from './species/asp';
import { ballanWrasse } from './species/ballanWrasse';
import { barbel } from './species/barbel';
import { blackBream } from './species/blackBream';
import { blackCrappie } from './species/blackCrappie';
import { bluefish } from './species/bluefish';
import { bluegill } from './species/bluegill';
import { bream } from './species/bream';
import { brookTrout } from './species/brookTrout';
import { brownTrout } from './species/brownTrout';
import { burbot } from './species/burbot';
import { carp } from './species/carp';
import { channelCatfish } from './species/channelCatfish';
import { chub } from './species/chub';
import { cod } from './species/cod';
import { conger } from './species/conger';
import { crucianCarp } from './species/crucianCarp';
import { dab } from './species/dab';
import { dace } from './species/dace';
import { eel } from './species/eel';
import { flounder } from './species/flounder';
import { garfish } from './species/garfish';
import { giltheadBream } from './species/giltheadBream';
import { grassCarp } from './species/grassCarp';
import { grayling } from './species/grayling';
import { haddock } from './species/haddock';
import { halibut } from './species/halibut';
import { herring } from './species/herring';
import { horseMackerel } from './species/horseMackerel';
import { ide } from './species/ide';
import { lakeTrout } from './species/lakeTrout';
import { largemouthBass } from './species/largemouthBass';
import { ling } from './species/ling';
import { mackerel } from './species/mackerel';
import { muskellunge } from './species/muskellunge';
import { perch } from './species/perch';
import { pike } from './species/pike';
import { plaice } from './species/plaice';
import { pollack } from './species/pollack';
import { rainbowTrout } from './species/rainbowTrout';
import { redDrum } from './species/redDrum';
import { redfish } from './species/redfish';
import { roach } from './species/roach';
import { rudd } from './species/rudd';
import { saithe } from './species/saithe';
import { salmon } from './species/salmon';
import { seaBass } from './species/seaBass';
import { seaTrout } from './species/seaTrout';
import { silverBream } from './species/silverBream';
import { smallmouthBass } from './species/smallmouthBass';
import { smoothHound } from './species/smoothHound';
import { sole } from './species/sole';
import { stripedBass } from './species/stripedBass';
import { tench } from './species/tench';
import { thicklipMullet } from './species/thicklipMullet';
import { thornbackRay } from './species/thornbackRay';
import { turbot } from './species/turbot';
import { tusk } from './species/tusk';
import { walleye } from './species/walleye';
import { wels } from './species/wels';
import { whitefish } from './species/whitefish';
import { whiting } from './species/whiting';
import { wolffish } from './species/wolffish';
import { yellowPerch } from './species/yellowPerch';
import { zander } from './species/zander';

export const DRAWINGS: Record<FishId, Drawing> = {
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
  cod,
  pollack,
  saithe,
  haddock,
  whiting,
  ling,
  tusk,
  'sea-bass': seaBass,
  mackerel,
  'horse-mackerel': horseMackerel,
  herring,
  garfish,
  plaice,
  flounder,
  dab,
  turbot,
  sole,
  halibut,
  'ballan-wrasse': ballanWrasse,
  'thicklip-mullet': thicklipMullet,
  'gilthead-bream': giltheadBream,
  'black-bream': blackBream,
  wolffish,
  redfish,
  conger,
  'thornback-ray': thornbackRay,
  'smooth-hound': smoothHound,
  'striped-bass': stripedBass,
  'red-drum': redDrum,
  bluefish,
};
