import { listTripCatches } from '@/db/catches';
import type { Db } from '@/db/openDb';
import { findRecord } from '@/db/readRecords';
import { writeRecords, type Change } from '@/db/writeRecords';
import { createSpotPlace } from '@/domain/log/catchPlace';
import { isTripTimeUnknown } from '@/domain/log/unknownTime';
import type { Trip, TripFields } from '@/types/records';
import { HOUR_MS } from '@/utils/time';

import { captureConditions } from './captureConditions';
import type { LogContext } from './logContext';
import { prepareCatchAssignments } from './sessions';

/** A prediction still describes a trip whose start is corrected by this much. */
const MAX_START_CORRECTION_MS = HOUR_MS;

export type TripInput = Omit<TripFields, 'conditions' | 'predictedScore' | 'driftTrack'>;

/** Adds a past or planned trip, and returns its id. It has no predicted score, since none was shown. */
export async function addTrip({ db, newId }: LogContext, input: TripInput): Promise<string> {
  const id = newId();
  const isPlanned = input.state === 'planned';
  const conditions = isPlanned ? null : await captureConditions(db, input, input.start);
  await writeRecords(db, [
    { kind: 'trips', id, put: { ...input, conditions, predictedScore: null, driftTrack: null } },
    ...(isPlanned ? [] : await prepareCatchAssignments(db, id, input)),
  ]);
  return id;
}

/** Returns the changes that move to `spotId` the catches whose only place is the trip's old spot. */
async function prepareCatchMoves(db: Db, trip: Trip, spotId: string): Promise<Change[]> {
  const oldSpot = trip.spotId ? await findRecord(db, 'spots', trip.spotId) : null;
  const newSpot = await findRecord(db, 'spots', spotId);
  if (!oldSpot || !newSpot) return [];

  const location = { ...createSpotPlace(newSpot), timeZone: newSpot.timeZone };
  const catchesAtOldSpot = (await listTripCatches(db, [trip.id])).filter(
    ({ position }) => position?.lat === oldSpot.lat && position.lon === oldSpot.lon,
  );
  return Promise.all(
    catchesAtOldSpot.map(async ({ id, caughtAt, isTimeUnknown }): Promise<Change> => {
      const conditions = isTimeUnknown ? null : await captureConditions(db, location, caughtAt);
      return { kind: 'catches', id, edit: { ...location, conditions } };
    }),
  );
}

function isPredictionValid(saved: Trip, edited: Trip): boolean {
  return (
    edited.spotId === saved.spotId &&
    edited.targetSpeciesId === saved.targetSpeciesId &&
    Math.abs(edited.start - saved.start) <= MAX_START_CORRECTION_MS
  );
}

/** Writes only the fields in `edit`. Conditions follow a new start or spot. */
export async function editTrip(
  { db }: LogContext,
  saved: Trip,
  edit: Partial<TripInput>,
): Promise<void> {
  const edited = { ...saved, ...edit };
  const isStarted = edited.state !== 'planned';
  const derivedFields: Partial<TripFields> = {};
  const isTimeUnknown = isTripTimeUnknown(saved, edited);
  if (saved.isTimeUnknown) derivedFields.isTimeUnknown = isTimeUnknown;
  if (isStarted && !isTimeUnknown && ('start' in edit || 'spotId' in edit)) {
    derivedFields.conditions = await captureConditions(db, edited, edited.start);
  }
  if (!isPredictionValid(saved, edited)) derivedFields.predictedScore = null;

  const hasNewTimes = isStarted && ('start' in edit || 'end' in edit);
  await writeRecords(db, [
    { kind: 'trips', id: saved.id, edit: { ...edit, ...derivedFields } },
    ...(hasNewTimes ? await prepareCatchAssignments(db, saved.id, edited) : []),
    ...(edit.spotId ? await prepareCatchMoves(db, saved, edit.spotId) : []),
  ]);
}

/** Deletes a trip and keeps its catches. Returns the changes that undo this. */
export async function deleteTrip({ db }: LogContext, tripId: string): Promise<Change[]> {
  const trip = await findRecord(db, 'trips', tripId);
  if (!trip) return [];
  const catches = await listTripCatches(db, [tripId]);
  const assignCatches = (id: string | null) =>
    catches.map((record): Change => ({ kind: 'catches', id: record.id, edit: { tripId: id } }));

  await writeRecords(db, [{ kind: 'trips', id: tripId, remove: true }, ...assignCatches(null)]);
  return [{ kind: 'trips', id: tripId, put: trip }, ...assignCatches(tripId)];
}
