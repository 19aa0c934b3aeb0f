import { useMemo } from 'react';

import { startOfStep } from '@/domain/bite/site';
import { getEcology } from '@/services/getEcology';
import type { FishId } from '@/types/guideIds';

import type { SpotSite } from './useOutlook';

export type { CalendarRow, DietItem, Ecology, FoodWebNode } from '@/services/getEcology';

export function useEcology(speciesId: FishId, { site, now }: SpotSite) {
  const stepStart = startOfStep(now);
  return useMemo(() => {
    const water = site.waterAt(stepStart);
    return { water, ecology: getEcology(speciesId, site.place, stepStart, water.tempC) };
  }, [speciesId, site, stepStart]);
}
