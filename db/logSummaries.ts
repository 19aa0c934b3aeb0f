import { Q } from '@nozbe/watermelondb';

import type { CatchSummary, TripSummary } from '@/domain/spots/spotRecords';
import { FISH_IDS, type FishId } from '@/types/guideIds';
import type { Catch } from '@/types/records';

import type { Db } from './openDb';
import { listRecords, queryLive } from './readRecords';

const FISH_ID_BY_TEXT = new Map<string, FishId>(FISH_IDS.map((id) => [id, id]));

/** Newest first. Reads lookup columns only, which saves parsing thousands of records. */
export async function listCatchSummaries(db: Db): Promise<CatchSummary[]> {
  const rows = await queryLive(db, 'catches', Q.sortBy('caught_at', Q.desc)).unsafeFetchRaw();
  return rows.map((row) => ({
    id: row.id,
    tripId: row.trip_id,
    spotId: row.spot_id,
    speciesId: FISH_ID_BY_TEXT.get(row.species_id) ?? null,
    localDate: row.local_date,
    fishCount: row.fish_count,
    position: row.lat === null ? null : { lat: row.lat, lon: row.lon },
  }));
}

export async function listEndedTripSummaries(db: Db): Promise<TripSummary[]> {
  const rows = await queryLive(db, 'trips', Q.where('state', 'ended')).unsafeFetchRaw();
  return rows.map((row) => ({ id: row.id, spotId: row.spot_id, localDate: row.local_date }));
}

/** Returns the catches whose only place is the spot. */
export function listCatchesPlacedBySpot(db: Db, spotId: string): Promise<Catch[]> {
  return listRecords(db, 'catches', Q.where('spot_id', spotId), Q.where('lat', null));
}

/** Newest first. */
export function listCatchesById(db: Db, ids: string[]): Promise<Catch[]> {
  return listRecords(db, 'catches', Q.where('id', Q.oneOf(ids)), Q.sortBy('caught_at', Q.desc));
}
