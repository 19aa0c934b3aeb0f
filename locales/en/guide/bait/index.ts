import type { BaitText } from '@/types/bait';
import type { BaitId } from '@/types/guideIds';

import { FRESHWATER_BAIT_TEXT } from './freshwater';
import { MARINE_BAIT_TEXT } from './marine';

export const TEXT: Record<BaitId, BaitText> = { ...FRESHWATER_BAIT_TEXT, ...MARINE_BAIT_TEXT };
