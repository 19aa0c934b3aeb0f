import type { FishText } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';
import { cod } from './cod';
import { garfish } from './garfish';
import { haddock } from './haddock';
import { herring } from './herring';
import { horseMackerel } from './horse-mackerel';
import { ling } from './ling';
import { mackerel } from './mackerel';
import { pollack } from './pollack';
import { saithe } from './saithe';
import { seaBass } from './sea-bass';
import { tusk } from './tusk';
import { whiting } from './whiting';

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
} satisfies Partial<Record<FishId, FishText>>;
