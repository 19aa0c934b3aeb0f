import { Q, type Model } from '@nozbe/watermelondb';

import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import { diffMediaKeys } from '@/domain/sync/diffMediaKeys';
import { isNewer } from '@/domain/sync/isNewer';
import type { Instant } from '@/types/measures';
import type { RecordFields, RecordKind, Version } from '@/types/records';

import type { Db } from './openDb';
import { prepareRow } from './prepareRow';
import { fieldsOf } from './readRecords';
import { lookupCells } from './schema';
import {
  getUploadJobId,
  releasedMediaTable,
  uploadJobsTable,
  type UploadJob,
} from './sync/localTables';
import { readVersion } from './sync/rawRecords';
import { estimateServerTime } from './sync/serverClock';

/** The version of a restored record. The record keeps it, and loses to a newer stored one. */
type RestoredVersion = Pick<Version, 'updatedAt' | 'editId'>;

type ChangeOf<Kind extends RecordKind> = { kind: Kind; id: string } & (
  | /** Creates the record, or replaces it, which also undoes a delete. */
    { put: RecordFields[Kind]; version?: RestoredVersion }
    /** Changes the named fields only. A record deleted meanwhile stays deleted. */
  | { edit: Partial<RecordFields[Kind]> }
  | { remove: true }
);
export type Change = { [Kind in RecordKind]: ChangeOf<Kind> }[RecordKind];

/** A validated change. Fields are `null` for a record that is deleted or does not exist yet. */
interface RecordEdit {
  kind: RecordKind;
  id: string;
  row: Model | undefined;
  previousFields: RecordFields[RecordKind] | null;
  nextFields: RecordFields[RecordKind] | null;
  version?: RestoredVersion;
}

/** Returns the existing rows, keyed by `kind/id`. */
async function fetchRows(db: Db, changes: Change[]): Promise<Map<string, Model>> {
  const rows = new Map<string, Model>();
  for (const kind of new Set(changes.map((change) => change.kind))) {
    const ids = changes.filter((change) => change.kind === kind).map(({ id }) => id);
    const query = db.database.get(kind).query(Q.where('id', Q.oneOf(ids)));
    for (const row of await query.fetch()) rows.set(`${kind}/${row.id}`, row);
  }
  return rows;
}

/** Throws if the result is invalid. Returns `null` if `change` leaves the record as it is. */
function validateChange(change: Change, row: Model | undefined): RecordEdit | null {
  const { kind, id } = change;
  const previousFields = row?._getRaw('deleted_at') === null ? fieldsOf(row) : null;
  if (!previousFields && !('put' in change)) return null;
  if ('remove' in change) return { kind, id, row, previousFields, nextFields: null };

  const mergedFields = { ...previousFields, ...('put' in change ? change.put : change.edit) };
  const parsedFields = RECORD_SCHEMAS[kind].parse(mergedFields);
  // A saved record may be put back as it was read, and its id and stamp have columns of their own.
  const nextFields = { ...mergedFields, ...parsedFields, id: undefined, updatedAt: undefined };
  const version = 'put' in change ? change.version : undefined;
  if (version) {
    const isSuperseded = row && !isNewer(version, readVersion(row._raw));
    return isSuperseded ? null : { kind, id, row, previousFields, nextFields, version };
  }
  const isUnchanged =
    previousFields && JSON.stringify(nextFields) === JSON.stringify(previousFields);
  return isUnchanged ? null : { kind, id, row, previousFields, nextFields };
}

function prepareRecordRow(db: Db, edit: RecordEdit, serverTime: Instant) {
  const { kind, id, row, nextFields, version } = edit;
  const editedAt =
    version?.updatedAt ?? Math.max(serverTime, Number(row?._getRaw('edited_at') ?? 0) + 1);
  return prepareRow(db, kind, id, row, {
    fields: nextFields && JSON.stringify(nextFields),
    edited_at: editedAt,
    edit_id: version?.editId ?? db.newId(),
    deleted_at: nextFields ? null : editedAt,
    ...lookupCells(kind, nextFields),
  });
}

function collectMediaChanges(edits: RecordEdit[], now: Instant) {
  const uploadJobs = new Map<string, UploadJob>();
  const releasedMedia = new Map<string, Instant>();
  for (const { kind, id, previousFields, nextFields } of edits) {
    const { addedKeys, removedKeys } = diffMediaKeys(previousFields, nextFields);
    for (const mediaKey of addedKeys) {
      const job = { kind, recordId: id, mediaKey, refusal: null };
      uploadJobs.set(getUploadJobId(job), job);
    }
    for (const mediaKey of removedKeys) releasedMedia.set(mediaKey, now);
  }
  return { uploadJobs, releasedMedia };
}

/**
 * Validates `changes` and saves all of them or none, marked as pending. Pass one change per record.
 * A newly named media file is queued for upload in the same batch, so store the file first.
 */
export function writeRecords(db: Db, changes: Change[]): Promise<void> {
  return db.database.write(async () => {
    const [rows, serverTime] = await Promise.all([fetchRows(db, changes), estimateServerTime(db)]);
    const edits = changes.flatMap(
      (change) => validateChange(change, rows.get(`${change.kind}/${change.id}`)) ?? [],
    );
    const { uploadJobs, releasedMedia } = collectMediaChanges(edits, db.clock.now());
    const prepareUploadRows = await uploadJobsTable.planWrites(db, uploadJobs);
    const prepareReleaseRows = await releasedMediaTable.planWrites(db, releasedMedia);

    // Preparing a row mutates its cached copy, so it comes after everything that can throw.
    await db.database.batch([
      ...edits.map((edit) => prepareRecordRow(db, edit, serverTime)),
      ...prepareUploadRows(),
      ...prepareReleaseRows(),
    ]);
  });
}
