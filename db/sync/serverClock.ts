import { Q } from '@nozbe/watermelondb';

import { API_LIMITS } from '@/domain/api/limits';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { Instant } from '@/types/measures';
import { clamp } from '@/utils/maths';

import type { Db } from '../openDb';
import { prepareRow } from '../prepareRow';
import { syncStateTable } from './localTables';
import { queryPending } from './pendingRecords';

async function readClockOffset(db: Db): Promise<number> {
  return (await syncStateTable.read(db, 'clockOffsetMs')) ?? 0;
}

/** The device time, corrected by the offset that the last pull measured. */
export async function estimateServerTime(db: Db): Promise<Instant> {
  const offsetMs = await readClockOffset(db);
  return db.clock.now() + offsetMs;
}

/**
 * The server read `serverTime` at some point between the device times `requestedAt` and now. The
 * offset moves only as far as that interval requires, so a slow response does not distort it.
 */
export async function updateClockOffset(db: Db, serverTime: Instant, requestedAt: Instant) {
  const minimumOffsetMs = serverTime - db.clock.now();
  const storedOffsetMs = await readClockOffset(db);
  const offsetMs = clamp(storedOffsetMs, minimumOffsetMs, serverTime - requestedAt);
  if (offsetMs !== storedOffsetMs) await syncStateTable.write(db, 'clockOffsetMs', offsetMs);
}

/** Stamps `serverTime` on the pending records that the server would refuse as `clock-ahead`. */
export function restampFutureEdits(db: Db, serverTime: Instant): Promise<void> {
  const isInFuture = Q.where('edited_at', Q.gt(serverTime + API_LIMITS.clockAheadMs));
  return db.database.write(async () => {
    for (const kind of RECORD_KINDS) {
      const rows = await queryPending(db, kind, isInFuture).fetch();
      if (rows.length === 0) continue;
      await db.database.batch(
        rows.map((row) =>
          prepareRow(db, kind, row.id, row, {
            edited_at: serverTime,
            edit_id: db.newId(),
            deleted_at: row._getRaw('deleted_at') === null ? null : serverTime,
          }),
        ),
      );
    }
  });
}
