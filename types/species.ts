import type { FishId } from './guideIds';
import type { Names } from './language';
import type { Span } from './measures';
import type { WaterKind } from './water';

export const CUP_TIERS = ['bronze', 'silver', 'gold'] as const;
export type CupTier = (typeof CUP_TIERS)[number];

export interface Species {
  id: FishId;
  /** More than one where anglers treat close relatives as one fish. */
  scientificNames: readonly [string, ...string[]];
  names: Names;
  /** Other names in use, in any language. Search and import accept them. */
  aliases: readonly string[];
  /** Where it is fished for, most usual first. */
  waters: readonly [WaterKind, ...WaterKind[]];
  usualCm: Span;
  maxCm: number;
  cupsCm: Record<CupTier, number> | null;
}
