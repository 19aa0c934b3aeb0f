import { expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { cautionsFor } from '@/domain/bite/cautions';
import { snapshotAt } from '@/domain/bite/conditions';
import { depthRangeAt } from '@/domain/bite/depthRangeAt';
import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import { aCatch, aSpot } from '@/test/support/factories';
import {
  createSite,
  createRegularTide,
  createSteadyWeather,
  parseUtcTime,
} from '@/test/support/forecasts';

const COAST = aSpot({ water: 'coast' });
const FORECAST = { weather: createSteadyWeather({ seaTempC: 15 }), tide: createRegularTide() };
const getCodes = (cautions) => cautions.map(({ code }) => code);

it('snapshots conditions in a form that a catch can store', () => {
  const conditions = snapshotAt(COAST, FORECAST, parseUtcTime('09:10'));
  expect(conditions).toMatchObject({
    airTempC: 12,
    waterTempC: 15,
    waterTempOrigin: 'sea-surface',
    pressureChangeHpa: 0,
    windMs: 4,
    tideState: 'rising',
  });
  expect(RECORD_SCHEMAS.catches.parse(aCatch({ conditions })).conditions).toEqual(conditions);
});

it("gives a catch from years ago its sun and moon, and none of today's weather or tide", () => {
  expect(snapshotAt(COAST, FORECAST, Date.parse('1965-06-01T12:00Z'))).toMatchObject({
    airTempC: null,
    pressureHpa: null,
    windMs: null,
    rainMm: null,
    tideState: 'unknown',
    waterTempOrigin: 'seasonal',
    sunAltitudeDeg: expect.closeTo(59.6, 0),
  });
});

it('gives one sunrise and sunset for a local date, whenever it is asked', () => {
  const place = aSpot({ lat: 64.96, lon: 19.02, timeZone: 'Europe/Stockholm' });
  const sunTimes = ['00:00:00', '22:45:12', '22:45:13'].map((time) => {
    const { sunrise, sunset } = snapshotAt(place, null, Date.parse(`2020-01-01T${time}Z`));
    return [sunrise, sunset].map((at) => new Date(at).toISOString()).join();
  });
  expect([...new Set(sunTimes)]).toEqual([expect.stringMatching(/^2020-01-01T.*,2020-01-01T/)]);
});

it.each([
  [{}, []],
  [{ windMs: 14 }, ['gale']],
  [{ gustMs: 18 }, ['gale']],
  [{ waveM: 2.5, weatherCode: 95 }, ['thunder', 'high-waves']],
  [{ seaTempC: -0.2 }, ['ice']],
  [{ windMs: null, gustMs: null, weatherCode: null, seaTempC: null }, []],
])('reports the cautions at sea for %j', (readings, codes) => {
  const site = createSite({ weather: createSteadyWeather(readings) }, COAST);
  expect(getCodes(cautionsFor(site, SPECIES.cod, parseUtcTime('12:00')))).toEqual(codes);
});

it('finds thunder that comes during a window, and says from when', () => {
  const weatherCode = (at) => (at === parseUtcTime('17:00') ? 96 : 2);
  const site = createSite({ weather: createSteadyWeather({ weatherCode }) });
  expect(cautionsFor(site, null, parseUtcTime('15:45'))).toEqual([]);
  expect(cautionsFor(site, null, parseUtcTime('15:45'), parseUtcTime('18:00'))).toEqual([
    { code: 'thunder', from: parseUtcTime('17:00') },
  ]);
});

it('warns of water too warm for release only when the target is a salmonid', () => {
  const site = createSite(null, { measuredWater: { tempC: 21, at: parseUtcTime('10:00') } });
  expect(getCodes(cautionsFor(site, SPECIES.grayling, parseUtcTime('12:00')))).toEqual([
    'warm-water',
  ]);
  expect(cautionsFor(site, SPECIES.carp, parseUtcTime('12:00'))).toEqual([]);
});

it('warns a local-only user of ice on a Finnish lake in February', () => {
  const site = createSite(null, { lat: 62, lon: 26 }, '2027-02-10');
  expect(getCodes(cautionsFor(site, null, Date.parse('2027-02-10T12:00Z')))).toEqual(['ice']);
});

it("moves zander through their season's depths with the sun", () => {
  const getDepthRange = (sunDeg) => depthRangeAt([2, 10], SPECIES.zander.model, sunDeg);
  expect([40, 0, -30].map(getDepthRange)).toEqual([
    [6, 10],
    [3.4, 7.4],
    [2, 6],
  ]);
});

it('leaves the depth range of a species without a model unchanged', () => {
  expect(depthRangeAt([100, 300], SPECIES.tusk.model, 40)).toEqual([100, 300]);
});
