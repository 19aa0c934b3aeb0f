import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { createCatchDraft, restoreCatchDraft, type CatchPreset } from '@/services/log/catchDrafts';

import { getDeviceTimeZone } from './deviceCalendar';
import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { usePhone } from './usePhone';
import { useSetting } from './useSettings';
import { useChosenSpot } from './useSpots';
import { useTarget } from './useTarget';

/** Loads a new catch's draft once per mount: an interrupted one if it exists, otherwise the defaults. */
export function useCatchDraft(preset: CatchPreset) {
  const phone = usePhone();
  const spot = useChosenSpot();
  const target = useTarget();
  const units = useSetting('units');

  async function loadDraft() {
    const restoredDraft = await restoreCatchDraft(phone.db, preset, units);
    if (restoredDraft) return { draft: restoredDraft, isRestored: true, isLive: false };
    const timeZone = getDeviceTimeZone();
    const settings = { targetSpeciesId: target.id, spotId: spot?.id ?? null, timeZone, units };
    return {
      draft: await createCatchDraft(phone, preset, settings),
      isRestored: false,
      isLive: !preset.tripId,
    };
  }

  const { data, refetch } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['catchDraft', useId()],
    queryFn: loadDraft,
    enabled: spot !== undefined,
    gcTime: 0,
    throwOnError: true,
  });
  return { loaded: data, reloadDraft: refetch };
}
