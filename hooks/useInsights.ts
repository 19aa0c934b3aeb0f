import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Db } from '@/db/openDb';
import { getDateRange, type LogFilter } from '@/domain/log/logFilter';
import { loadInsights } from '@/services/insights/loadInsights';
import { loadVerification } from '@/services/insights/loadVerification';
import type { AnalysisFilter } from '@/types/insights';
import { createProgressReporter, type ReportProgress } from '@/utils/progress';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { useDeviceDate } from './useDeviceDate';
import { usePhone } from './usePhone';
import { useTarget } from './useTarget';

export type { Insights } from '@/services/insights/analyzeLog';
export type FilterSelection = Pick<LogFilter<never>, 'period' | 'speciesId' | 'spotId'>;

/** Runs `analyze` in time slices while the screen is focused, and aborts it once its input is outdated. */
function useLogAnalysis<Result>(
  key: QueryKey,
  { period, speciesId, spotId }: FilterSelection,
  analyze: (db: Db, filter: AnalysisFilter, reportProgress: ReportProgress) => Promise<Result>,
) {
  const { db } = usePhone();
  const today = useDeviceDate();
  const filter = {
    speciesId,
    spotId,
    dateRange: period === null ? null : getDateRange(period, today),
  };
  const { data, isFetching } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...key, filter],
    queryFn: ({ signal }) =>
      analyze(
        db,
        filter,
        createProgressReporter(() => undefined, signal),
      ),
    meta: { tables: ['trips', 'catches', 'spots', 'lures'] },
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    throwOnError: true,
  });
  return { result: data, isUpdating: isFetching && data !== undefined };
}

export function useInsights(selection: FilterSelection) {
  const defaults = { speciesId: useTarget().id, date: useDeviceDate() };
  return useLogAnalysis(['insights', defaults], selection, (db, filter, reportProgress) =>
    loadInsights(db, filter, defaults, reportProgress),
  );
}

export function useVerification(selection: FilterSelection) {
  return useLogAnalysis(['verification'], selection, loadVerification);
}
