import type { SyncRecord } from '@/domain/api/sync';

/** A record of any kind holds a file by naming its key in one of these fields. */
const KEY_FIELDS = ['photoKey', 'fileKey'];

export function mediaKeysOf(fields: SyncRecord['fields']): string[] {
  return KEY_FIELDS.map((name) => fields?.[name]).filter((key) => typeof key === 'string');
}
