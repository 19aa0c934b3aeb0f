import { Q } from '@nozbe/watermelondb';

import { mediaKeysOf } from '@/domain/sync/mediaKeysOf';
import { DOCUMENT_KINDS, RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { RecordKind, Saved } from '@/types/records';

import type { Db } from '../openDb';
import { listRecords, queryLive } from '../readRecords';
import { readRecordPages } from '../recordPages';
import { getUploadJobId, uploadJobsTable, type UploadJob } from './localTables';

/**
 * Returns the jobs whose record still names their file. The others stay in the table, because a
 * newer edit from another phone can bring the record or its key back.
 */
export async function listActiveUploads(db: Db) {
  const jobs = [...(await uploadJobsTable.readAll(db)).values()];
  const uploads: { job: UploadJob; record: Saved<RecordKind> }[] = [];
  for (const kind of new Set(jobs.map((job) => job.kind))) {
    const jobsOfKind = jobs.filter((job) => job.kind === kind);
    const recordIds = jobsOfKind.map((job) => job.recordId);
    const records = await listRecords(db, kind, Q.where('id', Q.oneOf(recordIds)));
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const job of jobsOfKind) {
      const record = recordsById.get(job.recordId);
      if (record && mediaKeysOf(record).includes(job.mediaKey)) uploads.push({ job, record });
    }
  }
  return uploads;
}

/** Queues the upload of each file that a live record names and `serverKeys` lacks. */
export async function queueMissingUploads(db: Db, serverKeys: Set<string>): Promise<void> {
  for (const kind of RECORD_KINDS) {
    for await (const page of readRecordPages(db, kind)) {
      const jobs = page.flatMap(({ id: recordId, fields }) =>
        mediaKeysOf(fields)
          .filter((mediaKey) => !serverKeys.has(mediaKey))
          .map((mediaKey) => ({ kind, recordId, mediaKey, refusal: null })),
      );
      await uploadJobsTable.writeMany(db, new Map(jobs.map((job) => [getUploadJobId(job), job])));
    }
  }
}

/** Returns the media keys of the live records whose kind has a `fileKey` field. */
export async function listDocumentKeys(db: Db): Promise<string[]> {
  const records = await Promise.all(DOCUMENT_KINDS.map((kind) => listRecords(db, kind)));
  return records.flat().flatMap(mediaKeysOf);
}

export async function isMediaReferenced(db: Db, mediaKey: string): Promise<boolean> {
  const containsKey = Q.where('fields', Q.includes(mediaKey));
  const counts = RECORD_KINDS.map((kind) => queryLive(db, kind, containsKey).fetchCount());
  return (await Promise.all(counts)).some((count) => count > 0);
}

export async function isMediaInDraft(db: Db, mediaKey: string): Promise<boolean> {
  const drafts = db.database.get('drafts').query(Q.where('value', Q.includes(mediaKey)));
  return (await drafts.fetchCount()) > 0;
}
