import { sql } from 'kysely';
import { LruMap } from 'toad-cache';

import { SECOND_MS } from '@/utils/time';

import type { Database } from '../db/tables';

const CACHE_TTL_MS = 10 * SECOND_MS;
const CACHE_KEY = 'epoch';

/**
 * Recovery from a snapshot or an archive, and a failover, empty the unlogged `sync_epoch` table.
 * Loading a dump rewrites its row, which changes the system columns `tableoid` and `xmin`.
 */
async function queryEpoch(db: Database): Promise<string> {
  await sql`insert into sync_epoch default values on conflict do nothing`.execute(db);
  const { epoch } = await db
    .selectFrom('sync_epoch')
    .select(sql<string>`concat_ws('.', nonce, tableoid, xmin)`.as('epoch'))
    .executeTakeFirstOrThrow();
  return epoch;
}

/** Returns a function that reads an identifier which changes whenever the database is restored. */
export function createEpochReader(db: Database): () => Promise<string> {
  const cache = new LruMap<string>(1, CACHE_TTL_MS);
  return async () => {
    const cachedEpoch = cache.get(CACHE_KEY);
    if (cachedEpoch) return cachedEpoch;
    const epoch = await queryEpoch(db);
    cache.set(CACHE_KEY, epoch);
    return epoch;
  };
}
