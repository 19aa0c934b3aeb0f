import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { STOCK_LIST } from '@/data/guide/lures';
import { SPECIES } from '@/data/species';
import { readCatchPage, readTripPage, type LogPage, type TripWithSummary } from '@/db/logPages';
import { readFilterOptions, readFishTotals } from '@/db/logTotals';
import type { Db } from '@/db/openDb';
import {
  createLogQuery,
  type CatchCategory,
  type LogFilter,
  type LogQuery,
  type TripCategory,
} from '@/domain/log/logFilter';
import { captureConditions, type RecordLocation } from '@/services/log/captureConditions';
import { listAwards } from '@/services/log/catches';
import type { Instant, LocalDate } from '@/types/measures';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { useDeviceDate } from './useDeviceDate';
import { useFormat } from './useFormat';
import { useHasBeenIdle } from './useHasBeenIdle';
import { usePhone } from './usePhone';
import { useSpots } from './useSpots';
import { useStored } from './useStored';

export type { TripWithSummary };

export interface PagedLog<Item> {
  /** `undefined` until the first page has loaded. */
  days: LogPage<Item>['days'] | undefined;
  /** Whether the log has any record, regardless of the filter. */
  hasRecords: boolean;
  loadNextPage: () => void;
}

function usePagedLog<Category, Item>(
  kind: 'catches' | 'trips',
  filter: LogFilter<Category>,
  readPage: (
    db: Db,
    query: LogQuery<Category>,
    beforeDate: LocalDate | null,
  ) => Promise<LogPage<Item>>,
): PagedLog<Item> {
  const { db } = usePhone();
  const format = useFormat();
  const names = {
    species: Object.values(SPECIES).map((species) => ({
      id: species.id,
      name: [format.name(species), ...species.scientificNames].join(' '),
    })),
    spots: useSpots() ?? [],
    stockLures: STOCK_LIST.map((lure) => ({ id: lure.id, name: format.name(lure) })),
  };
  const query = createLogQuery(filter, names, useDeviceDate());
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['logPages', kind, query],
    queryFn: ({ pageParam }: { pageParam: LocalDate | null }) => readPage(db, query, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { tables: ['catches', kind] },
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const days = data?.pages.flatMap((page) => page.days);
  const firstYear = useFilterOptions(kind)?.firstYear;
  return {
    days,
    hasRecords: Boolean(days?.length || firstYear),
    loadNextPage: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

export const useCatchLog = (filter: LogFilter<CatchCategory>) =>
  usePagedLog('catches', filter, readCatchPage);

export const useTripLog = (filter: LogFilter<TripCategory>) =>
  usePagedLog('trips', filter, readTripPage);

export function useFilterOptions(kind: 'catches' | 'trips') {
  // The options take one query per species, and the first page must not wait for them.
  const enabled = useHasBeenIdle();
  return useStored(['logFilterOptions', kind], [kind], (db) => readFilterOptions(db, kind), {
    enabled,
  });
}

export function useFishTotals() {
  const today = useDeviceDate();
  return useStored(['fishTotals', today], ['catches'], (db) => readFishTotals(db, today));
}

export function useAwards() {
  return useStored(['awards'], ['catches'], listAwards);
}

export function useConditionsPreview(location: RecordLocation, at: Instant) {
  return useStored(
    ['conditionsPreview', location, at],
    ['spots', 'forecasts'],
    (db) => captureConditions(db, location, at),
    { keepWhileReading: true },
  );
}
