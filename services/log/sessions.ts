import { SPECIES } from '@/data/species';
import { listTripCatches, listUnassignedCatches } from '@/db/catches';
import type { Db } from '@/db/openDb';
import { findRecord } from '@/db/readRecords';
import { shelf } from '@/db/shelf';
import { findActiveTrip } from '@/db/trips';
import { writeRecords, type Change } from '@/db/writeRecords';
import { modelAt } from '@/domain/bite/modelAt';
import { scoreAt } from '@/domain/bite/score';
import { surveySite } from '@/domain/bite/site';
import { getLastActivity, SESSION_IDLE_TIMEOUT_MS, type TripTimes } from '@/domain/log/tripRules';
import type { FishId } from '@/types/guideIds';
import type { Instant } from '@/types/measures';
import type { Spot, Trip, TripFields } from '@/types/records';
import { localDateOf } from '@/utils/localTime';

import { readSpotForecast } from '../readSpotForecast';
import { captureConditions } from './captureConditions';
import type { LogContext } from './logContext';

/** When the angler last confirmed that a session was still running, by trip id. */
const confirmations = shelf<Instant>('session_confirmations');
const pendingStarts = new WeakMap<Db, Promise<StartedSession>>();

export interface SessionOptions {
  spotId: string | null;
  targetSpeciesId: FishId | null;
  /** Used only without a spot. */
  timeZone: string;
  notes?: string;
  /** The planned trip that becomes the session. */
  plannedTripId?: string;
}

interface StartedSession {
  tripId: string;
  /** If set, `tripId` is a session that was running before, and nothing was written. */
  wasRunning: boolean;
}

async function predictScore(db: Db, spot: Spot, speciesId: FishId, at: Instant) {
  const model = modelAt(SPECIES[speciesId], spot);
  if (!model) return null;
  const site = surveySite(spot, await readSpotForecast(db, spot), localDateOf(at, spot.timeZone));
  return scoreAt(site, model, at);
}

async function createSession(
  { db, clock, newId }: LogContext,
  options: SessionOptions,
): Promise<StartedSession> {
  const activeTrip = await findActiveTrip(db);
  if (activeTrip) return { tripId: activeTrip.id, wasRunning: true };

  const { spotId, targetSpeciesId, notes = '', plannedTripId: tripId = newId() } = options;
  const spot = spotId ? await findRecord(db, 'spots', spotId) : null;
  const start = clock.now();
  const trip: TripFields = {
    state: 'active',
    spotId,
    targetSpeciesId,
    start,
    end: null,
    timeZone: spot?.timeZone ?? options.timeZone,
    conditions: await captureConditions(db, options, start),
    predictedScore:
      spot && targetSpeciesId && (await predictScore(db, spot, targetSpeciesId, start)),
    luresFished: null,
    driftTrack: null,
    notes,
  };
  await writeRecords(db, [{ kind: 'trips', id: tripId, put: trip }]);
  return { tripId, wasRunning: false };
}

/** Starts a session now, unless one is running. Concurrent calls share one result. */
export function startSession(phone: LogContext, options: SessionOptions): Promise<StartedSession> {
  const pendingStart =
    pendingStarts.get(phone.db) ??
    createSession(phone, options).finally(() => pendingStarts.delete(phone.db));
  pendingStarts.set(phone.db, pendingStart);
  return pendingStart;
}

/** Returns the changes that assign to `tripId` the catches within `times` that have no trip. */
export async function prepareCatchAssignments(
  db: Db,
  tripId: string,
  times: TripTimes,
): Promise<Change[]> {
  const catches = await listUnassignedCatches(db, times);
  return catches.map(({ id }) => ({ kind: 'catches', id, edit: { tripId } }));
}

/** Ends `trip` at `fields.end`, which defaults to now. */
export async function endSession(
  { db, clock }: LogContext,
  trip: Pick<Trip, 'id' | 'start'>,
  fields: Partial<Pick<TripFields, 'end' | 'luresFished' | 'notes'>> = {},
): Promise<void> {
  // The clock can have been set back since the start.
  const end = Math.max(trip.start, fields.end ?? clock.now());
  await writeRecords(db, [
    { kind: 'trips', id: trip.id, edit: { ...fields, state: 'ended', end } },
    ...(await prepareCatchAssignments(db, trip.id, { start: trip.start, end })),
  ]);
  await confirmations.remove(db, trip.id);
}

/** Returns the catches of the active `trip`, and the time after which it counts as forgotten. */
export async function readSessionActivity(db: Db, trip: Trip) {
  const [catches, confirmedAt] = await Promise.all([
    listTripCatches(db, [trip.id]),
    confirmations.read(db, trip.id),
  ]);
  const lastActiveAt = Math.max(getLastActivity(trip, catches), confirmedAt ?? 0);
  return { catches, idleDeadline: lastActiveAt + SESSION_IDLE_TIMEOUT_MS };
}

export async function getIdleDeadline(db: Db, trip: Trip): Promise<Instant> {
  return (await readSessionActivity(db, trip)).idleDeadline;
}

/** Restarts the idle timeout, and assigns the catches logged while the session counted as forgotten. */
export async function confirmSession({ db, clock }: LogContext, trip: Trip): Promise<void> {
  await writeRecords(db, await prepareCatchAssignments(db, trip.id, trip));
  await confirmations.write(db, trip.id, clock.now());
}
