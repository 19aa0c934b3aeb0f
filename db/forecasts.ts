import type { Forecast } from '@/types/forecast';
import type { Spot } from '@/types/records';

import type { Db } from './openDb';
import { shelf } from './shelf';

interface CachedForecast {
  place: string;
  forecast: Forecast;
}

const forecasts = shelf<CachedForecast>('forecasts');

/** All that a spot's forecast depends on. */
export function forecastPlaceOf({ lat, lon, water, tideStation }: Spot): string {
  return [lat, lon, water, tideStation.use === 'station' ? tideStation.id : tideStation.use].join();
}

/** `null` also if the spot has been moved or changed since its forecast was fetched. */
export async function readForecast(db: Db, spot: Spot): Promise<Forecast | null> {
  const kept = await forecasts.read(db, spot.id);
  return kept?.place === forecastPlaceOf(spot) ? kept.forecast : null;
}

/** Stores the forecasts in one write. A spot that has no entry keeps its cached forecast. */
export function writeForecasts(db: Db, spots: Spot[], forecastsBySpotId: Record<string, Forecast>) {
  const values = new Map<string, CachedForecast>();
  for (const spot of spots) {
    const forecast = forecastsBySpotId[spot.id];
    if (forecast) values.set(spot.id, { place: forecastPlaceOf(spot), forecast });
  }
  return forecasts.writeMany(db, values);
}
