import { QueryClient, type Query } from '@tanstack/react-query';

import { watchTables, type Db } from '@/db/openDb';
import { TABLE_NAMES, type TableName } from '@/db/schema';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

/** A cache for one owner, in which a query that names its tables follows each write to them. */
export function createQueryClient(db: Db): QueryClient {
  const client = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });
  for (const table of TABLE_NAMES) {
    const readers = { predicate: (query: Query) => query.meta?.tables.includes(table) ?? false };
    // A first read still under way would otherwise be kept, though it began before the write.
    watchTables(
      db,
      [table],
      () => void client.cancelQueries(readers).then(() => client.invalidateQueries(readers)),
    );
  }
  return client;
}
