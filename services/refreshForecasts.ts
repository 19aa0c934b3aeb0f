import { readForecast, writeForecasts } from '@/db/forecasts';
import { listPendingIds } from '@/db/sync/pendingRecords';
import { forecastReplySchema } from '@/domain/api/forecast';
import { forecastBatchReplySchema } from '@/domain/api/forecastBatch';
import { API_LIMITS } from '@/domain/api/limits';
import { isRefreshDue } from '@/domain/weather/isStale';
import { mergeCachedWeather } from '@/domain/weather/mergeCachedWeather';
import type { Forecast } from '@/types/forecast';
import type { Spot } from '@/types/records';
import { splitIntoChunks } from '@/utils/splitIntoChunks';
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
  for (const spot of spots) {
    const fetched = forecasts[spot.id];
    if (!fetched) continue;
    forecasts[spot.id] = mergeCachedWeather(fetched, await readForecast(db, spot));
  }
  await writeForecasts(db, spots, forecasts);
}

/** Fetches and stores the forecasts that are missing or old. A failure leaves the cache unchanged. */
export async function refreshForecasts(phone: SignedInPhone, spots: Spot[]): Promise<void> {
  const dueSpots = await ensureSpotsSynced(phone, await selectOutdatedSpots(phone, spots));
  for (const batch of splitIntoChunks(dueSpots, API_LIMITS.forecastBatchSpots)) {
    await refreshBatch(phone, batch);
  }
}
