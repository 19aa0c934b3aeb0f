import type { Catch, CatchFields } from '@/types/records';
import { forEachWithProgress, scaleProgress, type ReportProgress } from '@/utils/progress';

import type { ExistingRecords } from '../ImportContext';
import type { ImportedCatch, ImportedRecords } from './buildRecords';
import { createCatchMatcher, getSpeciesKey, isMention } from './createCatchMatcher';
import { createTripFinder, planTrips } from './planTrips';

export interface CatchUpdate {
  saved: Catch;
  /** A `count` of 0 removes the catch. */
  edit: Partial<CatchFields>;
}

/** What an import would write. `spots`, `trips` and `catches` hold only the new records. */
export interface ImportPlan extends ImportedRecords {
  /** Saved catches that join a new trip or gain details. */
  updates: CatchUpdate[];
  /** The records of the file that are already saved. */
  duplicateCount: number;
}

const getTallyKey = (tripId: string | null, fish: CatchFields) =>
  `${tripId}|${getSpeciesKey(fish)}`;

/** Compares the records of a file with the saved ones. Nothing that is saved is added again. */
export async function planImport(
  imported: ImportedRecords,
  existing: ExistingRecords,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const savedSpotIds = new Set(existing.spots.map(({ id }) => id));
  const spots = imported.spots.filter(({ id }) => !savedSpotIds.has(id));
  const { newTrips, finalIds } = planTrips(imported.trips, existing.trips);
  // An exported trip has explicit links to its catches, so it adopts none by time.
  const adoptingTrips = newTrips.flatMap(({ id, fields, isExported }) =>
    isExported ? [] : { id, ...fields },
  );
  const findNewTripId = createTripFinder(adoptingTrips);
  const findSavedTripId = createTripFinder(existing.trips.filter(({ state }) => state === 'ended'));
  const newTripIds = new Set(newTrips.map(({ id }) => id));
  const matchCatch = await createCatchMatcher(
    imported.catches,
    existing.catches,
    scaleProgress(reportProgress, 0, 0.3),
  );

  const catches: ImportedCatch[] = [];
  const updatesById = new Map<string, CatchUpdate>();
  /** A listed catch counts as one fish of its trip's total. These are the fish beyond that one. */
  const tallyOverlaps = new Map<string, number>();
  let duplicateCatchCount = 0;

  function updateCatch(saved: Catch, edit: CatchUpdate['edit']): void {
    updatesById.set(saved.id, { saved, edit: { ...updatesById.get(saved.id)?.edit, ...edit } });
  }

  function addTallyOverlap(tripId: string | null, fish: CatchFields, overlap: number): void {
    const key = getTallyKey(tripId, fish);
    tallyOverlaps.set(key, (tallyOverlaps.get(key) ?? 0) + overlap);
  }

  /** Returns the count of a trip's total without the fish that have a record of their own. */
  function deductTallyOverlap(tally: CatchFields): number {
    const key = getTallyKey(tally.tripId, tally);
    const overlap = tallyOverlaps.get(key) ?? 0;
    tallyOverlaps.delete(key);
    return Math.max(0, tally.count - overlap);
  }

  function planImportedCatch(importedCatch: ImportedCatch): void {
    const { fields, origin, hasTime, isExported } = importedCatch;
    const tripId = (fields.tripId && finalIds.get(fields.tripId)) ?? null;
    const isInNewTrip = tripId !== null && newTripIds.has(tripId);
    const isSummaryOfSavedTrip = origin !== 'row' && !isInNewTrip;
    const match = isSummaryOfSavedTrip ? null : matchCatch(importedCatch);
    if (match?.relation === 'new') {
      const foundTripId = isExported
        ? null
        : (findNewTripId(fields) ?? (hasTime ? findSavedTripId(fields) : null));
      catches.push({ ...importedCatch, fields: { ...fields, tripId: tripId ?? foundTripId } });
    } else if (match?.relation === 'details') {
      const { saved } = match;
      const { conditions, spotId } = saved;
      updateCatch(saved, {
        ...fields,
        tripId: saved.tripId,
        spotId: spotId ?? fields.spotId,
        conditions,
      });
      addTallyOverlap(saved.tripId, fields, fields.count - saved.count);
    } else {
      duplicateCatchCount++;
      if (isInNewTrip && match?.saved.tripId === null) updateCatch(match.saved, { tripId });
      if (match && origin === 'listed') addTallyOverlap(tripId, fields, match.saved.count - 1);
    }
  }

  function planSavedCatch(saved: Catch): void {
    if (updatesById.has(saved.id)) return;
    const tripId = saved.tripId === null ? findNewTripId(saved) : null;
    if (tripId) updateCatch(saved, { tripId });
    if (tallyOverlaps.size === 0 || !isMention(saved)) return;
    const count = deductTallyOverlap(saved);
    if (count !== saved.count) updateCatch(saved, { count });
  }

  await forEachWithProgress(
    imported.catches,
    scaleProgress(reportProgress, 0.3, 0.9),
    planImportedCatch,
  );
  await forEachWithProgress(
    existing.catches,
    scaleProgress(reportProgress, 0.9, 1),
    planSavedCatch,
  );
  for (const { fields, origin } of catches) {
    if (origin === 'tally') fields.count = deductTallyOverlap(fields);
  }

  const changes = {
    catches: catches.filter(({ fields }) => fields.count > 0),
    updates: [...updatesById.values()],
  };

  // A trip whose catches are all saved under another trip repeats that trip. It is not a blank.
  const fishCountsByTripId = countFishByTrip(changes);
  const idsOfTripsWithFish = new Set(imported.catches.map(({ fields }) => fields.tripId));
  const trips = newTrips.filter(
    ({ id }) => fishCountsByTripId.has(id) || !idsOfTripsWithFish.has(id),
  );
  const duplicateCount =
    imported.spots.length -
    spots.length +
    imported.trips.length -
    trips.length +
    duplicateCatchCount;
  return { spots, trips, ...changes, duplicateCount };
}

/** The number of fish that a plan puts in each trip, by trip id. */
export function countFishByTrip({
  catches,
  updates,
}: Pick<ImportPlan, 'catches' | 'updates'>): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  const updatedCatches = updates.map(({ saved, edit }) => ({ ...saved, ...edit }));
  for (const { tripId, count } of [...catches.map(({ fields }) => fields), ...updatedCatches]) {
    counts.set(tripId, (counts.get(tripId) ?? 0) + count);
  }
  return counts;
}
