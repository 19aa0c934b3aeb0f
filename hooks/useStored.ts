import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { Db } from '@/db/openDb';
import type { TableName } from '@/db/schema';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { usePhone } from './usePhone';

/**
 * Reads from the phone's database, and again after each write to one of `tables`. The result is
 * `undefined` until first read. `key` names the read and holds all of its arguments.
 */
export function useStored<Result>(
  key: QueryKey,
  tables: readonly TableName[],
  read: (db: Db) => Promise<Result>,
  { keepWhileReading = false, enabled = true } = {},
): Result | undefined {
  const { db } = usePhone();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['stored', ...key],
    queryFn: () => read(db),
    enabled,
    meta: { tables },
    throwOnError: true,
    placeholderData: keepWhileReading ? (previous) => previous : undefined,
  }).data;
}
