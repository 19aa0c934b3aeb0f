// Bulk reads. They bypass the model cache, which would otherwise keep every row in memory.
import { Q } from '@nozbe/watermelondb';

import type { RecordFields, RecordKind, Saved, Version } from '@/types/records';
import type { ReportProgress } from '@/utils/progress';

import type { Db } from './openDb';
import { queryLive } from './readRecords';
import { readVersion } from './sync/rawRecords';

const PAGE_SIZE = 250;

export interface VersionedRecord<Kind extends RecordKind> extends Omit<Version, 'deletedAt'> {
  fields: RecordFields[Kind];
}

export function countRecords(db: Db, kind: RecordKind): Promise<number> {
  return queryLive(db, kind).fetchCount();
}

/** Yields every live record of `kind` in id order, so concurrent writes cannot shift the pages. */
export async function* readRecordPages<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
): AsyncGenerator<VersionedRecord<Kind>[]> {
  let lastId = '';
  while (true) {
    const clauses = [Q.where('id', Q.gt(lastId)), Q.sortBy('id'), Q.take(PAGE_SIZE)];
    const raws = await queryLive(db, kind, ...clauses).unsafeFetchRaw();
    if (raws.length === 0) return;
    lastId = raws.at(-1).id;
    yield raws.map((raw) => {
      const { id, updatedAt, editId } = readVersion(raw);
      return { id, updatedAt, editId, fields: JSON.parse(raw.fields) };
    });
  }
}

/** Like `listRecords`, but lets the screen update between pages. */
export async function readAllRecords<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  reportProgress: ReportProgress,
): Promise<Saved<Kind>[]> {
  const recordCount = await countRecords(db, kind);
  const records: Saved<Kind>[] = [];
  for await (const page of readRecordPages(db, kind)) {
    records.push(...page.map(({ id, updatedAt, fields }) => ({ ...fields, id, updatedAt })));
    await reportProgress(records.length / recordCount);
  }
  return records;
}

/** Returns the rows with one of `ids`, by id. A deleted record has `null` fields. */
export async function readVersions(db: Db, kind: RecordKind, ids: string[]) {
  const raws = await db.database
    .get(kind)
    .query(Q.where('id', Q.oneOf(ids)))
    .unsafeFetchRaw();
  return new Map<string, Version & { fields: unknown }>(
    raws.map((raw) => [raw.id, { ...readVersion(raw), fields: JSON.parse(raw.fields) }]),
  );
}
