import { keepForecast, keepForecasts, readForecast } from '@/db/forecasts';
import { listPendingIds } from '@/db/sync/pendingRecords';
import { forecastReplySchema } from '@/domain/api/forecast';
import { forecastBatchReplySchema } from '@/domain/api/forecastBatch';
import { API_LIMITS } from '@/domain/api/limits';
import { isRefreshDue } from '@/domain/weather/isStale';
import type { Spot } from '@/types/records';
import { MINUTE_MS } from '@/utils/time';

import type { SignedInPhone } from './phone';
import { syncRecords } from './sync/syncRecords';

async function selectOutdatedSpots({ db, clock }: SignedInPhone, spots: Spot[]): Promise<Spot[]> {
  const forecasts = await Promise.all(spots.map((spot) => readForecast(db, spot)));
  return spots.filter((_, index) => isRefreshDue(forecasts[index]?.weather, clock.now()));
}

/**
 * A route that takes a `spotId` reads the server's copy of the spot. Syncs if any of `spots` is
 * pending, and returns those whose current version the server has.
 */
export async function ensureSpotsSynced(phone: SignedInPhone, spots: Spot[]): Promise<Spot[]> {
  async function selectSyncedSpots() {
    const pendingIds = await listPendingIds(phone.db, 'spots');
    return spots.filter((spot) => !pendingIds.includes(spot.id));
  }
  if ((await selectSyncedSpots()).length === spots.length) return spots;
  await syncRecords(phone);
  return selectSyncedSpots();
}

async function refreshOneForecast({ api, db }: SignedInPhone, spot: Spot): Promise<void> {
  const query = { spotId: spot.id };
  const forecast = await api.request({ path: '/forecast', query, reply: forecastReplySchema });
  await keepForecast(db, spot, forecast);
}

async function refreshForecastBatch({ api, db }: SignedInPhone, spots: Spot[]): Promise<void> {
  const { forecasts } = await api.request({
    method: 'POST',
    path: '/forecast/batch',
    body: { spotIds: spots.map((spot) => spot.id) },
    reply: forecastBatchReplySchema,
    timeoutMs: MINUTE_MS,
  });
  await keepForecasts(db, spots, forecasts);
}

/** Fetches and stores the forecasts that are missing or old. A failure leaves the cache unchanged. */
export async function refreshForecasts(phone: SignedInPhone, spots: Spot[]): Promise<void> {
  const dueSpots = await ensureSpotsSynced(phone, await selectOutdatedSpots(phone, spots));
  const [firstSpot] = dueSpots;
  if (firstSpot && dueSpots.length === 1) return refreshOneForecast(phone, firstSpot);

  const batchSize = API_LIMITS.forecastBatchSpots;
  for (let index = 0; index < dueSpots.length; index += batchSize) {
    await refreshForecastBatch(phone, dueSpots.slice(index, index + batchSize));
  }
}
