// Reads for insights and verification. Rows are filtered by the database and fetched in pages,
// bypassing the model cache, so that a long log neither blocks the screen nor stays in memory.
import { Q, type DirtyRaw } from '@nozbe/watermelondb';

import type { AnalysisCatch, AnalysisFilter, AnalysisTrip } from '@/types/insights';
import type { CatchFields, TripFields } from '@/types/records';
import type { ReportProgress } from '@/utils/progress';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import { buildDateClauses } from './logPages';
import type { Db } from './openDb';
import { queryLive } from './readRecords';
import { listTrips } from './trips';

/** A trip can hold a drift track of thousands of points, so its pages are smaller. */
const PAGING = {
  trips: { timeColumn: 'start', pageSize: 100 },
  catches: { timeColumn: 'caught_at', pageSize: 250 },
};
const TRIP_IDS_PER_QUERY = 100;

/** Yields the matching rows, oldest first. Each page continues after the last row of the one before. */
async function* fetchRowPages(
  db: Db,
  kind: keyof typeof PAGING,
  clauses: Q.Where[],
  reportProgress: ReportProgress,
): AsyncGenerator<DirtyRaw[]> {
  const { timeColumn, pageSize } = PAGING[kind];
  // This is the order of the composite indexes, also after a species or a spot.
  const pageClauses = [
    Q.sortBy('local_date'),
    Q.sortBy(timeColumn),
    Q.sortBy('id'),
    Q.take(pageSize),
  ];
  let cursorClauses: Q.Where[] = [];
  while (true) {
    // Counting the rows for an exact progress value would itself scan the table.
    await reportProgress(0);
    const rows = await queryLive(
      db,
      kind,
      ...clauses,
      ...cursorClauses,
      ...pageClauses,
    ).unsafeFetchRaw();
    yield rows;
    if (rows.length < pageSize) return;
    const { id: lastId, local_date: lastDate, [timeColumn]: lastTime } = rows.at(-1);
    cursorClauses = [
      Q.where('local_date', Q.gte(lastDate)),
      Q.or(
        Q.where('local_date', Q.gt(lastDate)),
        Q.where(timeColumn, Q.gt(lastTime)),
        Q.and(Q.where(timeColumn, lastTime), Q.where('id', Q.gt(lastId))),
      ),
    ];
  }
}

async function fetchTripCatchRows(
  db: Db,
  trips: readonly AnalysisTrip[],
  clauses: Q.Where[],
  reportProgress: ReportProgress,
): Promise<DirtyRaw[]> {
  const chunks = splitIntoChunks(trips, TRIP_IDS_PER_QUERY);
  const rows: DirtyRaw[] = [];
  for (const [index, chunk] of chunks.entries()) {
    await reportProgress(index / chunks.length);
    const tripClause = Q.where('trip_id', Q.oneOf(chunk.map(({ id }) => id)));
    rows.push(...(await queryLive(db, 'catches', tripClause, ...clauses).unsafeFetchRaw()));
  }
  return rows;
}

function parseCatchRow(row: DirtyRaw): AnalysisCatch {
  const fields: CatchFields = JSON.parse(row.fields);
  return Object.assign(fields, { localDate: row.local_date });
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
  // With an equality on `state`, SQLite would use that index and sort all trips for every page.
  const endedClauses = [Q.where('state', Q.notIn(['planned', 'active'])), ...clauses];
  for await (const rows of fetchRowPages(db, 'trips', endedClauses, reportProgress)) {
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
  const clauses = buildDateClauses(dateRange);
  if (speciesId) clauses.push(Q.where('species_id', speciesId));
  const outOfScopeClauses: Q.Where[] = [];
  if (dateRange) outOfScopeClauses.push(Q.where('local_date', Q.gt(dateRange[1])));
  if (spotId) {
    clauses.push(Q.where('spot_id', spotId));
    outOfScopeClauses.push(Q.where('spot_id', Q.notEq(spotId)));
  }

  const catches: AnalysisCatch[] = [];
  for await (const rows of fetchRowPages(db, 'catches', clauses, reportProgress)) {
    catches.push(...rows.map(parseCatchRow));
  }
  if (outOfScopeClauses.length === 0) return catches;
  // With a clause on the species, SQLite would scan that index once for every chunk of trips.
  const tripRows = await fetchTripCatchRows(db, trips, [Q.or(outOfScopeClauses)], reportProgress);
  const extraRows = tripRows.filter((row) => !speciesId || row.species_id === speciesId);
  if (extraRows.length === 0) return catches;
  return catches.concat(extraRows.map(parseCatchRow)).sort((a, b) => a.caughtAt - b.caughtAt);
}

/** Returns the ids of those of `trips` that have a catch. It parses no records. */
export async function findTripIdsWithCatch(
  db: Db,
  trips: readonly AnalysisTrip[],
  reportProgress: ReportProgress,
): Promise<Set<string>> {
  const rows = await fetchTripCatchRows(db, trips, [], reportProgress);
  return new Set(rows.map((row) => row.trip_id));
}
