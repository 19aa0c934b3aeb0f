import type { FishId } from '@/types/guideIds';
import type { Species } from '@/types/species';

import { ARCTIC_CHAR } from './arctic-char';
import { ASP } from './asp';
import { BALLAN_WRASSE } from './ballan-wrasse';
import { BARBEL } from './barbel';
import { BLACK_BREAM } from './black-bream';
import { BLACK_CRAPPIE } from './black-crappie';
import { BLUEFISH } from './bluefish';
import { BLUEGILL } from './bluegill';
import { BREAM } from './bream';
import { BROOK_TROUT } from './brook-trout';
import { BROWN_TROUT } from './brown-trout';
import { BURBOT } from './burbot';
import { CARP } from './carp';
import { CHANNEL_CATFISH } from './channel-catfish';
import { CHUB } from './chub';
import { COD } from './cod';
import { CONGER } from './conger';
import { CRUCIAN_CARP } from './crucian-carp';
import { DAB } from './dab';
import { DACE } from './dace';
import { EEL } from './eel';
import { FLOUNDER } from './flounder';
import { GARFISH } from './garfish';
import { GILTHEAD_BREAM } from './gilthead-bream';
import { GRASS_CARP } from './grass-carp';
import { GRAYLING } from './grayling';
import { HADDOCK } from './haddock';
import { HALIBUT } from './halibut';
import { HERRING } from './herring';
import { HORSE_MACKEREL } from './horse-mackerel';
import { IDE } from './ide';
import { LAKE_TROUT } from './lake-trout';
import { LARGEMOUTH_BASS } from './largemouth-bass';
import { LING } from './ling';
import { MACKEREL } from './mackerel';
import { MUSKELLUNGE } from './muskellunge';
import { PERCH } from './perch';
import { PIKE } from './pike';
import { PLAICE } from './plaice';
import { POLLACK } from './pollack';
import { RAINBOW_TROUT } from './rainbow-trout';
import { RED_DRUM } from './red-drum';
import { REDFISH } from './redfish';
import { ROACH } from './roach';
import { RUDD } from './rudd';
import { SAITHE } from './saithe';
import { SALMON } from './salmon';
import { SEA_BASS } from './sea-bass';
import { SEA_TROUT } from './sea-trout';
import { SILVER_BREAM } from './silver-bream';
import { SMALLMOUTH_BASS } from './smallmouth-bass';
import { SMOOTH_HOUND } from './smooth-hound';
import { SOLE } from './sole';
import { STRIPED_BASS } from './striped-bass';
import { TENCH } from './tench';
import { THICKLIP_MULLET } from './thicklip-mullet';
import { THORNBACK_RAY } from './thornback-ray';
import { TURBOT } from './turbot';
import { TUSK } from './tusk';
import { WALLEYE } from './walleye';
import { WELS } from './wels';
import { WHITEFISH } from './whitefish';
import { WHITING } from './whiting';
import { WOLFFISH } from './wolffish';
import { YELLOW_PERCH } from './yellow-perch';
import { ZANDER } from './zander';

export const SPECIES: Record<FishId, Species> = {
  pike: PIKE,
  perch: PERCH,
  zander: ZANDER,
  'brown-trout': BROWN_TROUT,
  'sea-trout': SEA_TROUT,
  'rainbow-trout': RAINBOW_TROUT,
  salmon: SALMON,
  'arctic-char': ARCTIC_CHAR,
  'brook-trout': BROOK_TROUT,
  'lake-trout': LAKE_TROUT,
  grayling: GRAYLING,
  whitefish: WHITEFISH,
  carp: CARP,
  'crucian-carp': CRUCIAN_CARP,
  'grass-carp': GRASS_CARP,
  tench: TENCH,
  bream: BREAM,
  'silver-bream': SILVER_BREAM,
  roach: ROACH,
  rudd: RUDD,
  ide: IDE,
  chub: CHUB,
  dace: DACE,
  barbel: BARBEL,
  asp: ASP,
  wels: WELS,
  burbot: BURBOT,
  eel: EEL,
  'largemouth-bass': LARGEMOUTH_BASS,
  'smallmouth-bass': SMALLMOUTH_BASS,
  walleye: WALLEYE,
  muskellunge: MUSKELLUNGE,
  bluegill: BLUEGILL,
  'black-crappie': BLACK_CRAPPIE,
  'channel-catfish': CHANNEL_CATFISH,
  'yellow-perch': YELLOW_PERCH,
  cod: COD,
  pollack: POLLACK,
  saithe: SAITHE,
  haddock: HADDOCK,
  whiting: WHITING,
  ling: LING,
  tusk: TUSK,
  'sea-bass': SEA_BASS,
  mackerel: MACKEREL,
  'horse-mackerel': HORSE_MACKEREL,
  herring: HERRING,
  garfish: GARFISH,
  plaice: PLAICE,
  flounder: FLOUNDER,
  dab: DAB,
  turbot: TURBOT,
  sole: SOLE,
  halibut: HALIBUT,
  'ballan-wrasse': BALLAN_WRASSE,
  'thicklip-mullet': THICKLIP_MULLET,
  'gilthead-bream': GILTHEAD_BREAM,
  'black-bream': BLACK_BREAM,
  wolffish: WOLFFISH,
  redfish: REDFISH,
  conger: CONGER,
  'thornback-ray': THORNBACK_RAY,
  'smooth-hound': SMOOTH_HOUND,
  'striped-bass': STRIPED_BASS,
  'red-drum': RED_DRUM,
  bluefish: BLUEFISH,
};
