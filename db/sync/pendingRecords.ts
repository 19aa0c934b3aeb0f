import { Q } from '@nozbe/watermelondb';

import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { RecordKind } from '@/types/records';
import { sum } from '@/utils/maths';

import type { Db } from '../openDb';
import { refusalsTable, type RecordRefusal } from './localTables';
import { convertRawToRecord, type OutgoingRecord } from './rawRecords';

/** Selects the rows whose latest edit the server has not accepted, tombstones included. */
export function queryPending(db: Db, kind: RecordKind, ...clauses: Q.Clause[]) {
  const isPending = Q.where('_status', Q.oneOf(['created', 'updated']));
  return db.database.get(kind).query(isPending, ...clauses);
}

async function listPendingRecords(db: Db, clause: Q.Clause): Promise<OutgoingRecord[]> {
  const recordsByKind = RECORD_KINDS.map(async (kind) => {
    const rows = await queryPending(db, kind, clause).fetch();
    return rows.map((row) => convertRawToRecord(kind, row._raw));
  });
  return (await Promise.all(recordsByKind)).flat();
}

async function buildNotRefusedClause(db: Db): Promise<Q.Clause> {
  const refusals = await refusalsTable.readAll(db);
  return Q.where('edit_id', Q.notIn([...refusals.keys()]));
}

export function listPendingIds(db: Db, kind: RecordKind): Promise<string[]> {
  return queryPending(db, kind).fetchIds();
}

/** A record is pushable if it is pending and the server has not refused its latest edit. */
export async function countPushableRecords(db: Db): Promise<number> {
  const clause = await buildNotRefusedClause(db);
  const counts = RECORD_KINDS.map((kind) => queryPending(db, kind, clause).fetchCount());
  return sum(await Promise.all(counts));
}

export async function listPushableRecords(db: Db): Promise<OutgoingRecord[]> {
  return listPendingRecords(db, await buildNotRefusedClause(db));
}

export async function listRefusedRecords(
  db: Db,
): Promise<{ record: OutgoingRecord; reason: RecordRefusal }[]> {
  const refusals = await refusalsTable.readAll(db);
  const records = await listPendingRecords(db, Q.where('edit_id', Q.oneOf([...refusals.keys()])));
  return records.flatMap((record) => {
    const reason = refusals.get(record.editId);
    return reason ? [{ record, reason }] : [];
  });
}
