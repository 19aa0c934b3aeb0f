import { Q, type Model } from '@nozbe/watermelondb';

import type { RecordFields, RecordKind, Saved } from '@/types/records';

import type { Db } from './openDb';

/** Hides deleted records. Every query of a record table starts here. */
export function queryLive(db: Db, kind: RecordKind, ...clauses: Q.Clause[]) {
  return db.database.get(kind).query(Q.where('deleted_at', null), ...clauses);
}

export function fieldsOf<Kind extends RecordKind>(row: Model): RecordFields[Kind] {
  return JSON.parse(String(row._getRaw('fields')));
}

export async function listRecords<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  ...clauses: Q.Clause[]
): Promise<Saved<Kind>[]> {
  const rows = await queryLive(db, kind, ...clauses).fetch();
  return rows.map((row) => ({
    ...fieldsOf<Kind>(row),
    id: row.id,
    updatedAt: Number(row._getRaw('edited_at')),
  }));
}

export async function findRecord<Kind extends RecordKind>(db: Db, kind: Kind, id: string) {
  const [record] = await listRecords(db, kind, Q.where('id', id));
  return record ?? null;
}
