import { expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { rankSpots } from '@/domain/spots/rankSpots';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { aSpot } from '../support/factories';

const NOON = Date.parse('2026-10-13T12:00+02:00');

function createForecast(windMs, fetchedAt = NOON) {
  const createSeries = (value) => Array(40 * 24).fill(value);
  const hourly = {
    start: NOON - 30 * DAY_MS,
    airTempC: createSeries(12),
    pressureHpa: createSeries(1012),
    windMs: createSeries(windMs),
    gustMs: createSeries(windMs),
    windDirDeg: createSeries(200),
    cloudPct: createSeries(50),
    rainMm: createSeries(0),
    weatherCode: createSeries(2),
  };
  return { weather: { fetchedAt, hourly } };
}

const createEntry = (name, forecast = null, fields = {}) => ({
  spot: aSpot({ id: name, name, ...fields }),
  forecast,
});
const rankForPike = (entries, options = {}) =>
  rankSpots(entries, { target: SPECIES.pike, now: NOON, isPro: true, ...options });
const listRankedNames = ({ ranked }) => ranked.map(({ spot }) => spot.name);

it('ranks the spot with the better conditions first', () => {
  const entries = [
    createEntry('Gale', createForecast(20)),
    createEntry('Breeze', createForecast(4)),
  ];

  expect(listRankedNames(rankForPike(entries))).toEqual(['Breeze', 'Gale']);
});

it('ranks a spot without weather after those with it, whatever its score', () => {
  const entries = [createEntry('Seasonal'), createEntry('Gale', createForecast(20))];

  expect(listRankedNames(rankForPike(entries))).toEqual(['Gale', 'Seasonal']);
});

it("ranks a free user's top three and lists the rest by name", () => {
  const entries = ['E', 'D', 'C', 'B', 'A'].map((name) => createEntry(name));

  const ranking = rankForPike(entries, { isPro: false });

  expect(listRankedNames(ranking)).toEqual(['E', 'D', 'C']);
  expect(ranking.unranked).toMatchObject([{ name: 'A' }, { name: 'B' }]);
});

it('gives no score where the target has no local model', () => {
  const sydney = createEntry('Sydney', null, {
    lat: -33.8,
    lon: 151,
    timeZone: 'Australia/Sydney',
  });

  expect(rankForPike([sydney])).toMatchObject({ ranked: [], withoutModel: [{ name: 'Sydney' }] });
});

it('chooses a best time that is still ahead', () => {
  const now = Date.parse('2026-10-13T21:00+02:00');

  const [{ bestTime }] = rankForPike([createEntry('Bay')], { now }).ranked;

  expect(bestTime.start).toBeGreaterThanOrEqual(now);
});

it("falls back to the day's best hour just before midnight", () => {
  const now = Date.parse('2026-10-13T23:30+02:00');

  const [{ bestTime, today }] = rankForPike([createEntry('Bay')], { now }).ranked;

  expect(bestTime.peak.score).toBe(Math.max(...today.points.map(({ score }) => score)));
});

it('marks a forecast older than six hours as stale', () => {
  const entry = createEntry('Bay', createForecast(4, NOON - 7 * HOUR_MS));

  expect(rankForPike([entry]).ranked[0].isStale).toBe(true);
});

it('reports a gale during the best time', () => {
  const [{ cautions }] = rankForPike([createEntry('Bay', createForecast(20))]).ranked;

  expect(cautions.map(({ code }) => code)).toContain('gale');
});
