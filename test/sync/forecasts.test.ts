import { expect, it } from 'vitest';

import { readForecast } from '@/db/forecasts';
import { refreshForecasts } from '@/services/refreshForecasts';
import { HOUR_MS } from '@/utils/time';

import { aSpot, put } from '../support/factories';
import { dropRequest } from './support/faults';
import { setUpSyncSuite } from './support/setUpSyncSuite';

const { server, createSyncedPair } = setUpSyncSuite('postgres');

/** Saves `spotCount` new spots and refreshes their forecasts once. */
async function createRefreshedSpots(spotCount) {
  const { first: device } = await createSyncedPair();
  await device.writeRecords(...Array.from({ length: spotCount }, () => put('spots', aSpot())));
  const spots = await device.listRecords('spots');
  const refreshAll = () => refreshForecasts(device.getPhone(), spots);
  const readFetchTime = async (spot = spots[0]) =>
    (await readForecast(device.getPhone().db, spot)).weather.fetchedAt;
  await refreshAll();
  return { device, spots, refreshAll, readFetchTime };
}

const listForecastPaths = (device) =>
  device.requests.map(({ path }) => path).filter((path) => path.startsWith('/forecast'));

it('stores the forecast of a spot that was not synced yet', async () => {
  const { readFetchTime } = await createRefreshedSpots(1);
  expect(server.clock.now() - (await readFetchTime())).toBeLessThan(HOUR_MS);
});

it('refreshes forty spots in two requests', async () => {
  const { device, spots, readFetchTime } = await createRefreshedSpots(40);
  expect(listForecastPaths(device)).toEqual(['/forecast/batch', '/forecast/batch']);
  expect(await Promise.all(spots.map(readFetchTime))).toEqual(Array(40).fill(expect.any(Number)));
});

it('makes no request for a fresh forecast', async () => {
  const { device, refreshAll } = await createRefreshedSpots(1);
  await refreshAll();
  expect(listForecastPaths(device)).toHaveLength(1);
});

it('replaces a forecast that is over an hour old', async () => {
  const { refreshAll, readFetchTime } = await createRefreshedSpots(1);
  const expected = server.advanceTime(2 * HOUR_MS);
  await refreshAll();
  expect(await readFetchTime()).toBe(expected);
});

it.each([
  ['the request fails', dropRequest],
  ['the server has no weather', async () => Response.json({ weatherGap: 'unavailable' })],
])('keeps the cached weather when %s', async (_, interceptor) => {
  const { device, refreshAll, readFetchTime } = await createRefreshedSpots(1);
  const expected = await readFetchTime();
  server.advanceTime(2 * HOUR_MS);
  device.interceptor = interceptor;
  await Promise.allSettled([refreshAll()]);
  expect(await readFetchTime()).toBe(expected);
});
