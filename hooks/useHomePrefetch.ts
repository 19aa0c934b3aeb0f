import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Db } from '@/db/openDb';
import { findChosenSpot } from '@/domain/spots/findChosenSpot';
import { settingsStore } from '@/store/settingsStore';

import { createForecastQuery } from './useOutlook';
import { createSessionQuery } from './useSession';
import { createSpotsQuery } from './useSpots';

async function prefetchChosenForecast(queryClient: QueryClient, db: Db): Promise<void> {
  const { mode, spotIds } = settingsStore.getState();
  const spots = await queryClient.fetchQuery(createSpotsQuery(db));
  await queryClient.fetchQuery(createForecastQuery(db, findChosenSpot(spots, mode, spotIds[mode])));
}

/**
 * Reads Home's data into the cache, so that its first render is complete. Returns `true` once the
 * reads have settled. A read that failed is repeated by the screen that needs it.
 */
export function useHomePrefetch(queryClient: QueryClient, db: Db): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      prefetchChosenForecast(queryClient, db),
      queryClient.fetchQuery(createSessionQuery(db)),
    ]).then(() => setSettled(true));
  }, [queryClient, db]);
  return isSettled;
}
