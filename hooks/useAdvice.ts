import { useMemo } from 'react';

import { LURES } from '@/data/guide/lures';
import { computeBoxAdvice, type BoxAdvice } from '@/domain/advice/computeBoxAdvice';
import { startOfStep } from '@/domain/bite/site';
import { getSiteAdvice } from '@/services/getSiteAdvice';
import type { Advice } from '@/types/advice';
import type { Species } from '@/types/species';

import { useSite, type SpotSite } from './useOutlook';
import { useSetting } from './useSettings';
import { useChosenSpot } from './useSpots';
import { useTackleBox } from './useTackleBox';
import { useTarget } from './useTarget';
import { useWaterObservation } from './useWaterObservation';

/** Returns the advice for this quarter-hour: `null` without `spotSite` or if `target` is absent there. */
export function useAdvice(spotSite: SpotSite | undefined, target: Species): Advice | null {
  const [observation] = useWaterObservation(spotSite);
  const site = spotSite?.site;
  const at = spotSite && startOfStep(spotSite.now);
  return useMemo(
    () => (site && at !== undefined ? getSiteAdvice(site, at, target, observation) : null),
    [site, at, target, observation],
  );
}

/** Returns the advice for the target and spot that are selected on Home. */
export function useSelectedAdvice() {
  const target = useTarget();
  const spot = useChosenSpot();
  const spotSite = useSite(spot);
  const advice = useAdvice(spotSite, target);
  return { target, spotSite, advice, isLoading: spot !== null && !spotSite };
}

/** Returns `null` without Pro, since box advice is part of My Tackle Box. */
export function useBoxAdvice(advice: Advice | null): BoxAdvice | null {
  const isPro = useSetting('isPro');
  const box = useTackleBox();
  return useMemo(
    () => (isPro && advice && box ? computeBoxAdvice(advice.lures, box, LURES) : null),
    [isPro, advice, box],
  );
}
