import { mediaKeysOf } from '@/domain/sync/mediaKeysOf';
import type { Instant } from '@/types/measures';

import type { Database } from '../db/tables';

type Holder = { id: string; fields?: unknown };

interface Versions {
  /** The versions now stored. They hold their files and release all others of the same record. */
  winners: Holder[];
  /** Superseded versions. Their phones may have uploaded files for them all the same. */
  losers: Holder[];
}

/** Notes which files the records hold now, and when they let go of the rest. */
export async function updateHolds(
  db: Database,
  accountId: string,
  { winners, losers }: Versions,
  now: Instant,
): Promise<void> {
  if (winners.length === 0) return;
  const holdsOf = (records: Holder[], releasedAt: Instant | null) =>
    records.flatMap(({ id, fields }) =>
      mediaKeysOf(fields).map((key) => ({
        account_id: accountId,
        record_id: id,
        key,
        released_at: releasedAt,
      })),
    );

  await db
    .updateTable('media_holds')
    .set({ released_at: now })
    .where('account_id', '=', accountId)
    .where(
      'record_id',
      'in',
      winners.map(({ id }) => id),
    )
    .where('released_at', 'is', null)
    .execute();

  const held = holdsOf(winners, null);
  if (held.length > 0) {
    await db
      .insertInto('media_holds')
      .values(held)
      .onConflict((conflict) =>
        conflict.columns(['account_id', 'record_id', 'key']).doUpdateSet({ released_at: null }),
      )
      .execute();
  }

  const named = holdsOf(losers, now);
  if (named.length > 0) {
    await db
      .insertInto('media_holds')
      .values(named)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
