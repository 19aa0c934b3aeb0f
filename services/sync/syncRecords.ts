import { syncStateTable } from '@/db/sync/localTables';
import { countPushableRecords, listPushableRecords } from '@/db/sync/pendingRecords';
import { synchronizePage, type SyncEndpoints } from '@/db/sync/synchronizePage';
import { pullReplySchema } from '@/domain/api/sync';
import { MINUTE_MS } from '@/utils/time';

import { pushRecords, type RecordSyncContext } from './pushRecords';
import { serializePerDatabase } from './serializePerDatabase';
import { EpochChangedError, switchEpoch, verifyEpoch } from './serverEpoch';

const PULL_TIMEOUT_MS = MINUTE_MS;

/** The library marks pushed rows as synced in quadratic time, which would freeze the screen. */
const BULK_PUSH_THRESHOLD = 1000;

async function synchronizeAllPages(
  { api, db }: RecordSyncContext,
  push?: SyncEndpoints['pushRecords'],
) {
  async function pullPage(since: number) {
    const reply = await api.request({
      path: '/sync',
      query: { since },
      reply: pullReplySchema,
      timeoutMs: PULL_TIMEOUT_MS,
    });
    await verifyEpoch(db, reply.epoch);
    return reply;
  }
  let hasMore = true;
  while (hasMore) ({ hasMore } = await synchronizePage(db, { pullPage, pushRecords: push }));
}

async function pullAndPush(context: RecordSyncContext): Promise<void> {
  let needsAnotherPull = false;
  await synchronizeAllPages(context, async (records) => {
    const { pendingIds, hasSupersededRecord } = await pushRecords(context, records);
    needsAnotherPull = hasSupersededRecord;
    return pendingIds;
  });
  if (needsAnotherPull) await synchronizeAllPages(context);
}

/** The second pull returns the pushed records, and applying them clears their pending flags. */
async function pullAndPushInBulk(context: RecordSyncContext): Promise<void> {
  await synchronizeAllPages(context);
  await pushRecords(context, await listPushableRecords(context.db));
  await synchronizeAllPages(context);
}

async function exchangeRecords(context: RecordSyncContext): Promise<void> {
  const pushableCount = await countPushableRecords(context.db);
  if (pushableCount === 0) await synchronizeAllPages(context);
  else if (pushableCount < BULK_PUSH_THRESHOLD) await pullAndPush(context);
  else await pullAndPushInBulk(context);
}

/**
 * Pulls every page, then pushes every pending record. Rejects with `ApiRequestError` if the server
 * is unavailable, and the next call resumes from the last applied page.
 */
export const syncRecords = serializePerDatabase(async (context: RecordSyncContext) => {
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (!(error instanceof EpochChangedError)) throw error;
    await switchEpoch(context, error.epoch);
    await exchangeRecords(context);
  }
  await syncStateTable.write(context.db, 'lastSyncAt', context.db.clock.now());
});
