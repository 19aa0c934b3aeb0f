import type { Db } from '@/db/openDb';
import type { TableName } from '@/db/schema';
import {
  refusalsTable,
  syncStateTable,
  uploadJobsTable,
  type RecordRefusal,
  type UploadJob,
  type UploadRefusal,
} from '@/db/sync/localTables';
import { listActiveUploads } from '@/db/sync/mediaBookkeeping';
import { countPushableRecords, listRefusedRecords } from '@/db/sync/pendingRecords';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { Instant } from '@/types/measures';
import type { RecordKind } from '@/types/records';

type Refusal =
  { subject: 'record'; reason: RecordRefusal } | { subject: 'file'; reason: UploadRefusal };

export type RefusedItem = Refusal & {
  kind: RecordKind;
  recordId: string;
  updatedAt: Instant;
  isDeleted: boolean;
};

export interface SyncBacklog {
  lastSyncAt: Instant | null;
  pendingRecordCount: number;
  pendingUploadCount: number;
  refusedItems: RefusedItem[];
  /** Everything that exists only on this phone: pending and refused records and files. */
  unsyncedCount: number;
}

export const SYNC_BACKLOG_TABLES: TableName[] = [
  ...RECORD_KINDS,
  'sync_state',
  'refusals',
  'upload_jobs',
];

export async function readSyncBacklog(db: Db): Promise<SyncBacklog> {
  const [lastSyncAt, pendingRecordCount, refusedRecords, uploads] = await Promise.all([
    syncStateTable.read(db, 'lastSyncAt'),
    countPushableRecords(db),
    listRefusedRecords(db),
    listActiveUploads(db),
  ]);
  const refusedItems = refusedRecords.map(({ record, reason }): RefusedItem => {
    const { kind, id: recordId, updatedAt, deletedAt } = record;
    return { subject: 'record', kind, recordId, updatedAt, isDeleted: deletedAt !== null, reason };
  });
  for (const { job, record } of uploads) {
    const { kind, recordId, refusal: reason } = job;
    if (!reason) continue;
    const { updatedAt } = record;
    refusedItems.push({ subject: 'file', kind, recordId, updatedAt, isDeleted: false, reason });
  }
  const pendingUploadCount = uploads.filter(({ job }) => !job.refusal).length;
  const unsyncedCount = pendingRecordCount + pendingUploadCount + refusedItems.length;
  return { lastSyncAt, pendingRecordCount, pendingUploadCount, refusedItems, unsyncedCount };
}

/** Makes the next sync send every refused record and file again. */
export async function clearRefusals(db: Db): Promise<void> {
  await refusalsTable.removeAll(db);
  const requeuedJobs = new Map<string, UploadJob>();
  for (const [jobId, job] of await uploadJobsTable.readAll(db)) {
    if (job.refusal) requeuedJobs.set(jobId, { ...job, refusal: null });
  }
  await uploadJobsTable.writeMany(db, requeuedJobs);
}
