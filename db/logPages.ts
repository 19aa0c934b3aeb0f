import { Q } from '@nozbe/watermelondb';

import type { CatchCategory, LogQuery, SearchTerm, TripCategory } from '@/domain/log/logFilter';
import { summarizeCatches, type CatchTotals } from '@/domain/log/summarizeCatches';
import type { ResolvedTrip } from '@/domain/log/tripRules';
import type { LocalDate } from '@/types/measures';
import type { Catch } from '@/types/records';
import { localDateOf } from '@/utils/localTime';

import { listTripCatches } from './catches';
import type { Db } from './openDb';
import { listRecords, queryLive } from './readRecords';
import { IS_STARTED, listTrips } from './trips';

/** A page holds at least this many records, and always ends with a complete day. */
const PAGE_SIZES = { catches: 30, trips: 12 };

export interface LogPage<Item> {
  /** Newest first. */
  days: { date: LocalDate; items: Item[] }[];
  /** The `beforeDate` of the next page, or `null` on the last. */
  nextCursor: LocalDate | null;
}

export type TripWithSummary = ResolvedTrip & CatchTotals;

const CATCH_CATEGORY_CLAUSES: Record<CatchCategory, Q.Where> = {
  released: Q.where('fate', 'released'),
  kept: Q.where('fate', 'kept'),
  withPhoto: Q.where('photo_key', Q.notEq(null)),
  noPlace: Q.and(Q.where('lat', null), Q.where('spot_id', null)),
};

function buildSearchClause(kind: 'catches' | 'trips', term: SearchTerm): Q.Where {
  return Q.or(
    Q.where('search_text', Q.includes(term.word)),
    Q.where('species_id', Q.oneOf(term.speciesIds)),
    Q.where('spot_id', Q.oneOf(term.spotIds)),
    ...(kind === 'catches' ? [Q.where('stock_lure_id', Q.oneOf(term.stockLureIds))] : []),
  );
}

export function buildDateClauses(dateRange: LogQuery<unknown>['dateRange']): Q.Where[] {
  if (!dateRange) return [];
  return [Q.where('local_date', Q.gte(dateRange[0])), Q.where('local_date', Q.lte(dateRange[1]))];
}

/** Returns the clauses that select one page, and the cursor of the next. */
async function planPage(
  db: Db,
  kind: 'catches' | 'trips',
  query: LogQuery<unknown>,
  beforeDate: LocalDate | null,
  kindClauses: Q.Where[],
) {
  const clauses: Q.Clause[] = [
    ...kindClauses,
    ...buildDateClauses(query.dateRange),
    ...query.terms.map((term) => buildSearchClause(kind, term)),
    Q.sortBy('local_date', Q.desc),
    Q.sortBy(kind === 'catches' ? 'caught_at' : 'start', Q.desc),
  ];
  if (query.speciesId) clauses.push(Q.where('species_id', query.speciesId));
  if (query.spotId) clauses.push(Q.where('spot_id', query.spotId));
  if (beforeDate) clauses.push(Q.where('local_date', Q.lt(beforeDate)));

  const [lastRow] = await queryLive(
    db,
    kind,
    ...clauses,
    Q.skip(PAGE_SIZES[kind] - 1),
    Q.take(1),
  ).fetch();
  const nextCursor = lastRow ? String(lastRow._getRaw('local_date')) : null;
  if (nextCursor) clauses.push(Q.where('local_date', Q.gte(nextCursor)));
  return { clauses, nextCursor };
}

function groupByDate<Item>(items: Item[], getDate: (item: Item) => LocalDate) {
  const days: LogPage<Item>['days'] = [];
  for (const item of items) {
    const date = getDate(item);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.items.push(item);
    else days.push({ date, items: [item] });
  }
  return days;
}

export async function readCatchPage(
  db: Db,
  query: LogQuery<CatchCategory>,
  beforeDate: LocalDate | null,
): Promise<LogPage<Catch>> {
  const categoryClauses = query.category ? [CATCH_CATEGORY_CLAUSES[query.category]] : [];
  const { clauses, nextCursor } = await planPage(db, 'catches', query, beforeDate, categoryClauses);
  const catches = await listRecords(db, 'catches', ...clauses);
  return {
    days: groupByDate(catches, ({ caughtAt, timeZone }) => localDateOf(caughtAt, timeZone)),
    nextCursor,
  };
}

export async function readTripPage(
  db: Db,
  query: LogQuery<TripCategory>,
  beforeDate: LocalDate | null,
): Promise<LogPage<TripWithSummary>> {
  const { clauses, nextCursor } = await planPage(db, 'trips', query, beforeDate, [IS_STARTED]);
  const trips = await listTrips(db, ...clauses);
  const catches = await listTripCatches(
    db,
    trips.map(({ id }) => id),
  );
  // Blankness is derived from catches, so the category cannot be part of the query.
  const matches = trips
    .map((trip) => ({
      ...trip,
      ...summarizeCatches(catches.filter(({ tripId }) => tripId === trip.id)),
    }))
    .filter(({ fishCount }) => query.category !== 'withFish' || fishCount > 0)
    .filter(
      ({ fishCount, state }) =>
        query.category !== 'blank' || (fishCount === 0 && state === 'ended'),
    );

  if (matches.length === 0 && nextCursor) return readTripPage(db, query, nextCursor);
  return {
    days: groupByDate(matches, ({ start, timeZone }) => localDateOf(start, timeZone)),
    nextCursor,
  };
}
