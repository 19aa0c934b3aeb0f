import { useMemo } from 'react';

import { LURES } from '@/data/guide/lures';
import { computeBoxAdvice, type BoxAdvice } from '@/domain/advice/computeBoxAdvice';
import { findAdviceWindow } from '@/domain/advice/findAdviceWindow';
import { startOfStep } from '@/domain/bite/site';
import { getSiteAdvice } from '@/services/getSiteAdvice';
import type { Advice } from '@/types/advice';

import { useOutlook, type SpotOutlook } from './useOutlook';
import { useSession } from './useSession';
import { useSetting } from './useSettings';
import { useChosenSpot } from './useSpots';
import { useTackleBox } from './useTackleBox';
import { useTarget } from './useTarget';
import { useWaterObservation } from './useWaterObservation';

/**
 * Returns the advice for the peak of `adviceWindow`, or for this quarter-hour if that is `null`, as
 * it is during a session. `advice` is `null` without `outlook` or if its target is absent there.
 */
export function useAdvice(outlook: SpotOutlook | undefined) {
  const [observation] = useWaterObservation(outlook);
  const isFishing = useSession()?.isForgotten === false;
  const adviceWindow =
    outlook && !isFishing ? findAdviceWindow(outlook.windowed.timeline, outlook.now) : null;
  const site = outlook?.site;
  const target = outlook?.target;
  const at = adviceWindow?.peak.at ?? (outlook && startOfStep(outlook.now));
  const advice = useMemo(
    () =>
      site && target && at !== undefined ? getSiteAdvice(site, at, target, observation) : null,
    [site, at, target, observation],
  );
  return { advice, adviceWindow };
}

/** Returns the advice for the target and spot that are selected on Home. */
export function useSelectedAdvice() {
  const target = useTarget();
  const spot = useChosenSpot();
  const spotSite = useOutlook(spot, target);
  return { target, spotSite, ...useAdvice(spotSite), isLoading: spot !== null && !spotSite };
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
