import { hash, randomBytes } from 'node:crypto';

import { sql } from 'kysely';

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

interface SessionRow {
  account_id: string | null;
  used_at: Instant;
  last_changed_at: number | null;
}

/** Runs for every request, so it avoids the cost of the query builder and of planning a join. */
async function findSessionRow(db: Database, tokenHash: string): Promise<SessionRow | undefined> {
  const { rows } = await sql<SessionRow>`
    select account_id, used_at, (select last_changed_at from accounts where id = account_id)
    from sessions where token_hash = ${tokenHash}`.execute(db);
  return rows[0];
}

export async function resumeSession({ db, clock }: Context, token: string): Promise<Session> {
  const now = clock.now();
  const tokenHash = hashOf(token);
  const found = await findSessionRow(db, tokenHash);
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
