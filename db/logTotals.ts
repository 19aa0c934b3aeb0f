import { Q } from '@nozbe/watermelondb';

import { getDateRange } from '@/domain/log/logFilter';
import { FISH_IDS, type FishId } from '@/types/guideIds';
import type { LocalDate } from '@/types/measures';
import { sum } from '@/utils/maths';

import { buildDateClauses } from './logPages';
import type { Db } from './openDb';
import { queryLive } from './readRecords';

type LogKind = 'catches' | 'trips';

/**
 * Returns the distinct values of `column` that are greater than `after`, in ascending order. The
 * query builder has no DISTINCT, so this takes one index seek per value.
 */
async function listDistinctValues<Value extends string | number>(
  db: Db,
  kind: LogKind,
  column: string,
  after: Value,
): Promise<Value[]> {
  const [row] = await queryLive(
    db,
    kind,
    Q.where(column, Q.gt(after)),
    Q.sortBy(column),
    Q.take(1),
  ).unsafeFetchRaw();
  if (!row) return [];
  const value: Value = row[column];
  return [value, ...(await listDistinctValues(db, kind, column, value))];
}

/** Counts fish rather than entries. The query builder has no SUM, so entries are counted per size. */
export async function readFishTotals(db: Db, today: LocalDate) {
  const entrySizes = await listDistinctValues<number>(db, 'catches', 'fish_count', 0);

  async function countFish(dateClauses: Q.Where[]): Promise<number> {
    const subtotals = entrySizes.map(
      async (size) =>
        size *
        (await queryLive(db, 'catches', Q.where('fish_count', size), ...dateClauses).fetchCount()),
    );
    return sum(await Promise.all(subtotals));
  }

  return {
    today: await countFish(buildDateClauses(getDateRange('today', today))),
    year: await countFish(buildDateClauses(getDateRange(Number(today.slice(0, 4)), today))),
    allTime: await countFish([]),
  };
}

/** Returns the species in the log and the year of its first record, which is `null` if it is empty. */
export async function readFilterOptions(
  db: Db,
  kind: LogKind,
): Promise<{ speciesIds: FishId[]; firstYear: number | null }> {
  const loggedIds = await listDistinctValues<string>(db, kind, 'species_id', '');
  const [firstRow] = await queryLive(
    db,
    kind,
    Q.where('local_date', Q.gt('')),
    Q.sortBy('local_date'),
    Q.take(1),
  ).fetch();
  return {
    speciesIds: FISH_IDS.filter((id) => loggedIds.includes(id)),
    firstYear: firstRow ? Number(String(firstRow._getRaw('local_date')).slice(0, 4)) : null,
  };
}
