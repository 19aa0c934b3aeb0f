import { beforeEach, describe, expect, it } from 'vitest';

import { findRecord } from '@/db/readRecords';
import { RATES } from '@/server/rateLimiter';
import { createApiClient } from '@/services/api/apiClient';
import { backfillConditions } from '@/services/log/backfillConditions';
import { captureConditions } from '@/services/log/captureConditions';
import { deleteCatch, editCatch } from '@/services/log/catches';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { insertRecord } from '../services/log/support';
import { signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, aTrip } from '../support/factories';

const backend = backendForFile();
const CAUGHT_AT = Date.parse('2024-05-16T10:00Z');

let upstreamUrls;
beforeEach(() => {
  upstreamUrls = [];
  backend.weatherServer.intercept = (url) => upstreamUrls.push(url);
});

describe('POST /past-weather', () => {
  const requestWeather = (caller, fields) =>
    caller.call('POST', '/past-weather', aSpot({ date: '2024-05-16', ...fields }));

  it('sends the weather server a rounded position', async () => {
    await requestWeather(await signIn(backend), { lat: 58.12345, lon: 13.26789 });
    expect(Object.fromEntries(upstreamUrls[0].searchParams)).toMatchObject({
      latitude: '58.1',
      longitude: '13.3',
    });
  });

  it('makes one upstream request for the days of one month', async () => {
    const caller = await signIn(backend);
    for (const date of ['2023-03-01', '2023-03-15', '2023-03-31'])
      await requestWeather(caller, { date });
    expect(upstreamUrls).toHaveLength(1);
  });

  it('takes a day that the archive lacks from the forecast', async () => {
    await requestWeather(await signIn(backend), { lat: 50, date: '2026-10-12' });
    expect(upstreamUrls.map((url) => url.pathname)).toEqual(['/v1/forecast']);
  });

  it.each(['1939-12-31', '2026-10-20', '2024-02-30', '16/05/2024'])(
    'refuses the date %s',
    async (date) => {
      expect((await requestWeather(await signIn(backend), { date })).code).toBe('bad-request');
    },
  );

  it("refuses requests beyond the account's rate", async () => {
    const caller = await signIn(backend);
    for (let count = 0; count < RATES.pastWeatherPerAccount.uses; count++) {
      await backend.context.rates.spend('pastWeatherPerAccount', caller.account.id);
    }
    expect((await requestWeather(caller)).code).toBe('rate-limited');
  });
});

describe('backfillConditions', () => {
  async function createBackfillPhone() {
    const { token } = await signIn(backend);
    const requestDates = [];
    const transport = (path, init) => {
      requestDates.push(JSON.parse(init.body).date);
      return fetch(backend.apiUrl + path, init);
    };
    const phone = createTestPhone({ api: createApiClient(transport, { token }) });
    const attempts = new Map();
    return {
      phone,
      requestDates,
      insertCatch: (fields) =>
        insertRecord(
          phone,
          'catches',
          aCatch({ position: { lat: 52.1, lon: 5.18 }, caughtAt: CAUGHT_AT, ...fields }),
        ),
      readCatch: ({ id }) => findRecord(phone.db, 'catches', id),
      runBackfill: (waitForNextRequest = async () => {}) =>
        backfillConditions(phone, { waitForNextRequest, attempts }),
    };
  }

  it.each([
    ['two years ago', {}],
    ['two days ago', { caughtAt: Date.parse('2026-10-11T10:00Z') }],
    [
      "late on a month's last day in Hawaii",
      {
        position: { lat: 21.5, lon: -158 },
        timeZone: 'Pacific/Honolulu',
        caughtAt: Date.parse('2024-05-31T23:50-10:00'),
      },
    ],
  ])('fills in the weather of a catch made %s', async (_name, fields) => {
    const { insertCatch, readCatch, runBackfill } = await createBackfillPhone();
    const record = await insertCatch(fields);
    await runBackfill();
    expect((await readCatch(record)).conditions).toMatchObject({
      airTempC: expect.any(Number),
      pressureChangeHpa: expect.any(Number),
      waterTempOrigin: 'air-lag',
    });
  });

  it('fills in tide and sea temperature for a blank trip on the coast', async () => {
    const { phone, runBackfill } = await createBackfillPhone();
    const spot = await insertRecord(
      phone,
      'spots',
      aSpot({ lat: 37.806, lon: -122.466, water: 'coast', timeZone: 'America/Los_Angeles' }),
    );
    const trip = await insertRecord(
      phone,
      'trips',
      aTrip({ spotId: spot.id, start: CAUGHT_AT, timeZone: spot.timeZone }),
    );
    await runBackfill();
    expect((await findRecord(phone.db, 'trips', trip.id)).conditions).toMatchObject({
      waterTempOrigin: 'sea-surface',
      tideState: expect.stringMatching(/rising|falling|high|low/),
    });
  });

  it('makes one request per place and day, newest first', async () => {
    const { insertCatch, requestDates, runBackfill } = await createBackfillPhone();
    await insertCatch({ caughtAt: Date.parse('2024-05-01T10:00Z') });
    await insertCatch();
    await insertCatch({ caughtAt: CAUGHT_AT + HOUR_MS });
    await insertCatch({ position: { lat: 53, lon: 6 } });
    await insertCatch({ position: null });
    await runBackfill();
    expect(requestDates).toEqual(['2024-05-16', '2024-05-16', '2024-05-01']);
  });

  it('keeps a measured water temperature', async () => {
    const { phone, insertCatch, readCatch, runBackfill } = await createBackfillPhone();
    const withoutWeather = await captureConditions(
      phone.db,
      aCatch({ position: aSpot() }),
      CAUGHT_AT,
    );
    const record = await insertCatch({
      conditions: { ...withoutWeather, waterTempC: 14.83, waterTempOrigin: 'measured' },
    });
    await runBackfill();
    expect((await readCatch(record)).conditions).toMatchObject({
      waterTempC: 14.83,
      windMs: expect.any(Number),
    });
  });

  it.each([
    [
      'an edit',
      (phone, record) => editCatch(phone, record, { notes: 'Edited' }),
      expect.objectContaining({ notes: 'Edited' }),
    ],
    ['a delete', (phone, record) => deleteCatch(phone, record.id), null],
  ])('does not overwrite %s made during the request', async (_name, changeCatch, expected) => {
    const { phone, insertCatch, readCatch, runBackfill } = await createBackfillPhone();
    const record = await insertCatch();
    phone.clock.at += MINUTE_MS;
    await runBackfill(() => changeCatch(phone, record));
    expect(await readCatch(record)).toEqual(expected);
  });

  it('does not repeat a failed lookup at once', async () => {
    backend.weatherServer.intercept = (_url, reply) => reply.code(500).send();
    const { insertCatch, requestDates, runBackfill } = await createBackfillPhone();
    await insertCatch({ position: { lat: 48, lon: 11 } });
    await runBackfill();
    await runBackfill();
    expect(requestDates).toHaveLength(1);
  });
});
