import { FISH_GUIDES } from '@/data/guide/fish';
import { LURES } from '@/data/guide/lures';
import { RETRIEVES } from '@/data/guide/retrieves';
import { computeAdvice } from '@/domain/advice/computeAdvice';
import { getAdviceConditions } from '@/domain/advice/getAdviceConditions';
import { modelAt } from '@/domain/bite/modelAt';
import type { Site } from '@/domain/bite/site';
import type { Advice, WaterObservation } from '@/types/advice';
import type { Instant } from '@/types/measures';
import type { Species } from '@/types/species';

const CATALOG = { lures: LURES, retrieves: RETRIEVES };

/** Returns `null` if `site` is outside the range of `target`, or in water that it does not inhabit. */
export function getSiteAdvice(
  site: Site,
  at: Instant,
  target: Species,
  observation: WaterObservation,
): Advice | null {
  if (target.model && !modelAt(target, site.place)) return null;
  const conditions = getAdviceConditions(site, at, observation);
  return computeAdvice(FISH_GUIDES[target.id], target, conditions, CATALOG);
}
