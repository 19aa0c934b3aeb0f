import { Q } from '@nozbe/watermelondb';
import { synchronize } from '@nozbe/watermelondb/sync';

import { API_LIMITS } from '@/domain/api/limits';
import { FIRST_CURSOR } from '@/domain/api/sync';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { RecordKind } from '@/types/records';

import type { Db } from '../openDb';

/** Returns the number of rows that it marked. Their versions stay unchanged. */
function markPageAsPending({ database }: Db, kind: RecordKind): Promise<number> {
  return database.write(async () => {
    const clauses = [Q.where('_status', 'synced'), Q.take(API_LIMITS.pullRecords)];
    const rows = await database.get(kind).query(clauses).fetch();
    await database.batch(
      rows.map((row) =>
        row.prepareUpdate(() => {
          row._raw._status = 'updated';
        }),
      ),
    );
    return rows.length;
  });
}

/**
 * Marks every record as pending and rewinds the cursor. The next pull clears the mark on each
 * record that the server has in the same or a newer version, so only the others are pushed.
 */
export async function resetSyncProgress(db: Db): Promise<void> {
  for (const kind of RECORD_KINDS) {
    let hasMore = true;
    while (hasMore) hasMore = (await markPageAsPending(db, kind)) > 0;
  }
  await synchronize({
    database: db.database,
    pullChanges: async () => ({ changes: {}, timestamp: FIRST_CURSOR }),
  });
}
