import type { Account } from '@/domain/api/account';

import type { Context } from '../context';
import { jsonMembers } from '../http/json';
import { livingRecordPages } from '../sync/readRecords';

/** The export as pieces of JSON, so that a large account is never in memory whole. */
export async function* exportAccount(
  { db, clock }: Context,
  account: Account,
): AsyncGenerator<string> {
  const media = await db
    .selectFrom('media')
    .select(['key', 'type', 'bytes'])
    .where('account_id', '=', account.id)
    .execute();
  const head = { exportedAt: clock.now(), account, media };
  yield `{${jsonMembers(head)},"records":[`;
  let separator = '';
  for await (const records of livingRecordPages(db, account.id)) {
    yield separator + records;
    separator = ',';
  }
  yield ']}';
}
