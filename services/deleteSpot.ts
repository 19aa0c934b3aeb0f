import { listCatchesPlacedBySpot } from '@/db/logSummaries';
import { writeRecords, type Change } from '@/db/writeRecords';
import type { Position } from '@/types/measures';
import type { Spot } from '@/types/records';

import type { Phone } from './phone';

/**
 * Keeps the spot's trips and catches. A catch without a position of its own gets the spot's, so
 * that it stays on the map. Resolves to a function that undoes the deletion.
 */
export async function deleteSpot({ db }: Phone, spot: Spot): Promise<() => Promise<void>> {
  const catches = await listCatchesPlacedBySpot(db, spot.id);
  const setPositions = (position: Position | null) =>
    catches.map(({ id }): Change => ({ kind: 'catches', id, edit: { position } }));

  await writeRecords(db, [
    { kind: 'spots', id: spot.id, remove: true },
    ...setPositions({ lat: spot.lat, lon: spot.lon }),
  ]);
  return () => writeRecords(db, [{ kind: 'spots', id: spot.id, put: spot }, ...setPositions(null)]);
}
