import { SPECIES } from '@/data/species';
import { readForecast } from '@/db/forecasts';
import type { Db } from '@/db/openDb';
import { findRecord } from '@/db/readRecords';
import { snapshotAt } from '@/domain/bite/conditions';
import type { Place } from '@/domain/water/waterTemperature';
import type { Instant } from '@/types/measures';
import type { CatchFields, ConditionsSnapshot, Spot } from '@/types/records';

/** The fields that locate a catch or a trip. */
export type RecordLocation = Pick<CatchFields, 'spotId' | 'timeZone'> &
  Partial<Pick<CatchFields, 'position' | 'speciesId'>>;

/** Returns the record's spot, or else its position with the species' usual kind of water. */
export function getConditionsPlace(
  { position, speciesId, timeZone }: RecordLocation,
  spot: Spot | null,
): Place | null {
  if (spot) return spot;
  if (!position) return null;
  return { ...position, timeZone, water: speciesId ? SPECIES[speciesId].waters[0] : 'lake' };
}

/**
 * Returns the conditions at `location` and `at` from data on the phone, or `null` without a place.
 * Readings that the cached forecast does not cover are `null`.
 */
export async function captureConditions(
  db: Db,
  location: RecordLocation,
  at: Instant,
): Promise<ConditionsSnapshot | null> {
  const spot = location.spotId ? await findRecord(db, 'spots', location.spotId) : null;
  const place = getConditionsPlace(location, spot);
  return place && snapshotAt(place, spot && (await readForecast(db, spot)), at);
}
