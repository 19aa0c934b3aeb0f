import { readRegionForecast, writeRegionForecast } from '@/db/regionForecasts';
import { forecastReplySchema } from '@/domain/api/forecast';
import { isRefreshDue } from '@/domain/weather/isStale';
import { mergeCachedWeather } from '@/domain/weather/mergeCachedWeather';
import type { RegionId } from '@/types/region';

import type { SignedInPhone } from './phone';

/** Fetches and stores the forecast if it is missing or old. A failure leaves the cache unchanged. */
export async function refreshRegionForecast(
  { api, clock, db }: SignedInPhone,
  regionId: RegionId,
): Promise<void> {
  const cached = await readRegionForecast(db, regionId);
  if (!isRefreshDue(cached?.weather, clock.now())) return;
  const forecast = await api.request({
    path: '/forecast/region',
    query: { regionId },
    reply: forecastReplySchema,
  });
  await writeRegionForecast(db, regionId, mergeCachedWeather(forecast, cached));
}
