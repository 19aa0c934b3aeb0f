import { keepForecasts, readForecast } from '@/db/forecasts';
import { listPendingIds } from '@/db/sync/pendingRecords';
import { forecastReplySchema } from '@/domain/api/forecast';
import { forecastBatchReplySchema } from '@/domain/api/forecastBatch';
import { API_LIMITS } from '@/domain/api/limits';
import { isRefreshDue } from '@/domain/weather/isStale';
import type { Forecast } from '@/types/forecast';
import type { Spot } from '@/types/records';
import { MINUTE_MS } from '@/utils/time';

import type { ApiClient } from './api/apiClient';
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

/** Returns the forecasts keyed by spot id. */
async function fetchForecasts(api: ApiClient, spots: Spot[]): Promise<Record<string, Forecast>> {
  const spotIds = spots.map((spot) => spot.id);
  const [spotId] = spotIds;
  if (spotId && spotIds.length === 1) {
    const request = { path: '/forecast', query: { spotId }, reply: forecastReplySchema };
    return { [spotId]: await api.request(request) };
  }
  const { forecasts } = await api.request({
    method: 'POST',
    path: '/forecast/batch',
    body: { spotIds },
    reply: forecastBatchReplySchema,
    timeoutMs: MINUTE_MS,
  });
  return forecasts;
}

async function refreshBatch({ api, db }: SignedInPhone, spots: Spot[]): Promise<void> {
  const forecasts = await fetchForecasts(api, spots);
  // During an outage of the weather server, the cached weather stays, with its true age.
  for (const spot of spots.filter(({ id }) => forecasts[id]?.weatherGap === 'unavailable')) {
    const weather = (await readForecast(db, spot))?.weather;
    if (weather) forecasts[spot.id] = { ...forecasts[spot.id], weather, weatherGap: undefined };
  }
  await keepForecasts(db, spots, forecasts);
}

/** Fetches and stores the forecasts that are missing or old. A failure leaves the cache unchanged. */
export async function refreshForecasts(phone: SignedInPhone, spots: Spot[]): Promise<void> {
  const dueSpots = await ensureSpotsSynced(phone, await selectOutdatedSpots(phone, spots));
  const batchSize = API_LIMITS.forecastBatchSpots;
  for (let index = 0; index < dueSpots.length; index += batchSize) {
    await refreshBatch(phone, dueSpots.slice(index, index + batchSize));
  }
}
