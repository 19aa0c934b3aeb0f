import { hash, randomBytes } from 'node:crypto';

import type { Instant } from '@/types/measures';
import { DAY_MS } from '@/utils/time';

import { accountDeleted } from '../accounts/accounts';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';

/** Longer than a year, for those who fish one holiday a summer. */
const IDLE_LIMIT_MS = 400 * DAY_MS;

export interface Session {
  tokenHash: string;
  accountId: string;
  /** The cursor of the account's latest change, which answers most pulls without another query. */
  lastChangedAt: number;
}

const hashOf = (token: string) => hash('sha256', token, 'base64url');

/** Returns the token, of which only a hash is kept. */
export async function openSession(db: Database, accountId: string, now: Instant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), account_id: accountId, used_at: now })
    .execute();
  return token;
}

export async function resumeSession({ db, clock }: Context, token: string): Promise<Session> {
  const now = clock.now();
  const tokenHash = hashOf(token);
  const found = await db
    .selectFrom('sessions')
    .leftJoin('accounts', 'accounts.id', 'account_id')
    .select(['account_id', 'used_at', 'last_changed_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!found || found.used_at < now - IDLE_LIMIT_MS) {
    throw new ApiError('signed-out', 'The token is not valid. Sign in again.');
  }
  if (found.account_id === null || found.last_changed_at === null) throw accountDeleted();

  if (found.used_at < now - DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ used_at: now })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { tokenHash, accountId: found.account_id, lastChangedAt: found.last_changed_at };
}

export async function closeSession(db: Database, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function forgetIdleSessions({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('used_at', '<', clock.now() - IDLE_LIMIT_MS)
    .execute();
}
