import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { Db } from '@/db/openDb';
import type { TableName } from '@/db/schema';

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
    queryKey: ['stored', ...key],
    queryFn: () => read(db),
    enabled,
    meta: { tables },
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
    placeholderData: keepWhileReading ? (previous) => previous : undefined,
  }).data;
}
