import { Q } from '@nozbe/watermelondb';

import type { LocalDate } from '@/types/measures';
import type { Catch, Trip } from '@/types/records';

import type { Db } from './openDb';
import { listRecords, queryLive } from './readRecords';

const NEEDS_WEATHER = Q.where('needs_weather', 1);

interface DayWithoutWeather {
  date: LocalDate;
  catches: Catch[];
  trips: Trip[];
}

async function findLatestDate(db: Db, kind: 'catches' | 'trips', beforeDate: LocalDate) {
  const [row] = await queryLive(
    db,
    kind,
    NEEDS_WEATHER,
    Q.where('local_date', Q.lt(beforeDate)),
    Q.sortBy('local_date', Q.desc),
    Q.take(1),
  ).fetch();
  return row ? String(row._getRaw('local_date')) : null;
}

/** Returns the records that have a place but no weather, on the latest such day before `beforeDate`. */
export async function readDayWithoutWeather(
  db: Db,
  beforeDate: LocalDate,
): Promise<DayWithoutWeather | null> {
  const dates = [
    await findLatestDate(db, 'catches', beforeDate),
    await findLatestDate(db, 'trips', beforeDate),
  ];
  const date = dates
    .filter((candidate) => candidate !== null)
    .sort()
    .at(-1);
  if (!date) return null;
  const clauses = [NEEDS_WEATHER, Q.where('local_date', date)];
  return {
    date,
    catches: await listRecords(db, 'catches', ...clauses),
    trips: await listRecords(db, 'trips', ...clauses),
  };
}
