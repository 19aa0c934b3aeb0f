import type { ForageText } from '@/types/forage';
import type { PreyId } from '@/types/guideIds';

import { FRESHWATER_PREY_TEXT } from './freshwater';
import { MARINE_PREY_TEXT } from './marine';

export const TEXT: Record<PreyId, ForageText> = { ...FRESHWATER_PREY_TEXT, ...MARINE_PREY_TEXT };
