import { Q } from '@nozbe/watermelondb';

import { getTripRange, type TripTimes } from '@/domain/log/tripRules';
import { FISH_IDS, type FishId } from '@/types/guideIds';
import type { Catch } from '@/types/records';

import type { Db } from './openDb';
import { listRecords } from './readRecords';

export type PersonalBest = Catch & { speciesId: FishId; lengthCm: number };

/** Returns the catches of the given trips, newest first. */
export async function listTripCatches(db: Db, tripIds: string[]): Promise<Catch[]> {
  const catches = await listRecords(db, 'catches', Q.where('trip_id', Q.oneOf(tripIds)));
  return catches.sort((a, b) => b.caughtAt - a.caughtAt);
}

/** Returns the catches within `times` that belong to no trip. */
export function listUnassignedCatches(db: Db, times: TripTimes): Promise<Catch[]> {
  return listRecords(
    db,
    'catches',
    Q.where('trip_id', null),
    Q.where('caught_at', Q.between(...getTripRange(times))),
  );
}

/** Returns the longest catch of a species. Of equal lengths, the earliest wins. */
export async function findPersonalBest(db: Db, speciesId: FishId): Promise<PersonalBest | null> {
  const [longest] = await listRecords(
    db,
    'catches',
    Q.where('species_id', speciesId),
    Q.where('length_cm', Q.gt(0)),
    Q.sortBy('length_cm', Q.desc),
    Q.sortBy('caught_at'),
    Q.take(1),
  );
  return longest?.lengthCm ? { ...longest, speciesId, lengthCm: longest.lengthCm } : null;
}

export async function listPersonalBests(db: Db): Promise<PersonalBest[]> {
  const bests = await Promise.all(FISH_IDS.map((speciesId) => findPersonalBest(db, speciesId)));
  return bests.filter((best) => best !== null);
}
