import { syncStateTable } from '@/db/sync/localTables';
import { countPushableRecords, listPushableRecords } from '@/db/sync/pendingRecords';
import { synchronizePage, type SyncEndpoints } from '@/db/sync/synchronizePage';
import { pullReplySchema } from '@/domain/api/sync';
import { MINUTE_MS } from '@/utils/time';

import type { SignedInPhone } from '../phone';
import { pushRecords } from './pushRecords';
import { serializePerDatabase } from './serializePerDatabase';

const PULL_TIMEOUT_MS = MINUTE_MS;

/** The library marks pushed rows as synced in quadratic time, which would freeze the screen. */
const BULK_PUSH_THRESHOLD = 1000;

async function synchronizeAllPages(
  { api, db }: SignedInPhone,
  push?: SyncEndpoints['pushRecords'],
) {
  const pullPage = (since: number) =>
    api.request({
      path: '/sync',
      query: { since },
      reply: pullReplySchema,
      timeoutMs: PULL_TIMEOUT_MS,
    });
  let hasMore = true;
  while (hasMore) ({ hasMore } = await synchronizePage(db, { pullPage, pushRecords: push }));
}

async function pullAndPush(phone: SignedInPhone): Promise<void> {
  let needsAnotherPull = false;
  await synchronizeAllPages(phone, async (records) => {
    const { pendingIds, hasSupersededRecord } = await pushRecords(phone, records);
    needsAnotherPull = hasSupersededRecord;
    return pendingIds;
  });
  if (needsAnotherPull) await synchronizeAllPages(phone);
}

/** The second pull returns the pushed records, and applying them clears their pending flags. */
async function pullAndPushInBulk(phone: SignedInPhone): Promise<void> {
  await synchronizeAllPages(phone);
  await pushRecords(phone, await listPushableRecords(phone.db));
  await synchronizeAllPages(phone);
}

/**
 * Pulls every page, then pushes every pending record. Rejects with `ApiRequestError` if the server
 * is unavailable, and the next call resumes from the last applied page.
 */
export const syncRecords = serializePerDatabase(async (phone) => {
  const pushableCount = await countPushableRecords(phone.db);
  if (pushableCount === 0) await synchronizeAllPages(phone);
  else if (pushableCount < BULK_PUSH_THRESHOLD) await pullAndPush(phone);
  else await pullAndPushInBulk(phone);
  await syncStateTable.write(phone.db, 'lastSyncAt', phone.clock.now());
});
