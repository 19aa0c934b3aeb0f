import type { CatchFields, Trip, TripFields } from '@/types/records';
import { createMultimap } from '@/utils/createMultimap';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { isDuringTrip } from '../../log/tripRules';
import type { ImportedTrip } from './buildRecords';

/** A longer "trip" is a whole season or a typing error, and adopts no catches. */
const MAX_ADOPTING_TRIP_MS = 31 * DAY_MS;

type TripSpan = Pick<TripFields, 'start' | 'end'> & { id: string };

function getTripKey({ start, end, spotId }: TripFields): string {
  return [Math.floor(start / MINUTE_MS), end && Math.floor(end / MINUTE_MS), spotId].join('|');
}

/** Separates the new trips from those that are already saved, under the same id or times. */
export function planTrips(importedTrips: ImportedTrip[], savedTrips: Trip[]) {
  const savedIdsByKey = new Map(savedTrips.map((trip) => [getTripKey(trip), trip.id]));
  /** From a trip id in the file to the id that the trip has after the import. */
  const finalIds = new Map(savedTrips.map(({ id }) => [id, id]));
  const newTrips: ImportedTrip[] = [];
  for (const trip of importedTrips) {
    const savedId = finalIds.get(trip.id) ?? savedIdsByKey.get(getTripKey(trip.fields));
    finalIds.set(trip.id, savedId ?? trip.id);
    if (!savedId) newTrips.push(trip);
  }
  return { newTrips, finalIds };
}

/** Returns a function that finds the ended trip during which a catch was made. */
export function createTripFinder(trips: TripSpan[]) {
  const listTripsOnDay = createMultimap<number, TripSpan>();
  for (const trip of trips) {
    if (trip.end === null || trip.end - trip.start > MAX_ADOPTING_TRIP_MS) continue;
    for (let day = Math.floor(trip.start / DAY_MS); day <= trip.end / DAY_MS; day++) {
      listTripsOnDay(day).push(trip);
    }
  }
  return ({ caughtAt }: CatchFields): string | null =>
    listTripsOnDay(Math.floor(caughtAt / DAY_MS)).find((trip) => isDuringTrip(trip, caughtAt))
      ?.id ?? null;
}
