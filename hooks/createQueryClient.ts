import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import { watchTables, type Db } from '@/db/openDb';
import { TABLE_NAMES, type TableName } from '@/db/schema';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

const isUnobserved = (query: Query) => query.getObserversCount() === 0;

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    // After a failed prefetch, the screen must repeat the read instead of throwing the old error.
    onError: (_error, { meta, queryKey }) => {
      if (meta) client.removeQueries({ queryKey, exact: true, predicate: isUnobserved });
    },
  });
  const client = new QueryClient({
    queryCache,
    defaultOptions: { mutations: { networkMode: 'always' } },
  });
  return client;
}

async function invalidateTable(client: QueryClient, table: TableName): Promise<void> {
  const readsTable = (query: Query) => query.meta?.tables.includes(table) ?? false;
  // A screen that mounted later would show the outdated result until it had read again.
  client.removeQueries({
    predicate: (query) => readsTable(query) && isUnobserved(query),
  });
  // Without the cancel, an initial fetch that started before the write would be kept.
  await client.cancelQueries({ predicate: readsTable });
  await client.invalidateQueries({ predicate: readsTable });
}

/**
 * After a write to one of a query's `meta.tables`, refetches the query if it is in use and removes
 * it otherwise. Returns the unsubscribe function.
 */
export function invalidateOnWrites(client: QueryClient, db: Db): () => void {
  const unsubscribers = TABLE_NAMES.map((table) =>
    watchTables(db, [table], () => void invalidateTable(client, table)),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
