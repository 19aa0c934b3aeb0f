import { z } from 'zod';

import { lowerCaseUuid } from '@/domain/api/sync';

const key = lowerCaseUuid.nullish().catch(null);

/** A record of any kind holds a file by naming its key in one of these fields. */
const keyFields = z.object({ photoKey: key, fileKey: key });

export function mediaKeysOf(fields: unknown): string[] {
  const keys = Object.values(keyFields.safeParse(fields ?? {}).data ?? {});
  return [...new Set(keys)].filter((named) => typeof named === 'string');
}
