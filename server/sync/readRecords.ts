import { sql } from 'kysely';

import { API_LIMITS } from '@/domain/api/limits';
import { FIRST_CURSOR, type PullReply } from '@/domain/api/sync';

import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { jsonMembers } from '../http/json';

const recordsOf = (db: Database, accountId: string) =>
  db.selectFrom('records').selectAll().where('account_id', '=', accountId);

/**
 * The first page of some records, as comma-separated JSON. Their fields pass from PostgreSQL to
 * the phone unparsed, and those past the page's size in bytes are never read.
 */
async function readPage(
  db: Database,
  records: ReturnType<typeof recordsOf>,
  order: 'changed_at' | 'id',
) {
  const { pullRecords, pullBytes } = API_LIMITS;
  const fits = sql`sum(bytes) over (order by ${sql.ref(order)}) - bytes < ${pullBytes}`;
  const candidates = await db
    .selectFrom(
      records
        .orderBy(order)
        .limit(pullRecords + 1)
        .as('page'),
    )
    .select(['kind', 'id', 'updated_at', 'edit_id', 'deleted_at', 'changed_at'])
    .select(
      sql<string | null>`case when ${fits} then coalesce(fields::text, 'null') end`.as('json'),
    )
    .orderBy(order)
    .execute();
  const rows = candidates.slice(0, pullRecords).filter((row) => row.json !== null);
  const pieces = rows.map(({ kind, id, updated_at, edit_id, deleted_at, json }) => {
    const head = { kind, id, updatedAt: updated_at, editId: edit_id, deletedAt: deleted_at };
    return `{${jsonMembers(head)},"fields":${json}}`;
  });
  return { json: pieces.join(), last: rows.at(-1), hasMore: rows.length < candidates.length };
}

/** The reply to a pull, as JSON. Its cursor is the last row's, never the time now. */
export async function pullPage(
  { db, clock }: Context,
  session: Session,
  since: number,
  databaseEpoch: string,
): Promise<string> {
  const page =
    since < session.lastChangedAt
      ? await readPage(
          db,
          recordsOf(db, session.accountId).where('changed_at', '>', since),
          'changed_at',
        )
      : undefined;
  const head: Omit<PullReply, 'records'> = {
    cursor: page?.last?.changed_at ?? Math.max(since, FIRST_CURSOR),
    hasMore: page?.hasMore ?? false,
    serverTime: clock.now(),
    epoch: `${databaseEpoch}.${session.accountId}`,
  };
  return `{${jsonMembers(head)},"records":[${page?.json ?? ''}]}`;
}

/** In order of id, so that a record edited meanwhile still comes exactly once. */
export async function* livingRecordPages(db: Database, accountId: string): AsyncGenerator<string> {
  const living = recordsOf(db, accountId).where('deleted_at', 'is', null);
  let page = await readPage(db, living, 'id');
  while (page.last) {
    yield page.json;
    page = await readPage(db, living.where('id', '>', page.last.id), 'id');
  }
}
