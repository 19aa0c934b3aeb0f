// Reads for insights and verification. Rows are filtered by the database and fetched in chunks,
// bypassing the model cache, so that a long log neither blocks the screen nor stays in memory.
import { Q } from '@nozbe/watermelondb';

import type { AnalysisCatch, AnalysisFilter, AnalysisTrip } from '@/types/insights';
import type { CatchFields, TripFields } from '@/types/records';
import type { ReportProgress } from '@/utils/progress';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import { buildDateClauses } from './logPages';
import type { Db } from './openDb';
import { queryLive } from './readRecords';
import { listTrips } from './trips';

/** A trip can hold a drift track of thousands of points, so its chunks are smaller. */
const TRIP_CHUNK_SIZE = 100;
const CATCH_CHUNK_SIZE = 250;

async function* fetchRowChunks(
  db: Db,
  kind: 'trips' | 'catches',
  column: 'id' | 'trip_id',
  chunks: string[][],
  reportProgress: ReportProgress,
) {
  for (const [index, values] of chunks.entries()) {
    await reportProgress(index / chunks.length);
    yield await queryLive(db, kind, Q.where(column, Q.oneOf(values))).unsafeFetchRaw();
  }
}

function toAnalysisTrip(id: string, fields: TripFields): AnalysisTrip {
  const { spotId, targetSpeciesId, start, timeZone, conditions, predictedScore, luresFished } =
    fields;
  const end = fields.end ?? start;
  return {
    id,
    spotId,
    targetSpeciesId,
    start,
    end,
    timeZone,
    conditions,
    predictedScore,
    luresFished,
  };
}

/** Returns ended trips, oldest first. A species filter also matches trips without a target. */
export async function listAnalysisTrips(
  db: Db,
  { speciesId, spotId, dateRange }: AnalysisFilter,
  reportProgress: ReportProgress,
): Promise<AnalysisTrip[]> {
  const clauses = buildDateClauses(dateRange);
  if (spotId) clauses.push(Q.where('spot_id', spotId));
  if (speciesId) clauses.push(Q.or(Q.where('species_id', speciesId), Q.where('species_id', null)));

  const storedActiveTrips = await listTrips(db, Q.where('state', 'active'), ...clauses);
  const trips = storedActiveTrips
    .filter(({ isSuperseded }) => isSuperseded)
    .map((trip) => toAnalysisTrip(trip.id, trip));
  const ids = await queryLive(
    db,
    'trips',
    Q.where('state', 'ended'),
    ...clauses,
    Q.sortBy('start'),
  ).fetchIds();
  const chunks = splitIntoChunks(ids, TRIP_CHUNK_SIZE);
  for await (const rows of fetchRowChunks(db, 'trips', 'id', chunks, reportProgress)) {
    for (const row of rows) trips.push(toAnalysisTrip(row.id, JSON.parse(row.fields)));
  }
  return trips.sort((a, b) => a.start - b.start);
}

/**
 * Returns the catches that match `filter`, oldest first. A catch of one of `trips` is included even
 * if it was made after the period's end or at another spot, so that its trip does not read as blank.
 */
export async function listAnalysisCatches(
  db: Db,
  { speciesId, spotId, dateRange }: AnalysisFilter,
  trips: readonly AnalysisTrip[],
  reportProgress: ReportProgress,
): Promise<AnalysisCatch[]> {
  const scopeClauses = buildDateClauses(dateRange);
  if (spotId) scopeClauses.push(Q.where('spot_id', spotId));
  const clauses: Q.Clause[] = [Q.sortBy('caught_at')];
  if (speciesId) clauses.push(Q.where('species_id', speciesId));
  if (scopeClauses.length > 0) {
    const tripIds = trips.map(({ id }) => id);
    clauses.push(Q.or(Q.and(scopeClauses), Q.where('trip_id', Q.oneOf(tripIds))));
  }

  const ids = await queryLive(db, 'catches', ...clauses).fetchIds();
  const chunks = splitIntoChunks(ids, CATCH_CHUNK_SIZE);
  const catches: AnalysisCatch[] = [];
  for await (const rows of fetchRowChunks(db, 'catches', 'id', chunks, reportProgress)) {
    for (const row of rows.sort((a, b) => a.caught_at - b.caught_at)) {
      const fields: CatchFields = JSON.parse(row.fields);
      catches.push(Object.assign(fields, { localDate: row.local_date }));
    }
  }
  return catches;
}

/** Returns those of `tripIds` that have a catch. It parses no records. */
export async function findTripIdsWithCatch(
  db: Db,
  tripIds: readonly string[],
  reportProgress: ReportProgress,
): Promise<Set<string>> {
  const chunks = splitIntoChunks(tripIds, TRIP_CHUNK_SIZE);
  const tripIdsWithCatch = new Set<string>();
  for await (const rows of fetchRowChunks(db, 'catches', 'trip_id', chunks, reportProgress)) {
    for (const row of rows) tripIdsWithCatch.add(row.trip_id);
  }
  return tripIdsWithCatch;
}
