import type { FishText } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';
import { cod } from './cod';
import { mackerel } from './mackerel';
import { pollack } from './pollack';
import { seaBass } from './sea-bass';

export const MARINE_TEXT = {
  cod,
  pollack,
  'sea-bass': seaBass,
  mackerel,
} satisfies Partial<Record<FishId, FishText>>;
