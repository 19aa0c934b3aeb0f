import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { watchTables } from '@/db/openDb';
import { FORECAST_TABLES } from '@/services/readSpotForecast';

import { useDeviceDate } from './useDeviceDate';
import { createAwardsQuery, createCatchPagesQuery, createFishTotalsQuery } from './useLogbook';
import { usePhone } from './usePhone';
import { createSpotForecastsQuery } from './useSpotRanking';

/** Lets a save, a sync or an import finish before the reads are repeated. */
const DEBOUNCE_MS = 1000;

/** Keeps the first screen of the Log and Spots tabs in the cache, so that each opens in one render. */
export function useTabPrefetch(): void {
  const queryClient = useQueryClient();
  const { db } = usePhone();
  const today = useDeviceDate();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function prefetchTabs() {
      // By default, a result that no screen uses is dropped after five minutes.
      const gcTime = Infinity;
      void queryClient.prefetchInfiniteQuery({ ...createCatchPagesQuery(db), gcTime });
      void queryClient.prefetchQuery({ ...createFishTotalsQuery(db, today), gcTime });
      void queryClient.prefetchQuery({ ...createAwardsQuery(db), gcTime });
      void queryClient.prefetchQuery({ ...createSpotForecastsQuery(db), gcTime });
    }

    prefetchTabs();
    const unwatchTables = watchTables(db, ['catches', 'spots', ...FORECAST_TABLES], () => {
      clearTimeout(timer);
      timer = setTimeout(prefetchTabs, DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unwatchTables();
    };
  }, [queryClient, db, today]);
}
