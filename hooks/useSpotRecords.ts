import { useMemo } from 'react';

import { listCatchSummaries, listEndedTripSummaries } from '@/db/logSummaries';
import { computeSpotRecords } from '@/domain/spots/spotRecords';

import { useStored } from './useStored';

/** Newest first; `undefined` while loading. */
export function useCatchSummaries() {
  return useStored(['catch-summaries'], ['catches'], listCatchSummaries);
}

/** `undefined` while loading. */
export function useEndedTripSummaries() {
  return useStored(['ended-trip-summaries'], ['trips'], listEndedTripSummaries);
}

/** The record of each fished spot by spot id; `undefined` while loading. */
export function useSpotRecords() {
  const catches = useCatchSummaries();
  const trips = useEndedTripSummaries();
  return useMemo(() => trips && catches && computeSpotRecords(trips, catches), [trips, catches]);
}
