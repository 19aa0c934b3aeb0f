import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import type { SpotFields } from '@/types/records';

import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';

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

export async function readSpot(db: Database, accountId: string, id: string): Promise<SpotFields> {
  const [spot] = (await readSpots(db, accountId, [id])).values();
  if (!spot) throw new ApiError('not-found', 'The account has no such spot. Push it first.');
  return spot;
}
