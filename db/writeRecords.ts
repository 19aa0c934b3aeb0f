import { Q, type Model } from '@nozbe/watermelondb';

import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import type { RecordFields, RecordKind } from '@/types/records';

import type { Db } from './openDb';
import { prepareRow } from './prepareRow';
import { fieldsOf } from './readRecords';
import { lookupCells } from './schema';

type ChangeOf<Kind extends RecordKind> = { kind: Kind; id: string } & (
  | /** Creates the record, or replaces it, which also undoes a delete. */
    { put: RecordFields[Kind] }
    /** Changes the named fields only. A record deleted meanwhile stays deleted. */
  | { edit: Partial<RecordFields[Kind]> }
  | { remove: true }
);
export type Change = { [Kind in RecordKind]: ChangeOf<Kind> }[RecordKind];

/** The cells that a change sets, or `null` if it leaves the record as it is. */
function changedCells<Kind extends RecordKind>(
  change: ChangeOf<Kind>,
  row: Model | undefined,
  stamp: number,
) {
  const present = row?._getRaw('deleted_at') === null ? fieldsOf<Kind>(row) : null;
  if (!present && !('put' in change)) return null;
  if ('remove' in change)
    return { fields: null, deleted_at: stamp, ...lookupCells(change.kind, null) };

  const wanted = { ...present, ...('put' in change ? change.put : change.edit) };
  const checked = RECORD_SCHEMAS[change.kind].parse(wanted);
  // A saved record may be put back as it was read, and its id and stamp have columns of their own.
  const fields = JSON.stringify({ ...wanted, ...checked, id: undefined, updatedAt: undefined });
  if (present && fields === JSON.stringify(present)) return null;
  return { fields, deleted_at: null, ...lookupCells(change.kind, checked) };
}

/** Checks a change, and returns the step that prepares its row, if there is anything to save. */
function plan(db: Db, change: Change, row: Model | undefined): (() => Model)[] {
  const stamp = Math.max(db.clock.now(), Number(row?._getRaw('edited_at') ?? 0) + 1);
  const changed = changedCells(change, row, stamp);
  if (!changed) return [];
  const cells = { ...changed, edited_at: stamp, edit_id: db.newId() };
  return [() => prepareRow(db, change.kind, change.id, row, cells)];
}

/** Checks the changes and saves all of them or none, marked as pending. One change a record. */
export function writeRecords(db: Db, changes: Change[]): Promise<void> {
  return db.database.write(async () => {
    const rows = new Map<string, Model>();
    for (const kind of new Set(changes.map((change) => change.kind))) {
      const ids = changes.filter((change) => change.kind === kind).map(({ id }) => id);
      for (const row of await db.database
        .get(kind)
        .query(Q.where('id', Q.oneOf(ids)))
        .fetch()) {
        rows.set(`${kind}/${row.id}`, row);
      }
    }
    // Preparing a row alters its cached copy, so every change is checked before any is prepared.
    const steps = changes.flatMap((change) =>
      plan(db, change, rows.get(`${change.kind}/${change.id}`)),
    );
    await db.database.batch(steps.map((step) => step()));
  });
}
