import type { ForageText } from '@/types/forage';
import type { InsectId } from '@/types/guideIds';

import { MAYFLY_TEXT } from './mayflies';
import { OTHER_INSECT_TEXT } from './others';
import { SEDGE_AND_STONEFLY_TEXT } from './sedgesAndStoneflies';

export const TEXT: Record<InsectId, ForageText> = {
  ...MAYFLY_TEXT,
  ...SEDGE_AND_STONEFLY_TEXT,
  ...OTHER_INSECT_TEXT,
};
