import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { STOCK_LIST } from '@/data/guide/lures';
import { SPECIES } from '@/data/species';
import { readCatchPage, readTripPage, type LogPage, type TripWithSummary } from '@/db/logPages';
import { readFilterOptions, readFishTotals } from '@/db/logTotals';
import type { Db } from '@/db/openDb';
import {
  createLogQuery,
  EMPTY_LOG_QUERY,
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
import { createStoredQuery, useStored } from './useStored';

export type { TripWithSummary };

export interface PagedLog<Item> {
  /** `undefined` until the first page has loaded. */
  days: LogPage<Item>['days'] | undefined;
  /** Whether the log has any record, regardless of the filter. */
  hasRecords: boolean;
  loadNextPage: () => void;
}

type ReadPage<Category, Item> = (
  db: Db,
  query: LogQuery<Category>,
  beforeDate: LocalDate | null,
) => Promise<LogPage<Item>>;

function createPagesQuery<Category, Item>(
  db: Db,
  kind: 'catches' | 'trips',
  query: LogQuery<Category>,
  readPage: ReadPage<Category, Item>,
) {
  return infiniteQueryOptions({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['logPages', db.name, kind, query],
    queryFn: ({ pageParam }: { pageParam: LocalDate | null }) => readPage(db, query, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { tables: ['catches', kind] },
    throwOnError: true,
  });
}

export function createFishTotalsQuery(db: Db, today: LocalDate) {
  return createStoredQuery(db, ['fishTotals', today], ['catches'], () => readFishTotals(db, today));
}

export function createAwardsQuery(db: Db) {
  return createStoredQuery(db, ['awards'], ['catches'], listAwards);
}

/** Returns the query of the catch list without a filter. */
export function createCatchPagesQuery(db: Db) {
  return createPagesQuery(db, 'catches', EMPTY_LOG_QUERY, readCatchPage);
}

function usePagedLog<Category, Item>(
  kind: 'catches' | 'trips',
  filter: LogFilter<Category>,
  readPage: ReadPage<Category, Item>,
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
    ...createPagesQuery(db, kind, query, readPage),
    placeholderData: keepPreviousData,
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
  return useQuery(createFishTotalsQuery(usePhone().db, useDeviceDate())).data;
}

export function useAwards() {
  return useQuery(createAwardsQuery(usePhone().db)).data;
}

export function useConditionsPreview(location: RecordLocation, at: Instant) {
  return useStored(
    ['conditionsPreview', location, at],
    ['spots', 'forecasts'],
    (db) => captureConditions(db, location, at),
    { keepWhileReading: true },
  );
}
