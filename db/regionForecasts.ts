import type { Forecast } from '@/types/forecast';
import type { RegionId } from '@/types/region';

import type { Db } from './openDb';
import { shelf } from './shelf';

const regionForecasts = shelf<Forecast>('region_forecasts');

export function readRegionForecast(db: Db, regionId: RegionId): Promise<Forecast | null> {
  return regionForecasts.read(db, regionId);
}

export function writeRegionForecast(db: Db, regionId: RegionId, forecast: Forecast): Promise<void> {
  return regionForecasts.write(db, regionId, forecast);
}
