import type { Forecast } from '@/types/forecast';
import type { Spot } from '@/types/records';

import type { Db } from './openDb';
import { shelf } from './shelf';

const forecasts = shelf<{ place: string; forecast: Forecast }>('forecasts');

/** All that a spot's forecast depends on. */
export function forecastPlaceOf({ lat, lon, water, tideStation }: Spot): string {
  return [lat, lon, water, tideStation.use === 'station' ? tideStation.id : tideStation.use].join();
}

/** `null` also if the spot has been moved or changed since its forecast was fetched. */
export async function readForecast(db: Db, spot: Spot): Promise<Forecast | null> {
  const kept = await forecasts.read(db, spot.id);
  return kept?.place === forecastPlaceOf(spot) ? kept.forecast : null;
}

export function keepForecast(db: Db, spot: Spot, forecast: Forecast): Promise<void> {
  return forecasts.write(db, spot.id, { place: forecastPlaceOf(spot), forecast });
}
