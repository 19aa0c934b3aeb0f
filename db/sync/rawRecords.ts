// Converts between a database row and a record as the API carries it.
import type { DirtyRaw } from '@nozbe/watermelondb';

import type { SyncRecord } from '@/domain/api/sync';
import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import type { RecordKind, Version } from '@/types/records';

import { lookupCells } from '../schema';

export type OutgoingRecord = SyncRecord & { kind: RecordKind };

export function readVersion(raw: DirtyRaw): Version {
  return { id: raw.id, updatedAt: raw.edited_at, editId: raw.edit_id, deletedAt: raw.deleted_at };
}

export function readFields(raw: DirtyRaw): SyncRecord['fields'] {
  return raw.fields === null ? null : JSON.parse(raw.fields);
}

export function convertRawToRecord(kind: RecordKind, raw: DirtyRaw): OutgoingRecord {
  return { kind, ...readVersion(raw), fields: readFields(raw) };
}

/** Returns `null` if this release cannot read the fields, as with a species added in a later one. */
export function convertRecordToRaw(kind: RecordKind, record: SyncRecord): DirtyRaw | null {
  const { id, updatedAt, editId, deletedAt, fields } = record;
  const parsedFields = RECORD_SCHEMAS[kind].safeParse(fields).data ?? null;
  if (deletedAt === null && !parsedFields) return null;
  return {
    id,
    edited_at: updatedAt,
    edit_id: editId,
    deleted_at: deletedAt,
    fields: fields && JSON.stringify(fields),
    ...lookupCells(kind, parsedFields),
  };
}
