import type { Insertable } from 'kysely';

import { API_LIMITS, MB } from '@/domain/api/limits';
import { lowerCaseUuid, type PushAnswer, type SyncRecord } from '@/domain/api/sync';
import { judgePush } from '@/domain/sync/judgePush';
import type { Instant } from '@/types/measures';

import { withAccountLocked } from '../accounts/accounts';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { updateHolds } from '../media/updateHolds';

/** About half a million catches. */
export const ACCOUNT_RECORD_BYTES = 500 * MB;
/** What a record costs besides its fields, so that tombstones count too. */
const ENVELOPE_BYTES = 200;

type Pushed = { id: string; fields?: unknown };

/** The account's totals while a push is under way. */
interface Ledger {
  accountId: string;
  lastChangedAt: number;
  bytes: number;
}

function storedVersionsOf(db: Database, accountId: string, pushed: Pushed[]) {
  const ids = pushed.map(({ id }) => id).filter((id) => lowerCaseUuid.safeParse(id).success);
  return db
    .selectFrom('records')
    .where('account_id', '=', accountId)
    .where((row) => row('id', '=', row.fn.any(row.val(ids))));
}

/** A small push can name many large records. Batches keep only a few megabytes in memory. */
async function inBatches(db: Database, accountId: string, pushed: Pushed[]): Promise<Pushed[][]> {
  const stored = await storedVersionsOf(db, accountId, pushed).select(['id', 'bytes']).execute();
  const bytesById = new Map(stored.map(({ id, bytes }) => [id, bytes]));
  const batches: Pushed[][] = [];
  let totalBytes = 0;
  for (const record of pushed) {
    (batches[Math.floor(totalBytes / API_LIMITS.pushBytes)] ??= []).push(record);
    totalBytes += bytesById.get(record.id) ?? 0;
  }
  return Object.values(batches);
}

async function writeRows(db: Database, rows: Insertable<Tables['records']>[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['account_id', 'id']).doUpdateSet(({ ref }) => ({
        updated_at: ref('excluded.updated_at'),
        edit_id: ref('excluded.edit_id'),
        deleted_at: ref('excluded.deleted_at'),
        fields: ref('excluded.fields'),
        bytes: ref('excluded.bytes'),
        changed_at: ref('excluded.changed_at'),
      })),
    )
    .execute();
}

async function applyBatch(db: Database, ledger: Ledger, batch: Pushed[], now: Instant) {
  const storedRows = await storedVersionsOf(db, ledger.accountId, batch)
    .select(['kind', 'id', 'updated_at as updatedAt', 'edit_id as editId'])
    .select(['deleted_at as deletedAt', 'fields', 'bytes'])
    .execute();
  const stored = new Map(storedRows.map((record) => [record.id, record]));
  const rows = new Map<string, Insertable<Tables['records']>>();
  const winners = new Map<string, SyncRecord>();

  const answers = batch.map((pushed): PushAnswer => {
    const { id } = pushed;
    const { answer, publish } = judgePush(pushed, stored.get(id), now);
    if (!publish) return answer;

    const fields = publish.fields && JSON.stringify(publish.fields);
    const bytes = ENVELOPE_BYTES + Buffer.byteLength(fields ?? '');
    const growth = bytes - (stored.get(id)?.bytes ?? 0);
    if (growth > 0 && ledger.bytes + growth > ACCOUNT_RECORD_BYTES) {
      return { id, status: 'refused', reason: 'account-full' };
    }
    ledger.bytes += growth;
    // Starting from the time keeps cursors ahead of every phone's, even after a restored backup.
    ledger.lastChangedAt = Math.max(ledger.lastChangedAt + 1, now);
    stored.set(id, { ...publish, bytes });
    winners.set(id, publish);
    rows.set(id, {
      account_id: ledger.accountId,
      id,
      kind: publish.kind,
      updated_at: publish.updatedAt,
      edit_id: publish.editId,
      deleted_at: publish.deletedAt,
      fields,
      bytes,
      changed_at: ledger.lastChangedAt,
    });
    return answer;
  });

  await writeRows(db, [...rows.values()]);
  const losers = batch.filter((_, index) => answers[index]?.status === 'superseded');
  await updateHolds(db, ledger.accountId, { winners: [...winners.values()], losers }, now);
  return answers;
}

export function pushRecords(
  { db, clock }: Context,
  accountId: string,
  pushed: Pushed[],
): Promise<PushAnswer[]> {
  return withAccountLocked(db, accountId, async (transaction, account) => {
    const ledger = {
      accountId,
      lastChangedAt: account.last_changed_at,
      bytes: account.record_bytes,
    };
    const answers: PushAnswer[] = [];
    for (const batch of await inBatches(transaction, accountId, pushed)) {
      answers.push(...(await applyBatch(transaction, ledger, batch, clock.now())));
    }
    await transaction
      .updateTable('accounts')
      .set({ last_changed_at: ledger.lastChangedAt, record_bytes: ledger.bytes })
      .where('id', '=', accountId)
      .execute();
    return answers;
  });
}
