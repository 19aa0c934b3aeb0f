import {
  getUndoBatchKey,
  importsTable,
  listCatchIdsInTrips,
  listUsedSpotIds,
  undoBatchesTable,
} from '@/db/importHistory';
import type { Db } from '@/db/openDb';
import { writeRecords, type Change } from '@/db/writeRecords';
import type { RecordKind } from '@/types/records';
import type { ImportHistoryEntry } from '@/types/transfer';
import type { ReportProgress } from '@/utils/progress';

async function revertBatch(db: Db, inverses: Change[]): Promise<void> {
  const listInverses = (kind: RecordKind) => inverses.filter((change) => change.kind === kind);
  const listIds = (kind: RecordKind) => listInverses(kind).map(({ id }) => id);
  await writeRecords(db, listInverses('catches'));

  const remainingCatchIds = await listCatchIdsInTrips(db, listIds('trips'));
  const unlinks = remainingCatchIds.map((id): Change => ({
    kind: 'catches',
    id,
    edit: { tripId: null },
  }));
  await writeRecords(db, [...unlinks, ...listInverses('trips')]);

  const usedSpotIds = await listUsedSpotIds(db, listIds('spots'));
  await writeRecords(
    db,
    listInverses('spots').filter(({ id }) => !usedSpotIds.has(id)),
  );
}

/**
 * Removes what an import added and reverts what it changed. Records made since then stay, with any
 * imported spot that they use. Undo imports newest first, since one can build on another.
 */
export async function undoImport(
  db: Db,
  entry: ImportHistoryEntry,
  reportProgress: ReportProgress,
): Promise<void> {
  for (let batchIndex = entry.batchCount - 1; batchIndex >= 0; batchIndex--) {
    await reportProgress(1 - (batchIndex + 1) / entry.batchCount);
    const batchKey = getUndoBatchKey(entry.id, batchIndex);
    await revertBatch(db, (await undoBatchesTable.read(db, batchKey)) ?? []);
    await undoBatchesTable.remove(db, batchKey);
  }
  await importsTable.remove(db, entry.id);
}
