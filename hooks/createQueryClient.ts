import { QueryClient, type Query } from '@tanstack/react-query';

import { watchTables, type Db } from '@/db/openDb';
import { TABLE_NAMES, type TableName } from '@/db/schema';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });
}

async function invalidateTable(client: QueryClient, table: TableName): Promise<void> {
  const readsTable = (query: Query) => query.meta?.tables.includes(table) ?? false;
  // A screen that mounted later would show the outdated result until it had read again.
  client.removeQueries({
    predicate: (query) => readsTable(query) && query.getObserversCount() === 0,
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
