import type { FishText } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';

import { FRESHWATER_TEXT } from './freshwater';
import { MARINE_TEXT } from './marine';

export const TEXT: Record<FishId, FishText> = { ...FRESHWATER_TEXT, ...MARINE_TEXT };
