import {
  deleteImportEntry,
  getUndoBatchKey,
  importsTable,
  listImports,
  undoBatchesTable,
} from '@/db/importHistory';
import type { Db } from '@/db/openDb';
import { writeRecords, type Change } from '@/db/writeRecords';
import type { CatchUpdate, ImportPlan } from '@/domain/transfer/records/planImport';
import type { ImportHistoryEntry } from '@/types/transfer';
import { keysOf } from '@/utils/keysOf';
import type { ReportProgress } from '@/utils/progress';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const BATCH_SIZE = 250;
const MAX_HISTORY_LENGTH = 10;

interface ReversibleChange {
  change: Change;
  inverse: Change;
}

function pairWithRemoval(change: Change): ReversibleChange {
  return { change, inverse: { kind: change.kind, id: change.id, remove: true } as Change };
}

function convertUpdate({ saved, edit }: CatchUpdate): ReversibleChange {
  const target = { kind: 'catches', id: saved.id } as const;
  if (edit.count === 0)
    return { change: { ...target, remove: true }, inverse: { ...target, put: saved } };
  const previousValues = Object.fromEntries(keysOf(edit).map((field) => [field, saved[field]]));
  return { change: { ...target, edit }, inverse: { ...target, edit: previousValues } };
}

/** A record comes after those that it refers to, so an interrupted import has no broken links. */
function listChanges({ spots, trips, catches, updates }: ImportPlan): ReversibleChange[] {
  return [
    ...spots.map((spot) => pairWithRemoval({ kind: 'spots', id: spot.id, put: spot })),
    ...trips.map(({ id, fields }) => pairWithRemoval({ kind: 'trips', id, put: fields })),
    ...catches.map(({ id, fields }) => pairWithRemoval({ kind: 'catches', id, put: fields })),
    ...updates.map(convertUpdate),
  ];
}

/**
 * Writes `plan` in batches. Each batch's undo data is stored first, so an interrupted import can
 * be undone, or finished by importing the file again.
 */
export async function commitImport(
  db: Db,
  fileName: string,
  plan: ImportPlan,
  reportProgress: ReportProgress,
): Promise<ImportHistoryEntry> {
  const batches = splitIntoChunks(listChanges(plan), BATCH_SIZE);
  const earlierEntries = await listImports(db);
  const entry: ImportHistoryEntry = {
    id: db.newId(),
    fileName,
    // The history is ordered by this stamp, even if the clock was set back.
    importedAt: Math.max(db.clock.now(), (earlierEntries[0]?.importedAt ?? 0) + 1),
    counts: { catches: plan.catches.length, trips: plan.trips.length, spots: plan.spots.length },
    batchCount: batches.length,
    isComplete: false,
  };
  await importsTable.write(db, entry.id, entry);

  for (const [batchIndex, batch] of batches.entries()) {
    await reportProgress(batchIndex / entry.batchCount);
    await undoBatchesTable.write(
      db,
      getUndoBatchKey(entry.id, batchIndex),
      batch.map(({ inverse }) => inverse),
    );
    await writeRecords(
      db,
      batch.map(({ change }) => change),
    );
  }

  const completeEntry = { ...entry, isComplete: true };
  await importsTable.write(db, entry.id, completeEntry);
  for (const expiredEntry of earlierEntries.slice(MAX_HISTORY_LENGTH - 1)) {
    await deleteImportEntry(db, expiredEntry);
  }
  return completeEntry;
}
