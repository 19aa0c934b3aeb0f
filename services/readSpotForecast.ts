import { REGIONS } from '@/data/regions';
import { readForecast } from '@/db/forecasts';
import type { Db } from '@/db/openDb';
import { listRecords } from '@/db/readRecords';
import { readRegionForecast } from '@/db/regionForecasts';
import { isInRegion } from '@/domain/planning/regions';
import { sortByName, type SpotForecast } from '@/domain/spots/rankSpots';
import type { Forecast } from '@/types/forecast';
import type { Spot } from '@/types/records';

/** The tables that `readSpotForecast` reads. */
export const FORECAST_TABLES = ['forecasts', 'region_forecasts'] as const;

/** About two cells of the weather model's grid. */
const MAX_FALLBACK_DISTANCE_M = 25_000;

/** Omits the tide, since the region's station may not apply to `spot`. */
async function readFallbackForecast(db: Db, spot: Spot): Promise<Forecast | null> {
  const region = Object.values(REGIONS).find((candidate) =>
    isInRegion(spot, candidate, MAX_FALLBACK_DISTANCE_M),
  );
  const forecast = region && (await readRegionForecast(db, region.id));
  if (!region || !forecast?.weather) return null;
  return { weather: forecast.weather, seasonal: forecast.seasonal, fallbackRegionId: region.id };
}

/** Returns the cached forecast of `spot`, or for a spot pinned offline, that of a nearby region. */
export async function readSpotForecast(db: Db, spot: Spot): Promise<Forecast | null> {
  return (await readForecast(db, spot)) ?? readFallbackForecast(db, spot);
}

/** Every spot by name, with its forecast if it has one. */
export async function listSpotForecasts(db: Db): Promise<SpotForecast[]> {
  const spots = sortByName(await listRecords(db, 'spots'));
  return Promise.all(
    spots.map(async (spot) => ({ spot, forecast: await readSpotForecast(db, spot) })),
  );
}
