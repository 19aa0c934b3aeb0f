import { useState } from 'react';

import { listCatchesById } from '@/db/logSummaries';

import { useStored } from './useStored';

const PAGE_SIZE = 40;

/** Loads the catches with `ids`, which are ordered newest first, one page at a time. */
export function useCatchPages(ids: string[]) {
  const [loadedCount, setLoadedCount] = useState(PAGE_SIZE);
  const loadedIds = ids.slice(0, loadedCount);
  const catches = useStored(
    ['catches-by-id', loadedIds],
    ['catches'],
    (db) => listCatchesById(db, loadedIds),
    {
      keepWhileReading: true,
    },
  );
  return { catches, loadNextPage: () => setLoadedCount(loadedIds.length + PAGE_SIZE) };
}
