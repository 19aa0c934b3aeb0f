import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { forecastReplySchema } from '@/domain/api/forecast';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { callerOf, signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { anotherServer } from './anotherServer';

const backend = backendForFile();

let client;
let archiveRequests;
/** When set, it answers archive requests in place of the weather server. */
let handleArchiveRequest;

beforeAll(async () => {
  client = await signIn(backend);
  backend.weatherServer.intercept = (url, reply) => {
    if (url.pathname !== '/v1/archive') return undefined;
    archiveRequests.push(url);
    return handleArchiveRequest?.(reply);
  };
});
beforeEach(() => {
  archiveRequests = [];
  handleArchiveRequest = undefined;
});

// Means are cached by grid cell, so each test uses its own latitude.
const fetchForecast = async (spotFields) => client.forecast(await client.saveSpot(spotFields));

describe('seasonal means', () => {
  it('are requested for the last ten whole years at the grid cell', async () => {
    await fetchForecast({ lat: 50.1234, lon: 5.1789 });

    expect(Object.fromEntries(archiveRequests[0].searchParams)).toMatchObject({
      latitude: '50.1',
      longitude: '5.2',
      start_date: '2016-01-01',
      end_date: '2025-12-31',
    });
  });

  it('are warmer in late July than in late January', async () => {
    const { seasonal } = await fetchForecast({ lat: 51 });

    expect(seasonal.meanC[13] - seasonal.meanC[1]).toBeGreaterThan(10);
  });

  it('include sea temperatures at a marine spot', async () => {
    const { seasonal } = await fetchForecast({ lat: 45, lon: -35, water: 'open-sea' });

    expect(seasonal.seaTempC.filter(Number.isFinite)).toHaveLength(24);
  });

  it('are served from the cache by another server a week later', async () => {
    const spotId = await client.saveSpot({ lat: 53 });
    const expected = (await client.forecast(spotId)).seasonal;
    const otherClient = callerOf((await anotherServer(backend, {})).apiUrl, client.token);
    backend.advance(7 * DAY_MS);

    expect((await otherClient.forecast(spotId)).seasonal).toEqual(expected);
    expect(archiveRequests).toHaveLength(1);
  });

  it.each([
    ['returns 403', 54, (reply) => reply.code(403).send({ error: true, reason: 'No archive' })],
    [
      'has no data',
      55,
      (reply) => reply.send({ daily: { time: [0], temperature_2m_mean: [null] } }),
    ],
  ])('are omitted, and the weather is not, if the archive %s', async (_, lat, handler) => {
    handleArchiveRequest = handler;

    expect(await fetchForecast({ lat })).toEqual({ weather: expect.anything() });
  });

  it('are requested for at most four cells at once', async () => {
    const spotIds = await Promise.all(
      [40, 41, 42, 43, 44, 46].map((lat) => client.saveSpot({ lat })),
    );
    const pendingReplies = [];
    handleArchiveRequest = (reply) => {
      pendingReplies.push(reply);
      return reply;
    };
    let completedCount = 0;
    const requests = spotIds.map((spotId) => client.forecast(spotId).then(() => completedCount++));

    await expect
      .poll(() => [pendingReplies.length, completedCount], { timeout: 5000 })
      .toEqual([4, 2]);

    for (const reply of pendingReplies) reply.code(503).send();
    await Promise.all(requests);
  });

  it('are not requested again within an hour of a failure', async () => {
    const spotId = await client.saveSpot({ lat: 56 });
    handleArchiveRequest = (reply) => reply.code(503).send();
    await client.forecast(spotId);
    backend.advance(30 * MINUTE_MS);

    await callerOf((await anotherServer(backend, {})).apiUrl, client.token).forecast(spotId);

    expect(archiveRequests).toHaveLength(1);
  });

  it('arrive an hour after a failure if the archive has recovered', async () => {
    const spotId = await client.saveSpot({ lat: 57 });
    handleArchiveRequest = (reply) => reply.code(503).send();
    await client.forecast(spotId);
    handleArchiveRequest = undefined;
    backend.advance(HOUR_MS);

    expect(await client.forecast(spotId)).toHaveProperty('seasonal');
  });
});

describe('GET /forecast/region', () => {
  it('serves weather, seasonal means and tide without a saved spot', async () => {
    const { json } = await client.call('GET', '/forecast/region?regionId=cornwall');

    expect(forecastReplySchema.parse(json)).toMatchObject({
      weather: { hourly: { seaTempC: expect.any(Array) } },
      seasonal: { lastYear: 2025 },
      tide: { station: { name: expect.stringContaining('Newlyn') } },
    });
  });

  it('rejects an unknown regionId', async () => {
    const { code } = await client.call('GET', '/forecast/region?regionId=atlantis');

    expect(code).toBe('bad-request');
  });
});
