import type { LureId } from '@/types/guideIds';
import type { Lure } from '@/types/lure';

import { FLIES } from './flies';
import { ICE_LURES } from './ice';
import { JERKBAITS } from './jerkbaits';
import { JIGS } from './jigs';
import { PLUGS } from './plugs';
import { SEA_LURES } from './sea';
import { SOFT_PLASTICS } from './softPlastics';
import { SPINNERS } from './spinners';
import { SPOONS } from './spoons';
import { SURFACE_LURES } from './surface';

/** The stock list. Depths, temperatures and colours are model-estimated from common practice. */
export const LURES: Record<LureId, Lure> = {
  ...SPOONS,
  ...SPINNERS,
  ...PLUGS,
  ...JERKBAITS,
  ...SURFACE_LURES,
  ...SOFT_PLASTICS,
  ...JIGS,
  ...ICE_LURES,
  ...SEA_LURES,
  ...FLIES,
};

/** Family by family. */
export const STOCK_LIST: readonly Lure[] = Object.values(LURES);
