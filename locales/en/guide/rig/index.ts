import type { RigId } from '@/types/guideIds';
import type { TyingText } from '@/types/knot';

import { BOTTOM_RIGS } from './bottomRigs';
import { FLOAT_RIGS } from './floatRigs';
import { FLY_RIGS } from './flyRigs';
import { LURE_RIGS } from './lureRigs';
import { SEA_RIGS } from './seaRigs';

export const TEXT: Record<RigId, TyingText> = {
  ...LURE_RIGS,
  ...FLY_RIGS,
  ...FLOAT_RIGS,
  ...BOTTOM_RIGS,
  ...SEA_RIGS,
};
