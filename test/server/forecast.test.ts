import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { tideStationsReplySchema } from '@/domain/api/forecast';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { aRecord, callerOf, deleted, edited, signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { aCatch, aSpot } from '../support/factories';
import { anotherServer } from './anotherServer';

const backend = backendForFile();
const now = () => backend.context.clock.now();
const CUXHAVEN = { lat: 53.88, lon: 8.7, water: 'coast' };

let angler;
let asked;
/** Lets a test answer in the weather server's place. */
let answer;

beforeAll(async () => {
  angler = await signIn(backend);
  backend.weatherServer.intercept = (url, reply) => {
    // Seasonal means are covered in seasonalMeans.test.ts.
    if (url.searchParams.has('start_date')) return reply.code(403).send();
    asked.push(url);
    return answer?.(reply, url);
  };
});
beforeEach(() => {
  [asked, answer] = [[], undefined];
  backend.advance(11 * DAY_MS);
});

const forecastAt = async (fields) => angler.forecast(await angler.saveSpot(fields));
const via = async (changes) =>
  callerOf((await anotherServer(backend, changes)).apiUrl, angler.token);

describe('weather', () => {
  it('runs from 30 days back to ten whole days ahead, and a lake gets no sea or tide', async () => {
    const { weather, ...rest } = await forecastAt({});
    const { start, ...series } = weather.hourly;

    expect(rest).toEqual({});
    expect(weather).toMatchObject({ fetchedAt: now(), sample: true });
    expect(start).toBeLessThanOrEqual(now() - 30 * DAY_MS);
    expect(start + series.windMs.length * HOUR_MS).toBeGreaterThanOrEqual(now() + 10 * DAY_MS);
    expect(Object.keys(series)).toHaveLength(8);
    for (const values of Object.values(series))
      expect(values.filter(Number.isFinite)).toHaveLength(41 * 24);
  });

  it('is asked for at the grid cell, once an hour for all the spots in it', async () => {
    await forecastAt({ lat: 59.32712, lon: -8.06543 });
    backend.advance(HOUR_MS - 1);
    await forecastAt({ lat: 59.28, lon: -8.12 });
    expect(asked).toHaveLength(1);
    expect(asked[0].search).toContain('latitude=59.3&longitude=-8.1&');

    backend.advance(1);
    expect((await forecastAt({ lat: 59.28, lon: -8.12 })).weather.fetchedAt).toBe(now());
  });

  it('is fetched once for concurrent callers of two servers', async () => {
    const [spotId, other] = [await angler.saveSpot(), await via({})];
    answer = () => new Promise((resolve) => setTimeout(resolve, 200));

    const replies = await Promise.all(
      Array.from({ length: 40 }, (_, turn) => (turn % 2 ? angler : other).forecast(spotId)),
    );

    expect(asked).toHaveLength(1);
    expect(replies.map(({ weather }) => weather.fetchedAt)).toEqual(Array(40).fill(now()));
  });

  it('is fetched by another server when the one that claimed it has died', async () => {
    const spotId = await angler.saveSpot();
    await angler.forecast(spotId);
    await backend.context.db
      .updateTable('upstream_cache')
      .set({ claimed_until: new Date(0) })
      .execute();
    backend.advance(HOUR_MS);

    expect((await angler.forecast(spotId)).weather.fetchedAt).toBe(now());
  });

  it('uses each address and the key', async () => {
    const { source } = backend.weatherServer;
    const urls = {
      ...source.urls,
      forecast: `${source.urls.forecast}/v1/forecast`,
      marine: `${source.urls.marine}/`,
    };
    const keyed = await via({ weather: { ...source, urls, key: 'a key' } });

    await keyed.forecast(await angler.saveSpot(CUXHAVEN));

    expect(asked.map((url) => `${url.pathname} ${url.searchParams.get('apikey')}`).sort()).toEqual([
      '/v1/forecast a key',
      '/v1/marine a key',
    ]);
  });

  it.each([
    ['a 429', (reply) => reply.code(429).send({ error: true, reason: 'Limit exceeded' })],
    ['a 503', (reply) => reply.code(503).send()],
    ['a cut-off reply', (reply) => reply.send('{"hourly":{"time":[1,Unexpected error')],
    ['a web page', (reply) => reply.type('text/html').send('<h1>Welcome</h1>')],
    ['nothing but nulls', (reply) => reply.send({ hourly: { time: [0], temperature_2m: [null] } })],
    ['silence', () => new Promise(() => {})],
  ])('is the last good copy, with its true age, after %s', async (_, fault) => {
    const spotId = await angler.saveSpot();
    const impatient = await via({ weather: { ...backend.weatherServer.source, timeoutMs: 300 } });
    const good = await angler.forecast(spotId);
    backend.advance(7 * HOUR_MS);
    answer = fault;

    expect(await impatient.forecast(spotId)).toEqual(good);
    expect(good.weather.fetchedAt).toBe(now() - 7 * HOUR_MS);
  });

  it('is absent without a copy, and a failing server is asked again only after a minute', async () => {
    const spotId = await angler.saveSpot();
    answer = (reply) => reply.code(500).send();

    expect(await angler.forecast(spotId)).toEqual({ weatherGap: 'unavailable' });
    answer = undefined;
    expect(await angler.forecast(spotId)).toEqual({ weatherGap: 'unavailable' });
    backend.advance(MINUTE_MS);
    expect(await angler.forecast(spotId)).toHaveProperty('weather');
    expect(asked).toHaveLength(2);
  });

  it('is absent without a weather server, and the tide still comes', async () => {
    const tideOnly = await via({ weather: undefined });

    expect(await tideOnly.forecast(await angler.saveSpot(CUXHAVEN))).toEqual({
      weatherGap: 'no-server',
      tide: expect.anything(),
    });
  });

  it('keeps older sea readings on their own hours for a while, and then goes without', async () => {
    backend.advance(DAY_MS - (now() % DAY_MS) - HOUR_MS / 2);
    const spotId = await angler.saveSpot(CUXHAVEN);
    const evening = (await angler.forecast(spotId)).weather;
    answer = (reply, url) => url.pathname === '/v1/marine' && reply.code(503).send();

    backend.advance(HOUR_MS);
    const night = (await angler.forecast(spotId)).weather;
    backend.advance(3 * HOUR_MS);
    const morning = (await angler.forecast(spotId)).weather;

    expect(evening.hourly.seaTempC).not.toContain(null);
    expect(night.fetchedAt).toBe(evening.fetchedAt);
    expect(night.hourly.waveM).toEqual([
      ...evening.hourly.waveM.slice(24),
      ...Array(24).fill(null),
    ]);
    expect(morning.fetchedAt).toBe(now());
    expect(morning.hourly).not.toHaveProperty('waveM');
  });
});

describe('tide', () => {
  it('names its station, datum and credit, and runs from a day back to 43 days ahead', async () => {
    const { station, start, stepMinutes, levelsM, turns } = (await forecastAt(CUXHAVEN)).tide;
    const stepMs = stepMinutes * MINUTE_MS;

    expect(station).toMatchObject({
      name: expect.stringContaining('Cuxhaven'),
      datum: 'LAT',
      credit: expect.stringContaining('CC BY 4.0'),
    });
    expect(station.distanceKm).toBeLessThan(3);
    expect(start).toBeLessThanOrEqual(now() - DAY_MS);
    expect(start + (levelsM.length - 1) * stepMs).toBeGreaterThanOrEqual(now() + 43 * DAY_MS);
    expect(turns.length).toBeGreaterThan(170);
    for (const { at, levelM } of turns) {
      expect(Math.abs(levelsM[Math.round((at - start) / stepMs)] - levelM)).toBeLessThan(0.08);
    }
  });

  it.each([
    ['Kolding, whose nearest usable station is across Jutland', 55.49, 9.5, 'no-station'],
    ['Kiel, on the Baltic', 54.37, 10.16, 'too-small'],
    ['Toronto, on a lake', 43.63, -79.38, 'too-small'],
    ['the middle of the Atlantic', 45, -35, 'no-station'],
  ])('is not invented for %s', async (_, lat, lon, tideGap) => {
    expect(await forecastAt({ lat, lon, water: 'coast' })).toEqual({
      weather: expect.anything(),
      tideGap,
    });
  });

  it('follows the choice on the spot as soon as it is pushed', async () => {
    const spot = aRecord('spots', aSpot(CUXHAVEN));
    const nearby = await angler.call('POST', '/tide-stations/near', CUXHAVEN);
    const { id, distanceKm } = nearby.json.stations.at(-1);
    let latest = spot;
    async function choose(tideStation) {
      await angler.push((latest = edited(latest, { tideStation })));
      return angler.forecast(spot.id);
    }

    expect((await choose({ use: 'station', id })).tide.station).toMatchObject({ id, distanceKm });
    expect((await choose({ use: 'none' })).tideGap).toBe('removed');
    expect((await choose({ use: 'station', id: 'withdrawn' })).tideGap).toBe('no-station');
    const nonCommercial = 'ticon/hoekvanhollandtg-hoe-nld-cmems';
    expect((await choose({ use: 'station', id: nonCommercial })).tideGap).toBe('no-station');
  });

  it('spells the Dutch digraph in a station name', async () => {
    const reply = await angler.call('POST', '/tide-stations/near', { lat: 52.46, lon: 4.55 });
    expect(reply.json.stations[0].name).toMatch(/^IJmuiden/);
  });

  it('offers usable stations only, nearest first, and marks those with too small a range', async () => {
    const near = async (lat, lon) =>
      tideStationsReplySchema.parse(
        (await angler.call('POST', '/tide-stations/near', { lat, lon })).json,
      ).stations;

    const goldenGate = await near(37.82, -122.478);

    const distances = goldenGate.map(({ distanceKm }) => distanceKm);
    expect(goldenGate[0]).toMatchObject({
      name: expect.stringMatching(/francisco/i),
      datum: 'MLLW',
      tooSmall: false,
    });
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
    expect((await near(59.32, 18.08))[0]).toMatchObject({ name: 'Stockholm', tooSmall: true });
  });
});

it('is given only for a living spot', async () => {
  const [spot, pike] = [aRecord('spots', aSpot()), aRecord('catches', aCatch())];
  await angler.push(deleted(spot), pike);
  const codeFor = async (id) => (await angler.call('GET', `/forecast?spotId=${id}`)).code;

  expect([await codeFor(spot.id), await codeFor(pike.id), await codeFor('reed-bay')]).toEqual([
    'not-found',
    'not-found',
    'bad-request',
  ]);
});
