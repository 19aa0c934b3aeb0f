import type { StoredWaterObservation, WaterObservation } from '@/types/advice';
import type { Instant } from '@/types/measures';
import { DAY_MS } from '@/utils/time';

import type { SpotSite } from './useOutlook';
import { changeSettings, useSetting } from './useSettings';

/** Rain and frost change clarity and ice within days. */
const MAX_OBSERVATION_AGE_MS = 2 * DAY_MS;
const EMPTY_OBSERVATION: WaterObservation = { clarity: null, isIceFree: false };

function isCurrent({ observedAt }: StoredWaterObservation, now: Instant): boolean {
  return now - observedAt < MAX_OBSERVATION_AGE_MS;
}

/** Returns the user's unexpired observation for a spot, and a function that updates it. */
export function useWaterObservation(
  spotSite: SpotSite | undefined,
): [WaterObservation, (changes: Partial<WaterObservation>) => void] {
  const observations = useSetting('waterObservations');
  const stored = spotSite && observations[spotSite.spot.id];
  const observation = stored && isCurrent(stored, spotSite.now) ? stored : EMPTY_OBSERVATION;

  function updateObservation(changes: Partial<WaterObservation>) {
    if (!spotSite) return;
    const { spot, now } = spotSite;
    const currentEntries = Object.entries(observations).filter(([, other]) =>
      isCurrent(other, now),
    );
    changeSettings({
      waterObservations: {
        ...Object.fromEntries(currentEntries),
        [spot.id]: { ...observation, ...changes, observedAt: now },
      },
    });
  }
  return [observation, updateObservation];
}
