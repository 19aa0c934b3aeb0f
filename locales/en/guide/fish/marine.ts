import type { FishText } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';
import { ballanWrasse } from './ballan-wrasse';
import { blackBream } from './black-bream';
import { bluefish } from './bluefish';
import { cod } from './cod';
import { conger } from './conger';
import { dab } from './dab';
import { flounder } from './flounder';
import { garfish } from './garfish';
import { giltheadBream } from './gilthead-bream';
import { haddock } from './haddock';
import { halibut } from './halibut';
import { herring } from './herring';
import { horseMackerel } from './horse-mackerel';
import { ling } from './ling';
import { mackerel } from './mackerel';
import { plaice } from './plaice';
import { pollack } from './pollack';
import { redDrum } from './red-drum';
import { redfish } from './redfish';
import { saithe } from './saithe';
import { seaBass } from './sea-bass';
import { smoothHound } from './smooth-hound';
import { sole } from './sole';
import { stripedBass } from './striped-bass';
import { thicklipMullet } from './thicklip-mullet';
import { thornbackRay } from './thornback-ray';
import { turbot } from './turbot';
import { tusk } from './tusk';
import { whiting } from './whiting';
import { wolffish } from './wolffish';

export const MARINE_TEXT = {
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
} satisfies Partial<Record<FishId, FishText>>;
