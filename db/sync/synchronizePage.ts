import type { DirtyRaw } from '@nozbe/watermelondb';
import { synchronize, type SyncTableChangeSet } from '@nozbe/watermelondb/sync';

import { FIRST_CURSOR, type PullReply, type SyncRecord } from '@/domain/api/sync';
import { diffMediaKeys } from '@/domain/sync/diffMediaKeys';
import { isNewer } from '@/domain/sync/isNewer';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { Instant } from '@/types/measures';
import type { RecordKind } from '@/types/records';

import type { Db } from '../openDb';
import { releasedMediaTable } from './localTables';
import {
  convertRawToRecord,
  convertRecordToRaw,
  readFields,
  readVersion,
  type OutgoingRecord,
} from './rawRecords';
import { restampFutureEdits, updateClockOffset } from './serverClock';

type ChangeSet = Partial<Record<RecordKind, SyncTableChangeSet>>;

export interface SyncEndpoints {
  pullPage(cursor: number): Promise<PullReply>;
  /** Resolves to the ids that stay pending. It is called only after the last page. */
  pushRecords?(records: OutgoingRecord[]): Promise<string[]>;
}

/** Skips records of a kind, or with values, that only a later release knows. */
function buildChangeSet(records: SyncRecord[]): ChangeSet {
  const changes: ChangeSet = {};
  for (const kind of RECORD_KINDS) {
    const updated = records
      .filter((record) => record.kind === kind)
      .flatMap((record) => convertRecordToRaw(kind, record) ?? []);
    changes[kind] = { created: [], updated, deleted: [] };
  }
  return changes;
}

/** The library passes the changes of every table, including the local-only ones. */
function listOutgoingRecords(changes: ChangeSet): OutgoingRecord[] {
  return RECORD_KINDS.flatMap((kind) => {
    const { created = [], updated = [] } = changes[kind] ?? {};
    return [...created, ...updated].map((raw) => convertRawToRecord(kind, raw));
  });
}

/** One call of the library's `synchronize`: applies one page, and after the last one pushes. */
export async function synchronizePage(db: Db, { pullPage, pushRecords }: SyncEndpoints) {
  let hasMore = false;
  const releasedMedia = new Map<string, Instant>();

  await synchronize({
    database: db.database,
    migrationsEnabledAtVersion: 1,
    sendCreatedAsUpdated: true,

    async pullChanges({ lastPulledAt, migration }) {
      const requestedAt = db.clock.now();
      const reply = await pullPage(lastPulledAt && !migration ? lastPulledAt : FIRST_CURSOR);
      await updateClockOffset(db, reply.serverTime, requestedAt);
      await restampFutureEdits(db, reply.serverTime);
      hasMore = reply.hasMore;
      return { changes: buildChangeSet(reply.records), timestamp: reply.cursor };
    },

    // Replaces the library's default, in which locally changed columns win whatever their age.
    conflictResolver(_table, local, remote): DirtyRaw {
      const isPending = local._status !== 'synced';
      if (isPending && isNewer(readVersion(local), readVersion(remote))) return { ...local };
      for (const mediaKey of diffMediaKeys(readFields(local), readFields(remote)).removedKeys) {
        releasedMedia.set(mediaKey, db.clock.now());
      }
      return { ...remote, _status: 'synced', _changed: '' };
    },

    pushChanges:
      pushRecords &&
      (async ({ changes }) => {
        const records = listOutgoingRecords(changes);
        const pendingIds = hasMore ? records.map(({ id }) => id) : await pushRecords(records);
        const pendingIdsByTable = RECORD_KINDS.map((kind) => [kind, pendingIds]);
        return { experimentalRejectedIds: Object.fromEntries(pendingIdsByTable) };
      }),
  });

  if (releasedMedia.size > 0) await releasedMediaTable.writeMany(db, releasedMedia);
  return { hasMore };
}
