import { refusalsTable, type RecordRefusal } from '@/db/sync/localTables';
import type { OutgoingRecord } from '@/db/sync/rawRecords';
import { pushReplySchema } from '@/domain/api/sync';
import { splitIntoPushes } from '@/domain/sync/splitIntoPushes';
import { MINUTE_MS } from '@/utils/time';

import type { ApiClient } from '../api/apiClient';
import { ApiRequestError, hasErrorCode } from '../api/ApiRequestError';
import type { SignedInPhone } from '../phone';

const PUSH_TIMEOUT_MS = 2 * MINUTE_MS;

export type RecordSyncContext = Pick<SignedInPhone, 'api' | 'db'>;

interface PushOutcome {
  record: OutgoingRecord;
  status: 'accepted' | 'superseded' | 'clock-ahead' | RecordRefusal;
}

async function sendPush(api: ApiClient, records: OutgoingRecord[]): Promise<PushOutcome[]> {
  const { answers } = await api.request({
    method: 'POST',
    path: '/sync',
    body: { records },
    reply: pushReplySchema,
    timeoutMs: PUSH_TIMEOUT_MS,
  });
  return records.map((record, index) => {
    const answer = answers[index];
    if (answer?.id !== record.id) throw new ApiRequestError('bad-reply');
    return { record, status: answer.status === 'refused' ? answer.reason : answer.status };
  });
}

/** If the request is refused as a whole, as by a proxy's size limit, bisects to find the cause. */
async function pushChunk(api: ApiClient, records: OutgoingRecord[]): Promise<PushOutcome[]> {
  try {
    return await sendPush(api, records);
  } catch (error) {
    if (!hasErrorCode(error, 'too-large', 'bad-request')) throw error;
    if (records.length === 1) {
      const status = error.code === 'too-large' ? 'too-large' : 'invalid';
      return records.map((record) => ({ record, status }));
    }
    const middleIndex = Math.floor(records.length / 2);
    return [
      ...(await pushChunk(api, records.slice(0, middleIndex))),
      ...(await pushChunk(api, records.slice(middleIndex))),
    ];
  }
}

/** Pushes those of `records` that were not refused before, and stores each new refusal. */
export async function pushRecords({ api, db }: RecordSyncContext, records: OutgoingRecord[]) {
  const knownRefusals = await refusalsTable.readAll(db);
  const pushableRecords = records.filter(({ editId }) => !knownRefusals.has(editId));
  const pendingIds = new Set(records.map(({ id }) => id));
  let hasSupersededRecord = false;

  for (const chunk of splitIntoPushes(pushableRecords)) {
    const newRefusals = new Map<string, RecordRefusal>();
    for (const { record, status } of await pushChunk(api, chunk)) {
      if (status === 'superseded') hasSupersededRecord = true;
      if (status === 'accepted' || status === 'superseded') pendingIds.delete(record.id);
      // A `clock-ahead` record needs no action from the user: the next pull restamps it.
      else if (status !== 'clock-ahead') newRefusals.set(record.editId, status);
    }
    if (newRefusals.size > 0) await refusalsTable.writeMany(db, newRefusals);
  }
  return { pendingIds: [...pendingIds], hasSupersededRecord };
}
