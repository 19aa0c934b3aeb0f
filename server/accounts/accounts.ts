import type { Selectable } from 'kysely';

import type { Account, AccountSettings } from '@/domain/api/account';
import type { Instant } from '@/types/measures';

import type { Database, Tables } from '../db/tables';
import { ApiError } from '../http/ApiError';

export const accountDeleted = () => new ApiError('account-deleted', 'The account was deleted.');

function toAccount(row: Selectable<Tables['accounts']>): Account {
  const { id, channel, address, language, mode } = row;
  return { id, channel, address, createdAt: row.created_at, settings: { language, mode } };
}

export async function findOrCreateAccount(
  db: Database,
  { channel, address }: Pick<Account, 'channel' | 'address'>,
  settings: AccountSettings,
  now: Instant,
): Promise<Account> {
  const row = await db
    .insertInto('accounts')
    .values({ channel, address, ...settings, created_at: now })
    .onConflict((conflict) => conflict.column('address').doUpdateSet({ channel }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toAccount(row);
}

export async function readAccount(db: Database, id: string): Promise<Account> {
  const query = db.selectFrom('accounts').selectAll().where('id', '=', id);
  return toAccount(await query.executeTakeFirstOrThrow(accountDeleted));
}

export async function changeSettings(
  db: Database,
  id: string,
  changes: Partial<AccountSettings>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await db.updateTable('accounts').set(changes).where('id', '=', id).execute();
}

/**
 * Runs `work` in a transaction that holds the account's row until it commits. All writes to an
 * account's records and files go through here, so they commit in order, whichever process runs them.
 */
export function withAccountLocked<Result>(
  db: Database,
  id: string,
  work: (transaction: Database, account: Selectable<Tables['accounts']>) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const lock = transaction
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate();
    return work(transaction, await lock.executeTakeFirstOrThrow(accountDeleted));
  });
}

/** Rows and tokens go with the account. Its files are queued for `purgeDeletedAccounts`. */
export async function deleteAccount(transaction: Database, id: string): Promise<void> {
  const deletion = transaction.deleteFrom('accounts').where('id', '=', id).returning('id');
  await deletion.executeTakeFirstOrThrow(accountDeleted);
  await transaction.insertInto('media_purges').values({ account_id: id }).execute();
}
