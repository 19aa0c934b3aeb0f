import { sortByName, type SpotForecast } from '@/domain/spots/rankSpots';

import { readForecast } from './forecasts';
import type { Db } from './openDb';
import { listRecords } from './readRecords';

/** Every spot by name, with its cached forecast if it has one. */
export async function listSpotForecasts(db: Db): Promise<SpotForecast[]> {
  const spots = sortByName(await listRecords(db, 'spots'));
  return Promise.all(spots.map(async (spot) => ({ spot, forecast: await readForecast(db, spot) })));
}
