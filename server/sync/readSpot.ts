import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import type { SpotFields } from '@/types/records';

import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';

export async function readSpot(db: Database, accountId: string, id: string): Promise<SpotFields> {
  const record = await db
    .selectFrom('records')
    .select('fields')
    .where((row) => row.and({ account_id: accountId, id, kind: 'spots' }))
    .executeTakeFirst();
  if (!record?.fields)
    throw new ApiError('not-found', 'The account has no such spot. Push it first.');
  return RECORD_SCHEMAS.spots.parse(record.fields);
}
