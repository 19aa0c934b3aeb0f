import type { Db } from '@/db/openDb';
import { writeRecords, type Change } from '@/db/writeRecords';

import type { SampleData } from './createSampleData';

/** The changes that create every record of a sample. */
export function listSampleChanges({ spots, lures, trips, catches }: SampleData): Change[] {
  return [
    ...spots.map((spot): Change => ({ kind: 'spots', id: spot.id, put: spot })),
    ...lures.map((lure): Change => ({ kind: 'lures', id: lure.id, put: lure })),
    ...trips.map((trip): Change => ({ kind: 'trips', id: trip.id, put: trip })),
    ...catches.map((fish): Change => ({ kind: 'catches', id: fish.id, put: fish })),
  ];
}

export function writeSampleData(db: Db, sample: SampleData): Promise<void> {
  return writeRecords(db, listSampleChanges(sample));
}
