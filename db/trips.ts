import { Q } from '@nozbe/watermelondb';

import { isDuringTrip, type ResolvedTrip } from '@/domain/log/tripRules';
import type { Instant } from '@/types/measures';
import type { Trip } from '@/types/records';
import { MINUTE_MS } from '@/utils/time';

import type { Db } from './openDb';
import { listRecords } from './readRecords';

/** How many overlapping trips `findTripAt` considers. */
const MAX_OVERLAPPING_TRIPS = 3;

export const IS_STARTED = Q.where('state', Q.notEq('planned'));

/**
 * Two phones can each start a session. The earlier one reads as ended when the later one started.
 * That end is never written, because it could overwrite the other phone's real end or drift track.
 */
async function resolveTrip(db: Db, trip: Trip): Promise<ResolvedTrip> {
  if (trip.state !== 'active') return { ...trip, isSuperseded: false };
  const [successor] = await listRecords(
    db,
    'trips',
    IS_STARTED,
    Q.where('start', Q.between(trip.start, db.clock.now())),
    Q.or(
      Q.where('start', Q.gt(trip.start)),
      Q.and(Q.where('state', 'active'), Q.where('id', Q.gt(trip.id))),
    ),
    Q.sortBy('start'),
    Q.take(1),
  );
  return successor
    ? { ...trip, state: 'ended', end: successor.start, isSuperseded: true }
    : { ...trip, isSuperseded: false };
}

/** Like `listRecords`, with superseded sessions read as ended. */
export async function listTrips(db: Db, ...clauses: Q.Clause[]): Promise<ResolvedTrip[]> {
  const trips = await listRecords(db, 'trips', ...clauses);
  return Promise.all(trips.map((trip) => resolveTrip(db, trip)));
}

export async function findTrip(db: Db, id: string): Promise<ResolvedTrip | null> {
  const [trip] = await listTrips(db, Q.where('id', id));
  return trip ?? null;
}

const listStoredActiveTrips = (db: Db) =>
  listTrips(db, Q.where('state', 'active'), Q.sortBy('start', Q.desc));

/** Returns the running session, if any. */
export async function findActiveTrip(db: Db): Promise<ResolvedTrip | null> {
  return (await listStoredActiveTrips(db)).find((trip) => !trip.isSuperseded) ?? null;
}

export async function listSupersededTrips(db: Db): Promise<ResolvedTrip[]> {
  return (await listStoredActiveTrips(db)).filter((trip) => trip.isSuperseded);
}

/** Returns planned trips, earliest first. */
export function listPlannedTrips(db: Db): Promise<ResolvedTrip[]> {
  return listTrips(db, Q.where('state', 'planned'), Q.sortBy('start'));
}

/** Returns the most recently started trip that includes `at`. */
export async function findTripAt(db: Db, at: Instant): Promise<ResolvedTrip | null> {
  const candidates = await listTrips(
    db,
    IS_STARTED,
    Q.where('start', Q.lt(at + MINUTE_MS)),
    Q.sortBy('start', Q.desc),
    Q.take(MAX_OVERLAPPING_TRIPS),
  );
  return candidates.find((trip) => isDuringTrip(trip, at)) ?? null;
}
