import { queryOptions, useQuery, type QueryKey } from '@tanstack/react-query';

import type { Db } from '@/db/openDb';
import type { TableName } from '@/db/schema';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { usePhone } from './usePhone';

/**
 * Returns a query that reads from the phone's database, and again after each write to one of
 * `tables`. `key` names the read and holds all of its arguments.
 */
export function createStoredQuery<Result>(
  db: Db,
  key: QueryKey,
  tables: readonly TableName[],
  read: (db: Db) => Promise<Result>,
) {
  return queryOptions({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['stored', db.name, ...key],
    queryFn: () => read(db),
    meta: { tables },
    throwOnError: true,
  });
}

/** Runs a query of `createStoredQuery`. The result is `undefined` until the first read ends. */
export function useStored<Result>(
  key: QueryKey,
  tables: readonly TableName[],
  read: (db: Db) => Promise<Result>,
  { keepWhileReading = false, enabled = true } = {},
): Result | undefined {
  return useQuery({
    ...createStoredQuery(usePhone().db, key, tables, read),
    enabled,
    placeholderData: keepWhileReading ? (previous) => previous : undefined,
  }).data;
}
