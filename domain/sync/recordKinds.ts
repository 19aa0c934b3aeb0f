import { z } from 'zod';

import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import type { RecordKind } from '@/types/records';
import { keysOf } from '@/utils/keysOf';

/** The allow-list of synced tables. Every other table is local-only. */
export const RECORD_KINDS = keysOf<RecordKind>(RECORD_SCHEMAS);

/** The kinds with a `fileKey` field. Their files must open offline, so sync downloads them. */
export const DOCUMENT_KINDS = RECORD_KINDS.filter((kind) => {
  const schema = RECORD_SCHEMAS[kind];
  return schema instanceof z.ZodObject && 'fileKey' in schema.shape;
});

export function isRecordKind(name: string): name is RecordKind {
  return RECORD_KINDS.some((kind) => kind === name);
}
