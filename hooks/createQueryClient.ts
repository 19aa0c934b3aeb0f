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

/** Refetches each query after a write to one of its `meta.tables`. Returns the unsubscribe function. */
export function invalidateOnWrites(client: QueryClient, db: Db): () => void {
  const unsubscribers = TABLE_NAMES.map((table) => {
    const filters = { predicate: (query: Query) => query.meta?.tables.includes(table) ?? false };
    // Without the cancel, an initial fetch that started before the write would be kept.
    return watchTables(
      db,
      [table],
      () => void client.cancelQueries(filters).then(() => client.invalidateQueries(filters)),
    );
  });
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
