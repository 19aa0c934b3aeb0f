import { Q } from '@nozbe/watermelondb';

import type { ImportHistoryEntry } from '@/types/transfer';

import type { Db } from './openDb';
import { queryLive } from './readRecords';
import { shelf } from './shelf';
import type { Change } from './writeRecords';

export const importsTable = shelf<ImportHistoryEntry>('imports');
/** The changes that revert one batch of an import, under the key from `getUndoBatchKey`. */
export const undoBatchesTable = shelf<Change[]>('import_undo_batches');

export function getUndoBatchKey(importId: string, batchIndex: number): string {
  return `${importId}-${batchIndex}`;
}

/** Newest first. */
export async function listImports(db: Db): Promise<ImportHistoryEntry[]> {
  return [...(await importsTable.readAll(db)).values()].sort((a, b) => b.importedAt - a.importedAt);
}

/** Deletes the history entry and its undo data. The imported records stay. */
export async function deleteImportEntry(
  db: Db,
  { id, batchCount }: ImportHistoryEntry,
): Promise<void> {
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    await undoBatchesTable.remove(db, getUndoBatchKey(id, batchIndex));
  }
  await importsTable.remove(db, id);
}

export function listCatchIdsInTrips(db: Db, tripIds: string[]): Promise<string[]> {
  return queryLive(db, 'catches', Q.where('trip_id', Q.oneOf(tripIds))).fetchIds();
}

/** Returns those of `spotIds` that a live trip or catch refers to. */
export async function listUsedSpotIds(db: Db, spotIds: string[]): Promise<Set<string>> {
  const queries = (['trips', 'catches'] as const).map((kind) =>
    queryLive(db, kind, Q.where('spot_id', Q.oneOf(spotIds))).unsafeFetchRaw(),
  );
  return new Set((await Promise.all(queries)).flat().map((raw) => raw.spot_id));
}
