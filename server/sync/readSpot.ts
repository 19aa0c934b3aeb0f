import { LruMap } from 'toad-cache';

import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import type { SpotFields } from '@/types/records';

import type { Session } from '../auth/sessions';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';

const CACHED_SPOT_COUNT = 10_000;

/** Returns the account's live spots among `ids`, keyed by id. */
export async function readSpots(
  db: Database,
  accountId: string,
  ids: string[],
): Promise<Map<string, SpotFields>> {
  const rows = await db
    .selectFrom('records')
    .select(['id', 'fields'])
    .where((row) => row.and({ account_id: accountId, kind: 'spots', deleted_at: null }))
    .where((row) => row('id', '=', row.fn.any(row.val(ids))))
    .execute();
  return new Map(rows.map(({ id, fields }) => [id, RECORD_SCHEMAS.spots.parse(fields)]));
}

/**
 * Returns a function that reads one spot, or throws `not-found`. Its cache key includes the
 * account's latest cursor, so a push through any process invalidates the entry.
 */
export function createSpotReader(db: Database) {
  const cache = new LruMap<SpotFields>(CACHED_SPOT_COUNT);
  return async ({ accountId, lastChangedAt }: Session, id: string): Promise<SpotFields> => {
    const cacheKey = `${accountId} ${lastChangedAt} ${id}`;
    const cachedSpot = cache.get(cacheKey);
    if (cachedSpot) return cachedSpot;

    const [spot] = (await readSpots(db, accountId, [id])).values();
    if (!spot) throw new ApiError('not-found', 'The account has no such spot. Push it first.');
    cache.set(cacheKey, spot);
    return spot;
  };
}
